import { App, GST_SHOP } from './support/app';
import { chooseBackup, clearAppData, exportBackup } from './support/backups';
import { BISCUIT } from './support/label-picture';
import { pdfPageQrs, pdfPageTexts } from './support/pdf';
import { qrPicture, UPI_LINK } from './support/qr-picture';
import { openNewProduct, scan } from './support/scan';
import { expect, test } from './support/test';

const TEA = { name: 'Masala Tea', price: '15', gst: '5%' };

let app: App;
test.beforeEach(({ page }) => {
  app = new App(page);
});

test('check 1: first run', async ({ page }) => {
  await app.firstRun({ name: 'Tea Corner', prefix: 'TC' });
  await app.sees('No bills yet. Tap + to create one.');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Tea Corner' })).toBeVisible();
});

test('check 2: add a product', async () => {
  await app.start();
  await app.openTab('Products');
  await app.sees('Add products once and reuse them');
  await app.addProducts(TEA, { name: 'Samosa', price: '20' });
  await app.openTab('Products');
  await app.sees('Samosa');
  await app.type({ 'Search products': 'masala' });
  await expect(app.text('Samosa')).toBeHidden();
  await app.sees('Masala Tea', '₹15', 'GST 5%');
});

test('check 3: camera entry', async ({ context }) => {
  await openNewProduct(app);
  await scan(app, BISCUIT);
  await app.tap('Butter Biscuit');
  await expect(app.field('Name')).toHaveValue('Butter Biscuit');
  await context.clearPermissions();
  await app.tap('Scan label');
  await app.sees(/Allow it in the browser’s site settings/);
  await expect(app.button('Take photo')).toBeHidden();
});

test('check 4: simple bill', async () => {
  await app.start(GST_SHOP, TEA);
  await app.bill('Masala Tea', 'Masala Tea');
  await app.sees('TC-0001');
  await app.seesFigures({
    'Taxable value': '30.00',
    'CGST 2.5%': '0.75',
    'SGST 2.5%': '0.75',
    'Round-off': '+0.50',
    Total: '₹32.00',
  });
});

test('check 5: bill discount', async () => {
  await app.start();
  await app.tap('New bill');
  await app.addNewItem({ name: 'Cable', price: '100', gst: '18%' });
  await app.addNewItem({ name: 'Charger', price: '300', gst: '18%' });
  await app.tap('Discount');
  await app.type({ 'Discount in %': '10' });
  await app.tap('Done');
  await app.sees('Total with ₹64.80 GST', '₹425');
  await app.tap('Save');
  await app.seesFigures({ 'Taxable value': '360.00', Total: '₹425.00' });
  expect((await pdfPageTexts(await app.pdf()))[0]).toMatch(/Cable.* 90\.00 [^]*Charger.* 270\.00 /);
});

test('check 6: inclusive mode', async () => {
  await app.start();
  await app.tap('New bill');
  await app.addNewItem({ name: 'Cable', price: '118', gst: '18%' });
  await app.tap('Date and more');
  await app.toggle('Prices include GST');
  await app.tap('Done');
  await app.sees('Total with ₹18.00 GST');
  await app.tap('Save');
  await app.sees('Includes ₹18.00 GST');
  await app.seesFigures({
    'Taxable value': '100.00',
    'CGST 9%': '9.00',
    'SGST 9%': '9.00',
    Total: '₹118.00',
  });
});

test('check 7: custom line', async () => {
  await app.start({ name: 'Station Mobile Care' });
  await app.tap('New bill');
  await app.tap('New item');
  await app.type({ Name: 'Repair labour', Price: '250' });
  await app.toggle('Save to Products');
  await app.tap('Add to bill', 'Save');
  await app.sees('0001', '₹250.00');
  await app.tap('Back');
  await app.openTab('Products');
  await app.sees('Add products once and reuse them');
});

test('check 8: QR', async ({ page }) => {
  await app.start();
  await app.openTab('Settings');
  await app.tap('Edit Tea Corner');
  await app.pickQr(qrPicture(1200, 1200));
  await app.tap('Save');
  await app.addProducts(TEA);
  await app.bill('Masala Tea');
  await expect(page.getByRole('img', { name: 'Scan to pay' })).toHaveJSProperty('naturalWidth', 800);
  const pdf = await app.pdf();
  expect(await pdfPageQrs(pdf)).toEqual([UPI_LINK]);
  expect((await pdfPageTexts(pdf))[0]).toContain('Scan to pay');

  await app.tap('Back');
  await app.openTab('Settings');
  await app.tap('Edit Tea Corner', 'Remove', 'Save');
  await app.openTab('Bills');
  await app.tap(/TC-0001/);
  await app.sees('Tax Invoice');
  await expect(app.text('Scan to pay')).toBeHidden();
  expect(await pdfPageQrs(await app.pdf())).toEqual([undefined]);
});

test('check 9: WhatsApp', async () => {
  await app.start(GST_SHOP, TEA);
  await app.tap('New bill', 'Add Masala Tea', 'Customer');
  await app.type({ 'Customer phone': '9876543210' });
  await app.tap('Done', 'Save');
  const file = app.page.waitForEvent('download');
  const link = await app.whatsAppLink('Share to WhatsApp');
  expect((await file).suggestedFilename()).toBe('TC-0001 Tea Corner.pdf');
  expect(link.pathname).toBe('/919876543210');
  expect(link.searchParams.get('text')).toMatch(/TC-0001[^]*Masala Tea[^]*₹16\.00/);
});

test('check 10: multiple businesses', async () => {
  await app.start(GST_SHOP, TEA);
  await app.bill('Masala Tea');
  await app.tap('Back', 'Tea Corner', 'Add company');
  await app.fillBusiness({ name: 'Pantry', prefix: 'P' });
  await app.tap('Save');
  await app.sees('Pantry', 'No bills yet. Tap + to create one.');
  await app.openTab('Products');
  await app.sees('Add products once and reuse them');
  await app.addProducts({ name: 'Coffee', price: '25' });
  await app.bill('Coffee');
  await app.sees('P-0001');
  await app.tap('Back', 'Pantry');
  await app.choose(/^Tea Corner/);
  await expect(app.button(/TC-0001/)).toBeVisible();
  await expect(app.button(/P-0001/)).toBeHidden();
  await app.openTab('Products');
  await app.sees('Masala Tea');
});

test('check 11: edit lock', async () => {
  await app.start(GST_SHOP, TEA);
  await app.bill('Masala Tea');
  await app.tap('Next bill', 'Add Masala Tea', 'Save', 'More');
  await expect(app.button('Edit')).toBeEnabled();
  await app.tap('Close', 'Back', /TC-0001/, 'More');
  await expect(app.button('Edit')).toBeDisabled();
  await app.sees(/Only the latest bill can be edited/);
  await expect(app.button('Cancel bill')).toBeEnabled();
  await expect(app.button('Duplicate')).toBeEnabled();
});

test('check 12: backup', async () => {
  await app.start(GST_SHOP, TEA);
  await app.bill('Masala Tea');
  await app.tap('Back');
  await app.openTab('Settings');
  await app.tap('Edit Tea Corner');
  await app.pickQr(qrPicture(600, 600));
  await app.tap('Save', 'Add company');
  await app.fillBusiness({ name: 'Pantry', prefix: 'P' });
  await app.tap('Save');
  await app.addProducts({ name: 'Samosa', price: '20' });
  const zip = await exportBackup(app);

  await clearAppData(app);
  await app.sees('Create your business');
  await chooseBackup(app, zip);
  await app.tap('Replace all data', 'No, that was the last');
  await app.sees('Backup restored');
  await app.openTab('Products');
  await app.sees('Samosa');
  await app.openTab('Settings');
  await app.choose(/^Tea Corner/);
  await app.openTab('Products');
  await app.sees('Masala Tea');
  await app.openTab('Bills');
  await app.tap(/TC-0001/);
  await app.sees('₹16.00', 'Scan to pay');
  expect(await pdfPageQrs(await app.pdf())).toEqual([UPI_LINK]);
});
