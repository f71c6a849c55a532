// A quantity as it is said across a counter: "2", "dedh kilo", "ek pav", "do sau gram", "bees ka".
import { searchKey } from '@/domain/base/text';
import { gstUnitOf, measureOf } from '@/domain/products/units';

export interface SaidQuantity {
  /** The position of the first word after it. */
  end: number;
  figure: number;
  /** Rupees' worth, a weight or volume in `unit`, dozens, things such as packets, or a bare number. */
  of: 'rupees' | 'measure' | 'dozens' | 'things' | 'units';
  unit?: string;
}

const NUMBER_WORDS: [number, string][] = [
  [0.5, 'half aadha adha aadhi adhi aadhe ardha आधा आधी आधे अर्धा'],
  [0.75, 'pauna paun पौना पौन'],
  [1, 'one ek एक'],
  [1.25, 'sawa sava सवा'],
  [1.5, 'dedh derh डेढ़'],
  [2, 'two do don दो दोन'],
  [2.5, 'dhai dhaai adhai ढाई'],
  [3, 'three teen tin तीन'],
  [4, 'four char chaar चार'],
  [5, 'five panch paanch pach पांच पाँच पाच'],
  [6, 'six che chhe chah chhah छह छः छे'],
  [7, 'seven saat sat सात'],
  [8, 'eight aath ath आठ'],
  [9, 'nine nau नौ'],
  [10, 'ten das dus दस'],
  [11, 'eleven gyarah gyara ग्यारह'],
  [12, 'twelve barah bara बारह'],
  [13, 'thirteen terah तेरह'],
  [14, 'fourteen chaudah चौदह'],
  [15, 'fifteen pandrah pandra पंद्रह पन्द्रह'],
  [16, 'sixteen solah सोलह'],
  [17, 'seventeen satrah सत्रह'],
  [18, 'eighteen atharah अठारह'],
  [19, 'nineteen unnis उन्नीस'],
  [20, 'twenty bees bis बीस'],
  [25, 'pachis pachees pachchis पच्चीस'],
  [30, 'thirty tees tis तीस'],
  [40, 'forty chalis chalees चालीस'],
  [50, 'fifty pachas pachaas पचास'],
  [60, 'sixty साठ'],
  [70, 'seventy sattar सत्तर'],
  [80, 'eighty assi अस्सी'],
  [90, 'ninety nabbe नब्बे'],
];
const NUMBERS = new Map(
  NUMBER_WORDS.flatMap(([value, words]) => words.split(' ').map((word) => [searchKey(word), value] as const)),
);

/** "Sadhe teen" is 3½, "sawa do" is 2¼ and "paune do" is 1¾. */
const SHIFTS: [RegExp, number][] = [
  [/^(saa?dhe|साढे)$/, 0.5],
  [/^(sa[wv]a|सवा)$/, 0.25],
  [/^(paune|पौने)$/, -0.25],
];
const HUNDRED = /^(sau|hundred|सौ)$/;
const QUARTER_KILO = /^(paa?[vo]|पाव)$/;
const RUPEES = /^(₹|rs|rupees?|rupa?y[ae]|rupaiye|रु|रुप(ये|ए|या)|रूपये)$/;
const WORTH = /^(k[aie]|worth|का|की|के)$/;
const DOZEN = /^(darjan|darzan)$/;
const THINGS = /^(x|×|cups?|plates?|glass|botal|dabba|dibba|nag|कप|प्लेट|गिलास)$/;

function numberOf(word = ''): number | undefined {
  const [, above, below] = /^(\d)\/(\d)$/.exec(word) ?? [];
  if (above) return Number(above) < Number(below) ? Number(above) / Number(below) : undefined;
  // A longer run of digits is a barcode or a phone.
  return /^(\d{1,5}|\d{0,4}\.\d{1,3})$/.test(word) ? Number(word) : NUMBERS.get(word);
}

function readFigure(words: string[], start: number): { figure: number; end: number } | undefined {
  let end = start;
  let figure = numberOf(words[end]);
  const next = numberOf(words[end + 1]);
  const shift = SHIFTS.find(([spelling]) => spelling.test(words[end] ?? ''))?.[1];
  if (shift && next) [figure, end] = [next + shift, end + 2];
  else if (figure && next && words[end + 1]!.includes('/')) [figure, end] = [figure + next, end + 2];
  else if (figure !== undefined) end++;

  if (HUNDRED.test(words[end] ?? '')) {
    const rest = NUMBERS.get(words[end + 1] ?? '') ?? 0;
    return { figure: (figure ?? 1) * 100 + rest, end: end + (rest ? 2 : 1) };
  }
  return figure === undefined ? undefined : { figure, end };
}

/** Each way to read a quantity that starts at this word. "2 pav" is half a kilo, or two of something called pav. */
export function quantitiesAt(words: string[], start: number): SaidQuantity[] {
  const is = (spelling: RegExp, at: number) => spelling.test(words[at] ?? '');
  const skipping = (spelling: RegExp, at: number) => at + Number(is(spelling, at));
  const signed = is(RUPEES, start);
  const said = readFigure(words, start + Number(signed));
  const { figure, end } = said ?? { figure: 1, end: start };

  if (said && (signed || is(RUPEES, end) || is(WORTH, end)))
    return [{ figure, of: 'rupees', end: skipping(WORTH, skipping(RUPEES, end)) }];

  const bare: SaidQuantity[] = said ? [{ figure, of: 'units', end }] : [];
  if (is(QUARTER_KILO, end))
    return [
      ...bare,
      { figure: figure / 4, of: 'measure', unit: 'kg', end: skipping(/^(kilo|kg|किलो)$/, end + 1) },
    ];
  if (!said) return [];

  const unit = words[end] ?? '';
  const measure = measureOf(unit);
  if (measure) {
    // "2 kilo 250 gram" is one weight.
    const more = readFigure(words, end + 1);
    const smaller = more && measureOf(words[more.end] ?? '');
    const whole: SaidQuantity = { figure, of: 'measure', unit, end: end + 1 };
    if (smaller?.small !== measure.small || smaller.size >= measure.size) return [whole];
    return [
      whole,
      { ...whole, figure: figure + (more!.figure * smaller.size) / measure.size, end: more!.end + 1 },
    ];
  }
  if (is(DOZEN, end) || gstUnitOf(unit) === 'DOZ') return [{ figure, of: 'dozens', end: end + 1 }];
  if (is(THINGS, end) || gstUnitOf(unit) !== 'OTH') return [...bare, { figure, of: 'things', end: end + 1 }];
  return bare;
}
