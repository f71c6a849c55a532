import { unzlibSync } from 'fflate';
import type { Shades } from '@/domain/sales/printer';

/** By PNG's colour type: grey, colour, and each with alpha. iOS picks one, and 8 or 16 bits, to suit the picture. */
const CHANNELS: Record<number, number> = { 0: 1, 2: 3, 4: 2, 6: 4 };

export const bytesOfBase64 = (base64: string) =>
  Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));

/** Reads the green, or the grey, of a PNG that iOS made. */
export function pngShades(png: Uint8Array): Shades {
  const { width, height, channels, channel } = decode(png);
  return { width, height, levels: channel(channels > 2 ? 1 : 0) };
}

/** The darkest of each pixel's colours as it looks on white, so that yellow differs from paper. */
export function pngDarkest(png: Uint8Array): Shades {
  const { width, height, channels, channel } = decode(png);
  const levels = channel(0);
  const [green, blue] = channels > 2 ? [channel(1), channel(2)] : [levels, levels];
  const alpha = channels % 2 === 0 ? channel(channels - 1) : undefined;
  for (let at = 0; at < levels.length; at++) {
    const ink = 255 - Math.min(levels[at] ?? 0, green[at] ?? 0, blue[at] ?? 0);
    levels[at] = 255 - (ink * (alpha?.[at] ?? 255)) / 255;
  }
  return { width, height, levels };
}

/** The decoders on npm need more than Hermes has. */
function decode(png: Uint8Array) {
  const file = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const [width, height] = [file.getUint32(16), file.getUint32(20)];
  const [sampleBytes, channels, interlaced] = [file.getUint8(24) / 8, CHANNELS[file.getUint8(25)], png[28]];
  if (!channels || sampleBytes < 1 || interlaced) throw new Error('This kind of PNG is not read');

  const rows = unzlibSync(imageData(png, file));
  const pixelBytes = channels * sampleBytes;

  // A byte is stored as its difference from the same byte of its neighbours, so the other channels can be skipped.
  function channel(index: number) {
    const offset = 1 + index * sampleBytes;
    const levels = new Uint8Array(width * height);
    for (let y = 0, at = 0; y < height; y++) {
      const start = y * (1 + width * pixelBytes);
      const filter = rows[start];
      for (let x = 0; x < width; x++, at++) {
        const left = x > 0 ? (levels[at - 1] ?? 0) : 0;
        const above = y > 0 ? (levels[at - width] ?? 0) : 0;
        const corner = x > 0 && y > 0 ? (levels[at - width - 1] ?? 0) : 0;
        levels[at] = (rows[start + offset + x * pixelBytes] ?? 0) + predicted(filter, left, above, corner);
      }
    }
    return levels;
  }
  return { width, height, channels, channel };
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
