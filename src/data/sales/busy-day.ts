import { and, eq, notExists } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { bills, repeatMonths } from '@/data/schema';
import type { Day } from '@/domain/base/dates';
import { ofKinds } from './kind-sql';

/** The day's sales that were typed one by one. Monthly bills are made together, and say nothing of a queue. */
export async function countTypedSales(db: Db, businessId: string, day: Day): Promise<number> {
  const monthly = db
    .select({ id: repeatMonths.billId })
    .from(repeatMonths)
    .where(eq(repeatMonths.billId, bills.id));
  return db.$count(
    bills,
    and(
      eq(bills.businessId, businessId),
      eq(bills.date, day),
      eq(bills.status, 'final'),
      ofKinds(({ sales }) => sales > 0),
      notExists(monthly),
    ),
  );
}
