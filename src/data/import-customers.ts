import { eq } from 'drizzle-orm';
import type { CustomerDetails } from '@/domain/customer';
import { planCustomers, type Change, type ListedCustomer } from '@/domain/list-import';
import type { Task } from '@/domain/long-work';
import { saveCustomer } from './customers';
import type { Db, Moment, Tx } from './database';
import { customers } from './schema';

export async function previewCustomers(
  db: Db,
  companyId: string,
  listed: readonly ListedCustomer[],
): Promise<Change<CustomerDetails>[]> {
  const known = await db
    .select()
    .from(customers)
    .where(eq(customers.companyId, companyId))
    .orderBy(customers.id);
  return planCustomers(listed, known);
}

/** Works the changes out afresh, so that running it twice adds nothing. Gives how many there were. */
export async function importCustomers(
  tx: Tx,
  companyId: string,
  listed: readonly ListedCustomer[],
  { now, newId }: Moment,
  task: Task,
): Promise<number> {
  const changes = await previewCustomers(tx, companyId, listed);
  for (const [index, { before, after }] of changes.entries()) {
    await task.progress(index / changes.length);
    await saveCustomer(tx, { ...after, id: before?.id ?? newId(), companyId }, now);
  }
  return changes.length;
}
