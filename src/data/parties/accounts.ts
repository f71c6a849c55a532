import { and, asc, eq, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { reversalOf } from '@/data/money/receipts';
import { isUnmarked } from '@/data/sales/bill-sql';
import { ofKinds, signed } from '@/data/sales/kind-sql';
import { billLines, bills, payments } from '@/data/schema';
import { withBalances, type AccountEntry, type AccountRow } from '@/domain/parties/account';
import type { Customer } from '@/domain/parties/customer';

const { id, number, date, kind, grandTotal, owed, payLater } = bills;

const ITEMS_NAMED = 3;
// Drizzle leaves the table's name off a column here, so the outer one is written out.
const items = sql<string>`(
  select group_concat(iif(position < ${ITEMS_NAMED}, iif(position = 0, '', ', ') || name, '…'), '')
  from (select position, name from ${billLines} where billId = bills.id and position <= ${ITEMS_NAMED} order by position)
)`;

/** Oldest first. It ends on the customer's balance. */
export async function readAccount(db: Db, customer: Pick<Customer, 'id' | 'opening'>): Promise<AccountRow[]> {
  const entries = [...(await charges(db, customer.id)), ...(await money(db, customer.id))];
  return withBalances(
    customer.opening,
    entries.filter(({ what, amount }) => amount !== 0 || what === 'cancelled'),
  );
}

/** A bill that was cancelled off their tab may be on a statement that they hold, so it is still named. */
const cancelled = sql`${bills.status} = 'cancelled'`;

/** The unmarked part of a bill is no due, so it is not charged. */
function charges(db: Db, customerId: string): Promise<AccountEntry[]> {
  return db
    .select({
      id,
      date,
      at: bills.issuedAt,
      what: sql<AccountEntry['what']>`iif(${cancelled}, 'cancelled', ${kind})`,
      means: sql<null>`null`,
      billId: id,
      number,
      items,
      receiptId: sql<null>`null`,
      amount: sql<number>`iif(${cancelled}, 0, ${signed('balance', grandTotal)} - iif(${payLater}, 0, ${owed}))`,
    })
    .from(bills)
    .where(
      and(
        eq(bills.customerId, customerId),
        ofKinds(({ balance }) => balance !== 0),
        sql`(${payLater} or not ${cancelled})`,
      ),
    )
    .orderBy(date, bills.entry);
}

async function money(db: Db, customerId: string): Promise<AccountEntry[]> {
  const columns = { row: payments, number, waived: bills.waived };
  const rows = [
    ...(await db
      .select(columns)
      .from(payments)
      .leftJoin(bills, eq(id, payments.billId))
      .where(eq(payments.customerId, customerId))),
    ...(await db
      .select(columns)
      .from(bills)
      .innerJoin(payments, eq(id, payments.billId))
      .where(eq(bills.customerId, customerId))),
  ].sort((a, b) => a.row.entry - b.row.entry);
  const reversible = reversibleAmong(rows);

  const entries = new Map<string, AccountEntry>();
  for (const { row, number: billNumber } of rows) {
    const { billId, reason, means, receiptId } = row;
    const tapOnBill =
      billId !== null && means !== 'waiver' && (reason === 'payment' || reason === 'reversal');
    // A wrong tap on a bill and its undoing cancel out here, as do the two sides of a move.
    const key = `${tapOnBill ? billId : receiptId + reason} ${row.date} ${means}`;
    const entry = entries.get(key) ?? {
      id: key,
      date: row.date,
      at: row.recordedAt,
      what: reason,
      means,
      billId: reason === 'waiver' ? null : billId,
      number: reason === 'waiver' ? null : billNumber,
      items: null,
      receiptId: reversible.has(receiptId) ? receiptId : null,
      amount: 0,
    };
    entries.set(key, { ...entry, amount: entry.amount - row.amount });
  }
  return [...entries.values()];
}

/** Receipts, refunds of an advance and waivers that still stand. Money on a bill is put right on that bill. */
function reversibleAmong(rows: { row: typeof payments.$inferSelect; waived: number | null }[]): Set<string> {
  const posted = new Set(rows.map(({ row }) => row.receiptId));
  const standing = rows.filter(({ row, waived }) => waived !== 0 && !posted.has(reversalOf(row.receiptId)));
  const receipts = new Set(standing.map(({ row }) => row.receiptId));
  for (const { row } of rows) {
    if (row.reason === 'reversal' || row.reason === 'move' || (row.billId && row.reason !== 'waiver'))
      receipts.delete(row.receiptId);
  }
  return receipts;
}

export type UnmarkedBill = Awaited<ReturnType<typeof listUnmarked>>[number];

/** Their bills that are neither paid nor Pay later, oldest first. */
export function listUnmarked(db: Db, customerId: string) {
  return db
    .select({ id, number, date, owed })
    .from(bills)
    .where(and(eq(bills.customerId, customerId), isUnmarked))
    .orderBy(asc(date), asc(bills.entry));
}
