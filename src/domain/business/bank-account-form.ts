import type { z } from 'zod';
import { AppError } from '@/domain/base/errors';
import { lineField, optionalField, refuse } from '@/domain/base/fields';
import { MAX_LENGTH } from '@/domain/base/limits';
import { latinDigits } from '@/domain/base/text';
import { type BankAccount, bankAccountOf } from './bank-account';

const codeField = (pattern: RegExp, error: 'accountNumberInvalid' | 'ifscInvalid') =>
  optionalField((text) => {
    const code = latinDigits(text).replace(/[\s-]/g, '').toUpperCase();
    if (!pattern.test(code)) throw new AppError(error);
    return code;
  }, '');

export const bankAccountFields = {
  // Some cash credit accounts have letters in their numbers.
  accountNumber: codeField(/^(?=(.*\d){4})[A-Z\d]{6,20}$/, 'accountNumberInvalid'),
  ifsc: codeField(/^[A-Z]{4}0[A-Z\d]{6}$/, 'ifscInvalid'),
  bankName: lineField(MAX_LENGTH.bankName),
  accountHolder: lineField(MAX_LENGTH.businessName),
};

/** A transfer needs both the number and the IFSC. */
export function refuseHalfAnAccount(account: BankAccount, context: z.RefinementCtx): void {
  if (!Object.values(bankAccountOf(account)).some(Boolean)) return;
  for (const field of ['accountNumber', 'ifsc'] as const)
    if (!account[field]) refuse(context, field, 'required');
}
