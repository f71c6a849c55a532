import { and, eq } from 'drizzle-orm';
import type { Tx } from '@/data/db/database';
import { drawerCounts } from '@/data/schema';
import { checkBookDay, dayInIndia, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import type { DrawerCount } from '@/domain/cash-book/cash-book';

/** A day has one count, so a second takes the place of the first. `was` is the day of a count that is being corrected. */
export async function countDrawer(
  tx: Tx,
  businessId: string,
  { date, paise, was }: DrawerCount & { was?: Day },
  now: number,
): Promise<void> {
  if (!Number.isSafeInteger(paise) || paise < 0) throw new AppError('amountInvalid', { field: 'amount' });
  if (date !== was) checkBookDay(date, dayInIndia(now));
  if (was && was !== date) await removeDrawerCount(tx, businessId, was);
  tx.nameChange('cash', '', paise);
  await tx
    .insert(drawerCounts)
    .values({ businessId, date, paise })
    .onConflictDoUpdate({ target: [drawerCounts.businessId, drawerCounts.date], set: { paise } });
}

export async function removeDrawerCount(tx: Tx, businessId: string, date: Day): Promise<void> {
  tx.nameChange('cash');
  await tx
    .delete(drawerCounts)
    .where(and(eq(drawerCounts.businessId, businessId), eq(drawerCounts.date, date)));
}
