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
  // What does not depend on another answer is asked together, since each statement is a trip to SQLite's thread.
  const [bill, derived, typed] = await Promise.all([
    findBill(db, id),
    listDerivedDocuments(db, id),
    findDraft(db, id),
  ]);
  if (bill) {
    const [payee, artwork, customer] = await Promise.all([
      getPayee(db, bill.businessId),
      getArtwork(db, bill.seller),
      bill.customerId && getCustomer(db, bill.customerId),
    ]);
    return {
      bill,
      payee,
      artwork,
      derived,
      isOrder: false,
      hasUnsavedEdit: typed !== undefined && !(await getEditLock(db, bill)),
      phone: customer ? phoneFor(bill, customer) : bill.customerPhone,
    };
  }
  const { draft: stored, businessId, updatedAt } = found(typed);
  const draft = await withCorrections(db, stored, updatedAt);
  const business = await getBusiness(db, businessId);
  return {
    bill: attempt(() => priceDraft(draft, business, Date.now())),
    payee: await getPayee(db, businessId),
    artwork: await getArtwork(db, business),
    derived: [],
    isOrder: draft.orderedOn !== undefined,
    hasUnsavedEdit: false,
    phone: '',
  };
}
