import Database from 'better-sqlite3';

import type { Driver, SqlValue } from '@/data/driver';

const CACHED_STATEMENTS = 200;

/** The app's database driver on better-sqlite3, with the same durability as on a phone. */
export function openNodeDriver(path = ':memory:'): Driver {
  const database = new Database(path);
  if (!database.memory) {
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
  }
  database.pragma('foreign_keys = ON');

  const statements = new Map<string, Database.Statement<unknown[], SqlValue[]>>();

  function prepare(sql: string) {
    const kept = statements.get(sql);
    if (kept) return kept;
    const statement = database.prepare<unknown[], SqlValue[]>(sql);
    if (statement.reader) statement.raw();
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    statements.set(sql, statement);
    return statement;
  }

  return {
    async query(sql, params) {
      const statement = prepare(sql);
      if (statement.reader) return statement.all(params);
      statement.run(params);
      return [];
    },
    async execute(script) {
      database.exec(script);
    },
    async close() {
      database.close();
    },
  };
}
