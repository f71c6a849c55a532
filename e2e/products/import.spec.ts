import { readFile } from 'node:fs/promises';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { App } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/test';

let app: App;
test.beforeEach(async ({ page }) => {
  app = new App(page);
  await app.start();
  await app.openTab('Products');
});

const csv = (text: string | Buffer) => ({
  name: 'list.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

test('a workbook is previewed, imported once, exported and billed from', async ({ page }) => {
  const file = 'test/cases/product-files/vyapar-layout.xlsx';
  await app.pickFile('Import products', file);
  await app.sees(
    'New 3',
    'Leaf Tea 250 g',
    /^₹135 · .*5% · MRP, includes GST · HSN 0902 · Tea · 12 in stock · cost ₹104\.76/,
    /Keep stock will be turned on/,
    /^Item name\* · Item code/,
  );
  await expectAccessible(page);
  await app.tap('Import 3');
  await app.sees('Imported: 3', 'Wall Charger');

  await app.pickFile('Import products', file);
  await app.sees('There is nothing new in this file.', 'Already here, with no change: 3');
  await app.tap('Close');

  const started = page.waitForEvent('download');
  await app.tap('More', 'Export products');
  const download = await started;
  expect(download.suggestedFilename()).toBe('Tea Corner products.xlsx');
  const parts = unzipSync(await readFile(await download.path()));
  const sheet = 'xl/worksheets/sheet1.xml';
  const dearer = zipSync({ ...parts, [sheet]: strToU8(strFromU8(parts[sheet]).replace('>450<', '>475<')) });

  await app.openTab('Bills');
  await app.bill('Leaf Tea 250 g');
  await app.sees('₹135.00');
  await page.goto('/');

  await app.openTab('Products');
  await app.pickFile('Import products', csv(Buffer.from(dearer)));
  await app.sees('Changed 1', 'Wall Charger', '₹450 → ₹475', /^Leaf Tea 250 g: 11/, /^Leaf Tea 250 g: 12/);
  await expectAccessible(page);
  await app.tap('Import 1');
  await app.sees('Imported: 1', /^11 /);
});

test('a product’s own discount is on its bills, until it is cleared', async ({ page }) => {
  await app.pickFile('Import products', 'test/cases/awkward-lists/sale-discount.csv');
  await app.tap('Import 1');
  await app.openTab('Bills');
  await app.bill('Forest Honey');
  await app.sees('₹540.00');
  await page.goto('/');
  await app.openTab('Products');
  await page.getByRole('button', { name: /^Forest Honey/ }).click();
  await page.getByRole('textbox', { name: /^Discount % on every bill/ }).fill('');
  await app.tap('Save');
  await app.openTab('Bills');
  await app.bill('Forest Honey');
  await app.sees('₹600.00');
});

test('unknown columns are chosen, and problems name their row and cause', async ({ page }) => {
  await app.pickFile(
    'Import products',
    csv('Item,Mine,Theirs\nSoap,28,32\nBucket,80,ask\n<b>Mug,1.250,1.250'),
  );
  await app.sees('Which column has the selling price?', 'Soap: 28', 'Soap: 32');
  await expectAccessible(page);
  await app.choose('Theirs');
  await app.choose('It is in thousands');
  await app.tap('What is “Mine”?', 'Cost price');
  await app.sees('₹32 · cost ₹28', '₹1,250 · cost ₹1,250', 'Rows with problems are left out: 1');
  await app.choose('Problems 1');
  await app.sees('Row 3 · Bucket', '“ask”: This is not an amount. Write it like 15 or 12.50.');
  await app.tap('Import 2');
  await app.sees('Imported: 2', 'Soap');

  await app.pickFile('Import products', csv(Buffer.from('d0cf11e0a1b11ae1', 'hex')));
  await app.sees('This file was not imported', /^This is an old Excel file/);
});

test('customers come in with their opening balances', async () => {
  await app.openTab('Settings');
  await app.tap('Customers');
  await app.pickFile(
    'Import customers',
    csv('Party Name,Mobile,Balance\nRoom 101,9876543210,"1,250"\nRoom 102,,40 Cr'),
  );
  await app.sees('₹1,250 due · 98765 43210', 'Due in all: ₹1,250 · Advances: ₹40');
  await app.tap('Import 2');
  await app.sees('To collect · ₹1,250', 'Room 102');
});
