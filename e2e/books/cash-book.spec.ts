import { App } from '../support/app';
import { expect, test } from '../support/test';

test('a drawer that is short is explained by an expense that is added the next day', async ({ page }) => {
  const app = new App(page);
  async function openOn(day: string) {
    await page.clock.setSystemTime(`${day}T12:00:00+05:30`);
    await page.reload();
  }
  async function count(rupees: string) {
    await app.tap('Count the drawer');
    await app.type({ 'Cash in the drawer': rupees });
    await app.tap('Save');
    await expect(app.field('Cash in the drawer')).toHaveCount(0);
  }

  await page.clock.setSystemTime('2027-01-06T12:00:00+05:30');
  await app.start({ name: 'Pantry', prefix: 'P' }, { name: 'Lunch', price: '100' });
  await app.tap('New bill', 'Add Lunch', 'Save', 'Cash', 'Back', /^Today, /, 'Add expense', 'Cash');
  await expect(app.field('Amount')).toHaveAttribute('aria-invalid', 'true');
  await app.type({ Amount: '999' });
  await app.tap('Cash', 'Undo', /^Cash book/);
  await expect(app.button('Closing cash, 6 Jan: ₹100')).toBeVisible();
  await count('2000');
  await app.sees('Your first count');

  await openOn('2027-01-07');
  await app.tap('Own money or bank', 'I put cash in the bank');
  await app.type({ Amount: '1500' });
  await app.tap('Save');
  await count('450');
  await app.sees('₹50 short');

  await openOn('2027-01-08');
  await expect(app.button('Opening cash, 8 Jan: ₹450')).toBeVisible();
  await app.tap('Add expense');
  await app.type({ Amount: '30' });
  await app.choose('New…');
  await app.type({ 'What for': 'Packing' });
  await app.tap('Done', 'Day before', 'Cash');
  await app.sees('₹20 short');
  await app.tap('Add expense');
  await expect(page.getByRole('radio', { name: 'Packing' })).toBeChecked();
  await app.tap('Close', 'Closing cash, 7 Jan: ₹470');
  await app.sees('Counted on 6 Jan 2027', '−₹1,500', '−₹30', '₹470');

  await app.tap(/^Cash to the bank/);
  await expect(page.getByRole('radio')).toHaveCount(0);
  await app.tap('Close', /^Expense, Cash\s*Packing/);
  await expect(app.button('Send receipt')).toHaveCount(0);
  await app.type({ Amount: '50' });
  await app.choose('Tea');
  await app.tap('Save', /^Expense, Cash\s*Tea/, 'Earlier versions');
  await app.sees('Expense, Cash: ₹30', '7 Jan 2027 · Packing');
  await app.tap('Close', 'Back', /^Counted ₹450\s*It matches/, 'Remove count');
  await app.sees('The count of ₹450 was removed.');
  await expect(app.button(/^Counted ₹450/)).toHaveCount(0);
  await app.tap('Undo');
  await app.sees('Counted ₹450');
});

test('cash that went to the wrong supplier is put right, and no customer is offered', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Pantry', prefix: 'P' }, { name: 'Lunch', price: '100' });
  await app.tap('New bill', 'Add Lunch', 'Save', 'Pay later');
  await app.type({ 'Customer name': 'Millie' });
  await app.tap('Done');
  await app.sees('₹100 due');
  for (const name of ['Rice mill', 'Sugar mill']) {
    await page.goto('/suppliers');
    await app.tap('Add supplier');
    await app.type({ 'Supplier name': name });
    await app.tap('Save');
    await expect(app.button('Pay supplier')).toBeVisible();
  }
  await app.tap('Pay supplier');
  await app.type({ Amount: '500' });
  await app.tap('Cash', 'More', 'Take the advance back');
  await app.type({ Amount: '200' });
  await app.tap('Cash');
  await app.sees('₹300');

  await page.goto('/cash-book');
  await app.tap(/^Closing cash, .*: −₹300$/);
  await expect(app.button(/^Money back from supplier, Cash\s*Sugar mill[^−]*₹200$/)).toBeVisible();
  await app.tap(/^Payment to supplier, Cash\s*Sugar mill.*−₹500$/, 'Supplier: Sugar mill');
  await page.getByLabel('Name or phone').fill('mill');
  await expect(app.button('Use Rice mill')).toBeVisible();
  await expect(app.button('Use Millie')).toHaveCount(0);
  await app.tap('Use Rice mill', 'Save');
  await expect(app.button(/^Payment to supplier, Cash\s*Rice mill.*−₹500$/)).toBeVisible();
});
