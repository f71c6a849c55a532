import { and, eq, sql } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { param, prepared } from '@/data/db/statements';
import { series } from '@/data/schema';
import { AppError } from '@/domain/base/errors';
import { formatNumber } from '@/domain/business/numbering';

export type Series = typeof series.$inferSelect;

const SERIES_KEY = [series.businessId, series.name];

/** The number that the series gives next. */
export const nextOf = ({ next, lastSaid }: Series): number => Math.max(next, lastSaid + 1);

const advance = prepared((db) => {
  const taken = sql`max(${series.next}, ${series.lastSaid} + 1)`;
  return db
    .insert(series)
    .values({ businessId: param('businessId'), name: param('name'), next: 2, highestUsed: 1 })
    .onConflictDoUpdate({
      target: SERIES_KEY,
      set: { next: sql`${taken} + 1`, highestUsed: taken, question: null, lastSaid: 0 },
    })
    .returning({ seq: series.highestUsed });
});

const unanswered = prepared((db) =>
  db
    .select({ name: series.name })
    .from(series)
    .where(and(eq(series.businessId, param('businessId')), eq(series.question, 'open'))),
);

/** Whether the owner has yet to say how far the business's numbers went after a restored backup. */
export async function awaitsLastNumber(db: Db, businessId: string): Promise<boolean> {
  return (await unanswered(db).all({ businessId })).length > 0;
}

/** Takes the next number of a series. If the transaction fails, the number is not used up, so there is never a gap. */
export async function takeNumber(tx: Tx, businessId: string, name: string) {
  if (await awaitsLastNumber(tx, businessId)) throw new AppError('lastNumberUnanswered');
  const { seq } = (await advance(tx).get({ businessId, name }))!;
  return { series: name, seq, number: formatNumber(name, seq) };
}

export async function readStoredSeries(db: Db, businessId: string, name: string): Promise<Series> {
  const row = await db
    .select()
    .from(series)
    .where(and(eq(series.businessId, businessId), eq(series.name, name)))
    .get();
  return row ?? { businessId, name, next: 1, highestUsed: 0, question: null, lastSaid: 0 };
}

export async function readSeries(db: Db, businessId: string, name: string) {
  const stored = await readStoredSeries(db, businessId, name);
  return { next: nextOf(stored), highestUsed: stored.highestUsed };
}

export async function storeSeries(tx: Tx, row: Series): Promise<void> {
  await tx.insert(series).values(row).onConflictDoUpdate({ target: SERIES_KEY, set: row });
}

export async function setNextNumber(tx: Tx, businessId: string, name: string, next: number): Promise<void> {
  formatNumber(name, next);
  const stored = await readStoredSeries(tx, businessId, name);
  const { highestUsed, lastSaid } = stored;
  if (next <= highestUsed) {
    const params = { number: formatNumber(name, highestUsed), next: highestUsed + 1 };
    throw new AppError('nextNumberUsed', { field: 'nextNumber', params });
  }
  // Saving the form for some other reason must leave the owner's answer open to change.
  if (lastSaid > 0 && next === nextOf(stored)) return;
  await storeSeries(tx, { ...stored, next, lastSaid: Math.min(lastSaid, next - 1) });
}
