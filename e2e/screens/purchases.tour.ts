import { GST_SHOP } from '../support/app';
import { pdfPagePngs } from '../support/pdf';
import { openKirana } from '../support/purchases';
import { test } from './tour';

test('purchases', async ({ app, page, shot, picture }) => {
  await openKirana(app, { ...GST_SHOP, inclusive: true, upiId: 'teacorner@examplebank' });
  await app.tap('New purchase', 'Supplier');
  await app.type({ 'Supplier name': 'Shah Traders', 'Supplier GSTIN': '27BBBBB1111B1ZN' });
  await shot('purchase-0-supplier');
  await app.tap('Done');
  await shot('purchase-1-empty');
  await app.tap('New item');
  await shot('purchase-2-new-item');
  await app.tap('Close');
  await app.pickFile('Fill from Excel or CSV', 'test/cases/supplier-lists/wholesaler.csv');
  await app.sees('New: 2', 'Your products: 2');
  await shot('purchase-3-list');
  await app.tap('Add 4 items', 'Save');
  await app.type({ 'kg in one bag': '50' });
  await shot('purchase-4-pack');
  await app.tap('Done', 'Date and more');
  await app.type({ 'Supplier’s bill number': 'ST/412', 'Supplier’s total': '6922' });
  await shot('purchase-5-their-bill');
  await app.tap('Done');
  await shot('purchase-6-lines');
  await app.tap('Save');
  await app.sees('TC-PUR-0001');
  await shot('purchase-7-saved');
  await picture('pdf-purchase', (await pdfPagePngs(await app.pdf()))[0]);
  await app.tap('Other price');
  await shot('purchase-8-price');
  await app.tap(
    'Change selling price',
    'Pay later',
    'Next purchase',
    'Add Sugar',
    'Add Tata Salt 1kg',
    'Save draft',
  );
  await app.sees('Draft saved');
  await page.goto('/purchases');
  await app.sees('Orders and drafts');
  await shot('purchase-9-list');
});
