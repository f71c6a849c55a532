import { pngDarkest } from '@/device/print/png-shades';
import type { Point } from './found-qr';

/** Paper is lighter than this even in shade, and a logo's coloured ground is not. */
const DARK = 96;
/** Light falls off across a sheet more gently than this, over `REACH` pixels. */
const EDGE = 24;
const REACH = 2;

/** Two opposite corners of all that is drawn on a picture's blank ground. Empty if it is all blank. */
export function cornersOfMarks(png: Uint8Array): Point[] {
  const { width, height, levels } = pngDarkest(png);
  const levelAt = (x: number, y: number) => levels[Math.max(0, y) * width + Math.max(0, x)] ?? 0;
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const level = levelAt(x, y);
      const step = Math.max(Math.abs(level - levelAt(x - REACH, y)), Math.abs(level - levelAt(x, y - REACH)));
      if (level >= DARK && step <= EDGE) continue;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = y;
    }
  }
  if (right < 0) return [];
  return [
    { x: left - REACH, y: top - REACH },
    { x: right + 1, y: bottom + 1 },
  ];
}
