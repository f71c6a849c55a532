// Pairs the names on a photographed menu board or rate card with their prices.
import { median } from '@/domain/base/median';
import { productKey } from '@/domain/products/product';
import { measureOf } from '@/domain/products/units';
import type { FoundLine } from './label-text';
import { headsQuantity, isKnownHeading, sellingPricesIn } from './price-list-columns';
import { cellsOf, partOf, rowsApart, type Cell } from './price-list-layout';
import { cleanName, findPrices, type WrittenPrice } from './price-list-words';

export interface ListedItem {
  name: string;
  ratePaise: number;
  /** Null unless the list says what the price is for. */
  unit: string | null;
  /** The other possible price, where a rupee sign may have been read as a digit. */
  alternativePaise: number | null;
}

interface Piece extends Cell {
  price?: WrittenPrice;
  /** A number at the end of some words, which may as well be part of them: "Chicken 65", "Since 1998". */
  mayBePartOfName?: boolean;
}

type Price = Piece & { price: WrittenPrice };

interface Pair {
  name: string;
  at: Cell;
  unit: string | null;
  price: Price;
}

/**
 * How far apart, in letter heights, two cells of one row may be. A photo taken from one side makes the rows fan
 * out.
 */
const SAME_ROW = 0.8;
const SIZE = /^\(?[\d./½¼]+ ?[\p{L}\p{M}]+\.?\)?$/u;
const BARE_SERIAL = /^\d{1,3} (?=\p{L})/u;
const SERIAL_HEADING = /^(?:s[lr]?\.? ?)?(?:no|क्र|सं)/i;

const middleOf = ({ left, right }: Cell) => (left + right) / 2;
const isPrice = (piece: Piece | undefined): piece is Price => piece?.price !== undefined;

/** The nearest cell on the same row, to the left (-1) or to the right (1). */
function beside<Other extends Cell>(cell: Cell, side: 1 | -1, others: Other[]): Other | undefined {
  const ahead = (other: Cell) => side * (middleOf(other) - middleOf(cell));
  const gap = (other: Cell) => Math.max(other.left - cell.right, cell.left - other.right);
  const row = others
    .filter((other) => ahead(other) > 0 && gap(other) > -cell.size && rowsApart(cell, other) < SAME_ROW)
    .sort((a, b) => gap(a) - gap(b));
  // Where rows are tight, two of one column can both be in reach.
  const [nearest] = row;
  const inColumn = row.filter((other) => nearest && other.left < nearest.right && other.right > nearest.left);
  return inColumn.sort((a, b) => rowsApart(cell, a) - rowsApart(cell, b))[0] ?? nearest;
}

const isOnlyPrice = (cell: Cell | undefined) => cell !== undefined && findPrices(cell.text)[0]?.from === 0;

/** Splits a cell into its words and prices. If the next cell is a price, a bare number at its end stays in the name. */
function piecesOf(cell: Cell, cells: Cell[]): Piece[] {
  const pieces: Piece[] = [];
  let at = 0;
  for (const { price, from, to } of findPrices(cell.text)) {
    const mayBePartOfName = from > 0 && !price.certain;
    if (mayBePartOfName && isOnlyPrice(beside(cell, 1, cells))) break;
    pieces.push(partOf(cell, at, from), { ...partOf(cell, from, to), price, mayBePartOfName });
    at = to;
  }
  return [...pieces, partOf(cell, at, cell.text.length)]
    .map((piece) => ({ ...piece, text: piece.text.trim() }))
    .filter(({ text }) => text.length > 1 || /\d/.test(text));
}

/** The words above a price, the nearest first. */
const wordsAbove = (price: Cell, pieces: Piece[]) =>
  pieces.filter((other) => !other.price && other.y < price.y).sort((a, b) => b.y - a.y);

/** The words above a column of numbers, such as "MRP" or "Half". */
function headingOf(price: Cell, pieces: Piece[]): string | undefined {
  const column = wordsAbove(price, pieces).filter(
    (other) => other.left < price.right && other.right > price.left,
  );
  // A column of quantities has "1 kg" among its bare numbers.
  const top = column.find(({ text }) => !SIZE.test(text));
  if (top && headsQuantity(top.text)) return top.text;
  const [above] = column;
  if (!above || isKnownHeading(above.text)) return above?.text;
  const isShort = above.right - above.left < 8 * above.size;
  return isShort && !SERIAL_HEADING.test(above.text) ? above.text : undefined;
}

/** The name before a row's first price, with the size that may have a column of its own. */
function nameBefore(price: Price, pieces: Piece[]): Pick<Pair, 'name' | 'at'> | null {
  const near = beside(price, -1, pieces);
  if (!near || near.price) return null;
  const far = SIZE.test(near.text) ? beside(near, -1, pieces) : undefined;
  const [at, text] = far && !far.price ? [far, `${far.text} ${near.text}`] : [near, near.text];
  const name = cleanName(text);
  return name ? { name, at } : null;
}

function pairsFrom(first: Price, pieces: Piece[], titles: Piece[]): Pair[] {
  const named = nameBefore(first, pieces);
  if (!named) return [];
  const prices = [first];
  for (let next = beside(first, 1, pieces); isPrice(next); next = beside(next, 1, pieces)) prices.push(next);
  const row = prices.map((price) => ({ ...price, heading: headingOf(price, pieces) }));
  return sellingPricesIn(row, wordsAbove(first, titles)[0]?.text ?? '').map(({ figure, kinds, unit }) => ({
    ...named,
    name: kinds.length > 0 ? `${named.name} (${kinds.join(', ')})` : named.name,
    unit: unit ?? null,
    price: figure,
  }));
}

/**
 * Drops the numbers that merely end a name, unless most prices are written that way or they line up with other
 * prices.
 */
function withoutStrayNumbers(pairs: Pair[]): Pair[] {
  const firm = pairs.filter(({ price }) => !price.mayBePartOfName);
  if (firm.length * 2 < pairs.length) return pairs;
  return pairs.filter(
    ({ price }) =>
      !price.mayBePartOfName || firm.some((other) => Math.abs(other.price.right - price.right) < price.size),
  );
}

/** On a numbered list, removes the serial numbers from names, also where the full stop after one was not read. */
function withoutSerials(pairs: Pair[], cells: Cell[]): Pair[] {
  const withPoint = cells.filter(({ text }) => /^\d{1,3}[.)](?!\d)/.test(text));
  const without = pairs.filter(({ name }) => BARE_SERIAL.test(name) && !measureOf(name.split(' ')[1] ?? ''));
  if ((withPoint.length + without.length) * 2 <= Math.max(4, pairs.length)) return pairs;
  return pairs.map((pair) => ({ ...pair, name: pair.name.replace(BARE_SERIAL, '') }));
}

/** Down the first column, and then down the next. */
function inReadingOrder(pairs: Pair[]): Pair[] {
  const columns: Pair[][] = [];
  let edge = -Infinity;
  for (const pair of [...pairs].sort((a, b) => a.at.left - b.at.left)) {
    if (pair.at.left > edge) {
      columns.push([]);
      edge = pair.price.right;
    }
    columns.at(-1)!.push(pair);
  }
  return columns.flatMap((column) => column.sort((a, b) => a.at.y - b.at.y));
}

/**
 * Decides where a first digit is a misread rupee sign. "345" is ₹45 on a list whose other prices have signs, and
 * may be on one where every price starts with such a digit.
 */
function itemsOf(pairs: Pair[]): ListedItem[] {
  const prices = pairs.map(({ price }) => price.price);
  const signed = prices.filter((price) => price.signed);
  const unsigned = prices.filter((price) => !price.signed && price.withoutSign === null);
  const inDoubt = signed.length > unsigned.length || (unsigned.length === 0 && prices.length >= 4);
  const usual = median([...signed, ...unsigned].map(({ paise }) => paise));
  const distanceFromUsual = (paise: number) => Math.abs(Math.log(paise / usual));

  return pairs.map(({ name, unit, price: { price } }) => {
    const { paise } = price;
    const other = inDoubt ? price.withoutSign : null;
    return other !== null && usual > 0 && distanceFromUsual(other) < distanceFromUsual(paise)
      ? { name, unit, ratePaise: other, alternativePaise: paise }
      : { name, unit, ratePaise: paise, alternativePaise: other };
  });
}

/** The list's items in reading order. Headings, phone numbers and whatever else has no price are left out. */
export function readPriceList(lines: FoundLine[]): ListedItem[] {
  const cells = cellsOf(lines);
  const pieces = cells.flatMap((cell) => piecesOf(cell, cells));
  const titles = pieces.filter((piece) => !beside(piece, -1, pieces) && !beside(piece, 1, pieces));
  const pairs = pieces.filter(isPrice).flatMap((price) => pairsFrom(price, pieces, titles));
  const items = itemsOf(inReadingOrder(withoutSerials(withoutStrayNumbers(pairs), cells)));
  const keys = items.map(({ name, ratePaise }) => `${productKey(name)} ${ratePaise}`);
  return items.filter((_, index) => keys.indexOf(keys[index]!) === index);
}
