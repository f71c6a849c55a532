import { and, eq, sql } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { param, prepared } from '@/data/db/statements';
import { series } from '@/data/schema';
import type { UsedNumber } from '@/domain/backup/restore';
import { AppError } from '@/domain/base/errors';
import { formatNumber } from '@/domain/business/numbering';

const advance = prepared((db) =>
  db
    .insert(series)
    .values({ businessId: param('businessId'), name: param('name'), next: 2, highestUsed: 1 })
    .onConflictDoUpdate({
      target: [series.businessId, series.name],
      set: { next: sql`${series.next} + 1`, highestUsed: sql`${series.next}` },
    })
    .returning({ seq: series.highestUsed }),
);

/** Takes the next number of a series. If the transaction fails, the number is not used up, so there is never a gap. */
export async function takeNumber(tx: Tx, businessId: string, name: string) {
  const { seq } = (await advance(tx).get({ businessId, name }))!;
  return { series: name, seq, number: formatNumber(name, seq) };
}

export async function readSeries(db: Db, businessId: string, name: string) {
  const row = await db
    .select()
    .from(series)
    .where(and(eq(series.businessId, businessId), eq(series.name, name)))
    .get();
  return row ?? { businessId, name, next: 1, highestUsed: 0 };
}

export async function setNextNumber(tx: Tx, businessId: string, name: string, next: number): Promise<void> {
  formatNumber(name, next);
  const { highestUsed } = await readSeries(tx, businessId, name);
  if (next <= highestUsed) {
    const params = { number: formatNumber(name, highestUsed), next: highestUsed + 1 };
    throw new AppError('nextNumberUsed', { field: 'nextNumber', params });
  }
  await tx
    .insert(series)
    .values({ businessId, name, next, highestUsed })
    .onConflictDoUpdate({ target: [series.businessId, series.name], set: { next } });
}

/** Raises a series past a number that was handed out elsewhere. It never lowers one. */
export async function markUsed(tx: Tx, { businessId, name, highestUsed }: UsedNumber): Promise<void> {
  await tx
    .insert(series)
    .values({ businessId, name, highestUsed, next: highestUsed + 1 })
    .onConflictDoUpdate({
      target: [series.businessId, series.name],
      set: {
        highestUsed: sql`max(${series.highestUsed}, ${highestUsed})`,
        next: sql`max(${series.next}, ${highestUsed + 1})`,
      },
    });
}
