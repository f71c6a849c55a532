import { getBusiness } from '@/data/business/businesses';
import type { Db, Moment, Tx } from '@/data/db/database';
import { chargesGst } from '@/domain/business/business';
import type { Bill, Draft } from '@/domain/sales/bill';
import { duplicateOf } from '@/domain/sales/draft';
import { listRevisions } from './bills';
import { withKnownDetails } from './corrections';
import { deleteDraft, keepDraft, listDrafts } from './drafts';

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

/**
 * Keeps a draft like the bill, and gives its id. Saving one that is `replacing` the bill cancels that bill and takes
 * over its payments. The sale is the same sale, so it keeps its day.
 */
export async function beginDuplicate(
  tx: Tx,
  bill: Bill,
  { replacing }: { replacing: boolean },
  { now, newId }: Moment,
): Promise<string> {
  const begun = replacing && (await resumeDerivedDraft(tx, bill));
  if (begun) return begun;
  const copy = {
    ...(await draftLike(tx, bill, newId())),
    ...(replacing && { parentId: bill.id, date: bill.date }),
  };
  await keepDraft(tx, bill.businessId, copy, { parked: false, now });
  return copy.id;
}

export async function draftBillFor(db: Db, estimate: Bill, id: string): Promise<Draft> {
  return { ...(await draftLike(db, estimate, id)), kind: 'bill', parentId: estimate.id };
}
