// Reads a whole order, such as "2 chai 1 samosa". A number may be a quantity or part of a name ("2 7 Up"), so every
// way of cutting the words into items is weighed against the business's products, and the best fit wins.
import { searchKey } from '@/domain/base/text';
import type { MeasuredItem } from '@/domain/products/measure';
import type { Product } from '@/domain/products/product';
import { isNamed, PART_OF_NAME, type Match } from './name-index';
import { isLoose, linesFor, sizesOf, type OrderLine } from './order-item';
import { quantitiesAt, withPacket, type SaidQuantity } from './said-quantity';
import { DISTANCE } from './vocabulary';
import { wordsOf } from './words';

export type FoundProduct = Omit<Match, 'at'> & { product: Product };

export interface OrderItem extends OrderLine {
  /** What else the same words could mean, the likeliest first. */
  others: OrderLine[];
  /** False if it was chosen among equals, or a slip was supposed. The owner must see such a line before it is billed. */
  isCertain: boolean;
}

export interface Order {
  lines: OrderItem[];
  notUnderstood: string[];
}

/** The products that the owner chose, as ids, by `choiceKey`. */
export type Choices = Readonly<Record<string, string>>;

export const choiceKey = ({ lines }: Order, at: number): string => `${at} ${lines[at]!.product.id}`;

/** The order with the owner's choices. They outlast more typing, and a corrected quantity. */
export function withChoices(order: Order, choices: Choices): Order {
  const lines = order.lines.map((item, at) => {
    const { product, qtyMilli, worthPaise } = item;
    const all = [{ product, qtyMilli, worthPaise }, ...item.others];
    const chosen = all.find((line) => line.product.id === choices[choiceKey(order, at)]);
    return chosen ? { ...chosen, others: all.filter((line) => line !== chosen), isCertain: true } : item;
  });
  return { ...order, lines };
}

export interface Shelf {
  /** The best few products for a search. */
  find(query: string): Promise<FoundProduct[]>;
  measured(product: Product): MeasuredItem;
}

const PUNCTUATION = /[,;+।]/;
/** With the words for "give me", which end an item as a comma does. */
const SEPARATOR = /^([,;+।]|aur|and|और|de ?do|dena|dijiye|chahiye|please|दे ?दो|देना|दीजिए|चाहिए)$/;
const MAX_NAME_WORDS = 7;
/** Loose goods have short names, which spares a long name a second search. */
const MAX_LOOSE_NAME_WORDS = 2;

/** What counts against a reading, on the scale of `DISTANCE`. */
const PENALTY = { item: 3, quantityLast: 1, noQuantity: 4, unknownWord: 20 };

/** The words as typed, with a figure parted from what is joined to it: "2kg", "₹20", "1½". */
const cut = (text: string) =>
  text.match(
    /\/-|(?:de|दे) (?:do|दो)(?![\p{L}\p{M}])|[¼-¾]|\p{Nd}+\/\p{Nd}+|\p{Nd}+(?:,\p{Nd}{3})+|\p{Nd}+(?:\.\p{Nd}+)?|(?<!\S)\.\p{Nd}+|[,;+।₹×*]|[\p{L}\p{M}][\p{L}\p{M}\p{Nd}\u200c\u200d'’-]*/giu,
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

  /** The products that these words name, with one slip at most. */
  async function named(start: number, end: number, size = '') {
    const opening = quantities[start]?.length ? wordsOf(words.slice(start, end).join(' ')) : null;
    return (await search(start, end, size)).filter(({ product, worst }) => {
      if (size ? worst >= DISTANCE.start : worst > DISTANCE.slip) return false;
      return !opening || opensName(opening, quantities[start]!, product.name);
    });
  }

  async function itemOf(start: number, end: number, quantity: SaidQuantity | null) {
    const hasFigure = quantities.slice(start, end).some((each) => each.length > 0);
    // The 2 of "chai 2" is not the start of 200g.
    const found = (await named(start, end)).filter(
      ({ product }) => !hasFigure || hasFigures(product.name, words.slice(start, end)),
    );
    const [nearest] = found;
    if (!nearest) return null;
    const equals = found.filter(({ distance }) => distance <= nearest.distance + PART_OF_NAME);
    const products = equals.map(({ product }) => product);
    // Only the best few are found, and the packet of the size that was said may not be among them.
    for (const size of quantity && !isLoose(nearest.product) ? sizesOf(quantity) : [])
      for (const { product } of await named(start, end, size))
        if (!products.some(({ id }) => id === product.id)) products.push(product);

    const [line, ...others] = linesFor(products, quantity, shelf.measured);
    if (!line) return null;
    const matchOf = ({ product }: OrderLine) => equals.find((each) => each.product === product) ?? nearest;
    const match = matchOf(line);
    const isCertain = isNamed(match) && others.every((other) => matchOf(other).distance > match.distance);
    return { item: { ...line, others, isCertain }, distance: match.distance };
  }

  /** "chini 1 kg" is a name of Madhur Sugar 1kg, and may yet mean a kilo of loose sugar. */
  async function asLoose(): Promise<Order | null> {
    const end = quantities.findIndex((each) => each.length > 0);
    const weight = quantities[end]?.find((each) => each.of === 'measure' && each.end === words.length);
    if (!weight || end === 0 || end > MAX_LOOSE_NAME_WORDS) return null;
    const [nearest] = await named(0, end);
    const found = nearest && isLoose(nearest.product) && (await itemOf(0, end, weight));
    return found ? { lines: [{ ...found.item, isCertain: false }], notUnderstood: [] } : null;
  }

  if (!PUNCTUATION.test(text) && (await named(0, words.length)).some(isNamed)) return asLoose();

  // The best reading of the words before each position.
  type Reading = { penalty: number; parts: (OrderItem | { start: number; end: number })[] };
  const best: (Reading | undefined)[] = [{ penalty: 0, parts: [] }];
  const endsPart = (at: number) => at === words.length || separates(at);
  const endsItem = (at: number) => endsPart(at) || quantities[at]!.length > 0;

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
        if (PUNCTUATION.test(words[end - 1]!) || separates(first)) break;
        if (!endsItem(end)) continue;
        // More words can only match fewer products.
        if ((await search(first, end)).length === 0) break;
        const following = quantities[end] ?? [];
        for (const after of [null, ...(quantity ? withPacket(quantity, following) : following)]) {
          const found = await itemOf(first, end, after ?? quantity);
          if (!found) continue;
          const order = quantity ? 0 : after ? PENALTY.quantityLast : PENALTY.noQuantity;
          // The 2 kg of "aloo 2 kg pyaz" may belong to either. The 500 of "chini 500" belongs to chini.
          const lacksQuantity = !quantity && !after && !endsPart(end);
          if (lacksQuantity && following.some((each) => endsPart(each.end))) continue;
          const item = { ...found.item, isCertain: found.item.isCertain && !lacksQuantity };
          offer(after?.end ?? end, PENALTY.item + order + found.distance, item);
        }
      }
    }
    // A quantity that is not understood takes its name with it, so that the name is never billed as one.
    let end = Math.max(start, ...quantities[start]!.map((each) => each.end));
    if (!endsPart(end)) end++;
    while (!endsItem(end)) end++;
    const last = quantities[start]!.length === 0 && quantities[end]?.find((each) => endsPart(each.end));
    if (last) end = last.end;
    offer(end, PENALTY.unknownWord * (end - start), { start, end });
  }

  const { parts } = best[words.length]!;
  const lines = parts.filter((part) => 'product' in part);
  const notUnderstood = parts.flatMap((part) =>
    'product' in part ? [] : typed.slice(part.start, part.end).join(' '),
  );
  return lines.length > 0 ? { lines, notUnderstood } : null;
}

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
