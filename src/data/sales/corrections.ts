// A rate, a code or a GSTIN that is put right once is remembered, so that it is typed once.
import type { Db, Tx } from '@/data/db/database';
import { getCustomer, saveCustomer } from '@/data/parties/customers';
import { changeProduct, getProduct } from '@/data/products/products';
import { isGstinCorrection } from '@/domain/gst/gst-return';
import type { Item } from '@/domain/products/product';
import type { Bill, DraftLine } from '@/domain/sales/bill';

/** A line without a code or a rate takes the one that its product has now. */
export async function withKnownDetails<Line extends DraftLine>(db: Db, lines: Line[]): Promise<Line[]> {
  const known: Line[] = [];
  for (const line of lines) {
    const product =
      line.productId && (!line.hsn || line.gstBp === null) ? await getProduct(db, line.productId) : line;
    known.push({ ...line, hsn: line.hsn || product.hsn, gstBp: line.gstBp ?? product.gstBp });
  }
  return known;
}

export type TaxDetail = Pick<Item, 'gstBp'> | Pick<Item, 'hsn'>;

/** The product takes a rate or a code that was given for its line, if it has none. */
export async function rememberTaxDetail(
  tx: Tx,
  productId: string,
  detail: TaxDetail,
  now: number,
): Promise<void> {
  const { gstBp, hsn } = await getProduct(tx, productId);
  const lacksIt = 'hsn' in detail ? hsn === '' : gstBp === null;
  if (lacksIt) await changeProduct(tx, productId, detail, now);
}

export async function rememberCodes(tx: Tx, lines: DraftLine[], now: number): Promise<void> {
  for (const { productId, hsn } of lines)
    if (productId && hsn) await rememberTaxDetail(tx, productId, { hsn }, now);
}

/** The customer takes the corrected GSTIN, if theirs is the one that was wrong on the bill. */
export async function rememberGstin(tx: Tx, before: Bill, gstin: string, now: number): Promise<void> {
  if (!before.customerId || gstin === before.customerGstin) return;
  const customer = await getCustomer(tx, before.customerId);
  if (customer.gstin === before.customerGstin) await saveCustomer(tx, { ...customer, gstin }, now);
}

/** The bill's codes and GSTIN, with whatever has been put right elsewhere since. */
export async function suggestCorrection(db: Db, { customerId, customerGstin, lines }: Bill) {
  const known = customerId ? (await getCustomer(db, customerId)).gstin : '';
  return {
    customerGstin: isGstinCorrection(customerGstin, known) ? known : customerGstin,
    lines: await withKnownDetails(db, lines),
  };
}
