import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { openDriver } from '@/device/sqlite/database';
import { phone } from '@test/fakes/phone';
import { eraseDatabases } from '@test/fakes/sqlite';
import { TestShop } from '@test/support/shop';

// The app as its owner uses it: by the names of its controls.

/** Counted on the fake clock, so a slow machine does not use it up. */
const PATIENCE = { timeout: 2500 };

/** Lets reads, writes and navigation that are under way finish. */
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

export const button = (name: string | RegExp) => screen.findByRole('button', { name }, PATIENCE);
export const until = (check: () => void) => waitFor(check, PATIENCE);

export async function press(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }, PATIENCE));
  await settle();
}

export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) await press('button', name);
}

export async function type(fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    fireEvent.changeText(await screen.findByLabelText(name, {}, PATIENCE), text);
    await settle();
  }
}

export async function sees(...texts: (string | RegExp)[]) {
  for (const text of texts) await screen.findAllByText(text, {}, PATIENCE);
}

export const misses = (text: string | RegExp) =>
  until(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function launch() {
  renderRouter('src/app');
  await settle();
}

/** As after Android has killed the app: only the database is left. */
export async function relaunch() {
  screen.unmount();
  await launch();
}

export async function clearAppData() {
  screen.unmount();
  eraseDatabases();
  await launch();
}

/** Tea Corner with Masala Tea at ₹15 and 5%, and that many bills, on its Bills tab. */
export async function launchShop(bills = 0) {
  const shop = await TestShop.open({}, await openDriver({ onWaiting() {} }));
  shop.now = Date.now();
  shop.language = phone.languages[0];
  await shop.addProduct();
  for (let count = 0; count < bills; count++) await shop.bill({ customerPhone: '9876543210' });
  await launch();
  await sees('Tea Corner');
  return shop;
}

export async function addNewItem(name: string, price: string, gst: string) {
  await tap('New item');
  await type({ Name: name, Price: price });
  await press('radio', gst);
  await tap('Add to bill');
}
