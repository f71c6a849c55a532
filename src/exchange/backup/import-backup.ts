import { checkConsistent } from '@/data/backup/checks';
import { summariseData } from '@/data/backup/compare';
import { importAllData, planImport } from '@/data/backup/replace';
import { loadTables } from '@/data/backup/tables';
import { openDatabase, type Database } from '@/data/db/database';
import type { DataSummary, Losses } from '@/domain/backup/restore';
import { partOf, type ReadableFile, type Task } from '@/domain/base/long-work';
import { openBackup } from './read-backup';

/** A backup that has passed every check, and has changed nothing yet. */
export interface CheckedBackup {
  madeAt: number;
  inFile: DataSummary;
  onPhone: DataSummary;
  losses: Losses;
  /** Replaces all data, wholly or not at all. */
  replace(task: Task): Promise<void>;
}

export type CheckBackup = (file: ReadableFile, task: Task) => Promise<CheckedBackup>;

/** `check` unpacks a file into a database of its own, once. That database lasts until `work` ends. */
export function withBackupImport<T>(
  phone: Database,
  clock: () => number,
  work: (check: CheckBackup) => Promise<T>,
): Promise<T> {
  return phone.withScratch((scratch) =>
    work(async (file, task) => {
      const { contents, readRows } = await openBackup(file);
      await loadTables(scratch, contents, (add) => readRows(add, partOf(task, 0, 0.8)));
      const incoming = await openDatabase(scratch);
      await incoming.read((db) => checkConsistent(db, partOf(task, 0.8, 0.95)));

      const plan = await planImport(phone, incoming);
      await task.progress(1);
      const madeAt = Date.parse(contents.createdAt);
      return {
        madeAt,
        inFile: await incoming.read(summariseData),
        onPhone: await phone.read(summariseData),
        losses: plan,
        replace: (replacing) => importAllData(phone, incoming, { plan, madeAt, now: clock() }, replacing),
      };
    }),
  );
}
