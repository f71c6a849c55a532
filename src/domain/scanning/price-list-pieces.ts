// Cuts the cells of a price list into words and prices, and finds what stands beside and above each.
import { headsQuantity, isKnownHeading } from './price-list-columns';
import { partOf, rowsApart, surenessOf, type Cell } from './price-list-layout';
import { findPrices, IN_PLACE_OF_PRICE, isKind, kindIn, SIZE, type WrittenPrice } from './price-list-words';

export interface Piece extends Cell {
  price?: WrittenPrice;
  /** A number at the end of some words, which may as well be part of them: "Chicken 65", "Since 1998". */
  mayBePartOfName?: boolean;
}

export type Price = Piece & { price: WrittenPrice };

/**
 * How far apart, in letter heights, two cells of one row may be. A photo taken from one side makes the rows fan
 * out.
 */
const SAME_ROW = 0.8;
/** A figure that was read this surely does not begin with a misread rupee sign. */
const SURE_FIGURE = 0.9;
const SERIAL_HEADING = /^(?:s[lr]?\.? ?)?(?:no|क्र|सं)/i;

export const middleOf = ({ left, right }: Cell) => (left + right) / 2;
export const isPrice = (piece: Piece | undefined): piece is Price => piece?.price !== undefined;
const shareColumn = (a: Cell, b: Cell) => a.left < b.right && a.right > b.left;

/** The nearest cell on the same row, to the left (-1) or to the right (1). */
export function beside<Other extends Cell>(cell: Cell, side: 1 | -1, others: Other[]): Other | undefined {
  const ahead = (other: Cell) => side * (middleOf(other) - middleOf(cell));
  const gap = (other: Cell) => Math.max(other.left - cell.right, cell.left - other.right);
  const row = others
    .filter((other) => ahead(other) > 0 && gap(other) > -cell.size && rowsApart(cell, other) < SAME_ROW)
    .sort((a, b) => gap(a) - gap(b));
  // Where rows are tight, two of one column can both be in reach.
  const [nearest] = row;
  const inColumn = row.filter((other) => nearest && shareColumn(other, nearest));
  return inColumn.sort((a, b) => rowsApart(cell, a) - rowsApart(cell, b))[0] ?? nearest;
}

/** The cells of the same column, above (-1) or below (1), the nearest first. */
export const column = <Other extends Cell>(cell: Cell, side: 1 | -1, others: Other[]): Other[] =>
  others
    .filter((other) => side * (other.y - cell.y) > cell.size / 2 && shareColumn(cell, other))
    .sort((a, b) => side * (a.y - b.y));

const isOnlyPrice = (cell: Cell | undefined) => cell !== undefined && findPrices(cell.text)[0]?.from === 0;

/** The word of a heading such as "Half Full" that stands over the figure, if the heading is only kinds. */
function kindOver(figure: Cell, heading: Cell): string | undefined {
  const words = [...heading.text.matchAll(/\S+/g)].map(({ 0: word, index }) =>
    partOf(heading, index, index + word.length),
  );
  if (!words.every(({ text }) => kindIn(text))) return undefined;
  const offCentre = (word: Cell) => Math.abs(middleOf(word) - middleOf(figure));
  return kindIn(words.sort((a, b) => offCentre(a) - offCentre(b))[0]?.text ?? '');
}

/** Splits a cell into its words and prices. If the next cell is a price, a bare number at its end stays in the name. */
export function piecesOf(cell: Cell, cells: Cell[]): Piece[] {
  const pieces: Piece[] = [];
  let at = 0;
  for (const { price, from, to } of findPrices(cell.text)) {
    const [words, figure] = [partOf(cell, at, from), partOf(cell, from, to)];
    const mayBePartOfName =
      /\p{L}/u.test(words.text) &&
      !price.certain &&
      !isKind(words.text) &&
      !column(figure, -1, cells).some((above) => kindOver(figure, above));
    if (mayBePartOfName && isOnlyPrice(beside(cell, 1, cells))) break;
    const withoutSign = (surenessOf(figure) ?? 0) >= SURE_FIGURE ? null : price.withoutSign;
    pieces.push(words, { ...figure, price: { ...price, withoutSign }, mayBePartOfName });
    at = to;
  }
  return [...pieces, partOf(cell, at, cell.text.length)]
    .map((piece) => ({ ...piece, text: piece.text.trim() }))
    .filter(({ text }) => text.length > 1 || /\d/.test(text));
}

/** Whether words such as "MRP" are in the place of a row's price, and do not head the prices below. */
export function standsForPrice(words: Piece, pieces: Piece[]): boolean {
  if (!IN_PLACE_OF_PRICE.test(words.text)) return false;
  const above = column(words, -1, pieces);
  return (
    !isKnownHeading(words.text) ||
    (isPrice(above[0]) && !above.some(({ text }, at) => text === words.text && !above[at + 1]?.price))
  );
}

/** The words above a column of numbers, such as "MRP" or "Half". */
export function headingOf(price: Cell, pieces: Piece[]): string | undefined {
  // Two or three letters among the prices are a price that was misread.
  const isMisread = (other: Piece) =>
    other.text.length <= 3 && !isKnownHeading(other.text) && isPrice(beside(other, -1, pieces));
  const labelsOwnPrice = (other: Piece) => {
    const next = beside(other, 1, pieces);
    return isPrice(next) && next.left - other.right < other.size && isKnownHeading(other.text);
  };
  const words = column(price, -1, pieces).filter(
    (other) => !other.price && !isMisread(other) && !labelsOwnPrice(other) && !standsForPrice(other, pieces),
  );
  // A column of quantities has "1 kg" among its bare numbers.
  const top = words.find(({ text }) => !SIZE.test(text));
  if (top && headsQuantity(top.text)) return top.text;
  const [above] = words;
  if (!above || isKnownHeading(above.text)) return above?.text;
  const kind = kindOver(price, above);
  if (kind) return kind;
  const isShort = above.right - above.left < 8 * above.size;
  return isShort && !SERIAL_HEADING.test(above.text) ? above.text : undefined;
}
