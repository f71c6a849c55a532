import { getSettings } from '@/data/business/settings';
import type { Db } from '@/data/db/database';
import { lastEntryIn } from './compare';

/**
 * How many bills, credit notes and estimates of all businesses were made since the last backup. None is ever
 * deleted, so their entries have no gaps and the count is a subtraction.
 */
export async function billsNotBackedUp(db: Db): Promise<number> {
  return (await lastEntryIn(db)) - ((await getSettings(db)).lastBackupEntry ?? 0);
}
