import { dayInIndia, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { formatMoneyShort } from '@/domain/base/format';

export const METHODS = ['cash', 'upi', 'card', 'bank', 'cheque'] as const;
export type Method = (typeof METHODS)[number];

/** The methods that every shop takes, and so is always offered. */
export const EVERYDAY_METHODS = ['cash', 'upi'] as const satisfies Method[];

export const isEveryday = (method: Method): boolean => EVERYDAY_METHODS.some((each) => each === method);

/** What is taken on a bill at one go. Whatever it leaves becomes a due, so nothing at all is Pay later. */
export type Tender = Partial<Record<Method, number>>;

/** A customer's tab when a bill went on it. It is printed on that bill, and later payments do not change it. */
export interface TabBalance {
  date: Day;
  earlierDue: number;
  totalDue: number;
}

/** How much of a bill is paid. The figures are a cache of the ledger's entries and allocations. */
export interface PaymentStatus {
  /** The money that the bill has used: what was taken on it, and what was allocated to it. */
  paid: number;
  /** How the money came, if all of it was taken on this bill. */
  paidBy: Method[];
  /** What "Settle for less" has taken off it. */
  settled: number;
  /** The total of its credit notes that are not cancelled. */
  credited: number;
  /** What is left to pay. A credit note or an estimate has none. */
  owed: number;
  /** Whether what is owed is a due. If not, no payment has been noted: the app never assumes one. */
  payLater: boolean;
  tabBalance: TabBalance | null;
}

export function unpaid(owed: number): PaymentStatus {
  return { paid: 0, paidBy: [], settled: 0, credited: 0, owed, payLater: false, tabBalance: null };
}

export function paymentStatusOf(bill: PaymentStatus): PaymentStatus {
  const { paid, paidBy, settled, credited, owed, payLater, tabBalance } = bill;
  return { paid, paidBy, settled, credited, owed, payLater, tabBalance };
}

/** How the owner marks all that is owed on a bill, with one tap. */
export type Mark = Method | 'later';

export function tenderFor(mark: Mark, owed: number): Tender {
  return mark === 'later' || owed === 0 ? {} : { [mark]: owed };
}

/**
 * The day of money that is noted on a bill today. Null where only the owner can know: on an older bill with no
 * payment noted, the tap may have been forgotten, or the customer may be paying now.
 */
export function likelyPaymentDay(
  bill: { date: Day; issuedAt: number; payLater: boolean },
  today: Day,
): Day | null {
  if (bill.date >= today) return today;
  if (dayInIndia(bill.issuedAt) === today) return bill.date;
  return bill.payLater ? today : null;
}

export function checkPayment(paise: number): number {
  if (!Number.isSafeInteger(paise) || paise <= 0)
    throw new AppError('paymentNotPositive', { field: 'amount' });
  return paise;
}

export function checkWithin(paise: number, most: number, field: string): void {
  if (paise > most)
    throw new AppError('paymentTooLarge', { field, params: { most: formatMoneyShort(Math.max(0, most)) } });
}

/** Refuses the first part that takes the tender above what is owed. Gives what the tender leaves. */
export function checkTender(tender: Tender, owed: number): number {
  let rest = owed;
  for (const method of METHODS) {
    const amount = tender[method];
    if (amount === undefined) continue;
    checkWithin(checkPayment(amount), rest, method);
    rest -= amount;
  }
  return rest;
}
