import { lastEntryIn } from './backup-compare';
import type { Db } from './database';
import { getSettings } from './settings';

/**
 * How many bills, credit notes and estimates of all companies were made since the last backup. None is ever
 * deleted, so their entries have no gaps and the count is a subtraction.
 */
export async function billsNotBackedUp(db: Db): Promise<number> {
  return (await lastEntryIn(db)) - ((await getSettings(db)).lastBackupEntry ?? 0);
}
