import { App } from '../support/app';
import { expectAccessible } from '../support/axe';
import { BISCUIT, type Label } from '../support/label-picture';
import { openNewProduct, scan, showToCamera } from '../support/scan';
import { expect, test } from '../support/test';

let app: App;
test.beforeEach(async ({ page }) => {
  app = new App(page);
  await openNewProduct(app);
});

/** The sheet's first button closes it. */
const firstChip = () => app.page.getByRole('dialog').getByRole('button').nth(1);
const offers = () => app.button(/^Use MRP/);

const SOAP: Label = {
  font: 'Noto Serif',
  lines: [
    ['Neem Soap', 100],
    ['Net wt. 125 g', 40],
    ['USP Rs. 1.04/g', 40],
    ['M.R.P. Rs.130/-', 44],
  ],
};
const TURMERIC: Label = {
  lines: [
    ['हल्दी पाउडर', 96],
    ['Turmeric Powder', 50],
    ['MRP ₹ 62.50', 44],
  ],
};

const LABELS: [string, Label, string, string][] = [
  ['tilted far to the left', { ...SOAP, tilt: -24 }, 'Neem Soap', '₹130'],
  ['tilted and blurred', { ...SOAP, tilt: 7, blur: 2 }, 'Neem Soap', '₹130'],
  [
    'in white on red, in a shadow',
    { ...BISCUIT, tilt: 5, shadow: true, ink: '#fff', paper: '#b01818' },
    'Butter Biscuit',
    '₹45',
  ],
  ['in Hindi', { ...TURMERIC, tilt: -6 }, 'हल्दी पाउडर', '₹62.50'],
];

for (const [how, label, name, price] of LABELS) {
  test(`a label ${how} gives its name first, and its MRP`, async () => {
    await scan(app, label);
    await expect(firstChip()).toHaveText(name);
    await firstChip().click();
    await expect(offers()).toHaveText([`Use MRP ${price}`]);
  });
}

test('a scanned product is billed at its MRP, though the shop adds GST to other prices', async ({ page }) => {
  await scan(app, BISCUIT);
  await expectAccessible(page);
  await app.tap('Butter Biscuit');
  await expectAccessible(page);
  await app.tap('Use MRP ₹45');
  await app.choose('18%');
  await app.tap('Save');
  await app.openTab('Bills');
  await app.bill('Butter Biscuit');
  await app.seesFigures({ 'Taxable value': '38.14', Total: '₹45.00' });
});

test('a label without an MRP offers no price', async () => {
  await scan(app, { lines: SOAP.lines.slice(0, 3) });
  await app.tap('Neem Soap');
  await expect(app.field('Name')).toHaveValue('Neem Soap');
  await expect(offers()).toHaveCount(0);
});

test('a blank label finds no text', async ({ page }) => {
  await scan(app, { lines: [['', 200]], tilt: 9, shadow: true });
  await app.sees('No text found, try closer or type the name');
  await expect(app.button('Take photo')).toBeVisible();
  await expectAccessible(page);
});

test('the recogniser loads when the camera opens, and then needs no network', async ({ context, page }) => {
  const loaded: string[] = [];
  context.on('request', (request) => loaded.push(request.url()));
  await page.reload();
  await expect(app.button('Scan label')).toBeVisible();
  expect(loaded.filter((url) => url.includes('/ocr/'))).toEqual([]);
  await scan(app, BISCUIT);
  expect(loaded).toContainEqual(expect.stringContaining('/reader.onnx'));
  await app.tap('Close');
  await context.setOffline(true);
  await scan(app, SOAP);
  await expect(firstChip()).toHaveText('Neem Soap');
});

test.describe('a recogniser that cannot be loaded', () => {
  test.use({ expectedError: /Failed to load resource/ });

  test('says so, keeps no wrong file, and goes on from Settings', async ({ context, page }) => {
    await context.route('**/reader.onnx', (route) => route.fulfill({ body: 'Sign in to the wifi' }));
    await showToCamera(app, BISCUIT);
    await app.tap('Scan label', 'Take photo');
    await app.sees(/^The app could not start reading photos/);
    await context.unrouteAll();

    await page.goto('/settings');
    await app.sees(/^Not downloaded yet/);
    await app.tap('Download now');
    await app.sees('Downloaded. It works without internet.');
    await page.goto('/product');
    await scan(app, BISCUIT);
    await expect(firstChip()).toHaveText('Butter Biscuit');
  });
});
