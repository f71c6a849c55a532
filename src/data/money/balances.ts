// The cache of each party's balance, and of the sums to collect and to pay.
import { eq, sql } from 'drizzle-orm';
import type { Tx } from '@/data/db/database';
import { param, prepared } from '@/data/db/statements';
import { customers, receivables } from '@/data/schema';
import type { Day } from '@/domain/base/dates';

/** A party's figures as their open items give them. */
export const openBalance = sql<number>`(select total(amount) from open_items where partyId = customers.id)`;
/** Left to itself SQLite takes the other index, and reads every due. */
export const oldestDue = sql<Day | null>`(
  select min(date) from open_items indexed by open_dues_by_age where partyId = customers.id and amount > 0)`;

const changeBalance = prepared((db) =>
  db
    .update(customers)
    .set({ balance: sql`${customers.balance} + ${param('paise')}`, dueSince: oldestDue })
    .where(eq(customers.id, param('partyId')))
    .returning({ businessId: customers.businessId, role: customers.role, balance: customers.balance }),
);

const addToReceivables = prepared((db) =>
  db
    .insert(receivables)
    .values({ businessId: param('businessId'), role: param('role'), total: param('paise') })
    .onConflictDoUpdate({
      target: [receivables.businessId, receivables.role],
      set: { total: sql`${receivables.total} + excluded.total` },
    }),
);

/** For a party whose open items have changed by `paise` in all. Adding them up would cost more on a long tab. */
export async function addToBalance(tx: Tx, partyId: string, paise: number): Promise<void> {
  const { businessId, role, balance } = (await changeBalance(tx).get({ partyId, paise }))!;
  const owed = Math.max(balance, 0) - Math.max(balance - paise, 0);
  if (owed !== 0) await addToReceivables(tx).run({ businessId, role, paise: owed });
}

/** For a party whose open items have been moved in bulk. */
export async function recountBalance(tx: Tx, partyId: string): Promise<void> {
  const change = await tx
    .select({ paise: sql<number>`${openBalance} - balance` })
    .from(customers)
    .where(eq(customers.id, partyId))
    .get();
  await addToBalance(tx, partyId, change!.paise);
}
