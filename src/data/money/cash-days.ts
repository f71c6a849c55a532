// The cache of each day's cash in and out.
import { sql } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { param, prepared, rowsDiffer } from '@/data/db/statements';
import { cashDays } from '@/data/schema';
import { flowOf, type Entry } from '@/domain/money/entry';

const addToDay = prepared((db) =>
  db
    .insert(cashDays)
    .values({
      businessId: param('businessId'),
      date: param('date'),
      cashIn: param('cashIn'),
      cashOut: param('cashOut'),
    })
    .onConflictDoUpdate({
      target: [cashDays.businessId, cashDays.date],
      set: {
        cashIn: sql`${cashDays.cashIn} + excluded.cashIn`,
        cashOut: sql`${cashDays.cashOut} + excluded.cashOut`,
      },
    }),
);

type Counted = Pick<Entry, 'businessId' | 'date' | 'amount' | 'direction' | 'method' | 'voidedAt'>;

/** Adds the entry to its day, or with a `sign` of -1 takes it off. */
export async function countCash(tx: Tx, entry: Counted, sign: 1 | -1): Promise<void> {
  if (entry.method !== 'cash' || entry.voidedAt !== null) return;
  const [{ businessId, date }, flow] = [entry, flowOf(entry)];
  await addToDay(tx).run({
    businessId,
    date,
    cashIn: flow > 0 ? sign * flow : 0,
    cashOut: flow < 0 ? -sign * flow : 0,
  });
}

const fromEntries = sql`
  select companyId, date, sum(max(amount * direction, 0)), sum(max(-amount * direction, 0)) from entries
  where method = 'cash' and voidedAt is null group by companyId, date`;

export async function rebuildCashDays(tx: Tx): Promise<void> {
  await tx.delete(cashDays);
  await tx.insert(cashDays).select(fromEntries);
}

export const cashDaysAreStale = (db: Db): Promise<boolean> =>
  rowsDiffer(
    db,
    fromEntries,
    sql`select companyId, date, cashIn, cashOut from cash_days where cashIn <> 0 or cashOut <> 0`,
  );
