// The browser's database as a file on disk. expo-sqlite keeps each file behind a header that gives its name.
import { rmSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

const NAME = '/paperless-billing.db';
const HEADER_BYTES = 4096;

/** Reads one of SQLite's files with its header, after replacing its content if that is given. Null if there is none. */
async function inStorage(page: Page, name: string, content?: Buffer): Promise<Buffer | null> {
  const base64 = await page.evaluate(
    async ([name, content, headerBytes]) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const handle of pool.values()) {
        const header = await (await handle.getFile()).slice(0, headerBytes).arrayBuffer();
        if (!new TextDecoder().decode(header).split('\0')[0].endsWith(name)) continue;
        if (content) {
          const writer = await handle.createWritable();
          await writer.write(
            new Blob([header, Uint8Array.from(atob(content), (char) => char.charCodeAt(0))]),
          );
          await writer.close();
        }
        const reader = new FileReader();
        reader.readAsDataURL(await handle.getFile());
        await new Promise((resolve) => (reader.onloadend = resolve));
        return reader.result.split(',')[1] ?? '';
      }
      return null;
    },
    [name, content?.toString('base64'), HEADER_BYTES],
  );
  return base64 === null ? null : Buffer.from(base64, 'base64');
}

/** Leaves the app, and waits until it has let go of its files. */
export async function closeApp(page: Page) {
  await page.route(
    '**/closed',
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto('/closed');
  await page.evaluate(() => navigator.locks.request('paperless-billing-database', () => undefined));
}

/** Closes the app and copies its database to `path`. True if a write was cut short, and left its journal. */
export async function copyDatabaseTo(page: Page, path: string): Promise<boolean> {
  await closeApp(page);
  writeFileSync(path, (await inStorage(page, NAME)).subarray(HEADER_BYTES));
  const journal = await inStorage(page, `${NAME}-journal`);
  if (journal) writeFileSync(`${path}-journal`, journal.subarray(HEADER_BYTES));
  else rmSync(`${path}-journal`, { force: true });
  return journal !== null;
}

/** The app must be closed. */
export const replaceDatabase = (page: Page, bytes: Buffer) => inStorage(page, NAME, bytes);

/** The header that expo-sqlite gives the database. The app must have started once. */
export async function databaseHeader(page: Page): Promise<Buffer> {
  await closeApp(page);
  return (await inStorage(page, NAME)).subarray(0, HEADER_BYTES);
}

/** Gives a browser in which the app has never run this database. */
export async function installDatabase(page: Page, bytes: Buffer) {
  await closeApp(page);
  const file = Buffer.concat([Buffer.from(process.env.DATABASE_HEADER, 'base64'), bytes]);
  await page.evaluate(async (base64) => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    const writer = await (await pool.getFileHandle('seeded', { create: true })).createWritable();
    await writer.write(Uint8Array.from(atob(base64), (char) => char.charCodeAt(0)));
    await writer.close();
  }, file.toString('base64'));
}
