import { fireEvent } from 'expo-router/testing-library';
import { button, launchShop, misses, sees, tap } from '../app';

test('a double tap on Save makes one bill, and uses one number', async () => {
  await launchShop();
  await tap('New bill', 'Add Masala Tea');
  const save = await button('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await sees('TC-0001');

  await tap('Back');
  await sees('Today, 1 bill');
  await misses('Drafts');
  await tap('New bill', 'Add Masala Tea', 'Save');
  await sees('TC-0002');
});
