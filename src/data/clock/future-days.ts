// What was recorded while the phone's clock ran ahead, and moving it to the day on which it really happened.
import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { bills, drawerCounts, entries, stockNotes } from '@/data/schema';
import type { Day } from '@/domain/base/dates';

/** The rest are offered once these have been moved. */
const DAYS_AT_ONCE = 10;

export interface FutureDay {
  date: Day;
  /** Of its bills, credit notes and estimates. */
  numbers: string[];
  /** How many payments, refunds and settlements. */
  entries: number;
  /** How many counts, losses and costs of stock, and counts of the drawer. */
  counts: number;
}

const DATED = [bills, entries, stockNotes, drawerCounts];
type Dated = (typeof DATED)[number];

export const datedIn = (table: Dated, businessId: string, day: Day) =>
  and(eq(table.businessId, businessId), eq(table.date, day));

/** Earliest first. */
export async function listFutureDays(db: Db, businessId: string, today: Day): Promise<FutureDay[]> {
  const datesIn = (table: Dated) =>
    db
      .selectDistinct({ date: table.date })
      .from(table)
      .where(and(eq(table.businessId, businessId), gt(table.date, today)))
      .orderBy(table.date)
      .limit(DAYS_AT_ONCE);
  const dates = new Set<Day>();
  for (const table of DATED) for (const { date } of await datesIn(table)) dates.add(date);
  const days: FutureDay[] = [];
  for (const date of [...dates].sort().slice(0, DAYS_AT_ONCE)) {
    const documents = await db
      .select({ number: bills.number })
      .from(bills)
      .where(datedIn(bills, businessId, date))
      .orderBy(bills.serial);
    const count = (table: Dated) => db.$count(table, datedIn(table, businessId, date));
    days.push({
      date,
      numbers: documents.map(({ number }) => number),
      entries: await count(entries),
      counts: (await count(stockNotes)) + (await count(drawerCounts)),
    });
  }
  return days;
}
