import { max } from 'drizzle-orm';
import type { Db } from './database';
import { bills } from './schema';
import { getSettings } from './settings';

/**
 * How many bills, credit notes and estimates of all companies were made since the last backup. None is ever
 * deleted, so their entries have no gaps and the count is a subtraction.
 */
export async function billsNotBackedUp(db: Db): Promise<number> {
  const last = await db
    .select({ entry: max(bills.entry) })
    .from(bills)
    .get();
  return (last?.entry ?? 0) - ((await getSettings(db)).lastBackupEntry ?? 0);
}
