// A quantity as it is said across a counter: "2", "dedh kilo", "ek pav", "do sau gram", "bees ka".
import { searchKey } from '@/domain/base/text';
import { gstUnitOf, measureOf } from '@/domain/products/units';

export interface SaidQuantity {
  /** The position of the first word after it. */
  end: number;
  figure: number;
  /** Rupees' worth, a weight or volume in `unit`, dozens, pieces, things such as packets, or a bare number. */
  of: 'rupees' | 'measure' | 'dozens' | 'pieces' | 'things' | 'units';
  unit?: string;
  /** Which packet is being counted: its size, or without a unit its price, as in "do das wale". */
  packet?: { figure: number; unit?: string };
}

const NUMBER_WORDS: [number, string][] = [
  [0.5, 'half aadha adha aadhi adhi aadhe ardha आधा आधी आधे अर्धा'],
  [0.75, 'pauna paun paune पौना पौन पौने'],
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
const MULTIPLES: [RegExp, number][] = [
  [/^(ha[zj]aa?r|thousand|हजार)$/, 1000],
  [/^(sau|hundred|सौ)$/, 100],
];
const ENGLISH_TENS = /ty$/;
const QUARTER_KILO = /^(paa?[vo]|पाव)$/;
const RUPEES = /^(₹|\/-|rs|rupees?|rupa?y[ae]|rupaiye|रु|रुप(ये|ए|या)|रूपये)$/;
const WORTH = /^(k[aie]|worth|का|की|के)$/;
const PRICED = /^([wv]aa?l[aei]|वाल[ाेी])$/;
const TIMES = /^[x×*]$/;
const DOZEN = /^(darjan|darzan)$/;
const THINGS = /^([x×*]|cups?|plates?|glass|botal|dabba|dibba|nag|कप|प्लेट|गिलास)$/;

function numberOf(word = ''): number | undefined {
  const [, above, below] = /^(\d)\/(\d)$/.exec(word) ?? [];
  if (above) return Number(above) < Number(below) ? Number(above) / Number(below) : undefined;
  // A longer run of digits is a barcode or a phone.
  return /^(\d{1,5}|\d{0,4}\.\d{1,3})$/.test(word) ? Number(word) : NUMBERS.get(word);
}

interface Figure {
  figure: number;
  end: number;
}

/** One number, or two words that make one: "sadhe teen", "1 1/2", "twenty five" or "two and a half". */
function readSmallFigure(words: string[], start: number): Figure | undefined {
  const [word = '', second = ''] = words.slice(start, start + 2);
  const [figure, next] = [numberOf(word), numberOf(second)];
  const shift = SHIFTS.find(([spelling]) => spelling.test(word))?.[1];
  if (shift && next) return { figure: next + shift, end: start + 2 };
  if (word === 'a' && gstUnitOf(second) !== 'OTH') return { figure: 1, end: start + 1 };
  if (figure === undefined) return undefined;
  if (next && (second.includes('/') || (ENGLISH_TENS.test(word) && NUMBERS.has(second) && next < 10)))
    return { figure: figure + next, end: start + 2 };
  const [half] = /^and (a )?half\b/.exec(words.slice(start + 1, start + 4).join(' ')) ?? [];
  if (half) return { figure: figure + 0.5, end: start + 1 + half.split(' ').length };
  return { figure, end: start + (word === 'half' && second === 'a' ? 2 : 1) };
}

/** "ek hazar do sau pachas", or "two hundred and fifty". */
function readFigure(words: string[], start: number, multiples = MULTIPLES): Figure | undefined {
  const small = readSmallFigure(words, start);
  const at = small?.end ?? start;
  const rank = multiples.findIndex(([spelling]) => spelling.test(words[at] ?? ''));
  if (rank < 0) return small;
  const figure = (small?.figure ?? 1) * multiples[rank]![1];
  const restAt = at + (words[at + 1] === 'and' ? 2 : 1);
  const rest = NUMBERS.has(words[restAt] ?? '') && readFigure(words, restAt, multiples.slice(rank + 1));
  return rest ? { figure: figure + rest.figure, end: rest.end } : { figure, end: at + 1 };
}

const isCount = ({ of, packet }: SaidQuantity) => !packet && (of === 'units' || of === 'things');

/** A count joined to each price that is said after it, as in "2 parle g 10 wale". */
export const withPacket = (count: SaidQuantity, following: SaidQuantity[]): SaidQuantity[] =>
  following
    .filter(({ figure, packet }) => isCount(count) && packet && !packet.unit && figure === 1)
    .map((priced) => ({ ...priced, figure: count.figure }));

/** Each way to read a quantity that starts at this word. "2 pav" is half a kilo, or two of something called pav. */
export function quantitiesAt(words: string[], start: number): SaidQuantity[] {
  const single = singleQuantitiesAt(words, start);
  // "2 packet 500 gram", "do das wale" and "das wale do" each count one sort of packet.
  const paired = single.flatMap((first) =>
    singleQuantitiesAt(words, first.end).flatMap((second): SaidQuantity[] => {
      const [count, sort] = first.packet ? [second, first] : [first, second];
      const packet = sort.of === 'measure' ? { figure: sort.figure, unit: sort.unit } : sort.packet;
      return packet && isCount(count)
        ? [{ figure: count.figure, of: 'things', packet, end: second.end }]
        : [];
    }),
  );
  return [...single, ...paired];
}

function singleQuantitiesAt(words: string[], start: number): SaidQuantity[] {
  const is = (spelling: RegExp, at: number) => spelling.test(words[at] ?? '');
  const skipping = (spelling: RegExp, at: number) => at + Number(is(spelling, at));
  const [signed, times] = [is(RUPEES, start), is(TIMES, start)];
  const said = readFigure(words, start + Number(signed || times));
  const { figure, end } = said ?? { figure: 1, end: start };

  if (said && times) return [{ figure, of: 'things', end }];
  const afterRupees = skipping(RUPEES, end);
  if (said && is(PRICED, afterRupees))
    return [{ figure: 1, of: 'things', packet: { figure }, end: afterRupees + 1 }];
  if (said && (signed || afterRupees > end || is(WORTH, end)))
    return [{ figure, of: 'rupees', end: skipping(WORTH, afterRupees) }];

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
  if (gstUnitOf(unit) === 'PCS') return [...bare, { figure, of: 'pieces', end: end + 1 }];
  if (is(THINGS, end) || gstUnitOf(unit) !== 'OTH') return [...bare, { figure, of: 'things', end: end + 1 }];
  return bare;
}
