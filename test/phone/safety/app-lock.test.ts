import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { phone } from '@test/fakes/phone';
import { button, clearAppData, launchShop, misses, press, relaunch, sees, tap, type } from '../app';

const MINUTE = 60_000;
const LOCKED = 'Paperless Billing is locked.';

const away = (minutes: number) => act(async () => phone.returnToApp(minutes * MINUTE));
const lockSwitch = () => screen.queryByRole('switch', { name: 'App lock' });

async function launchWithLock() {
  await launchShop(1);
  await press('tab', 'Settings');
  await press('switch', 'App lock');
  expect(lockSwitch()).toBeChecked();
  phone.ownerCheck = 'cancels';
}

async function expectLocked() {
  await sees(LOCKED);
  expect(screen.queryAllByRole('button')).toEqual([await button('Unlock')]);
  await misses(/Tea Corner/);
}

async function unlock() {
  phone.ownerCheck = 'passes';
  await tap('Unlock');
  await misses(LOCKED);
}

test('it is offered only with a screen lock, and goes on and off only for the owner', async () => {
  phone.screenLock = 'none';
  await launchShop();
  await press('tab', 'Settings');
  expect(lockSwitch()).toBeNull();
  phone.screenLock = 'pin';
  await away(60);
  expect(phone.ownerPrompts).toBe(0);
  for (const [ownerCheck, on] of [
    ['cancels', false],
    ['broken', false],
    ['passes', true],
    ['cancels', true],
    ['lockout', true],
    ['passes', false],
  ] as const) {
    phone.ownerCheck = ownerCheck;
    await press('switch', 'App lock');
    expect(lockSwitch().props.accessibilityState.checked).toBe(on);
  }
});

test('it locks at start and after five minutes away, and keeps what was being typed', async () => {
  await launchWithLock();
  await relaunch();
  await expectLocked();
  expect(phone.ownerPrompts).toBe(2);
  await unlock();

  await tap('New bill', 'Add Masala Tea', 'Customer');
  await type({ 'Customer name': 'Ramesh' });
  phone.ownerCheck = 'cancels';
  await away(4);
  await misses(LOCKED);
  await away(5);
  await expectLocked();
  if (Platform.OS === 'android') await act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));
  await unlock();
  await tap('Done');
  await sees('Ramesh', '₹16');

  phone.ownerCheck = 'cancels';
  await away(-60);
  await expectLocked();
});

test('its own share sheet does not lock it, unless the phone is left lying there', async () => {
  await launchWithLock();
  phone.holdsShareSheet = true;
  await tap('Export all data');
  expect(phone.openSheets).toHaveLength(1);
  await away(14);
  await misses(LOCKED);
  await away(15);
  await expectLocked();
  await act(async () => phone.closeShareSheet());
});

test('a lockout keeps it shut and says what to do; removing the screen lock opens it for good', async () => {
  await launchWithLock();
  phone.ownerCheck = 'lockout';
  await relaunch();
  await tap('Unlock', 'Unlock', 'Unlock');
  await expectLocked();
  await sees(/^Too many tries/, /remove the screen lock/);

  phone.screenLock = 'none';
  await tap('Unlock');
  await sees(/^App lock is off/, /TC-0001/);
  phone.screenLock = 'pin';
  await relaunch();
  await sees(/TC-0001/);
});

test.each(['broken', 'throws'] as const)('a check that is %s opens it at the third try', async (fault) => {
  await launchWithLock();
  phone.ownerCheck = fault;
  await relaunch();
  await tap('Unlock');
  await expectLocked();
  await tap('Unlock');
  await sees(/the app has opened/, /TC-0001/);
  await press('tab', 'Settings');
  await press('switch', 'App lock');
  expect(lockSwitch()).not.toBeChecked();
});

test('a prompt that never answers can be asked again', async () => {
  await launchWithLock();
  phone.ownerCheck = 'stuck';
  await relaunch();
  await expectLocked();
  phone.ownerCheck = 'passes';
  if (Platform.OS === 'android') await tap('Unlock');
  await unlock();
});

test('a backup from a locked phone opens freely on another', async () => {
  await launchWithLock();
  await tap('Export all data');
  await sees(/^Last backup: /);
  phone.document = phone.sharedFiles[0];
  await clearAppData();
  await tap('Import backup', 'Replace all data', 'No, that was the last');
  await sees('Backup restored');
  await relaunch();
  await sees(/TC-0001/);
  expect(phone.ownerPrompts).toBe(1);
});

test('the list of recent apps shows no books while it is on', async () => {
  const android = Platform.OS === 'android';
  async function isHiddenThere() {
    await act(async () => (android ? phone.leaveApp() : phone.showRecentApps()));
    // On iOS the cover repeats the words of the switch under it.
    const hidden = android ? phone.secureWindow : screen.queryAllByText('App lock').length === 2;
    await away(0);
    return hidden;
  }
  await launchWithLock();
  expect(await isHiddenThere()).toBe(true);
  expect(screen.queryAllByText('App lock')).toHaveLength(1);
  phone.ownerCheck = 'passes';
  await press('switch', 'App lock');
  expect(await isHiddenThere()).toBe(false);
});
