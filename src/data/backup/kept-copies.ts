// Data that an import or an Undo replaced. Each copy is a whole database, in a file beside the business's own.
import { changeSettings, getSettings } from '@/data/business/settings';
import { openDatabase, type Database, type Db } from '@/data/db/database';
import { KEPT_FILES, type Driver, type SideFile } from '@/data/db/driver';
import { versionOf } from '@/data/db/migrate';
import { isDamage } from '@/data/db/sqlite-errors';
import type { KeptCopy } from '@/data/schema';
import type { ChangeList } from '@/domain/backup/change';
import type { Losses } from '@/domain/backup/restore';
import { AppError } from '@/domain/base/errors';
import { listMissingFrom } from './compare';

export const COPIES_KEPT = KEPT_FILES.length - 1;

export interface OpenCopy {
  copy: KeptCopy;
  database: Database;
}

/** What replacing the data will do to the copies. */
export interface Plan extends Losses {
  /** Whether the phone's data is set aside. */
  setsAside: boolean;
  /** The earlier copies that stay. */
  staying: KeptCopy[];
}

/** The listed copies. One that is damaged, missing or from a newer app is `unreadable`, and blocks nothing. */
export interface Copies {
  open: OpenCopy[];
  unreadable: KeptCopy[];
}

/** Opens the copies until `work` ends. */
export async function withCopies<T>(phone: Db, work: (copies: Copies) => Promise<T>): Promise<T> {
  const [drivers, open]: [Driver[], OpenCopy[]] = [[], []];
  const { keptCopies } = await getSettings(phone);
  try {
    for (const copy of keptCopies) {
      try {
        const driver = await phone.driver.openSide(copy.file);
        drivers.push(driver);
        // Opening migrates it, if the app was updated since.
        if (await isWhole(driver)) open.push({ copy, database: await openDatabase(driver) });
      } catch (failure) {
        const isNewer = failure instanceof AppError && failure.code === 'databaseNewer';
        if (!isDamage(failure) && !isNewer) throw failure;
      }
    }
    const unreadable = keptCopies.filter((listed) => !open.some(({ copy }) => copy === listed));
    return await work({ open, unreadable });
  } finally {
    await Promise.allSettled(drivers.map((driver) => driver.close()));
  }
}

/** SQLite opens a missing file as an empty database, whose version is 0. */
async function isWhole(driver: Driver): Promise<boolean> {
  return (await versionOf(driver)) > 0 && (await driver.query('PRAGMA quick_check(1)', []))[0]?.[0] === 'ok';
}

/** Takes one of the open copies out from the rest. */
export function takeCopy({ open, unreadable }: Copies, file: SideFile) {
  const taken = open.find(({ copy }) => copy.file === file);
  if (!taken) throw new AppError('copyUnreadable');
  return { taken, rest: { open: open.filter((other) => other !== taken), unreadable } };
}

/** Nothing else uses a copy, or a backup being restored, so reading it needs no turn in its queue. */
export const readerOf = (database: Database): Promise<Db> => database.read(async (db) => db);

async function listOnlyIn({ database }: OpenCopy, books: Db[], copies: OpenCopy[]): Promise<ChangeList> {
  const others = await Promise.all(copies.map((other) => readerOf(other.database)));
  return listMissingFrom([...books, ...others], await readerOf(database));
}

/**
 * An earlier copy goes if it holds nothing of its own. If there are still too many, one goes and is named: the oldest
 * that cannot be read, or else the oldest. Until then an unreadable one stays, since an update may read it again.
 */
export async function planReplacing(
  phone: Db,
  incoming: Db,
  earlier: Copies,
  by: KeptCopy['by'],
): Promise<Plan> {
  const { activeBusinessId, keptCopies } = await getSettings(phone);
  const hasData = activeBusinessId !== null;
  const removed = hasData ? await listMissingFrom([incoming], phone) : { count: 0, newest: [] };
  // An import can be undone even if it removes nothing, since what it adds may be unwanted.
  const setsAside = hasData && (by === 'import' || removed.count > 0);
  const books = setsAside ? [incoming, phone] : [incoming];

  let { open: staying, unreadable } = earlier;
  const without = (one: OpenCopy) => staying.filter((other) => other !== one);
  for (const one of [...earlier.open].reverse()) {
    // Format 1 left no trace of some changes, so what it set aside may hold more than its log says.
    if (one.copy.lastChange && (await listOnlyIn(one, books, without(one))).count === 0)
      staying = without(one);
  }
  let forGood: Plan['forGood'] = null;
  const isFull = setsAside && staying.length + unreadable.length >= COPIES_KEPT;
  if (isFull && unreadable.length > 0) {
    forGood = { setAsideAt: unreadable.at(-1)!.at, changes: null };
    unreadable = unreadable.slice(0, -1);
  } else if (isFull) {
    const oldest = staying.at(-1)!;
    staying = without(oldest);
    forGood = { setAsideAt: oldest.copy.at, changes: await listOnlyIn(oldest, books, staying) };
  }
  const files = [...staying.map(({ copy }) => copy), ...unreadable].map(({ file }) => file);
  return { removed, forGood, setsAside, staying: keptCopies.filter(({ file }) => files.includes(file)) };
}

/** What deleting the copy would lose for good. Null if it cannot be read. */
export function listOnlyInCopy(phone: Database, file: SideFile): Promise<ChangeList | null> {
  return phone.exclusive((db) =>
    withCopies(db, async (copies) => {
      if (!copies.open.some(({ copy }) => copy.file === file)) return null;
      const { taken, rest } = takeCopy(copies, file);
      return listOnlyIn(taken, [db], rest.open);
    }),
  );
}

export async function deleteCopy(phone: Database, file: SideFile): Promise<void> {
  // The file goes first, since a full phone may need its room to change the settings.
  await phone.exclusive(({ driver }) => driver.deleteSide(file));
  await phone.write(async (tx) => {
    const { keptCopies } = await getSettings(tx);
    await changeSettings(tx, { keptCopies: keptCopies.filter((copy) => copy.file !== file) });
  });
}

export const filesNotIn = (copies: KeptCopy[]): SideFile[] =>
  KEPT_FILES.filter((name) => !copies.some(({ file }) => file === name));

/** Makes the side file of `owner` a copy of `source`, in place of whatever a killed attempt left there. */
export async function copyToSide(source: Driver, owner: Driver, file: SideFile): Promise<void> {
  await owner.deleteSide(file);
  const side = await owner.openSide(file);
  try {
    await source.copyTo(side);
  } finally {
    await Promise.allSettled([side.close()]);
  }
}
