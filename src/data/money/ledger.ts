// A command changes the facts, and then calls `rebalance` with the ids of what it has touched.
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { among, insertRows, ONE_PAGE, PAGE_SIZE, param, prepared } from '@/data/db/statements';
import { allocations, entries, openItems, settledDues } from '@/data/schema';
import { sumOf } from '@/domain/base/amounts';
import { allocate, release, type Allocation, type OpenItem } from '@/domain/money/allocation';
import { recountBalance } from './balances';
import { cacheItems, readItems } from './items';

const wanted = among(param('ids'));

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
const selectOpen = (db: Db, these: SQL) =>
  db
    .select({ id, date, serial, amount })
    .from(openItems)
    .where(and(eq(openItems.partyId, param('partyId')), these));

const isOwed = sql`${amount} > 0`;
const selectFreeMoney = prepared((db) => selectOpen(db, sql`${amount} < 0`));
const selectOpeningDue = prepared((db) => selectOpen(db, sql`${id} = ${param('partyId')} and ${isOwed}`));
const selectDuesAfter = prepared((db) =>
  selectOpen(
    db,
    sql`${isOwed} and ${serial} > 0 and (${date}, ${serial}) > (${param('date')}, ${param('serial')})`,
  )
    .orderBy(date, serial)
    .limit(ONE_PAGE),
);

/** Oldest first, and enough of them to take `paise` if there are. So a small payment does not read a long tab. */
export async function listOldestDues(db: Db, partyId: string, paise: number): Promise<OpenItem[]> {
  const dues = await selectOpeningDue(db).all({ partyId });
  let [after, rest] = [{ date: '', serial: 0 }, paise - sumOf(dues, (due) => due.amount)];
  while (rest > 0) {
    const page = await selectDuesAfter(db).all({ partyId, ...after });
    dues.push(...page);
    if (page.length < PAGE_SIZE) break;
    [after, rest] = [page.at(-1)!, rest - sumOf(page, (due) => due.amount)];
  }
  return dues;
}

export async function allocateFreeMoney(tx: Tx, partyId: string): Promise<void> {
  const free = await selectFreeMoney(tx).all({ partyId });
  const paise = -sumOf(free, (money) => money.amount);
  const made = paise > 0 ? allocate(partyId, [...free, ...(await listOldestDues(tx, partyId, paise))]) : [];
  if (made.length === 0) return;
  await insertRows(tx, allocations, made);
  await cacheItems(tx, await readItems(tx, endsOf(made)));
}

/** What was set against one item now stands against another, which takes its place. */
export async function replaceItem(tx: Tx, oldId: string, newId: string): Promise<void> {
  await tx.update(allocations).set({ fromId: newId }).where(eq(allocations.fromId, oldId));
  await tx.update(allocations).set({ toId: newId }).where(eq(allocations.toId, oldId));
  await tx.update(settledDues).set({ itemId: newId }).where(eq(settledDues.itemId, oldId));
}

/** For a merge, once the bills and the opening balance have moved. Nothing is released, so paid bills stay paid. */
export async function joinAccounts(tx: Tx, fromId: string, intoId: string): Promise<void> {
  await replaceItem(tx, fromId, intoId);
  await tx.delete(openItems).where(eq(openItems.id, fromId));
  for (const table of [entries, allocations, openItems])
    await tx.update(table).set({ partyId: intoId }).where(eq(table.partyId, fromId));
  for (const partyId of [fromId, intoId]) await recountBalance(tx, partyId);
  await cacheItems(tx, await readItems(tx, [intoId]));
  await allocateFreeMoney(tx, intoId);
}
