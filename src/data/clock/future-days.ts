// What was recorded while the phone's clock ran ahead, and moving it to the day on which it really happened.
import { and, eq, gt, sql } from 'drizzle-orm';
import { countDrawer } from '@/data/cash-book/drawer-counts';
import type { Db, Tx } from '@/data/db/database';
import { reviseEntry } from '@/data/money/entries';
import { rebalance } from '@/data/money/ledger';
import { getBill } from '@/data/sales/bills';
import { replaceBill } from '@/data/sales/store-bill';
import { bills, customers, drawerCounts, entries, stockNotes } from '@/data/schema';
import { restockProducts } from '@/data/stock/restock';
import { checkBookDay, dayInIndia, type Day } from '@/domain/base/dates';
import { isTooLateForTax } from '@/domain/sales/credit-note';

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

const datedIn = (table: Dated, businessId: string, day: Day) =>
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
