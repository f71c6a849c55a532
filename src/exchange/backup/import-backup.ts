import { checkConsistent } from '@/data/backup/checks';
import {
  billsMissingFrom,
  businessesWithKnownNumbers,
  summariseData,
  openSeriesIn,
} from '@/data/backup/compare';
import { billsOnlyInUndoCopy, copyUsedNumbers, replaceAllData } from '@/data/backup/replace';
import { loadTables } from '@/data/backup/tables';
import { openDatabase, type Database } from '@/data/db/database';
import type { DataSummary, LostBills, OpenSeries, UsedNumber } from '@/domain/backup/restore';
import { dayInIndia } from '@/domain/base/dates';
import { partOf, type ReadableFile, type Task } from '@/domain/base/long-work';
import { openBackup } from './read-backup';

/** A backup that has passed every check, and has changed nothing yet. */
export interface CheckedBackup {
  madeAt: number;
  inFile: DataSummary;
  onPhone: DataSummary;
  /** The phone's bills that the file lacks. */
  losses: LostBills;
  /** The bills that an earlier import removed, and that can no longer be brought back after this one. */
  lostForGood: LostBills | null;
  /** To ask the owner about, since their businesses may have billed on another phone. */
  openSeries: OpenSeries[];
  /** Replaces all data, wholly or not at all. `used` holds the last numbers that the owner gave for `openSeries`. */
  replace(used: UsedNumber[], task: Task): Promise<void>;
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

      const known = await phone.read((db) =>
        incoming.read((backup) => businessesWithKnownNumbers(db, backup)),
      );
      await phone.read((db) => incoming.write((tx) => copyUsedNumbers(db, tx)));
      const madeAt = Date.parse(contents.createdAt);
      return {
        madeAt,
        inFile: await incoming.read(summariseData),
        onPhone: await phone.read(summariseData),
        losses: await billsMissingFrom([incoming], phone, partOf(task, 0.95, 0.98)),
        lostForGood: await billsOnlyInUndoCopy(phone, incoming, partOf(task, 0.98, 1)),
        openSeries: await incoming.read((db) =>
          openSeriesIn(db, known, { from: dayInIndia(madeAt), to: dayInIndia(clock()) }),
        ),
        replace: (used, replacing) =>
          replaceAllData(phone, incoming, { used, madeAt, now: clock() }, replacing),
      };
    }),
  );
}
