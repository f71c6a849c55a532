import { readFileSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { damageTable } from '../../test/support/damage';
import { examine } from '../../test/support/whole';
import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { chooseBackup, exportBackup } from '../support/backups';
import { copyDatabaseTo, replaceDatabase } from '../support/database-file';
import { expect, test } from '../support/test';

let app: App;
let zip: Buffer;
let path: string;

// Backed up at TC-0001, and then TC-0002 is made.
test.beforeEach(async ({ page }, info) => {
  [app, path] = [new App(page), info.outputPath('shop.db')];
  await app.start(GST_SHOP, { name: 'Masala Tea', price: '15', gst: '5%' });
  await billTea('TC-0001');
  zip = await exportBackup(app);
  await billTea('TC-0002');
});

async function billTea(number: string) {
  await app.openTab('Bills');
  await app.bill('Masala Tea');
  await app.sees(number);
  await app.tap('Back');
}

/** Closes the app, changes its database file and starts it again. Gives the changed file. */
async function restartAfter(change: () => void): Promise<Buffer> {
  await copyDatabaseTo(app.page, path);
  change();
  const changed = readFileSync(path);
  await replaceDatabase(app.page, changed);
  await app.page.goto('/');
  return changed;
}

const running = (sql: string) => () => new Database(path).exec(sql).close();

async function expectUntouched(bytes: Buffer) {
  await copyDatabaseTo(app.page, path);
  expect(readFileSync(path).equals(bytes)).toBe(true);
}

test('a file that is no database is explained, and stays as it is through a restore', async ({ page }) => {
  const damaged = await restartAfter(() => writeFileSync(path, readFileSync(path).fill(7, 0, 100)));
  await app.sees('Your data is damaged');
  await expectAccessible(page);
  await app.tap('Repair', 'I have no backup');
  await app.sees('Start with no bills?');
  await app.tap('Not now', 'Try again', 'Repair');
  await chooseBackup(app, zip);
  await app.tap('Replace all data', 'Yes, I made more');
  await app.type({ 'Last number used': '2' });
  await app.tap('Done');
  await billTea('TC-0003');
  await page.reload();
  await expect(app.button(/TC-000\d/)).toHaveText([/TC-0003/, /TC-0001/]);
  await expectUntouched(damaged);
});

test('damage that a screen meets is explained, and a restore repeats no number', async () => {
  const damaged = await restartAfter(() => damageTable(path, 'bill_lines'));
  await app.tap(/TC-0002/);
  await app.sees('Your data is damaged');
  await app.tap('Try again', /TC-0002/, 'Repair');
  await chooseBackup(app, zip);
  await app.tap('Replace all data');
  await billTea('TC-0003');
  await expectUntouched(damaged);
});

test('a damaged index is repaired with no bill lost', async () => {
  const damaged = await restartAfter(() => damageTable(path, 'bills_by_date'));
  await app.tap('Repair');
  await billTea('TC-0003');
  await expect(app.button(/TC-000\d/)).toHaveText([/TC-0003/, /TC-0002/, /TC-0001/]);
  await expectUntouched(damaged);
});

test('a newer database asks for an update, in the owner’s language, and is left as it is', async ({
  page,
}) => {
  const newer = await restartAfter(running(`PRAGMA user_version = 999; update settings set language = 'hi'`));
  await app.sees('ऐप अपडेट करें');
  await expectAccessible(page);
  await expectUntouched(newer);
});

test('a full private window says so, keeps the bill, and saves it once there is room', async ({ page }) => {
  await app.tap('New bill', 'Add Masala Tea');
  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await app.tap('Add Masala Tea', 'Save');
  await app.sees(/free some space/);
  await expect(app.button('Quantity of Masala Tea: 2')).toBeVisible();
  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await app.tap('Save');
  await app.sees('TC-0003');
  await copyDatabaseTo(page, path);
  expect(await examine(path)).toMatchObject({ faults: [], ids: { length: 3 } });
});

test.describe(() => {
  test.use({ expectedError: /broke/ });

  test('a screen that crashes offers a way back', async ({ page }) => {
    await app.openTab('Products');
    await app.button('Add product').waitFor();
    await page.evaluate(() => {
      // So that no form can be drawn.
      const create = document.createElement.bind(document);
      document.createElement = (tag) => {
        if (window.broken && tag === 'input') throw new Error('It broke');
        return create(tag);
      };
      window.broken = true;
    });
    await app.tap('Add product');
    await app.sees('Something went wrong', 'Cause: It broke');
    await expectAccessible(page);
    await page.evaluate(() => (window.broken = false));
    await app.tap('Go to Bills');
    await app.bill('Masala Tea');
    await app.sees('TC-0003');
  });
});

test('data that was set aside can be brought back after a restore, though its database would not open', async () => {
  await app.openTab('Settings');
  await chooseBackup(app, zip);
  await app.tap('Replace all data');
  await app.sees('Backup restored');
  await restartAfter(() => writeFileSync(path, readFileSync(path).fill(7, 0, 100)));
  await app.tap('Repair');
  await app.sees(/cannot go back to this data/);
  await chooseBackup(app, zip);
  await app.tap('Replace all data', 'No, that was the last');
  await app.openTab('Settings');
  await app.tap(/^Bring back the data of/, 'Bring back earlier data');
  await app.sees('The data is back');
  await app.openTab('Bills');
  await expect(app.button(/TC-000\d/)).toHaveText([/TC-0002/, /TC-0001/]);
});
