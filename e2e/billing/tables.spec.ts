import { App } from '../support/app';
import { serialPrinter } from '../support/printer';
import { openRestaurant } from '../support/restaurant';
import { expect, test } from '../support/test';

test('an evening: orders go to the kitchen once, guests move, and each table pays its own bill', async ({
  page,
}) => {
  const app = new App(page);
  const kitchenOrder = page.getByRole('dialog');
  await openRestaurant(app);
  await app.tap('New bill', 'Add Lassi');
  await app.choose('Table 1');
  await app.choose('Breads');
  await expect(app.button('Add Dal Fry')).toHaveCount(0);
  await app.tap('Add Roti', 'Add Roti');
  await app.choose('Curries');
  await app.tap('Add Dal Fry', 'Kitchen');
  await expect(kitchenOrder).toContainText('Table 1Roti2Dal Fry1The kitchen has this');
  await app.tap('The kitchen has this', 'Kitchen');
  await app.sees('Nothing new to send to the kitchen.');

  await app.choose('Table 2');
  await app.tap('Add Paneer Masala');
  await app.choose('Table 1');
  await app.tap('Add Paneer Masala', 'One less Roti', 'Back', 'Show 2 more drafts');
  await app.sees('Table 1', 'Table 2', 'Cash customer');

  await page.reload();
  await app.tap(/^Table 1/, 'Kitchen');
  await expect(kitchenOrder).toContainText('Table 1Paneer Masala1Cancelled: do not makeRoti1');
  await app.tap('Close');
  await app.choose('Table 1');
  await expect(kitchenOrder.getByRole('radio', { name: 'Table 2' })).toHaveCount(0);
  await kitchenOrder.getByRole('radio', { name: 'Table 3' }).click();
  await expect(page.getByRole('radio')).toContainText(['Takeaway₹50', /^1$/, '2₹180', '3₹315']);
  await app.tap('Cash', 'The kitchen has this');
  await app.sees('Last sale ₹315');
  await expect(page.getByRole('radio')).toContainText(['Takeaway₹50', /^1$/, '2₹180', /^3$/]);
  await app.choose('Takeaway');
  await expect(app.button('Quantity of Lassi: 1')).toBeVisible();
});

test('with a receipt printer, Kitchen is one tap and prints only what is new', async ({ page }) => {
  const printer = await serialPrinter(page);
  const app = new App(page);
  await openRestaurant(app);
  await app.openTab('Settings');
  await app.tap('Receipt printer', 'Find USB or paired printer');
  await expect(app.button('Print test slip')).toBeVisible();
  await app.tap('Close');
  await app.openTab('Bills');
  await app.tap('New bill');
  await app.choose('Table 2');
  await app.tap('Add Dal Fry', 'Add Roti', 'Add Roti', 'Kitchen');
  const first = await printer.nextSlip('kitchen-first');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.tap('Add Roti', 'Kitchen');
  expect((await printer.nextSlip('kitchen-second')).length).toBeLessThan(first.length);
  await app.tap('One less Dal Fry', 'Add Paneer Masala', 'Kitchen');
  await printer.nextSlip('kitchen-cancel');
  await app.tap('Kitchen');
  await app.sees('Nothing new to send to the kitchen.');
  expect(printer.slips()).toHaveLength(3);
});

test('the kitchen hears of a takeaway, an emptied table and a dish added while paying', async ({ page }) => {
  const app = new App(page);
  const kitchenOrder = page.getByRole('dialog');
  await openRestaurant(app);
  await app.tap('New bill');
  await app.choose('Table 1');
  await app.tap('Add Roti', 'Kitchen', 'The kitchen has this', 'One less Roti');
  await app.choose('Table 2');
  await app.tap('Add Dal Fry');
  await app.choose('Table 2');
  await kitchenOrder.getByRole('radio', { name: 'Takeaway' }).click();
  await app.tap('Kitchen', 'The kitchen has this', 'Add Lassi', 'Cash');
  await expect(kitchenOrder).toContainText('TakeawayLassi1');
  await app.tap('The kitchen has this');
  await app.sees('Last sale ₹170');
  await app.choose('Table 1');
  await app.tap('Kitchen');
  await expect(kitchenOrder).toContainText('Table 1Cancelled: do not makeRoti1');
});

test('a reload does not go back to a bill that was opened from the list and then paid', async ({ page }) => {
  const app = new App(page);
  await openRestaurant(app);
  await app.tap('New bill');
  await app.choose('Table 1');
  await app.tap('Add Roti', 'Back', /^Table 1/, 'Cash');
  await app.sees('Last sale ₹15');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Takeaway' })).toBeChecked();
  await app.tap('Back');
  await expect(app.button(/HD-0001/)).toBeVisible();
});
