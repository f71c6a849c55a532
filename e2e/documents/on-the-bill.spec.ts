import type { Page } from '@playwright/test';
import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { pdfPageQrs, pdfPageTexts, pdfPageWidths, qrInPng } from '../support/pdf';
import { logoPicture, qrPicture, signaturePicture, UPI_LINK } from '../support/qr-picture';
import { expect, test } from '../support/test';

const AMOUNT = 'Put the amount in the QR';
const LUNCH = { name: 'Lunch', price: '1260', gst: '5%' };
const qrOnScreen = async (page: Page, name: string) =>
  qrInPng(await page.getByRole('img', { name }).screenshot());

async function startOnForm(page: Page) {
  const app = new App(page);
  await page.goto('/');
  await app.tap('Create your business');
  await app.fillBusiness({ ...GST_SHOP, inclusive: true });
  return app;
}

test('the QR’s account is read and tried, and each bill then asks it for what is owed', async ({ page }) => {
  const app = await startOnForm(page);
  await app.pickQr(qrPicture(540, 1200, `${UPI_LINK}&mc=5812`));
  await expect(app.field('UPI ID')).toHaveValue('teacorner@examplebank');
  await app.toggle(AMOUNT);
  expect(await qrOnScreen(page, 'Scan to pay ₹1')).toMatch(/pa=teacorner@examplebank&.*mc=5812&.*am=1\.00&/);
  await expectAccessible(page);
  await app.tap('₹1 arrived', 'Save');
  await app.addProducts(LUNCH);
  await app.tap('New bill', 'Add Lunch', 'Customer');
  await app.type({ 'Customer name': 'Second floor office' });
  await app.tap('Done', 'Save');
  const asksFor = (amount: string) => `${UPI_LINK}&mc=5812&tr=TC-0001&am=${amount}&cu=INR&tn=TC-0001`;
  expect(await pdfPageQrs(await app.pdf())).toEqual([asksFor('1260.00')]);

  await app.tap('Part or other', 'Part or split payment');
  await app.type({ 'Paid in cash': '499.50' });
  await app.tap('Record payment');
  await app.seesFigures({ 'Amount paid': '499.50', 'Balance due': '₹760.50' });
  expect(await pdfPageQrs(await app.pdf())).toEqual([asksFor('760.50')]);
  const { name, png } = await app.sharedImage();
  expect([name, await qrInPng(png)]).toEqual(['TC-0001 Tea Corner.png', asksFor('760.50')]);

  await app.tap(/Payment/, /by UPI|UPI$/);
  await app.seesFigures({ 'Balance due': '₹0.00' });
  const paid = await app.pdf();
  expect(await pdfPageQrs(paid)).toEqual([undefined]);
  expect((await pdfPageTexts(paid)).join()).not.toContain('UPI ID');
});

test('the amount stays off without a trial that worked for this UPI ID', async ({ page }) => {
  const app = await startOnForm(page);
  const amount = page.getByRole('switch', { name: AMOUNT });
  await app.type({ 'UPI ID': 'teacorner' });
  await app.toggle(AMOUNT);
  await expect(page.getByRole('alert')).toContainText('UPI ID');
  await app.type({ 'UPI ID': 'teacorner@examplebank' });
  await app.toggle(AMOUNT);
  await app.tap('It did not work');
  await expect(amount).not.toBeChecked();
  await app.toggle(AMOUNT);
  await app.tap('₹1 arrived');
  await expect(amount).toBeChecked();
  await app.type({ 'UPI ID': 'teacorners@examplebank' });
  await expect(amount).not.toBeChecked();
});

test('a picture with no QR in it is questioned', async ({ page }) => {
  const app = await startOnForm(page);
  await app.pickPicture('From gallery', logoPicture());
  await app.sees('No QR code found');
  await app.tap('Do not use it');
  await expect(app.button('From gallery')).toBeVisible();
});

test('a saved bill keeps its logo and signature, and the two switches shape the next', async ({ page }) => {
  const app = await startOnForm(page);
  const pictures = page.getByRole('img', { name: /^(Logo|Signature)$/ });
  await app.tap('Logo, bank, numbering and more');
  await app.pickPicture('Add logo', logoPicture());
  await app.button('Remove logo').waitFor();
  await app.pickPicture('Add signature', signaturePicture(900));
  await app.button('Remove signature').waitFor();
  // Its blank ground is cut away.
  await expect
    .poll(() =>
      pictures.last().evaluate((image: HTMLImageElement) => image.naturalWidth / image.naturalHeight),
    )
    .toBeGreaterThan(3);
  await expectAccessible(page);
  await app.tap('Save');
  await app.addProducts({ name: 'Milk', price: '28.50', gst: '0%' });
  await app.bill('Milk');
  await app.tap('Back');

  await app.openTab('Settings');
  await app.tap('Edit Tea Corner', 'Logo, bank, numbering and more', 'Remove logo', 'Remove signature');
  await app.toggle('Round to the rupee');
  await app.toggle('Restart each April');
  await app.tap('Save');
  await app.openTab('Bills');
  await app.bill('Milk');
  await app.sees(/^TC-\d\d-0002$/, '₹28.50');
  await expect(pictures).toHaveCount(0);

  await app.tap('Back', /TC-0001/);
  await app.sees('₹29.00');
  await expect(pictures).toHaveCount(2);
  await app.tap('More', 'Print', 'Print');
  expect((await page.locator('iframe').getAttribute('srcdoc')).match(/<img /g)).toHaveLength(2);
});

test('printing remembers the paper, and gives the GST copies on request', async ({ page }) => {
  const app = new App(page);
  await app.start(GST_SHOP, LUNCH);
  await app.bill('Lunch');
  await app.tap('More', 'Print');
  await expectAccessible(page);
  await app.choose('80 mm');
  await app.choose('All three');
  const copies = await pdfPageTexts(await app.printed('Print'));
  expect(
    copies.map((text) => /\w+FOR(RECIPIENT|TRANSPORTER|SUPPLIER)/.exec(text.replace(/ /g, ''))?.[0]),
  ).toEqual(['ORIGINALFORRECIPIENT', 'DUPLICATEFORTRANSPORTER', 'TRIPLICATEFORSUPPLIER']);

  await page.reload();
  expect(await pdfPageWidths(await app.printed('More', 'Print', 'Print'))).toEqual([80]);
  expect(await pdfPageWidths(await app.pdf())).toEqual([210]);
});

test('an image goes to Web Share where the browser has it', async ({ page }) => {
  await page.addInitScript(() =>
    Object.assign(navigator, {
      canShare: () => true,
      share: async ({ files }) => void (window.shared = files.map(({ name, type }) => [name, type])),
    }),
  );
  const app = new App(page);
  await app.start(GST_SHOP, LUNCH);
  await app.bill('Lunch');
  await app.tap('More', 'Share as image');
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual([['TC-0001 Tea Corner.png', 'image/png']]);
});
