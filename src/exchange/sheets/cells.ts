// Reads a cell's value, however people and other apps spell it.
import { AppError, attempt } from '@/domain/base/errors';
import { checkLength } from '@/domain/base/fields';
import { MAX_LENGTH } from '@/domain/base/limits';
import { latinDigits, searchKey, tidyLine } from '@/domain/base/text';
import { parseAmount } from '@/domain/base/typed-numbers';
import { parseHsn } from '@/domain/gst/fields';
import { GST_RATES } from '@/domain/gst/tax';
import { parseBarcode } from '@/domain/products/barcode';
import { gstUnitOf } from '@/domain/products/units';
import type { Cell } from './sheet';

const LONGEST_FIGURE = 80;
const keyOf = (cell: Cell) => searchKey(String(cell).slice(0, LONGEST_FIGURE));

/** What people put in a cell to say that it is empty. */
export const meansEmpty = (cell: Cell): boolean =>
  /^(\p{Pd}*|n\.?\/?a\.?|[<-]*none[->]*|null|select|not applicable)$/u.test(keyOf(cell));

/** Whether a cell of codes or phone numbers is empty. There a zero means "none" too. */
export const meansEmptyOrZero = (cell: Cell): boolean => meansEmpty(cell) || /^0+$/.test(keyOf(cell));

export function readName(cell: Cell): string {
  const name = tidyLine(String(cell));
  // Excel's plain CSV writes a question mark for each Hindi letter.
  if (/(^|[\s(])\?\?/.test(name.slice(0, 200))) throw new AppError('rowLettersLost');
  return name;
}

const CURRENCY = '₹|rs\\.?|inr|rupees?|रु\\.?|रू\\.?|रुपये|रुपए|रुपया';
const AROUND_FIGURE = new RegExp(`^(${CURRENCY})[ :]*|\\s*(${CURRENCY})?\\s*(/[-=]?)?( only)?$`, 'g');

/** The digits and separators of an amount, without its currency or the spaces that group its digits. */
function figureOf(cell: Cell): string {
  return keyOf(cell)
    .replace(AROUND_FIGURE, '')
    .replace(/(\d)[ '’](?=\d\d\d(\D|$)|\d\d \d{3})/g, '$1');
}

const MAY_BE_GROUPED = /^[1-9]\d{0,2}\.\d{3}$/;

/**
 * Whether a column gives every amount three decimals. 1.250 could mean 1,250, but one amount such as 1250.000
 * settles it.
 */
export function hasThreeDecimals(column: Cell[]): boolean {
  const filled = column.filter((cell) => cell !== '');
  return (
    filled.every((cell) => /^-?[\d,]+\.\d{3}$/.test(figureOf(cell))) &&
    filled.some((cell) => !MAY_BE_GROUPED.test(figureOf(cell)))
  );
}

/** In paise. The last decimals of a formula, as in 84.745763, are rounded as the sheet shows them. */
export function readAmount(cell: Cell, threeDecimals: boolean): number {
  let figure = figureOf(cell);
  if (typeof cell === 'string' && !threeDecimals && MAY_BE_GROUPED.test(figure)) {
    throw new AppError('rowAmbiguous', {
      params: { grouped: figure.replace('.', ''), decimal: Number(figure) },
    });
  }
  if (/^(\d+|[1-9]\d{0,2}(\.\d{2,3})*\.\d{3}),\d{1,2}$|^[1-9]\d{0,2}(\.\d{3}){2,}$/.test(figure)) {
    figure = figure.replace(/\./g, '').replace(',', '.');
  }
  if (!/^[\d.,]+$/.test(figure)) throw new AppError('rowNotAmount');
  const [, toPaisa = figure, nextDigit = '0'] = /^([1-9][\d,]*\.\d\d)(\d)\d*$/.exec(figure) ?? [];
  return parseAmount(toPaisa) + (nextDigit >= '5' ? 1 : 0);
}

/** Like `readAmount`, but null where that would throw. For figures that only help to interpret another. */
export function tryReadAmount(cell: Cell, threeDecimals: boolean): number | null {
  const paise = /[\d०-९]/.test(String(cell)) && attempt(() => readAmount(cell, threeDecimals));
  return typeof paise === 'number' ? paise : null;
}

const PER_UNIT = /^(.*\d.*?) ?(\/ ?| per | प्रति | )([\p{L}\p{M}]+)\.?$/u;

/** "95/kg", "Rs 56 per litre" and "60 रुपये किलो" are a figure and a unit. "40/100g" is left whole. */
export function splitUnit(cell: Cell): [figure: Cell, unit: string | null] {
  const [, figure = '', link, unit = ''] = (typeof cell === 'string' && PER_UNIT.exec(keyOf(cell))) || [];
  if (unit === 'each') return [figure, null];
  // After a bare number, as in 500 g, a unit makes a quantity. A lone L may be lakh.
  const isUnit =
    link === ' ' ? unit.length > 1 && gstUnitOf(unit) !== 'OTH' && /[^\d., ]/.test(figure) : unit !== '';
  return isUnit ? [figure, unit] : [cell, null];
}

const NO_TAX =
  /^(gst )?(nil+|exempt(ed)?|zero|(no|non)[ -]?(gst|tax|taxable)|tax[ -]?free|शून्य|छूट|कर ?मुक्त|निल)([ -]rated| supply)?$/;

/** In basis points. `share` is 2 for a column of CGST or SGST, which holds half the rate. */
export function readGstRate(cell: Cell, share = 1): number | null {
  const text = keyOf(cell);
  if (meansEmpty(cell)) return null;
  if (NO_TAX.test(text)) return 0;
  const [first = NaN, ...rest] = (text.match(/\d+([.,]\d+)?|\.\d+/g) ?? []).map((part) =>
    Number(part.replace(',', '.')),
  );
  // "18% (9 + 9)" gives the full rate first, whereas "CGST 9% + SGST 9%" gives its halves.
  const restated = rest.length === 2 && rest.every((half) => half * 2 === first);
  const isHalf = rest.length === 1 ? rest[0] === first : rest.length === 0 && /\b(c|s|ut)gst/.test(text);
  const percent = first * (isHalf ? 2 : share);
  // A cell in Excel's percent format holds 0.18 for 18%. No such fraction is also a GST rate, so both readings are
  // tried.
  const readings = /^[\d.,]+$/.test(text) ? [percent * 100, percent * 10_000] : [percent * 100];
  const rate = GST_RATES.find((known) => readings.some((reading) => Math.abs(reading - known) < 1e-6));
  const plain = (rest.length === 0 || restated || isHalf) && !/^-|cess|₹|\brs\b/.test(text);
  if (rate === undefined || !plain) throw new AppError('rowNotGstRate');
  return rate;
}

export function readHsn(cell: Cell): string | null {
  const code = keyOf(cell).replace(/^'|^(hsn|sac)\W*|\.0$|,(?=(\d\d,)*\d{3}\b)/g, '');
  if (meansEmptyOrZero(code)) return null;
  // As a number, 0902.10 has become 902.1.
  if (code.includes('.') && !/^\d{4}(\.\d\d){1,2}$/.test(code)) throw new AppError('hsnInvalid');
  return parseHsn(/^[1-9](\d\d){1,3}$/.test(code) ? `0${code}` : code);
}

/** A long number without the commas and decimals that a cell's format gave it. */
export const unformatted = (cell: Cell): string =>
  latinDigits(String(cell)).replace(/^'?(\d{7,}|\d{1,3}(?:,\d{2,3})+,\d{3})(?:\.0+)?$/, (_, digits: string) =>
    digits.replaceAll(',', ''),
  );

/** Excel shows a long number as 8.90103E+12, and saves just that in a CSV. */
export function readLongNumber(cell: Cell): string {
  const text = unformatted(cell);
  if (/^\d([.,]\d+)?e\+\d\d$/i.test(text)) throw new AppError('rowDigitsLost');
  return text;
}

export const readBarcode = (cell: Cell): string | null =>
  meansEmptyOrZero(cell) ? null : parseBarcode(readLongNumber(cell));

/** A unit that is too long for a bill, such as "KILOGRAMS (KGS)" or "SQF-SQUARE FEET", is cut to its short form. */
export function readUnit(cell: Cell): string | null {
  const unit = tidyLine(String(cell));
  if (meansEmpty(unit)) return null;
  const short = unit.length > MAX_LENGTH.unit && /\((\w+)\)$|^(\w{3}) ?-/.exec(unit.slice(0, LONGEST_FIGURE));
  return checkLength(MAX_LENGTH.unit, (short && (short[1] ?? short[2])) || unit);
}

/** Whether words such as "incl. GST" or "without tax" say that a price includes GST. */
export function saysInclusive(words: Cell): boolean | null {
  const text = keyOf(words);
  if (/\b(exc|ex\b|extra|without|before|plus|not inc)|अलग|अतिरिक्त|बिना|रहित|शामिल नहीं/.test(text))
    return false;
  return /\b(inc|with\b|after|final|mrp)|सहित|शामिल/.test(text) ? true : null;
}

export function readInclusive(cell: Cell, heading: string): boolean | null {
  const text = keyOf(cell);
  if (meansEmpty(cell)) return null;
  const yesMeans = saysInclusive(heading) ?? true;
  if (/^(y|yes|true|1|हाँ|हां|हा)$/.test(text)) return yesMeans;
  if (/^(n|no|false|0|नहीं|नही|ना)$/.test(text)) return !yesMeans;
  const inclusive = saysInclusive(cell);
  if (inclusive === null) throw new AppError('rowNotYesOrNo');
  return inclusive;
}
