// Reads a cell's value, however people and other apps spell it.
import { ONE_UNIT } from '@/domain/base/amounts';
import { AppError, attempt } from '@/domain/base/errors';
import { checkLength, parsePhone } from '@/domain/base/fields';
import { MAX_LENGTH, MAX_QTY_MILLI } from '@/domain/base/limits';
import { latinDigits, searchKey, tidyLine } from '@/domain/base/text';
import { parseAmount } from '@/domain/base/typed-numbers';
import { parseHsn } from '@/domain/gst/fields';
import { isFalseCode } from '@/domain/gst/hsn';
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
  // A line of dashes or stars is no name.
  return /[\p{L}\p{N}\p{So}]/u.test(name) ? name : '';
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
const DECIMAL_COMMA = /^(\d+|[1-9]\d{0,2}(\.\d{2,3})*\.\d{3}),\d{1,2}$|^[1-9]\d{0,2}(\.\d{2,3})+\.\d{3}$/;

/** What the point in 1.250 means, where the column's other figures show it, as 20.00 or 42,50 does. */
export function dotsIn(column: Cell[]): 'decimal' | 'thousands' | null {
  const figures = column.map((cell) => figureOf(cell).replace(/^\D+|\D+$/g, ''));
  const groups = figures.some((figure) => DECIMAL_COMMA.test(figure));
  const decimals = figures.some((figure) => /^[\d,]+\.\d+$/.test(figure) && !MAY_BE_GROUPED.test(figure));
  return groups === decimals ? null : groups ? 'thousands' : 'decimal';
}

/** The cell with its 1.250 or 1,250 written so that it has only that meaning. */
export const withMarkAs = (cell: Cell, meaning: 'decimal' | 'thousands'): string =>
  latinDigits(String(cell)).replace(/(\d)[.,](\d{3})/, (_, whole: string, rest: string) =>
    meaning === 'decimal' ? `${whole}.${rest}0` : whole + rest,
  );

function plainFigure(cell: Cell): string {
  const figure = figureOf(cell);
  if (typeof cell === 'string' && MAY_BE_GROUPED.test(figure)) {
    throw new AppError('rowAmbiguous', {
      params: { grouped: figure.replace('.', ''), decimal: Number(figure) },
    });
  }
  if (!/^[\d.,]+$/.test(figure)) throw new AppError('rowNotAmount');
  return DECIMAL_COMMA.test(figure) ? figure.replace(/\./g, '').replace(',', '.') : figure;
}

/** Further decimals, as in a formula's 84.745763, are rounded as a sheet shows them. */
function toPaise(figure: string): number {
  const [, toPaisa = figure, nextDigit = '0'] = /^([\d,]*\.\d\d)(\d)\d*$/.exec(figure) ?? [];
  return parseAmount(toPaisa) + (nextDigit >= '5' ? 1 : 0);
}

/** In paise. */
export const readAmount = (cell: Cell): number => toPaise(plainFigure(cell));

/** Like `readAmount`, but null where that would throw. For figures that only help to interpret another. */
export function tryReadAmount(cell: Cell): number | null {
  const plain = MAY_BE_GROUPED.test(figureOf(cell)) ? withMarkAs(cell, 'decimal') : cell;
  const paise = /\d/.test(keyOf(cell)) && attempt(() => readAmount(plain));
  return typeof paise === 'number' ? paise : null;
}

const QUANTITY = /^(\(-\) ?|[-−] ?|\((?=.*\)))?([\d.,' ]*\d)\)? ?([\p{L}\p{M}][\p{L}\p{M}. ]*)?\)?$/u;

/** "12", "2.5 kg" or "-3", in thousandths. */
export function readQuantity(cell: Cell): { qtyMilli: number; unit: string | null } {
  if (/^nil+$/.test(keyOf(cell))) return { qtyMilli: 0, unit: null };
  const [, minus, digits, unit] = QUANTITY.exec(keyOf(cell)) ?? [];
  if (!digits) throw new AppError('rowNotStock');
  // A comma before three digits groups them, unless there is only a zero before it.
  const figure = plainFigure(typeof cell === 'number' ? Math.abs(cell) : digits.replace(/^0,/, '0.'));
  if (attempt(() => toPaise(figure)) instanceof AppError) throw new AppError('rowNotStock');
  const qtyMilli = Math.round(Number(figure.replaceAll(',', '')) * ONE_UNIT);
  if (qtyMilli > MAX_QTY_MILLI) throw new AppError('quantityTooLarge');
  return { qtyMilli: minus ? 0 - qtyMilli : qtyMilli, unit: unit?.replace(/\.$/, '') ?? null };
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
  // Excel drops the zero that starts the chapters 01 to 09.
  const lostZero = /^[1-9](\d\d){1,3}$/.test(code) && !isFalseCode(`0${code}`);
  return parseHsn(lostZero ? `0${code}` : code);
}

/** A long number without the commas and decimals that a cell's format gave it. */
export const unformatted = (cell: Cell): string =>
  latinDigits(String(cell)).replace(/^'?(\d{7,}|\d{1,3}(?:,\d{2,3})+,\d{3})(?:\.0+)?$/, (_, digits: string) =>
    digits.replaceAll(',', ''),
  );

/** Excel shows a long number as 8.90103E+12, and saves just that in a CSV. Opened again, it is 8901030000000. */
export function readLongNumber(cell: Cell): string {
  const text = unformatted(cell);
  if (/^\d([.,]\d+)?e\+\d\d$|^[1-9]\d{5}0{6,}$/i.test(text)) throw new AppError('rowDigitsLost');
  return text;
}

export const readBarcode = (cell: Cell): string | null =>
  meansEmptyOrZero(cell) ? null : parseBarcode(readLongNumber(cell));

/** The first number in a cell that may have several, or words. Null if it has no digit. */
export function readPhone(cell: Cell): string | null {
  const text = readLongNumber(cell).slice(0, LONGEST_FIGURE);
  if (!/[1-9]/.test(text)) return null;
  for (const part of text.replace(/(\d)\.(?=\d)/g, '$1 ').match(/[+(]*\d[\d\s\p{Pd}\p{Cf}()]*/gu) ?? []) {
    // Two numbers may have only a space between them.
    const groups = part
      .replace(/^(\+|00)91[\s(-]*0\)?/, '+91 ')
      .replace(/^00(?!91)/, '+')
      .trim()
      .split(/\s+/);
    const counts = groups.map((_, at) => at + 1);
    // A foreign number has no fixed length, so none of it may be left off.
    for (const count of /^\+(?!91)/.test(groups[0]!) ? [groups.length] : counts) {
      const phone = attempt(() => parsePhone(groups.slice(0, count).join('')));
      if (typeof phone === 'string') return phone;
    }
  }
  throw new AppError('phoneInvalid');
}

const PER = new RegExp(`^((${CURRENCY}) ?)?(per |प्रति |/ ?)`, 'i');
const PART_OF_ONE = /^(half|quarter|aa?dha|आधा|आधे|[½¼¾]) ?\p{L}/iu;

/** "kg" from "per kg", "Rs/kg", "1 kg" and "kg.". */
const bareUnit = (cell: Cell) =>
  tidyLine(String(cell))
    .replace(PER, '')
    .replace(/^[1१](\.0+)? ?(?=\p{L})(?!.* (pkt|pack(et)?|bag|box|tin|jar|bottle|pouch)$)/iu, '')
    .replace(/^([^.]+)\.$/, '$1');

/** A "unit" such as 100 gm is the size of a pack, which is sold by the piece. */
export const sizeInUnit = (cell: Cell): string | null =>
  (/(^|[ (])[\d०-९]/.test(bareUnit(cell)) && /\p{L}/u.test(bareUnit(cell))) ||
  PART_OF_ONE.test(bareUnit(cell))
    ? bareUnit(cell)
    : null;

/** A unit that is too long for a bill, such as "KILOGRAMS (KGS)" or "SQF-SQUARE FEET", is cut to its short form. */
export function readUnit(cell: Cell): string | null {
  const unit = bareUnit(cell);
  if (meansEmptyOrZero(unit) || unit === '1') return null;
  if (!/\p{L}/u.test(unit)) throw new AppError('rowNotUnit');
  const short = unit.length > MAX_LENGTH.unit && /\((\w+)\)$|^(\w{3}) ?-/.exec(unit.slice(0, LONGEST_FIGURE));
  return checkLength(MAX_LENGTH.unit, (short && (short[1] ?? short[2])) || unit);
}

export function readYesOrNo(cell: Cell): boolean | null {
  if (/^(y|yes|true|1|हाँ|हां|हा)$/.test(keyOf(cell))) return true;
  return /^(n|no|false|0|नहीं|नही|ना)$/.test(keyOf(cell)) ? false : null;
}

/** Whether words such as "incl. GST" or "without tax" say that a price includes GST. */
export function saysInclusive(words: Cell): boolean | null {
  const text = keyOf(words);
  if (/\b(exc|ex\b|extra|without|before|plus|not inc)|अलग|अतिरिक्त|बिना|रहित|शामिल नहीं/.test(text))
    return false;
  return /\b(inc|with\b|after|final|mrp)|सहित|शामिल/.test(text) ? true : null;
}

export function readInclusive(cell: Cell, heading: string): boolean | null {
  if (meansEmpty(cell)) return null;
  const isYes = readYesOrNo(cell);
  if (isYes !== null) return isYes === (saysInclusive(heading) ?? true);
  const inclusive = saysInclusive(cell);
  if (inclusive === null) throw new AppError('rowNotYesOrNo');
  return inclusive;
}
