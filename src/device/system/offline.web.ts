import { fetchReaderFiles } from '@/device/ocr/reader-files.web';

/** Keeps the app's files in the browser. A new version is fetched in the background, and waits for `takeUpdate`. */
export async function keepAppOffline(): Promise<void> {
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return;
  await workers.register(`${process.env.EXPO_BASE_URL ?? ''}/service-worker.js`);
  // The app itself comes first. An update brings its own recogniser, and a request to the old worker would hold it up.
  const { installing, waiting } = await workers.ready;
  if (!installing && !waiting) await fetchReaderFiles();
}

/**
 * Changes to a new version if one is waiting. Call it at start, once this tab holds the database: it then never
 * arrives in the middle of a bill, and no other tab is running the old version.
 */
export async function takeUpdate(): Promise<void> {
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return;
  const { waiting } = (await workers.getRegistration()) ?? {};
  if (waiting && workers.controller) {
    workers.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
}

/** Without a network, the browser would put its own error page in the app's place. */
export function reloadIfOnline(): void {
  if (navigator.onLine) location.reload();
}
