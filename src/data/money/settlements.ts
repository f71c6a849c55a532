import { and, eq, sql } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { insertRows } from '@/data/db/statements';
import { entries, settledDues } from '@/data/schema';
import { fillInOrder, sumOf } from '@/domain/base/amounts';
import { groupsOf } from '@/domain/base/groups';
import { positionOf } from '@/domain/money/allocation';
import type { Entry } from '@/domain/money/entry';
import { isLive } from './entries';
import { readItems } from './items';
import { listDues, rebalance } from './ledger';

/** Sets a settlement against its party's oldest dues. Gives how much of it they had room for. */
export async function placeSettlement(
  tx: Tx,
  { id, partyId, amount }: Pick<Entry, 'id' | 'partyId' | 'amount'>,
): Promise<number> {
  const dues = partyId ? await listDues(tx, partyId) : [];
  const placed = fillInOrder(amount, dues, (due) => due.amount).map(([due, share]) => ({
    entryId: id,
    itemId: due.id,
    amount: share,
  }));
  await insertRows(tx, settledDues, placed);
  await rebalance(
    tx,
    placed.map(({ itemId }) => itemId),
  );
  return sumOf(placed, (due) => due.amount);
}

/** The ids of the dues that it was set against. */
export async function listSettledItems(db: Db, entryId: string): Promise<string[]> {
  return (await db.select().from(settledDues).where(eq(settledDues.entryId, entryId))).map(
    ({ itemId }) => itemId,
  );
}

/** Takes it off its dues, and gives their ids. */
export async function liftSettlement(tx: Tx, entryId: string): Promise<string[]> {
  const itemIds = await listSettledItems(tx, entryId);
  await tx.delete(settledDues).where(eq(settledDues.entryId, entryId));
  return itemIds;
}

/** What each of a party's settlements still takes off their balance, by its id. The newest on a bill lapses first. */
export async function settlementsInForce(db: Db, partyId: string): Promise<Map<string, number>> {
  const placed = await db
    .select({ entryId: entries.id, itemId: settledDues.itemId, amount: settledDues.amount })
    .from(entries)
    .innerJoin(settledDues, eq(settledDues.entryId, entries.id))
    .where(and(eq(entries.partyId, partyId), eq(entries.purpose, 'account'), isLive))
    .orderBy(sql`+${entries.serial}`);
  const byItem = new Map(groupsOf(placed, (due) => due.itemId).map((group) => [group[0].itemId, group]));
  const inForce = new Map<string, number>();
  for (const item of await readItems(db, [...byItem.keys()])) {
    if (item.partyId !== partyId) continue;
    for (const [{ entryId }, share] of fillInOrder(
      positionOf(item).settled,
      byItem.get(item.id)!,
      (due) => due.amount,
    ))
      inForce.set(entryId, (inForce.get(entryId) ?? 0) + share);
  }
  return inForce;
}
