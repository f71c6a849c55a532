import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { phone } from '@test/fakes/phone';
import { clearAppData, launchShop, misses, press, relaunch, sees, tap, type, until } from './app';

const DAY = 24 * 60 * 60 * 1000;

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
  await tap(/^2 bills not backed.up$/, 'Export all data');
  await misses(/not backed/);
  await tap('New bill', 'Add Masala Tea', 'Save', 'Back');
  await sees(/^1 bill not backed.up$/);
  await press('tab', 'Settings');
  await sees(/^Last backup: today, /);
  await comeBackAfter(DAY);
  await sees(/^Last backup: yesterday, /);
  await comeBackAfter(2 * DAY);
  await sees(/^Last backup: 3 days ago, /);
  expect(screen.queryAllByText('Daily backup')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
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
    await tap('Choose one to restore', /\d{4}, \d+:\d\d/, 'Replace all data');
    await sees(/^On, in “Backups”/);
    await press('tab', 'Bills');
    await sees(/TC-0002/);
    await until(() => expect(inFolder()).toHaveLength(2));
    expect(inFolder()).toContain(ofLostPhone);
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

  test('a cancelled picker changes nothing, and turning it off leaves the files', async () => {
    await launchShop();
    phone.pickedFolder = null;
    await turnOn();
    await sees(/^Off\. /);
    expect(screen.queryByRole('alert')).toBeNull();
    phone.pickedFolder = 'दुकान 100%';
    await turnOn();
    await sees('Backup written and checked', /^On, in “दुकान 100%”/);
    await tap('Daily backup', 'Turn off');
    await comeBackAfter(DAY);
    await sees(/^Off\. /);
    expect(inFolder()).toHaveLength(1);
  });
}
