import { and, eq, sql } from 'drizzle-orm';
import { countDrawer } from '@/data/cash-book/drawer-counts';
import type { Tx } from '@/data/db/database';
import { reviseEntry } from '@/data/money/entries';
import { rebalance } from '@/data/money/ledger';
import { getBill } from '@/data/sales/bills';
import { replaceBill } from '@/data/sales/store-bill';
import { bills, customers, drawerCounts, entries, stockNotes } from '@/data/schema';
import { restockProducts } from '@/data/stock/restock';
import { checkBookDay, dayInIndia, type Day } from '@/domain/base/dates';
import { isTooLateForTax } from '@/domain/sales/credit-note';
import { datedIn } from './future-days';

/**
 * Each document keeps its number, its figures and its earlier version. Gives the numbers of the credit notes that
 * lowered no GST only because the wrong clock made them look too late, and so should be made again.
 */
export async function moveFutureDays(
  tx: Tx,
  businessId: string,
  moves: { from: Day; to: Day }[],
  now: number,
): Promise<string[]> {
  const today = dayInIndia(now);
  const [touched, toRemake]: [string[], string[]] = [[], []];
  for (const { from, to } of moves.filter((move) => move.from > today)) {
    checkBookDay(to, today);
    for (const { id } of await tx
      .select({ id: bills.id })
      .from(bills)
      .where(datedIn(bills, businessId, from))
      .orderBy(bills.serial)) {
      const before = await getBill(tx, id);
      const sale = before.against?.date;
      const date = sale && sale > to ? sale : to;
      const tabBalance = before.tabBalance && { ...before.tabBalance, date };
      await replaceBill(tx, before, { ...before, date, tabBalance }, now);
      touched.push(id);
      const lostItsTax = sale && isTooLateForTax(sale, from) && !isTooLateForTax(sale, date);
      if (lostItsTax && before.status === 'final' && before.seller.scheme === 'regular')
        toRemake.push(before.number);
    }
    for (const entry of await tx
      .select()
      .from(entries)
      .where(datedIn(entries, businessId, from))) {
      await reviseEntry(tx, entry, { date: to }, now);
      touched.push(entry.id);
    }
    await moveCounts(tx, businessId, { from, to }, now);
  }
  // An opening balance is due since the day on which its customer was added.
  const added = await tx
    .update(customers)
    .set({ createdAt: now })
    .where(and(eq(customers.businessId, businessId), sql`${customers.createdAt} > ${now}`))
    .returning({ id: customers.id });
  await rebalance(tx, [...touched, ...added.map(({ id }) => id)]);
  return toRemake;
}

async function moveCounts(
  tx: Tx,
  businessId: string,
  { from, to }: { from: Day; to: Day },
  now: number,
): Promise<void> {
  const moved = await tx
    .update(stockNotes)
    .set({ date: to })
    .where(datedIn(stockNotes, businessId, from))
    .returning({ productId: stockNotes.productId });
  await restockProducts(
    tx,
    moved.map(({ productId }) => productId),
  );
  const drawer = await tx
    .select()
    .from(drawerCounts)
    .where(datedIn(drawerCounts, businessId, from))
    .get();
  if (drawer) await countDrawer(tx, businessId, { date: to, paise: drawer.paise, was: from }, now);
}
