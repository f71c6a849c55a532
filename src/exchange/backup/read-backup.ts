import { invalid, type AddRows } from '@/data/backup/tables';
import { sumOf } from '@/domain/base/amounts';
import { AppError, type BackupRefusal } from '@/domain/base/errors';
import type { ReadableFile, Task } from '@/domain/base/long-work';
import { openZip, ZipError, type ZipEntry } from '@/exchange/zip/zip-reader';
import {
  chunkName,
  imageName,
  imageUri,
  LIMITS,
  looksLikeChunk,
  MANIFEST,
  parseJson,
  readManifest,
} from './format';

const REFUSAL_OF: Record<ZipError['reason'], BackupRefusal> = {
  notZip: 'backupForeign',
  damaged: 'backupDamaged',
  tooLarge: 'backupTooLarge',
  unsupported: 'backupLocked',
};

function refuse(cause: unknown): never {
  throw cause instanceof ZipError ? new AppError(REFUSAL_OF[cause.reason], { cause }) : cause;
}

/** Finds the backup in a file, and makes sure that every part is there and is the part that was written. */
export async function openBackup(file: ReadableFile) {
  const entries = await openZip(file, LIMITS).catch(refuse);
  const { folder, contents } = await findManifest(entries);
  const byName = new Map(entries.map((entry) => [entry.name, entry]));

  // Zipping again gives an edited file a correct CRC in the zip, but not in the manifest.
  function part(name: string, crc: number): ZipEntry {
    const entry = byName.get(folder + name);
    if (entry?.crc !== crc) throw new AppError('backupDamaged');
    return entry;
  }
  const unusedImages = new Map(contents.images.map((crc, at) => [imageName(at), part(imageName(at), crc)]));
  const tables = contents.tables.map((table) => ({
    ...table,
    chunks: table.chunks.map((crc, at) => part(chunkName(table.name, at), crc)),
  }));

  async function readChunk(table: string, chunk: ZipEntry): Promise<unknown[][]> {
    const rows = parseJson(await chunk.read().catch(refuse));
    if (!Array.isArray(rows) || !rows.every(Array.isArray)) throw invalid(table);
    for (const row of rows as unknown[][]) {
      for (let at = 0; at < row.length; at++) {
        const value = row[at];
        if (typeof value !== 'object' || value === null) continue;
        // Each picture may be used only once, so that a small file cannot expand into a huge database.
        const name = String((value as { image?: unknown }).image);
        const image = unusedImages.get(name);
        if (!image) throw invalid(table);
        unusedImages.delete(name);
        row[at] = imageUri(await image.read().catch(refuse));
      }
    }
    return rows as unknown[][];
  }

  return {
    contents,
    async readRows(add: AddRows, task: Task): Promise<void> {
      const total = sumOf(tables, ({ chunks }) => chunks.length);
      let done = 0;
      for (const { name, rows: listed, chunks } of tables) {
        let found = 0;
        for (const chunk of chunks) {
          await task.progress(done++ / total);
          const rows = await readChunk(name, chunk);
          await add(name, rows);
          found += rows.length;
        }
        if (found !== listed) throw invalid(name);
      }
    },
  };
}

/** A backup has one manifest, but a zip of some other program's files may have thousands. */
const MAX_MANIFESTS_TRIED = 20;

/** The manifest is at the top of the zip, or in a folder if the backup was unzipped and zipped again. */
async function findManifest(entries: ZipEntry[]) {
  const candidates = entries.filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST}`));
  const hasChunks = entries.some(({ name }) => looksLikeChunk(name));
  const found = [];
  for (const entry of candidates.slice(0, MAX_MANIFESTS_TRIED)) {
    const contents = readManifest(await entry.read().catch(refuse));
    if (contents) found.push({ folder: entry.name.slice(0, -MANIFEST.length), contents });
  }
  if (found.length > 1) throw new AppError('backupSeveral');
  if (!found[0]) throw new AppError(hasChunks ? 'backupDamaged' : 'backupForeign');
  return found[0];
}
