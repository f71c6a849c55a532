import { and, eq, sql } from 'drizzle-orm';
import type { UsedNumber } from '@/domain/backup';
import { AppError } from '@/domain/errors';
import { formatNumber } from '@/domain/numbering';
import type { Db, Tx } from './database';
import { series } from './schema';
import { param, prepared } from './statements';

const advance = prepared((db) =>
  db
    .insert(series)
    .values({ companyId: param('companyId'), name: param('name'), next: 2, highestUsed: 1 })
    .onConflictDoUpdate({
      target: [series.companyId, series.name],
      set: { next: sql`${series.next} + 1`, highestUsed: sql`${series.next}` },
    })
    .returning({ seq: series.highestUsed }),
);

/** If the transaction fails, the number goes back with it, so there is never a gap. */
export async function takeNumber(tx: Tx, companyId: string, name: string) {
  const { seq } = (await advance(tx).get({ companyId, name }))!;
  return { series: name, seq, number: formatNumber(name, seq) };
}

export async function readSeries(db: Db, companyId: string, name: string) {
  const row = await db
    .select()
    .from(series)
    .where(and(eq(series.companyId, companyId), eq(series.name, name)))
    .get();
  return row ?? { companyId, name, next: 1, highestUsed: 0 };
}

export async function setNextNumber(tx: Tx, companyId: string, name: string, next: number): Promise<void> {
  formatNumber(name, next);
  const { highestUsed } = await readSeries(tx, companyId, name);
  if (next <= highestUsed) {
    const params = { number: formatNumber(name, highestUsed), next: highestUsed + 1 };
    throw new AppError('nextNumberUsed', { field: 'nextNumber', params });
  }
  await tx
    .insert(series)
    .values({ companyId, name, next, highestUsed })
    .onConflictDoUpdate({ target: [series.companyId, series.name], set: { next } });
}

/** Raises a series past a number that was handed out elsewhere. It never lowers one. */
export async function markUsed(tx: Tx, { companyId, name, highestUsed }: UsedNumber): Promise<void> {
  await tx
    .insert(series)
    .values({ companyId, name, highestUsed, next: highestUsed + 1 })
    .onConflictDoUpdate({
      target: [series.companyId, series.name],
      set: {
        highestUsed: sql`max(${series.highestUsed}, ${highestUsed})`,
        next: sql`max(${series.next}, ${highestUsed + 1})`,
      },
    });
}
