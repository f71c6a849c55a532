import { AppError } from '@/domain/base/errors';
import { latinDigits } from '@/domain/base/text';
import { isStateCode, type StateCode } from './states';

const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][0-9A-Z]{3}$/;

export function parseGstin(text: string): string {
  const gstin = latinDigits(text).replace(/\s/g, '').toUpperCase();
  if (!GSTIN_PATTERN.test(gstin)) throw new AppError('gstinInvalid');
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
