import { GST_SHOP } from '../support/app';
import { chooseBackup, clearAppData, exportBackup } from '../support/backups';
import { standInForPicker } from '../support/folder-picker';
import { poseAsIphone } from '../support/storage';
import { test } from './tour';

test('a backup', async ({ app, page, shot, picture }) => {
  const billTea = async () => {
    await app.openTab('Bills');
    await app.bill('Masala Tea');
    await app.tap('Back');
    await app.openTab('Settings');
  };
  await app.start(GST_SHOP, { name: 'Masala Tea', price: '15', gst: '5%' });
  await billTea();
  const zip = await exportBackup(app);
  await billTea();
  await chooseBackup(app, zip.subarray(0, 900));
  await shot('backup-1-damaged');
  await app.tap('Close');
  await chooseBackup(app, zip);
  await app.sees('Replace all data');
  await shot('backup-2-confirm');
  await app.tap('Replace all data');
  await app.sees('Backup restored');
  await shot('backup-3-restored');
  await billTea();
  await app.tap('Undo import');
  await app.sees('Undo the import?');
  await shot('backup-4-undo');
  await app.tap('Keep as it is');
  await chooseBackup(app, zip);
  await app.tap('Replace all data');
  await app.button(/^Bring back the data of/).scrollIntoViewIfNeeded();
  await shot('backup-4-set-aside');
  await clearAppData(app);
  await app.sees('Import backup');
  await shot('backup-5-first-run');
  await chooseBackup(app, zip);
  await app.sees('Replace all data');
  await shot('backup-6-new-phone');
  await app.tap('Replace all data');
  await app.sees('Yes, I made more');
  await shot('backup-6-question');
  await page.keyboard.press('Escape');
  await shot('backup-6-put-off');
  await app.tap('Answer now', 'Yes, I made more');
  await app.type({ 'Last number used': '4000' });
  await shot('backup-6-last-number');
  await app.tap('Done');
  await shot('backup-6-large-jump');
  await app.tap('Yes, TC-4000 was the last');
  await app.openTab('Settings');
  // A disk that stalls, so that the sheet stays for its picture.
  await page.evaluate(() => {
    const read = Blob.prototype.arrayBuffer;
    Blob.prototype.arrayBuffer = async function () {
      const stalls = /\b[3-9]\d% done/.test(document.body.innerText);
      await new Promise((resolve) => stalls || setTimeout(resolve, 100));
      return read.call(this);
    };
  });
  await chooseBackup(app, zip);
  await app.sees(/^[3-9]\d% done/);
  await shot('backup-7-progress');
});

test('the daily backup', async ({ app, page, shot }) => {
  await page.addInitScript(standInForPicker);
  await app.start({ name: 'Stall' }, { name: 'Tea', price: '10' });
  await app.bill('Tea');
  await app.tap('Back', /not backed.up$/, 'Daily backup');
  await shot('daily-1-explained');
  await app.tap('Choose folder');
  await app.sees('Backup written and checked');
  await app.openTab('Settings');
  await app.tap('Daily backup');
  await shot('daily-2-on');
  await app.tap('Stop daily backups');
  await app.sees('Stop making daily backups?');
  await shot('daily-5-stop');
  await app.tap('Keep making them', 'Daily backup', 'Import from this folder');
  await app.sees('Import which backup?');
  await shot('daily-3-which');
  await page.evaluate(() => (sessionStorage.lapsed = 'yes'));
  await page.clock.setFixedTime(Date.now() + 24 * 60 * 60 * 1000);
  await page.goto('/');
  await app.sees('Fix it');
  await shot('daily-4-lost');
});

test.describe(() => {
  test.use({ clearableStorage: true, hasTouch: true });

  test('a browser that may clear the books', async ({ app, page, shot }) => {
    await page.addInitScript(poseAsIphone);
    await app.start({ name: 'Stall' }, { name: 'Tea', price: '10' });
    await app.bill('Tea');
    await app.tap('Back');
    await app.sees('Install');
    await shot('browser-1-install');
    await app.tap('Install');
    await shot('browser-2-steps');
    await page.clock.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
    await app.tap('Close');
    await app.sees(/^A backup was saved/);
    await shot('browser-3-downloaded');
    await app.openTab('Settings');
    await app.text('Backup to Downloads').scrollIntoViewIfNeeded();
    await shot('browser-4-switch');
  });
});
