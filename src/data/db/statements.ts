import { getTableColumns, getTableName, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { AppError } from '@/domain/base/errors';
import type { Db, Tx } from './database';
import type { SqlValue } from './driver';

/** SQLite's limit on the parameters of one statement. */
const MAX_PARAMETERS = 32_766;

/** Builds a query once for each database. Building costs drizzle more than running costs SQLite. */
export function prepared<Query>(build: (db: Db) => { prepare(): Query }): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    if (!built.has(db)) built.set(db, build(db).prepare());
    return built.get(db)!;
  };
}

/** The same for a query that has a few shapes, each of which is built once. */
export function preparedByShape<Shape, Query>(build: (db: Db, shape: Shape) => { prepare(): Query }) {
  const shapes = new Map<string, (db: Db) => Query>();
  return (db: Db, shape: Shape): Query => {
    const key = JSON.stringify(shape);
    if (!shapes.has(key))
      shapes.set(
        key,
        prepared((each) => build(each, shape)),
      );
    return shapes.get(key)!(db);
  };
}

export const param = sql.placeholder;

/** The values of a JSON array, for `in`. */
export const among = (json: SQLWrapper | string): SQL => sql`(select value from json_each(${json}))`;

/** Inserts many rows in few statements, without drizzle's cost for each value. A missing value takes its default. */
export async function insertRows<Table extends SQLiteTable>(
  tx: Tx,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const into = `insert into "${getTableName(table)}" (${columns.map(([, { name }]) => `"${name}"`).join()}) values `;
  const slots = `(${columns.map(() => '?').join()})`;
  const batchSize = Math.floor(MAX_PARAMETERS / columns.length);

  for (let start = 0; start < rows.length; start += batchSize) {
    const batch: readonly Record<string, unknown>[] = rows.slice(start, start + batchSize);
    const values: SqlValue[] = [];
    for (const row of batch) {
      for (const [key, column] of columns) {
        const value = row[key] === undefined ? (column.default ?? null) : row[key];
        values.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    await tx.driver.query(into + batch.map(() => slots).join(), values);
  }
}

/** Whether two queries give different rows, in whatever order. For checking a cache against the facts. */
export async function rowsDiffer(db: Db, one: SQL, other: SQL): Promise<boolean> {
  const [differ] = await db.get<[number]>(sql`
    with one as materialized (${one}), other as materialized (${other})
    select (select count(*) from one) <> (select count(*) from other)
      or exists (select * from one except select * from other)`);
  return differ === 1;
}

export const PAGE_SIZE = 40;

/** For a prepared query: drizzle binds a number, and SQLite compiles a statement again whenever its limit is bound. */
export const ONE_PAGE = sql.raw(String(PAGE_SIZE)) as unknown as Placeholder;

/** A list's page. `next` is where the following one starts, or null after the last. */
export interface Page<Row, Cursor> {
  rows: Row[];
  next: Cursor | null;
}

export function pageOf<Row, Cursor>(rows: Row[], cursorOf: (last: Row) => Cursor): Page<Row, Cursor> {
  return { rows, next: rows.length === PAGE_SIZE ? cursorOf(rows[PAGE_SIZE - 1]!) : null };
}

export function found<T>(row: T | undefined): T {
  if (row === undefined) throw new AppError('notFound');
  return row;
}
