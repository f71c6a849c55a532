import { screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';
import { launchShop, tap, type } from '../app';

test('a missing choice, which the keyboard may hide, puts the keyboard away and is said at the top too', async () => {
  await launchShop();
  await tap('New bill', 'New item');
  await type({ Name: 'Repair', Price: '250' });
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap('Add to bill');
  expect(screen.getAllByText('Choose the GST rate.', { includeHiddenElements: true })).toHaveLength(2);
  expect(dismiss).toHaveBeenCalled();
});
