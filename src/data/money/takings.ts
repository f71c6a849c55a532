import { and, between, desc, eq, ne, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { PAGE_SIZE, pageOf, type Page } from '@/data/db/statements';
import { bills, customers, payments } from '@/data/schema';
import type { Day, Period } from '@/domain/base/dates';
import type { Method } from '@/domain/money/payments';

/** The money that came in during the period, less what went back. */
export async function takingsIn(
  db: Db,
  businessId: string,
  { from, to }: Period,
): Promise<Record<Method, number>> {
  const by = (means: Method) =>
    sql<number>`coalesce(sum(${payments.amount}) filter (where ${payments.means} = ${means}), 0)`;
  const row = await db
    .select({ cash: by('cash'), upi: by('upi') })
    .from(payments)
    .where(and(eq(payments.businessId, businessId), between(payments.date, from, to)))
    .get();
  return row!;
}

export interface Taking extends Pick<
  typeof payments.$inferSelect,
  'entry' | 'date' | 'reason' | 'amount' | 'billId' | 'customerId'
> {
  id: string;
  number: string | null;
  customerName: string | null;
}

export type TakingCursor = { date: Day; entry: number };

/** What `takingsIn` adds up, newest first. */
export async function listTakings(
  db: Db,
  { businessId, period, means }: { businessId: string; period: Period; means: Method },
  after: TakingCursor | null,
): Promise<Page<Taking, TakingCursor>> {
  const { entry, date, reason, amount, billId, customerId } = payments;
  const rows = await db
    .select({
      id: sql<string>`'' || ${entry}`,
      entry,
      date,
      reason,
      amount,
      billId,
      customerId,
      number: bills.number,
      customerName: customers.name,
    })
    .from(payments)
    .leftJoin(bills, eq(bills.id, billId))
    .leftJoin(customers, eq(customers.id, sql`coalesce(${customerId}, ${bills.customerId})`))
    .where(
      and(
        eq(payments.businessId, businessId),
        between(date, period.from, period.to),
        eq(payments.means, means),
        ne(reason, 'move'),
        after ? sql`(${date}, ${entry}) < (${after.date}, ${after.entry})` : undefined,
      ),
    )
    .orderBy(desc(date), desc(entry))
    .limit(PAGE_SIZE);
  return pageOf(rows, (last) => ({ date: last.date, entry: last.entry }));
}
