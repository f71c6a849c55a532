import { eq } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { repointDrafts } from '@/data/sales/drafts';
import { bills, customers, entries } from '@/data/schema';
import { AppError } from '@/domain/base/errors';
import { getCustomer } from './customers';

/** They have no opening balance, no document and no entry, not even a cancelled or voided one. */
export async function isUnused(db: Db, id: string): Promise<boolean> {
  return (
    (await getCustomer(db, id)).opening === 0 &&
    !(await db.select({ id: bills.id }).from(bills).where(eq(bills.customerId, id)).limit(1).get()) &&
    !(await db.select({ id: entries.id }).from(entries).where(eq(entries.partyId, id)).limit(1).get())
  );
}

/** A draft for them keeps what was typed on it, and finds its customer by name when it is saved. */
export async function deleteCustomer(tx: Tx, id: string): Promise<void> {
  if (!(await isUnused(tx, id))) throw new AppError('customerInUse');
  await repointDrafts(tx, id, null);
  await tx.delete(customers).where(eq(customers.id, id));
}
