import type { Db } from '@/data/db/database';
import { listUnmarked } from '@/data/parties/accounts';
import { getCustomer } from '@/data/parties/customers';
import { listDatedDues } from '@/data/parties/due-dates';
import { findUsualOrder } from '@/data/regulars/usual-order';

export type CustomerPage = Awaited<ReturnType<typeof readCustomerPage>>;

export async function readCustomerPage(db: Db, id: string) {
  const customer = await getCustomer(db, id);
  return {
    customer,
    unmarked: await listUnmarked(db, id),
    usual: customer.role === 'customer' ? await findUsualOrder(db, customer) : null,
    datedDues: await listDatedDues(db, id),
  };
}
