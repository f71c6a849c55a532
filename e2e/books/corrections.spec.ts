import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/test';

const noonOn = (day: string) => new Date(`${day}T12:00:00+05:30`);

/** On 6 January. */
async function openShop(page, business = { name: 'Pantry', prefix: 'P' }) {
  await page.clock.setSystemTime(noonOn('2027-01-06'));
  const app = new App(page);
  await app.start(
    business,
    { name: 'Lunch', price: '200', gst: business.gstin && '5%' },
    { name: 'Sweet', price: '50', gst: business.gstin && '5%' },
  );
  return app;
}

async function wakeOn(app, day: string) {
  await app.page.clock.setSystemTime(noonOn(day));
  await app.page.goto('/');
}

async function sellTo(app, name: string, mark: string, ...products: string[]) {
  await app.tap('New bill', ...products.map((product) => `Add ${product}`), 'Customer');
  await app.type({ 'Customer name': name });
  await app.tap('Done', 'Save', mark);
  await app.sees(/^Paid, |due$/);
}

test('yesterday’s mistakes are put right today, and only yesterday’s figures change', async ({ page }) => {
  const app = await openShop(page);
  for (const products of [['Lunch', 'Sweet'], ['Sweet'], ['Lunch']]) {
    await app.bill(...products);
    await app.tap('Cash');
    await app.sees('Paid, Cash');
    await app.tap('Back');
  }
  await wakeOn(app, '2027-01-07');

  await test.step('a ₹250 bill is replaced by one of ₹200', async () => {
    await app.tap(/P-0001/, 'More', 'Cancel bill', 'Cancel and duplicate', 'One less Sweet');
    await expect(app.button('Date and more')).toHaveText('6 Jan');
    await app.tap('Save');
    await app.sees('What happens to ₹50 paid on P-0001?', 'It was paid in cash. The bill now comes to ₹200.');
    await expectAccessible(page);
    await app.tap('Only ₹200 was paid');
    await app.sees('P-0004', 'Paid, Cash');
    await app.tap('Back');
  });
  await test.step('a sale that never happened is cancelled', async () => {
    await app.tap(/P-0002/, 'More', 'Cancel bill', 'Cancel bill', 'It was never paid');
    await app.sees('CANCELLED');
    await app.tap('Back');
  });
  await test.step('a forgotten bill is edited back to yesterday, with its cash', async () => {
    await app.bill('Sweet');
    await app.tap('Cash', 'More', 'Edit', 'Date and more', 'Day before', 'Done', 'Save');
    await app.sees('Paid, Cash');
    await app.tap('Back');
    await app.sees('P-0005 · 6 Jan');
  });

  await app.tap(/^Today, 0/);
  await app.sees('No bills or payments in this period.');
  await app.choose('This month');
  await app.tap(/^Sales · 3 bills\s*₹450$/);
  await app.seesFigures({ Total: '₹450' });
  await app.tap('Back', /^Money in\s*₹450/);
  await app.seesFigures({ Total: '₹450' });
  await expectAccessible(page);
});

test('a refund by the wrong method is corrected from the day’s money', async ({ page }) => {
  const app = await openShop(page);
  await app.bill('Lunch');
  await app.tap('Cash', 'More', 'Cancel bill', 'Cancel bill', 'Give back another way', 'Give back by card');
  await app.sees('CANCELLED');
  await wakeOn(app, '2027-01-07');
  await app.tap(/^Today, 0/);
  await app.choose('This month');
  await app.tap(/^Card\s*−₹200\s*₹0 in\s*₹200 out$/);
  await app.seesFigures({ Total: '−₹200' });
  await app.tap(/Refund/);
  await app.choose('Cash');
  await app.tap('Save');
  await app.seesFigures({ Total: '₹0' });
  await app.tap('Back');
  await expect(app.button(/^Cash\s*₹0\s*₹200 in\s*₹200 out$/)).toBeVisible();
  await expect(app.button(/^Card/)).toHaveCount(0);
});

test('a return goes against other dues first, and a wrong one is taken back with its refund', async ({
  page,
}) => {
  const app = await openShop(page);
  await sellTo(app, 'Asha', 'Pay later', 'Lunch', 'Lunch');
  await app.tap('Back');
  await sellTo(app, 'Asha', 'Cash', 'Lunch', 'Sweet');
  await wakeOn(app, '2027-01-07');

  await app.tap(/P-0002/, 'More', 'Return items', 'Return one more Lunch');
  await app.sees('Off their other dues', '₹200');
  await app.type({ 'Return date': '05-01-2027' });
  await app.tap('Make credit note');
  await app.sees('A credit note cannot be dated before its bill, 06-01-2027.');
  await app.tap('Day after', 'Make credit note');
  await app.sees('It was paid in cash. The bill now comes to ₹50. Asha still owes ₹400.');
  await app.tap(
    'Set against their dues',
    'Open bill P-0002',
    'More',
    'Return items',
    'Return one more Sweet',
  );

  await app.choose('Lower the price');
  await expect(app.field('Amount off Sweet')).toHaveValue('50');
  await app.type({ 'Amount off Sweet': '20' });
  await app.choose('Items came back');
  await app.sees('Clear what you typed for Sweet?');
  await app.tap('Keep it', 'Make credit note', 'Give back in cash');

  await app.tap('Open bill P-0002', /^Credit note P-CN-0001/, 'More');
  await expect(app.button('Cancel credit note')).toBeDisabled();
  await app.sees('The bill has a later credit note. Cancel that one first.');
  await app.tap('Close', 'Open bill P-0002', /^Credit note P-CN-0002/, 'More');
  await app.tap('Cancel credit note', 'Cancel credit note');
  await app.sees('Did ₹20 really go back to the customer?');
  await app.tap('No, remove that refund');
  await app.sees('CANCELLED');
  await app.tap('Back');
  await expect(app.button(/^To collect[^]*₹200/)).toBeVisible();
  await app.tap(/^Today, 0/);
  await expect(app.button(/^Cash\s*₹0$/)).toBeVisible();
});

test('moving a bill into a filed month warns, and the list before an export leads to it', async ({
  page,
}) => {
  const app = await openShop(page, GST_SHOP);
  await app.tap('New bill', 'Add Lunch', 'Add Sweet', 'Customer');
  await app.type({
    'Customer name': 'Sharma',
    'Customer GSTIN': '27ABCDE1234F1Z0',
    'Customer address': 'Pune',
  });
  await app.tap('Done', 'Save', 'Done', 'More', 'Edit', 'Date and more');
  await app.type({ 'Bill date': '31-12-2026' });
  await app.tap('Done', 'Save', 'Done');
  await app.sees('This changes Dec 2026');
  await app.tap('Go on');
  await app.sees('Tax Invoice', '31 Dec 2026');
  await app.tap('Back', /^Today, 0/);
  await app.choose('Last month');
  await app.tap(/^Sweet/);
  await app.sees('of ₹263');
  await app.seesFigures({ Total: '₹52.50' });
  await app.tap('Back', 'Send to accountant', 'Open TC-0001');
  await app.sees('Tax Invoice');
});
