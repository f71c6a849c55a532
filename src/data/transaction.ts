import type { Driver } from './driver';

export async function transaction<T>(driver: Driver, work: () => Promise<T>): Promise<T> {
  await driver.query('BEGIN IMMEDIATE', []);
  try {
    const result = await work();
    await driver.query('COMMIT', []);
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and says so. The first error is the one to report.
    await driver.query('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
