// The backup format, which docs/backup-format.md describes.
import { strFromU8, strToU8 } from 'fflate';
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

export interface Contents {
  schema: number;
  createdAt: string;
  /** `chunks` has the CRC-32 of each of the table's files, and `images` that of each picture. */
  tables: { name: string; columns: string[]; rows: number; chunks: number[] }[];
  images: number[];
}

// Checked without zod, which the daily backup would otherwise bring into the app's start.
const fieldsOf = (value: unknown): Record<string, unknown> => Object(value);
const isText = (value: unknown) => typeof value === 'string';
const isCount = (value: unknown) => Number.isSafeInteger(value) && Number(value) >= 0;
const isListOf = (fits: (each: unknown) => boolean, value: unknown) =>
  Array.isArray(value) && value.every(fits);
const isInstant = (value: unknown) =>
  isText(value) &&
  /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/.test(value) &&
  !Number.isNaN(Date.parse(value));

function isTable(value: unknown): boolean {
  const { name, columns, rows, chunks } = fieldsOf(value);
  return isText(name) && isListOf(isText, columns) && isCount(rows) && isListOf(isCount, chunks);
}

function isContents(value: unknown): value is Contents {
  const { schema, createdAt, tables, images } = fieldsOf(value);
  return (
    isCount(schema) &&
    schema !== 0 &&
    isInstant(createdAt) &&
    isListOf(isTable, tables) &&
    isListOf(isCount, images)
  );
}

/** With only the known keys, in a fixed order, so that equal contents have equal checksums. */
const inOrder = ({ schema, createdAt, tables, images }: Contents): Contents => ({
  schema,
  createdAt,
  tables: tables.map(({ name, columns, rows, chunks }) => ({ name, columns, rows, chunks })),
  images,
});

const checksumOf = (contents: Contents) => crc32(strToU8(JSON.stringify(inOrder(contents))));

export function writeManifest(contents: Contents): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, ...contents, checksum: checksumOf(contents) });
}

/** Null if it is not a manifest of this app's. */
export function readManifest(bytes: Uint8Array): Contents | null {
  const head = fieldsOf(parseJson(bytes));
  if (head.format !== FORMAT) return null;
  // The version is checked first, because a newer format may differ in everything else.
  if (Number(head.version) > VERSION || Number(head.schema) > SCHEMA_VERSION)
    throw new AppError('backupNewer');
  const contents = isContents(head) && inOrder(head);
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
