// Takes the data that imports had set aside beside an unusable database over to the one that replaces it.
import { changeSettings, getSettings } from '@/data/business/settings';
import { drizzleOver, type Database } from '@/data/db/database';
import { KEPT_FILES, type Driver, type SideFile, type SideFiles } from '@/data/db/driver';
import { versionOf } from '@/data/db/migrate';
import { settings, type KeptCopy } from '@/data/schema';
import { COPIES_KEPT, copyToSide, filesNotIn } from './kept-copies';

/** When each copy that could not be taken along was set aside. Null if not even that can be read. */
export type LeftBehind = (number | null)[];

/**
 * Adds the copies of `old` to those that `next` has. `old` is only its side files if the database itself would not
 * open. It can be tried again once there is more room, and then takes only what is still missing.
 */
export async function copyKeptCopies(old: Driver | SideFiles, next: Database): Promise<LeftBehind> {
  const listed = 'query' in old ? await listedIn(old) : undefined;
  const { copies, left } = listed ? { copies: listed, left: [] } : await lookFor(old);
  const unmatched = [...(await next.read(getSettings)).keptCopies];
  for (const copy of copies) {
    const taken = unmatched.findIndex(({ at, by }) => at === copy.at && by === copy.by);
    if (taken >= 0) unmatched.splice(taken, 1);
    else if (!(await takeAlong(old, next, copy))) left.push(copy.at);
  }
  return left;
}

/** Undefined if the settings are damaged, or are of format 1, which had no such list. */
async function listedIn(old: Driver): Promise<KeptCopy[] | undefined> {
  const reading = drizzleOver(old).select({ copies: settings.keptCopies }).from(settings).get();
  return (await reading.catch(() => undefined))?.copies;
}

/** Newest first. A copy that no list describes is dated by its own last change. */
async function lookFor(old: SideFiles): Promise<{ copies: KeptCopy[]; left: LeftBehind }> {
  const [copies, left]: [KeptCopy[], LeftBehind] = [[], []];
  for (const file of KEPT_FILES) {
    await ifPresent(old, file, async (side) => {
      copies.push({ file, at: await lastChangedAt(side), by: 'import', lastChange: null });
    }).catch(() => left.push(null));
  }
  return { copies: copies.sort((one, other) => other.at - one.at), left };
}

/** Format 1 kept no log of changes. */
async function lastChangedAt(side: Driver): Promise<number> {
  const query =
    (await versionOf(side)) === 1
      ? 'select max(issuedAt) from bills'
      : 'select at from changes order by serial desc limit 1';
  return Number((await side.query(query, []))[0]?.[0] ?? 0);
}

/** False if it is left behind. It goes into a file that `next` does not list, so that no other copy is written over. */
async function takeAlong(old: SideFiles, next: Database, copy: KeptCopy): Promise<boolean> {
  const { keptCopies } = await next.read(getSettings);
  if (keptCopies.length >= COPIES_KEPT) return false;
  const file = filesNotIn(keptCopies)[0]!;
  try {
    await ifPresent(old, copy.file, async (source) => {
      await next.exclusive(({ driver }) => copyToSide(source, driver, file));
      await next.write((tx) => changeSettings(tx, { keptCopies: [...keptCopies, { ...copy, file }] }));
    });
    return true;
  } catch {
    // Half a copy would only take room from the books.
    await Promise.allSettled([next.exclusive(({ driver }) => driver.deleteSide(file))]);
    return false;
  }
}

async function ifPresent(
  old: SideFiles,
  file: SideFile,
  work: (side: Driver) => Promise<void>,
): Promise<void> {
  const side = await old.openSide(file);
  try {
    if ((await versionOf(side)) > 0) return await work(side);
  } finally {
    await Promise.allSettled([side.close()]);
  }
  // Opening it made an empty one.
  await Promise.allSettled([old.deleteSide(file)]);
}
