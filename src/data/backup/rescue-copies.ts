// Takes the data that imports had set aside beside an unusable database over to the one that replaces it.
import { changeSettings } from '@/data/business/settings';
import { drizzleOver, openDatabase, type Database } from '@/data/db/database';
import { KEPT_FILES, type Driver, type SideFile } from '@/data/db/driver';
import { versionOf } from '@/data/db/migrate';
import { settings, type KeptCopy } from '@/data/schema';
import { lastChange } from './changes';
import { COPIES_KEPT, copyToSide } from './kept-copies';

/** Resolves to how many copies could not be taken along. It can be tried again, once there is more room. */
export async function copyKeptCopies(old: Driver, next: Database): Promise<number> {
  const listed = await listedIn(old);
  const copied: KeptCopy[] = [];
  let failed = 0;
  for (const file of listed?.map((copy) => copy.file) ?? KEPT_FILES) {
    try {
      if (await copyFile(old, next, file))
        copied.push(listed?.find((copy) => copy.file === file) ?? (await describe(next, file)));
    } catch {
      failed++;
      // Half a copy would only take room from the books.
      await Promise.allSettled([next.exclusive(({ driver }) => driver.deleteSide(file))]);
    }
  }
  const keptCopies = listed ? copied : [...copied].sort((a, b) => b.at - a.at).slice(0, COPIES_KEPT);
  const [stored] = await Promise.allSettled([next.write((tx) => changeSettings(tx, { keptCopies }))]);
  return failed + copied.length - (stored.status === 'fulfilled' ? keptCopies.length : 0);
}

/** Undefined if the settings are damaged, or are of format 1, which had no such list. */
async function listedIn(old: Driver): Promise<KeptCopy[] | undefined> {
  const reading = drizzleOver(old).select({ copies: settings.keptCopies }).from(settings).get();
  return (await reading.catch(() => undefined))?.copies;
}

/** False if there is no such file. */
async function copyFile(old: Driver, next: Database, file: SideFile): Promise<boolean> {
  const source = await old.openSide(file);
  try {
    if ((await versionOf(source)) > 0) {
      await next.exclusive(({ driver }) => copyToSide(source, driver, file));
      return true;
    }
  } finally {
    await source.close();
  }
  // Opening it made an empty one.
  await old.deleteSide(file);
  return false;
}

/** A copy that no list describes is dated by its own last change. */
function describe(next: Database, file: SideFile): Promise<KeptCopy> {
  return next.exclusive(async ({ driver }) => {
    const side = await driver.openSide(file);
    try {
      const last = await (await openDatabase(side)).read(lastChange);
      return { file, at: last?.at ?? 0, by: 'import', lastChange: null };
    } finally {
      await side.close();
    }
  });
}
