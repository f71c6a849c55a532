// Backups in the owner's folder. A file is deleted only if the settings record that this installation wrote it.
import { booksReach, markAt } from '@/data/backup/coverage';
import { changeSettings, getSettings } from '@/data/business/settings';
import type { Database, Db, Moment } from '@/data/db/database';
import { found } from '@/data/db/statements';
import type { BackupFolder } from '@/data/schema';
import type { Folder, WrittenBackup } from '@/domain/backup/folder';
import { clockInIndia, dayInIndia, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { partOf, type ReadableFile, type Task } from '@/domain/base/long-work';
import { openBackup } from './read-backup';
import { writeBackup, type BackupCoverage } from './write-backup';

const DAYS_KEPT = 7;

/**
 * Writes a backup, and deletes older ones only once it has been read back. Nothing else may change the
 * `backupFolder` setting meanwhile.
 */
export async function writeDailyBackup(
  database: Database,
  folder: Folder,
  moment: Omit<Moment, 'language'>,
  task: Task,
): Promise<void> {
  const began = performance.now();
  const { backupFolder } = await database.read(getSettings);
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

  const tookMs = Math.round(performance.now() - began);
  const lastChange = await database.read((db) => markAt(db, coverage!.changesBackedUp));
  // The backup is good, and goes on record even if the folder has stopped answering.
  const present = new Set((await folder.listZips().catch(() => [])).map((file) => file.id));
  // A cloud app may list a folder before it has fetched it, so the listing is trusted only if it has the new file.
  const earlier = present.has(id) ? record.written.filter((file) => present.has(file.id)) : record.written;
  const written = [...earlier, { id, at: moment.now, lastChange, tookMs }];
  await updateRecord({ written, unfinished: null }, coverage);
  // A backup that cannot be deleted stays on record, and is tried again after the next backup.
  for (const old of await database.read((db) => backupsToDelete(db, written)))
    await Promise.allSettled([folder.remove(old.id)]);
}

/** The random ending keeps the name unique. It has no spaces, with which Android would not recognise a zip. */
function fileName({ now, newId }: Omit<Moment, 'language'>): string {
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
 * The backups to delete: those from before the last seven days that have one, and those that a later one of the
 * same day holds in full. So neither backing up often nor a mistaken restore pushes out the week, and a file with
 * changes that a restore removed stays. It goes by the order of writing, since a phone's clock can be wrong.
 */
async function backupsToDelete(db: Db, written: WrittenBackup[]): Promise<WrittenBackup[]> {
  const changesKeptByDay = new Map<Day, number>();
  const spare: WrittenBackup[] = [];
  for (const file of [...written].reverse()) {
    const day = dayInIndia(file.at);
    if (!changesKeptByDay.has(day) && changesKeptByDay.size < DAYS_KEPT) changesKeptByDay.set(day, -1);
    const kept = changesKeptByDay.get(day);
    const holds = (await booksReach(db, file.lastChange)) ? file.lastChange!.serial : null;
    if (kept === undefined || (holds !== null && holds <= kept)) spare.push(file);
    else if (holds !== null) changesKeptByDay.set(day, holds);
  }
  return spare;
}
