// The native half of expo-sqlite, on real SQLite in a temporary folder. The library's own JavaScript runs on top.
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import Database from 'better-sqlite3';
import { Platform } from 'react-native';
import { copyDatabase } from '../support/node-driver';
import { codedError, phone } from './phone';

let folder: string | undefined;
const connections = new Set<NativeDatabase>();

const connectionsTo = (path: string) => [...connections].filter((each) => each.path === path);

/** Uninstalls the app, as far as its databases go. */
export function eraseDatabases() {
  connections.forEach((connection) => connection.sqlite.close());
  connections.clear();
  if (folder) rmSync(folder, { recursive: true });
  folder = undefined;
}

/** Where the file of that name is on this machine. */
export const databasePath = (name: string) => join(folder, name);

/** SQLite then finds the disk full. The limit belongs to a connection, so each open one is given it. */
export const limitPages = (count: number) =>
  connections.forEach(({ sqlite }) => sqlite.pragma(`max_page_count = ${count}`));

const sqliteError = (message: string) => codedError('ERR_INTERNAL_SQLITE_ERROR', message);

function native<T>(call: () => T): T {
  if (phone.databaseFault === 'corrupt') throw sqliteError('file is not a database');
  try {
    return call();
  } catch (error) {
    throw sqliteError((error as Error).message);
  }
}

class NativeDatabase {
  sqlite!: Database.Database;
  busy: unknown;
  private users = 1;
  private freed = false;

  constructor(
    readonly path: string,
    readonly options: { useNewConnection?: boolean } = {},
  ) {
    if (phone.databaseFault === 'locked') throw codedError('ERR_OPEN_DATABASE', 'Could not open database');
    // Opening a path twice shares one connection.
    const open = connectionsTo(path).find((each) => !each.options.useNewConnection);
    if (open && !options.useNewConnection) {
      open.users++;
      return open;
    }
    folder ??= mkdtempSync(join(tmpdir(), 'phone-'));
    // A phone does not wait for another connection's lock.
    this.sqlite = new Database(join(folder, basename(path)), { timeout: 0 });
    // better-sqlite3 turns these on by itself; a phone promises neither.
    this.sqlite.exec('PRAGMA foreign_keys = OFF');
    try {
      this.sqlite.exec('PRAGMA synchronous = NORMAL');
    } catch {
      // A damaged file opens, and fails at the app's first statement.
    }
    connections.add(this);
  }

  /** Android frees a shared connection once any one of its users is collected. Here that is as soon as it closes. */
  checkAlive() {
    if (this.freed) throw codedError('ERR_UNEXPECTED', 'java.lang.NullPointerException');
  }

  async initAsync() {}

  async execAsync(script: string) {
    this.checkAlive();
    native(() => this.sqlite.exec(script));
  }

  async prepareAsync(statement: NativeStatement, sql: string) {
    this.checkAlive();
    statement.prepared = native(() => this.sqlite.prepare(sql));
    phone.openStatements++;
  }

  async closeAsync() {
    this.freed = Platform.OS === 'android';
    if (--this.users > 0) return;
    connections.delete(this);
    this.sqlite.close();
  }
}

// Android binds a whole number as an integer, and iOS binds every number as a double.
const bind = (value: unknown) =>
  Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value as number) : value;

class NativeStatement {
  prepared?: Database.Statement;
  private rows: unknown[] = [];
  private failure: unknown;

  private get statement() {
    if (!this.prepared) throw codedError('ERR_ACCESS_CLOSED_RESOURCE', 'Access to closed resource');
    return this.prepared;
  }

  async runAsync(database: NativeDatabase, params: Record<number, unknown>) {
    await database.busy;
    const { statement } = this;
    if (phone.committing && statement.source === 'COMMIT') await phone.committing;
    database.checkAlive();
    const values = Object.values(params).map(bind);
    this.failure = undefined;
    try {
      this.rows = native(() => {
        if (phone.diskFull && /^\s*(insert|update|delete)\b/i.test(statement.source)) {
          throw new Error('database or disk is full');
        }
        if (statement.reader) return statement.raw().all(values);
        statement.run(values);
        return [];
      });
    } catch (error) {
      throw (this.failure = error);
    }
    return { firstRowValues: this.rows.shift() ?? [] };
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map((column) => column.name);
  }

  async getAllAsync() {
    return this.rows.splice(0);
  }

  // Resetting and finalizing do their work and then report the last run's failure again.
  async resetAsync() {
    const { failure } = this;
    this.rows = [];
    this.failure = undefined;
    if (failure) throw failure;
  }

  async finalizeAsync() {
    if (this.statement) phone.openStatements--;
    this.prepared = undefined;
    if (this.failure) throw sqliteError('Error finalizing statement');
  }
}

export const nativeSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/documents/SQLite',
  async backupDatabaseAsync(target: NativeDatabase, _name: string, source: NativeDatabase) {
    if (phone.diskFull) throw sqliteError('database or disk is full');
    // SQLite holds a connection's mutex for as long as it copies from it.
    await (source.busy = phone.copying);
    native(() => copyDatabase(source.sqlite, target.sqlite));
  },
  async deleteDatabaseAsync(path: string) {
    if (connectionsTo(path).length > 0)
      throw sqliteError(`Unable to delete database '${path}' that is currently open`);
    const file = join(folder, basename(path));
    if (!existsSync(file)) throw sqliteError(`Database '${path}' not found`);
    rmSync(file);
  },
  ensureDatabasePathExistsAsync: async () => {},
};
