import { checkBookDay, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { chargesGst, type Seller } from '@/domain/business/business';
import { namesYearOf } from '@/domain/business/numbering';
import { looksMistyped, stateOfGstin } from '@/domain/gst/gstin';
import { checkSupplierTotal } from '@/domain/purchases/purchase';
import { isLiveBill, type Bill } from './bill';
import { isWithSupplier, rulesOf } from './kinds';

/** Rule 46(e): from this taxable value an unregistered buyer must be named too. */
const NAMED_BUYER_FROM_PAISE = 5_000_000;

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
  return chargesGst(bill.seller) && !isWithSupplier(bill)
    ? bill.lines.findIndex((line) => line.gstBp === null && !line.isCharge)
    : -1;
}

/** Refuses a bill that would be unlawful to hand over, and a purchase that does not add up. */
export function checkComplete(bill: Bill): void {
  if (firstLineWithoutRate(bill) >= 0) throw new AppError('gstRateRequired');
  if (lacksBuyerDetails(bill)) throw new AppError('buyerDetailsRequired');
  checkSupplierTotal(bill);
}

/** An edited bill keeps its number, so its day must stay in the year that the number names. */
export function checkRevisedDay(bill: Bill & { series: string }, day: Day, today: Day): void {
  if (day === bill.date) return;
  checkBookDay(day, today);
  if (namesYearOf(bill.series, bill.date) && !namesYearOf(bill.series, day))
    throw new AppError('dateOtherYear', { field: 'date' });
}

/**
 * A correction must not change the tax. So the GSTIN keeps its state, unless it was mistyped and takes the place of
 * supply's. It can be taken off a sale within the seller's state, which is taxed the same without it.
 */
export function checkCorrectedGstin({ customerGstin, placeOfSupply, seller }: Bill, gstin: string): void {
  if (gstin === '' && (placeOfSupply === null || placeOfSupply === seller.stateCode)) return;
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
    return new AppError(rulesOf(bill).becomesBill ? 'alreadyBilled' : 'billHasCreditNote');
  if (isLiveBill(bill) && !isWithSupplier(bill) && !facts.isLatest) return new AppError('notLatestBill');
  // Editing prices the bill afresh, which must not move it to another return or change its tax.
  if (facts.sellerNow.gstin !== bill.seller.gstin || facts.sellerNow.scheme !== bill.seller.scheme)
    return new AppError('sellerChanged');
  return null;
}
