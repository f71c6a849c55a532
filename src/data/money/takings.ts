// A day's money, or a period's: the sum of its entries, whatever they have been set against.
import { and, between, desc, eq, ne, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { PAGE_SIZE, pageOf, type Page } from '@/data/db/statements';
import { entries } from '@/data/schema';
import type { Day, Period } from '@/domain/base/dates';
import { METHODS, type Method } from '@/domain/money/payments';
import { isLive, selectNamedEntries, type NamedEntry } from './entries';

const within = (businessId: string, { from, to }: Period) =>
  and(eq(entries.businessId, businessId), between(entries.date, from, to));

/** The money that came in during the period, less what went back. */
export async function takingsIn(db: Db, businessId: string, period: Period): Promise<Record<Method, number>> {
  const by = (method: Method) =>
    [method, sql<number>`total(${entries.amount}) filter (where ${entries.method} = ${method})`] as const;
  const sums = await db
    .select(Object.fromEntries(METHODS.map(by)))
    .from(entries)
    .where(and(within(businessId, period), isLive))
    .get();
  return sums as Record<Method, number>;
}

export type TakingCursor = { date: Day; serial: number };

/** What `takingsIn` adds up, newest first, with the voided entries that it leaves out. */
export async function listTakings(
  db: Db,
  { businessId, period, method }: { businessId: string; period: Period; method?: Method },
  after: TakingCursor | null,
): Promise<Page<NamedEntry, TakingCursor>> {
  const { date, serial } = entries;
  const rows = await selectNamedEntries(
    db,
    and(
      within(businessId, period),
      method ? eq(entries.method, method) : ne(entries.method, 'settlement'),
      after ? sql`(${date}, ${serial}) < (${after.date}, ${after.serial})` : undefined,
    ),
  )
    .orderBy(desc(date), desc(serial))
    .limit(PAGE_SIZE);
  return pageOf(rows, (last) => ({ date: last.date, serial: last.serial }));
}
