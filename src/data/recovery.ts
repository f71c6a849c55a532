import { carryNumbers } from './backup-replace';
import { drizzleOver, type Database } from './database';
import type { Driver } from './driver';
import { settings } from './schema';

/** Tells `next` which numbers an unusable database gave out, if that can be read. An import goes on after them. */
export async function rescueNumbers(old: Driver | undefined, next: Database): Promise<void> {
  if (old) await Promise.allSettled([next.write((tx) => carryNumbers(drizzleOver(old), tx))]);
}

/** The language that the owner chose, if an unusable database can still tell. */
export async function rescueLanguage(old: Driver | undefined): Promise<string | null> {
  const reading = old && drizzleOver(old).select({ language: settings.language }).from(settings).get();
  return (await reading?.catch(() => undefined))?.language ?? null;
}
