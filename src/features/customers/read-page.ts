import type { Db } from '@/data/db/database';
import { listUnmarked, readAccount } from '@/data/parties/accounts';
import { getCustomer } from '@/data/parties/customers';
import { listDatedDues } from '@/data/parties/due-dates';

export type CustomerPage = Awaited<ReturnType<typeof readCustomerPage>>;

export async function readCustomerPage(db: Db, id: string) {
  const customer = await getCustomer(db, id);
  return {
    customer,
    account: await readAccount(db, customer),
    unmarked: await listUnmarked(db, id),
    datedDues: await listDatedDues(db, id),
  };
}
