// Turns a photographed menu board or rate card into products, and says which are in doubt and what was left out.
import { formatMoneyShort } from '@/domain/base/format';
import { median } from '@/domain/base/median';
import { productKey } from '@/domain/products/product';
import { measureOf } from '@/domain/products/units';
import type { FoundLine } from './label-text';
import { isKnownHeading } from './price-list-columns';
import { cellsOf, rowsApart, surenessOf, type Cell } from './price-list-layout';
import { pairsAmong, type Pair } from './price-list-pairs';
import { beside, column, headingOf, piecesOf, standsForPrice, type Piece } from './price-list-pieces';
import { cleanName, isKind } from './price-list-words';

export interface ListedItem {
  name: string;
  /** Null where the list has words in its place, such as "MRP" or "Seasonal". */
  ratePaise: number | null;
  /** Null unless the list says what the price is for. */
  unit: string | null;
  /** The list calls the price an MRP, or says that its prices include GST. */
  isMrp: boolean;
  /** The other possible price, where a rupee sign may have been read as a digit. */
  alternativePaise: number | null;
  /** Why the owner should look before it is saved. */
  doubt: 'name' | 'price' | 'noPrice' | null;
}

export interface PriceList {
  /** In reading order. */
  items: ListedItem[];
  /** The lines that are in no item: titles, phone numbers, and whatever could not be paired. */
  skipped: string[];
}

/** An item, with where its name starts and its row ends. */
interface Placed {
  item: ListedItem;
  at: Cell;
  right: number;
}

const MIN_SURENESS = { name: 0.5, price: 0.6 };
/** A price this many times the usual one, and far above any other, may be two numbers run together. */
const OUTLIER = { usual: 6, next: 4 };
const BARE_SERIAL = /^\d{1,3} (?=\p{L})/u;
const ALL_INCLUDE_GST =
  /\binc[a-z]*\.? (?:of )?(?:all )?(?:gst|tax)|\bgst inc|^m\.?r\.?p\.? (?:price |rate )?list|(?:जीएसटी|gst|करों?) सहित/i;
const NOT_INCLUDED = /(?:\b(?:not|non)|n['’]t)[ -]inc|सहित नहीं/i;

/** On a numbered list, removes the serial numbers from names, also where the full stop after one was not read. */
function withoutSerials(pairs: Pair[], cells: Cell[]): Pair[] {
  const withPoint = cells.filter(({ text }) => /^\d{1,3}[.)](?!\d)/.test(text));
  const without = pairs.filter(({ name }) => BARE_SERIAL.test(name) && !measureOf(name.split(' ')[1] ?? ''));
  if ((withPoint.length + without.length) * 2 <= Math.max(4, pairs.length)) return pairs;
  return pairs.map((pair) => ({ ...pair, name: pair.name.replace(BARE_SERIAL, '') }));
}

/** Down the first column, and then down the next. */
function inReadingOrder(placed: Placed[]): ListedItem[] {
  const columns: Placed[][] = [];
  let edge = -Infinity;
  for (const one of [...placed].sort((a, b) => a.at.left - b.at.left)) {
    if (one.at.left > edge) {
      columns.push([]);
      edge = one.right;
    }
    columns.at(-1)!.push(one);
  }
  return columns.flatMap((each) => each.sort((a, b) => a.at.y - b.at.y)).map(({ item }) => item);
}

/**
 * Decides where a first digit is a misread rupee sign. "345" is ₹45 on a list whose other prices have signs, and
 * may be on one where every price starts with such a digit.
 */
function signSettler(pairs: Pair[]) {
  const prices = pairs.map(({ price }) => price.price);
  const signed = prices.filter((price) => price.signed);
  const unsigned = prices.filter((price) => !price.signed && price.withoutSign === null);
  const inDoubt = signed.length > unsigned.length || (unsigned.length === 0 && prices.length >= 4);
  const usual = median([...signed, ...unsigned].map(({ paise }) => paise));
  const distanceFromUsual = (paise: number) => Math.abs(Math.log(paise / usual));
  return ({ price: { price } }: Pair) => {
    const [{ paise }, other] = [price, inDoubt ? price.withoutSign : null];
    return other !== null && usual > 0 && distanceFromUsual(other) < distanceFromUsual(paise)
      ? { ratePaise: other, alternativePaise: paise }
      : { ratePaise: paise, alternativePaise: other };
  };
}

function doubtAbout({ at, price, isUnexplained, isOtherFigure }: Pair, all: number[]): ListedItem['doubt'] {
  const { paise, certain } = price.price;
  const next = Math.max(...all.filter((other) => other !== paise));
  const isOutlier =
    !certain && all.length >= 5 && paise > OUTLIER.usual * median(all) && paise > OUTLIER.next * next;
  if (isOutlier || isOtherFigure || (surenessOf(price) ?? 1) < MIN_SURENESS.price) return 'price';
  return isUnexplained || at.some((line) => (surenessOf(line) ?? 1) < MIN_SURENESS.name) ? 'name' : null;
}

const withKinds = (name: string, kinds: string[]) =>
  kinds.length > 0 ? `${name} (${kinds.join(', ')})` : name;

/** "60/110" is two products. Their kinds end the name or head the column, as "Half/Full". */
function splitAtSlashes(item: ListedItem, amounts: number[], heading = ''): ListedItem[] {
  const [ending = '', inName = ''] =
    / ?\(([^()]*\/[^()]*)\)$/.exec(item.name) ?? / (\S+ ?\/ ?\S+)$/.exec(item.name) ?? [];
  const kinds = (inName || heading).split(/ ?\/ ?/);
  if (kinds.length !== amounts.length)
    return amounts.map((ratePaise) => ({
      ...item,
      name: withKinds(item.name, [formatMoneyShort(ratePaise)]),
      ratePaise,
      doubt: 'name',
    }));
  const name = item.name.slice(0, item.name.length - ending.length);
  // "Tea/Coffee 10/20" names two things, and not two kinds of one.
  const named = (kind: string) =>
    ending.endsWith(')') || !ending || isKind(kind) ? withKinds(name, [kind]) : `${name} ${kind}`;
  return amounts.map((ratePaise, index) => ({ ...item, name: named(kinds[index]!), ratePaise }));
}

function pricedItems(pairs: Pair[], pieces: Piece[]): Placed[] {
  const settled = signSettler(pairs);
  const all = pairs.map((pair) => settled(pair).ratePaise);
  const allIncludeGst = pieces.some(({ text }) => ALL_INCLUDE_GST.test(text) && !NOT_INCLUDED.test(text));
  return pairs.flatMap((pair) => {
    const { size, paise, morePaise } = pair.price.price;
    const amounts = settled(pair);
    const item: ListedItem = {
      ...amounts,
      name: withKinds(pair.name, size ? [...pair.kinds, size] : pair.kinds),
      unit: size ? null : pair.unit,
      isMrp: pair.isMrp || allIncludeGst,
      doubt: amounts.alternativePaise === null ? doubtAbout(pair, all) : 'price',
    };
    const items =
      morePaise.length > 0
        ? splitAtSlashes(item, [paise, ...morePaise], headingOf(pair.price, pieces))
        : [item];
    return items.map((one) => ({ item: one, at: pair.at[0], right: pair.price.right }));
  });
}

/** Names that have words where their price would be. */
function unpricedItems(pieces: Piece[], used: Set<Piece>): Placed[] {
  return pieces.flatMap((words) => {
    if (used.has(words) || !standsForPrice(words, pieces)) return [];
    const at = beside(words, -1, pieces);
    const name = at && !at.price && !used.has(at) && cleanName(at.text);
    if (!name) return [];
    used.add(at).add(words);
    const item: ListedItem = {
      name,
      ratePaise: null,
      unit: null,
      isMrp: false,
      alternativePaise: null,
      doubt: 'noPrice',
    };
    return [{ item, at, right: words.right }];
  });
}

function skippedLines(pieces: Piece[], used: Set<Piece>): string[] {
  const left = pieces.filter((piece) => !used.has(piece) && !isKnownHeading(piece.text));
  // A bare number before a name is its serial number.
  const isSerial = (piece: Piece) => {
    const [before, after] = [beside(piece, -1, pieces), beside(piece, 1, pieces)];
    return (
      /^\d{1,3}[.)]?$/.test(piece.text) &&
      after &&
      !after.price &&
      (!before || used.has(before)) &&
      column(piece, -1, pieces)
        .concat(column(piece, 1, pieces))
        .some(({ text }) => Math.abs(parseInt(text) - parseInt(piece.text)) === 1)
    );
  };
  const lines: Piece[][] = [];
  for (const piece of left.filter((one) => !isSerial(one)).sort((a, b) => a.left - b.left)) {
    const before = piece.price && beside(piece, -1, pieces);
    const line = lines.find((one) => one.at(-1) === before && rowsApart(one[0]!, piece) < 0.5);
    if (line) line.push(piece);
    else lines.push([piece]);
  }
  const texts = lines.sort((a, b) => a[0]!.y - b[0]!.y).map((line) => line.map(({ text }) => text).join(' '));
  return [...new Set(texts.filter((text) => /\p{L}[\p{L}\p{M}]|\d\d/u.test(text)))];
}

export function readPriceList(lines: FoundLine[]): PriceList {
  const cells = cellsOf(lines);
  const pieces = cells.flatMap((cell) => piecesOf(cell, cells));
  const pairs = withoutSerials(pairsAmong(pieces), cells);
  const used = new Set(pairs.flatMap(({ at, price, others }) => [...at, price, ...others]));
  const items = inReadingOrder([...pricedItems(pairs, pieces), ...unpricedItems(pieces, used)]);
  const keys = items.map(({ name, ratePaise }) => `${productKey(name)} ${ratePaise}`);
  return {
    items: items.filter((_, index) => keys.indexOf(keys[index]!) === index),
    skipped: skippedLines(pieces, used),
  };
}
