import { act, screen } from 'expo-router/testing-library';
import { launchShop, relaunch, sees, tap, type } from '../app';

/** Android closes the app a moment after the last key, with no chance to tidy up. */
async function closeAndOpen() {
  await act(() => jest.advanceTimersByTimeAsync(700));
  await relaunch();
}

test('typing in New item and in Customer comes back after the app is closed', async () => {
  await launchShop();
  await tap('New bill', 'New item');
  await type({ Name: 'Repair labour', Price: '25' });
  await closeAndOpen();
  await tap('New bill');
  await screen.findByDisplayValue('Repair labour');
  await tap('Close', 'Discard', 'Customer');
  await type({ 'Customer name': 'Asha', 'Customer phone': '98765' });
  await closeAndOpen();
  await tap('New bill');
  await screen.findByDisplayValue('98765');
});

test('an edit that was never saved is announced', async () => {
  await launchShop(1);
  await tap(/TC-0001/, 'More', 'Edit', 'Add Masala Tea');
  await closeAndOpen();
  await tap(/TC-0001/, 'Finish editing');
  await sees(/^These are changes to TC-0001 that you did not save/);
});
