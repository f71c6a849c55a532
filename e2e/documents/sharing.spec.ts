import type { Page } from '@playwright/test';
import { App, GST_SHOP } from '../support/app';
import { pdfPageQrs, pdfPageTexts } from '../support/pdf';
import { screenshotPicture, UPI_LINK } from '../support/qr-picture';
import { expect, test } from '../support/test';

const TEA = { name: 'Masala Tea', price: '15', gst: '5%' };

/** A share sheet that takes files, and like a real one opens only soon after a tap. */
const withShareSheet = (page: Page) =>
  page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      if (!navigator.userActivation.isActive) throw new DOMException('No tap', 'NotAllowedError');
      window.shared = {
        name: file.name,
        type: file.type,
        bytes: [...new Uint8Array(await file.arrayBuffer())],
      };
    };
  });

test('a QR is cropped from a screenshot, and its bill reaches the share sheet as a small PDF', async ({
  page,
}) => {
  const fetched: string[] = [];
  page.context().on('request', (request) => fetched.push(new URL(request.url()).pathname));
  const engineFiles = () => fetched.filter((path) => /^\/pdf\/|pdf-worker/.test(path));
  await withShareSheet(page);
  const app = new App(page);
  await app.start(GST_SHOP, TEA);
  await app.openTab('Settings');
  await app.tap('Edit Tea Corner');
  await app.pickQr(screenshotPicture());
  await app.tap('Save');
  await app.openTab('Bills');
  expect(engineFiles()).toEqual([]);

  await app.bill('Masala Tea');
  const [width, height] = await page
    .getByRole('img', { name: 'Scan to pay' })
    .evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]);
  expect(width / height).toBeCloseTo(1, 1);
  // It is made before the tap, with no font of a script that the bill does not use.
  await expect.poll(() => engineFiles().join()).toContain('roboto');
  await app.tap('Share to WhatsApp');
  const { bytes, ...file } = await (await page.waitForFunction(() => window.shared)).jsonValue();
  expect(file).toEqual({ name: 'TC-0001 Tea Corner.pdf', type: 'application/pdf' });
  expect(bytes.length).toBeLessThan(100_000);
  expect(await pdfPageQrs(Buffer.from(bytes))).toEqual([UPI_LINK]);
  expect(engineFiles().join()).not.toContain('noto');
  expect(page.context().pages()).toHaveLength(1);
});

test('the owner is told once what the PDF cannot show, and can print it instead', async ({ page }) => {
  const app = new App(page);
  await app.start(GST_SHOP, { ...TEA, name: 'Green 茶 🙂' });
  await app.bill('Green 茶 🙂');
  await app.tap('Share to WhatsApp');
  await app.sees('The PDF cannot show 茶 🙂');
  await app.tap('Print instead');
  await expect(page.locator('iframe')).toHaveAttribute('srcdoc', /Green 茶 🙂/);
  await app.pdf(['More', 'Share as PDF', 'Share without them']);
  expect((await pdfPageTexts(await app.pdf()))[0]).toContain('Green');
  expect(page.context().pages()).toHaveLength(1);
});

test.describe(() => {
  test.use({ expectedError: /503/ });

  test('when the engine cannot be loaded the owner is told, and the next tap tries again', async ({
    page,
  }) => {
    const app = new App(page);
    await app.start({ ...GST_SHOP, upiId: 'teacorner@examplebank' }, TEA);
    await page.context().route('**/engine.wasm', (route) => route.fulfill({ status: 503 }));
    await app.bill('Masala Tea');
    await app.tap('More', 'Share as PDF');
    await app.sees(/^Could not create the PDF/);
    await page.context().unroute('**/engine.wasm');
    const pdf = await app.pdf();
    expect((await pdfPageTexts(pdf))[0]).toContain('Masala Tea');
    expect(await pdfPageQrs(pdf)).toEqual([`${UPI_LINK}&cu=INR`]);
  });
});

test.describe('in an Android phone’s browser', () => {
  test.use({ userAgent: 'Mozilla/5.0 (Linux; Android 14) Chrome/140.0.0.0 Mobile' });

  test('WhatsApp opens by its own link, and is not found if the page stays in front', async ({ page }) => {
    // The link is noted and not followed.
    await page.addInitScript(() => {
      HTMLAnchorElement.prototype.click = function () {
        window.link = this.href;
      };
    });
    const app = new App(page);
    await app.start(GST_SHOP, TEA);
    await app.bill('Masala Tea');
    await app.tap('More', 'Text only');
    await app.sees('WhatsApp not found');
    expect(await page.evaluate(() => window.link)).toMatch(/^whatsapp:\/\/send\?text=Tea%20Corner/);
  });
});
