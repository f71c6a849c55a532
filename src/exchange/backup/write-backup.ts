import { countChanges } from '@/data/backup/changes';
import { resetDeviceSettings } from '@/data/backup/replace';
import { readTables, SCHEMA_VERSION } from '@/data/backup/tables';
import type { Database } from '@/data/db/database';
import type { SqlValue } from '@/data/db/driver';
import { sumOf } from '@/domain/base/amounts';
import type { Task, WriteChunk } from '@/domain/base/long-work';
import { zipWriter } from '@/exchange/zip/zip-writer';
import { chunkName, imageIn, imageName, MANIFEST, writeManifest, type Contents } from './format';

/** A chunk is compressed in one go, so its size sets how long the screen can freeze. */
const CHUNK_CHARACTERS = 128 * 1024;

/** The settings to store once a backup is in the owner's hands. */
export interface BackupCoverage {
  lastBackupAt: number;
  changesBackedUp: number;
}

/** Writes all data as it stands now. Bills can be saved meanwhile. */
export function writeBackup(
  database: Database,
  write: WriteChunk,
  now: number,
  task: Task,
): Promise<BackupCoverage> {
  return database.snapshot(async (copy) => {
    await resetDeviceSettings(copy);
    const zip = zipWriter(write, now);
    const createdAt = new Date(now).toISOString();
    const contents: Contents = { schema: SCHEMA_VERSION, createdAt, tables: [], images: [] };

    function extractImage(value: SqlValue) {
      const image = imageIn(value);
      if (!image) return value;
      const name = imageName(contents.images.length);
      contents.images.push(zip.add(name, image));
      return { image: name };
    }

    const tables = await readTables(copy.driver);
    const total = sumOf(tables, ({ count }) => count);
    let done = 0;
    for (const { name, columns, count, nextPage } of tables) {
      const chunks: number[] = [];
      let lines: string[] = [];
      let characters = 0;
      for (let read = 0; read < count;) {
        await task.progress(done / total);
        for (const row of await nextPage()) {
          lines.push(JSON.stringify(row.map(extractImage)));
          characters += lines.at(-1)!.length;
          done++;
          if (++read < count && characters < CHUNK_CHARACTERS) continue;
          chunks.push(zip.add(chunkName(name, chunks.length), `[\n${lines.join(',\n')}\n]\n`));
          [lines, characters] = [[], 0];
        }
      }
      contents.tables.push({ name, columns, rows: count, chunks });
    }
    await task.progress(1);
    zip.add(MANIFEST, writeManifest(contents));
    zip.end();
    return { lastBackupAt: now, changesBackedUp: await countChanges(copy) };
  });
}
