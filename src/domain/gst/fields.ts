import { z } from 'zod';
import { AppError, problem } from '@/domain/base/errors';
import { optionalField } from '@/domain/base/fields';
import { latinDigits } from '@/domain/base/text';
import { parseBuyerGstin, parseGstin } from './gstin';
import { STATE_CODES } from './states';
import { GST_RATES } from './tax';

export function parseHsn(text: string): string {
  const code = latinDigits(text).replace(/[\s.]/g, '');
  if (!/^(\d\d){2,4}$/.test(code)) throw new AppError('hsnInvalid');
  return code;
}

export const gstinField = optionalField(parseGstin, '');
export const buyerGstinField = optionalField(parseBuyerGstin, '');
export const hsnField = optionalField(parseHsn, '');
export const codeForm = z.object({ hsn: hsnField });
export const stateField = z.enum(STATE_CODES).nullable();
/** Null is "not chosen", which is not 0%. */
export const gstRateField = z.literal(GST_RATES, problem('gstRateRequired')).nullable();
