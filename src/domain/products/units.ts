import { searchKey } from '@/domain/base/text';

interface Unit {
  spelling: RegExp;
  /** For units of weight, volume or length: the smallest unit of that sort, and how many of it make this one. */
  measure?: { small: string; size: number };
}

/** The spellings of the everyday units, by GST unit code. `gst/unit-codes` has the rest. */
const UNITS = {
  KGS: { spelling: /^(kgs?|kilos?|kilograms?|किलो|किलोग्राम|किग्रा)$/, measure: { small: 'g', size: 1000 } },
  GMS: { spelling: /^(g|gms?|gr|gram(me)?s?|ग्राम|ग्रा)$/, measure: { small: 'g', size: 1 } },
  LTR: { spelling: /^(l|lt|ltrs?|lit(re|er)s?|लीटर|ली)$/, measure: { small: 'ml', size: 1000 } },
  MLT: { spelling: /^(mls?|mlt|mill?ilit(re|er)s?|मिली|मिलीलीटर)$/, measure: { small: 'ml', size: 1 } },
  MTR: { spelling: /^(m|mtrs?|met(re|er)s?|मीटर)$/, measure: { small: 'cm', size: 100 } },
  OTH: { spelling: /^(cms?|सेमी)$/, measure: { small: 'cm', size: 1 } },
  PCS: { spelling: /^(pcs?|pieces?|पीस)$/ },
  NOS: { spelling: /^(nos?|numbers?|units?|each|नग)$/ },
  BOX: { spelling: /^(box|boxes|डिब्बा)$/ },
  PAC: { spelling: /^(pac|pkts?|packs?|packets?|पैकेट)$/ },
  DOZ: { spelling: /^(doz|dzn?|dozens?|दर्जन)$/ },
  BTL: { spelling: /^(btls?|bottles?|बोतल)$/ },
  BAG: { spelling: /^(bags?|बोरी)$/ },
  SET: { spelling: /^(sets?|सेट)$/ },
  PRS: { spelling: /^(prs?|pairs?|जोडी)$/ },
  SQF: { spelling: /^(sqf|sq(uare)?(ft|feet))$/ },
} satisfies Record<string, Unit>;

export type GstUnit = keyof typeof UNITS;

export const unitKey = (unit: string): string => searchKey(unit).replace(/\.$/, '');

function findUnitCode(unit: string): GstUnit | undefined {
  // Short forms may have a point after each part, as कि.ग्रा. has.
  const key = unitKey(unit).replace(/[. ]/g, '');
  return (Object.keys(UNITS) as GstUnit[]).find((code) => UNITS[code].spelling.test(key));
}

export const gstUnitOf = (unit: string): GstUnit => findUnitCode(unit) ?? 'OTH';

export function canonicalUnit(unit: string): string {
  const code = findUnitCode(unit) ?? unitKey(unit).replace(/s$/, '');
  return code === 'NOS' ? 'PCS' : code;
}

/** Ignores spelling: kg, KGS and किलो are one unit. */
export const isSameUnit = (a: string, b: string): boolean => a === b || canonicalUnit(a) === canonicalUnit(b);

/** The unit's size, or undefined for a unit that is counted, such as pieces. */
export function measureOf(unit: string): Unit['measure'] {
  const code = findUnitCode(unit);
  return code && (UNITS[code] as Unit).measure;
}

/** As `measureOf`, and also for a unit with a figure, as when saffron is priced per "10 g". */
export function sizeOf(unit: string): Unit['measure'] {
  const [, figure = '1', name = ''] = /^(\d+(?:\.\d+)?)? ?(.*)$/.exec(unitKey(unit)) ?? [];
  const measure = measureOf(name);
  const size = Math.round(Number(figure) * (measure?.size ?? 0));
  return measure && size > 0 ? { small: measure.small, size } : undefined;
}
