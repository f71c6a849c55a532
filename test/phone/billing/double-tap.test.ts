import { fireEvent, screen } from 'expo-router/testing-library';
import { t } from '@/i18n';
import { button, launchShop, misses, relaunch, sees, tap } from '../app';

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

// Saving a draft twice is harmless in the database, so only a question shows that the second tap was ignored.
test('a double tap on Save asks its question once', async () => {
  const shop = await launchShop();
  // At this price the law wants the customer's name and address.
  await shop.addProduct({ name: 'Fridge', ratePaise: 60_000_00 });
  await relaunch();
  await tap('New bill', 'Add Fridge');
  const save = await button('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  const question = t('errors.buyerDetailsRequired');
  await sees(question);
  expect(screen.getAllByText(question, { includeHiddenElements: true }).length).toBe(1);
});
