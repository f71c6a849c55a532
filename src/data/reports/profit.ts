// Profit, from the period's own rows and no others. Nothing of it is stored.
import { and, between, eq, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { isLive } from '@/data/money/entries';
import { netSum } from '@/data/sales/bill-sql';
import { bills, entries, stockNotes } from '@/data/schema';
import type { Day, Period } from '@/domain/base/dates';
import { groupsOf } from '@/domain/base/groups';
import { addProfit, type DayProfit, type Profit, type ProfitParts } from '@/domain/reports/profit';
import {
  boughtIn,
  boughtLines,
  countedIn,
  extrasSum,
  isExtra,
  lacksCost,
  lossCost,
  lostIn,
  soldLines,
} from './profit-sql';
import { listSettled } from './settled';

type Part = Partial<ProfitParts> & { date: Day };
type PartsByDay = (db: Db, businessId: string, period: Period) => Promise<Part[]>;

const sold: PartsByDay = (db, businessId, period) =>
  db
    .select({
      date: sql<Day>`sold.date`,
      sales: sql<number>`sum(sold.sales)`,
      cost: sql<number>`total(sold.cost)`,
      uncosted: sql<number>`total(sold.sales) filter (where ${lacksCost})`,
      costedLines: sql<number>`count(sold.cost)`,
    })
    .from(soldLines(countedIn(businessId, period)))
    .groupBy(sql`sold.date`);

const roundedOff: PartsByDay = (db, businessId, period) =>
  db
    .select({ date: bills.date, sales: netSum(bills.roundOff) })
    .from(bills)
    .where(countedIn(businessId, period))
    .groupBy(bills.date);

const spent: PartsByDay = (db, businessId, { from, to }) =>
  db
    .select({ date: entries.date, expenses: sql<number>`sum(${entries.amount})` })
    .from(entries)
    .where(
      and(
        eq(entries.businessId, businessId),
        between(entries.date, from, to),
        sql`${entries.purpose} = 'expense'`,
        isLive,
      ),
    )
    .groupBy(entries.date);

const boughtBesides: PartsByDay = (db, businessId, period) =>
  db
    .select({ date: sql<Day>`bills.date`, extras: extrasSum })
    .from(boughtLines)
    .where(and(boughtIn(businessId, period), isExtra))
    .groupBy(sql`bills.date`);

const settledForLess: PartsByDay = async (db, businessId, period) =>
  (await listSettled(db, businessId, period)).map(({ date, role, amount }) =>
    role === 'customer' ? { date, settled: amount } : { date, letOff: amount },
  );

const lost: PartsByDay = (db, businessId, period) =>
  db
    .select({ date: stockNotes.date, lost: sql<number>`total(${lossCost})` })
    .from(stockNotes)
    .where(lostIn(businessId, period))
    .groupBy(stockNotes.date);

export interface ProfitReport extends Profit {
  period: Period;
  /** Those on which something happened, in order. */
  days: DayProfit[];
}

export async function readProfit(db: Db, businessId: string, period: Period): Promise<ProfitReport> {
  const parts: Part[] = [];
  for (const read of [sold, roundedOff, spent, boughtBesides, settledForLess, lost])
    parts.push(...(await read(db, businessId, period)));
  const days = groupsOf(parts, ({ date }) => date)
    .map((ofDay) => ({ date: ofDay[0].date, ...addProfit(ofDay) }))
    .sort((one, other) => (one.date < other.date ? -1 : 1));
  return { period, days, ...addProfit(days) };
}
