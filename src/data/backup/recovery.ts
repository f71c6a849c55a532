// Rescues what can still be read from a database that is damaged or will not open. Nothing here writes to it.
import { changeSettings } from '@/data/business/settings';
import { drizzleOver, type Database } from '@/data/db/database';
import type { Driver } from '@/data/db/driver';
import { settings } from '@/data/schema';
import { copyUsedNumbers } from './last-numbers';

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
    copyPrinter(old, next),
  ]);
}

/** Apart from the other settings, since format 1 has those and no printer. */
async function copyPrinter(old: Driver, next: Database): Promise<void> {
  const kept = await drizzleOver(old).select({ printer: settings.printer }).from(settings).get();
  if (kept) await next.write((tx) => changeSettings(tx, kept));
}
