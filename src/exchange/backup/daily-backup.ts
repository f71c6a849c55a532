// Backups in the owner's folder. A file is deleted only if the settings record that this installation wrote it.
import { changeSettings, getSettings } from '@/data/business/settings';
import type { Database, Moment, Tx } from '@/data/db/database';
import { found } from '@/data/db/statements';
import type { BackupFolder } from '@/data/schema';
import type { Folder, FolderFile, PickedFolder } from '@/domain/backup/folder';
import { clockInIndia, dayInIndia, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { partOf, type ReadableFile, type Task } from '@/domain/base/long-work';
import { openBackup } from './read-backup';
import { writeBackup, type BackupCoverage } from './write-backup';

const BACKUPS_KEPT = 7;
/** A daily backup's name, or an export's. */
const BACKUP_NAME = /^paperless.billing.backup/i;

/** What was written to an earlier folder stays there, and is no longer this installation's to delete. */
export async function setBackupFolder(tx: Tx, picked: PickedFolder): Promise<void> {
  const { backupFolder } = await getSettings(tx);
  if (backupFolder?.place === picked.place) return;
  await changeSettings(tx, { backupFolder: { ...picked, written: [], unfinished: null } });
}

export function isBackupDue({ written }: BackupFolder, today: Day): boolean {
  const last = written.at(-1);
  return !last || dayInIndia(last.at) !== today;
}

/** Older backups go only after the new one has been read back. Nothing else may change the folder's record meanwhile. */
export async function writeDailyBackup(
  database: Database,
  folder: Folder,
  moment: Moment,
  task: Task,
): Promise<void> {
  const { backupFolder, lastImport } = await database.read(getSettings);
  let record = found(backupFolder ?? undefined);
  async function note(changes: Partial<BackupFolder>, covered?: BackupCoverage) {
    record = { ...record, ...changes };
    await database.write((tx) => changeSettings(tx, { backupFolder: record, ...covered }));
  }
  async function removeUnfinished() {
    if (!record.unfinished) return;
    const left = (await folder.listZips()).find(({ name }) => name === record.unfinished);
    if (left) await folder.remove(left.id);
  }

  // One is left behind if the app is killed.
  await Promise.allSettled([removeUnfinished()]);
  const name = fileName(moment);
  await note({ unfinished: name });
  let id: string | undefined;
  let covered: BackupCoverage | undefined;
  try {
    id = await folder.add(name, async (write) => {
      covered = await writeBackup(database, write, moment.now, partOf(task, 0, 0.7));
    });
    await folder.reading(id, (file) => readBack(file, moment.now, partOf(task, 0.7, 1)));
  } catch (error) {
    await Promise.allSettled([id ? folder.remove(id) : removeUnfinished()]);
    throw error;
  }

  const present = new Set((await folder.listZips()).map((file) => file.id));
  // Android gives a failed listing as an empty one.
  const earlier = present.has(id) ? record.written.filter((file) => present.has(file.id)) : record.written;
  const written = [...earlier, { id, at: moment.now }];
  await note({ written, unfinished: null }, covered);
  // One that cannot be deleted stays in the record, and is tried again with the next backup.
  for (const old of surplus(written, lastImport?.at ?? 0)) await Promise.allSettled([folder.remove(old.id)]);
}

/** Its random ending keeps it from being the name of any other file. With a space, Android would not see a zip. */
function fileName({ now, newId }: Moment): string {
  const { hour, minute } = clockInIndia(now);
  const time = String(hour * 100 + minute).padStart(4, '0');
  return `paperless-billing-backup-${dayInIndia(now)}-${time}-${newId().slice(-6)}.zip`;
}

/** Unpacks every part and checks it against its checksum. */
async function readBack(file: ReadableFile, madeAt: number, task: Task) {
  const { contents, readRows } = await openBackup(file);
  if (Date.parse(contents.createdAt) !== madeAt) throw new AppError('backupDamaged');
  await readRows(async () => undefined, task);
}

/**
 * Each day keeps its latest, so that backing up often does not push out the week. The order is that of
 * writing, since a phone's clock can be anything. The day of an import keeps the data that it replaced too.
 */
function surplus(written: BackupFolder['written'], importedAt: number) {
  const slotOf = (at: number) => `${dayInIndia(at)} ${at < importedAt}`;
  const kept = new Map<string, string>();
  for (const { id, at } of [...written].reverse()) {
    if (kept.size < BACKUPS_KEPT && !kept.has(slotOf(at))) kept.set(slotOf(at), id);
  }
  return written.filter(({ id, at }) => kept.get(slotOf(at)) !== id);
}

export interface FoundBackup extends FolderFile {
  /** Null if only its name says that it is a backup. An import then tells why it cannot be read. */
  madeAt: number | null;
  /** Written by this installation. */
  own: boolean;
}

/** Newest first. Another's file is judged by its content, so one that was renamed is found too. */
export async function findBackups(database: Database, folder: Folder, task: Task): Promise<FoundBackup[]> {
  const { backupFolder } = await database.read(getSettings);
  const files = (await folder.listZips()).filter(({ name }) => name !== backupFolder?.unfinished);
  const backups: FoundBackup[] = [];
  for (const [index, file] of files.entries()) {
    await task.progress(index / files.length);
    const own = backupFolder?.written.find(({ id }) => id === file.id);
    const madeAt = own?.at ?? (await folder.reading(file.id, whenMade).catch(() => null));
    if (madeAt !== null || BACKUP_NAME.test(file.name)) backups.push({ ...file, madeAt, own: !!own });
  }
  return backups.sort((one, other) => (other.madeAt ?? 0) - (one.madeAt ?? 0));
}

const whenMade = async (file: ReadableFile) => Date.parse((await openBackup(file)).contents.createdAt);
