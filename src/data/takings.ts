import { and, between, eq, sql } from 'drizzle-orm';
import type { Period } from '@/domain/dates';
import type { Method } from '@/domain/payments';
import type { Db } from './database';
import { payments } from './schema';

/** The money that came in during the period, less what went back. */
export async function takingsIn(
  db: Db,
  companyId: string,
  { from, to }: Period,
): Promise<Record<Method, number>> {
  const by = (means: Method) =>
    sql<number>`coalesce(sum(${payments.amount}) filter (where ${payments.means} = ${means}), 0)`;
  const row = await db
    .select({ cash: by('cash'), upi: by('upi') })
    .from(payments)
    .where(and(eq(payments.companyId, companyId), between(payments.date, from, to)))
    .get();
  return row!;
}
