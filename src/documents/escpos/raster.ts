import type { Shades } from '@/domain/sales/printer';
import type { SlipQr } from './slip';

/** Rows of `across` dots, eight to a byte with the leftmost in the top bit. A set bit is black. */
export interface Raster {
  across: number;
  bits: Uint8Array;
}

/** Lighter than mid-grey, since a thin stroke that falls between two dots would otherwise vanish. */
const LIGHTEST_INK = 150;

/** Bayer's 4 × 4 order of dots, which a thermal head prints as even greys. */
const HALFTONE = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5].map((step) => 24 + step * 14);

function plot(across: number, rows: number, isBlack: (x: number, y: number) => boolean): Raster {
  const bits = new Uint8Array((across / 8) * rows);
  for (let y = 0, at = 0; y < rows; y++) {
    for (let x = 0; x < across; at++) {
      let byte = 0;
      for (const end = x + 8; x < end; x++) byte = (byte << 1) | (isBlack(x, y) ? 1 : 0);
      bits[at] = byte;
    }
  }
  return { across, bits };
}

/** Letters and codes need hard edges. A logo is in `halftone`, or its colours would be all black or all white. */
export function rasterOf({ width, height, levels }: Shades, across: number, halftone = false): Raster {
  return plot(across, height, (x, y) => {
    const lightest = halftone ? (HALFTONE[(y % 4) * 4 + (x % 4)] ?? 0) : LIGHTEST_INK;
    return x < width && (levels[y * width + x] ?? 255) < lightest;
  });
}

/** 42 mm, with the blank border. */
export const QR_DOTS = 336;

/** In the middle of the paper, with every square the same whole number of dots. */
export function qrRaster({ side, path }: SlipQr, across: number): Raster {
  const squares = new Uint8Array(side * side);
  // Each run of black squares in `drawQr`'s path.
  for (const [, x, y, length] of path.matchAll(/M(\d+) (\d+)h(\d+)/g)) {
    const start = Number(y) * side + Number(x);
    squares.fill(1, start, start + Number(length));
  }
  const dots = Math.min(Math.round(QR_DOTS / side), Math.floor(across / side));
  const left = Math.floor((across - side * dots) / 2);
  return plot(across, side * dots, (x, y) => {
    const column = Math.floor((x - left) / dots);
    return column >= 0 && column < side && squares[Math.floor(y / dots) * side + column] === 1;
  });
}
