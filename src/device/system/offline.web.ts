/**
 * Keeps the app's files in the browser. A new version is fetched in the background and waits for the next start,
 * so it never arrives in the middle of a bill. Call it at start, once this tab holds the database: no other
 * tab is then running the old version.
 */
export async function keepAppOffline(): Promise<void> {
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return;
  const { waiting } = (await workers.getRegistration()) ?? {};
  if (waiting && workers.controller) {
    workers.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await workers.register(`${process.env.EXPO_BASE_URL ?? ''}/service-worker.js`);
}
