// Reading the log of changes: what a backup lacks, and what replacing the books would remove.
import { and, desc, eq, gt, ne } from 'drizzle-orm';
import { getSettings } from '@/data/business/settings';
import type { Db } from '@/data/db/database';
import { changes } from '@/data/schema';
import type { ChangeList } from '@/domain/backup/change';

const CHANGES_SHOWN = 5;

export function lastChange(db: Db) {
  return db.select().from(changes).orderBy(desc(changes.serial)).limit(1).get();
}

export const countChanges = async (db: Db): Promise<number> => (await lastChange(db))?.serial ?? 0;

/** Of all businesses. */
export async function countChangesNotBackedUp(db: Db): Promise<number> {
  return (await countChanges(db)) - ((await getSettings(db)).changesBackedUp ?? 0);
}

/** Drafts are left out. They change as they are typed, so they are compared by what they hold. */
export async function listChangesAfter(db: Db, serial: number): Promise<ChangeList> {
  const { at, act, subject, paise } = changes;
  const isAfter = and(gt(changes.serial, serial), ne(act, 'draft'));
  const newest = await db
    .select({ at, act, subject, paise })
    .from(changes)
    .where(isAfter)
    .orderBy(desc(changes.serial))
    .limit(CHANGES_SHOWN);
  return { count: await db.$count(changes, isAfter), newest };
}

/** Two sets of books agree up to some change and never again after it, so halving finds the place. */
export async function countSharedChanges(one: Db, other: Db): Promise<number> {
  const idAt = async (db: Db, serial: number) =>
    (await db.select().from(changes).where(eq(changes.serial, serial)).get())?.id;
  let [shared, most] = [0, Math.min(await countChanges(one), await countChanges(other))];
  while (shared < most) {
    const middle = Math.ceil((shared + most) / 2);
    if ((await idAt(one, middle)) === (await idAt(other, middle))) shared = middle;
    else most = middle - 1;
  }
  return shared;
}

/** The changes in `books` that none of the `others` has. */
export async function listChangesMissingFrom(others: Db[], books: Db): Promise<ChangeList> {
  let shared = 0;
  for (const other of others) shared = Math.max(shared, await countSharedChanges(books, other));
  return listChangesAfter(books, shared);
}
