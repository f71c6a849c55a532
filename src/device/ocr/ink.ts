// Tells print from its ground, whatever their colours and however the light falls.
import type { Box } from '@/domain/scanning/label-text';

type Picture = Pick<ImageData, 'data' | 'width' | 'height'>;

/** A connected patch of ink: a letter, a Hindi word, a dot or a ruled line. */
export interface Blot extends Box {
  /** Each is `y * width + x` in the whole picture. */
  pixels: number[];
}

export interface Ink {
  width: number;
  /** For each pixel, from 0 for the ground to 255 for the strongest print near it. */
  strength: Uint8Array;
  blots: Blot[];
}

/** In pixels. The ground and the contrast are worked out once for each tile. */
const TILE = 8;
/** In tiles. Far enough that most of what is in reach is ground, even among bold letters. */
const GROUND_REACH = 6;
const CONTRAST_REACH = 2;
/** Out of 255. Less is grain or shading. */
const LEAST_CONTRAST = 44;
const INKED = 104;

/** A value for each pixel or each tile, row by row. */
interface Grid {
  values: Uint8Array;
  width: number;
}

type SumUp = (values: Uint8Array) => number;

const middle: SumUp = (values) => values.sort()[values.length >> 1] ?? 0;
const most: SumUp = (values) => values.reduce((a, b) => Math.max(a, b));
const least: SumUp = (values) => values.reduce((a, b) => Math.min(a, b));

function squareIn({ values, width }: Grid, left: number, top: number, side: number): Uint8Array {
  const [right, bottom] = [Math.min(width, left + side), Math.min(values.length / width, top + side)];
  const found: number[] = [];
  for (let y = Math.max(0, top); y < bottom; y++)
    for (let x = Math.max(0, left); x < right; x++) found.push(values[y * width + x]!);
  return new Uint8Array(found);
}

function tiled(pixels: Grid, sumUp: SumUp): Grid {
  const width = Math.ceil(pixels.width / TILE);
  const values = new Uint8Array(width * Math.ceil(pixels.values.length / pixels.width / TILE)).map((_, at) =>
    sumUp(squareIn(pixels, (at % width) * TILE, Math.floor(at / width) * TILE, TILE)),
  );
  return { values, width };
}

function widened(tiles: Grid, reach: number, sumUp: SumUp): Grid {
  const { width } = tiles;
  const values = tiles.values.map((_, at) =>
    sumUp(squareIn(tiles, (at % width) - reach, Math.floor(at / width) - reach, 2 * reach + 1)),
  );
  return { values, width };
}

function blotsIn(strength: Uint8Array, width: number): Blot[] {
  const unvisited = strength.map((value) => Number(value >= INKED));
  const blots: Blot[] = [];
  for (let start = unvisited.indexOf(1); start >= 0; start = unvisited.indexOf(1, start)) {
    unvisited[start] = 0;
    const pixels = [start];
    const top = Math.floor(start / width);
    let [left, right, bottom] = [width, 0, top];
    for (const at of pixels) {
      const x = at % width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      bottom = Math.max(bottom, Math.floor(at / width));
      for (let row = at - width; row <= at + width; row += width) {
        for (let next = x > 0 ? row - 1 : row; next <= (x < width - 1 ? row + 1 : row); next++) {
          if (!unvisited[next]) continue;
          unvisited[next] = 0;
          pixels.push(next);
        }
      }
    }
    blots.push({ x: left, y: top, width: right - left + 1, height: bottom - top + 1, pixels });
  }
  return blots;
}

export function inkOf({ data, width, height }: Picture): Ink {
  const greys = new Uint8Array(width * height).map(
    (_, at) => 0.3 * data[at * 4]! + 0.59 * data[at * 4 + 1]! + 0.11 * data[at * 4 + 2]!,
  );
  const under = (tiles: Grid, at: number) =>
    tiles.values[Math.floor(at / width / TILE) * tiles.width + Math.floor((at % width) / TILE)]!;

  // Where two grounds meet, as at the edge of a board, every shade between them is ground.
  const ground = widened(tiled({ values: greys, width }, middle), GROUND_REACH, middle);
  const [darkest, lightest] = [widened(ground, 1, least), widened(ground, 1, most)];
  const contrasts = greys.map((grey, at) =>
    Math.max(0, under(darkest, at) - grey, grey - under(lightest, at)),
  );

  const strongest = widened(tiled({ values: contrasts, width }, most), CONTRAST_REACH, most);
  const strength = contrasts.map(
    (contrast, at) => (255 * contrast) / Math.max(LEAST_CONTRAST, under(strongest, at)),
  );
  return { width, strength, blots: blotsIn(strength, width) };
}
