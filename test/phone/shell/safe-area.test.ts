import { screen } from 'expo-router/testing-library';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { launch, launchShop, sees, tap } from '../app';

// A phone with three navigation buttons, which the app draws behind.
jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 24, bottom: 48, left: 0, right: 0 });

const frame = () => screen.root.findAllByProps({ role: 'main' }).findLast(({ type }) => type === 'View');

test('the first run keeps its button above the phone’s own', async () => {
  await launch();
  await sees('Create your business');
  expect(frame()).toHaveStyle({ paddingTop: 24, paddingBottom: 48 });
});

test('a tab leaves that room to the tab bar, and a screen over it does not', async () => {
  await launchShop();
  expect(frame()).toHaveStyle({ paddingBottom: 0 });
  await tap('New bill');
  expect(frame()).toHaveStyle({ paddingBottom: 48 });
});
