import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { phone } from '@test/fakes/phone';
import { databasePath } from '@test/fakes/sqlite';
import { damageTable } from '@test/support/damage';
import { clearAppData, launch, launchShop, misses, press, relaunch, sees, tap, type, until } from '../app';

const MINUTE = 60 * 1000;
const DAY = 24 * 60 * MINUTE;

const inFolder = () => [...phone.files.keys()].filter((path) => /^\/(card|cloud)\//.test(path));
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function comeBackAfter(ms: number) {
  await act(async () => phone.returnToApp(ms));
  await pass(1500);
}

async function turnOn() {
  await press('tab', 'Settings');
  await tap('Daily backup', 'Choose folder');
}

test('the Bills tab counts what the last backup lacks, and Settings says how old that is', async () => {
  await launchShop(2);
  await tap(/^4 changes not backed.up$/, 'Export all data');
  await misses(/not backed/);
  await tap('New bill', 'Add Masala Tea', 'Save', 'Back');
  await sees(/^1 change not backed.up$/);
  await press('tab', 'Settings');
  await sees(/^Last backup: today, /);
  await comeBackAfter(DAY);
  await sees(/^Last backup: yesterday, /);
  await comeBackAfter(2 * DAY);
  await sees(/^Last backup: 3 days ago, /);
  expect(screen.queryAllByText('Daily backup')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('creating the business is no reason for a reminder', async () => {
  await launch();
  await tap('Create your business');
  await type({ 'Business name': 'New start' });
  await tap('Save');
  await sees('New bill');
  await pass(1500);
  await misses(/not backed/);
});

test('starting clears the cache of picked backups, and of exports that have had their day', async () => {
  await launchShop(1);
  await press('tab', 'Settings');
  await tap('Export all data');
  phone.document = phone.sharedFiles[0];
  await tap('Import backup', 'Replace all data');
  await sees('Backup restored');
  phone.folders.add('/cache/folder');
  phone.files.set('/cache/folder/read.zip', phone.document);
  expect(phone.files.size).toBe(3);
  await relaunch();
  expect([...phone.files.keys()]).toEqual([expect.stringContaining('/cache/shared/')]);
  jest.setSystemTime(Date.now() + DAY + 1);
  await relaunch();
  expect(phone.files.size).toBe(0);
});

if (Platform.OS === 'android') {
  test.each(['card', 'cloud'] as const)('on a %s it writes each day, and keeps seven', async (provider) => {
    phone.folderProvider = provider;
    const theirs = [`/${provider}/Backups/photos.zip`, `/${provider}/Backups/rent.txt`];
    for (const path of theirs) phone.files.set(path, { bytes: Buffer.from('not a backup') });
    await launchShop(1);
    await turnOn();
    await sees('Backup written and checked', provider === 'card' ? /^On, in “Backups”/ : /^On\. /);
    const [first] = inFolder().slice(2);
    await comeBackAfter(1000);
    await relaunch();
    await pass(1500);
    await misses(/not backed/);
    expect(inFolder()).toEqual([...theirs, first]);

    for (let day = 0; day < 7; day++) await comeBackAfter(DAY);
    expect(inFolder()).toHaveLength(9);
    expect(inFolder()).toEqual(expect.arrayContaining(theirs));
    expect(inFolder()).not.toContain(first);
    expect([phone.files.size, phone.openFiles]).toEqual([9, 0]);
  });

  test('a new phone is offered what the lost one wrote, and leaves it there', async () => {
    await launchShop(2);
    await turnOn();
    await sees('Backup written and checked');
    const [ofLostPhone] = inFolder();

    await clearAppData();
    await tap('Create your business');
    await type({ 'Business name': 'New start' });
    await tap('Save');
    await turnOn();
    await sees('This folder already has a backup');
    await tap('Choose one to import', /\d{4}, \d+:\d\d/, 'Replace all data', 'No, that was the last');
    await sees(/^On, in “Backups”/);
    await press('tab', 'Bills');
    await sees(/TC-0002/);
    await until(() => expect(inFolder()).toHaveLength(2));
    expect(inFolder()).toContain(ofLostPhone);
  });

  test('a phone that starts from a backup says, that day, that the daily backup is not on', async () => {
    await launchShop(1);
    await turnOn();
    await sees('Backup written and checked');
    phone.document = { name: 'backup.zip', bytes: phone.files.get(inFolder()[0]).bytes };
    await clearAppData();
    await tap('Import backup', 'Replace all data', 'No, that was the last', 'Turn it on', 'Not now');
    await sees(/not on yet/);
    await comeBackAfter(DAY);
    await misses(/not on yet/);
  });

  test('a listing that fails does not make another’s file of the same size its own', async () => {
    phone.folderProvider = 'cloud';
    await launchShop(1);
    await turnOn();
    await sees('Backup written and checked');
    const { length } = phone.files.get(inFolder()[0]).bytes;
    const theirs = Array.from({ length: 41 }, (_, at) => `/cloud/Backups/${at}.zip`);
    phone.files.clear();
    theirs.forEach((path, at) => phone.files.set(path, { bytes: Buffer.alloc(length - 20 + at) }));
    phone.failingListings = 1;
    await comeBackAfter(1000);
    expect(inFolder()).toEqual([...theirs, expect.stringContaining('paperless')]);
  });

  test('Back up now on the Bills tab says how it ended', async () => {
    await launchShop();
    await turnOn();
    await sees('Backup written and checked');
    await press('tab', 'Bills');
    await tap('New bill', 'Add Masala Tea', 'Save', 'Back');
    phone.folderFault = 'cut';
    await tap(/not backed/, 'Back up now');
    await sees(/could not be written/);
    phone.folderFault = null;
    await tap(/not backed/, 'Daily backup', 'Back up now');
    await misses(/not backed/);
  });

  test('damage that only the backup meets is named, and the good backup restores', async () => {
    const shop = await launchShop(1);
    await turnOn();
    await sees('Backup written and checked');
    screen.unmount();
    await pass(100);
    await shop.database.close();
    damageTable(databasePath('paperless-billing.db'), 'bill_lines');
    await launch();
    await comeBackAfter(DAY);
    await sees(/^No backup can be made/);
    expect(inFolder()).toHaveLength(1);
    await tap('Fix it', 'Import from this folder', /\d{4}, \d+:\d\d/, 'Replace all data');
    await sees('Backup restored');
    await until(() => expect(inFolder()).toHaveLength(2));
    await misses(/^No backup can be made/);
  });

  test('data beyond repair is restored from the daily backup, which goes on and keeps that file', async () => {
    const shop = await launchShop(1);
    await turnOn();
    await sees('Backup written and checked');
    const [good] = inFolder();
    screen.unmount();
    await pass(100);
    await shop.database.close();
    damageTable(databasePath('paperless-billing.db'), 'bills');
    await launch();
    phone.unansweredRequests = ['hasFolder'];
    await tap('Repair', 'Choose a daily backup', 'Cancel');
    phone.unansweredRequests = [];
    await tap('Choose a daily backup', /\d{4}, \d+:\d\d/, 'Replace all data');
    await sees(/TC-0001/);
    await pass(1500);
    await until(() => expect(inFolder()).toEqual([good, expect.anything()]));
  });

  test('a bill is saved while the data is copied, and the backup ends behind another app', async () => {
    await launchShop(1);
    let endCopying;
    phone.copying = new Promise((resolve) => (endCopying = resolve));
    await turnOn();
    await press('tab', 'Bills');
    await tap('New bill', 'Add Masala Tea', 'Save');
    await sees('TC-0002');
    expect([inFolder().length, phone.keptAwake.size]).toEqual([0, 1]);

    // From here no timer runs, as on Android.
    await act(async () => {
      phone.leaveApp();
      endCopying();
      for (let turn = 0; turn < 10_000; turn++) await null;
    });
    expect(inFolder()).toHaveLength(1);
  });

  test('it says when access is lost, and goes on once the folder is picked again', async () => {
    await launchShop(1);
    await turnOn();
    await sees('Backup written and checked');
    phone.allowedFolders.clear();
    await comeBackAfter(1000);
    await sees(/lost access to its folder/);
    await press('tab', 'Bills');
    await comeBackAfter(DAY);
    await sees(/lost access to its folder/);
    await tap('Fix it', 'Allow the folder again');
    await until(() => expect(inFolder()).toHaveLength(2));
    await misses(/lost access|already has/);
  });

  test.each(['cut', 'garbled'] as const)(
    'a %s file is no backup, and is tried again later',
    async (fault) => {
      await launchShop(1);
      phone.folderFault = fault;
      await turnOn();
      await sees(/could not be written/, /^No backup yet/);
      phone.folderFault = null;
      await comeBackAfter(1000);
      expect(phone.files.size).toBe(0);
      await comeBackAfter(60 * 60 * 1000);
      await sees(/^Last backup: /, /^On, in/);
      expect(inFolder()).toHaveLength(1);
    },
  );

  test('an export in the middle of it is made, and so is the day’s backup', async () => {
    await launchShop(1);
    await turnOn();
    await sees('Backup written and checked');
    // No time passes, so the day's run stays at its first pause.
    await act(async () => phone.returnToApp(DAY));
    screen.getByText(/^Backing up/);
    await tap('Export all data');
    expect(phone.sharedFiles).toHaveLength(1);
    await sees(/^On, in/);
    expect(inFolder()).toHaveLength(2);
  });

  async function launchBackedUp() {
    await launchShop(1);
    await turnOn();
    await sees('Backup written and checked');
    await pass(1500);
  }

  test('the day’s file is renewed once the app is idle, and as it is left', async () => {
    await launchBackedUp();
    const [morning] = inFolder();
    await press('tab', 'Bills');
    await tap('New bill', 'Add Masala Tea');
    await pass(1.5 * MINUTE);
    await tap('Save', 'Back');
    await pass(1.5 * MINUTE);
    await sees(/^1 change not backed.up$/);
    await pass(MINUTE);
    await misses(/not backed/);
    const [noon] = inFolder();
    await pass(10 * MINUTE);
    expect(inFolder()).toEqual([noon]);

    await tap('New bill', 'Add Masala Tea', 'Save', 'Back');
    await act(async () => phone.leaveApp());
    await misses(/not backed/);
    expect(new Set([morning, noon, ...inFolder()]).size).toBe(3);
    expect(inFolder()).toHaveLength(1);
  });

  test('a renewal that fails leaves the last good file, and says so', async () => {
    await launchBackedUp();
    const good = inFolder();
    await press('tab', 'Bills');
    await tap('New bill', 'Add Masala Tea', 'Save', 'Back');
    phone.folderFault = 'garbled';
    await comeBackAfter(1000);
    await sees(/could not be written/, /^1 change not backed.up$/);
    expect(inFolder()).toEqual(good);
  });

  test('an emptied folder gets a new backup, and until then none is claimed', async () => {
    await launchBackedUp();
    phone.files.clear();
    await comeBackAfter(1000);
    expect(inFolder()).toHaveLength(1);
    phone.files.clear();
    phone.folderFault = 'cut';
    await comeBackAfter(1000);
    await sees('The last backup cannot be found in its folder.');
    await press('tab', 'Bills');
    await sees(/^3 changes not backed.up$/, /could not be written/);
  });

  const REQUESTS = ['hasFolder', 'hasFile', 'create', 'copy', 'list', 'remove'];

  test.each(REQUESTS)('a folder that hangs at %s blocks neither a bill nor an export', async (request) => {
    await launchBackedUp();
    phone.unansweredRequests = [request];
    await tap('Daily backup', 'Back up now');
    await until(() => expect(phone.hungRequests).toBe(1));
    await press('tab', 'Bills');
    await tap('New bill', 'Add Masala Tea', 'Save', 'Back');
    await sees(/TC-0002/);
    await press('tab', 'Settings');
    await tap('Export all data');
    await until(() => expect(phone.sharedFiles).toHaveLength(1));
  });

  test('while the folder hangs, Cancel stops an export and a look for backups, and the silence is reported', async () => {
    await launchBackedUp();
    phone.unansweredRequests = REQUESTS;
    await comeBackAfter(DAY);
    let endCopying;
    phone.copying = new Promise((resolve) => (endCopying = resolve));
    await tap('Export all data', 'Cancel');
    await act(async () => endCopying());
    await misses('Cancel');
    expect(phone.sharedFiles).toEqual([]);

    await tap('Daily backup', 'Import from this folder', 'Cancel');
    await misses('Cancel');
    phone.unansweredRequests = ['copy'];
    await tap('Daily backup', 'Import from this folder', /\d{4}, \d+:\d\d/);
    await sees('Fetching the backup');
    await tap('Cancel');
    await misses('Fetching the backup');
    await pass(4 * MINUTE);
    await sees(/could not be written/);
    phone.unansweredRequests = [];
    await tap('Daily backup', 'Back up now');
    await sees('Backup written and checked');
    expect(inFolder()).toHaveLength(2);
  });

  test('asking again for a folder that hangs can be cancelled', async () => {
    await launchBackedUp();
    phone.allowedFolders.clear();
    await comeBackAfter(1000);
    phone.unansweredRequests = REQUESTS;
    await tap('Daily backup', 'Allow the folder again', 'Cancel', 'Export all data');
    await until(() => expect(phone.sharedFiles).toHaveLength(1));
    expect(phone.allowedFolders.size).toBe(0);
  });

  test('a cancelled picker changes nothing, and turning it off leaves the files', async () => {
    await launchShop();
    phone.pickedFolder = null;
    await turnOn();
    await sees(/^Off\. /);
    expect(screen.queryByRole('alert')).toBeNull();
    phone.pickedFolder = 'दुकान 100%';
    await turnOn();
    await sees('Backup written and checked', /^On, in “दुकान 100%”/);
    await tap('Daily backup', 'Stop daily backups', 'Keep making them');
    await sees(/^On, in/);
    await tap('Daily backup', 'Stop daily backups', 'Stop daily backups');
    await comeBackAfter(DAY);
    await sees(/^Off\. /);
    expect(inFolder()).toHaveLength(1);
  });
}
