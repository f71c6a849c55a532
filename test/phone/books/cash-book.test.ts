import { button, launchShop, press, sees, tap, type } from '../app';

test('an expense is noted, the drawer is counted, and the expense is corrected from the cash book', async () => {
  await launchShop(1);
  await tap('Today, 1 bill', 'Add expense');
  await type({ Amount: '20' });
  await press('radio', 'Tea');
  await tap('Cash');
  await sees('Tea: ₹20 noted.');
  await tap(/^Cash book/, 'Count the drawer');
  await type({ 'Cash in the drawer': '500' });
  await tap('Save');
  await sees('Counted ₹500', 'Your first count');
  await tap(/^Cash out, \d.*: ₹20$/, /^Expense, Cash/);
  await type({ Amount: '25' });
  await tap('Save', 'Back');
  expect(await button(/^Closing cash, .*: −₹25$/)).toBeTruthy();
});
