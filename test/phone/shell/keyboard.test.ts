import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { offsetToShow } from '@/ui/keyboard';
import { launchShop, press, tap } from '../app';

const [KEYBOARD, HOME_BAR] = [300, 24];

/** As each phone tells of a keyboard that covers the window's lowest 300 points. */
function showKeyboard() {
  const height = Platform.OS === 'android' ? KEYBOARD - HOME_BAR : KEYBOARD;
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }));
}
const hideKeyboard = () => act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

beforeEach(() =>
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, left: 0, right: 0, bottom: HOME_BAR }),
);
afterEach(hideKeyboard);

async function openProductForm() {
  await launchShop();
  await press('tab', 'Products');
  await tap('Add product');
}

test('Save stands on the keyboard, and goes back down with it', async () => {
  await openProductForm();
  showKeyboard();
  expect(screen.getByTestId('keyboard-space')).toHaveStyle({ height: KEYBOARD - HOME_BAR });
  hideKeyboard();
  expect(screen.queryByTestId('keyboard-space')).toBeNull();
});

test('a sheet that opens while the keyboard is up stands on it too', async () => {
  await launchShop();
  await tap('New bill');
  showKeyboard();
  const spaces = () => screen.getAllByTestId('keyboard-space', { includeHiddenElements: true });
  const underScreens = spaces().length;
  await tap('New item');
  expect(spaces()[underScreens]).toHaveStyle({ height: KEYBOARD - HOME_BAR });
});

test('a form scrolls to the field that the keyboard would cover', async () => {
  await openProductForm();
  const field = { measureLayout: (_, found) => found(16, 400, 328, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as never);
  const form = screen.UNSAFE_getAllByType(ScrollView).findLast(({ props }) => props.innerViewRef)!;
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 200 } } });
  const { y } = form.instance.scrollTo.mock.lastCall[0];
  expect([y < 400, y + 200 > 448]).toEqual([true, true]);
});

test.each([
  ['in view already', { top: 200, height: 48 }, 100],
  ['above the view', { top: 20, height: 48 }, 0],
  ['taller than the view', { top: 500, height: 400 }, 500],
])('a field that is %s', (_, field, offset) => {
  expect(offsetToShow(field, { offset: 100, height: 300 })).toBe(offset);
});
