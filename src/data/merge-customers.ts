import { eq, sql } from 'drizzle-orm';
import { withBlanksFilled } from '@/domain/customer';
import { refreshSearch } from './bill-search';
import { getCustomer, saveCustomer } from './customers';
import type { Tx } from './database';
import { addToAccount, addToReceivables, rebalance } from './ledger';
import { bills, customers, drafts, payments } from './schema';
import { found } from './statements';

/** Everything of `fromId`'s becomes `intoId`'s. No saved bill's print changes. */
export async function mergeCustomers(tx: Tx, fromId: string, intoId: string, now: number): Promise<void> {
  if (fromId === intoId) return;
  const from = found(await tx.select().from(customers).where(eq(customers.id, fromId)).get());
  const into = await getCustomer(tx, intoId);
  await tx.update(bills).set({ customerId: intoId }).where(eq(bills.customerId, fromId));
  await refreshSearch(tx, eq(bills.customerId, intoId));
  await tx.update(payments).set({ customerId: intoId }).where(eq(payments.customerId, fromId));
  await tx
    .update(drafts)
    .set({ draft: sql`json_set(${drafts.draft}, '$.customerId', ${intoId})` })
    .where(sql`${drafts.draft} ->> 'customerId' = ${fromId}`);
  await tx.delete(customers).where(eq(customers.id, fromId));
  await addToReceivables(tx, from.companyId, -Math.max(from.balance, 0));

  await tx
    .update(customers)
    .set({
      opening: into.opening + from.opening,
      createdAt: sql`min(${customers.createdAt}, ${from.createdAt})`,
    })
    .where(eq(customers.id, intoId));
  await addToAccount(tx, intoId, from.account);
  await saveCustomer(tx, withBlanksFilled(await getCustomer(tx, intoId), from), now);
  await rebalance(tx, intoId);
}
