// Finds the name that each price on a list belongs to: beside it, or else above it.
import { formatMoneyShort } from '@/domain/base/format';
import { median } from '@/domain/base/median';
import { productKey } from '@/domain/products/product';
import { headsOtherFigures, isKnownHeading, isMrpHeading, sellingPricesIn } from './price-list-columns';
import { rowsApart } from './price-list-layout';
import { beside, column, headingOf, isPrice, middleOf, type Piece, type Price } from './price-list-pieces';
import { cleanName, isKind, SIZE, splitKind, unitIn } from './price-list-words';

export interface Pair {
  name: string;
  /** What tells this price from the name's others, such as "Half". */
  kinds: string[];
  /** Where the name is printed: its main piece first. */
  at: [Piece, ...Piece[]];
  unit: string | null;
  isMrp: boolean;
  /** It stands under a heading such as "Stock", on a row whose own price is blank or was not read. */
  isOtherFigure?: boolean;
  price: Price;
  /** A row's second price, with nothing to say what it is for. */
  isUnexplained?: boolean;
  /** The row's other pieces, which have been accounted for. */
  others: Piece[];
}

const MRP_WORD = /(?:^|[ (])m\.? ?r\.? ?p\.?:?\)?$/i;
const RUPEES_ALONE = /^(?:r[s5]|रु|रू)[. ]*$/i;
const UNIT_HEADING = /^(?:units?|uom|per|इकाई)$/i;
const RUNS_ON = /(?:[+&,]| (?:with|and|in|of))$/i;
const FOLLOWS_ON = /^(?:[+&]|(?:with|and) )/i;

/** The unit in a column of units. Under the heading "Unit" it may be any word. */
function unitCell(piece: Piece | undefined, pieces: Piece[]): string | undefined {
  if (!piece || piece.price) return undefined;
  const isHeaded = column(piece, -1, pieces).some(({ text }) => UNIT_HEADING.test(text));
  return (
    unitIn(piece.text) ??
    (isHeaded && /^[\p{L}\p{M}]{2,12}$/u.test(piece.text) ? piece.text.toLowerCase() : undefined)
  );
}

/** The name before a row's first price, with the size, the unit or "MRP" that may stand between them. */
function nameBefore(price: Price, pieces: Piece[]) {
  const between: Piece[] = [];
  let [size, unit, isMrp] = ['', undefined as string | undefined, false];
  for (let near = beside(price, -1, pieces); near && !near.price;) {
    const far = beside(near, -1, pieces);
    const [hasFar, asUnit] = [far && !far.price, unitCell(near, pieces)];
    if (hasFar && asUnit) unit = asUnit;
    else if (hasFar && SIZE.test(near.text)) size = near.text;
    else if (hasFar && near.text.replace(MRP_WORD, '') === '') isMrp = true;
    else if (!hasFar || !RUPEES_ALONE.test(near.text)) {
      const name = cleanName(`${near.text.replace(MRP_WORD, '')} ${size}`);
      const at: Pair['at'] = [near];
      return name ? { name, at, unit, isMrp: isMrp || MRP_WORD.test(near.text), between } : null;
    }
    between.push(near);
    near = far;
  }
  return null;
}

function pairsFrom(first: Price, pieces: Piece[], titles: Piece[]): Pair[] {
  const named = nameBefore(first, pieces);
  if (!named) return [];
  const prices = [first];
  let next = beside(first, 1, pieces);
  for (; isPrice(next); next = beside(next, 1, pieces)) prices.push(next);
  // A unit that has a price after it is the next column's name, as "Bag" may be.
  const unitAfter = next && !isPrice(beside(next, 1, pieces)) ? unitCell(next, pieces) : undefined;
  const row = prices.map((price) => ({ ...price, piece: price, heading: headingOf(price, pieces) }));
  const title = titles.filter(({ y }) => y < first.y).sort((a, b) => b.y - a.y)[0]?.text ?? '';
  const offers = sellingPricesIn(row, title);
  const unused = row.filter(({ heading }) => heading && isKnownHeading(heading)).map(({ piece }) => piece);
  const texts = pieces.map(({ text }) => text);
  const pairs = offers.map(({ figure, kinds, unit }): Pair => ({
    name: named.name,
    at: named.at,
    kinds,
    unit: figure.price.unit ?? named.unit ?? unitAfter ?? unit ?? null,
    isMrp: named.isMrp || isMrpHeading(figure.heading ?? ''),
    isOtherFigure: headsOtherFigures(figure.heading ?? '', texts),
    price: figure.piece,
    others: [...named.between, ...unused, ...(next && unitAfter ? [next] : [])],
  }));
  const [only, second] = [pairs[0], prices[1]];
  if (!only || !second || pairs.length > 1 || unused.length > 0 || only.price !== first) return pairs;
  // A serial number stands closer to the next name, and another column's price stands further off.
  const gap = second.left - first.right;
  const isOwn =
    gap < 4 * first.size &&
    second.price.paise > first.price.paise &&
    (!next || next.left - second.right > gap);
  return isOwn
    ? [only, { ...only, price: second, kinds: [formatMoneyShort(second.price.paise)], isUnexplained: true }]
    : pairs;
}

/** Where rows are tight, two prices of one column can reach the same name. The one more in line keeps it. */
const withoutRivals = (pairs: Pair[]) =>
  pairs.filter(
    ({ at: [name], price }) =>
      !pairs.some(
        ({ at: [other], price: rival }) =>
          other === name && rowsApart(price, rival) > 0.5 && rowsApart(name, rival) < rowsApart(name, price),
      ),
  );

/** The lines that stand close above a piece and belong to nothing else, from the top down. */
function linesAbove(
  piece: Piece,
  pieces: Piece[],
  isFree: (piece: Piece) => boolean,
  reach: number,
): Piece[] {
  const [above] = column(piece, -1, pieces);
  if (!above || above.price || !isFree(above) || rowsApart(piece, above) > reach) return [];
  return [...linesAbove(above, pieces, isFree, 1.6), above];
}

/** The name among stacked lines, without the section's heading above it or the description under it. */
function nameAmong(lines: Piece[]): Pick<Pair, 'name' | 'at'> | null {
  const plain = lines.filter(({ text }) => !/^\(|,.*,/.test(text) && !isKind(text) && !isKnownHeading(text));
  const [last, before] = [plain.at(-1), plain.at(-2)];
  if (!last) return null;
  const isWrapped =
    before &&
    (RUNS_ON.test(before.text) ||
      FOLLOWS_ON.test(last.text) ||
      Math.abs(Math.log(before.size / last.size)) < 0.15);
  const at: Pair['at'] = isWrapped && !/^\d+[.)]/.test(last.text) ? [before, last] : [last];
  const name = cleanName(at.map(({ text }) => text).join(' '));
  return name ? { name, at } : null;
}

/**
 * Gives a price that is headed only by its kind the name that the kind is of: "Dal - Half 60 | Full 110", or the same
 * with the name on the line above. Words that head many prices, such as "Online", are a kind too.
 */
function withKindsNamed(pairs: Pair[], pieces: Piece[]): Pair[] {
  const keys = pairs.filter(({ kinds }) => kinds.length === 0).map(({ name }) => productKey(name));
  const isOnlyKind = ({ name }: Pair) =>
    isKind(name) || keys.filter((key) => key === productKey(name)).length >= 4;
  const isFree = (piece: Piece) => !pairs.some(({ at }) => at.includes(piece));
  const named = new Map<Piece, Pair>();
  for (const pair of [...pairs].sort((a, b) => a.price.left - b.price.left)) {
    const after = beside(pair.price, 1, pieces);
    const split = pairs.some((next) => next.at[0] === after && isOnlyKind(next))
      ? splitKind(pair.name)
      : null;
    if (!isOnlyKind(pair)) {
      named.set(pair.price, split ? { ...pair, name: split.name, kinds: [split.kind] } : pair);
      continue;
    }
    const left = beside(pair.at[0], -1, pieces);
    const isClose = left && pair.at[0].left - left.right < 5 * left.size;
    const owner =
      (isClose && named.get(left)) ||
      nameAmong(isClose && !left.price ? [left] : linesAbove(pair.at[0], pieces, isFree, 2.2)) ||
      (left && (named.get(left) ?? (left.price ? null : nameAmong([left]))));
    const kinded = owner && { ...pair, name: owner.name, at: owner.at, kinds: [pair.name], others: pair.at };
    named.set(pair.price, kinded || pair);
  }
  return [...named.values()];
}

/** Prices that stand under their names, as under the pictures on a menu. One alone is more likely a stray number. */
function pairsOnCards(pairs: Pair[], pieces: Piece[]): Pair[] {
  const taken = new Set(pairs.flatMap(({ at, price, others }) => [...at, price, ...others]));
  const cards = pieces.filter(isPrice).flatMap((price): Pair[] => {
    if (taken.has(price) || price.mayBePartOfName) return [];
    const lines = linesAbove(price, pieces, (piece) => !taken.has(piece), 2.2);
    const named = nameAmong(lines);
    if (!named || column(price, 1, pieces).some((below) => below.price && rowsApart(price, below) < 2.2))
      return [];
    const [line] = named.at;
    const offset = Math.min(Math.abs(middleOf(line) - middleOf(price)), Math.abs(line.left - price.left));
    const pair = { ...named, kinds: [], unit: price.price.unit, isMrp: false, price, others: [] };
    return offset < 1.5 * price.size ? [pair] : [];
  });
  return cards.length >= 2 ? cards : [];
}

/** Joins the second line of a long name, which has no price of its own and stands closer than the next row would. */
function withWrappedNames(pairs: Pair[], pieces: Piece[]): Pair[] {
  const names = [...new Set(pairs.map(({ at }) => at[0]))];
  const taken = new Set(pairs.flatMap(({ at, others }) => [...at, ...others]));
  const pitch = median(
    names.flatMap((name) =>
      column(name, 1, names)
        .slice(0, 1)
        .map(({ y }) => y - name.y),
    ),
  );
  const isCapitals = ({ text }: Piece) => text === text.toUpperCase();

  function isOneName(upper: Piece | undefined, lower: Piece | undefined, loose: Piece | undefined) {
    if (!upper || !lower || !loose || loose.price || taken.has(loose)) return false;
    if (rowsApart(upper, lower) > 2 || Math.abs(upper.left - lower.left) > 2 * upper.size) return false;
    if (RUNS_ON.test(upper.text) || FOLLOWS_ON.test(lower.text)) return true;
    if (lower.text.startsWith('(')) return loose === upper;
    const isAlike =
      Math.abs(Math.log(upper.size / lower.size)) < 0.12 && isCapitals(upper) === isCapitals(lower);
    return (
      isAlike && lower.y - upper.y < 0.75 * pitch && !/,|^[a-z]/.test(lower.text) && lower.right < upper.right
    );
  }

  return pairs.map((pair) => {
    const [line, second] = pair.at;
    if (second) return pair;
    // A line with anything in the price's place is a row of its own.
    const [above, below] = ([-1, 1] as const).map((side) =>
      column(line, side, pieces)
        .slice(0, 1)
        .find((other) => (beside(other, 1, pieces)?.left ?? Infinity) > pair.price.right),
    );
    const lines = isOneName(above, line, above)
      ? [above!, line]
      : isOneName(line, below, below)
        ? [line, below!]
        : [];
    const name = cleanName(lines.map(({ text }) => text).join(' '));
    return name ? { ...pair, name, at: [line, ...lines.filter((other) => other !== line)] } : pair;
  });
}

/**
 * Drops the numbers that merely end a name, unless most prices are written that way or they line up with other
 * prices.
 */
function withoutStrayNumbers(pairs: Pair[]): Pair[] {
  const isFirm = ({ price, kinds }: Pair) => !price.mayBePartOfName || kinds.length > 0;
  const firm = pairs.filter(isFirm);
  if (firm.length * 2 < pairs.length) return pairs;
  return pairs.filter(
    (pair) => isFirm(pair) || firm.some(({ price }) => Math.abs(price.right - pair.price.right) < price.size),
  );
}

export function pairsAmong(pieces: Piece[]): Pair[] {
  const titles = pieces.filter(
    (piece) => !piece.price && !beside(piece, -1, pieces) && !beside(piece, 1, pieces),
  );
  const onRows = withoutRivals(pieces.filter(isPrice).flatMap((price) => pairsFrom(price, pieces, titles)));
  const pairs = withoutStrayNumbers(withKindsNamed(onRows, pieces));
  const cards = pairsOnCards(pairs, pieces);
  return withWrappedNames([...pairs, ...cards], pieces);
}
