// What on a price list is a price, what is a name, and what is neither.
import { distance } from 'fastest-levenshtein';
import { AppError, attempt } from '@/domain/base/errors';
import { MAX_LENGTH } from '@/domain/base/limits';
import { tidyLine } from '@/domain/base/text';
import { parseAmount } from '@/domain/base/typed-numbers';
import { gstUnitOf } from '@/domain/products/units';

export interface WrittenPrice {
  paise: number;
  /** From "60/kg". */
  unit: string | null;
  /** The pack that it is for, from "40/100g". */
  size: string | null;
  /** The further amounts of "60/110". */
  morePaise: number[];
  /** It has a rupee sign, in some spelling. */
  signed: boolean;
  /** It can only be money: it has a rupee sign, "/-" or a unit, or follows a dash. */
  certain: boolean;
  /** The amount without a first digit that could be a misread rupee sign. */
  withoutSign: number | null;
}

const RUPEES = String.raw`₹|₨|(?<![\p{L}\p{M}])(?:r[s5]|inr|रुपये|रुपए|रु|रू)\.?`;
/** What recognisers make of the rupee sign. A letter counts only where the price stands alone. */
const MISREAD_SIGN = String.raw`[¥%?<£€&]|(?<=^| )(?:रे|र)|^[zxtfr]`;
const MEASURE = 'k?g|gms?|grams?|ml|l|ltrs?|litres?|pcs?|pieces?|ग्राम|किलो|लीटर|पीस';
const KIND = String.raw`(?:half|full|quarter|qtr|small|medium|large|regular|single|double|हाफ|फुल|आधा|पूरा)(?: plate)?|\d+ ?(?:${MEASURE}|eggs?)`;
const ONLY_KIND = new RegExp(`^(?:${KIND})$`, 'iu');
const ENDS_IN_KIND = new RegExp(String.raw`^(.*?[\p{L}\p{M})])[ :(\-–]+(${KIND})\)?$`, 'iu');
const KIND_AND_PRICE = new RegExp(String.raw`^ (?:${KIND})\W*\d`, 'iu');
/** The prices of columns that are close together. */
const ONLY_FIGURES = /^(?:[1-9]\d+(?:\.\d\d)?(?: |$)){2,4}$/;
/** Units of the trade that have no GST code of their own. */
const SERVINGS = /^(?:plate|cup|glass|bowl|bunch|tray|tin|jar|strip|pouch|bundle|प्लेट|कप|गिलास)$/;
export const IN_PLACE_OF_PRICE =
  /^(?:(?:as per |on |at )?m\.?r\.?p|a\.?p\.?s|seasonal|as per .*|market (?:price|rate)|(?:please )?ask|on (?:request|call|demand)|n\/?a)\.?$/i;
export const SIZE = /^\(?[\d./½¼]+ ?[\p{L}\p{M}]+\.?\)?$/u;
const PRICE = new RegExp(
  String.raw`(?<dash>(?:^| )[-–—] ?|[:=@] ?|(?<=\p{L}{3})[-–—] ?)?` +
    String.raw`(?:(?<sign>${RUPEES}|${MISREAD_SIGN})[ .:]*|(?<![^ :=@\-–—]))` +
    String.raw`(?<figure>\d[\do]*(?:[.,][\do]+)*)` +
    String.raw`(?<more>(?: ?\/ ?[1-9]\d+(?![\d.,]| ?(?:${MEASURE})(?![\p{L}\p{M}]))){1,3})?` +
    String.raw`(?<stroke> ?\/ ?[-=–—]+| ?\/(?= ?$| (?:${KIND}) ?\d)| ?(?:${RUPEES})(?![ .]*\d))?` +
    String.raw`(?:(?: ?\/ ?| per | प्रति )(?:(?<count>\d+(?:\.\d+)?) ?)?(?<unit>[\p{L}\p{M}]+)| each| only)?[.,*]?(?= |$)`,
  'giu',
);
/** Above this it is a PIN code or a phone number, unless it is written as money. */
const MAX_BARE_PAISE = 99_999_00;
const PHONE = /\d{5}[ -]?\d{5}|\b0\d{2,4}[ -]\d{3,4}[ -]?\d{3,4}/;
const CLOCK = /\d:\d\d(?!\d)/;
/** Words on a board that stand before a number but are not products, such as "Phone". */
const NOT_A_PRODUCT =
  /^(?:ph|phone|mob|mobile|tel|call|contact|whatsapp|since|estd?|established|gst|gstin|fssai|pin|timings?|open|date|total|page|mrp|rate|price|rs|मो|फ़?ोन|मोबाइल|संपर्क|समय|कुल)[ .]*(?:no|नं)?$|(?:^| )(?:no|sector|plot|नं)$/iu;
const SERIAL = /^(?:\(?\d{1,3} ?[.)](?!\d))\s*/;

function paiseOf(figure: string): number | null {
  // A comma before two last digits is a misread point.
  const digits = figure.replace(/o/gi, '0').replace(/,(\d\d)$/, '.$1');
  if (/^0\d|\.(?!\d\d?$)/.test(digits)) return null;
  const paise = attempt(() => parseAmount(digits));
  return paise instanceof AppError || paise === 0 ? null : paise;
}

/** Whether the words only say how much a price is for, such as "Half" or "4 pcs". */
export const isKind = (text: string): boolean => ONLY_KIND.test(text.replace(/^[ :(\-–]+|[ :)\-–]+$/g, ''));

/** The kind that heads a column, allowing for one misread letter in such small print. */
export function kindIn(word: string): string | undefined {
  if (isKind(word)) return word;
  return ['Regular', 'Large', 'Small', 'Medium', 'Quarter'].find(
    (kind) => distance(kind.toLowerCase(), word.toLowerCase()) === 1,
  );
}

export function splitKind(text: string): { name: string; kind: string } | null {
  const [, name, kind] = ENDS_IN_KIND.exec(text) ?? [];
  return name && kind ? { name, kind } : null;
}

/** The unit that the words are, such as "Kg" or "per litre". A small "l" is often read as an "i" or a 1. */
export function unitIn(text: string): string | undefined {
  const unit = text
    .toLowerCase()
    .replace(/^(?:per |प्रति |\/ ?)|\.$/g, '')
    .replace(/^[i1](?=trs?$|it(?:re|er)s?$)/, 'l')
    .replace(/^m[i1]$/, 'ml');
  return gstUnitOf(unit) !== 'OTH' || SERVINGS.test(unit) ? unit : undefined;
}

/** Each price in the text, and where it stands. A bare number counts only at the end: "Ghee 500 ml 315". */
export function findPrices(text: string): { price: WrittenPrice; from: number; to: number }[] {
  if (PHONE.test(text) || CLOCK.test(text)) return [];
  const matches: RegExpExecArray[] = [];
  // On a phone, only `exec` gives the named groups.
  for (let match; (match = PRICE.exec(text));) matches.push(match);
  return matches.flatMap(({ 0: written, index: from, groups }) => {
    const { dash, sign, figure = '', more, stroke, count = '1', unit } = groups ?? {};
    const [paise, to] = [paiseOf(figure), from + written.length];
    const [last, money] = [to === text.length, Boolean(sign || stroke || unit)];
    const isAmongKinds =
      ONLY_FIGURES.test(text) ||
      (KIND_AND_PRICE.test(text.slice(to)) && splitKind(`Item ${text.slice(0, from)}`.trim()));
    if (paise === null || (!money && (!(last || isAmongKinds) || paise > MAX_BARE_PAISE))) return [];
    const morePaise = (more ?? '').split('/').flatMap((part) => paiseOf(part.trim()) ?? []);
    // The larger kind costs more. Anything else is a date, a size or "24/7".
    if (morePaise.some((other) => other <= paise || other > 10 * paise)) return [];
    const per = unit ? (unitIn(unit) ?? unit.toLowerCase().slice(0, MAX_LENGTH.unit)) : null;
    // In "Biscuit ₹5 pack 48" the first is part of the name.
    if (!last && /^ (?:pack|pkt|wala|वाला)/i.test(text.slice(to))) return [];
    const price = {
      paise,
      unit: count === '1' ? per : null,
      size: count === '1' ? null : `${count} ${per}`,
      morePaise,
      signed: Boolean(sign),
      certain: money || Boolean(dash),
      withoutSign: !sign && !more && /^[237][1-9]/.test(figure) ? paiseOf(figure.slice(1)) : null,
    };
    return { price, from, to };
  });
}

/**
 * A product's name without its serial number and stray marks, and with common misreadings corrected. Null if
 * there is none.
 */
export function cleanName(text: string): string | null {
  const name = tidyLine(text.replace(SERIAL, ''))
    .replace(/^[^\p{L}\p{N}(]+|[^\p{L}\p{M}\p{N})%"]+$/gu, '')
    // A "g" that stands alone is read as a digit, and a capital "I" as a small "l".
    .replace(/(\d0) [09]$/, '$1 g')
    .replace(/(^| )l(?=[cdmnr][a-z])/g, '$1I')
    .replace(/(?<=[a-z]{2})0(?=[a-z])/g, 'o');
  // Two small letters are what a recogniser makes of a corner or a nail.
  const isWord = /\p{L}[\p{L}\p{M}\d]/u.test(name) && !/^[A-Za-z][a-z]$/.test(name);
  return isWord && !NOT_A_PRODUCT.test(name) && !PHONE.test(name) ? name : null;
}
