// The backup format, which docs/backup-format.md describes.
import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { SCHEMA_VERSION } from '@/data/backup/tables';
import { AppError } from '@/domain/base/errors';
import type { ZipLimits } from '@/exchange/zip/zip-reader';
import { crc32 } from '@/exchange/zip/zip-writer';

const FORMAT = 'paperless-billing-backup';
const VERSION = 1;

export const MANIFEST = 'manifest.json';

const MB = 1024 * 1024;
export const LIMITS: ZipLimits = {
  fileBytes: 1024 * MB,
  entries: 60_000,
  entryBytes: 32 * MB,
  totalBytes: 4096 * MB,
};

const numbered = (index: number) => String(index + 1).padStart(5, '0');
export const chunkName = (table: string, index: number) => `tables/${table}/${numbered(index)}.json`;
export const imageName = (index: number) => `images/${numbered(index)}.png`;
/** Tells a backup that has lost its manifest from an unrelated zip. */
export const looksLikeChunk = (name: string) => /(^|\/)tables\/\w+\/\d{5}\.json$/.test(name);

const count = z.int().nonnegative();
const contentsSchema = z.object({
  schema: z.int().positive(),
  createdAt: z.iso.datetime(),
  /** `chunks` has the CRC-32 of each of the table's files, and `images` that of each picture. */
  tables: z.array(
    z.object({ name: z.string(), columns: z.array(z.string()), rows: count, chunks: z.array(count) }),
  ),
  images: z.array(count),
});

export type Contents = z.infer<typeof contentsSchema>;

/** Parsing first puts the keys in a fixed order, so equal contents have equal checksums. */
const checksumOf = (contents: Contents) => crc32(strToU8(JSON.stringify(contentsSchema.parse(contents))));

export function writeManifest(contents: Contents): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, ...contents, checksum: checksumOf(contents) });
}

const headSchema = z.looseObject({ format: z.literal(FORMAT) });

/** Null if it is not a manifest of this app's. */
export function readManifest(bytes: Uint8Array): Contents | null {
  const { data: head } = headSchema.safeParse(parseJson(bytes));
  if (!head) return null;
  // The version is checked first, because a newer format may differ in everything else.
  if (Number(head.version) > VERSION || Number(head.schema) > SCHEMA_VERSION)
    throw new AppError('backupNewer');
  const { data: contents } = contentsSchema.safeParse(head);
  if (!contents || head.version !== VERSION || head.checksum !== checksumOf(contents)) {
    throw new AppError('backupDamaged');
  }
  return contents;
}

/** Undefined if it is not JSON. */
export function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
}

const PNG_URI = 'data:image/png;base64,';

/** The bytes of a stored PNG data URI. Null for any value that `imageUri` would not rebuild exactly. */
export function imageIn(value: unknown): Uint8Array | null {
  if (typeof value !== 'string' || !value.startsWith(PNG_URI)) return null;
  const base64 = value.slice(PNG_URI.length);
  if (base64.length % 4 !== 0 || /[^A-Za-z0-9+/]/.test(base64.replace(/==?$/, ''))) return null;
  const bytes = strToU8(atob(base64), true);
  return imageUri(bytes) === value ? bytes : null;
}

export const imageUri = (bytes: Uint8Array) => PNG_URI + btoa(strFromU8(bytes, true));
