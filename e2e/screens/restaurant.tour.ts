import { openRestaurant } from '../support/restaurant';
import { test } from './tour';

test('menus and tables', async ({ app, shot }) => {
  await openRestaurant(app);
  await app.tap('New bill');
  await app.choose('Table 1');
  await app.tap('Add Dal Fry', 'Cash', 'Add Dal Fry');
  await app.choose('Table 2');
  await app.choose('Breads');
  await app.tap('Add Roti', 'Add Roti', 'Add Butter Naan');
  await shot('tables-1-editor');
  await app.tap('Kitchen');
  await shot('tables-2-kitchen');
  await app.tap('The kitchen has this');
  await app.choose('Table 2');
  await shot('tables-3-move');
  await app.tap('Close', 'Back');
  await shot('tables-4-bills');
  await app.openTab('Products');
  await app.tap(/^Roti/);
  await app.field('Category').scrollIntoViewIfNeeded();
  await app.choose('Curries');
  await shot('tables-5-category');
});
