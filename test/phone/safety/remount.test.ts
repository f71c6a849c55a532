// Android mounts the app afresh, in the same JavaScript, when the font size or the language changes.
import { act } from 'expo-router/testing-library';
import { phone } from '@test/fakes/phone';
import { button, launchShop, misses, press, relaunch, sees, tap, until } from '../app';

test('a bill that was being saved is shown, and the next one is saved too', async () => {
  await launchShop();
  await tap('New bill', 'Add Masala Tea');
  let commit;
  phone.committing = new Promise((resolve) => (commit = resolve));
  await tap('Save');
  phone.committing = null;
  await relaunch();
  // Until then, the books would be read without the bill, and could not be written to.
  await misses(/Tea Corner|Masala Tea/);
  await act(async () => commit());
  await sees(/TC-0001/);

  await tap(/^(New|Next) bill$/, 'Add Masala Tea', 'Save');
  await button('Share to WhatsApp');
  await sees(/TC-0002/);
});

test('an import that was waiting for its answer is dropped, and holds up no backup', async () => {
  await launchShop(1);
  await press('tab', 'Settings');
  await tap('Export all data');
  await until(() => expect(phone.sharedFiles).toHaveLength(1));
  phone.document = phone.sharedFiles[0];
  await tap('Import backup');
  await button('Replace all data');

  await relaunch();
  await misses('Replace all data');
  await press('tab', 'Settings');
  await tap('Export all data');
  await until(() => expect(phone.sharedFiles).toHaveLength(2));
});
