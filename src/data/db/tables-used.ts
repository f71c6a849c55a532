// Which tables a statement reads or changes, so that a write makes stale only the reads that it can have changed.
// Where a statement leaves doubt, more tables are named, never fewer.
import { getTableName } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as schema from '@/data/schema';
import type { Driver } from './driver';

const TABLES = Object.values<unknown>(schema).filter((each) => each instanceof SQLiteTable);
const ANY_TABLE = new RegExp(`\\b(?:${TABLES.map(getTableName).join('|')})\\b`, 'g');
const PLAIN_WRITE = /^\s*(?:insert into|update|delete from) "?(\w+)/i;

/** The table of a plain insert, update or delete. */
export const writtenTable = (sql: string): string | undefined => PLAIN_WRITE.exec(sql)?.[1];

export const tablesNamedIn = (sql: string): string[] => sql.match(ANY_TABLE) ?? [];

/** It, and the tables whose rows SQLite deletes or changes along with its rows. */
function withDependents(name: string): string[] {
  const dependents = TABLES.filter((table) =>
    getTableConfig(table).foreignKeys.some(
      (key) => key.onDelete !== undefined && getTableName(key.reference().foreignTable) === name,
    ),
  );
  return [name, ...dependents.map(getTableName).flatMap(withDependents)];
}

const deletedWith = new Map<string, string[]>();

export function tablesChangedBy(sql: string): string[] {
  if (/^\s*select\b/i.test(sql)) return [];
  const [target] = tablesNamedIn(writtenTable(sql) ?? '');
  if (target && !/^\s*delete\b/i.test(sql)) return [target];
  return (target ? [target] : tablesNamedIn(sql)).flatMap((name) => {
    if (!deletedWith.has(name)) deletedWith.set(name, withDependents(name));
    return deletedWith.get(name)!;
  });
}

/** The same connection, which shows `see` each statement. */
export function watched(driver: Driver, see: (sql: string) => void): Driver {
  const query: Driver['query'] = (sql, params) => {
    see(sql);
    return driver.query(sql, params);
  };
  return Object.assign(Object.create(driver) as Driver, { query });
}
