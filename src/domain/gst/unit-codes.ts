// The unit under which a return files a quantity. Many of these words also name goods (a roll, a bun, a can), so
// `products/units` knows only the everyday ones, which an order or a list's heading may use.
import { gstUnitOf, unitKey } from '@/domain/products/units';

/** Every code, with its name as the offline tool spells it. */
export const UNIT_NAMES = {
  BAG: 'BAGS',
  BAL: 'BALE',
  BDL: 'BUNDLES',
  BKL: 'BUCKLES',
  BOU: 'BILLION OF UNITS',
  BOX: 'BOX',
  BTL: 'BOTTLES',
  BUN: 'BUNCHES',
  CAN: 'CANS',
  CBM: 'CUBIC METERS',
  CCM: 'CUBIC CENTIMETERS',
  CMS: 'CENTIMETERS',
  CTN: 'CARTONS',
  DOZ: 'DOZENS',
  DRM: 'DRUMS',
  GGK: 'GREAT GROSS',
  GMS: 'GRAMMES',
  GRS: 'GROSS',
  GYD: 'GROSS YARDS',
  KGS: 'KILOGRAMS',
  KLR: 'KILOLITRE',
  KME: 'KILOMETRE',
  LTR: 'LITRES',
  MLT: 'MILILITRE',
  MTR: 'METERS',
  MTS: 'METRIC TON',
  NOS: 'NUMBERS',
  PAC: 'PACKS',
  PCS: 'PIECES',
  PRS: 'PAIRS',
  QTL: 'QUINTAL',
  ROL: 'ROLLS',
  SET: 'SETS',
  SQF: 'SQUARE FEET',
  SQM: 'SQUARE METERS',
  SQY: 'SQUARE YARDS',
  TBS: 'TABLETS',
  TGM: 'TEN GROSS',
  THD: 'THOUSANDS',
  TON: 'TONNES',
  TUB: 'TUBES',
  UGS: 'US GALLONS',
  UNT: 'UNITS',
  YDS: 'YARDS',
  OTH: 'OTHERS',
};

export type UnitCode = keyof typeof UNIT_NAMES;

/** Besides a code and its name. Plurals need not be listed. */
const OTHER_SPELLINGS: Partial<Record<UnitCode, string>> = {
  BAG: 'sack bori katta बैग कट्टा',
  BAL: 'गांठ गाँठ',
  BDL: 'bndl बंडल',
  BUN: 'गुच्छा गड्डी',
  CAN: 'tin कैन टिन',
  CBM: 'cum m3',
  CCM: 'cc cm3',
  CMS: 'cm सेमी सेंटीमीटर',
  CTN: 'crtn कार्टन पेटी',
  DRM: 'ड्रम',
  GRS: 'ग्रॉस',
  KLR: 'kl किलोलीटर',
  KME: 'km किमी किलोमीटर',
  MTS: 'mt metrictonne',
  PAC: 'pouch sachet strip पाउच',
  QTL: 'qntl क्विंटल कुंतल',
  ROL: 'रोल',
  SQF: 'sft ft2 sqfoot वर्गफुट',
  SQM: 'sqmt sqmtr m2 वर्गमीटर',
  SQY: 'sqyd वर्गगज',
  TBS: 'tab टैबलेट गोली',
  THD: 'हज़ार',
  TON: 'टन',
  TUB: 'ट्यूब',
  UGS: 'gal gallon',
  YDS: 'गज',
};

/** One key for "Sq. Metres" and "SQUARE METER". */
const keyOf = (spelling: string) =>
  unitKey(spelling)
    .replace(/[. -]/g, '')
    .replace('square', 'sq')
    .replace(/(?:(ch)e)?s$/, '$1')
    .replace(/tre$/, 'ter');

let codes: Map<string, UnitCode> | undefined;

const codesByKey = () =>
  new Map(
    (Object.keys(UNIT_NAMES) as UnitCode[]).flatMap((code) =>
      [code, UNIT_NAMES[code], code + UNIT_NAMES[code], ...(OTHER_SPELLINGS[code]?.split(' ') ?? [])].map(
        (spelling) => [keyOf(spelling), code] as const,
      ),
    ),
  );

/** How a quantity of that unit is filed. Three of "100 g" are 300 of `GMS`. */
export function filedQuantity(unit: string, qtyMilli: number): { unitCode: UnitCode; qtyMilli: number } {
  const [, figure = '1', name = ''] = /^(?:per |\/ ?)?(\d+(?:\.\d+)?)? ?(.*)$/.exec(unitKey(unit)) ?? [];
  const unitCode = (codes ??= codesByKey()).get(keyOf(name)) ?? gstUnitOf(name);
  return { unitCode, qtyMilli: unitCode === 'OTH' ? qtyMilli : Math.round(qtyMilli * Number(figure)) };
}
