import { test } from './tour';

test('a kirana’s cash', async ({ app, page, shot }) => {
  await page.clock.setSystemTime('2027-01-06T12:00:00+05:30');
  await app.start({ name: 'Gupta Kirana', prefix: 'GK' }, { name: 'Rice bag', price: '1240' });
  await app.tap('New bill', 'Add Rice bag', 'Save', 'Cash', 'Back', /^Today, /, /^Cash book/);
  await shot('cash-1-new');
  await app.tap('Add expense');
  await app.type({ Amount: '40' });
  await app.choose('Tea');
  await shot('cash-2-expense');
  await app.tap('Cash', 'Count the drawer');
  await app.type({ 'Cash in the drawer': '3200' });
  await shot('cash-3-first-count');
  await app.tap('Save');
  await app.sees('Counted ₹3,200');

  await page.clock.setSystemTime('2027-01-07T12:00:00+05:30');
  await page.reload();
  await app.tap('Own money or bank');
  await shot('cash-4-own-money');
  await app.tap('I took cash from the bank');
  await app.type({ Amount: '125000.50' });
  await shot('cash-5-from-bank');
  await app.tap('Save', 'Count the drawer');
  await app.type({ 'Cash in the drawer': '128000' });
  await shot('cash-6-short');
  await app.tap('Save');
  await app.sees('Counted ₹1,28,000');
  await page.reload();
  await app.sees('Counted ₹1,28,000');
  await shot('cash-7-book');
  await app.tap(/^Closing cash, 7 Jan/);
  await shot('cash-8-behind-closing');
  await app.tap('Back', /^Closing cash, 6 Jan/);
  await shot('cash-9-before-a-count');
  await app.tap(/^Expense, Cash/);
  await shot('cash-10-an-expense');
});
