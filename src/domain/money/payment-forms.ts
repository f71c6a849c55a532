import { z } from 'zod';
import { RUPEE } from '@/domain/base/amounts';
import { dayField, lineField, optionalField, refuse, requiredField } from '@/domain/base/fields';
import { parseAmount } from '@/domain/base/typed-numbers';
import { ENTRY_METHODS } from './entry';
import { checkPayment, METHODS } from './payments';

const parsePayment = (text: string) => checkPayment(/^\s*[-−]/.test(text) ? 0 : parseAmount(text));
const optionalPayment = optionalField<number | undefined>(parsePayment, undefined);

const dayAndNote = { date: dayField, note: lineField(60) };

export const moneyForm = z.object({ amount: requiredField(parsePayment), ...dayAndNote });

/** A refund's amount is typed without its sign. */
export const entryForm = moneyForm.extend({ method: z.enum(ENTRY_METHODS) });

export const tenderAmounts = z.object({
  cash: optionalPayment,
  upi: optionalPayment,
  card: optionalPayment,
  bank: optionalPayment,
  cheque: optionalPayment,
});

export const tenderForm = tenderAmounts.extend(dayAndNote).superRefine((tender, context) => {
  if (METHODS.every((method) => tender[method] === undefined)) refuse(context, 'cash', 'paymentNotPositive');
});

const NOTES = [10, 50, 100, 200, 500].map((rupees) => rupees * RUPEE);

/** What a customer is likely to hand over for that total, when it is not the exact amount. */
export function likelyCash(total: number): number[] {
  // Nobody counts out tens for more than a hundred.
  const notes = total > 100 * RUPEE ? NOTES.slice(1) : NOTES;
  const roundedUp = notes.map((note) => Math.ceil(total / note) * note).filter((paise) => paise > total);
  const sums = [...new Set(roundedUp)].sort((a, b) => a - b);
  return sums.filter((_, index) => index < 3 || index === sums.length - 1);
}

/** Whether a shop would think of letting `rest` go: up to ₹50, or a twentieth of what was owed. */
export const isSmallRest = (rest: number, owed: number): boolean =>
  rest > 0 && rest <= Math.max(50 * RUPEE, owed / 20);
