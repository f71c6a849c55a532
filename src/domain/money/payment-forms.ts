import { z } from 'zod';
import { RUPEE } from '@/domain/base/amounts';
import { optionalField, refuse, requiredField } from '@/domain/base/fields';
import { parseAmount } from '@/domain/base/typed-numbers';
import { checkPayment } from './payments';

const parsePayment = (text: string) => checkPayment(/^\s*[-−]/.test(text) ? 0 : parseAmount(text));
const optionalPayment = optionalField<number | undefined>(parsePayment, undefined);

export const receiptForm = z.object({ amount: requiredField(parsePayment), waiveRest: z.boolean() });

export const tenderForm = z
  .object({ cash: optionalPayment, upi: optionalPayment })
  .superRefine((tender, context) => {
    if (tender.cash === undefined && tender.upi === undefined) refuse(context, 'cash', 'paymentNotPositive');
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
