// What the entries on one bill say about it.
import { sumOf } from '@/domain/base/amounts';
import type { Entry } from './entry';
import { METHODS, type Tender } from './payments';

const takenOnBill = (entries: Entry[]) =>
  entries.filter(({ purpose, voidedAt }) => purpose === 'bill' && voidedAt === null);

/** The last payment that was noted on the bill: one entry, or one for each method of a split. Pass them oldest first. */
export function latestPayment(entries: Entry[]): Entry[] {
  const payments = takenOnBill(entries).filter(({ amount }) => amount > 0);
  return payments.filter(({ recordedAt }) => recordedAt === payments.at(-1)?.recordedAt);
}

/** The money noted on the bill, less refunds, that it has not used. Below zero, more went back than came in. */
export function unusedMoney({ paid }: { paid: number }, entries: Entry[]): number {
  return sumOf(takenOnBill(entries), ({ amount }) => amount) - Math.max(0, paid);
}

export const totalOf = (tender: Tender): number => sumOf(METHODS, (method) => tender[method] ?? 0);
