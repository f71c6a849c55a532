// A day's money, or a period's: the sum of its entries, whatever they have been set against.
import { and, between, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { PAGE_SIZE, pageOf, type Page } from '@/data/db/statements';
import { entries } from '@/data/schema';
import { sumOf } from '@/domain/base/amounts';
import type { Day, Period } from '@/domain/base/dates';
import { METHODS, type Method } from '@/domain/money/payments';
import { isLive, selectNamedEntries, type NamedEntry } from './entries';

const within = (businessId: string, { from, to }: Period) =>
  and(eq(entries.businessId, businessId), between(entries.date, from, to));

const moved = sql`${entries.amount} * ${entries.direction}`;

/** Money that went out is above zero too. */
export type MoneyFlows = Record<'in' | 'out' | 'net', number>;

/** A refund to a customer went out, and one from a supplier came in. */
export async function moneyByMethod(
  db: Db,
  businessId: string,
  period: Period,
): Promise<Record<Method, MoneyFlows>> {
  const by = (method: Method) => {
    const total = (paise: SQL) => sql<number>`total(${paise}) filter (where ${entries.method} = ${method})`;
    return [method, { in: total(sql`max(${moved}, 0)`), net: total(moved) }] as const;
  };
  const sums = await db
    .select(Object.fromEntries(METHODS.map(by)))
    .from(entries)
    .where(and(within(businessId, period), isLive))
    .get();
  return forEachMethod((method) => {
    const sum = sums![method]!;
    return { ...sum, out: sum.in - sum.net };
  });
}

const forEachMethod = <T>(value: (method: Method) => T) =>
  Object.fromEntries(METHODS.map((method) => [method, value(method)])) as Record<Method, T>;

/** The money that came in during the period, less all that went out. */
export async function takingsIn(db: Db, businessId: string, period: Period): Promise<Record<Method, number>> {
  const money = await moneyByMethod(db, businessId, period);
  return forEachMethod((method) => money[method].net);
}

export interface TakingsFilter {
  businessId: string;
  period: Period;
  /** Without it, every method. */
  method?: Method;
  /** Without it, both. */
  flow?: 'in' | 'out';
}

const matching = ({ businessId, period, method, flow }: TakingsFilter) =>
  and(
    within(businessId, period),
    method ? eq(entries.method, method) : ne(entries.method, 'settlement'),
    flow && (flow === 'in' ? sql`${moved} > 0` : sql`${moved} < 0`),
  );

export async function totalOfTakings(db: Db, filter: TakingsFilter): Promise<number> {
  const { businessId, period, method, flow } = filter;
  const money = await moneyByMethod(db, businessId, period);
  return sumOf(method ? [method] : METHODS, (each) => money[each][flow ?? 'net']);
}

/** Whether there is anything to list. Entries that are voided, or that add up to nothing, can still be corrected. */
export async function hasTakings(db: Db, filter: TakingsFilter): Promise<boolean> {
  return (
    (await db.select({ date: entries.date }).from(entries).where(matching(filter)).limit(1).get()) !==
    undefined
  );
}

export type TakingCursor = { date: Day; serial: number };

/** Newest first. */
export async function pageOfEntries(
  db: Db,
  these: SQL | undefined,
  after: TakingCursor | null,
): Promise<Page<NamedEntry, TakingCursor>> {
  const { date, serial } = entries;
  const rows = await selectNamedEntries(
    db,
    and(these, after ? sql`(${date}, ${serial}) < (${after.date}, ${after.serial})` : undefined),
  )
    .orderBy(desc(date), desc(serial))
    .limit(PAGE_SIZE);
  return pageOf(rows, (last) => ({ date: last.date, serial: last.serial }));
}

/** Voided entries are listed too, though no total counts them. */
export const listTakings = (db: Db, filter: TakingsFilter, after: TakingCursor | null) =>
  pageOfEntries(db, matching(filter), after);
