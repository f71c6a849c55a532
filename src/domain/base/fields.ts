import { z } from 'zod';
import { parseDay } from './dates';
import { AppError, attempt, problem } from './errors';
import { latinDigits, tidyLine, tidyLines } from './text';
import { parseAmount, parsePercent } from './typed-numbers';
import { parseUpiId } from './upi-id';

// The field rules that all forms share. A field takes typed text and gives the value to store.

export function parsedField<T>(parse: (text: string) => T) {
  return z.string().transform((text, context) => {
    const value = attempt(() => parse(text));
    if (!(value instanceof AppError)) return value;
    // `continue` lets the checks across fields run too, so a form shows all its errors at once.
    context.addIssue({ code: 'custom', message: value.message, continue: true });
    return z.NEVER;
  });
}

export function optionalField<T>(parse: (text: string) => T, whenBlank: T) {
  return parsedField((text) => (text.trim() === '' ? whenBlank : parse(text)));
}

export function requiredField<T>(parse: (text: string) => T) {
  return parsedField((text) => {
    if (tidyLine(text) === '') throw new AppError('required');
    return parse(text);
  });
}

export function checkLength(max: number, text: string): string {
  if ([...text].length > max) throw new AppError('tooLong', { params: { max } });
  return text;
}

const INDIAN_PHONE = /^(?:\+91|0091|91|0)?([1-9]\d{9})$/;
const TOLL_FREE_PHONE = /^(?:\+91)?(1800\d{4,9})$/;
const FOREIGN_PHONE = /^(\+(?!91)[1-9]\d{6,14})$/;

/** Ten digits, a business's 1800 number, or a foreign number with its plus. */
export function parsePhone(text: string): string {
  const bare = latinDigits(text).replace(/[\s\p{Pd}\p{Cf}()]/gu, '');
  const [, phone] = INDIAN_PHONE.exec(bare) ?? TOLL_FREE_PHONE.exec(bare) ?? FOREIGN_PHONE.exec(bare) ?? [];
  if (!phone) throw new AppError('phoneInvalid');
  return phone;
}

export const nameField = (max: number) => requiredField((text) => checkLength(max, tidyLine(text)));
export const lineField = (max: number) => parsedField((text) => checkLength(max, tidyLine(text)));
export const linesField = (max: number) => parsedField((text) => checkLength(max, tidyLines(text)));

export const amountField = requiredField(parseAmount);
export const dayField = requiredField(parseDay);
export const percentField = optionalField(parsePercent, 0);
export const phoneField = optionalField(parsePhone, '');
export const upiIdField = optionalField(parseUpiId, '');

/** Reports a broken rule that spans several fields, beside the field that the owner should change. */
export function refuse(context: z.RefinementCtx, field: string, ...reason: Parameters<typeof problem>): void {
  context.addIssue({ code: 'custom', path: field.split('.'), message: problem(...reason) });
}
