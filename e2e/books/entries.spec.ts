import { App } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/test';

async function openPantry(page) {
  await page.clock.setSystemTime('2027-01-06T12:00:00+05:30');
  const app = new App(page);
  await app.start({ name: 'Pantry', prefix: 'P' }, { name: 'Lunch', price: '100' });
  return app;
}

async function nextDay({ page }: App) {
  await page.clock.setSystemTime('2027-01-07T12:00:00+05:30');
  await page.reload();
}

/** From the Bills tab to the preview. */
async function billFor(app: App, name: string, lunches: number) {
  await app.tap('New bill', ...Array(lunches).fill('Add Lunch'), 'Customer');
  await app.type({ 'Customer name': name });
  await app.tap('Done', 'Save');
}

test('yesterday’s payment is corrected on its own day, voided, brought back and sent as a receipt', async ({
  page,
}) => {
  const app = await openPantry(page);
  await billFor(app, 'Asha', 7);
  await app.tap('Pay later', 'Payment', 'Open customer', 'Receive payment');
  await app.type({ Amount: '500' });
  await app.tap('UPI', 'Send receipt');
  expect((await app.whatsAppLink('Send as text')).searchParams.get('text')).toContain(
    'Received from: Asha\n*Amount received: ₹500.00*\nMethod: UPI\n\nBalance due on 6 Jan 2027: ₹200.00',
  );

  await nextDay(app);
  await app.tap(/^Payment, UPI/);
  await expectAccessible(page);
  await app.type({ 'Payment date': '8/1/27' });
  await app.tap('Save');
  await expect(app.field('Payment date')).toHaveAttribute('aria-invalid', 'true');
  await app.type({ 'Payment date': '6/1/27', Note: 'No. 004512' });
  await app.choose('Cheque');
  await app.tap('Save', /^Payment, Cheque\s*6 Jan 2027 · No. 004512/, 'Earlier versions');
  await app.sees('Payment, UPI: ₹500');
  await app.tap('It never happened');
  await app.sees('₹700');
  await app.tap(/^Payment, Cheque.*Never happened/, 'Bring it back');
  await app.sees('₹200');
});

test('a payment on the wrong customer’s bill goes to the right one, and the sheet says what that does', async ({
  page,
}) => {
  const app = await openPantry(page);
  await billFor(app, 'Ravi', 3);
  await app.tap('Pay later', 'Back');
  await billFor(app, 'Asha', 1);
  await app.tap('Cash', /^Paid on\s*6 Jan/, 'Customer: Asha', 'Use Ravi');
  await app.sees(/^The money will go on the account of Ravi, and no longer pay bill P-0002\./);
  await app.tap('Save', 'Back');
  await app.sees('₹200 due');
  await app.tap(/P-0001/, 'Payment', 'Payment, Cash: ₹100', 'Customer: Ravi', 'Use Asha');
  await app.sees('It will go back on bill P-0002.');
  await app.tap('Save');
  await app.sees('₹300 due');
});

test('Undo takes back the whole payment: one that left an advance, and both halves of a split', async ({
  page,
}) => {
  const app = await openPantry(page);
  await billFor(app, 'Asha', 3);
  await app.tap('Cash', 'More', 'Edit', 'One less Lunch', 'Save', 'Keep as their advance');
  await app.tap('Payment', 'It was UPI, not cash');
  await app.sees('Paid, UPI');
  await app.tap('Payment');
  await app.sees('Payment, UPI: ₹300');
  await app.tap('Undo payment', 'Part or other', 'Part or split payment', 'Card, bank or cheque');
  await app.type({ 'Paid in cash': '50', 'Paid by card': '150' });
  await app.tap('Record payment');
  await app.sees('Paid, Cash + Card');
  await app.tap('Payment', 'Undo payment', 'Part or other', 'Open customer');
  await app.sees('Nothing due');
  await expect(app.button(/^Payment, .*Never happened$/)).toHaveCount(3);
});

test('a cancelled bill’s refund is corrected, and goes with a payment that never happened', async ({
  page,
}) => {
  const app = await openPantry(page);
  await app.bill('Lunch');
  await app.tap('UPI', 'More', 'Cancel bill', 'Cancel bill', 'Give back by UPI');
  await app.sees('₹100 given back');
  await app.tap('Payment', 'Refund, UPI: ₹100');
  await app.type({ Amount: '60' });
  await app.choose('Cash');
  await app.tap('Save');
  await app.sees(/^₹40 more was paid than this bill needs/);
  await app.tap('Give back ₹40', 'Bank');
  await app.sees('₹100 given back');
  await app.tap('Payment', 'Payment, UPI: ₹100', 'It never happened');
  await app.sees('Did the refund of ₹100 happen?');
  await app.tap('That never happened either', 'Payment');
  await expect(page.getByText('Never happened · 6 Jan 2027')).toHaveCount(3);
});

test('money takes the day of a back-dated bill, and an older unmarked bill asks which day', async ({
  page,
}) => {
  const app = await openPantry(page);
  await app.bill('Lunch');
  await nextDay(app);
  await app.tap('Part or other', 'Card, bank or cheque');
  await app.sees('Paid on 6 Jan, or today?');
  await app.tap('Paid today');
  await expect(app.field('Payment date')).toHaveValue('07-01-2027');
  await app.tap('Close', 'Cash', 'Paid on 6 Jan');
  await expect(app.button(/^Paid on\s*6 Jan$/)).toBeVisible();

  await app.tap('Next bill', 'Add Lunch', 'Date and more');
  await app.type({ 'Bill date': '5/1/27' });
  await app.tap('Done', 'Save', 'Cash');
  await expect(app.button(/^Paid on\s*5 Jan$/)).toBeVisible();
});

test('a bill on a tab prints the earlier and the total due as they stood, and can be taken off a customer', async ({
  page,
}) => {
  const app = await openPantry(page);
  await billFor(app, 'Asha', 2);
  await app.tap('Pay later', 'Next bill', 'Add Lunch', 'Save', 'Pay later', 'Use Asha');
  await app.seesFigures({ 'Earlier due': '200.00', 'Total due': '₹300.00' });
  await nextDay(app);
  await app.tap('Payment', '₹100 received by Cash');
  await app.sees('Your account as it stood on 6 Jan 2027. It has changed since.');
  await app.seesFigures({ 'Balance due': '₹0.00', 'Total due': '₹300.00' });
  await expect(app.button(/^Paid on\s*7 Jan$/)).toBeVisible();

  await app.tap('Next bill', 'Add Lunch', 'Save', 'Cash', 'Payment', 'Add to a customer', 'Use Asha');
  await app.sees('On the account of Asha');
  await app.tap('Payment', 'Take off this customer’s account');
  await expect(app.text('On the account of Asha')).toHaveCount(0);
  await app.sees('Paid, Cash');
});

test('a bounced cheque becomes a due, a split moves as one, and an advance is pointed out', async ({
  page,
}) => {
  const app = await openPantry(page);
  await billFor(app, 'Asha', 5);
  await app.tap('Part or other', 'Card, bank or cheque', 'Cheque', 'Next bill', 'Add Lunch', 'Save');
  await app.tap('Part or other', 'Part or split payment');
  await app.type({ 'Paid in cash': '40', 'Paid by UPI': '60' });
  await app.tap('Record payment');
  await app.sees('Paid, Cash + UPI');

  await nextDay(app);
  await app.tap(/^Paid on/);
  await app.type({ 'Payment date': '7/1/27' });
  await app.tap('Save');
  await app.sees('Was the other ₹60 paid on 7 Jan too?');
  await app.tap('Move it all to 7 Jan', 'Payment');
  await expect(app.button(/^Payment, (Cash|UPI).*/).filter({ hasText: '7 Jan 2027' })).toHaveCount(2);

  await app.tap('Close', 'Back', /P-0001/, /^Paid on/, 'It never happened');
  await app.sees('Does Asha still owe ₹500 for bill P-0001?');
  await app.tap('Yes, add it to their dues');
  await app.sees('₹500 due');

  await app.tap('Payment', 'Open customer', 'Receive payment');
  await app.type({ Amount: '550' });
  await app.tap('Bank');
  await app.sees('Advance with you');
  await page.goto('/');
  await billFor(app, 'Asha', 1);
  await app.sees('Pay later uses their ₹50 advance.');
  await app.tap('Pay later');
  await app.sees('₹50 due');
  await app.tap('Payment');
  await app.sees(/Payments on this customer’s account stay with them/);

  await page.setViewportSize({ width: 320, height: 568 });
  await (await page.context().newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  await app.tap('Payment', /^Payment, Bank/);
  const cutOff = await app.field('Payment date').evaluate((box) => box.scrollWidth - box.clientWidth);
  expect(cutOff).toBe(0);
});
