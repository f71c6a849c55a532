import { film } from '../support/barcode-film';
import { BISCUIT } from '../support/label-picture';
import { pickPriceList } from '../support/price-list';
import { openNewProduct, scan, showToCamera } from '../support/scan';
import { test } from './tour';

test('scanning a label', async ({ app, page, shot }) => {
  await openNewProduct(app);
  await scan(app, { lines: [['', 200]] });
  await shot('label-1-no-text');
  await app.tap('Close');
  await showToCamera(app, { ...BISCUIT, tilt: -6 });
  await app.tap('Scan label');
  await app.sees('Take photo');
  await shot('label-2-camera');
  await app.tap('Take photo');
  await shot('label-3-reading');
  await app.sees('Take again');
  await shot('label-4-chips');
  await app.tap('Butter Biscuit');
  await shot('label-5-price');
  await page.context().clearPermissions();
  await app.tap('Scan label');
  await app.sees(/^The camera is turned off/);
  await shot('label-6-denied');
});

test('lists from files', async ({ app, shot }) => {
  await app.start();
  await app.openTab('Products');
  await shot('import-1-empty');
  await app.pickFile('Import products', 'test/cases/product-files/vyapar-layout.xlsx');
  await app.sees('New 3');
  await shot('import-2-preview');
  await app.tap('Columns used');
  await shot('import-3-columns');
  await app.tap('Purchase price');
  await shot('import-3-column');
  await app.tap('Cost price', 'Import 3');
  await app.pickFile('Import products', 'test/cases/product-files/some-bad-rows.csv');
  await app.choose('Problems 4');
  await shot('import-4-problems');
  await app.tap('Import 2');
  await app.pickFile('Import products', 'test/cases/awkward-lists/cost-as-price.csv');
  await app.sees('Choose an answer to go on.');
  await shot('import-5-question');
  await app.choose('List Price');
  await app.sees('New 2');
  await shot('import-6-answered');
});

test('a price list', async ({ app, page, shot }) => {
  await app.start();
  await app.openTab('Products');
  await app.tap('Photograph a price list');
  await shot('price-list-1-start');
  await pickPriceList(page, { title: 'Tea Corner', rows: ['Masala Tea=15', 'Bun Maska=35', 'Samosa=20'] });
  await shot('price-list-2-rows');
});

test('scanning a barcode', async ({ app, page, shot }) => {
  await app.start({ name: 'Kirana' });
  await film(page, ['8909876543210', 1]);
  await app.tap('New bill', 'Scan barcode');
  await app.sees(/^No product has the barcode/);
  await shot('barcode-1-unknown');
  await app.tap('New product');
  await app.type({ Name: 'Salt', Price: '25' });
  await app.tap('Add to bill');
  await app.sees('1 × ₹25');
  await shot('barcode-2-added');
});
