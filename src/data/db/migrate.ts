import { AppError } from '@/domain/base/errors';
import type { Driver } from './driver';
import shipped from './migrations.json';
import { transaction } from './transaction';

export const versionOf = async (driver: Driver) =>
  Number((await driver.query('PRAGMA user_version', []))[0]?.[0]);

/**
 * If the database is due a migration, copies it aside first, in place of the copy from the last one. A
 * transaction guards against a migration that fails, and this against one that succeeds and is wrong.
 */
export async function snapshotBeforeMigrating(
  driver: Driver,
  migrations: readonly string[][] = shipped,
): Promise<void> {
  const version = await versionOf(driver);
  if (version === 0 || version >= migrations.length) return;
  // A damaged file is not migrated, and does not take the place of a good copy.
  const verdict = (await driver.query('PRAGMA quick_check(1)', []))[0]?.[0];
  if (verdict !== 'ok') throw new AppError('databaseDamaged', { cause: verdict });

  await driver.deleteSide('before-update');
  const snapshot = await driver.openSide('before-update');
  try {
    await driver.copyTo(snapshot);
  } finally {
    await Promise.allSettled([snapshot.close()]);
  }
}

/** Brings the database up to date, wholly or not at all. Its `user_version` counts the migrations it has had. */
export async function migrate(driver: Driver, migrations: readonly string[][] = shipped): Promise<void> {
  const version = await versionOf(driver);
  if (version > migrations.length) throw new AppError('databaseNewer');
  if (version === migrations.length) return;

  // With the keys on, rebuilding a table deletes its children. SQLite ignores this inside a transaction.
  await driver.execute('PRAGMA foreign_keys = OFF');
  try {
    await transaction(driver, async () => {
      await driver.execute(migrations.slice(version).flat().join('\n'));
      const orphans = await driver.query('PRAGMA foreign_key_check', []);
      if (orphans.length > 0) throw new Error(`A migration left orphans in ${orphans[0]?.[0]}`);
      await driver.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  } finally {
    await driver.execute('PRAGMA foreign_keys = ON');
  }
}
