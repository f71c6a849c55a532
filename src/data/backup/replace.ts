// Replacing all data, and undoing that. Each ends in one copy of a whole database, which is one transaction.
import { changeSettings, getSettings, type Settings } from '@/data/business/settings';
import type { Database, Db, Tx } from '@/data/db/database';
import type { SideFile } from '@/data/db/driver';
import { settings, type KeptCopy } from '@/data/schema';
import { dayInIndia } from '@/domain/base/dates';
import type { Task } from '@/domain/base/long-work';
import { countChanges, countSharedChanges, listChangesAfter } from './changes';
import {
  copyToSide,
  filesNotIn,
  planReplacing,
  readerOf,
  takeCopy,
  withCopies,
  type Plan,
} from './kept-copies';
import { copyUsedNumbers, forgetAnswers, listBilledElsewhere, openLastNumberQuestion } from './last-numbers';

/** Settings that are about one phone at one moment. A backup neither carries nor restores them. */
const DEVICE_SETTINGS = {
  lastImport: null,
  keptCopies: [],
  interruptedForm: null,
  shelfCounts: null,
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

export function planImport(phone: Database, incoming: Database): Promise<Plan> {
  return phone.exclusive((db) =>
    withCopies(db, async (earlier) => planReplacing(db, await readerOf(incoming), earlier, 'import')),
  );
}

/** Replaces the phone's data with the checked `incoming` backup, as the owner was told in the `plan`. */
export function importAllData(
  phone: Database,
  incoming: Database,
  { plan, madeAt, now }: { plan: Plan; madeAt: number; now: number },
  task: Task,
): Promise<void> {
  return phone.exclusive(async (db) => {
    async function prepare(tx: Tx) {
      const billedElsewhere = await listBilledElsewhere(db, tx);
      await copyUsedNumbers(db, tx);
      for (const id of billedElsewhere)
        await openLastNumberQuestion(tx, id, { from: dayInIndia(madeAt), to: dayInIndia(now) });

      const { lastBackupAt } = await getSettings(db);
      const isNewest =
        lastBackupAt === null || madeAt === lastBackupAt || (madeAt > lastBackupAt && madeAt <= now);
      return {
        ...(isNewest
          ? { lastBackupAt: madeAt, changesBackedUp: await countChanges(tx) }
          : await coverageOf(tx, db)),
        lastImport: { at: now, madeAt, replacedData: plan.setsAside },
      };
    }
    await replace(db, incoming, { plan, by: 'import', now, prepare }, task);
    await tidyUp(db);
  });
}

/** What bringing back the data that was set aside in `file` would remove. */
export function planBringBack(phone: Database, file: SideFile): Promise<Plan> {
  return phone.exclusive((db) =>
    withCopies(db, async (copies) => {
      const { taken, rest } = takeCopy(copies, file);
      return planReplacing(db, await readerOf(taken.database), rest, 'undo');
    }),
  );
}

/** Brings back data that was set aside. For the newest copy, that undoes the import which replaced it. */
export function bringBack(
  phone: Database,
  { file, plan, now }: { file: SideFile; plan: Plan; now: number },
  task: Task,
): Promise<void> {
  return phone.exclusive(async (db) => {
    async function prepare(tx: Tx) {
      await forgetAnswers(tx);
      await copyUsedNumbers(db, tx);

      const [own, { lastBackupAt, lastImport, keptCopies }] = [await getSettings(tx), await getSettings(db)];
      // The file of an import that is undone is no backup of these books.
      const undoesLastBackup =
        lastImport?.replacedData && lastImport.madeAt === lastBackupAt && keptCopies[0]?.file === file;
      return undoesLastBackup || own.lastBackupAt === lastBackupAt
        ? { lastBackupAt: own.lastBackupAt, changesBackedUp: own.changesBackedUp }
        : coverageOf(tx, db);
    }
    await withCopies(db, (copies) =>
      replace(db, takeCopy(copies, file).taken.database, { plan, by: 'undo', now, prepare }, task),
    );
    await tidyUp(db);
  });
}

/**
 * How much of the `incoming` books the phone's last backup holds, when it was made of other books. Never all: it has
 * changes that these lack, or lacks some of theirs, so a new backup is needed either way.
 */
async function coverageOf(incoming: Db, phone: Db) {
  const { lastBackupAt, changesBackedUp } = await getSettings(phone);
  const held = Math.min(changesBackedUp ?? 0, await countSharedChanges(incoming, phone));
  return { lastBackupAt, changesBackedUp: Math.min(held, (await countChanges(incoming)) - 1) };
}

interface Replacing {
  plan: Plan;
  by: KeptCopy['by'];
  now: number;
  /** Fits the incoming data to this phone, and gives the settings that this way of replacing needs. */
  prepare(tx: Tx): Promise<Partial<Settings>>;
}

/** Until the last copy, the phone's data and every file that its settings list are whole. So a kill loses nothing. */
async function replace(phone: Db, incoming: Database, { plan, by, now, prepare }: Replacing, task: Task) {
  const file = filesNotIn((await getSettings(phone)).keptCopies)[0]!;
  const [last] = (await listChangesAfter(phone, 0)).newest;
  const lastChange = last ? { act: last.act, subject: last.subject, paise: last.paise } : null;
  const keptCopies = plan.setsAside ? [{ file, at: now, by, lastChange }, ...plan.staying] : plan.staying;
  try {
    await task.progress(0.1);
    if (plan.setsAside) await copyToSide(phone.driver, phone.driver, file);
    await incoming.write(async (tx) =>
      changeSettings(tx, {
        ...DEVICE_SETTINGS,
        ...(await settingsThatSurviveRestore(phone)),
        ...(await prepare(tx)),
        keptCopies,
      }),
    );
    await task.progress(1);
    await incoming.exclusive(({ driver }) => driver.copyTo(phone.driver));
  } catch (error) {
    await Promise.allSettled([phone.driver.deleteSide(file)]);
    throw error;
  }
}

/** The data has been replaced, so a failure here is no failure of that. The next replacing tries again. */
async function tidyUp(phone: Db): Promise<void> {
  async function deleteUnlisted() {
    for (const file of filesNotIn((await getSettings(phone)).keptCopies)) await phone.driver.deleteSide(file);
  }
  await Promise.allSettled([deleteUnlisted()]);
  // Replacing goes through the write-ahead log, which would otherwise stay as large as the data.
  await Promise.allSettled([phone.driver.execute('PRAGMA wal_checkpoint(TRUNCATE)')]);
}
