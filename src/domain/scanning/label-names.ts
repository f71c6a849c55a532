// What a packet may be called: its largest print, without offers, weights and what was hard to read.
import { searchKey, tidyLine } from '@/domain/base/text';
import { centreOf, directionOf, seenFrom, sizeOf, type Corners, type FoundLine } from './label-text';

const MAX_NAMES = 10;
/** What is printed large, but names nothing. */
const NOT_A_NAME = new RegExp(
  [
    String.raw`^\P{L}*(?:(?:k?g|gms?|ml|l|ltr|units?|pcs|n|x)(?!\p{L})\P{L}*)*$`,
    String.raw`\d ?%|\b(?:free|offer|extra|save|saver|value|pack ?of|buy \d|new|now|net (?:wt|weight|qty|quantity|vol\w*))\b`,
    String.raw`\bm\.? ?r\.? ?p\b|\brs\.? ?\d|₹|\b(?:exclusive|family|combo|mega|jumbo) pack\b|^no (?:added|maida|palm)`,
  ].join('|'),
  'iu',
);
/** The words of a name have more in common than this share of their size. */
const ALIKE = { word: 0.55, line: 0.72, nextLine: 0.4 };
/** What is left of a line's claim to be first. */
const WEIGHT = { notAName: 0.3, sentence: 0.6, part: 0.45 };

interface Print {
  text: string;
  corners: Corners | null;
  /** The height of its letters. */
  size: number;
  sureness: number;
  /** The lines that it was joined from. */
  parts: Print[];
}

function printOf({ text, corners, words = [] }: FoundLine): Print {
  const sureness = Math.min(1, ...words.map((word) => (/\p{L}/u.test(word.text) ? (word.sureness ?? 1) : 1)));
  const name = tidyLine(text).replace(/^[^\p{L}\p{N}(₹]+|[ *#"'|\\®™,:;=]+$/gu, '');
  return { text: name, corners, size: corners ? sizeOf(corners) : 0, sureness, parts: [] };
}

/** Where `next` lies from `print`, in the heights of its letters, or null if the two are not printed alike. */
function placeFrom(print: Print, next: Print, alike: number) {
  if (print === next || !print.corners || !next.corners) return null;
  const turned =
    directionOf(print.corners[0], print.corners[1]) - directionOf(next.corners[0], next.corners[1]);
  const [small, large] = [Math.min(print.size, next.size), Math.max(print.size, next.size)];
  if (Math.cos(turned) < 0.95 || small < alike * large) return null;
  const at = (point: Corners[0]) => seenFrom(print.corners!, point);
  const [length, start, end] = [at(print.corners[1]).x, at(next.corners[0]).x, at(next.corners[1]).x];
  return {
    across: (start - length) / large,
    down: (at(centreOf(next.corners)).y - print.size / 2) / ((print.size + next.size) / 2),
    shared: (Math.min(length, end) - Math.max(0, start)) / Math.min(length, end - start),
  };
}

function followsOnRow(print: Print, next: Print): boolean {
  const place = placeFrom(print, next, ALIKE.word);
  return place !== null && Math.abs(place.down) < 0.5 && Math.abs(place.across) < 0.8 && place.shared < 0.5;
}

function followsBelow(print: Print, next: Print, alike: number): boolean {
  const place = placeFrom(print, next, alike);
  const isName = ({ text }: Print) => !NOT_A_NAME.test(text) && text.split(' ').length <= 3;
  return (
    place !== null &&
    place.down > 0.5 &&
    place.down < 1.9 &&
    place.shared > 0.6 &&
    isName(print) &&
    isName(next)
  );
}

function joined(parts: Print[]): Print {
  const [first, last] = [parts[0]!, parts.at(-1)!];
  return {
    text: parts.map(({ text }) => text).join(' '),
    corners: first.corners &&
      last.corners && [first.corners[0], last.corners[1], last.corners[2], first.corners[3]],
    size: Math.max(...parts.map(({ size }) => size)),
    sureness: Math.min(...parts.map(({ sureness }) => sureness)),
    parts,
  };
}

/** Strings the prints together, at most `most` to a run. */
function runsOf(prints: Print[], follows: (print: Print, next: Print) => boolean, most: number): Print[] {
  const left = new Set(prints);
  const starts = prints.filter((print) => !prints.some((other) => follows(other, print)));
  return [...starts, ...prints].flatMap((start) => {
    const run: Print[] = [];
    for (let at: Print | undefined = start; at && run.length < most && left.delete(at);) {
      run.push(at);
      at = [...left].find((next) => follows(run.at(-1)!, next));
    }
    return run.length > 1 ? joined(run) : run;
  });
}

function claimOf({ text, size, sureness }: Print): number {
  const kind = NOT_A_NAME.test(text) ? WEIGHT.notAName : text.split(' ').length > 4 ? WEIGHT.sentence : 1;
  return size * kind * Math.min(1, 0.2 + sureness);
}

/** The likeliest first. A name on two or three lines is offered whole, and later line by line. */
export function namesIn(lines: FoundLine[]): string[] {
  const prints = lines.map(printOf).filter(({ text }) => [...text].length >= 2 && /[\p{L}\p{N}]/u.test(text));
  const rows = runsOf(prints, followsOnRow, 4).map((row) => ({ ...row, parts: [] }));
  const blocks = runsOf(rows, (print, next) => followsBelow(print, next, ALIKE.line), 3);
  const ranked = blocks
    .flatMap((block) => [
      { print: block, claim: claimOf(block) },
      ...block.parts.map((print) => ({ print, claim: claimOf(print) * WEIGHT.part })),
    ])
    .sort((a, b) => b.claim - a.claim)
    .map(({ print }) => print);

  // The likeliest with a smaller line just above or below it, as a brand has its flavour.
  const [first] = ranked;
  const ends = first && (first.parts.length > 0 ? first.parts : [first]);
  const others = rows.filter((row) => !ends?.includes(row) && row.sureness >= 0.5);
  const above = ends && others.find((row) => followsBelow(row, ends[0]!, ALIKE.nextLine));
  const below = ends && others.find((row) => followsBelow(ends.at(-1)!, row, ALIKE.nextLine));
  const longer = first
    ? [...(above ? [joined([above, first])] : []), ...(below ? [joined([first, below])] : [])]
    : [];

  const names = [...ranked.slice(0, 3), ...longer, ...ranked.slice(3)].map(({ text }) => text);
  const keys = names.map(searchKey);
  return names.filter((name, index) => keys.indexOf(searchKey(name)) === index).slice(0, MAX_NAMES);
}
