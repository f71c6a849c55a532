// Tables as plain rows, out of one database and into another. Nothing here names a table or a column.
import type { Driver, SqlValue } from '@/data/db/driver';
import { migrate } from '@/data/db/migrate';
import migrations from '@/data/db/migrations.json';
import { transaction } from '@/data/db/transaction';
import { AppError } from '@/domain/base/errors';
import { groupsOf } from '@/domain/base/groups';
import { findFormat1Fault } from './format-1-checks';

export const SCHEMA_VERSION = migrations.length;

export interface TableShape {
  name: string;
  columns: string[];
}

/** About how much text a page of rows may hold, since one row can be a picture or a bill of 500 lines. */
const PAGE_CHARACTERS = 512 * 1024;
const PAGE_ROWS = 250;

export const quoted = (name: string) => `"${name.replace(/"/g, '""')}"`;

/** Each table's columns, as the file itself has them. */
async function columnsByTable(driver: Driver) {
  const rows = await driver.query(
    `select t.name, c.name, lower(c.type) from sqlite_master t, pragma_table_info(t.name) c
     where t.type = 'table' and t.name not like 'sqlite%' order by t.name, c.cid`,
    [],
  );
  const columns = rows.map(([table, name, type]) => ({
    table: String(table),
    name: String(name),
    type: String(type),
  }));
  return new Map(groupsOf(columns, ({ table }) => table).map((own) => [own[0].table, own]));
}

/**
 * Every table, with its rows in the order of saving. It reads no index, so a damaged one does not stop it. A table in
 * `leaveEmpty` is not read.
 */
export async function readTables(driver: Driver, leaveEmpty: readonly string[] = []) {
  const tables = [];
  for (const [name, definitions] of await columnsByTable(driver)) {
    const columns = definitions.map((column) => column.name);
    if (leaveEmpty.includes(name)) {
      tables.push({ name, columns, count: 0, nextPage: async () => [] });
      continue;
    }
    const texts = definitions.filter((column) => column.type === 'text');
    const width = ['1', ...texts.map((column) => `ifnull(length(${quoted(column.name)}), 0)`)].join('+');
    const [count, widest] = (
      await driver.query(`select count(*), max(${width}) from ${quoted(name)} not indexed`, [])
    )[0]!;
    const pageRows = Math.min(PAGE_ROWS, Math.ceil(PAGE_CHARACTERS / Number(widest ?? 1)));
    const select = `select ${columns.map(quoted).join()}, rowid from ${quoted(name)} where rowid > ? order by rowid limit ${pageRows}`;
    let after: SqlValue = Number.MIN_SAFE_INTEGER;
    tables.push({
      name,
      columns,
      count: Number(count),
      /** The next page of rows, or an empty one at the end of the table. */
      async nextPage(): Promise<SqlValue[][]> {
        const rows = await driver.query(select, [after]);
        for (const row of rows) after = row.pop()!;
        return rows;
      },
    });
  }
  return tables;
}

export type AddRows = (table: string, rows: unknown[][]) => Promise<void>;

/**
 * Builds the schema that the rows were saved under, lets `fill` add them, and brings the result up to date
 * with the same migrations as a phone's own data. So every older backup is upgraded.
 */
export async function loadTables(
  empty: Driver,
  saved: { schema: number; tables: TableShape[] },
  fill: (add: AddRows) => Promise<void>,
  known: readonly string[][] = migrations,
): Promise<void> {
  await migrate(empty, known.slice(0, saved.schema));
  const types = await columnTypes(empty, saved.tables);

  async function add(table: string, rows: unknown[][]) {
    const { columns } = saved.tables.find(({ name }) => name === table)!;
    const kinds = types.get(table)!;
    const fits = (row: unknown[]) =>
      row.length === kinds.length && row.every((value, at) => isOfType(value, kinds[at]!));
    if (!rows.every(fits)) throw invalid(table);
    // The rows go as one JSON parameter, because each parameter costs a trip to the database's thread.
    const values = columns.map((_, at) => `value ->> ${at}`).join();
    const insert = `insert into ${quoted(table)} (${columns.map(quoted).join()}) select ${values} from json_each(?)`;
    await empty.query(insert, [JSON.stringify(rows)]).catch(refusingBadRows(table));
  }

  await empty.execute('PRAGMA foreign_keys = OFF');
  await transaction(empty, () => fill(add));
  const [orphan] = await empty.query('select "table", parent from pragma_foreign_key_check limit 1', []);
  if (orphan) {
    throw new AppError('backupOrphan', {
      params: { table: tableLabel(orphan[0]), parent: tableLabel(orphan[1]) },
    });
  }
  await empty.execute('PRAGMA foreign_keys = ON');
  const atFault = known === migrations && saved.schema === 1 && (await findFormat1Fault(empty));
  if (atFault) throw invalid(atFault);
  await migrate(empty, known).catch(refusingBadRows('records'));
}

/** Any other failure, such as a full disk, is not the backup's fault. */
const refusingBadRows = (table: string) => (cause: unknown) => {
  throw /constraint failed|datatype mismatch|integer overflow/.test(String(cause))
    ? invalid(table, cause)
    : cause;
};

/** Refuses tables or columns other than exactly the database's, so that nothing is dropped or made up. */
async function columnTypes(driver: Driver, tables: TableShape[]): Promise<Map<string, string[]>> {
  const existing = await columnsByTable(driver);
  const types = new Map<string, string[]>();
  for (const { name, columns } of tables) {
    const own = new Map(existing.get(name)?.map((column) => [column.name, column.type]));
    const same = own.size === columns.length && [...own.keys()].every((column) => columns.includes(column));
    if (!same || own.size === 0 || types.has(name)) throw invalid(name);
    types.set(
      name,
      columns.map((column) => own.get(column)!),
    );
  }
  const missing = [...existing.keys()].find((table) => !types.has(table));
  if (missing) throw invalid(missing);
  return types;
}

/** Checked here because SQLite accepts a value of any type in any column. */
function isOfType(value: unknown, type: string): boolean {
  if (value === null) return true;
  if (type === 'integer') return Number.isSafeInteger(value);
  return typeof value === (type === 'text' ? 'string' : 'number');
}

const tableLabel = (table: unknown) => String(table).slice(0, 40).replace(/_/g, ' ');

export function invalid(table: unknown, cause?: unknown): AppError {
  return new AppError('backupInvalid', { params: { table: tableLabel(table) }, cause });
}
