import { readFile } from 'node:fs/promises';
import type { App } from './app';

/** From any tab, and ends on Settings. */
export async function exportBackup(app: App): Promise<Buffer> {
  await app.openTab('Settings');
  const download = app.page.waitForEvent('download');
  await app.tap('Export all data');
  const zip = await readFile(await (await download).path());
  await app.sees(/^Last backup: /);
  return zip;
}

/** On Settings or at first run. */
export async function chooseBackup(app: App, buffer: Buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Import backup');
  await (await chooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

/** As "Clear site data" does, and ends at first run. */
export async function clearAppData({ page }: App) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await page.goto('/');
}
