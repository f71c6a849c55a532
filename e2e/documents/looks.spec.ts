import { readFileSync, writeFileSync } from 'node:fs';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import { chooseLook } from '@/data/business/look';
import { billHtml } from '@/documents/html/bill-html';
import { billView } from '@/documents/views/bill-view';
import { LAYOUTS } from '@/domain/business/look';
import { draftOf } from '@/domain/sales/draft';
import { aBill, aLine } from '@test/support/bills';
import { openNodeDriver } from '@test/support/node-driver';
import { TestShop } from '@test/support/shop';
import { App, GST_SHOP } from '../support/app';
import { installDatabase } from '../support/database-file';
import { pdfPagePngs, qrInPng } from '../support/pdf';
import { UPI_LINK } from '../support/qr-picture';
import { expect, test } from '../support/test';
import { ARTWORK, billInScripts, ENGINES, PAYEE } from './printed';

const COUNTS = [2, 60];

/** The browser app's own files are A4. It prints A5 through the dialog, with Chromium. */
const SHEETS = [
  ['Chromium', 'a4'],
  ['Chromium', 'a5'],
  ['Takumi', 'a4'],
] as const;

for (const [engine, paper] of SHEETS)
  test(`on ${paper} in ${engine}, bills in four scripts are whole and scan in every layout`, async ({
    page,
  }) => {
    const pagesOf = {};
    for (const layout of LAYOUTS)
      for (const count of COUNTS) {
        const view = billView(billInScripts(count, { layout, colour: 'green' }), PAYEE, ARTWORK);
        const { pdf, pages, text } = await ENGINES[engine](page, billHtml(view, { paper }));
        for (let line = 1; line <= count; line++) expect(text).toContain(`1006 2 pcs ${100 + line}.00`);
        for (const script of ['Devanagari', 'Tamil', 'Arabic'])
          expect(text).toMatch(new RegExp(`\\p{Script=${script}}`, 'u'));
        expect(text).not.toContain('\uFFFD');
        expect(text).toMatch(/Invoice no\. TC-0001 Date 6 Jan 2027/i);
        expect(pages.at(-1)).toContain(`Total ${view.total.value}`);
        expect(await qrInPng((await pdfPagePngs(pdf, 3, pages.length))[0])).toBe(UPI_LINK);
        pagesOf[`${layout} ${count}`] = pages.length;
      }
    for (const layout of LAYOUTS) expect(pagesOf[`${layout} 2`]).toBe(1);
    expect(pagesOf['compact 60']).toBeLessThan(pagesOf['standard 60']);
  });

for (const [engine, print] of Object.entries(ENGINES))
  test(`in ${engine}, a pasted override reverses nothing`, async ({ page }) => {
    const bill = aBill(
      { customerName: 'Asha\u202E', customerAddress: '12 Road', lines: [aLine({ name: 'Tea \u202E250 g' })] },
      { layout: 'compact' },
    );
    const { text } = await print(page, billHtml(billView(bill, PAYEE)));
    expect(text).toContain('Asha · 12 Road');
    expect(text).toContain('Tea 250 g 1 pcs 15.00');
  });

/** Opens the app on a 2-line and a 60-line bill in each layout. */
async function openShop(page: Page) {
  const driver = openNodeDriver();
  const shop = await TestShop.open(
    { name: 'श्री गणेश किराना', upiId: PAYEE.upiId, qrImage: PAYEE.qrImage, ...ARTWORK },
    driver,
  );
  shop.now = await page.evaluate(() => Date.now());
  const numbers = [];
  for (const [index, layout] of LAYOUTS.entries()) {
    const look = { layout, colour: (['green', 'blue', 'maroon'] as const)[index] };
    await shop.write((tx) => chooseLook(tx, shop.businessId, look));
    for (const count of COUNTS) {
      const draft = { ...draftOf(billInScripts(count, look)), id: shop.newId(), date: null };
      numbers.push((await shop.bill(draft)).number);
    }
  }
  const file = test.info().outputPath('shop.db');
  await driver.query('vacuum into ?', [file]);
  await installDatabase(page, readFileSync(file));
  await page.goto('/');
  return numbers;
}

/** As WhatsApp passes a photo on: 1600 pixels on its longer side, as a JPEG. */
async function shrunk(png: Buffer) {
  const image = await loadImage(png);
  const scale = 1600 / Math.max(image.width, image.height);
  const canvas = createCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return { jpeg: canvas.toBuffer('image/jpeg', 70), width: canvas.width };
}

test('the image of each bill is whole, and can be read and scanned once WhatsApp has shrunk it', async ({
  page,
}) => {
  const app = new App(page);
  // The sheet is on the page only while it is captured.
  await page.addInitScript(() =>
    new MutationObserver(() => {
      const sheet = document.querySelector<HTMLElement>('[data-testid=bill-sheet]');
      if (!sheet) return;
      const figures = [...sheet.querySelectorAll<HTMLElement>('[dir]')].filter((words) =>
        /^[\d,.%]+$/.test(words.textContent),
      );
      const tallest = Math.max(...figures.map((figure) => figure.offsetHeight));
      window.drawn = { text: sheet.textContent, width: sheet.offsetWidth, tallest };
    }).observe(document, { childList: true, subtree: true }),
  );
  for (const [index, number] of (await openShop(page)).entries()) {
    await app.tap(new RegExp(number));
    const { jpeg, width } = await shrunk((await app.sharedImage()).png);
    writeFileSync(test.info().outputPath(`${number}.jpg`), jpeg);
    const drawn = await page.evaluate(() => window.drawn);
    for (let line = 1; line <= COUNTS[index % 2]; line++)
      expect(drawn.text).toContain(`2 pcs${100 + line}.00`);
    // No figure wraps onto a second line.
    expect(drawn.tallest).toBe(20);
    // The items' type of 14, in pixels.
    expect((14 * width) / drawn.width).toBeGreaterThan(12);
    expect(await qrInPng(jpeg)).toBe(UPI_LINK);
    if (index === 0) await expectQuantityReadsForwards(page);
    await app.tap('Back');
  }
});

/** In the preview, the Urdu item's "2 × ₹102" runs from left to right, after its name. */
async function expectQuantityReadsForwards(page: Page) {
  const lefts = await page.getByText('2 × ₹102', { exact: true }).evaluate((quantity) => {
    const range = document.createRange();
    const leftOf = (node: Node, at: number) => {
      range.setStart(node, at);
      range.setEnd(node, at + 1);
      return range.getBoundingClientRect().left;
    };
    return [
      leftOf(quantity.parentNode.firstChild, 1),
      ...[0, 2, 4].map((at) => leftOf(quantity.firstChild, at)),
    ];
  });
  expect(lefts).toEqual([...lefts].sort((one, other) => one - other));
}

test('a look is chosen on a sample or the latest bill, and only new bills take it', async ({ page }) => {
  const app = new App(page);
  await app.start(GST_SHOP, { name: 'Lunch', price: '100', gst: '5%' });
  await app.openTab('Settings');
  await app.tap('Look of your bills');
  await app.sees(/This is a sample with your details/);
  await page.screenshot({ path: test.info().outputPath('sample.png') });
  await app.tap('Close');
  await app.openTab('Bills');
  await app.bill('Lunch');
  await app.tap('Back');

  await app.openTab('Settings');
  await app.tap('Look of your bills');
  await expect(page.getByRole('radio', { name: 'Boxed' })).toContainText('Lunch');
  for (const name of ['Boxed', 'Blue']) await page.getByRole('radio', { name }).click();
  await page.screenshot({ path: test.info().outputPath('chosen.png') });
  await app.tap('Use for new bills');
  await app.sees('Boxed · Blue');

  const name = page.getByTestId('bill-paper').getByText('Tea Corner', { exact: true });
  await app.openTab('Bills');
  await app.bill('Lunch');
  await expect(name).toHaveCSS('color', 'rgb(23, 72, 140)');
  await page.screenshot({ path: test.info().outputPath('preview.png') });
  await app.tap('Back', /TC-0001/);
  await expect(name).toHaveCSS('color', 'rgb(11, 93, 59)');
});
