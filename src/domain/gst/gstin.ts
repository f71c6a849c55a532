import { AppError } from '@/domain/base/errors';
import { latinDigits } from '@/domain/base/text';
import { isStateCode, type StateCode } from './states';

const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][0-9A-Z]{3}$/;
/** A tax deductor, such as a government office, has its TAN where others have their PAN. */
const DEDUCTOR_PATTERN = /^\d{2}[A-Z]{4}\d{5}[A-Z][0-9A-Z]D[0-9A-Z]$/;
/** An embassy or a UN body has a Unique Identity Number. */
const UIN_PATTERN = /^\d{4}[A-Z]{3}\d{5}[UO]N[0-9A-Z]$/;

export const isUin = (gstin: string): boolean => UIN_PATTERN.test(gstin);

/** A seller's own. */
export const parseGstin = (text: string): string => parseAs([GSTIN_PATTERN], text);

export const parseBuyerGstin = (text: string): string =>
  parseAs([GSTIN_PATTERN, DEDUCTOR_PATTERN, UIN_PATTERN], text);

function parseAs(patterns: RegExp[], text: string): string {
  const gstin = latinDigits(text).replace(/\s/g, '').toUpperCase();
  if (!patterns.some((pattern) => pattern.test(gstin))) throw new AppError('gstinInvalid');
  if (!stateOfGstin(gstin)) throw new AppError('gstinStateUnknown', { params: { code: gstin.slice(0, 2) } });
  return gstin;
}

export function stateOfGstin(gstin: string): StateCode | null {
  const code = gstin.slice(0, 2);
  return isStateCode(code) ? code : null;
}

/** Whether the fifteenth character disagrees with the other fourteen (Luhn, in base 36). */
export function looksMistyped(gstin: string): boolean {
  let sum = 0;
  for (let index = 0; index < 14; index++) {
    const product = parseInt(gstin.charAt(index), 36) * ((index % 2) + 1);
    sum += Math.floor(product / 36) + (product % 36);
  }
  return (36 - (sum % 36)) % 36 !== parseInt(gstin.charAt(14), 36);
}
