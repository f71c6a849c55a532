import { and, between, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { settlementsInForce } from '@/data/money/settlements';
import { customers, entries } from '@/data/schema';
import type { Period } from '@/domain/base/dates';

/** The period's settlements, newest first, each with what is still in force of it. */
export async function listSettled(db: Db, businessId: string, { from, to }: Period) {
  const { id, date, serial } = entries;
  const these = and(
    eq(entries.businessId, businessId),
    between(date, from, to),
    sql`${entries.method} = 'settlement'`,
  );
  const inForce = await settlementsInForce(db, these);
  const settlements = await db
    .select({ id, date, partyId: customers.id, name: customers.name, role: customers.role })
    .from(entries)
    .crossJoin(customers)
    .where(and(these, eq(customers.id, entries.partyId)))
    .orderBy(desc(date), desc(serial));
  return settlements
    .map((settlement) => ({ ...settlement, amount: inForce.get(settlement.id) ?? 0 }))
    .filter(({ amount }) => amount > 0);
}
