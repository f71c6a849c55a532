import { readFile } from 'node:fs/promises';
import type { Download, Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { App } from '../support/app';
import { offerToInstall, poseAsIphone } from '../support/storage';
import { expect, test } from '../support/test';

const DAY = 24 * 60 * 60 * 1000;

test.use({ clearableStorage: true });

async function openStall(page: Page) {
  const app = new App(page);
  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  await app.start({ name: 'Stall' }, { name: 'Tea', price: '10' });
  const start = Date.now();
  const moveToDay = (day: number) => page.clock.setSystemTime(start + day * DAY);
  return { app, downloads, moveToDay };
}

/** Long enough for a download that a tap would have started. */
const letDownloadStart = (page: Page) => page.waitForTimeout(2500);

test('Install is offered after the first bill, until the browser keeps the books', async ({ page }) => {
  const { app } = await openStall(page);
  await page.evaluate(offerToInstall);
  await expect(app.button('Install')).toBeHidden();
  await app.bill('Tea');
  await app.tap('Back');
  await app.openTab('Settings');
  await app.sees('Backup to Downloads');
  await app.openTab('Bills');
  await app.tap('Install');
  await expect(app.button('Install')).toBeHidden();
  await app.openTab('Settings');
  await app.sees('Export all data');
  await expect(app.text('Backup to Downloads')).toBeHidden();
});

test('a day’s first tap saves earlier days to Downloads, says so once, and can be stopped', async ({
  page,
}) => {
  const { app, downloads, moveToDay } = await openStall(page);
  await app.bill('Tea');
  await app.tap('Back');
  await letDownloadStart(page);
  expect(downloads).toHaveLength(0);

  await moveToDay(1);
  await app.tap('New bill', 'Add Tea');
  await expect.poll(() => downloads).toHaveLength(1);
  const zip = unzipSync(await readFile(await downloads[0].path()));
  expect(strFromU8(zip['tables/bills/00001.json'])).toContain('0001');
  await app.tap('Add Tea', 'Save');
  await app.sees('Share to WhatsApp', '₹20.00');
  await app.tap('Back');
  await app.sees(/^A backup was saved to Downloads/, /^1 change not backed.up$/);
  await app.tap('Keep saving them');

  await moveToDay(2);
  await page.reload();
  await app.bill('Tea');
  await expect.poll(() => downloads).toHaveLength(2);
  await app.tap('Next bill', 'Add Tea', 'Save');
  await app.sees('Share to WhatsApp');
  await page.goto('/');
  await app.sees(/not backed/);
  await expect(app.button('Keep saving them')).toBeHidden();
  await app.openTab('Settings');
  await app.toggle('Backup to Downloads');

  await moveToDay(3);
  await page.reload();
  await app.openTab('Bills');
  await letDownloadStart(page);
  expect(downloads).toHaveLength(2);
});

test('an iPhone is told to take the books along, and is asked nothing during a sale', async ({ page }) => {
  await page.addInitScript(poseAsIphone);
  const { app, downloads, moveToDay } = await openStall(page);
  await app.bill('Tea');
  await app.tap('Back', 'Install');
  await app.sees(/starts empty[^]*Add to Home Screen[^]*Import backup/);
  await app.tap('Export all data');
  await expect.poll(() => downloads).toHaveLength(1);
  await app.tap('Not now');
  await expect(app.button('Install')).toBeHidden();
  await app.bill('Tea');
  await app.tap('Next bill');

  await moveToDay(1);
  await app.tap('Add Tea');
  await letDownloadStart(page);
  expect(downloads).toHaveLength(1);
  await app.tap('Save');
  await expect.poll(() => downloads).toHaveLength(2);
});
