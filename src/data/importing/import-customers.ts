import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { saveCustomer } from '@/data/parties/customers';
import { customers } from '@/data/schema';
import { partOf, type Task } from '@/domain/base/long-work';
import type { ListedCustomer } from '@/domain/importing/listed';
import type { Plan } from '@/domain/importing/matching';
import { planCustomers } from '@/domain/importing/plan-customers';
import type { CustomerDetails } from '@/domain/parties/customer';
import { BATCH, readInPieces, rowid } from './in-pieces';

export async function previewCustomers(
  db: Db,
  businessId: string,
  listed: readonly ListedCustomer[],
  task: Task,
): Promise<Plan<CustomerDetails>> {
  const known = await readInPieces([customers.businessId, businessId], task, (where) =>
    db
      .select({ ...getTableColumns(customers), rowid })
      .from(customers)
      .where(and(where, eq(customers.role, 'customer')))
      .orderBy(rowid)
      .limit(BATCH),
  );
  return planCustomers(listed, known, task);
}

/**
 * Compares the list with the stored customers again, so importing twice adds nothing. Returns the number of
 * changes.
 */
export async function importCustomers(
  tx: Tx,
  businessId: string,
  listed: readonly ListedCustomer[],
  { now, newId }: Moment,
  task: Task,
): Promise<number> {
  const { changes } = await previewCustomers(tx, businessId, listed, partOf(task, 0, 0.1));
  for (const [index, { before, after }] of changes.entries()) {
    await task.progress(0.1 + (0.9 * index) / changes.length);
    await saveCustomer(tx, { ...after, id: before?.id ?? newId(), businessId }, now);
  }
  return changes.length;
}
