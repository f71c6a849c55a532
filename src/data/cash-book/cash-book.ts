// The cash book reads the cache of days and the drawer's counts, and never an entry.
import { and, between, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { param, prepared } from '@/data/db/statements';
import { cashDays, drawerCounts } from '@/data/schema';
import { monthOf, type Day, type Period } from '@/domain/base/dates';
import { NAMED_PERIODS } from '@/domain/base/periods';
import { carryForward, type CashDay, type CashFacts, type Opening } from '@/domain/cash-book/cash-book';

const { cashIn, cashOut } = cashDays;

/** A day whose entries were all voided or moved keeps a row of zeros. */
const hasCash = sql`${cashIn} + ${cashOut} > 0`;

const daysWith = (...these: SQL[]) => and(eq(cashDays.businessId, param('businessId')), ...these);
const countsWith = (these: SQL) => and(eq(drawerCounts.businessId, param('businessId')), these);

const selectCounts = (db: Db, these: SQL) =>
  db
    .select({ date: drawerCounts.date, paise: drawerCounts.paise })
    .from(drawerCounts)
    .where(countsWith(these));

const countBefore = prepared((db) =>
  selectCounts(db, lt(drawerCounts.date, param('from')))
    .orderBy(desc(drawerCounts.date))
    .limit(1),
);
const netBetween = prepared((db) =>
  db
    .select({ net: sql<number>`total(${cashIn} - ${cashOut})` })
    .from(cashDays)
    .where(daysWith(gt(cashDays.date, param('after')), lt(cashDays.date, param('from')))),
);

async function readOpening(db: Db, businessId: string, from: Day): Promise<Opening> {
  const lastCount = (await countBefore(db).get({ businessId, from })) ?? null;
  const since = await netBetween(db).get({ businessId, from, after: lastCount?.date ?? '' });
  return { opening: (lastCount?.paise ?? 0) + since!.net, lastCount };
}

const countsIn = prepared((db) => selectCounts(db, between(drawerCounts.date, param('from'), param('to'))));
const daysIn = prepared((db) =>
  db
    .select({ date: cashDays.date, cashIn, cashOut })
    .from(cashDays)
    .where(daysWith(between(cashDays.date, param('from'), param('to')), hasCash)),
);

/** The days that have cash or a count, and `always` if it is in the period. Newest first. */
async function readDays(db: Db, businessId: string, period: Period, always: Day): Promise<CashDay[]> {
  const days = new Map<Day, CashFacts>();
  const note = (date: Day, facts: Partial<CashFacts>) =>
    days.set(date, { date, cashIn: 0, cashOut: 0, counted: null, ...days.get(date), ...facts });
  if (always >= period.from && always <= period.to) note(always, {});
  for (const day of await daysIn(db).all({ businessId, ...period })) note(day.date, day);
  for (const { date, paise } of await countsIn(db).all({ businessId, ...period }))
    note(date, { counted: paise });
  const oldestFirst = [...days.keys()].sort().map((date) => days.get(date)!);
  return carryForward(await readOpening(db, businessId, period.from), oldestFirst).reverse();
}

export async function readCashDay(db: Db, businessId: string, day: Day): Promise<CashDay> {
  return (await readDays(db, businessId, { from: day, to: day }, day))[0]!;
}

/** The nearest days outside the period that have cash or a count. */
async function listNeighbours(db: Db, businessId: string, { from, to }: Period): Promise<Day[]> {
  const nearest = (table: typeof cashDays | typeof drawerCounts, these: SQL) => sql`
    (select max(date) from ${table} where companyId = ${businessId} and date < ${from} and ${these}),
    (select min(date) from ${table} where companyId = ${businessId} and date > ${to} and ${these})`;
  const days = await db.get<(Day | null)[]>(
    sql`select ${nearest(cashDays, hasCash)}, ${nearest(drawerCounts, sql`true`)}`,
  );
  return days.filter((day) => day !== null);
}

export interface CashMonth {
  period: Period;
  /** Newest first. Today is there even if nothing has happened yet. */
  days: CashDay[];
  /** A day of the nearest month, on each side, that has any days to show. */
  earlier: Day | null;
  later: Day | null;
}

/** The month in which `day` falls. */
export async function readCashMonth(db: Db, businessId: string, day: Day, today: Day): Promise<CashMonth> {
  const period = NAMED_PERIODS.thisMonth(day);
  const others = [...(await listNeighbours(db, businessId, period)), today].sort();
  return {
    period,
    days: await readDays(db, businessId, period, today),
    earlier: others.filter((other) => monthOf(other) < monthOf(day)).at(-1) ?? null,
    later: others.find((other) => monthOf(other) > monthOf(day)) ?? null,
  };
}
