import { and, eq, sql } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { saveBill } from '@/data/sales/save-bill';
import { entries } from '@/data/schema';
import { DIRECTIONS } from '@/domain/money/entry';
import type { Draft } from '@/domain/sales/bill';
import { payBill, type BillPayment } from './bill-payments';
import { isLive } from './entries';

/** Saves the bill and takes a payment on it. Whatever that leaves goes on the customer's tab. */
export async function saveBillWithPayment(
  tx: Tx,
  businessId: string,
  draft: Draft,
  payment: BillPayment,
  moment: Moment,
): Promise<void> {
  await saveBill(tx, businessId, draft, moment);
  await payBill(tx, draft.id, payment, moment);
}

export async function hasTakenCard(db: Db, businessId: string): Promise<boolean> {
  // The method is written out, since SQLite matches a partial index only against a literal.
  const byCard = and(
    eq(entries.businessId, businessId),
    sql`${entries.method} = 'card'`,
    isLive,
    eq(entries.direction, DIRECTIONS.customer),
  );
  return (await db.select({ serial: entries.serial }).from(entries).where(byCard).limit(1)).length > 0;
}
