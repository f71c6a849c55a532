import { act } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { button, launchShop, misses, sees, tap, type } from '../app';

/** The event that Android sends, so that the real BackHandler decides who hears it. */
const pressBack = () =>
  act(async () => {
    DeviceEventEmitter.emit('hardwareBackPress');
    await jest.advanceTimersByTimeAsync(100);
  });

if (Platform.OS === 'android') {
  test('Back closes a sheet, and only the next one leaves the screen', async () => {
    await launchShop();
    await tap('New bill', 'Discount');
    await sees('On the whole bill');
    await pressBack();
    await misses('On the whole bill');
    await button('Save draft');
    await pressBack();
    await sees('No bills yet. Tap + to create one.');
  });

  test('Back asks before a sheet loses its text, and then closes only the question', async () => {
    await launchShop();
    await tap('New bill', 'Add Masala Tea', 'Customer');
    await type({ 'Customer name': 'Ramesh' });
    await pressBack();
    await button('Keep editing');
    await pressBack();
    await misses('Keep editing');
    await tap('Done');
    await sees('Ramesh', '₹16');
  });

  test('Back closes the item search, and stays on the bill', async () => {
    await launchShop();
    await tap('New bill', 'Add item', 'Add Masala Tea');
    await pressBack();
    await button('Add item');
    await misses('Keep this bill as a draft?');
  });

  test('Back asks before it leaves a bill that is being typed', async () => {
    await launchShop();
    await tap('New bill', 'Add Masala Tea');
    await pressBack();
    await sees('Keep this bill as a draft?');
    await tap('Save draft');
    await sees('Drafts', '₹16');
  });
} else {
  test('without a hardware Back, Close shuts a sheet and leaves the screen open', async () => {
    await launchShop();
    await tap('New bill', 'Discount', 'Close');
    await misses('On the whole bill');
    await button('Save draft');
  });
}
