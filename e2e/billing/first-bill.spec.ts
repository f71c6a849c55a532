import { App, GST_SHOP } from '../support/app';
import { openRestaurant } from '../support/restaurant';
import { expect, test } from '../support/test';

test('from a fresh install, with no product, the first bill takes seven taps and some typing', async ({
  page,
}) => {
  await page.addInitScript(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  const app = new App(page);
  await page.goto('/');
  await app.tap('Create your business');
  await expect(app.field('Business name')).toBeFocused();
  await page.keyboard.type('Tea Corner');
  await app.tap('Save', 'New bill', 'New item');
  await expect(app.field('Name')).toBeFocused();
  await page.keyboard.type('Masala Tea');
  await app.field('Price').click();
  await page.keyboard.type('15');
  await app.tap('Add to bill', 'Save');
  await app.sees('0001', '₹15.00', 'Share to WhatsApp');
  expect(await page.evaluate(() => window.taps)).toBe(7);
});

test('a fresh install shows no more controls than the first release did', async ({ page }) => {
  const app = new App(page);
  const controls = page
    .locator(
      'button, input, textarea, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab]',
    )
    .and(page.locator(':not([inert] *):visible'));
  async function showsAtMost(most: number, including: string) {
    await expect(app.button(including)).toBeVisible();
    expect.soft(await controls.count(), including).toBeLessThanOrEqual(most);
  }
  await page.goto('/');
  await showsAtMost(4, 'Create your business');
  await app.tap('Create your business');
  await showsAtMost(11, 'From gallery');
  await app.type({ 'Business name': 'Tea Corner' });
  await app.tap('Save');
  await showsAtMost(9, 'New bill');
  await app.tap('New bill');
  await app.sees(/^Tap New item/);
  await showsAtMost(10, 'New item');
  await app.tap('New item');
  await showsAtMost(7, 'Add to bill');
  await app.type({ Name: 'Masala Tea', Price: '15' });
  await app.tap('Add to bill', 'Save');
  await showsAtMost(8, 'Pay later');
});

test('a bill is made and marked by keyboard alone, and a closed sheet gives the focus back', async ({
  page,
}) => {
  const app = new App(page);
  async function press(...names: string[]) {
    for (const name of names) {
      const hasFocus = () => app.button(name).evaluate((button) => button === document.activeElement);
      for (let tabs = 0; tabs < 30 && !(await hasFocus()); tabs++) await page.keyboard.press('Tab');
      await expect(app.button(name)).toBeFocused();
      await page.keyboard.press('Enter');
    }
  }
  await page.goto('/');
  await press('Create your business');
  await app.field('Business name').pressSequentially('Tea Corner');
  await press('Save', 'New bill', 'Discount');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.button('Discount')).toBeFocused();
  await press('New item');
  await expect(app.field('Name')).toBeFocused();
  await page.keyboard.type('Masala Tea\n');
  await expect(app.field('Price')).toBeFocused();
  await page.keyboard.type('15\n');
  await press('Save', 'Cash');
  await app.sees('₹15.00', 'Paid, Cash');
});

test('five lines show on a small phone, with their steppers in one column', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const app = new App(page);
  const prices = { Tea: '5', 'Aashirvaad Atta 10 kg': '12500', Bun: '20', Soap: '140', Salt: '28' };
  const others = [...'ABCDEFG'].map((name) => ({ name, price: '1' }));
  const names = Object.keys(prices);
  await app.start(
    { name: 'Kirana' },
    ...Object.entries(prices).map(([name, price]) => ({ name, price })),
    ...others,
  );
  await app.tap('New bill', ...names.map((name) => `Add ${name}`));
  const columns = new Set();
  for (const name of names) {
    await expect(app.button(`One less ${name}`)).toBeInViewport({ ratio: 0.9 });
    columns.add((await app.button(`One less ${name}`).boundingBox())!.x);
  }
  expect(columns.size).toBe(1);
});

for (const [shop, open] of Object.entries({
  'a shop with GST': (app: App) => app.start(GST_SHOP, { name: 'Dal Fry', price: '120', gst: '5%' }),
  'a restaurant': openRestaurant,
}))
  test(`at 200% text on the smallest phone, ${shop} sees a whole line and a tile`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await (
      await page.context().newCDPSession(page)
    ).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    const app = new App(page);
    await open(app);
    await app.tap('New bill', 'Add Dal Fry');
    async function seesLineAndTile() {
      for (const name of [/^Dal Fry/, 'One more Dal Fry', 'Add Dal Fry'])
        await expect(app.button(name)).toBeInViewport({ ratio: 0.95 });
    }
    await seesLineAndTile();
    await app.tap('Add item', 'Done');
    await seesLineAndTile();
  });
