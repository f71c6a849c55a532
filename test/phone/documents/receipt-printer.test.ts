// @ios, since its pictures and its Bluetooth differ.
import { act, screen } from '@testing-library/react-native';
import { EARBUDS, PRINTER } from '@test/fakes/bluetooth';
import { phone } from '@test/fakes/phone';
import { printedSlips, qrOn, widthsOf } from '@test/support/escpos';
import { button, launchShop, misses, press, sees, tap, until } from '../app';

const slips = () => printedSlips(phone.printer.received);
const printed = (count: number) => until(() => expect(slips()).toHaveLength(count));

test('a printer is set up once, prints each sale, and never holds up the counter', async () => {
  await launchShop();
  await press('tab', /Settings/);
  await press('switch', 'Counter mode');

  await tap('Receipt printer');
  await button('Find Bluetooth printer');
  expect(phone.bluetooth.prompts).toBe(0);
  await tap('Find Bluetooth printer', EARBUDS.name);
  await sees(/cannot print to that device/);
  await tap(PRINTER.name);
  await press('radio', '80 mm');
  await until(() => screen.getByRole('radio', { name: '80 mm', checked: true }));
  await tap('Print test slip');
  await printed(1);
  expect([widthsOf(slips()[0]), qrOn(slips()[0])]).toEqual([[576], 'Your printer is ready']);
  expect(slips()[0][0]).toBe('1'.repeat(576));
  await press('switch', 'Print every bill');
  await tap('Close');
  await sees('MPT-II · 80 mm');

  phone.printer.on = false;
  await press('tab', /Bills/);
  await tap('New bill', 'Add Masala Tea', 'Cash');
  await sees('TC-0001', 'Printing…');
  await tap('Add Masala Tea', 'Cash');
  await sees('TC-0002', 'Printing…');
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await sees('Not printed: TC-0001, TC-0002. The printer is off or too far away.');
  await misses('Printing…');

  // Only what is asked for again is printed, and a slip that breaks off does not spoil the next.
  Object.assign(phone.printer, { on: true, outOfRangeAt: phone.printer.received.length + 1000 });
  await tap('Dismiss', 'Try again');
  await sees('Not printed: TC-0002. The printer is off or too far away.');
  phone.printer.outOfRangeAt = Infinity;
  await tap('Dismiss', 'Try again');
  await printed(2);
  await button('Print');
  await until(() => expect(phone.bluetooth).toMatchObject({ prompts: 1, connected: null, scanning: false }));
});
