// Reads a zip through its directory, one entry at a time. fflate can only take the whole file, or guess
// where entries end as it streams past them, and it checks no CRC.
import { Inflate, strFromU8 } from 'fflate';
import type { ReadableFile } from '@/domain/base/long-work';
import { newCrc32, DEFLATED } from './zip-writer';

export class ZipError extends Error {
  constructor(
    readonly reason: 'notZip' | 'damaged' | 'tooLarge' | 'unsupported',
    cause?: unknown,
  ) {
    super(`Zip refused: ${reason}`, { cause });
  }
}

export interface ZipLimits {
  fileBytes: number;
  entries: number;
  /** This limit and the next are on the unpacked size. */
  entryBytes: number;
  totalBytes: number;
}

export interface ZipEntry {
  name: string;
  size: number;
  crc: number;
  /** Unpacks it, and refuses it unless its size and CRC are as listed. */
  read(pause?: Pause): Promise<Uint8Array>;
}

/** Awaited between small pieces of a large entry, so that the screen can draw. */
type Pause = () => Promise<void>;

const SIGNATURE = { entry: 0x04034b50, listing: 0x02014b50, end: 0x06054b50, end64Locator: 0x07064b50 };
const LENGTH = { entry: 30, listing: 46, end: 22, end64: 56, end64Locator: 20, comment: 0xffff };
const IN_ZIP64 = 0xffffffff;
const STORED = 0;
const MAX_LISTING_BYTES = 1024;
/** Deflate packs at most about 1,000 to 1, so an entry that lies about its size is stopped within 16 MB. */
const INFLATE_STEP = 16 * 1024;
const CRC_STEP = 64 * 1024;

/** Lists the entries. Nothing is unpacked, so a file beyond the limits is refused at once. */
export async function openZip(file: ReadableFile, limits: ZipLimits): Promise<ZipEntry[]> {
  const head = fields(await file.read(0, 4));
  if (head.bytes.length < 4 || head.u32(0) !== SIGNATURE.entry) {
    // A file that ends like a zip but does not start like one is a damaged zip.
    throw new ZipError((await findEnd(file)) ? 'damaged' : 'notZip');
  }
  if (file.size > limits.fileBytes) throw new ZipError('tooLarge');
  const end = await findEnd(file);
  if (!end || end.start + end.length > file.size) throw new ZipError('damaged');
  if (end.count * LENGTH.listing > end.length) throw new ZipError('damaged');
  if (end.count > limits.entries || end.length > limits.entries * MAX_LISTING_BYTES)
    throw new ZipError('tooLarge');

  const directory = fields(await file.read(end.start, end.length));
  const entries: ZipEntry[] = [];
  let total = 0;
  for (let at = 0; entries.length < end.count;) {
    const { listing, length } = readListing(directory, at);
    if (listing.start + listing.packed > end.start) throw new ZipError('damaged');
    total += listing.size;
    if (Math.max(listing.size, listing.packed) > limits.entryBytes || total > limits.totalBytes) {
      throw new ZipError('tooLarge');
    }
    entries.push({ ...listing, read: (pause) => unpack(file, listing, pause) });
    at += length;
  }
  return entries;
}

async function findEnd(file: ReadableFile) {
  const from = Math.max(0, file.size - LENGTH.end64Locator - LENGTH.end - LENGTH.comment);
  const tail = fields(await file.read(from, file.size - from));
  let at = tail.bytes.length - LENGTH.end;
  while (at >= 0 && tail.u32(at) !== SIGNATURE.end) at--;
  if (at <= 0) return null;
  const locator = at - LENGTH.end64Locator;
  if (locator < 0 || tail.u32(locator) !== SIGNATURE.end64Locator) {
    return { count: tail.u16(at + 10), length: tail.u32(at + 12), start: tail.u32(at + 16) };
  }
  const end64 = fields(await file.read(Math.min(tail.u64(locator + 8), file.size), LENGTH.end64));
  return { count: end64.u64(32), length: end64.u64(40), start: end64.u64(48) };
}

function readListing({ bytes, u16, u32, u64 }: Fields, at: number) {
  if (u32(at) !== SIGNATURE.listing) throw new ZipError('damaged');
  const nameEnd = at + LENGTH.listing + u16(at + 28);
  const extrasEnd = nameEnd + u16(at + 30);

  // Some programs put every figure in the Zip64 extra, however small the file.
  let extra = nameEnd;
  while (extra < extrasEnd && u16(extra) !== 1) extra += 4 + u16(extra + 2);
  let taken = 0;
  const figure = (offset: number) =>
    u32(at + offset) === IN_ZIP64 ? u64(extra + 4 + 8 * taken++) : u32(at + offset);

  const listing = {
    // Old Windows programs write backslashes.
    name: strFromU8(bytes.subarray(at + LENGTH.listing, nameEnd)).replace(/\\/g, '/'),
    encrypted: (u16(at + 8) & 1) === 1,
    method: u16(at + 10),
    crc: u32(at + 16),
    size: figure(24),
    packed: figure(20),
    start: figure(42),
  };
  return { listing, length: extrasEnd + u16(at + 32) - at };
}

type Listing = ReturnType<typeof readListing>['listing'];

async function unpack(
  file: ReadableFile,
  { encrypted, method, crc, size, packed, start }: Listing,
  pause?: Pause,
) {
  if (encrypted || (method !== STORED && method !== DEFLATED)) throw new ZipError('unsupported');
  const header = fields(await file.read(start, LENGTH.entry));
  if (header.u32(0) !== SIGNATURE.entry) throw new ZipError('damaged');
  const body = await file.read(start + LENGTH.entry + header.u16(26) + header.u16(28), packed);
  const bytes = method === STORED ? body : await inflate(body, size, pause);
  if (bytes.length !== size || (await crcOf(bytes, pause)) !== crc) throw new ZipError('damaged');
  return bytes;
}

async function crcOf(bytes: Uint8Array, pause?: Pause): Promise<number> {
  const add = newCrc32();
  let at = 0;
  for (; pause && at + CRC_STEP < bytes.length; at += CRC_STEP) {
    add(bytes.subarray(at, at + CRC_STEP), false);
    await pause();
  }
  return add(bytes.subarray(at), true);
}

async function inflate(body: Uint8Array, size: number, pause?: Pause): Promise<Uint8Array> {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((part) => {
    // Throws once there is more than was listed.
    bytes.set(part, filled);
    filled += part.length;
  });
  const step = pause ? INFLATE_STEP / 4 : INFLATE_STEP;
  for (let at = 0; at < body.length; at += step) {
    await pause?.();
    try {
      stream.push(body.subarray(at, at + step), at + step >= body.length);
    } catch (cause) {
      throw new ZipError('damaged', cause);
    }
  }
  return bytes.subarray(0, filled);
}

type Fields = ReturnType<typeof fields>;

function fields(bytes: Uint8Array) {
  const u16 = (at: number) => {
    if (at + 2 > bytes.length) throw new ZipError('damaged');
    return bytes[at]! + bytes[at + 1]! * 2 ** 8;
  };
  const u32 = (at: number) => u16(at) + u16(at + 2) * 2 ** 16;
  return { bytes, u16, u32, u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32 };
}
