import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { insertRows } from '@/data/db/statements';
import { allocations, entries, settledDues } from '@/data/schema';
import { fillInOrder, sumOf } from '@/domain/base/amounts';
import { positionOf } from '@/domain/money/allocation';
import type { Entry } from '@/domain/money/entry';
import { isLive, type StoredEntry } from './entries';
import { cacheItems, readItems } from './items';
import { allocateFreeMoney, endsOf, listOldestDues, lowerAllocations, rebalance } from './ledger';

/** Sets a settlement against its party's oldest dues. Gives how much of it they had room for. */
export async function placeSettlement(
  tx: Tx,
  { id, partyId, amount }: Pick<Entry, 'id' | 'partyId' | 'amount'>,
): Promise<number> {
  const dues = partyId ? await listOldestDues(tx, partyId, amount) : [];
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

/**
 * Places a settlement afresh, as though it had been right from the start: so it comes before any money that was
 * noted after it. Gives how much of it the dues had room for.
 */
export async function replaceSettlement(
  tx: Tx,
  settlement: Pick<StoredEntry, 'id' | 'serial' | 'partyId' | 'amount'>,
): Promise<number> {
  const lifted = await listSettledItems(tx, settlement.id);
  await tx.delete(settledDues).where(eq(settledDues.entryId, settlement.id));
  // Not `rebalance`, which would let an advance take these dues before the settlement is back on them.
  const parties = await cacheItems(tx, await readItems(tx, lifted));
  const { partyId } = settlement;
  if (partyId) {
    const dues = await listOldestDues(tx, partyId, settlement.amount);
    const lacking = settlement.amount - sumOf(dues, (due) => due.amount);
    const isLater = sql`${allocations.fromId} <> ${partyId} and not exists (
      select 1 from entries where id = allocations.fromId and serial < ${settlement.serial})`;
    if (lacking > 0) await releaseNewest(tx, and(eq(allocations.partyId, partyId), isLater), lacking);
    parties.add(partyId);
  }
  const placed = await placeSettlement(tx, settlement);
  for (const party of parties) await allocateFreeMoney(tx, party);
  return placed;
}

/** Gives the settlements on these dues the room that other money took while an entry was wrong. */
export async function reinstateSettlements(tx: Tx, itemIds: (string | null)[]): Promise<void> {
  for (const item of await readItems(
    tx,
    itemIds.filter((id) => id !== null),
  )) {
    const lacking = item.settlements - positionOf(item).settled;
    if (lacking === 0 || item.received === 0) continue;
    await releaseNewest(tx, eq(allocations.toId, item.id), lacking);
    await allocateFreeMoney(tx, item.partyId!);
  }
}

/** Frees up to `paise` of these allocations. Call `allocateFreeMoney` afterwards. */
async function releaseNewest(tx: Tx, these: SQL | undefined, paise: number): Promise<void> {
  const newestFirst = await tx.select().from(allocations).where(these).orderBy(desc(allocations.serial));
  const lowered = fillInOrder(paise, newestFirst, (held) => held.amount).map(([held, less]) => ({
    ...held,
    amount: held.amount - less,
  }));
  await lowerAllocations(tx, lowered);
  await cacheItems(tx, await readItems(tx, endsOf(lowered)));
}

/** What the party's older settlements took off the same due. */
const takenBefore = sql<number>`(select total(due.amount) from settled_dues as due
  cross join entries as older on older.id = due.entryId
  where due.itemId = settled_dues.itemId and older.serial < entries.serial
    and +older.partyId = entries.partyId and older.voidedAt is null)`;

/**
 * What each settlement among `these` entries still takes off its party's balance, by its id. The newest on a bill
 * lapses first. Reads only the dues that they are on.
 */
export async function settlementsInForce(db: Db, these: SQL | undefined): Promise<Map<string, number>> {
  const { entryId, itemId, amount } = settledDues;
  const placed = await db
    .select({ entryId, itemId, amount, partyId: entries.partyId, takenBefore })
    .from(entries)
    .crossJoin(settledDues)
    .where(and(these, isLive, eq(entryId, entries.id)));
  const items = await readItems(db, [...new Set(placed.map((due) => due.itemId))]);
  const itemOf = new Map(items.map((item) => [item.id, item]));
  const inForce = new Map<string, number>();
  for (const due of placed) {
    const item = itemOf.get(due.itemId);
    if (item?.partyId !== due.partyId) continue;
    const share = Math.max(0, Math.min(due.amount, positionOf(item).settled - due.takenBefore));
    inForce.set(due.entryId, (inForce.get(due.entryId) ?? 0) + share);
  }
  return inForce;
}
