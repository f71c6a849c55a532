import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { pdfPageTexts } from '../support/pdf';
import { expect, test } from '../support/test';

async function openShop(page, business?) {
  const app = new App(page);
  await app.start(
    business,
    { name: 'Charger', price: '500', gst: '18%', hsn: '8504' },
    { name: 'Labour', price: '200', gst: '18%' },
  );
  return app;
}

async function download(app, ...taps) {
  const started = app.page.waitForEvent('download');
  await app.tap(...taps);
  const file = await started;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test('a return makes a credit note that names its bill, and refunds', async ({ page }) => {
  const app = await openShop(page);
  await app.bill('Charger', 'Charger', 'Labour');
  await app.tap('Cash');
  await app.sees('Paid, Cash');
  await app.tap('More', 'Return items', 'Make credit note');
  await app.sees('Choose at least one item to return.');
  await app.type({ 'Returned: Charger': '3' });
  await app.tap('Make credit note');
  await app.sees('Only 2 is left to return.');
  await app.tap('Return one less Charger', 'Return one less Charger');
  await app.choose('Lower the price');
  await expect(app.field('Amount off Charger')).toHaveValue('590');
  await app.choose('Items came back');
  await app.sees('To give back', '₹590');
  await expectAccessible(page);
  await app.tap('Make credit note', 'Give back in cash');
  await app.sees('Credit Note', /^Against bill TC-0001 of/, '₹590.00');
  expect((await pdfPageTexts(await app.pdf()))[0]).toMatch(
    /Credit Note[^]*TC-CN-0001[^]*Against bill TC-0001/,
  );

  await app.tap('Open bill TC-0001', 'More');
  await expect(app.button('Cancel bill')).toBeDisabled();
  await app.tap('Return items', 'Return everything', 'Make credit note', 'Give back in cash');
  await app.sees('TC-CN-0002', '₹826.00');
  await app.tap('Back');
  await expect(app.button(/^Today, 1 bill\s*₹0\s*Reports$/)).toBeVisible();
  await app.sees('−₹826', 'Returned');
});

test('an estimate counts in no total and becomes a bill in one tap', async ({ page }) => {
  const app = await openShop(page);
  await app.tap('New bill', 'Make an estimate instead', 'Add Charger', 'Save');
  await app.sees('TC-ES-0001', 'Estimate');
  await expect(app.button('Cash')).toHaveCount(0);
  await app.tap('Back');
  await app.sees('Today, 0 bills');
  await app.tap(/TC-ES-0001/, 'Make bill');
  await app.sees('TC-0001', 'Tax Invoice', '₹590.00');
  await app.tap('Back', 'Filter bills');
  await app.choose('Estimates');
  await expectAccessible(page);
  await app.tap('Show bills');
  await expect(app.button(/TC-0001/)).toHaveCount(0);
  await app.tap(/TC-ES-0001/);
  await expect(app.button(/^Billed as TC-0001/)).toBeVisible();
  await expect(app.button('Make bill')).toHaveCount(0);
});

test('an estimate’s bill asks for missing codes, and a bill begun to replace it is taken up again', async ({
  page,
}) => {
  const app = await openShop(page);
  await app.tap('New bill', 'Make an estimate instead', 'Add Labour', 'Customer');
  await app.type({
    'Customer name': 'Sharma',
    'Customer GSTIN': '29ABCDE1234F1ZW',
    'Customer address': 'Mysuru',
  });
  await app.tap('Done', 'Save', 'Make bill');
  await app.type({ 'HSN/SAC code of Labour': '9987' });
  await app.tap('Done');
  await app.sees('TC-0001', 'HSN/SAC 9987');
  const replace = ['More', 'Cancel bill', 'Cancel and duplicate'];
  await app.tap(...replace, 'Save draft', /TC-0001/, ...replace, 'Save');
  await app.sees('TC-0002');
  await app.tap('Back');
  await expect(app.button(/TC-0002/)).toBeVisible();
  await expect(app.button(/Draft$/)).toHaveCount(0);
  await app.tap(/TC-ES-0001/);
  await expect(app.button(/^Billed as TC-0002/)).toBeVisible();
});

test('reports show the figures, and each opens the bills behind it', async ({ page }) => {
  const app = await openShop(page);
  await app.tap(/^Today, 0/);
  await app.sees('No bills or payments in this period.');
  await app.tap('Export GSTR-1 JSON');
  await app.sees(/^There are no bills in .* to export\.$/);
  await app.tap('Back');
  await app.bill('Charger');
  await app.tap('UPI', 'Next bill', 'Add Labour', 'Save');
  await app.sees('TC-0002');
  await app.tap('Back', /^Today, 2/);
  await app.choose('This month');
  for (const figure of [
    /^Sales · 2 bills\s*₹826$/,
    /^UPI\s*₹590$/,
    /^Payment not noted\s*₹236$/,
    /^GST 18%\s*on ₹700.00[^]*₹126.00$/,
  ]) {
    await expect(app.button(figure)).toBeVisible();
  }
  await expectAccessible(page);

  for (const [figure, behind] of [
    [/^UPI/, 'TC-0001'],
    [/^Payment not noted/, 'TC-0002'],
    [/^Charger/, 'TC-0001'],
  ]) {
    await app.tap(figure);
    await expect(app.button(/TC-000\d/)).toHaveText([new RegExp(behind)]);
    await app.tap('Back');
  }
  const summary = await download(app, 'Share summary');
  expect(summary.bytes.toString()).toContain('*Sales: ₹826*\n2 bills\n\nCash: ₹0\nUPI: ₹590');

  const { name, bytes } = await download(app, 'Export GSTR-1 JSON');
  expect(name).toMatch(/^GSTR1_27AAAAA0000A1Z2_\d{6}\.json$/);
  expect(JSON.parse(bytes.toString()).b2cs).toMatchObject([{ rt: 18, txval: 700, camt: 63 }]);
});

test('what the portal would reject is listed and corrected before the export', async ({ page }) => {
  const app = await openShop(page);
  await app.tap('New bill', 'Add Labour', 'Customer');
  await app.type({
    'Customer name': 'शर्मा ट्रेडर्स',
    'Customer GSTIN': '29ABCDE1234F1ZA',
    'Customer address': 'Mysuru',
  });
  await app.tap('Done', 'Keep it', 'Save', 'Done');
  await app.sees('TC-0001');
  await app.tap('Back', /^Today, 1/, 'Send to accountant');
  await app.sees(/^HSN\/SAC code missing · GSTIN looks mistyped/);
  await expectAccessible(page);
  await app.tap('Correct TC-0001');
  await app.type({ 'Customer GSTIN': '29ABCDE1234F1ZW', 'HSN/SAC code of Labour': '9987' });
  await app.tap('Save');

  const files = unzipSync((await download(app, 'Export')).bytes);
  const text = (ending) => strFromU8(Object.entries(files).find(([name]) => name.endsWith(ending))[1]);
  expect(JSON.parse(text('.json'))).toMatchObject({
    b2b: [{ ctin: '29ABCDE1234F1ZW', inv: [{ val: 236 }] }],
    hsn: { hsn_b2b: [{ hsn_sc: '9987' }] },
  });
  expect(text('sales-register.csv')).toContain('शर्मा ट्रेडर्स,29ABCDE1234F1ZW,29-Karnataka,18,200.00,36.00');
});

test('a false code is put right, what the return leaves out is told first, and Tally takes one tap', async ({
  page,
}) => {
  const app = await openShop(page);
  await app.addProducts({ name: 'Cable', price: '100', gst: '18%', hsn: '8571' });
  await app.bill('Labour', 'Cable');
  await app.tap('Cash', 'Back', /^Today, 1/);
  await app.sees('₹200 without a code is left out of the HSN summary.');
  await app.tap('Export GSTR-1 JSON');
  await app.sees('There is no HSN/SAC code 8571. It is on 1 bill.');
  await app.tap('Correct code 8571');
  await app.sees(/^The GST portal has no code 8571/);
  await app.type({ 'HSN/SAC code of Cable': '8544' });
  await app.tap('Save');
  expect(JSON.parse((await download(app, 'Export')).bytes.toString()).hsn.hsn_b2c).toMatchObject([
    { hsn_sc: '8544' },
  ]);

  const tally = await download(app, 'Export for Tally');
  expect(tally.name).toMatch(/^Tally .*\.zip$/);
  const [, vouchers] = Object.entries(unzipSync(tally.bytes)).find(([name]) => name.startsWith('3-vouchers'));
  expect(Buffer.from(vouchers).toString('utf16le')).toMatch(/TC-0001.*<AMOUNT>-354.00<[^]*VCHTYPE="Receipt"/);
});

test('the seller’s own mistyped GSTIN is corrected before the export', async ({ page }) => {
  const app = new App(page);
  await page.goto('/');
  await app.tap('Create your business');
  await app.fillBusiness({ ...GST_SHOP, gstin: '27AAAAA0000A1Z5' });
  await app.tap('Save', 'Keep it', 'New bill');
  await app.addNewItem({ name: 'Labour', price: '200', gst: '18%' });
  await app.tap('Save');
  await app.sees('TC-0001');
  await app.tap('Back', /^Today, 1/, 'Export GSTR-1 JSON', 'Correct your GSTIN');
  await app.type({ GSTIN: GST_SHOP.gstin });
  await app.tap('Save');
  const { bytes } = await download(app, 'Export GSTR-1 JSON');
  expect(JSON.parse(bytes.toString())).toMatchObject({ gstin: GST_SHOP.gstin, b2cs: [{ txval: 200 }] });
});

test('a seller without a GSTIN has no GSTR-1', async ({ page }) => {
  const app = await openShop(page, { name: 'Repairs' });
  await app.bill('Labour');
  await app.tap('Back', /^Today, 1/);
  const { bytes } = await download(app, 'Send to accountant');
  expect(Object.keys(unzipSync(bytes))).toEqual(['sales-register.csv', 'turnover.csv', 'books.xlsx']);
  await expect(app.button('Export GSTR-1 JSON')).toHaveCount(0);
});

test('cancelling a bill of an earlier month offers a credit note', async ({ page }) => {
  const app = await openShop(page);
  await app.bill('Charger');
  await page.clock.setSystemTime(Date.now() + 35 * 86_400_000);
  await app.tap('More', 'Cancel bill', 'Make a credit note instead');
  await app.sees('Return on TC-0001');
});
