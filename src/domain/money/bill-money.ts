// What the entries on one bill say about it.
import { sumOf } from '@/domain/base/amounts';
import { isLiveBill, type Bill } from '@/domain/sales/bill';
import type { Entry } from './entry';
import { METHODS, type Tender } from './payments';

const takenOnBill = (entries: Entry[]) =>
  entries.filter(({ purpose, voidedAt }) => purpose === 'bill' && voidedAt === null);

const paymentsOnBill = (entries: Entry[]) => takenOnBill(entries).filter(({ amount }) => amount > 0);

/** The last payment that was noted on the bill: one entry, or one for each method of a split. Pass them oldest first. */
export function latestPayment(entries: Entry[]): Entry[] {
  const payments = paymentsOnBill(entries);
  return payments.filter(({ recordedAt }) => recordedAt === payments.at(-1)?.recordedAt);
}

/** The other parts of a split payment, where they still share this part's day. `entries` are those of its bill. */
export function restOfSplit(part: Entry, entries: Entry[]): Entry[] {
  if (paymentsOnBill([part]).length === 0) return [];
  return paymentsOnBill(entries).filter(
    ({ id, recordedAt, date }) => id !== part.id && recordedAt === part.recordedAt && date === part.date,
  );
}

/** Whether voiding these would leave a customer's bill with no payment noted, and so take it off their account. */
export function leavesUnmarked(
  bill: Pick<Bill, 'kind' | 'status' | 'customerId' | 'payLater' | 'paid'>,
  entries: Entry[],
  voided: Pick<Entry, 'id'>[],
): boolean {
  if (!isLiveBill(bill) || bill.customerId === null || bill.payLater || bill.paid <= 0) return false;
  return takenOnBill(entries).every((entry) => voided.some(({ id }) => id === entry.id));
}

/** The money noted on the bill, less refunds, that it has not used. Below zero, more went back than came in. */
export function unusedMoney({ paid }: { paid: number }, entries: Entry[]): number {
  return sumOf(takenOnBill(entries), ({ amount }) => amount) - Math.max(0, paid);
}

export const totalOf = (tender: Tender): number => sumOf(METHODS, (method) => tender[method] ?? 0);
