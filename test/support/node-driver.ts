import { rmSync } from 'node:fs';
import Database from 'better-sqlite3';
import type { Driver, SideFile, SqlValue } from '@/data/db/driver';

const CACHED_STATEMENTS = 200;

/** One database file. One in memory is replaced by another when something is copied over it. */
interface Store {
  database: Database.Database;
}

/** A test may wrap a driver in one of its own, so the store travels as a property. */
type NodeDriver = Driver & { store: Store };

/** The app's database driver on better-sqlite3, with the same durability as on a phone. */
export function openNodeDriver(path = ':memory:'): Driver {
  const store = connect(path);
  if (!store.database.memory) store.database.pragma('journal_mode = WAL');
  return driverOver(store);
}

function connect(source: string | Buffer): Store {
  const database = new Database(source);
  database.exec('PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON');
  return { database };
}

/** SQLite's backup in one step, as expo-sqlite runs it. The public `backup` waits on timers that tests stop. */
export function copyDatabase(source: Database.Database, target: Database.Database): void {
  const [key] = Object.getOwnPropertySymbols(source);
  const native = Reflect.get(source, key!) as {
    backup(...args: unknown[]): { transfer(pages: number): { remainingPages: number }; close(): void };
  };
  const backup = native.backup(source, 'main', target.name, false);
  try {
    if (backup.transfer(0x7fffffff).remainingPages > 0) throw new Error('database is locked');
  } finally {
    backup.close();
  }
}

function driverOver(store: Store, close = () => void store.database.close()): NodeDriver {
  const statements = new Map<string, Database.Statement<unknown[], SqlValue[]>>();
  const sidesInMemory = new Map<SideFile, Store>();
  const sidePath = (name: SideFile) => `${store.database.name}-${name}`;

  function prepare(sql: string) {
    const kept = statements.get(sql);
    if (kept?.database === store.database) return kept;
    const statement = store.database.prepare<unknown[], SqlValue[]>(sql);
    if (statement.reader) statement.raw();
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    statements.set(sql, statement);
    return statement;
  }

  return {
    store,
    async query(sql, params) {
      const statement = prepare(sql);
      if (statement.reader) return statement.all(params);
      statement.run(params);
      return [];
    },
    async execute(script) {
      store.database.exec(script);
    },
    async openSide(name) {
      if (!store.database.memory) return driverOver(connect(sidePath(name)));
      if (!sidesInMemory.has(name)) sidesInMemory.set(name, connect(':memory:'));
      return driverOver(sidesInMemory.get(name)!, () => undefined);
    },
    async deleteSide(name) {
      if (!store.database.memory) return rmSync(sidePath(name), { force: true });
      sidesInMemory.get(name)?.database.close();
      sidesInMemory.delete(name);
    },
    async copyTo(target) {
      const other = (target as NodeDriver).store;
      if (!other.database.memory) return copyDatabase(store.database, other.database);
      other.database.close();
      Object.assign(other, connect(store.database.serialize()));
    },
    close: async () => close(),
  };
}
