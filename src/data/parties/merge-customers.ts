import { eq, sql } from 'drizzle-orm';
import type { Tx } from '@/data/db/database';
import { found } from '@/data/db/statements';
import { joinAccounts } from '@/data/money/ledger';
import { refreshSearch } from '@/data/sales/bill-search';
import { repointDrafts } from '@/data/sales/drafts';
import { bills, customers } from '@/data/schema';
import { withBlanksFilled, type ContactDetail } from '@/domain/parties/customer';
import { replacedBetween } from '@/domain/parties/former-details';
import { checkPartyFits, findCustomerWithHistory, saveCustomer } from './customers';

/**
 * Everything of `fromId`'s becomes `intoId`'s. No saved bill's print changes. Where both have a phone, a GSTIN or an
 * address, that of `intoId` stays, unless it is among those `taken` from the other.
 */
export async function mergeCustomers(
  tx: Tx,
  fromId: string,
  intoId: string,
  now: number,
  taken: ContactDetail[] = [],
): Promise<void> {
  if (fromId === intoId) return;
  const from = found(await tx.select().from(customers).where(eq(customers.id, fromId)).get());
  const into = found(await findCustomerWithHistory(tx, intoId));
  await checkPartyFits(tx, intoId, from.businessId, from.role);
  const merged = { ...withBlanksFilled(into, from), opening: into.opening + from.opening };
  for (const field of taken) merged[field] = from[field];
  if (taken.includes('gstin')) merged.sez = from.sez;
  await tx.update(bills).set({ customerId: intoId }).where(eq(bills.customerId, fromId));
  await refreshSearch(tx, eq(bills.customerId, intoId));
  await repointDrafts(tx, fromId, intoId);

  await tx
    .update(customers)
    .set({
      opening: merged.opening,
      former: { ...from.former, ...into.former, ...replacedBetween(from, merged, now) },
      createdAt: sql`min(${customers.createdAt}, ${from.createdAt})`,
    })
    .where(eq(customers.id, intoId));
  await joinAccounts(tx, fromId, intoId);
  await tx.delete(customers).where(eq(customers.id, fromId));
  await saveCustomer(tx, merged, now);
}
