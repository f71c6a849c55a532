// Whether the folder needs a new backup. That goes by the last change that its newest file holds, since a clock can
// be wrong, and two sets of books can have as many changes as each other.
import { countChanges } from '@/data/backup/changes';
import { booksReach } from '@/data/backup/coverage';
import { changeSettings, getSettings } from '@/data/business/settings';
import type { Database } from '@/data/db/database';
import type { Folder, WrittenBackup } from '@/domain/backup/folder';
import { dayInIndia } from '@/domain/base/dates';

/** `behind` lacks only what the reminder counts. `wrong` is gone, or holds other books than the owner would expect. */
export type Standing = 'current' | 'behind' | 'wrong';

export type Occasion = 'opening' | 'idle' | 'leaving' | 'asked';

/** A phone may freeze an app soon after it leaves the screen. */
const FINISHES_UNSEEN_MS = 15_000;
/** So that a large business does not spend its day, and its battery, on backups. */
const REST_PER_MS_OF_WORK = 10;

/**
 * Holds the folder's newest file against the books, and corrects what the app says of its last backup. `folder` is
 * null if it cannot be found. No file is forgotten here, so one that was only out of sight counts again later.
 */
export async function inspectFolder(database: Database, folder: Folder | null): Promise<Standing> {
  const written = (await database.read(getSettings)).backupFolder?.written ?? [];
  const gone: WrittenBackup[] = [];
  for (const file of [...written].reverse()) {
    if (await folder?.has(file.id)) break;
    gone.push(file);
  }
  const newest = written[written.length - gone.length - 1];

  return database.write(async (tx) => {
    const { lastBackupAt, changesBackedUp } = await getSettings(tx);
    const holds = (await booksReach(tx, newest?.lastChange)) ? newest!.lastChange!.serial : null;
    const claimed = changesBackedUp ?? 0;
    if (gone.some(({ at }) => at === lastBackupAt) || (holds ?? 0) > claimed) {
      await changeSettings(tx, { lastBackupAt: holds === null ? null : newest!.at, changesBackedUp: holds });
    }
    if (gone.length > 0 || holds === null || holds < claimed) return 'wrong';
    // An older file holds more of these books when the newest was written between a restore and its Undo.
    for (const { lastChange } of written) {
      if (lastChange && lastChange.serial > holds && (await booksReach(tx, lastChange))) return 'wrong';
    }
    return holds === (await countChanges(tx)) ? 'current' : 'behind';
  });
}

export function isBackupDue(
  standing: Standing,
  newest: WrittenBackup | undefined,
  occasion: Occasion,
  now: number,
): boolean {
  if (occasion === 'asked' || !newest) return true;
  const { at, tookMs = Infinity } = newest;
  if (occasion === 'leaving') return standing !== 'current' && tookMs <= FINISHES_UNSEEN_MS;
  if (standing === 'wrong' || dayInIndia(at) !== dayInIndia(now)) return true;
  return standing === 'behind' && occasion === 'idle' && Math.abs(now - at) >= tookMs * REST_PER_MS_OF_WORK;
}
