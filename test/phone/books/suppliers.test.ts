import { setKeepsStock } from '@/data/business/businesses';
import { phone } from '@test/fakes/phone';
import { aLine } from '@test/support/bills';
import { launchShop, press, relaunch, sees, tap } from '../app';

test('an order is kept even if WhatsApp does not open, and can be written again or dropped', async () => {
  const shop = await launchShop();
  await shop.write((tx) => setKeepsStock(tx, shop.businessId, true));
  const lines = [aLine({ productId: await shop.addProduct({ name: 'Rusk' }), name: 'Rusk', qtyMilli: 6000 })];
  await shop.bill({ kind: 'purchase', customerName: 'Bakery', customerPhone: '9876543210', lines });
  await shop.bill({ lines });
  await relaunch();
  await press('tab', 'Products');
  await tap(/^Running low/);

  phone.whatsAppInstalled = false;
  await tap('Order 1 item on WhatsApp', 'Close');
  await sees('Ordered from Bakery');

  phone.whatsAppInstalled = true;
  await tap('More: Ordered from Bakery', 'Write it on WhatsApp again');
  expect(decodeURIComponent(phone.openedLinks.at(-1))).toMatch(/(?=.*919876543210).*1\. Rusk: 6 pcs/s);

  await tap('More: Ordered from Bakery', 'Drop the order', 'Drop the order');
  await press('checkbox', /Rusk/);
  await sees('Tick what you want to order.');
});
