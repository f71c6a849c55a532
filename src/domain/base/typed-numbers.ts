import { HUNDRED_PERCENT } from './amounts';
import { AppError } from './errors';
import { MAX_PAISE, MAX_QTY_MILLI } from './limits';
import { latinDigits } from './text';

// Commas must group as Indians or Westerners do, so that "42,50" is never read as 4250.
const DECIMAL = /^(\d*|[1-9]\d?(?:,\d\d)*,\d{3}|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const LONGEST_NUMBER = 40;

/** Between digits a space groups them as a comma does, so "42 50" is refused too. */
const compact = (text: string) =>
  latinDigits(text)
    .replace(/(\d)\s+(?=\d)/g, '$1,')
    .replace(/\s/g, '');

/** Typed digits as an integer with `places` implied decimals, never passing through a fraction. */
function readDecimal(text: string, places: number): number | null {
  const match = text.length <= LONGEST_NUMBER && /\d/.test(text) ? DECIMAL.exec(text) : null;
  if (!match) return null;
  const [, whole = '', typedFraction = ''] = match;
  const fraction = typedFraction.replace(/0+$/, '');
  if (fraction.length > places) return null;
  return Number(whole.replace(/,/g, '') + fraction.padEnd(places, '0'));
}

/** The ways of writing rupees, as part of a regular expression. */
export const RUPEES = '₹|rs\\.?|inr|rupees?|rupa?(?:ye?|iya|ya)|रुप(?:ये|ए|या)|रु\\.?';
const AROUND_AMOUNT = new RegExp(`^(?:${RUPEES})|(?:${RUPEES}|/[-=])$`, 'gi');

/** Paise from `1,250.5`, `₹15`, `Rs. 15/-`, `15 rupees` or `.5`. */
export function parseAmount(text: string): number {
  const paise = readDecimal(compact(text).replace(AROUND_AMOUNT, ''), 2);
  if (paise === null) throw new AppError('amountInvalid');
  if (paise > MAX_PAISE) throw new AppError('amountTooLarge');
  return paise;
}

export function checkQuantity(qtyMilli: number | null): number {
  if (qtyMilli !== null && qtyMilli > MAX_QTY_MILLI) throw new AppError('quantityTooLarge');
  if (qtyMilli === null || !Number.isInteger(qtyMilli) || qtyMilli <= 0)
    throw new AppError('quantityInvalid');
  return qtyMilli;
}

export function parseQuantity(text: string): number {
  return checkQuantity(readDecimal(compact(text), 3));
}

export function checkPercent(basisPoints: number | null): number {
  if (
    basisPoints === null ||
    !Number.isInteger(basisPoints) ||
    basisPoints < 0 ||
    basisPoints > HUNDRED_PERCENT
  ) {
    throw new AppError('percentInvalid');
  }
  return basisPoints;
}

export function parsePercent(text: string): number {
  return checkPercent(readDecimal(compact(text).replace(/%$/, ''), 2));
}

/** A whole number from 0 to `most`, or else null. */
export function readCount(text: string, most: number): number | null {
  const digits = latinDigits(text).trim();
  return /^\d+$/.test(digits) && Number(digits) <= most ? Number(digits) : null;
}

export function parseNextNumber(text: string): number {
  const next = readDecimal(compact(text), 0);
  if (!next || !Number.isSafeInteger(next)) throw new AppError('nextNumberInvalid');
  return next;
}
