import { setKeepsStock } from '@/data/business/businesses';
import { phone } from '@test/fakes/phone';
import { aLine } from '@test/support/bills';
import { launchShop, misses, press, relaunch, sees, tap } from '../app';

test('an order is kept only once WhatsApp has opened, and can be dropped', async () => {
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
  await misses('Ordered from Bakery');

  phone.whatsAppInstalled = true;
  await tap('Order 1 item on WhatsApp');
  await sees('Ordered from Bakery');
  expect(decodeURIComponent(phone.openedLinks.at(-1))).toMatch(/(?=.*919876543210).*1\. Rusk: 6 pcs/s);

  await tap('More: Ordered from Bakery', 'Drop the order', 'Drop the order');
  await press('checkbox', /Rusk/);
  await sees('Tick what you want to order.');
});
