import { readFileSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';

/** Overwrites the first page of an index, or of a table and its indexes, as failing storage might. The file must be closed. */
export function damageTable(path: string, table: string): void {
  const database = new Database(path);
  const size = database.pragma('page_size', { simple: true }) as number;
  const pages = database
    .prepare('select rootpage from sqlite_master where ? in (name, tbl_name) and rootpage > 0')
    .pluck()
    .all(table);
  database.close();
  const bytes = readFileSync(path);
  for (const page of pages as number[]) bytes.fill(0x55, (page - 1) * size, page * size);
  writeFileSync(path, bytes);
}
