// A detail that is put right on one bill reaches its customer or product, and from there every later bill.
import type { Db, Tx } from '@/data/db/database';
import { found } from '@/data/db/statements';
import { findCustomerWithHistory, getCustomer, saveCustomer } from '@/data/parties/customers';
import { changeCode, changeProduct, getFormerCodes, getProduct } from '@/data/products/products';
import { stateOfGstin } from '@/domain/gst/gstin';
import { wasReplaced } from '@/domain/parties/former-details';
import { termsAfter } from '@/domain/parties/terms';
import type { Item } from '@/domain/products/product';
import type { Bill, Buyer, Draft, DraftLine } from '@/domain/sales/bill';
import {
  correctedBuyer,
  customerChanges,
  isAgreed,
  productChanges,
  type DetailChange,
} from '@/domain/sales/detail-changes';
import { findBill } from './bills';

type Details = Buyer &
  Pick<Draft, 'customerId' | 'placeOfSupply' | 'sez' | 'creditDays' | 'lines' | 'remember'>;

/** Takes in the details that were corrected from the time `since`, and the codes and rates that were missing. */
export async function withCorrections<Copy extends Details>(
  db: Db,
  copy: Copy,
  since: number,
): Promise<Copy> {
  const lines: DraftLine[] = [];
  for (const line of copy.lines) lines.push(await correctedLine(db, line, since));
  const customer = copy.customerId ? await findCustomerWithHistory(db, copy.customerId) : undefined;
  return { ...copy, ...(customer && correctedBuyer(copy, customer, since)), lines };
}

async function correctedLine(db: Db, line: DraftLine, since: number): Promise<DraftLine> {
  if (!line.productId) return line;
  const product = await getProduct(db, line.productId);
  const outdated =
    line.hsn !== product.hsn &&
    (!line.hsn || wasReplaced(await getFormerCodes(db, product.id), 'hsn', line.hsn, since));
  return { ...line, hsn: outdated ? product.hsn : line.hsn, gstBp: line.gstBp ?? product.gstBp };
}

/** The saved document that the draft edits, replaces or bills. */
export async function findSource(db: Db, { id, parentId }: Draft): Promise<Bill | undefined> {
  return (await findBill(db, id)) ?? (parentId ? findBill(db, parentId) : undefined);
}

async function findCustomerChanges(db: Db, draft: Details, source?: Bill): Promise<DetailChange[]> {
  if (!draft.customerId || !draft.customerName) return [];
  const earlier = source?.customerId === draft.customerId ? source : null;
  return customerChanges(found(await findCustomerWithHistory(db, draft.customerId)), draft, earlier);
}

async function findProductChanges(db: Db, { lines }: Details, source?: Bill): Promise<DetailChange[]> {
  const changes: DetailChange[] = [];
  for (const line of source ? lines : []) {
    const versions = source?.lines.filter(({ productId }) => productId === line.productId) ?? [];
    const earlier =
      versions.find(({ hsn, gstBp }) => hsn === line.hsn && gstBp === line.gstBp) ?? versions[0];
    if (line.productId && earlier)
      changes.push(...productChanges(await getProduct(db, line.productId), line, earlier));
  }
  return changes;
}

/** What the draft says of its customer and its products that their records do not. */
export async function findDetailChanges(db: Db, draft: Details, source?: Bill): Promise<DetailChange[]> {
  return [
    ...(await findCustomerChanges(db, draft, source)),
    ...(await findProductChanges(db, draft, source)),
  ];
}

/** Updates the records with the plain corrections, and with the changes that the owner agreed to. */
export async function rememberDetails(
  tx: Tx,
  draft: Details,
  source: Bill | undefined,
  now: number,
): Promise<void> {
  for (const change of await findDetailChanges(tx, draft, source)) {
    if (!isAgreed(change, draft)) continue;
    const { subject, field, to } = change;
    if (field === 'hsn') await changeCode(tx, subject.id, to, now);
    else if (field === 'gstBp') await changeProduct(tx, subject.id, { gstBp: Number(to) }, now);
    else await saveCustomer(tx, { ...(await getCustomer(tx, subject.id)), [field]: to }, now);
  }
  await rememberTerms(tx, draft, source, now);
}

async function rememberTerms(tx: Tx, draft: Details, source: Bill | undefined, now: number): Promise<void> {
  if (!draft.customerId || (draft.creditDays === null && !draft.customerGstin)) return;
  const customer = await getCustomer(tx, draft.customerId);
  const terms = termsAfter(customer, draft, source?.customerId === customer.id ? source : null);
  if (terms.creditDays !== customer.creditDays || terms.sez !== customer.sez)
    await saveCustomer(tx, { ...customer, ...terms }, now);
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
  if ('hsn' in detail && hsn === '') await changeCode(tx, productId, detail.hsn, now);
  if ('gstBp' in detail && gstBp === null) await changeProduct(tx, productId, detail, now);
}

/** The bill's codes and GSTIN, with whatever has been put right elsewhere since and would move no amount. */
export async function suggestCorrection(db: Db, bill: Bill) {
  const { customerGstin, lines } = await withCorrections(db, bill, bill.issuedAt);
  const sameState = stateOfGstin(customerGstin) === stateOfGstin(bill.customerGstin);
  return { customerGstin: sameState ? customerGstin : bill.customerGstin, lines };
}
