import { eq } from 'drizzle-orm';
import type { Bill, Draft } from '@/domain/bill';
import type { Correction } from '@/domain/bill-forms';
import { checkBillDate, checkComplete } from '@/domain/bill-rules';
import { dayInIndia } from '@/domain/dates';
import { priceDraft } from '@/domain/draft';
import { AppError } from '@/domain/errors';
import { stateOfGstin } from '@/domain/gstin';
import { seriesOf } from '@/domain/numbering';
import { searchKey } from '@/domain/text';
import { findBill, getBill, getEditLock, latestBill, type SavedBill } from './bills';
import { getCompany } from './companies';
import type { Tx } from './database';
import { deleteDraft } from './drafts';
import { countSales } from './products';
import { billLines, bills, revisions } from './schema';
import { takeNumber } from './series';
import { insertRows } from './statements';

const searchTextOf = (number: string, bill: Bill) => searchKey(`${number} ${bill.customerName}`);

/** Numbers the draft and stores it as Final. Saving the same draft again changes nothing. */
export async function saveBill(tx: Tx, companyId: string, draft: Draft, now: number): Promise<void> {
  if (await findBill(tx, draft.id)) return;
  const company = await getCompany(tx, companyId);
  const today = dayInIndia(now);
  if (draft.date) checkBillDate(draft.date, today, (await latestBill(tx, companyId))?.date);
  const bill = priceDraft(draft, company, now);
  checkComplete(bill);

  const numbering = await takeNumber(tx, companyId, seriesOf(company, bill.kind, bill.date));
  const search = searchTextOf(numbering.number, bill);
  await insertRows(tx, bills, [
    { ...bill, ...numbering, status: 'final', sellerVersion: company.sellerVersion, search },
  ]);
  await insertLines(tx, bill);
  await countSales(tx, bill.lines, today);
  await deleteDraft(tx, draft.id);
}

/** Edits the latest bill. It keeps its number and date, and the earlier version is kept. */
export async function reviseBill(tx: Tx, draft: Draft, now: number): Promise<void> {
  const before = await getBill(tx, draft.id);
  const lock = await getEditLock(tx, before);
  if (lock) throw lock;
  const company = await getCompany(tx, before.companyId);
  const priced = priceDraft(draft, company, now);
  checkComplete(priced);

  const { status, number, date, issuedAt } = before;
  await replaceBill(
    tx,
    before,
    { ...before, ...priced, status, number, date, issuedAt, sellerVersion: company.sellerVersion },
    now,
  );
  await deleteDraft(tx, draft.id);
}

/** Puts right HSN codes, or a GSTIN within its state. No amount moves, so any bill may have this. */
export async function correctBill(
  tx: Tx,
  id: string,
  { customerGstin, codes }: Correction,
  now: number,
): Promise<void> {
  const before = await getBill(tx, id);
  if (before.status === 'cancelled') throw new AppError('billCancelled');
  if (stateOfGstin(customerGstin) !== stateOfGstin(before.customerGstin)) {
    throw new AppError('gstinOtherState', { field: 'customerGstin' });
  }
  const lines = before.lines.map((line, index) => ({ ...line, hsn: codes[index]?.hsn ?? line.hsn }));
  await replaceBill(tx, before, { ...before, customerGstin, lines }, now);
}

/** The bill keeps its number and its place in the list, and counts in no total. */
export async function cancelBill(tx: Tx, id: string): Promise<void> {
  await tx.update(bills).set({ status: 'cancelled' }).where(eq(bills.id, id));
  await deleteDraft(tx, id);
}

async function replaceBill(tx: Tx, before: SavedBill, after: SavedBill, now: number): Promise<void> {
  await tx
    .insert(revisions)
    .values({ billId: before.id, revision: before.revision, replacedAt: now, bill: before });
  const { id, entry: _entry, seller: _seller, lines: _lines, ...header } = after;
  await tx
    .update(bills)
    .set({ ...header, revision: before.revision + 1, search: searchTextOf(after.number, after) })
    .where(eq(bills.id, id));
  await tx.delete(billLines).where(eq(billLines.billId, id));
  await insertLines(tx, after);
}

function insertLines(tx: Tx, bill: Bill): Promise<void> {
  return insertRows(
    tx,
    billLines,
    bill.lines.map((line, position) => ({ ...line, billId: bill.id, position })),
  );
}
