import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { openDatabase } from '@/data/db/database';
import type { BusinessInput } from '@/domain/business/business-form';
import { aLine } from '@test/support/bills';
import { qrOn, widthsOf } from '@test/support/escpos';
import { openNodeDriver } from '@test/support/node-driver';
import { TestShop } from '@test/support/shop';
import { findChromium } from '../../scripts/lib/chromium.mjs';
import { App } from '../support/app';
import { expectAccessible } from '../support/axe';
import { installDatabase } from '../support/database-file';
import { bluetoothPrinter, serialPrinter } from '../support/printer';
import { logoPicture, qrPicture, signaturePicture, UPI_LINK } from '../support/qr-picture';
import { expect, test } from '../support/test';

// Chromium on Linux has Web Bluetooth only behind this switch.
test.use({ launchOptions: { executablePath: findChromium(), args: ['--enable-features=WebBluetooth'] } });

const ITEMS = [
  aLine({ name: 'मसाला चाय, कुल्हड़ में', qtyMilli: 2000 }),
  aLine({ name: 'چائے کی پتی 250', unit: 'کلو', qtyMilli: 2000, ratePaise: 42_000 }),
  aLine({ name: 'ஃபில்டர் காபி', ratePaise: 2500, gstBp: 1800, hsn: '0901' }),
  aLine({ name: 'Biscuits \u202E120 g, the family pack with a very long name', discountBp: 1000 }),
];

/** Opens a business that has a bill of 2 lines and one of 60. */
async function start(page: Page, business: Partial<BusinessInput>) {
  const driver = openNodeDriver();
  const shop = new TestShop(await openDatabase(driver));
  shop.now = Date.now();
  shop.businessId = await shop.addBusiness(business);
  await shop.addProduct();
  const discount = { type: 'percent', basisPoints: 500 } as const;
  await shop.bill({ lines: ITEMS.slice(0, 2), customerName: 'முருகன்', discount, notes: 'Deliver by 6' });
  await shop.bill({ lines: Array.from({ length: 60 }, (_, index) => ITEMS[index % ITEMS.length]) });
  const file = test.info().outputPath('seeded.db');
  await driver.query('vacuum into ?', [file]);
  await driver.close();
  await installDatabase(page, readFileSync(file));
  await page.goto('/');
  return new App(page);
}

const picture = (page: Page, name: string) =>
  page.screenshot({ path: test.info().outputPath(`${name}.png`) });

for (const [paper, across] of [
  ['58 mm', 384],
  ['80 mm', 576],
] as const) {
  test(`a short and a long bill print over Bluetooth on ${paper}, and their QR scans`, async ({ page }) => {
    test.slow();
    const printer = await bluetoothPrinter(page);
    const artwork = { logo: logoPicture(), signature: signaturePicture() };
    const app = await start(page, { ...artwork, upiId: 'teacorner@examplebank', amountInQr: true });
    await app.openTab('Settings');
    await app.tap('Receipt printer');
    await expect(app.button('Find Bluetooth printer')).toBeVisible();
    await picture(page, 'screen-find');
    await app.tap('Find Bluetooth printer');
    await app.choose(paper);
    await expect(page.getByRole('radio', { name: paper })).toBeChecked();
    await expectAccessible(page);
    await app.tap('Print test slip');
    expect(qrOn(await printer.nextSlip('test'))).toBe('Your printer is ready');
    await picture(page, 'screen-printer');
    await app.tap('Close');

    // The short bill is asked for while the long one is still on its way.
    await app.openTab('Bills');
    await app.tap(/TC-0002/, 'Print', 'Printing…', 'Back', /TC-0001/, 'Print');
    const [long, short] = [await printer.nextSlip('60-lines'), await printer.nextSlip('2-lines')];
    expect([widthsOf(long), widthsOf(short)]).toEqual([[across], [across]]);
    expect(qrOn(long)).toMatch(/^upi:\/\/pay\?pa=teacorner@examplebank&.*tn=TC-0002/);
    expect(qrOn(short)).toMatch(/&am=868\.00&.*tn=TC-0001/);
    expect(long.length - short.length).toBeGreaterThan(58 * 60);
    await expect(app.button('Print')).toBeVisible();
    await picture(page, 'screen-preview');
    expect([printer.slips().length, printer.choices]).toEqual([3, 1]);
  });
}

test('at the counter, a printer that is off or forgotten says so, and the next sale goes on', async ({
  page,
}) => {
  const printer = await bluetoothPrinter(page);
  const app = await start(page, {});
  await app.tap(/TC-0001/);
  await expect(app.button('Share to WhatsApp')).toBeVisible();
  await expect(app.button('Print')).toHaveCount(0);
  await app.tap('Back');
  await app.openTab('Settings');
  await app.toggle('Counter mode');
  await app.tap('Receipt printer', 'Find Bluetooth printer');
  await app.toggle('Print every bill');
  await app.tap('Close');
  await app.openTab('Bills');
  await app.tap('New bill', 'Add Masala Tea', 'Cash');
  await printer.nextSlip('counter');

  await printer.switchOff();
  await app.tap('Add Masala Tea', 'Cash');
  await app.sees('Not printed: TC-0004. The printer is off or too far away.');
  await picture(page, 'screen-counter-off');
  await printer.switchOn();
  await app.tap('Add Masala Tea', 'Cash');
  await printer.nextSlip('after-off');

  await page.reload();
  await app.tap('Add Masala Tea', 'Cash');
  await app.sees(/^Not printed: TC-0006\. The browser needs you to choose the printer again/);
  expect(printer.choices).toBe(1);
  await printer.emulate();
  await page.getByRole('status').getByRole('button', { name: 'Try again' }).click();
  await printer.nextSlip('after-reload');
  await expect(app.button('Print')).toBeVisible();
  await picture(page, 'screen-counter');
  expect([printer.slips().length, printer.choices]).toEqual([3, 2]);
});

test('a serial printer outlasts a reload, and prints a picked QR, a receipt, a draft and the closing', async ({
  page,
}) => {
  test.slow();
  const printer = await serialPrinter(page);
  const app = await start(page, { qrImage: qrPicture(600, 600) });
  await app.openTab('Settings');
  await app.tap('Receipt printer', 'Find USB or paired printer');
  await expect(app.button('Print test slip')).toBeVisible();

  await page.goto('/');
  printer.on = false;
  await app.tap(/TC-0001/, 'Print');
  await app.sees('Not printed: TC-0001. The printer is off or too far away.');
  await picture(page, 'screen-preview-off');
  printer.on = true;
  await page.getByRole('button', { name: 'Try again' }).first().click();
  expect(qrOn(await printer.nextSlip('picked-qr'))).toBe(UPI_LINK);

  await app.tap('Pay later', 'Keep rounding', 'Payment', 'Open customer', 'Receive payment');
  await app.type({ Amount: '500' });
  await app.tap('UPI', 'Send receipt', 'Print');
  await printer.nextSlip('receipt');
  await picture(page, 'screen-receipt');

  await page.goto('/');
  await app.tap('New bill', 'Add Masala Tea', 'Save draft', /Draft/, 'Print');
  await printer.nextSlip('draft');
  await picture(page, 'screen-draft');
  await app.tap('Back', /^Today/, 'Print summary');
  await printer.nextSlip('closing');
  await picture(page, 'screen-reports');
  expect([printer.slips().map(widthsOf), printer.choices]).toEqual([Array(4).fill([384]), 1]);
});
