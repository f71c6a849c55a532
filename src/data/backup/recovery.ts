// Rescues what can still be read from a database that is damaged or will not open. Nothing here writes to it.
import { changeSettings } from '@/data/business/settings';
import { drizzleOver, openDatabase, type Database } from '@/data/db/database';
import type { Driver } from '@/data/db/driver';
import { versionOf } from '@/data/db/migrate';
import { settings } from '@/data/schema';
import { sumOf } from '@/domain/base/amounts';
import { partOf, type Task } from '@/domain/base/long-work';
import { checkConsistent } from './checks';
import { copyUsedNumbers } from './replace';
import { loadTables, readTables } from './tables';

/** The device settings in an unusable database, or undefined if they cannot be read. */
export async function rescueSettings(old: Driver | undefined) {
  const { language, appLock, backupFolder } = settings;
  const reading = old && drizzleOver(old).select({ language, appLock, backupFolder }).from(settings).get();
  return reading?.catch(() => undefined);
}

/** Copies the used bill numbers and the device settings into the new database, as far as they can be read. */
export async function copyNumbersAndSettings(old: Driver, next: Database): Promise<void> {
  const kept = await rescueSettings(old);
  // Earlier backups may be all that is left of the data. Forgetting that the app wrote them means it never deletes
  // them.
  const backupFolder = kept?.backupFolder ? { ...kept.backupFolder, written: [] } : null;
  await Promise.allSettled([
    next.write((tx) => copyUsedNumbers(drizzleOver(old), tx)),
    kept && next.write((tx) => changeSettings(tx, { ...kept, backupFolder })),
  ]);
}

/** Copies every row into `next`, whose indexes are new. It fails unless all can be read and pass a backup's checks. */
export function rebuild(old: Driver, next: Database, task: Task): Promise<void> {
  return next.withScratch(async (scratch) => {
    const tables = await readTables(old);
    const total = sumOf(tables, ({ count }) => count);
    let done = 0;
    await loadTables(scratch, { schema: await versionOf(old), tables }, async (add) => {
      for (const { name, nextPage } of tables) {
        for (let rows = await nextPage(); rows.length > 0; rows = await nextPage()) {
          await add(name, rows);
          await task.progress((0.8 * (done += rows.length)) / total);
        }
      }
    });
    const rebuilt = await openDatabase(scratch);
    await rebuilt.read((db) => checkConsistent(db, partOf(task, 0.8, 1)));
    // The data that Undo import would bring back belongs to the old database file, so Undo is no longer offered.
    await rebuilt.write((tx) => changeSettings(tx, { lastImport: null }));
    await task.progress(1);
    await next.exclusive(({ driver }) => scratch.copyTo(driver));
  });
}
