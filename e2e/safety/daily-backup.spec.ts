import type { Page } from '@playwright/test';
import { App, GST_SHOP } from '../support/app';
import { standInForPicker } from '../support/folder-picker';
import { expect, test } from '../support/test';

const DAY = 24 * 60 * 60 * 1000;

const inFolder = (page: Page) =>
  page.evaluate(async () => (await Array.fromAsync((await showDirectoryPicker()).keys())).sort());

test('a backup goes to the folder each day, says when it cannot, and restores', async ({ page }) => {
  const app = new App(page);
  const start = Date.now();
  async function openOnDay(day: number) {
    await page.clock.setFixedTime(start + day * DAY);
    await page.goto('/');
  }
  await page.addInitScript(standInForPicker);
  await app.start(GST_SHOP, { name: 'Masala Tea', price: '15', gst: '5%' });
  await app.bill('Masala Tea');
  await app.tap('Back', /^\d changes not backed.up$/, 'Daily backup', 'Choose folder');
  await app.sees('Backup written and checked');
  await expect(app.button(/not backed/)).toBeHidden();
  await app.bill('Masala Tea');

  await openOnDay(1);
  await expect.poll(() => inFolder(page)).toHaveLength(2);
  await app.openTab('Settings');
  await app.sees(/^Last backup: today/);

  await page.evaluate(() => (sessionStorage.lapsed = 'yes'));
  await openOnDay(2);
  await app.sees('The daily backup has lost access to its folder.');
  await app.tap('Fix it', 'Allow the folder again');
  await app.sees('Backup written and checked');
  const written = await inFolder(page);
  expect(written).toHaveLength(3);

  await app.openTab('Settings');
  await app.tap('Daily backup', 'Stop daily backups');
  await app.sees('Stop making daily backups?');
  await app.tap('Stop daily backups');
  await app.sees(/^Daily backup is off/);
  await app.tap('Daily backup', 'Choose folder');
  await app.sees('This folder already has 3 backups');
  await app.tap('Choose one to import');
  await app
    .button(/\d{4}, \d+:\d\d/)
    .last()
    .click();
  await app.sees(/will be removed.*\s+Saved · TC-0002/);
  await app.tap('Replace all data');
  await expect.poll(() => inFolder(page)).toHaveLength(4);
  await app.sees(/^On, in “Backups”/);
  expect(await inFolder(page)).toEqual(expect.arrayContaining(written));

  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('Backups', { recursive: true }),
  );
  await page.reload();
  await app.sees('The daily backup has lost access to its folder.');
});

test('an emptied folder gets a new backup, and one that hangs blocks no export', async ({ page }) => {
  const app = new App(page);
  await page.addInitScript(standInForPicker);
  await app.start(GST_SHOP, { name: 'Masala Tea', price: '15', gst: '5%' });
  await app.tap(/not backed.up$/, 'Daily backup', 'Choose folder');
  await app.sees('Backup written and checked');
  const [first] = await inFolder(page);
  await page.evaluate(async (name) => (await showDirectoryPicker()).removeEntry(name), first);
  await page.goto('/settings');
  await expect.poll(() => inFolder(page)).toHaveLength(1);
  await app.sees(/^Last backup: today/, /^On, in/);

  await page.evaluate(() => (FileSystemFileHandle.prototype.createWritable = () => new Promise(() => {})));
  await app.tap('Daily backup', 'Back up now');
  await expect.poll(() => inFolder(page)).toHaveLength(2);
  const download = page.waitForEvent('download');
  await app.tap('Export all data');
  await download;
  await app.sees(/^On, in/);
});

test('a browser is offered no lock, and no daily backup unless it has a folder picker', async ({ page }) => {
  const app = new App(page);
  await page.addInitScript(() => delete window.showDirectoryPicker);
  await app.start();
  await app.openTab('Settings');
  await app.sees(/^No backup yet/);
  await expect(page.getByText(/Daily backup|App lock/)).toHaveCount(0);
});
