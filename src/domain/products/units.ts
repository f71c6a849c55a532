import { searchKey } from '@/domain/base/text';

interface Unit {
  spelling: RegExp;
  /** For what is weighed or measured: its family's small unit, and how many of those it is. */
  measure?: { small: string; size: number };
}

/** By GST unit code, as people spell them. Centimetres have none that the app files under. */
const UNITS = {
  KGS: { spelling: /^(kgs?|kilos?|kilograms?|किलो|किलोग्राम|किग्रा)$/, measure: { small: 'g', size: 1000 } },
  GMS: { spelling: /^(g|gms?|gr|gram(me)?s?|ग्राम|ग्रा)$/, measure: { small: 'g', size: 1 } },
  LTR: { spelling: /^(l|lt|ltrs?|lit(re|er)s?|लीटर|ली)$/, measure: { small: 'ml', size: 1000 } },
  MLT: { spelling: /^(mls?|mlt|मिली)$/, measure: { small: 'ml', size: 1 } },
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
  SQF: { spelling: /^(sqf|sq(ft|feet))$/ },
} satisfies Record<string, Unit>;

export type GstUnit = keyof typeof UNITS;

export const unitKey = (unit: string): string => searchKey(unit).replace(/\.$/, '');

function knownAs(unit: string): GstUnit | undefined {
  // Short forms may have a point after each part, as कि.ग्रा. has.
  const key = unitKey(unit).replace(/[. ]/g, '');
  return (Object.keys(UNITS) as GstUnit[]).find((code) => UNITS[code].spelling.test(key));
}

export const gstUnitOf = (unit: string): GstUnit => knownAs(unit) ?? 'OTH';

function kindOf(unit: string): string {
  const code = knownAs(unit) ?? unitKey(unit).replace(/s$/, '');
  return code === 'NOS' ? 'PCS' : code;
}

/** However each is spelled: kg, KGS and किलो are one unit. */
export const isSameUnit = (a: string, b: string): boolean => a === b || kindOf(a) === kindOf(b);

/** Undefined for what is counted. */
export function measureOf(unit: string): Unit['measure'] {
  const code = knownAs(unit);
  return code && (UNITS[code] as Unit).measure;
}
