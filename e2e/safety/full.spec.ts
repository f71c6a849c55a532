import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { examine } from '../../test/support/whole';
import { App, GST_SHOP } from '../support/app';
import { copyDatabaseTo, replaceDatabase } from '../support/database-file';
import { expect, test } from '../support/test';

// Chromium keeps a megabyte in hand for each file, so a bill is made to need more than that. The smaller
// fits in SQLite's cache and fails at COMMIT, and the larger fails in the middle of its statement.
for (const bytes of [1_500_000, 20_000_000]) {
  test(`a browser without room for ${bytes} bytes says so, and keeps the bill until there is`, async ({
    openProfile,
  }, info) => {
    const context = await openProfile();
    const [page, path] = [context.pages()[0], info.outputPath('shop.db')];
    const app = new App(page);
    await app.start(GST_SHOP, { name: 'Tea', price: '15', gst: '5%' });
    await copyDatabaseTo(page, path);
    new Database(path)
      .exec(
        `create table bulk (x); create trigger grow after insert on bills begin insert into bulk values (zeroblob(${bytes})); end`,
      )
      .close();
    await replaceDatabase(page, readFileSync(path));
    await page.goto('/editor');
    await app.tap('Add Tea');

    const browser = await context.newCDPSession(page);
    const { origin } = new URL(page.url());
    await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
    await app.tap('Save');
    await app.sees(/The phone is full.*free some space/);
    await app.tap('Add Tea');
    await browser.send('Storage.overrideQuotaForOrigin', { origin });
    await app.tap('Save');
    await app.sees('TC-0001', '₹32.00');

    await copyDatabaseTo(page, path);
    expect(await examine(path)).toMatchObject({ faults: [], ids: { length: 1 } });
    await context.close();
  });
}
