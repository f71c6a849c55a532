import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { AppError } from '@/domain/base/errors';
import { newChangeLog, type ChangeLog } from './change-log';
import type { Driver, SqlValue } from './driver';
import { migrate } from './migrate';
import { explain } from './sqlite-errors';
import { tablesChangedBy, tablesNamedIn, watched } from './tables-used';
import { finishRollback, transaction } from './transaction';

export type Db = SqliteRemoteDatabase & { driver: Driver };

declare const inTransaction: unique symbol;
/** Only `write` hands one out, so a function that takes it cannot run outside a transaction. */
export type Tx = Db & {
  [inTransaction]: true;
  /** Says what this transaction does, for the list of what a restore would remove. */
  nameChange: ChangeLog['name'];
  /** Whether it has written to the books so far. */
  hasChanges(): boolean;
};

/** The time, new ids and the language are passed in, so that tests choose them. */
export interface Moment {
  now: number;
  newId(): string;
  /** The app's language, for a document whose business has chosen none. */
  language: string;
}

/** One queue runs every read and write. Nesting them deadlocks, so pass `db` or `tx` down. */
export interface Database {
  /** Work whose `signal` aborts while it waits, such as an outdated search, is dropped. It adds the tables that it reads to `tables`. */
  read<T>(work: (db: Db) => Promise<T>, signal?: AbortSignal, tables?: Set<string>): Promise<T>;
  /** One transaction. If it changes the books, that is logged as one change, made `now`. */
  write<T>(work: (tx: Tx) => Promise<T>, now?: number): Promise<T>;
  /** The tables that `write` may have changed since this was last called. */
  takeChangedTables(): string[];
  /**
   * For long reads, such as an export. `work` gets a copy of the data as it stands. Only in a browser does
   * the queue wait while that is made. Snapshots run one at a time, so one must not start another.
   */
  snapshot<T>(work: (copy: Db) => Promise<T>): Promise<T>;
  /** Lends an empty database file, which is deleted afterwards. It takes its turn with the snapshots. */
  withScratch<T>(work: (scratch: Driver) => Promise<T>): Promise<T>;
  /** Holds the queue without a transaction, for copying whole files. */
  exclusive<T>(work: (db: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** `onDamage` is told when a read or a write finds the file damaged. That read or write fails too. */
export async function openDatabase(driver: Driver, onDamage?: (error: AppError) => void): Promise<Database> {
  await migrate(driver);
  const db = drizzleOver(driver);
  let tablesRead: Set<string> | undefined;
  const reader = drizzleOver(
    watched(driver, (sql) => tablesRead && tablesNamedIn(sql).forEach((table) => tablesRead?.add(table))),
  );
  const changed = new Set<string>();
  let changing = new Set<string>();
  const log = newChangeLog(
    watched(driver, (sql) => tablesChangedBy(sql).forEach((table) => changing.add(table))),
  );
  const tx = Object.assign(drizzleOver(log.driver), {
    nameChange: log.name,
    hasChanges: log.hasChanges,
  }) as Tx;
  const [inTurn, enqueueScratch] = [newQueue(), newQueue()];
  const enqueue = <T>(work: () => Promise<T>) => inTurn(() => finishRollback(driver).then(work));

  function reportDamage(error: unknown): never {
    if (error instanceof AppError && error.code === 'databaseDamaged') onDamage?.(error);
    throw error;
  }

  const withScratch: Database['withScratch'] = (work) =>
    enqueueScratch(async () => {
      // One is left behind if the app is killed.
      await driver.deleteSide('scratch');
      const scratch = await driver.openSide('scratch');
      try {
        await scratch.execute('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF');
        return await work(scratch);
      } finally {
        // Failing to tidy up is no failure of the work, and the next use tries again.
        await Promise.allSettled([scratch.close().then(() => driver.deleteSide('scratch'))]);
      }
    });

  return {
    read: (work, signal, tables) =>
      enqueue(() => {
        tablesRead = tables;
        return signal?.aborted ? Promise.reject(new Error('Read dropped')) : work(reader);
      }).catch(reportDamage),
    write: (work, now = Date.now()) =>
      enqueue(async () => {
        changing = new Set();
        const result = await transaction(driver, () => log.logging(now, () => work(tx)));
        for (const table of changing) changed.add(table);
        return result;
      }).catch(reportDamage),
    takeChangedTables() {
      const tables = [...changed];
      changed.clear();
      return tables;
    },
    snapshot: (work) =>
      withScratch(async (scratch) => {
        const { copyBeside } = driver;
        // Either way it waits for the writes that were asked for before it.
        await enqueue(async () => (copyBeside ? undefined : driver.copyTo(scratch)));
        await copyBeside?.(scratch);
        return work(drizzleOver(scratch));
      }),
    withScratch,
    exclusive: (work) => enqueue(() => work(db)),
    close: () => inTurn(() => driver.close()),
  };
}

function newQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <T>(work: () => Promise<T>): Promise<T> => {
    const result = tail.then(work).catch((error: unknown) => Promise.reject(explain(error)));
    tail = result.catch(() => undefined);
    return result;
  };
}

export function drizzleOver(driver: Driver): Db {
  const db = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await driver.query(sql, params);
    // For `get`, drizzle takes the row itself, and `undefined` when there is none.
    return { rows: method === 'get' ? rows[0]! : rows };
  });
  return Object.assign(db, { driver });
}
