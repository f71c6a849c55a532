// Reads a whole order, such as "2 chai 1 samosa". A number may be a quantity or part of a name ("2 7 Up"), so every
// way of cutting the words into items is weighed against the business's products, and the best fit wins.
import { ONE_UNIT, RUPEE } from '@/domain/base/amounts';
import { AppError } from '@/domain/base/errors';
import { searchKey } from '@/domain/base/text';
import { parseMeasure, type Measure, type MeasuredItem } from '@/domain/products/measure';
import type { Product } from '@/domain/products/product';
import { gstUnitOf, measureOf } from '@/domain/products/units';
import { PART_OF_NAME, type Match } from './name-index';
import { quantitiesAt, type SaidQuantity } from './said-quantity';
import { DISTANCE } from './vocabulary';
import { wordsOf } from './words';

export type FoundProduct = Omit<Match, 'at'> & { product: Product };

export interface OrderLine extends Measure {
  product: Product;
}

export interface Order {
  lines: OrderLine[];
  notUnderstood: string[];
}

export interface Shelf {
  /** The best few products for a search. */
  find(query: string): Promise<FoundProduct[]>;
  measured(product: Product): MeasuredItem;
}

const SEPARATOR = /^([,;+।]|aur|and|और)$/;
const MAX_NAME_WORDS = 7;

/** What counts against a reading, on the scale of `DISTANCE`. */
const PENALTY = { item: 3, quantityLast: 1, noQuantity: 4, unknownWord: 20 };

/** The words as typed, with a figure parted from what is joined to it: "2kg", "₹20", "1½". */
const cut = (text: string) =>
  text.match(
    /[¼-¾]|\p{Nd}+\/\p{Nd}+|\p{Nd}+(?:,\p{Nd}{3})+|\p{Nd}+(?:\.\p{Nd}+)?|(?<!\S)\.\p{Nd}+|[,;+।₹×]|[\p{L}\p{M}][\p{L}\p{M}\p{Nd}\u200c\u200d'’-]*/gu,
  ) ?? [];

/** Null when the text is a search for one product, and no order. */
export async function readOrder(text: string, shelf: Shelf): Promise<Order | null> {
  const typed = cut(text);
  const words = typed.map((word) => searchKey(word).replace('⁄', '/').replace(/(\d),/g, '$1'));
  const quantities = words.map((_, at) => quantitiesAt(words, at));
  const separates = (at: number) => SEPARATOR.test(words[at] ?? '');
  const hasParts = words.some((_, at) => quantities[at]!.length > 0 || separates(at));
  // One run of characters is a barcode, a model or a name, such as 7up.
  if (!hasParts || !/[\s,]/.test(text.trim())) return null;

  const searches = new Map<string, FoundProduct[]>();
  async function search(start: number, end: number, size = '') {
    const query = `${words.slice(start, end).join(' ')} ${size}`;
    if (!searches.has(query)) searches.set(query, await shelf.find(query));
    return searches.get(query)!;
  }

  /** The products that these words surely name. */
  async function named(start: number, end: number, size = '') {
    const opening = quantities[start]?.length ? wordsOf(words.slice(start, end).join(' ')) : null;
    return (await search(start, end, size)).filter(({ product, worst }) => {
      if (size ? worst >= DISTANCE.start : worst > DISTANCE.slip) return false;
      return !opening || opensName(opening, quantities[start]!, product.name);
    });
  }

  async function lineOf(start: number, end: number, quantity: SaidQuantity | null) {
    const hasFigure = quantities.slice(start, end).some((each) => each.length > 0);
    // The 2 of "chai 2" is not the start of 200g.
    const found = (await named(start, end)).filter(
      ({ product }) => !hasFigure || hasFigures(product.name, words.slice(start, end)),
    );
    const equals = found.filter(({ distance }) => distance <= found[0]!.distance + PART_OF_NAME);
    // "10 ka Parle-G" is the packet that costs ₹10.
    const priced = equals.filter(
      ({ product }) =>
        quantity?.of === 'rupees' && !isWeighed(product) && product.ratePaise === quantity.figure * RUPEE,
    );
    for (const { product, distance } of [...priced, ...equals]) {
      const measure = measureFor(product, quantity, shelf);
      if (measure) return { line: { product, ...measure }, distance };
    }
    if (quantity?.of !== 'measure' || found.length === 0) return null;
    // "5 kilo atta" is one 5kg bag, where none is sold loose.
    for (const size of sizesOf(quantity)) {
      const [pack] = await named(start, end, size);
      if (pack) return { line: { product: pack.product, ...ONE }, distance: found[0]!.distance };
    }
    return null;
  }

  const asName = await named(0, words.length);
  if (asName.some(({ worst }) => worst <= DISTANCE.soundStart) && !/[,;+।]/.test(text)) return null;

  // The best reading of the words before each position.
  type Reading = { penalty: number; parts: (OrderLine | { start: number; end: number })[] };
  const best: (Reading | undefined)[] = [{ penalty: 0, parts: [] }];
  const endsItem = (at: number) => at === words.length || separates(at) || quantities[at]!.length > 0;

  for (let start = 0; start < words.length; start++) {
    const before = best[start];
    if (!before) continue;
    const offer = (end: number, penalty: number, ...parts: Reading['parts']) => {
      if (before.penalty + penalty < (best[end]?.penalty ?? Infinity))
        best[end] = { penalty: before.penalty + penalty, parts: [...before.parts, ...parts] };
    };
    if (separates(start)) {
      offer(start + 1, 0);
      continue;
    }
    for (const quantity of [...quantities[start]!, null]) {
      const first = quantity?.end ?? start;
      for (let end = first + 1; end <= Math.min(words.length, first + MAX_NAME_WORDS); end++) {
        if (/^[,;+।]$/.test(words[end - 1]!) || separates(first)) break;
        if (!endsItem(end)) continue;
        // More words can only match fewer products.
        if ((await search(first, end)).length === 0) break;
        for (const after of quantity ? [null] : [null, ...(quantities[end] ?? [])]) {
          const found = await lineOf(first, end, quantity ?? after);
          const order = quantity ? 0 : after ? PENALTY.quantityLast : PENALTY.noQuantity;
          if (found) offer(after?.end ?? end, PENALTY.item + order + found.distance, found.line);
        }
      }
    }
    // A quantity that is not understood takes its name with it, so that the name is never billed as one.
    let end = Math.max(start, ...quantities[start]!.map((each) => each.end));
    if (end < words.length && !separates(end)) end++;
    while (!endsItem(end)) end++;
    offer(end, PENALTY.unknownWord * (end - start), { start, end });
  }

  const { parts } = best[words.length]!;
  const lines = parts.filter((part) => 'product' in part);
  const notUnderstood = parts.flatMap((part) =>
    'product' in part ? [] : typed.slice(part.start, part.end).join(' '),
  );
  return lines.length > 0 ? { lines, notUnderstood } : null;
}

const ONE: Measure = { qtyMilli: ONE_UNIT, worthPaise: null };

const isWeighed = ({ unit }: Product) => measureOf(unit.replace(/^[\d. ]+/, '')) !== undefined;

/** A name may start with a number only as the product writes it: "5 star" does, and "2 maggi" is not 2-Minute. */
function opensName(said: string[], readings: SaidQuantity[], name: string): boolean {
  // A bare "pav" is a quantity only when a name follows it.
  if (said.length === 1) return !/\d/.test(said[0]!) && readings.every(({ of }) => of !== 'units');
  if (!/\d/.test(said[0]!) && readings.every(({ of }) => of !== 'units')) return true;
  if (/\d/.test(said[0]!) && readings.some(({ of }) => of === 'measure')) return false;
  const words = wordsOf(name);
  return words.some(
    (word, at) =>
      [said[0], said[0]! + said[1]].includes(word) &&
      words
        .slice(at)
        .join('')
        .startsWith(said[0]! + said[1]),
  );
}

function hasFigures(name: string, said: string[]): boolean {
  const figures: string[] = searchKey(name).match(/\d+(\.\d+)?/g) ?? [];
  return said.every((word) => !/^[\d.]+$/.test(word) || figures.includes(word));
}

/** As packets print it: half a kilo is 500g, and 1000 ml is 1l. */
function sizesOf({ figure, unit = '' }: SaidQuantity): string[] {
  const { small, size } = measureOf(unit)!;
  const amount = Math.round(figure * size);
  const large = { g: ['kg'], ml: ['l', 'ltr'] }[small] ?? [];
  return [`${amount} ${small}`, ...large.map((name) => `${amount / 1000} ${name}`)];
}

/** Null when the product cannot be sold so, as soap cannot by the litre. */
function measureFor(product: Product, quantity: SaidQuantity | null, shelf: Shelf): Measure | null {
  if (!quantity) return ONE;
  const { figure, of, unit } = quantity;
  if (isWeighed(product) && (of === 'things' || of === 'dozens')) return null;
  const packets = (figure * RUPEE) / product.ratePaise;
  const byTheDozen = gstUnitOf(product.unit) === 'DOZ';
  const texts = {
    rupees: !isWeighed(product) && Number.isInteger(packets) ? `${packets}` : `₹${figure}`,
    measure: `${Number(figure.toFixed(3))} ${unit}`,
    dozens: `${byTheDozen ? figure : figure * 12}`,
    things: `${byTheDozen ? figure / 12 : figure}`,
    units: `${figure}`,
  };
  try {
    return parseMeasure(texts[of], shelf.measured(product));
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
}
