// Writes a priced bill's rows. Whether it may be saved or changed has been decided by then.
import { eq } from 'drizzle-orm';
import type { Bill } from '@/domain/bill';
import type { Company } from '@/domain/company';
import { seriesOf } from '@/domain/numbering';
import { searchKey } from '@/domain/text';
import type { SavedBill } from './bills';
import type { Tx } from './database';
import { billLines, bills, revisions } from './schema';
import { takeNumber } from './series';
import { insertRows } from './statements';

/** People type TC-0001 as tc0001 and tc-1 too. */
function searchTextOf(number: string, bill: Bill): string {
  const spellings = new Set([number, number.replaceAll('-', ''), number.replace(/-0+(?=\d+$)/, '-')]);
  return searchKey([...spellings, bill.customerName].join(' '));
}

/** Gives it the next number of its series, and stores it. */
export async function issue(tx: Tx, bill: Bill & { sellerVersion: number }, company: Company): Promise<void> {
  const numbering = await takeNumber(tx, company.id, seriesOf(company, bill.kind, bill.date));
  const search = searchTextOf(numbering.number, bill);
  // A credit note is made from its bill, and must not bring that one's entry along.
  await insertRows(tx, bills, [{ ...bill, ...numbering, entry: undefined, status: 'final', search }]);
  await insertLines(tx, bill);
}

/** The earlier version is kept. */
export async function replaceBill(tx: Tx, before: SavedBill, after: SavedBill, now: number): Promise<void> {
  await tx
    .insert(revisions)
    .values({ billId: before.id, revision: before.revision, replacedAt: now, bill: before });
  const { id, entry: _entry, seller: _seller, against: _against, lines: _lines, ...header } = after;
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
