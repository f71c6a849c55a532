// Reads everyday-goods.json, a model-written table of goods and services with their names, codes and GST rates.
import type { Day } from '@/domain/base/dates';
import { hasDigit, isFiller, soundOf, unvoiced, wordsOf } from './words';

export type RateCondition =
  | 'always'
  | 'loose'
  | 'packed'
  | 'fresh'
  | 'dried'
  | 'frozenPacked'
  | 'bathing'
  | 'electronic'
  | 'upTo2500'
  | 'withoutCredit'
  | 'otherwise';

interface Row {
  /** The English name, then the others, with commas between. */
  names: string;
  /** A word that is too wide for one code, such as oil, has neither of these. */
  hsn?: string;
  gstBp?: Partial<Record<RateCondition, number>>;
}

interface Good extends Row {
  /** The sounds of each name's words. */
  sounds: string[][];
}

/** The most words that a name in the table has. */
export const LONGEST_NAME = 3;

const soundsOf = (words: string[]) => words.filter((word) => !isFiller(word)).map(soundOf);

function readTable() {
  // An import would be evaluated at start-up.
  const { ratesAsOf, goods } = require('./everyday-goods.json') as { ratesAsOf: Day; goods: Row[] };
  const [bySound, byUnvoiced] = [new Map<string, Good[]>(), new Map<string, Good[]>()];
  const file = (map: typeof bySound, key: string, good: Good) =>
    map.set(key, [...new Set([...(map.get(key) ?? []), good])]);
  for (const row of goods) {
    const good = { ...row, sounds: row.names.split(', ').map((name) => soundsOf(wordsOf(name))) };
    for (const name of good.sounds) {
      file(bySound, name.join(''), good);
      file(byUnvoiced, unvoiced(name.join('')), good);
    }
  }
  return { ratesAsOf, bySound, byUnvoiced };
}

let loaded: ReturnType<typeof readTable> | undefined;
const table = () => (loaded ??= readTable());

/** Shorter words that differ in voicing are different words, as dal and tal are. */
const SHORTEST_UNVOICED = 6;

/** The other names of what these words name, each as the sounds of its words. */
export function synonymsOf(words: string[]): string[][] {
  const key = soundsOf(words).join('');
  const { bySound, byUnvoiced } = table();
  const goods = bySound.get(key) ?? (key.length >= SHORTEST_UNVOICED && byUnvoiced.get(unvoiced(key)));
  return goods ? goods.flatMap((good) => good.sounds) : [];
}

export interface TaxSuggestion {
  /** What the product was taken for, in English. */
  name: string;
  hsn: string;
  rates: { condition: RateCondition; gstBp: number }[];
  asOf: Day;
}

const SIZE_WORD = /^(kg|g|gm|ml|l|ltr|pcs?|loose|packed|pack|packet|small|medium|large|big)$/;

/** Milk, and chapters 7 and 8, where they are free of GST. */
const isFreshProduce = ({ hsn = '', gstBp = {} }: Row) =>
  /^0(401|[78])/.test(hsn) && (gstBp.always ?? gstBp.fresh) === 0;

/**
 * A name ends with what the thing is: Butter Biscuit is a biscuit, and Milk Bikis is no milk. So only the last words
 * count, sizes aside, and the longest name that they make wins.
 */
export function suggestTax(productName: string): TaxSuggestion | null {
  const words = wordsOf(productName).filter((word) => !hasDigit(word) && !isFiller(word));
  for (; words.length > 0; words.pop()) {
    for (let count = Math.min(LONGEST_NAME, words.length); count > 0; count--) {
      const [good, other] = table().bySound.get(soundsOf(words.slice(-count)).join('')) ?? [];
      if (!good) continue;
      if (other || !good.hsn || !good.gstBp) return null;
      // On a packet with a brand, it may be only the flavour: Tang Orange 75g, Dairy Milk 13g.
      if (isFreshProduce(good) && words.length > count && hasDigit(productName)) return null;
      const rates = Object.entries(good.gstBp).map(([condition, gstBp]) => ({
        condition: condition as RateCondition,
        gstBp,
      }));
      return { name: good.names.split(', ')[0]!, hsn: good.hsn, rates, asOf: table().ratesAsOf };
    }
    if (!SIZE_WORD.test(words.at(-1)!)) break;
  }
  return null;
}
