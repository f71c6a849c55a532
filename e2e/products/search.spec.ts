import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/test';

const SOAP = '8901030865275';

test('a product takes its suggested code, and is then found by a synonym, in an order and by a scanner', async ({
  page,
}) => {
  const app = new App(page);
  await app.start(
    GST_SHOP,
    { name: 'Chai', price: '10', gst: '5%' },
    { name: 'Samosa', price: '15', gst: '5%' },
    { name: 'Sugar', price: '44', gst: '5%' },
  );
  await app.openTab('Products');
  await app.tap('Add product');
  await app.type({ Name: 'Lux Soap', Price: '40', Barcode: SOAP });
  await app.sees('If this is soap: HSN 3401 · bath soap bars 5%, otherwise 18%');
  await expect(app.field('HSN/SAC code')).toHaveValue('');
  await app.tap('Use this code and 5%');
  await expect(app.field('HSN/SAC code')).toHaveValue('3401');
  await app.tap('Save');

  await app.openTab('Bills');
  await app.tap('New bill', 'Add item');
  await app.type({ 'Add item': 'चीनी' });
  await expect(app.button('Add Chai')).toBeHidden();
  await app.tap('Add Sugar');
  await page.keyboard.type(`${SOAP}\n`);
  await expect(app.field('Add item')).toHaveValue('');

  await app.type({ 'Add item': 'do chai 3 jalebi ek samosa' });
  await app.sees('2 × Chai', '1 × Samosa', 'Not understood: 3 jalebi');
  await expectAccessible(page);
  await app.tap('Add 2 items');
  await expect(app.field('Add item')).toHaveValue('3 jalebi');
  await app.type({ 'Add item': '3 chai' });
  await app.tap('Add 1 item');
  for (const line of ['Sugar: 1', 'Lux Soap: 1', 'Chai: 5', 'Samosa: 1'])
    await expect(app.button(`Quantity of ${line}`)).toBeVisible();
});

test('Enter bills no guess, and a line of an order can be changed', async ({ page }) => {
  const app = new App(page);
  await app.start(
    { name: 'Kirana' },
    { name: 'Dalchini', price: '30' },
    { name: 'Dove Soap', price: '50' },
    { name: 'Dove Shampoo', price: '120' },
  );
  await app.tap('New bill', 'Add item');
  await app.field('Add item').pressSequentially('chini\n');
  await expect(app.button('Add Dalchini')).toBeVisible();
  await app.type({ 'Add item': '2 dove' });
  await page.keyboard.press('Enter');
  await app.tap('Change Dove Shampoo');
  await app.tap('2 × Dove Soap', 'Add 1 item');
  await expect(app.button(/^Quantity of/)).toHaveAccessibleName('Quantity of Dove Soap: 2');
});
