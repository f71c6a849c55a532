import { eq, sql } from 'drizzle-orm';
import type { Tx } from '@/data/db/database';
import { found } from '@/data/db/statements';
import { joinAccounts } from '@/data/money/ledger';
import { refreshSearch } from '@/data/sales/bill-search';
import { bills, customers, drafts, entries } from '@/data/schema';
import { withBlanksFilled } from '@/domain/parties/customer';
import { getCustomer, saveCustomer } from './customers';

/** Everything of `fromId`'s becomes `intoId`'s. No saved bill's print changes. */
export async function mergeCustomers(tx: Tx, fromId: string, intoId: string, now: number): Promise<void> {
  if (fromId === intoId) return;
  const from = found(await tx.select().from(customers).where(eq(customers.id, fromId)).get());
  const into = await getCustomer(tx, intoId);
  await tx.update(bills).set({ customerId: intoId }).where(eq(bills.customerId, fromId));
  await refreshSearch(tx, eq(bills.customerId, intoId));
  await tx.update(entries).set({ partyId: intoId }).where(eq(entries.partyId, fromId));
  await tx
    .update(drafts)
    .set({ draft: sql`json_set(${drafts.draft}, '$.customerId', ${intoId})` })
    .where(sql`${drafts.draft} ->> 'customerId' = ${fromId}`);

  await tx
    .update(customers)
    .set({
      opening: into.opening + from.opening,
      createdAt: sql`min(${customers.createdAt}, ${from.createdAt})`,
    })
    .where(eq(customers.id, intoId));
  await joinAccounts(tx, fromId, intoId);
  await tx.delete(customers).where(eq(customers.id, fromId));
  await saveCustomer(tx, withBlanksFilled(await getCustomer(tx, intoId), from), now);
}
