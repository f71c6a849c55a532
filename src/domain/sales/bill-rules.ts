import { formatDayFirst, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { chargesGst, type Seller } from '@/domain/business/business';
import { looksMistyped, stateOfGstin } from '@/domain/gst/gstin';
import { isLiveBill, type Bill } from './bill';
import { rulesOf } from './kinds';

/** Rule 46(e): from this taxable value an unregistered buyer must be named too. */
const NAMED_BUYER_FROM_PAISE = 5_000_000;
const GST_BEGAN: Day = '2017-07-01';

const isInvoice = (bill: Bill) => rulesOf(bill).filedAs === 'invoice';

function needsBuyerDetails(bill: Bill): boolean {
  const required = bill.customerGstin !== '' || bill.taxableTotal >= NAMED_BUYER_FROM_PAISE;
  return isInvoice(bill) && bill.seller.gstin !== '' && required;
}

export function lacksBuyerDetails(bill: Bill): boolean {
  return needsBuyerDetails(bill) && !(bill.customerName && bill.customerAddress);
}

/** The owner is asked for these, but may save without them and correct the bill later. */
export function lacksHsn(bill: Bill): boolean {
  return (
    isInvoice(bill) &&
    bill.seller.gstin !== '' &&
    bill.customerGstin !== '' &&
    bill.lines.some((line) => !line.hsn)
  );
}

export function firstLineWithoutRate(bill: Bill): number {
  return chargesGst(bill.seller) ? bill.lines.findIndex((line) => line.gstBp === null) : -1;
}

/** Refuses a bill that would be unlawful to hand over. */
export function checkComplete(bill: Bill): void {
  if (firstLineWithoutRate(bill) >= 0) throw new AppError('gstRateRequired');
  if (lacksBuyerDetails(bill)) throw new AppError('buyerDetailsRequired');
}

/**
 * Numbers and dates must rise together. Today itself is always allowed, so that one bill made while
 * the phone's clock was wrong cannot stop the shop.
 */
export function checkBillDate(day: Day, today: Day, previousBill: Day | undefined): void {
  if (day === today) return;
  if (day > today) throw new AppError('dateInFuture', { field: 'date' });
  const earliest = previousBill ?? GST_BEGAN;
  if (day < earliest)
    throw new AppError('dateTooEarly', { field: 'date', params: { date: formatDayFirst(earliest) } });
}

/** The state stays, unless that is what was mistyped and the bill was taxed for the right one. */
export function checkCorrectedGstin({ customerGstin, placeOfSupply }: Bill, gstin: string): void {
  const state = stateOfGstin(gstin);
  const correctsState = customerGstin !== '' && looksMistyped(customerGstin) && state === placeOfSupply;
  if (state !== stateOfGstin(customerGstin) && !correctsState)
    throw new AppError('gstinOtherState', { field: 'customerGstin' });
}

/** Why the bill cannot be edited, or null when it can. */
export function editLock(
  bill: Bill,
  facts: { isLatest: boolean; hasDerived: boolean; sellerNow: Seller },
): AppError | null {
  if (bill.status === 'cancelled') return new AppError('billCancelled');
  if (rulesOf(bill).isReturn) return new AppError('noteIsFinal');
  if (facts.hasDerived)
    return new AppError(rulesOf(bill).becomesBill ? 'estimateBilled' : 'billHasCreditNote');
  if (bill.settled > 0) return new AppError('billHasReceipt');
  if (isLiveBill(bill) && !facts.isLatest) return new AppError('notLatestBill');
  // Editing prices the bill afresh, which must not move it to another return or change its tax.
  if (facts.sellerNow.gstin !== bill.seller.gstin || facts.sellerNow.scheme !== bill.seller.scheme)
    return new AppError('sellerChanged');
  return null;
}
