import { and, between, eq, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { isLive } from '@/data/money/entries';
import { readItems } from '@/data/money/items';
import { customers, entries, settledDues } from '@/data/schema';
import { sumOf } from '@/domain/base/amounts';
import type { Period } from '@/domain/base/dates';
import { groupsOf } from '@/domain/base/groups';
import { positionOf } from '@/domain/money/allocation';

/** What older settlements took off the same due. The newest lapses first, so they come before this one. */
const takenBefore = sql<number>`(select total(due.amount) from settled_dues as due
  cross join entries as older on older.id = due.entryId
  where due.itemId = settled_dues.itemId and older.serial < entries.serial
    and +older.partyId = entries.partyId and older.voidedAt is null)`;

/** The period's settlements, newest first, each with what is still in force of it. Reads only the dues that they are on. */
export async function listSettled(db: Db, businessId: string, { from, to }: Period) {
  const { id, date, serial } = entries;
  const placed = await db
    .select({
      settlement: { id, date, partyId: customers.id, name: customers.name, role: customers.role },
      itemId: settledDues.itemId,
      amount: settledDues.amount,
      takenBefore,
    })
    .from(entries)
    .crossJoin(customers)
    .crossJoin(settledDues)
    .where(
      and(
        eq(entries.businessId, businessId),
        between(date, from, to),
        sql`${entries.method} = 'settlement'`,
        isLive,
        eq(customers.id, entries.partyId),
        eq(settledDues.entryId, id),
      ),
    )
    .orderBy(sql`${date} desc, ${serial} desc`);
  const items = await readItems(db, [...new Set(placed.map(({ itemId }) => itemId))]);
  const itemOf = new Map(items.map((item) => [item.id, item]));

  function inForce(due: (typeof placed)[number]): number {
    const item = itemOf.get(due.itemId);
    if (item?.partyId !== due.settlement.partyId) return 0;
    return Math.max(0, Math.min(due.amount, positionOf(item).settled - due.takenBefore));
  }
  return groupsOf(placed, ({ settlement }) => settlement.id)
    .map((dues) => ({ ...dues[0].settlement, amount: sumOf(dues, inForce) }))
    .filter(({ amount }) => amount > 0);
}
