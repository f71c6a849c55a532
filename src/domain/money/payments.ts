import { AppError } from '@/domain/base/errors';
import { formatMoneyShort } from '@/domain/base/format';

export const METHODS = ['cash', 'upi'] as const;
export type Method = (typeof METHODS)[number];

/** Where money goes when a bill has had more than it now comes to. */
export type GiveBack = Method | 'advance';

/** What is taken on a bill at one go. Whatever it leaves becomes a due, so nothing at all is Pay later. */
export type Tender = Partial<Record<Method, number>>;

/** How a bill stands. Each figure is net of refunds and reversals. */
export interface PaymentStatus {
  paidCash: number;
  paidUpi: number;
  waived: number;
  /** The customer's later receipts, or their advance, set against it. */
  settled: number;
  /** Its live credit notes. */
  credited: number;
  /** Whether what is owed is a due. If not, it is merely unmarked: the app never assumes a payment. */
  payLater: boolean;
  /** The total less all of the above. Nothing is owed on a cancelled bill, a credit note or an estimate. */
  owed: number;
}

export function unpaid(owed: number): PaymentStatus {
  return { paidCash: 0, paidUpi: 0, waived: 0, settled: 0, credited: 0, payLater: false, owed };
}

export function paymentStatusOf({
  paidCash,
  paidUpi,
  waived,
  settled,
  credited,
  payLater,
  owed,
}: PaymentStatus): PaymentStatus {
  return { paidCash, paidUpi, waived, settled, credited, payLater, owed };
}

export const paidOn = (bill: Omit<PaymentStatus, 'owed'>): number =>
  bill.paidCash + bill.paidUpi + bill.settled;
export const isMarked = (bill: PaymentStatus): boolean => bill.payLater || paidOn(bill) > 0;
/** How the owner marks all that is owed on a bill, with one tap. */
export type Mark = Method | 'later';

export function tenderFor(mark: Mark, owed: number): Tender {
  return mark === 'later' || owed === 0 ? {} : { [mark]: owed };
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
