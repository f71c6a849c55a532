// Where a purchase is priced differently from a bill: the supplier charges the GST, and states the total.
import { RUPEE } from '@/domain/base/amounts';
import { AppError } from '@/domain/base/errors';
import { formatMoneyShort } from '@/domain/base/format';
import { searchKey } from '@/domain/base/text';
import type { Seller } from '@/domain/business/business';
import { stateOfGstin } from '@/domain/gst/gstin';
import type { Bill, Buyer } from '@/domain/sales/bill';
import type { Totals } from '@/domain/totals';

/** The most by which a supplier's total may differ from our sum, as round-off. */
export const MAX_SUPPLIER_ROUND_OFF = RUPEE;

/** A supplier's number is the same in any case or spacing. */
export const supplierNumberKey = (number: string): string => searchKey(number).replaceAll(' ', '');

/** Only a supplier with a GSTIN may charge GST, whatever the business's own scheme. */
export function purchaseTaxing(
  { customerGstin }: Pick<Buyer, 'customerGstin'>,
  { gstin, stateCode }: Seller,
) {
  const from = stateOfGstin(customerGstin);
  return {
    taxed: customerGstin !== '',
    placeOfSupply: gstin ? stateCode : null,
    sez: false,
    interState: from !== null && stateCode !== null && from !== stateCode,
  };
}

/** A total that is further off is left for `checkSupplierTotal`, so that a half-typed purchase can still be priced. */
export function withSupplierTotal(totals: Totals, stated: number | null | undefined): Totals {
  if (typeof stated !== 'number') return totals;
  const roundOff = stated - (totals.grandTotal - totals.roundOff);
  return Math.abs(roundOff) <= MAX_SUPPLIER_ROUND_OFF ? { ...totals, roundOff, grandTotal: stated } : totals;
}

export function checkSupplierTotal({ supplierTotal, grandTotal }: Bill): void {
  if (typeof supplierTotal !== 'number' || supplierTotal === grandTotal) return;
  const params = { stated: formatMoneyShort(supplierTotal), sum: formatMoneyShort(grandTotal) };
  throw new AppError('supplierTotalDiffers', { field: 'supplierTotal', params });
}
