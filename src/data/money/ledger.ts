// A command changes the facts, and then calls `rebalance` with the ids of what it has touched.
import { and, eq, gt, lt, or, sql } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { insertRows, param, prepared } from '@/data/db/statements';
import { allocations, customers, openItems, receivables, settledDues } from '@/data/schema';
import type { Day } from '@/domain/base/dates';
import { allocate, oldestFirst, release, type Allocation, type OpenItem } from '@/domain/money/allocation';
import { cacheItems, readItems } from './items';

const wanted = sql`(select value from json_each(${param('ids')}))`;

const allocationsOf = prepared((db) =>
  db
    .select()
    .from(allocations)
    .where(or(sql`${allocations.fromId} in ${wanted}`, sql`${allocations.toId} in ${wanted}`))
    .orderBy(sql`+${allocations.serial}`),
);

export const endsOf = (changed: Allocation[]) => changed.flatMap(({ fromId, toId }) => [fromId, toId]);

/** Stores their new amounts. Those that have nothing left are deleted. */
export async function lowerAllocations(tx: Tx, lowered: { serial: number; amount: number }[]): Promise<void> {
  for (const { serial, amount } of lowered) {
    const thisOne = eq(allocations.serial, serial);
    await (amount > 0
      ? tx.update(allocations).set({ amount }).where(thisOne)
      : tx.delete(allocations).where(thisOne));
  }
}

/** Releases what the touched items can no longer give or take, and sets the free money against what is due. */
export async function rebalance(tx: Tx, touched: (string | null)[]): Promise<void> {
  const ids = touched.filter((id) => id !== null);
  const items = await readItems(tx, ids);
  const isAllocated = items.some(({ given, received }) => given + received > 0);
  const released = isAllocated
    ? release(items, await allocationsOf(tx).all({ ids: JSON.stringify(ids) }))
    : [];
  await lowerAllocations(tx, released);
  const affected = released.length > 0 ? await readItems(tx, [...ids, ...endsOf(released)]) : items;
  for (const partyId of await cacheItems(tx, affected)) await allocateFreeMoney(tx, partyId);
}

const { id, date, serial, amount } = openItems;
const selectOpen = (side: typeof gt) =>
  prepared((db) =>
    db
      .select({ id, date, serial, amount })
      .from(openItems)
      .where(and(eq(openItems.partyId, param('partyId')), side(amount, sql`0`))),
  );
const [selectDues, selectFreeMoney] = [selectOpen(gt), selectOpen(lt)];

/** Oldest first. */
export async function listDues(db: Db, partyId: string): Promise<OpenItem[]> {
  return oldestFirst(await selectDues(db).all({ partyId }));
}

export async function allocateFreeMoney(tx: Tx, partyId: string): Promise<void> {
  const free = await selectFreeMoney(tx).all({ partyId });
  const made = free.length > 0 ? allocate(partyId, [...free, ...(await listDues(tx, partyId))]) : [];
  if (made.length > 0) {
    await insertRows(tx, allocations, made);
    await cacheItems(tx, await readItems(tx, endsOf(made)));
  }
  await cacheBalance(tx, partyId);
}

/** A party's figures as their open items give them. */
export const openBalance = sql<number>`(select total(amount) from open_items where partyId = customers.id)`;
export const oldestDue = sql<Day | null>`(select min(date) from open_items where partyId = customers.id and amount > 0)`;

const selectBalance = prepared((db) =>
  db
    .select({
      businessId: customers.businessId,
      before: customers.balance,
      balance: openBalance,
      dueSince: oldestDue,
    })
    .from(customers)
    .where(eq(customers.id, param('partyId'))),
);

const setBalance = prepared((db) =>
  db
    .update(customers)
    .set({ balance: sql`${param('balance')}`, dueSince: sql`${param('dueSince')}` })
    .where(eq(customers.id, param('partyId'))),
);

const addToReceivables = prepared((db) =>
  db
    .insert(receivables)
    .values({ businessId: param('businessId'), total: param('paise') })
    .onConflictDoUpdate({
      target: receivables.businessId,
      set: { total: sql`${receivables.total} + excluded.total` },
    }),
);

async function cacheBalance(tx: Tx, partyId: string): Promise<void> {
  const { businessId, before, balance, dueSince } = (await selectBalance(tx).get({ partyId }))!;
  await setBalance(tx).run({ partyId, balance, dueSince });
  const paise = Math.max(balance, 0) - Math.max(before, 0);
  if (paise !== 0) await addToReceivables(tx).run({ businessId, paise });
}

/** What was set against one item now stands against another, which takes its place. */
export async function replaceItem(tx: Tx, oldId: string, newId: string): Promise<void> {
  await tx.update(allocations).set({ fromId: newId }).where(eq(allocations.fromId, oldId));
  await tx.update(allocations).set({ toId: newId }).where(eq(allocations.toId, oldId));
  await tx.update(settledDues).set({ itemId: newId }).where(eq(settledDues.itemId, oldId));
}

/** For a merge, once the bills, entries and opening balance have moved. Nothing is released, so paid bills stay paid. */
export async function joinAccounts(tx: Tx, fromId: string, intoId: string): Promise<void> {
  await replaceItem(tx, fromId, intoId);
  await tx.delete(openItems).where(eq(openItems.id, fromId));
  for (const table of [allocations, openItems])
    await tx.update(table).set({ partyId: intoId }).where(eq(table.partyId, fromId));
  await cacheBalance(tx, fromId);
  await cacheItems(tx, await readItems(tx, [intoId]));
  await allocateFreeMoney(tx, intoId);
}
