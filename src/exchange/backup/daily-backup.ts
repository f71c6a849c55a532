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

/** Backups in an earlier folder stay there, and the app never deletes them afterwards. */
export async function setBackupFolder(tx: Tx, picked: PickedFolder): Promise<void> {
  const { backupFolder } = await getSettings(tx);
  if (backupFolder?.place === picked.place) return;
  await changeSettings(tx, { backupFolder: { ...picked, written: [], unfinished: null } });
}

export function isBackupDue({ written }: BackupFolder, today: Day): boolean {
  const last = written.at(-1);
  return !last || dayInIndia(last.at) !== today;
}

/**
 * Writes a backup, and deletes older ones only once it has been read back. Nothing else may change the
 * `backupFolder` setting meanwhile.
 */
export async function writeDailyBackup(
  database: Database,
  folder: Folder,
  moment: Moment,
  task: Task,
): Promise<void> {
  const { backupFolder, lastImport } = await database.read(getSettings);
  let record = found(backupFolder ?? undefined);
  async function updateRecord(changes: Partial<BackupFolder>, coverage?: BackupCoverage) {
    record = { ...record, ...changes };
    await database.write((tx) => changeSettings(tx, { backupFolder: record, ...coverage }));
  }
  async function removeUnfinished() {
    if (!record.unfinished) return;
    const left = (await folder.listZips()).find(({ name }) => name === record.unfinished);
    if (left) await folder.remove(left.id);
  }

  // An unfinished backup is left behind if the app was killed while writing it.
  await Promise.allSettled([removeUnfinished()]);
  const name = fileName(moment);
  await updateRecord({ unfinished: name });
  let id: string | undefined;
  let coverage: BackupCoverage | undefined;
  try {
    id = await folder.add(name, async (write) => {
      coverage = await writeBackup(database, write, moment.now, partOf(task, 0, 0.7));
    });
    await folder.reading(id, (file) => verifyBackup(file, moment.now, partOf(task, 0.7, 1)));
  } catch (error) {
    await Promise.allSettled([id ? folder.remove(id) : removeUnfinished()]);
    throw error;
  }

  const present = new Set((await folder.listZips()).map((file) => file.id));
  // Android reports a failed listing as an empty one, so the listing is trusted only if it has the new file.
  const earlier = present.has(id) ? record.written.filter((file) => present.has(file.id)) : record.written;
  const written = [...earlier, { id, at: moment.now }];
  await updateRecord({ written, unfinished: null }, coverage);
  // A backup that cannot be deleted stays on record, and is tried again after the next backup.
  for (const old of backupsToDelete(written, lastImport?.at ?? 0))
    await Promise.allSettled([folder.remove(old.id)]);
}

/** The random ending keeps the name unique. It has no spaces, with which Android would not recognise a zip. */
function fileName({ now, newId }: Moment): string {
  const { hour, minute } = clockInIndia(now);
  const time = String(hour * 100 + minute).padStart(4, '0');
  return `paperless-billing-backup-${dayInIndia(now)}-${time}-${newId().slice(-6)}.zip`;
}

/** Unpacks every part and checks it against its checksum. */
async function verifyBackup(file: ReadableFile, madeAt: number, task: Task) {
  const { contents, readRows } = await openBackup(file);
  if (Date.parse(contents.createdAt) !== madeAt) throw new AppError('backupDamaged');
  await readRows(async () => undefined, task);
}

/**
 * The backups to delete. The latest of each day is kept, so that backing up often does not push out the week. On
 * the day of an import, the last one from before it is kept too. "Latest" goes by the order of writing, since a
 * phone's clock can be wrong.
 */
function backupsToDelete(written: BackupFolder['written'], importedAt: number) {
  const slotOf = (at: number) => `${dayInIndia(at)} ${at < importedAt}`;
  const kept = new Map<string, string>();
  for (const { id, at } of [...written].reverse()) {
    if (kept.size < BACKUPS_KEPT && !kept.has(slotOf(at))) kept.set(slotOf(at), id);
  }
  return written.filter(({ id, at }) => kept.get(slotOf(at)) !== id);
}

export interface FoundBackup extends FolderFile {
  /** Null for an unreadable file that is named like a backup. Importing it then tells the owner what is wrong. */
  madeAt: number | null;
  /** Written by this installation. */
  own: boolean;
}

/**
 * The backups in a folder, newest first. Files that this installation did not write are opened, so renamed ones
 * are found.
 */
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
