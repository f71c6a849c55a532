// Writes a priced bill's rows. Whether it may be saved or changed has been decided by then.
import { eq } from 'drizzle-orm';
import { takeNumber } from '@/data/business/series';
import type { Moment, Tx } from '@/data/db/database';
import { insertRows } from '@/data/db/statements';
import { billLines, bills, revisions } from '@/data/schema';
import { addToStock, restock } from '@/data/stock/restock';
import { appearanceOf, type Business } from '@/domain/business/business';
import { seriesOf } from '@/domain/business/numbering';
import type { Bill } from '@/domain/sales/bill';
import { isPayable, rulesOf } from '@/domain/sales/kinds';
import { refreshSearch, searchTextOf } from './bill-search';
import type { SavedBill } from './bills';

/** Gives the document the next number of its series, and stores it. `source` is what it bills or replaces. */
export async function issue(
  tx: Tx,
  bill: Bill & { sellerVersion: number },
  business: Business,
  { language }: Moment,
  source?: SavedBill,
): Promise<void> {
  const numbering = await takeNumber(tx, business.id, seriesOf(business, bill.kind, bill.date));
  tx.nameChange('saved', numbering.number, bill.grandTotal);
  const search = searchTextOf(numbering.number, bill);
  // A credit note starts as a copy of its bill, so it must be given a serial of its own.
  await insertRows(tx, bills, [
    {
      ...bill,
      ...appearanceOf(business, language),
      ...numbering,
      ...stockTiesTo(source),
      serial: undefined,
      status: 'final',
      search,
    },
  ]);
  await insertLines(tx, bill);
  await searchByAccount(tx, bill);
  await (bill.parentId ? restock(tx, bill.id) : addToStock(tx, bill));
}

/** A replacement moves stock when the first bill did, and a challan's bill moves only what the challan did not. */
function stockTiesTo(source: SavedBill | undefined): Pick<SavedBill, 'placeOf' | 'challanId'> {
  if (source && isPayable(source))
    return { placeOf: source.placeOf ?? source.serial, challanId: source.challanId };
  return { placeOf: null, challanId: source && rulesOf(source).stock !== 0 ? source.id : null };
}

/** Stores `after` under the same number, and keeps `before` as a revision. */
export async function replaceBill(tx: Tx, before: SavedBill, after: SavedBill, now: number): Promise<void> {
  tx.nameChange('edited', before.number);
  await tx
    .insert(revisions)
    .values({ billId: before.id, revision: before.revision, replacedAt: now, bill: before });
  const { id, serial: _entry, seller: _seller, against: _against, lines: _lines, ...header } = after;
  await tx
    .update(bills)
    .set({ ...header, revision: before.revision + 1, search: searchTextOf(after.number, after) })
    .where(eq(bills.id, id));
  await tx.delete(billLines).where(eq(billLines.billId, id));
  await insertLines(tx, after);
  await searchByAccount(tx, after);
  await restock(tx, id);
}

/** It keeps its number and its place in the list, and counts in no total. */
export async function markCancelled(tx: Tx, id: string): Promise<void> {
  const [bill] = await tx
    .update(bills)
    .set({ status: 'cancelled' })
    .where(eq(bills.id, id))
    .returning({ number: bills.number });
  tx.nameChange('cancelled', bill?.number);
  await restock(tx, id);
}

function insertLines(tx: Tx, bill: Bill): Promise<void> {
  return insertRows(
    tx,
    billLines,
    bill.lines.map((line, position) => ({ ...line, billId: bill.id, position })),
  );
}

/** A bill that prints no name is found by the name of the account that it is on. */
async function searchByAccount(tx: Tx, { id, customerId, customerName }: Bill): Promise<void> {
  if (customerId && !customerName) await refreshSearch(tx, eq(bills.id, id));
}
