import { deflateSync, strToU8, Zip, ZipDeflate, ZipPassThrough, type ZipInputFile } from 'fflate';
import type { WriteChunk } from '@/domain/base/long-work';

/** A zip can hold only dates from 1980 to 2099, and a phone's clock can be anything. */
const [EARLIEST, LATEST] = [Date.UTC(1981, 0), Date.UTC(2099, 0)];
export const DEFLATED = 8;

export interface ZipWriter {
  /** Packs one whole entry and writes it out at once. Text is saved as UTF-8. Gives its checksum. */
  add(name: string, content: Uint8Array | string): number;
  /** Packs an entry as `fill` writes it, for one that is too large to hold. Level 0 suits what is packed already. */
  stream<T>(name: string, fill: (write: WriteChunk) => Promise<T>, level?: 0 | 3): Promise<T>;
  end(): void;
}

/** It holds on to nothing of an added entry but its name, so its memory is that of the largest one. */
export function zipWriter(write: WriteChunk, now: number): ZipWriter {
  // fflate hands a failed write back to this same function, which must not write again.
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });
  const mtime = Math.min(Math.max(now, EARLIEST), LATEST);
  return {
    add(filename, content) {
      const bytes = typeof content === 'string' ? strToU8(content) : content;
      // Not `ZipDeflate`: the zip would keep each one's buffers to the end.
      const entry: ZipInputFile = {
        filename,
        mtime,
        size: bytes.length,
        crc: crc32(bytes),
        compression: DEFLATED,
      };
      zip.add(entry);
      entry.ondata?.(null, deflateSync(bytes, { level: 3 }), true);
      return entry.crc;
    },
    async stream(filename, fill, level = 3) {
      const entry = Object.assign(new ZipDeflate(filename, { level }), { mtime });
      zip.add(entry);
      const result = await fill((bytes) => entry.push(bytes));
      entry.push(new Uint8Array(), true);
      return result;
    },
    end: () => zip.end(),
  };
}

/** fflate exports no CRC function, so this passes the bytes through a zip entry. */
export function newCrc32(): (piece: Uint8Array, isLast: boolean) => number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  return (piece, isLast) => {
    entry.push(piece, isLast);
    return entry.crc >>> 0;
  };
}

export const crc32 = (bytes: Uint8Array): number => newCrc32()(bytes, true);
