import type { Driver } from './driver';

/** Connections whose ROLLBACK failed, and which may still show half a write. */
const unfinished = new WeakSet<Driver>();

export async function transaction<T>(driver: Driver, work: () => Promise<T>): Promise<T> {
  try {
    await driver.query('BEGIN IMMEDIATE', []);
    const result = await work();
    await driver.query('COMMIT', []);
    return result;
  } catch (error) {
    unfinished.add(driver);
    // The first error is the one to report.
    await Promise.allSettled([finishRollback(driver)]);
    throw error;
  }
}

/** Rejects for as long as a failed transaction cannot be undone. */
export async function finishRollback(driver: Driver): Promise<void> {
  if (!unfinished.has(driver)) return;
  await driver.query('ROLLBACK', []).catch((error: unknown) => {
    // After a full disk SQLite has rolled back already, and says so.
    if (!String(error).includes('no transaction is active')) throw error;
  });
  unfinished.delete(driver);
}
