import { act } from 'expo-router/testing-library';
import { withProgress } from '@/features/shared/progress';
import { phone } from '@test/fakes/phone';
import { launchShop, misses, press, sees, tap, until } from '../app';

async function exportFromSettings() {
  await press('tab', 'Settings');
  await tap('Export all data');
  await sees(/^Last backup: /);
  return phone.sharedFiles[0];
}

test('an import says what it replaces, and Undo brings that back', async () => {
  const shop = await launchShop(1);
  const { name, bytes } = await exportFromSettings();
  await shop.bill();
  phone.document = { name, bytes };
  await tap('Import backup');
  await sees(/will be removed.*\s+Saved · TC-0002 · ₹\d+ · \d+ \w+$/);
  await tap('Replace all data', 'Undo');
  await sees(/Nothing that is on the phone now will be lost/);
  await tap('Undo import');
  await sees('Import undone');
  await press('tab', 'Bills');
  await sees(/TC-0002/);
});

test('a damaged file is refused with its cause', async () => {
  await launchShop(1);
  const { name, bytes } = await exportFromSettings();
  phone.document = { name, bytes: bytes.subarray(0, 500) };
  await tap('Import backup');
  await sees('This backup is damaged', /cut short or altered/);
});

test('on a full phone an export says so, and does not count as a backup', async () => {
  await launchShop(1);
  await press('tab', 'Settings');
  phone.diskFull = true;
  await tap('Export all data');
  await sees(/free some space/, /^No backup yet/);
  expect(phone.sharedFiles).toEqual([]);
});

test('long work shows its progress, keeps the screen on, and stops at Cancel', async () => {
  await launchShop();
  let result;
  await act(async () => {
    result = withProgress('Working', async (task) => {
      for (;;) {
        await new Promise((resolve) => setTimeout(resolve, 50));
        await task.progress(0.4);
      }
    });
  });
  await sees(/^40% done/);
  expect(phone.keptAwake.size).toBe(1);
  await tap('Cancel');
  await misses('Working');
  expect(await result).toBeNull();
  await until(() => expect(phone.keptAwake.size).toBe(0));
});
