// Separates print from its background in a photo, whatever their colours and however the light falls.
import type { Box } from '@/domain/scanning/label-text';

type Picture = Pick<ImageData, 'data' | 'width' | 'height'>;

/** A connected patch of ink: a letter, a Hindi word, a dot or a ruled line. */
export interface InkBlot extends Box {
  /** Each is `y * width + x` in the whole picture. */
  pixels: number[];
}

export interface Ink {
  width: number;
  /** For each pixel, from 0 for the background to 255 for the strongest print near it. */
  strength: Uint8Array;
  blots: InkBlot[];
}

/** A tile's side, in pixels. The background and the contrast are worked out once for each tile. */
const TILE = 8;
/** In tiles. Far enough that most of what is in reach is background, even among bold letters. */
const BACKGROUND_REACH = 6;
const CONTRAST_REACH = 2;
/** Out of 255. Any weaker contrast is grain or shading. */
const MIN_CONTRAST = 44;
const MIN_INK_STRENGTH = 104;

/** A value for each pixel or each tile, row by row. */
interface Grid {
  values: Uint8Array;
  width: number;
}

type Reducer = (values: Uint8Array) => number;

const medianOf: Reducer = (values) => values.sort()[values.length >> 1] ?? 0;
const maxOf: Reducer = (values) => values.reduce((a, b) => Math.max(a, b));
const minOf: Reducer = (values) => values.reduce((a, b) => Math.min(a, b));

function squareIn({ values, width }: Grid, left: number, top: number, side: number): Uint8Array {
  const [right, bottom] = [Math.min(width, left + side), Math.min(values.length / width, top + side)];
  const found: number[] = [];
  for (let y = Math.max(0, top); y < bottom; y++)
    for (let x = Math.max(0, left); x < right; x++) found.push(values[y * width + x]!);
  return new Uint8Array(found);
}

function tiled(pixels: Grid, sumUp: Reducer): Grid {
  const width = Math.ceil(pixels.width / TILE);
  const values = new Uint8Array(width * Math.ceil(pixels.values.length / pixels.width / TILE)).map((_, at) =>
    sumUp(squareIn(pixels, (at % width) * TILE, Math.floor(at / width) * TILE, TILE)),
  );
  return { values, width };
}

function widened(tiles: Grid, reach: number, sumUp: Reducer): Grid {
  const { width } = tiles;
  const values = tiles.values.map((_, at) =>
    sumUp(squareIn(tiles, (at % width) - reach, Math.floor(at / width) - reach, 2 * reach + 1)),
  );
  return { values, width };
}

function blotsIn(strength: Uint8Array, width: number): InkBlot[] {
  const unvisited = strength.map((value) => Number(value >= MIN_INK_STRENGTH));
  const blots: InkBlot[] = [];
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
  const tileValueAt = (tiles: Grid, at: number) =>
    tiles.values[Math.floor(at / width / TILE) * tiles.width + Math.floor((at % width) / TILE)]!;

  // Where two backgrounds meet, as at the edge of a board, every shade between them counts as background.
  const background = widened(tiled({ values: greys, width }, medianOf), BACKGROUND_REACH, medianOf);
  const [darkest, lightest] = [widened(background, 1, minOf), widened(background, 1, maxOf)];
  const contrasts = greys.map((grey, at) =>
    Math.max(0, tileValueAt(darkest, at) - grey, grey - tileValueAt(lightest, at)),
  );

  const strongest = widened(tiled({ values: contrasts, width }, maxOf), CONTRAST_REACH, maxOf);
  const strength = contrasts.map(
    (contrast, at) => (255 * contrast) / Math.max(MIN_CONTRAST, tileValueAt(strongest, at)),
  );
  return { width, strength, blots: blotsIn(strength, width) };
}
