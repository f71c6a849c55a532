import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { answerLastNumbers } from '@/data/backup/last-numbers';
import { bringBack, planBringBack } from '@/data/backup/replace';
import { getSetup } from '@/data/business/businesses';
import { getSettings } from '@/data/business/settings';
import { openDatabase, type Database } from '@/data/db/database';
import { dayInIndia } from '@/domain/base/dates';
import type { ReadableFile, Task } from '@/domain/base/long-work';
import { chunkName, MANIFEST, writeManifest, type Contents } from '@/exchange/backup/format';
import { withBackupImport } from '@/exchange/backup/import-backup';
import { writeBackup } from '@/exchange/backup/write-backup';
import { crc32 } from '@/exchange/zip/zip-writer';
import { openNodeDriver } from './node-driver';
import { noonOn } from './shop';

export const unwatched: Task = { signal: new AbortController().signal, progress: async () => undefined };
export const NOW = noonOn('2027-01-06');

export const newPhone = () => openDatabase(openNodeDriver());

export function fileOf(bytes: Uint8Array): ReadableFile {
  const read = async (start: number, length: number) => bytes.subarray(start, start + length);
  return { name: 'backup.zip', size: bytes.length, read };
}

export async function exported(database: Database, task = unwatched): Promise<Buffer> {
  const parts: Buffer[] = [];
  await writeBackup(database, (bytes) => parts.push(Buffer.from(bytes)), NOW, task);
  return Buffer.concat(parts);
}

/** What the owner would be shown. */
export function checked(database: Database, zip: Uint8Array) {
  return withBackupImport(
    database,
    () => NOW,
    (check) => check(fileOf(zip), unwatched),
  );
}

/** "Replace all data", with the question about the last number left open. */
export function replaceWith(database: Database, zip: Uint8Array, task = unwatched) {
  return withBackupImport(
    database,
    () => NOW,
    async (check) => (await check(fileOf(zip), task)).replace(task),
  );
}

/** The same, and then "No, that was the last" if the owner is asked. */
export async function restore(database: Database, zip: Uint8Array) {
  await replaceWith(database, zip);
  if ((await database.read(getSetup)).awaitsLastNumber)
    await database.write((tx) => answerLastNumbers(tx, [], dayInIndia(NOW)), NOW);
}

/** Brings back data that was set aside, the newest unless `index` says otherwise. Gives what the owner was told. */
export async function undo(database: Database, index = 0, task = unwatched) {
  const { file } = (await database.read(getSettings)).keptCopies[index]!;
  const plan = await planBringBack(database, file);
  await bringBack(database, { file, plan, now: NOW }, task);
  return plan;
}

/** Every row of every table that SQLite has, each value as SQL would write it, so that 1 is not '1'. */
export function dump(database: Database, leaveOut: string[] = []): Promise<Record<string, unknown[]>> {
  return database.read(async ({ driver }) => {
    const tables: Record<string, unknown[]> = {};
    for (const [name] of await driver.query(`select name from sqlite_master where type = 'table'`, [])) {
      if (leaveOut.includes(String(name))) continue;
      const columns = (await driver.query('select name from pragma_table_info(?)', [name!])).flat();
      const values = columns
        .filter((column) => !leaveOut.includes(String(column)))
        // It is random, so two runs of the same acts differ there.
        .filter((column) => `${name}.${column}` !== 'changes.id')
        .map((column) => `typeof("${column}") || ' ' || hex("${column}")`);
      // A series that was only ever asked about is the same as none.
      const rows = columns.includes('lastSaid') ? 'series where next > 1 or lastSaid > 0' : `"${name}"`;
      tables[String(name)] = await driver.query(`select ${values.join()} from ${rows} order by rowid`, []);
    }
    return tables;
  });
}

export function rezipped(
  zip: Uint8Array,
  change: (files: Record<string, Uint8Array>) => unknown,
): Uint8Array {
  const files = unzipSync(zip);
  change(files);
  return zipSync(files);
}

type Rows = Record<string, unknown>[];

/** A backup with correct checksums over changed rows, as a faulty program would write it. */
export function rewritten(zip: Uint8Array, table: string, change: (rows: Rows) => Rows): Uint8Array {
  return rezipped(zip, (files) => {
    const contents = JSON.parse(strFromU8(files[MANIFEST]!)) as Contents;
    const listed = contents.tables.find(({ name }) => name === table)!;
    const rows = listed.chunks
      .flatMap((_, at) => JSON.parse(strFromU8(files[chunkName(table, at)]!)) as unknown[][])
      .map((row) => Object.fromEntries(listed.columns.map((column, at) => [column, row[at]])));
    const changed = change(rows).map((row) => listed.columns.map((column) => row[column]));
    const bytes = (files[chunkName(table, 0)] = strToU8(JSON.stringify(changed)));
    Object.assign(listed, { rows: changed.length, chunks: [crc32(bytes)] });
    const { schema, createdAt, tables, images } = contents;
    files[MANIFEST] = strToU8(writeManifest({ schema, createdAt, tables, images }));
  });
}
