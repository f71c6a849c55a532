import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/test';

const MENU = [
  { name: 'Masala Tea', price: '15', gst: '5%' },
  { name: 'Samosa', price: '20', gst: '5%' },
  { name: 'Bun Maska', price: '35', gst: '5%' },
];

async function openCounter(page, menu = MENU) {
  const app = new App(page);
  await app.start({ ...GST_SHOP, inclusive: true }, ...menu);
  await app.openTab('Settings');
  await app.toggle('Counter mode');
  await app.openTab('Bills');
  await app.tap('New bill');
  return app;
}

test('twenty bills of three products take four taps each', async ({ page }) => {
  const app = await openCounter(page);
  await expectAccessible(page);
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  for (let count = 0; count < 20; count++)
    await app.tap('Add Masala Tea', 'Add Samosa', 'Add Bun Maska', 'Cash');
  expect(await page.evaluate(() => window.taps)).toBe(80);
  await app.sees('Last sale ₹70', 'Paid, Cash');

  await app.tap(/^Last bill\s*TC-0020$/);
  await app.sees('₹70.00', 'Paid, Cash');
  await app.tap('Back');
  await app.sees('Today, 20 bills', '₹1,400');
});

test('taps made while a bill is saving belong to the next, and a double tap pays once', async ({ page }) => {
  const app = await openCounter(page);
  const [tea, samosa, cash] = await Promise.all(
    ['Add Masala Tea', 'Add Samosa', 'Cash'].map((name) => app.button(name).elementHandle()),
  );
  await page.evaluate(
    async (buttons) => {
      for (const button of buttons) {
        button.click();
        // Lets only promises run between taps: the database's worker cannot answer in that time.
        for (let turn = 0; turn < 50; turn++) await Promise.resolve();
      }
    },
    [tea, cash, cash, samosa, samosa, cash, tea],
  );
  await expect(app.button(/^Last bill\s*TC-0002$/)).toBeVisible();
  await expect(app.button('Quantity of Masala Tea: 1')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.tap(/^Last bill/);
  await app.sees('₹40.00', 'Paid, Cash');
  await app.tap('Next bill');
  await expect(app.button('Quantity of Masala Tea: 1')).toBeVisible();
});

test('UPI shows the QR first, and Pay later asks who', async ({ page }) => {
  const app = await openCounter(page);
  await app.tap('Add Samosa', 'UPI');
  await app.sees('Pay ₹20 by UPI');
  await app.tap('Close');
  await expect(app.button(/^Last bill/)).toHaveCount(0);
  await app.tap('UPI', 'Payment received', 'Add Masala Tea', 'Pay later', 'Done');
  await app.sees('Fill this in.');
  await app.type({ 'Customer name': 'Second floor office' });
  await app.tap('Done', 'Add Bun Maska', 'Pay later', 'Use Second floor office');
  await expect(app.button(/^Last bill\s*TC-0003$/)).toBeVisible();
  await app.tap('Back');
  await app.sees('Paid, UPI', '₹15 due', '₹35 due');
  await expect(app.button(/^To collect\s*₹50\s*Customers$/)).toBeVisible();
});

test('the change calculator', async ({ page }) => {
  const app = await openCounter(page);
  await app.tap('Add Bun Maska', 'Change calculator');
  await app.choose('₹100');
  await app.seesFigures({ 'Cash to return': '₹65' });
  await expectAccessible(page);
  await app.type({ 'Cash given': '30' });
  await app.seesFigures({ 'Still short': '₹5' });
  await app.type({ 'Cash given': '2,000' });
  await app.seesFigures({ 'Cash to return': '₹1,965' });
  await app.tap('Paid in cash', /^Last bill/);
  await app.sees('₹35.00', 'Paid, Cash');
});

test('a part payment leaves its rest on a tab, and Card joins the bar once one is taken', async ({
  page,
}) => {
  const app = await openCounter(page);
  await app.tap('Add Bun Maska', 'Change calculator');
  await app.type({ 'Cash given': '30' });
  await app.tap('Take ₹30, and ₹5 later');
  await app.type({ 'Customer name': 'Clinic' });
  await app.tap('Done');
  await app.sees('Last sale ₹35 · Clinic', '₹5 due');
  await expect(app.button('Card')).toHaveCount(0);

  await app.tap(
    'Add Samosa',
    'Change calculator',
    'Part payment, card, bank or cheque',
    'Card, bank or cheque',
  );
  await app.type({ 'Paid by card': '25' });
  await app.tap('Record payment');
  await app.sees('This cannot be more than ₹20.');
  await app.type({ 'Paid by card': '20' });
  await app.tap('Record payment', 'Add Masala Tea', 'Card');
  await app.sees('Last sale ₹15', 'Paid, Card');
});

test('a bill is parked and picked up, and the one being typed survives a reload', async ({ page }) => {
  const app = await openCounter(page);
  await app.tap('Add Samosa', 'Add Samosa', 'Save draft', 'Add Masala Tea', 'Cash');
  await app.tap(/^Cash customer\s*Samosa/, 'Add Bun Maska');
  await app.sees('₹75');
  await app.tap('Cash', 'Add Masala Tea');
  await expect(app.button(/^Last bill\s*TC-0002$/)).toBeVisible();
  await expect(async () => {
    await page.reload();
    await expect(app.button('Quantity of Masala Tea: 1')).toBeVisible({ timeout: 5000 });
  }).toPass();
  await app.tap('One less Masala Tea');
  await app.sees(/^Tap a product, or New item/);
});

test('loose goods, and a line that is only an amount', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Kirana' });
  await app.openTab('Products');
  await app.tap('Add product');
  await app.type({ Name: 'Toor Dal', Price: '130', Unit: 'kg' });
  await app.tap('Save');
  await app.openTab('Bills');
  await app.tap('New bill', 'Add Toor Dal', /^Quantity of Toor Dal/);
  await app.type({ Quantity: '250 ml' });
  await app.tap('Done');
  await app.sees('This is sold in kg. Type the quantity in kg, or change the unit.');
  await app.tap('g');
  await app.sees('0.25 kg comes to ₹32.50');
  await expectAccessible(page);
  await app.type({ Quantity: '20' });
  await app.tap('₹ worth', 'Done', 'New item');
  await app.type({ Price: '12' });
  await app.tap('Add to bill', 'Save');
  await app.sees('₹32.00', /₹20 worth/, /^Item/);
});

test('counter mode is offered once, after a busy day', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Stall' }, { name: 'Tea', price: '10' });
  await app.bill('Tea');
  for (let count = 1; count < 19; count++) await app.tap('Next bill', 'Add Tea', 'Save');
  await app.sees('0019');
  await app.tap('Back');
  await app.sees('Today, 19 bills');
  await expect(app.button('Turn on')).toHaveCount(0);
  await app.bill('Tea');
  await app.tap('Next bill');
  await expect(app.button('Turn on')).toBeVisible();
  await app.tap('Back', 'Turn on');
  await expect(app.button('Turn on')).toHaveCount(0);
  await app.tap('New bill');
  await expect(app.button('Pay later')).toBeVisible();
});
