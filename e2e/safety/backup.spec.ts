import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { chooseBackup, clearAppData, exportBackup } from '../support/backups';
import { expect, test } from '../support/test';

let app: App;
let zip: Buffer;

test.beforeEach(async ({ page }) => {
  app = new App(page);
  await app.start(GST_SHOP, { name: 'Masala Tea', price: '15', gst: '5%' });
  await billTea('TC-0001');
  zip = await exportBackup(app);
});

async function billTea(number: string) {
  await app.openTab('Bills');
  await app.bill('Masala Tea');
  await app.sees(number);
  await app.tap('Back');
}

test('imports one after another, an export and an Undo after a reload never repeat a number', async ({
  page,
}) => {
  for (const number of ['TC-0002', 'TC-0003', 'TC-0004']) {
    await billTea(number);
    await app.openTab('Settings');
    await chooseBackup(app, zip);
    await app.sees(new RegExp(`will be removed.*\\s${number}$`));
    await app.tap('Replace all data');
    await app.sees('Backup restored');
  }
  await billTea('TC-0005');
  await exportBackup(app);
  await page.reload();
  await app.tap('Undo import');
  await app.sees(/These newer bills will be removed.*\sTC-0005$/);
  await page.getByRole('dialog').getByRole('button', { name: 'Undo import' }).click();
  await app.sees('Import undone');
  await billTea('TC-0006');
  await expect(app.button(/TC-000\d/)).toHaveText([/TC-0006/, /TC-0004/, /TC-0001/]);
});

test('a new browser is asked for the last number', async ({ page }) => {
  await clearAppData(app);
  await chooseBackup(app, zip);
  await app.sees(/^Did you make bills after TC-0001, on \d+ \w+\?$/);
  await expectAccessible(page);
  await app.type({ 'Last number used': '0' });
  await app.tap('Replace all data');
  await app.sees('Type a number, 1 or higher.');
  await app.type({ 'Last number used': '41' });
  await app.tap('Replace all data');
  await billTea('TC-0042');
});

test('a foreign or cut-off file is refused, and the bills stay', async ({ page }) => {
  await chooseBackup(app, Buffer.from('Name,Price'));
  await app.sees('Backup not recognised');
  await app.tap('Close');
  await chooseBackup(app, zip.subarray(0, -100));
  await app.sees('This backup is damaged');
  await expectAccessible(page);
  await app.tap('Close');
  await billTea('TC-0002');
});
