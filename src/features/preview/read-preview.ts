import { getArtwork, getBusiness, getPayee } from '@/data/business/businesses';
import type { Db } from '@/data/db/database';
import { found } from '@/data/db/statements';
import { getCustomer } from '@/data/parties/customers';
import { findBill, getEditLock, listDerivedDocuments } from '@/data/sales/bills';
import { withCorrections } from '@/data/sales/corrections';
import { findDraft } from '@/data/sales/drafts';
import { attempt } from '@/domain/base/errors';
import { phoneFor } from '@/domain/parties/customer';
import { priceDraft } from '@/domain/sales/draft';

/** A saved bill with what can be done to it, or else a draft as it would be saved now. */
export async function readPreview(db: Db, id: string) {
  const bill = await findBill(db, id);
  if (bill)
    return {
      bill,
      payee: await getPayee(db, bill.businessId),
      artwork: await getArtwork(db, bill.seller),
      lock: await getEditLock(db, bill),
      derived: await listDerivedDocuments(db, id),
      isOrder: false,
      hasUnsavedEdit: (await findDraft(db, id)) !== undefined,
      phone: bill.customerId ? phoneFor(bill, await getCustomer(db, bill.customerId)) : bill.customerPhone,
    };
  const { draft: stored, businessId, updatedAt } = found(await findDraft(db, id));
  const draft = await withCorrections(db, stored, updatedAt);
  const business = await getBusiness(db, businessId);
  return {
    bill: attempt(() => priceDraft(draft, business, Date.now())),
    payee: await getPayee(db, businessId),
    artwork: await getArtwork(db, business),
    lock: null,
    derived: [],
    isOrder: draft.orderedOn !== undefined,
    hasUnsavedEdit: false,
    phone: '',
  };
}
