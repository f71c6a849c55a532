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
    await app.sees(new RegExp(`will be removed.*\\s+Saved · ${number}`));
    await app.tap('Replace all data');
    await app.sees('Backup restored');
  }
  await billTea('TC-0005');
  await exportBackup(app);
  await page.reload();
  await app.tap('Undo import');
  await app.sees(/will be removed.*\s+Saved · TC-0005/);
  await page.getByRole('dialog').getByRole('button', { name: 'Undo import' }).click();
  await app.sees('Import undone');
  await billTea('TC-0006');
  await expect(app.button(/TC-000\d/)).toHaveText([/TC-0006/, /TC-0004/, /TC-0001/]);

  await app.openTab('Settings');
  await app
    .button(/^Bring back the data of/)
    .filter({ hasText: 'TC-0005' })
    .click();
  await page.getByRole('dialog').getByRole('button', { name: 'Bring back earlier data' }).click();
  await app.sees('The data is back');
  await billTea('TC-0007');
  await expect(app.button(/TC-000\d/)).toHaveText([/TC-0007/, /TC-0005/, /TC-0001/]);
});

test('a new browser asks for the last number until it is answered, and a slip can be put right', async ({
  page,
}) => {
  const question = /^Did you make bills after TC-0001, on \d+ \w+\?$/;
  await clearAppData(app);
  await chooseBackup(app, zip);
  await app.tap('Replace all data');
  await app.sees(question);
  await expectAccessible(page);
  await page.reload();
  await app.sees(question);
  await page.keyboard.press('Escape');

  await app.tap('Answer now', 'Yes, I made more');
  await app.type({ 'Last number used': '0' });
  await app.tap('Done');
  await app.sees(/2 or higher/);
  await app.type({ 'Last number used': '4000' });
  await app.tap('Done', 'Yes, TC-4000 was the last');
  await app.sees('Backup restored');

  await app.openTab('Settings');
  await app.tap('Change the last number', 'Yes, I made more');
  await app.type({ 'Last number used': '4' });
  await app.sees('The next will be TC-0005.');
  await app.tap('Done');
  await billTea('TC-0005');
  await app.openTab('Settings');
  await expect(app.button('Change the last number')).toBeHidden();
});

test('a sale at the counter waits for the last number, and is not lost', async ({ page }) => {
  await page.getByRole('switch', { name: 'Counter mode' }).click();
  const atCounter = await exportBackup(app);
  await clearAppData(app);
  await chooseBackup(app, atCounter);
  await app.tap('Replace all data');
  await app.sees('Yes, I made more');
  await page.keyboard.press('Escape');
  await app.tap('New bill', 'Add Masala Tea', 'Cash');
  await app.sees('Yes, I made more');
  await page.keyboard.press('Escape');
  await app.tap('Cash', 'No, that was the last');
  await app.sees(/TC-0002/);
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
