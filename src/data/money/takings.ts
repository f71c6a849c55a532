// A day's money, or a period's: the sum of its entries, whatever they have been set against.
import { and, between, desc, eq, ne, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { PAGE_SIZE, pageOf, type Page } from '@/data/db/statements';
import { entries } from '@/data/schema';
import { sumOf } from '@/domain/base/amounts';
import type { Day, Period } from '@/domain/base/dates';
import { METHODS, type Method } from '@/domain/money/payments';
import { isLive, selectNamedEntries, type NamedEntry } from './entries';

const within = (businessId: string, { from, to }: Period) =>
  and(eq(entries.businessId, businessId), between(entries.date, from, to));

/** The money that came in during the period, less all that went out. */
export async function takingsIn(db: Db, businessId: string, period: Period): Promise<Record<Method, number>> {
  const by = (method: Method) =>
    [
      method,
      sql<number>`total(${entries.amount} * ${entries.direction}) filter (where ${entries.method} = ${method})`,
    ] as const;
  const sums = await db
    .select(Object.fromEntries(METHODS.map(by)))
    .from(entries)
    .where(and(within(businessId, period), isLive))
    .get();
  return sums as Record<Method, number>;
}

export interface TakingsFilter {
  businessId: string;
  period: Period;
  /** Without it, every method. */
  method?: Method;
}

const matching = ({ businessId, period, method }: TakingsFilter) =>
  and(within(businessId, period), method ? eq(entries.method, method) : ne(entries.method, 'settlement'));

export async function totalOfTakings(db: Db, { businessId, period, method }: TakingsFilter): Promise<number> {
  const takings = await takingsIn(db, businessId, period);
  return sumOf(method ? [method] : METHODS, (each) => takings[each]);
}

/** Whether there is anything to list. Entries that are voided, or that add up to nothing, can still be corrected. */
export async function hasTakings(db: Db, filter: TakingsFilter): Promise<boolean> {
  return (
    (await db.select({ date: entries.date }).from(entries).where(matching(filter)).limit(1).get()) !==
    undefined
  );
}

export type TakingCursor = { date: Day; serial: number };

/** Newest first. Voided entries are listed too, though no total counts them. */
export async function listTakings(
  db: Db,
  filter: TakingsFilter,
  after: TakingCursor | null,
): Promise<Page<NamedEntry, TakingCursor>> {
  const { date, serial } = entries;
  const rows = await selectNamedEntries(
    db,
    and(matching(filter), after ? sql`(${date}, ${serial}) < (${after.date}, ${after.serial})` : undefined),
  )
    .orderBy(desc(date), desc(serial))
    .limit(PAGE_SIZE);
  return pageOf(rows, (last) => ({ date: last.date, serial: last.serial }));
}
