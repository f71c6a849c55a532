import { getBusiness } from '@/data/business/businesses';
import type { Db, Tx } from '@/data/db/database';
import { chargesGst } from '@/domain/business/business';
import type { Bill, Draft } from '@/domain/sales/bill';
import { duplicateOf } from '@/domain/sales/draft';
import { listRevisions } from './bills';
import { withKnownDetails } from './corrections';
import { deleteDraft, listDrafts } from './drafts';

/**
 * The id of the draft that was begun to bill this estimate or to replace this bill, since a second such
 * draft could be saved as a second bill. One from before the latest edit is out of date, and is dropped.
 */
export async function resumeDerivedDraft(tx: Tx, { id, businessId }: Bill): Promise<string | null> {
  const begun = (await listDrafts(tx, businessId)).find(({ draft }) => draft.parentId === id);
  if (!begun) return null;
  const [edit] = await listRevisions(tx, id);
  if (!edit || edit.replacedAt <= begun.updatedAt) return begun.id;
  await deleteDraft(tx, begun.id);
  return null;
}

/** A new draft like the bill. One made without GST says nothing of it, so the shop's present ways fill that in. */
export async function draftLike(db: Db, bill: Bill, id: string): Promise<Draft> {
  const copy = duplicateOf(bill, id);
  const { gstInclusiveDefault } = await getBusiness(db, bill.businessId);
  return {
    ...copy,
    gstInclusive: chargesGst(bill.seller) ? copy.gstInclusive : gstInclusiveDefault,
    lines: await withKnownDetails(db, copy.lines),
  };
}

export async function draftBillFor(db: Db, estimate: Bill, id: string): Promise<Draft> {
  return { ...(await draftLike(db, estimate, id)), kind: 'bill', parentId: estimate.id };
}
