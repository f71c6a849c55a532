import { and, desc, eq, sql } from 'drizzle-orm';
import type { Day } from '@/domain/dates';
import type { Db } from './database';
import { standingColumns } from './ledger';
import { bills } from './schema';
import { matching, PAGE_SIZE, pageOf, type Page } from './statements';

const { entry, id, kind, status, number, date, issuedAt, customerName, grandTotal } = bills;
/** A customer who was attached later is not printed on the bill, but the list names them. */
const shownName = sql<string>`coalesce(nullif(${customerName}, ''), (select name from customers where customers.id = ${bills.customerId}), '')`;
const rowColumns = {
  entry,
  id,
  kind,
  status,
  number,
  date,
  issuedAt,
  customerName: shownName,
  grandTotal,
  ...standingColumns,
};

export type BillRow = Pick<typeof bills.$inferSelect, keyof typeof rowColumns>;
export type BillCursor = { date: Day; entry: number };

export interface BillFilter {
  companyId: string;
  query?: string;
}

/** Newest first. Paged by key, so a page deep in the list costs what the first does. */
export async function listBills(
  db: Db,
  filter: BillFilter,
  after: BillCursor | null,
): Promise<Page<BillRow, BillCursor>> {
  const rows = await db
    .select(rowColumns)
    .from(bills)
    .where(
      and(
        eq(bills.companyId, filter.companyId),
        after ? sql`(${date}, ${entry}) < (${after.date}, ${after.entry})` : undefined,
        matching(bills.search, filter.query ?? ''),
      ),
    )
    .orderBy(desc(date), desc(entry))
    .limit(PAGE_SIZE);
  return pageOf(rows, (last) => ({ date: last.date, entry: last.entry }));
}

/** A day's sales, paid or not. */
export async function salesOn(
  db: Db,
  companyId: string,
  day: Day,
): Promise<{ count: number; total: number }> {
  const row = await db
    .select({ count: sql<number>`count(*)`, total: sql<number>`coalesce(sum(${grandTotal}), 0)` })
    .from(bills)
    // The plus keeps SQLite off the index by kind, which would read every bill of the company.
    .where(and(eq(bills.companyId, companyId), eq(date, day), sql`+${kind} = 'bill'`, eq(status, 'final')))
    .get();
  return row!;
}
