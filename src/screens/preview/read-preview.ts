import { findBill, getEditLock, listSequels } from '@/data/bills';
import { getArtwork, getCompany, getPayee } from '@/data/companies';
import { getCustomer } from '@/data/customers';
import type { Db } from '@/data/database';
import { findDraft } from '@/data/drafts';
import { found } from '@/data/statements';
import { phoneFor } from '@/domain/customer';
import { priceDraft } from '@/domain/draft';
import { attempt } from '@/domain/errors';

/** A saved bill with what can be done to it, or else a draft as it would be saved now. */
export async function readPreview(db: Db, id: string) {
  const bill = await findBill(db, id);
  if (bill)
    return {
      bill,
      payee: await getPayee(db, bill.companyId),
      artwork: await getArtwork(db, bill.seller),
      lock: await getEditLock(db, bill),
      sequels: await listSequels(db, id),
      phone: bill.customerId ? phoneFor(bill, await getCustomer(db, bill.customerId)) : bill.customerPhone,
    };
  const { draft, companyId } = found(await findDraft(db, id));
  const company = await getCompany(db, companyId);
  return {
    bill: attempt(() => priceDraft(draft, company, Date.now())),
    payee: await getPayee(db, companyId),
    artwork: await getArtwork(db, company),
    lock: null,
    sequels: [],
    phone: '',
  };
}
