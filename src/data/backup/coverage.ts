// How much of the books the backups hold.
import { eq } from 'drizzle-orm';
import { getSettings } from '@/data/business/settings';
import type { Db } from '@/data/db/database';
import { changes } from '@/data/schema';
import type { ChangeMark } from '@/domain/backup/folder';
import { dayInIndia, type Day } from '@/domain/base/dates';
import { countChanges, countChangesNotBackedUp } from './changes';

const changeAt = (db: Db, serial: number) =>
  db.select().from(changes).where(eq(changes.serial, serial)).get();

export async function markAt(db: Db, serial: number): Promise<ChangeMark> {
  return { serial, id: (await changeAt(db, serial))?.id ?? '' };
}

/** Whether the books have every change up to the mark. A restore can take some away. */
export async function booksReach(db: Db, mark: ChangeMark | undefined): Promise<boolean> {
  return mark !== undefined && (await markAt(db, mark.serial)).id === mark.id;
}

/** Whether a change from another day than today is in no backup. */
export async function hasEarlierDayNotBackedUp(db: Db, today: Day): Promise<boolean> {
  if ((await countWorthReminding(db)) <= 0) return false;
  const oldest = await changeAt(db, ((await getSettings(db)).changesBackedUp ?? 0) + 1);
  return oldest !== undefined && dayInIndia(oldest.at) !== today;
}

/** The first change is creating the business, and that alone is worth no reminder. */
export async function countWorthReminding(db: Db): Promise<number> {
  return (await countChanges(db)) > 1 ? countChangesNotBackedUp(db) : 0;
}
