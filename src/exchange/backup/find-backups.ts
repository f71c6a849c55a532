import { getSettings } from '@/data/business/settings';
import type { Database } from '@/data/db/database';
import type { Folder, FolderFile } from '@/domain/backup/folder';
import { dayInIndia } from '@/domain/base/dates';
import type { ReadableFile, Task } from '@/domain/base/long-work';
import { openBackup } from './read-backup';

/** A daily backup's name, or an export's. */
const BACKUP_NAME = /^paperless.billing.backup/i;

export interface FoundBackup extends FolderFile {
  /** Null for an unreadable file that is named like a backup. Importing it then tells the owner what is wrong. */
  madeAt: number | null;
  /** Written by this installation. */
  own: boolean;
  /** Its date has not come yet, so a clock is or was wrong. */
  postdated: boolean;
}

type Other = FoundBackup & { changes: number };

/**
 * The backups in a folder, newest first: this installation's in the order of writing, and then the others. Those are
 * opened, so renamed ones are found.
 */
export async function findBackups(
  database: Database,
  folder: Folder,
  now: number,
  task: Task,
): Promise<FoundBackup[]> {
  const { written = [], unfinished } = (await database.read(getSettings)).backupFolder ?? {};
  const files = (await folder.listZips()).filter(({ name }) => name !== unfinished);
  const dated = (madeAt: number | null) => ({
    madeAt,
    postdated: madeAt !== null && dayInIndia(madeAt) > dayInIndia(now),
  });
  const own = [...written]
    .reverse()
    .flatMap(({ id, at }) =>
      files.filter((file) => file.id === id).map((file) => ({ ...file, ...dated(at), own: true })),
    );
  const others: Other[] = [];
  for (const [index, file] of files.entries()) {
    await task.progress(index / files.length);
    if (own.some(({ id }) => id === file.id)) continue;
    const { madeAt, changes } = await folder.reading(file.id, summarise).catch(() => UNREADABLE);
    if (madeAt !== null || BACKUP_NAME.test(file.name))
      others.push({ ...file, ...dated(madeAt), own: false, changes });
  }
  // Stopping makes a file look unreadable, so it must not end in a list.
  await task.progress(1);
  return [...own, ...newestFirst(others)];
}

const UNREADABLE = { madeAt: null, changes: 0 };

async function summarise(file: ReadableFile) {
  const { createdAt, tables } = (await openBackup(file)).contents;
  return { madeAt: Date.parse(createdAt), changes: tables.find(({ name }) => name === 'changes')?.rows ?? 0 };
}

/** A postdated backup counts as made just after the latest one that has fewer changes. */
function newestFirst(backups: Other[]): Other[] {
  function rank({ madeAt, postdated, changes }: Other) {
    if (!postdated) return madeAt ?? 0;
    const before = backups.filter((other) => !other.postdated && other.changes < changes);
    return Math.max(0, ...before.map((other) => other.madeAt ?? 0)) + 1;
  }
  return [...backups].sort((one, other) => rank(other) - rank(one) || other.changes - one.changes);
}
