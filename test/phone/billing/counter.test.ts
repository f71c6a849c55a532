import { listBills } from '@/data/sales/bill-list';
import { phone } from '@test/fakes/phone';
import { button, launchShop, press, relaunch, sees, tap, type, until } from '../app';

async function openCounter() {
  const shop = await launchShop();
  await press('tab', 'Settings');
  await press('switch', 'Counter mode');
  await press('tab', 'Bills');
  await tap('New bill');
  return async () => (await shop.read((db) => listBills(db, { businessId: shop.businessId }, null))).rows;
}

test('at the counter, one tap saves the bill and marks it', async () => {
  const bills = await openCounter();
  await tap('Add Masala Tea', 'Cash', 'Add Masala Tea', 'Add Masala Tea', 'UPI', 'Payment received');
  await button('TC-0002');
  expect(await bills()).toMatchObject([
    { number: 'TC-0002', paid: 3200, paidBy: ['upi'], owed: 0 },
    { number: 'TC-0001', paid: 1600, paidBy: ['cash'], owed: 0 },
  ]);
});

test('a sale that cannot be saved comes back, and uses no number', async () => {
  const bills = await openCounter();
  await tap('Add Masala Tea', 'Add Masala Tea');
  phone.diskFull = true;
  await tap('Cash');
  await sees(/free some space/, '₹32');
  phone.diskFull = false;
  await tap('Cash');
  await button('TC-0001');
  expect(await bills()).toMatchObject([{ paid: 3200, paidBy: ['cash'] }]);
});

test('the bill being typed at the counter survives the app being killed', async () => {
  await openCounter();
  await tap('Add Masala Tea', 'Cash', 'Add Masala Tea', 'Add Masala Tea');
  await relaunch();
  await tap('New bill');
  await button('Quantity of Masala Tea: 2');
});

test('a due, its statement as a PDF, a reminder, the payment and its receipt', async () => {
  await launchShop(1);
  await tap(/TC-0001/, 'Pay later');
  await type({ 'Customer name': 'Second floor' });
  await tap('Done', 'Keep rounding', /Payment$/, 'Open customer', 'Statement', 'Share as PDF');
  await until(() => expect(phone.sharedFiles[0]?.name).toMatch(/^Statement Second floor .*\.pdf$/));
  await tap('Close', 'Remind on WhatsApp');
  expect(decodeURIComponent(phone.openedLinks[0])).toMatch(/919876543210.*Namaste Second floor/);
  await tap('Receive payment', 'Cash');
  await sees('Nothing due');
  await tap('Send receipt', 'Share as PDF');
  await until(() => expect(phone.sharedFiles[1]?.name).toMatch(/^Receipt Second floor .*\.pdf$/));
});
