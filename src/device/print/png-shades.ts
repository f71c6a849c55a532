import { unzlibSync } from 'fflate';
import type { Shades } from '@/domain/sales/printer';

/** By PNG's colour type: grey, colour, and each with alpha. iOS picks one, and 8 or 16 bits, to suit the picture. */
const CHANNELS: Record<number, number> = { 0: 1, 2: 3, 4: 2, 6: 4 };

/** Reads the green, or the grey, of a PNG that iOS made. The decoders on npm need more than Hermes has. */
export function pngShades(png: Uint8Array): Shades {
  const file = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const [width, height] = [file.getUint32(16), file.getUint32(20)];
  const [sampleBytes, channels, interlaced] = [file.getUint8(24) / 8, CHANNELS[file.getUint8(25)], png[28]];
  if (!channels || sampleBytes < 1 || interlaced) throw new Error('This kind of PNG is not read');

  const rows = unzlibSync(imageData(png, file));
  const pixelBytes = channels * sampleBytes;
  const green = channels > 2 ? sampleBytes : 0;
  const levels = new Uint8Array(width * height);
  // A byte is stored as its difference from the same byte of its neighbours, so the other channels can be skipped.
  for (let y = 0, at = 0; y < height; y++) {
    const start = y * (1 + width * pixelBytes);
    const filter = rows[start];
    for (let x = 0; x < width; x++, at++) {
      const left = x > 0 ? (levels[at - 1] ?? 0) : 0;
      const above = y > 0 ? (levels[at - width] ?? 0) : 0;
      const corner = x > 0 && y > 0 ? (levels[at - width - 1] ?? 0) : 0;
      levels[at] = (rows[start + 1 + x * pixelBytes + green] ?? 0) + predicted(filter, left, above, corner);
    }
  }
  return { width, height, levels };
}

const IDAT = 0x49444154;

function imageData(png: Uint8Array, file: DataView): Uint8Array {
  const joined = new Uint8Array(png.length);
  let size = 0;
  for (let at = 8; at < png.length; at += file.getUint32(at) + 12) {
    if (file.getUint32(at + 4) !== IDAT) continue;
    joined.set(png.subarray(at + 8, at + 8 + file.getUint32(at)), size);
    size += file.getUint32(at);
  }
  return joined.subarray(0, size);
}

function predicted(filter: number | undefined, left: number, above: number, corner: number): number {
  if (filter === 1) return left;
  if (filter === 2) return above;
  if (filter === 3) return (left + above) >> 1;
  if (filter !== 4) return 0;
  const toLeft = Math.abs(above - corner);
  const toAbove = Math.abs(left - corner);
  const toCorner = Math.abs(left + above - 2 * corner);
  if (toLeft <= toAbove && toLeft <= toCorner) return left;
  return toAbove <= toCorner ? above : corner;
}
