// Straightens the text of a photographed price list and groups it into cells, however the recogniser split it.
import { median } from '@/domain/base/median';
import { latinDigits, tidyLine } from '@/domain/base/text';
import {
  centreOf,
  directionOf,
  mapCorners,
  turn,
  type Corners,
  type FoundLine,
  type FoundText,
} from './label-text';

/** Words that belong together, with a wide gap or a dotted leader on either side. */
export interface Cell {
  text: string;
  left: number;
  right: number;
  /** Halfway down its letters. */
  y: number;
  /** The height of its letters. */
  size: number;
  /** How the rows near it fall from left to right, which varies across a photo that was taken from one side. */
  slope: number;
  /** Where its words are, and how surely each was read. Empty if the recogniser does not say. */
  marks: { left: number; right: number; sureness: number }[];
}

const DEGREE = Math.PI / 180;
/** How far the tilt that a recogniser reports may be from the true one. Apple Vision reports none. */
const TILT_ERRORS = Array.from(
  { length: 81 },
  (_, step) => Math.ceil(step / 2) * (-1) ** step * 0.25 * DEGREE,
);
/** In letter heights. A space is about half of one, and a whole one in typewritten text. */
const WIDEST_SPACE = 1.4;
const LEADER = /(?:[.·•_=*~\-–—] ?){2,}|[…|।]+/g;
const NEAR_LINES = 9;
const ORIGIN = { x: 0, y: 0 };

function levelled(text: string, corners: Corners, tilt: number): Cell {
  const level = mapCorners(corners, (point) => turn(point, -tilt, ORIGIN));
  const [a, b, c, d] = level;
  const size = Math.hypot(d.x - a.x, d.y - a.y);
  return {
    text,
    left: (a.x + d.x) / 2,
    right: (b.x + c.x) / 2,
    y: centreOf(level).y,
    size,
    slope: 0,
    marks: [],
  };
}

/** How tightly the values cluster: about 1 for each value that nearly equals another. */
function clustering(values: number[], reach: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  return sorted
    .slice(1)
    .reduce((sum, value, index) => sum + Math.max(0, 1 - (value - sorted[index]!) / reach), 0);
}

const placesOf = (texts: FoundText[]) => texts.flatMap(({ corners }) => (corners ? [corners] : []));

/** The angle at which most words share a row with another, and most lines start below another. */
function tiltOf(found: FoundLine[]): number {
  const lines = placesOf(found);
  const words = placesOf(found.flatMap((line) => (line.words.length > 0 ? line.words : line)));
  const reported = median(lines.map(([start, end]) => directionOf(start, end)));
  const reach = median(lines.map((corners) => levelled('', corners, reported).size)) / 2;
  let best = { tilt: reported, order: 0 };
  for (const tilt of TILT_ERRORS.map((error) => reported + error)) {
    const rows = words.map((corners) => turn(centreOf(corners), -tilt, ORIGIN).y);
    const starts = lines.map(([start]) => turn(start, -tilt, ORIGIN).x);
    const order = clustering(rows, reach) + clustering(starts, reach);
    if (order > best.order) best = { tilt, order };
  }
  return best.tilt;
}

/** A slice of a cell's text. Its position is estimated as if all characters were equally wide. */
export function partOf(cell: Cell, from: number, to: number): Cell {
  const at = (index: number) => cell.left + ((cell.right - cell.left) * index) / cell.text.length;
  return { ...cell, text: cell.text.slice(from, to), left: at(from), right: at(to) };
}

/**
 * Splits a word at dotted leaders. Each leader stays as an empty word, so that its two sides are never joined
 * again.
 */
function splitAtLeaders(word: Cell): Cell[] {
  const parts: Cell[] = [];
  let from = 0;
  for (const { 0: leader, index } of word.text.matchAll(LEADER)) {
    // The dash of "20/-" belongs to the price, and not to the leader.
    const start = word.text[index - 1] === '/' ? index + 1 : index;
    if (start > from) parts.push(partOf(word, from, start));
    from = index + leader.length;
    parts.push({ ...partOf(word, start, from), text: '' });
  }
  return from < word.text.length ? [...parts, partOf(word, from, word.text.length)] : parts;
}

/** Gives the slope that is left at a place after levelling, from the long lines nearest to it. */
function slopesAmong(lines: FoundLine[], tilt: number): (at: Corners) => number {
  const long = placesOf(lines).filter((corners) => {
    const { left, right, size } = levelled('', corners, tilt);
    return right - left > 5 * size;
  });
  const angleOf = ([start, end]: Corners) => directionOf(start, end);
  // Apple Vision's lines all have one angle, which may be wrong.
  if (long.length < 2 * NEAR_LINES || new Set(long.map((line) => angleOf(line).toFixed(2))).size === 1)
    return () => 0;
  return (at) => {
    const here = centreOf(at);
    const away = (line: Corners) => Math.hypot(centreOf(line).x - here.x, centreOf(line).y - here.y);
    const near = [...long].sort((a, b) => away(a) - away(b)).slice(0, NEAR_LINES);
    return median(near.map((line) => Math.tan(angleOf(line) - tilt)));
  };
}

function wordsOf(
  { text, corners, words }: FoundLine,
  tilt: number,
  slopeAt: (at: Corners) => number,
): Cell[] {
  if (!corners) return [];
  const line = { ...levelled(text, corners, tilt), slope: slopeAt(corners) };
  const placed = words.flatMap(({ sureness, ...word }) => {
    if (!word.corners) return [];
    const cell = levelled(word.text, word.corners, tilt);
    return sureness === undefined
      ? cell
      : { ...cell, marks: [{ left: cell.left, right: cell.right, sureness }] };
  });
  // Apple Vision gives a word that it cannot place the box of its whole line.
  const inOrder = placed.every((word, index) => index === 0 || word.left > placed[index - 1]!.left);
  if (placed.length === 0 || placed.length < words.length || !inOrder)
    return [...text.matchAll(/\S+/g)].map((word) => partOf(line, word.index, word.index + word[0].length));
  // Words take the line's height and position, since their own boxes vary with descenders and dots.
  return placed.map((word) => ({ ...word, y: line.y, size: line.size, slope: line.slope }));
}

/** How far apart two cells are up and down, in letter heights. */
export function rowsApart(a: Cell, b: Cell): number {
  const fall = (((a.slope + b.slope) / 2) * (b.left + b.right - a.left - a.right)) / 2;
  return Math.abs(b.y - a.y - fall) / Math.max(a.size, b.size);
}

/** That of the cell's least sure word, or undefined if the recogniser does not say. */
export function surenessOf({ left, right, marks }: Cell): number | undefined {
  const within = marks.filter(
    (mark) =>
      Math.min(right, mark.right) - Math.max(left, mark.left) >
      Math.min(right - left, mark.right - mark.left) / 2,
  );
  return within.length > 0 ? Math.min(...within.map(({ sureness }) => sureness)) : undefined;
}

function joinedAcrossSpaces(words: Cell[]): Cell[] {
  const cells: Cell[] = [];
  const open = new Set<Cell>();
  for (const word of [...words].sort((a, b) => a.left - b.left)) {
    const before = [...open].find(
      (cell) =>
        rowsApart(cell, word) < 0.4 && word.left - cell.right < WIDEST_SPACE * Math.min(cell.size, word.size),
    );
    if (before && word.text)
      Object.assign(before, {
        text: `${before.text} ${word.text}`,
        right: word.right,
        marks: [...before.marks, ...word.marks],
      });
    else if (before) open.delete(before);
    else if (word.text) {
      cells.push({ ...word });
      open.add(cells.at(-1)!);
    }
  }
  return cells;
}

export function cellsOf(lines: FoundLine[]): Cell[] {
  const tilt = tiltOf(lines);
  const slopeAt = slopesAmong(lines, tilt);
  const words = lines.flatMap((line) => wordsOf(line, tilt, slopeAt)).flatMap(splitAtLeaders);
  return joinedAcrossSpaces(words)
    .flatMap(splitAtLeaders)
    .map((cell) => ({ ...cell, text: tidyLine(latinDigits(cell.text)) }))
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
}
