// How much of the books the backups hold.
import type { Db } from '@/data/db/database';
import { countChanges, countChangesNotBackedUp } from './changes';

/** The first change is creating the business, and that alone is worth no reminder. */
export async function countWorthReminding(db: Db): Promise<number> {
  return (await countChanges(db)) > 1 ? countChangesNotBackedUp(db) : 0;
}
