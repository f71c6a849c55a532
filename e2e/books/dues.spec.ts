import { App } from '../support/app';
import { expectAccessible } from '../support/axe';
import { pdfPageTexts } from '../support/pdf';
import { expect, test } from '../support/test';

async function openPantry(page) {
  const app = new App(page);
  await app.start(
    { name: 'Pantry', prefix: 'P', upiId: 'pantry@examplebank' },
    { name: 'Lunch', price: '100' },
    { name: 'Milk', price: '28.50' },
  );
  return app;
}

/** From the Bills tab to the preview. */
async function billFor(app, name, ...products) {
  await app.tap('New bill', ...products.map((product) => `Add ${product}`), 'Customer');
  await app.type({ 'Customer name': name });
  await app.tap('Done', 'Save');
}

test('a tab: part payment, a later receipt, an advance, a payment that never happened and settling for less', async ({
  page,
}) => {
  const app = await openPantry(page);
  await billFor(app, 'Second floor', 'Lunch', 'Lunch');
  await app.tap('Part or other', 'Part or split payment');
  await app.type({ 'Paid in cash': '0' });
  await app.tap('Record payment');
  await app.sees('A payment must be more than ₹0.');
  await app.type({ 'Paid in cash': '50', 'Paid by UPI': '200' });
  await app.tap('Record payment');
  await app.sees('This cannot be more than ₹150.');
  await app.type({ 'Paid by UPI': '30' });
  await app.sees('₹120 will be due.');
  await app.button('Record payment').dblclick();
  await app.sees('₹120 due');
  await expectAccessible(page);

  await app.tap('Back', /^To collect/);
  await app.sees(/^since \d+ \w+ \d{4}$/);
  await expectAccessible(page);
  await app.tap(/^Second floor/, 'Receive payment');
  await app.type({ Amount: '-5' });
  await app.tap('UPI');
  await app.sees('A payment must be more than ₹0.');
  await app.type({ Amount: '150' });
  await app.sees('₹30 will stay as an advance.');
  await app.tap('UPI');
  await app.sees('Advance with you', '₹30');
  await expectAccessible(page);

  expect((await pdfPageTexts(await app.pdf(['Send receipt', 'Share as PDF']))).join(' ')).toMatch(
    /Receipt[^]*Second floor[^]*UPI[^]*Amount received ₹150.00[^]*Advance on .* ₹30.00/,
  );

  await app.tap('Close', /^Payment, UPI\s*\d.*−₹150/, 'It never happened');
  await app.sees('₹120', 'Never happened');
  await app.tap('Receive payment');
  await app.type({ Amount: '115' });
  await app.toggle('Settle for less: let ₹5 go');
  await app.tap('Cash');
  await app.sees('Nothing due', 'Settled for less');
  await app.tap('Back', 'Back');
  await app.sees('Paid');
  await expect(app.button(/^To collect\s*₹0\s*Customers$/)).toBeVisible();
});

test('unmarked bills are offered before a statement or a reminder', async ({ page }) => {
  const app = await openPantry(page);
  await app.openTab('Settings');
  await app.tap('Customers', 'Add customer');
  await app.type({
    'Customer name': 'Accounts <b>&',
    'Customer phone': '98765 43210',
    'Opening balance': '500',
  });
  await app.tap('Save', 'Back', 'Back');
  await app.openTab('Bills');
  await app.tap('New bill', 'Add Lunch', 'Customer');
  await app.type({ 'Customer phone': '98765' });
  await app.tap('Use Accounts <b>&', 'Save');
  await app.sees('P-0001');
  await app.tap('Back', /^To collect/, /^Accounts.*due$/);
  await app.sees('1 bill of ₹100 is not marked paid or Pay later.');

  await app.tap('Statement', 'All are Pay later');
  await app.seesFigures({ 'Earlier balance': '₹500.00', Billed: '₹100.00', 'Balance due': '₹600.00' });
  await expectAccessible(page);
  const statement = await app.whatsAppLink('Send as text');
  expect(statement.pathname).toBe('/919876543210');
  expect(statement.searchParams.get('text')).toMatch(
    /Bill P-0001: ₹100\n[^]*\*Balance due: ₹600.00\*\n\n.*pantry@examplebank/,
  );
  const pdf = await app.pdf(['Share as PDF']);
  expect((await pdfPageTexts(pdf)).join(' ')).toMatch(
    /Accounts <b>&[^]*Lunch 1 100.00 100.00[^]*Bill P-0001\s+Lunch\s+100.00 600.00[^]*Balance due ₹600.00/,
  );
  await app.choose('Last month');
  await app.seesFigures({ 'Balance due': '₹500.00' });
  await app.tap('Other period', 'Choose the dates');
  await app.type({ 'First day': '2/1/27', 'Last day': '1/1/27' });
  await app.tap('Done');
  await app.sees('The last day cannot be before the first.');
  await app.tap('Close', 'Close');

  const reminder = await app.whatsAppLink('Remind on WhatsApp');
  expect(reminder.searchParams.get('text')).toContain(
    'Namaste Accounts <b>&. A reminder from Pantry: ₹600 is due',
  );
});

test('a typo is questioned, two customers can be merged, and no bill changes', async ({ page }) => {
  const app = await openPantry(page);
  await billFor(app, 'Sharma Traders', 'Lunch');
  await app.tap('Pay later', 'Back');
  for (const answer of ['Sharma Traders', 'No, a new customer']) {
    await app.tap('New bill', 'Add Lunch', 'Customer');
    await app.type({ 'Customer name': 'Sharma Tradres' });
    await app.tap('Done', answer, 'Save', 'Pay later', 'Back');
  }
  await app.tap(/^To collect/);
  await app.sees('₹200 due', '₹100 due');
  await app.tap(/^Sharma Tradres/, 'More', 'Merge into another customer', 'Use Sharma Traders', 'Merge');
  await app.sees('₹300');
  await app.tap('More', 'Edit customer');
  await app.type({ 'Customer name': 'Sharma & Sons' });
  await app.tap('Save', /^Bill P-0003/);
  await app.sees('Sharma Tradres');
});

test('money follows a bill that is edited, replaced or cancelled', async ({ page }) => {
  const app = await openPantry(page);
  await app.bill('Lunch', 'Lunch', 'Lunch');
  await app.tap('Cash', 'More', 'Edit', 'One less Lunch', 'Save');
  await app.sees('What happens to ₹100 paid on P-0001?');
  await expect(app.button('Keep as their advance')).toHaveCount(0);
  await app.tap('Give back in cash');
  await app.sees('Paid, Cash');

  await app.tap('More', 'Cancel bill', 'Cancel and duplicate');
  await app.sees('Replace P-0001');
  await app.tap('One more Lunch', 'Save');
  await app.sees('P-0002', '₹100 more to pay');
  await app.tap('Pay later');
  await app.type({ 'Customer name': 'Reception' });
  await app.tap('Done');
  await app.sees('₹100 due', 'Cash customer');

  await app.tap('More', 'Cancel bill', 'Cancel bill', 'Keep as their advance', 'Back');
  await app.tap('New bill', 'Add Lunch', 'Customer', 'Use Reception', 'Save', 'Pay later');
  await app.sees('Paid');
  await app.tap(/Payment$/, 'Open customer', 'More', 'Refund the advance', 'Cash');
  await app.sees('Nothing due');
});

test('a wrong tap is undone, and a rounded tab brings the offer of exact totals once', async ({ page }) => {
  const app = await openPantry(page);
  await billFor(app, 'Flat 4', 'Milk');
  await app.tap('UPI', /Payment$/, 'It was cash, not UPI');
  await app.sees('Paid, Cash');
  await app.tap(/Payment$/, 'Undo payment', 'Pay later');
  await app.sees('Bill to the paisa from now on?');
  await app.tap('Stop rounding');
  await app.sees('₹29 due');
  await app.tap('Back');
  await billFor(app, 'flat 4', 'Milk');
  await app.tap('Pay later');
  await app.sees('₹28.50 due');
  await app.tap('Back');
  await expect(app.button(/^To collect\s*₹57.50\s*Customers$/)).toBeVisible();
});

test('regulars are one tap away, and last month’s statement says what has been paid since', async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-12-15T12:00:00+05:30');
  const app = await openPantry(page);
  await billFor(app, 'Anita', 'Lunch');
  await app.tap('Pay later', 'Next bill', 'Add Lunch', 'Save', 'Pay later', 'Use Anita');
  await app.sees('On the account of Anita');

  await app.tap(/Payment$/, 'Open customer');
  await app.sees('Balance ₹200');
  await page.clock.setSystemTime('2027-01-03T12:00:00+05:30');
  await page.reload();
  await app.tap('Receive payment');
  await app.type({ Amount: '120' });
  await app.sees('₹80 will still be due.');
  await expect(page.getByRole('switch')).toHaveCount(0);
  await app.tap('Cash', 'Statement');
  expect((await app.whatsAppLink('Send as text')).searchParams.get('text')).toMatch(
    /1 Dec 2026[^]*Balance due: ₹200.00\*\n\nDue as of today: ₹80.00/,
  );
});
