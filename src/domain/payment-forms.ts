import { z } from 'zod';
import { optionalField, refuse, requiredField } from './fields';
import { RUPEE } from './money';
import { checkPayment } from './payments';
import { parseAmount } from './typed-numbers';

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
  const roundedUp = NOTES.map((note) => (Math.floor(total / note) + 1) * note);
  return [...new Set(roundedUp)].sort((a, b) => a - b).slice(-4);
}
