import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { Driver, SideFiles, SqlValue } from '@/data/db/driver';
import { AppError } from '@/domain/base/errors';

export const CACHED_STATEMENTS = 64;

const connections = new WeakMap<Driver, SQLiteDatabase>();

/** By default expo-sqlite shares a file's connection, and Android frees it once any one of its users is collected. */
const connect = (name: string) => openDatabaseAsync(`${name}.db`, { useNewConnection: true });

/** Opens the app's database on expo-sqlite. It never deletes or replaces a file that it cannot read. */
export async function openSqliteDriver(journalMode: 'WAL' | 'DELETE', name: string): Promise<Driver> {
  let database: SQLiteDatabase | undefined;
  try {
    database = await connect(name);
    // The usual cache of 2 MB is less than the names of 50,000 products, which each keystroke would read again.
    await database.execAsync(
      `PRAGMA journal_mode = ${journalMode}; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -16000;`,
    );
    const driver = driverOver(database, name);
    if (journalMode === 'WAL') driver.copyBeside = (target) => copyFromNewConnection(name, target);
    return driver;
  } catch (cause) {
    await Promise.allSettled([database?.closeAsync()]);
    throw new AppError('databaseUnavailable', { cause });
  }
}

export function sideFilesOf(name: string): SideFiles {
  return {
    openSide: (side) => openSqliteDriver('DELETE', `${name}-${side}`),
    deleteSide: (side) =>
      deleteDatabaseAsync(`${name}-${side}.db`).catch((error: unknown) => {
        if (!String(error).includes('not found')) throw error;
      }),
  };
}

async function copyFromNewConnection(name: string, target: Driver): Promise<void> {
  const sourceDatabase = await connect(name);
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase: connections.get(target)! });
  } finally {
    await sourceDatabase.closeAsync();
  }
}

function driverOver(database: SQLiteDatabase, name: string): Driver {
  // Prepared statements, least recently used first. A statement has one cursor, so it leaves the map while it runs.
  const idle = new Map<string, SQLiteStatement>();

  async function take(sql: string) {
    const statement = idle.get(sql);
    idle.delete(sql);
    return statement ?? database.prepareAsync(sql);
  }

  async function putBack(sql: string, statement: SQLiteStatement) {
    if (idle.has(sql)) return statement.finalizeAsync();
    idle.set(sql, statement);
    const [oldest] = idle;
    if (oldest && idle.size > CACHED_STATEMENTS) {
      idle.delete(oldest[0]);
      await oldest[1].finalizeAsync();
    }
  }

  const driver: Driver = {
    async query(sql, params) {
      const statement = await take(sql);
      let rows: SqlValue[][];
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...params]);
        // Reading to the end releases the statement's locks, and its next run resets it.
        rows = await result.getAllAsync();
      } catch (error) {
        // A failed run gives no way to reset, so the statement is prepared afresh next time.
        // Finalizing frees it and then reports the same failure again, in the browser less clearly.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      }
      await putBack(sql, statement);
      return rows;
    },
    execute: (script) => database.execAsync(script),
    ...sideFilesOf(name),
    copyTo: (target) =>
      backupDatabaseAsync({ sourceDatabase: database, destDatabase: connections.get(target)! }),
    async close() {
      const statements = [...idle.values()];
      idle.clear();
      for (const statement of statements) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
  connections.set(driver, database);
  return driver;
}
