// What the accountant's books need besides the documents: each day's money, and balances and stock as they stood on a day.
import { and, between, eq, lte, ne, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { isLive, selectNamedEntries, type NamedEntry } from '@/data/money/entries';
import { signed } from '@/data/sales/kind-sql';
import { bills, customers, entries, products } from '@/data/schema';
import { costOn, levelsOf } from '@/data/stock/stock-sql';
import type { Day, Period } from '@/domain/base/dates';
import { atCost } from './profit-sql';
import { isInBooks, unnoted } from './register';
import { listSettled } from './settled';

/** The days on which something was sold, bought, paid or received, in order. */
export async function listBusyDays(db: Db, businessId: string, { from, to }: Period): Promise<Day[]> {
  const ofDocuments = await db
    .selectDistinct({ date: bills.date })
    .from(bills)
    .where(and(eq(bills.businessId, businessId), between(bills.date, from, to), isInBooks));
  const ofEntries = await db
    .selectDistinct({ date: entries.date })
    .from(entries)
    .where(and(eq(entries.businessId, businessId), between(entries.date, from, to), isLive));
  return [...new Set([...ofDocuments, ...ofEntries].map(({ date }) => date))].sort();
}

const liveOn = (businessId: string, day: Day) =>
  and(eq(entries.businessId, businessId), eq(entries.date, day), isLive);

/** The day's entries that count, oldest first. A settlement has the amount that is still in force. */
export async function readEntriesOn(db: Db, businessId: string, day: Day): Promise<NamedEntry[]> {
  const noted = await selectNamedEntries(db, liveOn(businessId, day)).orderBy(entries.serial);
  if (!noted.some(({ method }) => method === 'settlement')) return noted;
  const settled = await listSettled(db, businessId, { from: day, to: day });
  const inForce = new Map(settled.map(({ id, amount }) => [id, amount]));
  return noted
    .map((entry) =>
      entry.method === 'settlement' ? { ...entry, amount: inForce.get(entry.id) ?? 0 } : entry,
    )
    .filter(({ amount }) => amount !== 0);
}

export function readExpensesOn(db: Db, businessId: string, day: Day): Promise<NamedEntry[]> {
  const expenses = and(liveOn(businessId, day), sql`${entries.purpose} = 'expense'`);
  return selectNamedEntries(db, expenses).orderBy(entries.serial);
}

export type PartyBalance = Awaited<ReturnType<typeof readBalances>>[number];

/** Every customer and supplier, oldest first, with the balance on which their statement up to that day would close. */
export async function readBalances(db: Db, businessId: string, day: Day) {
  const billed = await db
    .select({
      partyId: bills.customerId,
      total: sql<number>`total(iif(${bills.status} = 'final', ${signed('balance', bills.grandTotal)}, 0))`,
      unnoted: sql<number>`total(${unnoted})`,
    })
    .from(bills)
    .where(and(eq(bills.businessId, businessId), lte(bills.date, day), isInBooks))
    .groupBy(sql`+${bills.customerId}`);
  const paid = await db
    .select({ partyId: entries.partyId, amount: sql<number>`total(${entries.amount})` })
    .from(entries)
    .where(
      and(
        eq(entries.businessId, businessId),
        lte(entries.date, day),
        ne(entries.method, 'settlement'),
        isLive,
      ),
    )
    .groupBy(sql`+${entries.partyId}`);
  const settled = await listSettled(db, businessId, { from: '', to: day });

  const billedTo = new Map(billed.map((sums) => [sums.partyId, sums]));
  const takenOff = new Map<string | null, number>();
  for (const { partyId, amount } of [...paid, ...settled])
    takenOff.set(partyId, (takenOff.get(partyId) ?? 0) + amount);

  const { id, role, name, phone, gstin, address, search, opening } = customers;
  const parties = await db
    .select({ id, role, name, phone, gstin, address, search, opening })
    .from(customers)
    .where(eq(customers.businessId, businessId))
    .orderBy(customers.createdAt, id);
  return parties.map((party) => {
    const { total = 0, unnoted: left = 0 } = billedTo.get(party.id) ?? {};
    return { ...party, unnoted: left, balance: party.opening + total - left - (takenOff.get(party.id) ?? 0) };
  });
}

export type StockLevel = Awaited<ReturnType<typeof readStockOn>>[number];

/** Each product whose stock was kept, as that day closed, at that day's cost. A deleted one is listed if any was left. */
export function readStockOn(db: Db, businessId: string, day: Day) {
  const atDaysCost = (qtyMilli: string) => costOn(sql`products.id`, sql`${day}`, atCost(sql.raw(qtyMilli)));
  const kept = sql`products.companyId = ${businessId} and products.movesFrom <= ${day}`;
  return db
    .select({
      name: sql<string>`products.name`,
      hsn: sql<string>`products.hsn`,
      barcode: sql<string>`products.barcode`,
      unit: sql<string>`products.unit`,
      qtyMilli: sql<number>`level.inStock`,
      cost: atDaysCost('1000'),
      value: atDaysCost('max(0, level.inStock)'),
    })
    .from(
      sql`(${levelsOf(kept, sql`date <= ${day}`)} limit -1 offset 0) as level
        cross join ${products} on products.id = level.id`,
    )
    .where(sql`iif(products.archived, level.inStock > 0, level.inStock is not null)`)
    .orderBy(sql`products.search`);
}
