import { Linking } from 'react-native';
import { dial } from './dialler';

test.each([
  ['9876543210', 'tel:+919876543210'],
  ['+971501234567', 'tel:+971501234567'],
  ['18001234567', 'tel:18001234567'],
])('%s is dialled as %s', async (number, link) => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  expect(await dial(number)).toBe(true);
  expect(open).toHaveBeenLastCalledWith(link);
});

test('a device that cannot call says so', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
  expect(await dial('9876543210')).toBe(false);
});
