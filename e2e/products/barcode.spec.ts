import { App } from '../support/app';
import { expectAccessible } from '../support/axe';
import { film } from '../support/barcode-film';
import { expect, test } from '../support/test';

const [SOAP, SALT] = ['8901234567890', '8909876543210'];

async function openKirana(page, barcode = SOAP) {
  const app = new App(page);
  await app.start({ name: 'Kirana' });
  await app.openTab('Products');
  await app.tap('Add product');
  await app.type({ Name: 'Soap', Price: '40', Barcode: barcode });
  await app.tap('Save');
  return app;
}

test('a barcode that stays in view is added once, and again after it has left', async ({ page }) => {
  const app = await openKirana(page);
  await app.openTab('Bills');
  await film(page, [SOAP, 1]);
  await app.tap('New bill', 'Scan barcode');
  await app.sees('1 × ₹40');
  await expectAccessible(page);
  await page.waitForTimeout(3000);
  await app.tap('Done');
  await expect(app.button('Quantity of Soap: 1')).toBeVisible();

  await film(page, [SOAP, 2], [undefined, 2]);
  await app.tap('Scan barcode');
  await app.sees('3 × ₹40');
});

test('an unknown code offers a new product, and a code belongs to one product', async ({ page }) => {
  const app = await openKirana(page);
  await app.openTab('Bills');
  await film(page, [SALT, 1]);
  await app.tap('New bill', 'Scan barcode');
  await app.sees(`No product has the barcode ${SALT}.`);
  await app.tap('New product');
  await app.type({ Name: 'Salt', Price: '25' });
  await app.tap('Add to bill');
  await app.sees('1 × ₹25');
  await app.tap('Done', 'Save');
  await app.sees('₹25.00');

  await page.goto('/product');
  await app.type({ Name: 'Sugar', Price: '45' });
  await app.tap('Scan barcode');
  await expect(app.field('Barcode')).toHaveValue(SALT);
  await app.tap('Save');
  await app.sees('Salt has this barcode already.');
});

test('a scanner that works as a keyboard works in the search field', async ({ page }) => {
  const app = await openKirana(page, '036000291452');
  await app.openTab('Bills');
  await app.tap('New bill', 'Add item');
  await expect(app.field('Add item')).toBeFocused();
  await page.keyboard.type(`036000291452\n${SALT}\n0036000291452\n${SALT}\n`);
  await app.sees(`No product has the barcode ${SALT}. Scanned 2 times.`);
  await page.keyboard.type('XYZ-999\n');
  await app.sees(/1 more barcode is waiting/);
  await expectAccessible(page);
  await app.tap('New product');
  await app.type({ Name: 'Salt', Price: '25' });
  await app.tap('Add to bill');
  await app.sees('No product has the barcode XYZ-999.');
  await expect(app.field('Add item')).toBeFocused();
  await app.tap('Leave it out');
  await expect(app.field('Add item')).toBeFocused();
  await app.tap('Done');
  await expect(app.button('Quantity of Salt: 2')).toBeVisible();
  await expect(app.button('Quantity of Soap: 2')).toBeVisible();
});

test('outside the search field, a scanner’s Enter presses no button', async ({ page }) => {
  const app = await openKirana(page);
  await app.addProducts({ name: 'Rice', price: '60' });
  await app.tap('New bill', 'Add Rice');
  await page.keyboard.type(`${SOAP}\n`);
  await expect(app.button('Quantity of Soap: 1')).toBeVisible();
  await app.tap('Date and more');
  await page.keyboard.type(`${SOAP}\n`);
  await expect(page.getByText(`Barcode ${SOAP} was not added.`)).toBeVisible();
  await app.tap('Done');
  for (const line of ['Rice: 1', 'Soap: 1']) await expect(app.button(`Quantity of ${line}`)).toBeVisible();
});
