// Whether the browser may clear the books, and installing the app, after which most browsers keep them.
import { useSyncExternalStore } from 'react';
import type { BrowserChoices, BrowserStorage } from './browser-storage-types';

const CHOICES = 'paperless-billing-choices';

let state: BrowserStorage = { clearable: false, install: null };
let installOffer: (Event & { prompt(): Promise<unknown> }) | undefined;
const listeners = new Set<() => void>();

function update(changes: Partial<BrowserStorage>) {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useBrowserStorage = (): BrowserStorage => useSyncExternalStore(subscribe, () => state);

/** Call it as the page loads: a browser offers to install only once, and early. */
export function watchBrowserStorage(): void {
  addEventListener('beforeinstallprompt', (offer) => {
    // The browser's own banner could come in the middle of a bill.
    offer.preventDefault();
    installOffer = offer as typeof installOffer;
    update({ install: 'prompt' });
  });
  addEventListener('appinstalled', () => {
    update({ install: null });
    askToKeepStorage();
  });
  // Only Apple's browsers have `standalone`, and a Mac has no touch screen.
  const onIphone = 'standalone' in navigator && !navigator.standalone && navigator.maxTouchPoints > 0;
  if (onIphone) update({ install: 'homeScreen' });
  readStorage().catch(console.warn);
}

/** Fails where the browser gives no storage at all, which opening the database reports. */
async function readStorage() {
  const kept = await navigator.storage.persisted();
  update({ ...storedChoices(), clearable: !kept });
}

const storedChoices = () => JSON.parse(localStorage.getItem(CHOICES) ?? '{}') as BrowserChoices;

export function rememberChoice(choice: BrowserChoices): void {
  update(choice);
  localStorage.setItem(CHOICES, JSON.stringify({ ...storedChoices(), ...choice }));
}

/** It does not wait for the answer, since Firefox puts the question to the owner. */
export function askToKeepStorage(): void {
  navigator.storage.persist().then((kept) => update({ clearable: !kept }), console.warn);
}

/** Call it straight from a tap. An offer can be shown once; a browser that is refused makes a new one. */
export async function promptToInstall(): Promise<void> {
  update({ install: null });
  await installOffer?.prompt();
  askToKeepStorage();
}

/** Hears every tap and click without taking part in it. Returns what ends that. */
export function onEveryTap(listener: () => void): () => void {
  addEventListener('click', listener, true);
  return () => removeEventListener('click', listener, true);
}
