// Replacing all data, and undoing that. Each ends in one copy of a whole database, which is one transaction.
import { markUsed } from '@/data/business/series';
import { changeSettings, getSettings } from '@/data/business/settings';
import { openDatabase, type Database, type Db, type Tx } from '@/data/db/database';
import type { Driver } from '@/data/db/driver';
import { versionOf } from '@/data/db/migrate';
import { isDamage } from '@/data/db/sqlite-errors';
import { businesses, series, settings } from '@/data/schema';
import type { LostBills, UsedNumber } from '@/domain/backup/restore';
import { AppError } from '@/domain/base/errors';
import type { Task } from '@/domain/base/long-work';
import { countChanges } from './changes';
import { billsMissingFrom, lastEntryIn } from './compare';

/** Settings that are about one phone at one moment. A backup neither carries nor restores them. */
const DEVICE_SETTINGS = {
  lastImport: null,
  interruptedForm: null,
  lastBackupAt: null,
  changesBackedUp: null,
  backupFolder: null,
  appLock: false,
  printer: null,
};

/** Device settings that survive a restore. */
async function settingsThatSurviveRestore(phone: Db) {
  const { backupFolder, appLock, printer, language } = await getSettings(phone);
  return { backupFolder, appLock, printer, ...(language !== null && { language }) };
}

/** Resets the device settings in a snapshot that is about to be backed up. */
export async function resetDeviceSettings(copy: Db): Promise<void> {
  await copy.update(settings).set(DEVICE_SETTINGS);
}

/** Replaces the phone's data with the checked `incoming` data, and keeps a copy of the old data for Undo. */
export function replaceAllData(
  phone: Database,
  incoming: Database,
  { used, madeAt, now }: { used: UsedNumber[]; madeAt: number; now: number },
  task: Task,
): Promise<void> {
  return phone.exclusive(async (db) => {
    const { lastImport, activeBusinessId } = await getSettings(db);
    // Two files take turns, so that the earlier import can still be undone until this one has succeeded.
    const [keptIn, earlier] =
      lastImport?.keptIn === 'kept-a' ? (['kept-b', 'kept-a'] as const) : (['kept-a', 'kept-b'] as const);
    await incoming.write(async (tx) => {
      await copyUsedNumbers(db, tx);
      for (const number of used) await markUsed(tx, number);
      const lastEntry = await lastEntryIn(tx);
      await changeSettings(tx, {
        ...DEVICE_SETTINGS,
        ...(await settingsThatSurviveRestore(db)),
        lastBackupAt: madeAt,
        changesBackedUp: await countChanges(tx),
        lastImport: {
          at: now,
          keptIn,
          replacedData: activeBusinessId !== null,
          lastEntry,
        },
      });
    });

    try {
      await task.progress(0.1);
      await db.driver.deleteSide(keptIn);
      await closeAfter(await db.driver.openSide(keptIn), (kept) => db.driver.copyTo(kept));
      await task.progress(1);
      await incoming.exclusive(({ driver }) => driver.copyTo(db.driver));
    } catch (error) {
      await Promise.allSettled([db.driver.deleteSide(keptIn)]);
      throw error;
    }
    await Promise.allSettled([db.driver.deleteSide(earlier), truncateLog(db)]);
  });
}

/** Brings back the data that the last import replaced. */
export function undoImport(phone: Database, task: Task): Promise<void> {
  return phone.exclusive(async (db) => {
    const { lastImport } = await getSettings(db);
    if (!lastImport) throw new AppError('notFound');
    await withUndoCopy(await db.driver.openSide(lastImport.keptIn), async (kept) => {
      if (!kept) throw new AppError('notFound');
      await kept.write(async (tx) => {
        await copyUsedNumbers(db, tx);
        await changeSettings(tx, {
          ...(await settingsThatSurviveRestore(db)),
          lastImport: null,
          interruptedForm: null,
        });
      });
      await task.progress(1);
      await kept.exclusive(({ driver }) => driver.copyTo(db.driver));
    });
    await Promise.allSettled([db.driver.deleteSide(lastImport.keptIn), truncateLog(db)]);
  });
}

/**
 * The bills that exist only in the copy kept for Undo. Another import replaces that copy, and so loses them for
 * good.
 */
export async function billsOnlyInUndoCopy(
  phone: Database,
  incoming: Database,
  task: Task,
): Promise<LostBills | null> {
  const { lastImport } = await phone.read(getSettings);
  if (!lastImport) return null;
  try {
    const file = await phone.read(({ driver }) => driver.openSide(lastImport.keptIn));
    return await withUndoCopy(file, async (kept) => kept && billsMissingFrom([phone, incoming], kept, task));
  } catch (failure) {
    // That copy may be damaged, which may be why it was replaced. It must not block another import.
    if (isDamage(failure)) return null;
    throw failure;
  }
}

/** Opens the data that an import replaced, and migrates it if the app was updated since. Null if it has gone. */
function withUndoCopy<T>(file: Driver, work: (kept: Database | null) => Promise<T>): Promise<T> {
  // SQLite opens a missing file as an empty database, whose version is 0.
  return closeAfter(file, async (driver) =>
    work((await versionOf(driver)) === 0 ? null : await openDatabase(driver)),
  );
}

/** Makes every number that was used in `from` count as used in `into`. */
export async function copyUsedNumbers(from: Db, into: Tx): Promise<void> {
  const [sourceBusinesses, targetBusinesses] = [
    await from.select().from(businesses),
    await into.select().from(businesses),
  ];
  const targetSeries = await into.select().from(series);
  for (const used of await from.select().from(series)) {
    await markUsed(into, used);
    // An owner with a new phone may set the business up again, and bill with it, before finding the backup.
    const recreated = sourceBusinesses.find(
      ({ id }) => id === used.businessId && !targetBusinesses.some((other) => other.id === id),
    );
    for (const { id, name, gstin } of recreated ? targetBusinesses : []) {
      const isSame =
        gstin && recreated!.gstin
          ? gstin === recreated!.gstin
          : name.toLowerCase() === recreated!.name.toLowerCase();
      const hasSeries = targetSeries.some((other) => other.businessId === id && other.name === used.name);
      if (isSame && hasSeries) await markUsed(into, { ...used, businessId: id });
    }
  }
}

/** Replacing the data goes through the write-ahead log, which would otherwise stay as large as the data. */
const truncateLog = (db: Db) => db.driver.execute('PRAGMA wal_checkpoint(TRUNCATE)');

async function closeAfter<T>(driver: Driver, work: (driver: Driver) => Promise<T>): Promise<T> {
  try {
    return await work(driver);
  } finally {
    await Promise.allSettled([driver.close()]);
  }
}
