// Drafts that start as a copy of a saved document: a duplicate, a replacement, or an estimate's bill.
import { getBusiness } from '@/data/business/businesses';
import type { Db, Moment, Tx } from '@/data/db/database';
import { AppError } from '@/domain/base/errors';
import { chargesGst } from '@/domain/business/business';
import type { Bill, Draft } from '@/domain/sales/bill';
import { nothingToRemember } from '@/domain/sales/detail-changes';
import { duplicateOf, sameDraft } from '@/domain/sales/draft';
import { isWithSupplier, rulesOf } from '@/domain/sales/kinds';
import { withoutSerials } from '@/domain/sales/serials';
import { getBill, listDerivedDocuments } from './bills';
import { withCorrections } from './corrections';
import { deleteDraft, keepDraft, listDraftsFrom } from './drafts';

/** A new draft like the bill. If that was made without GST, the business's present setting says whether prices include it. */
export async function draftLike(db: Db, bill: Bill, id: string): Promise<Draft> {
  const copy = await withCorrections(db, duplicateOf(bill, id), bill.issuedAt);
  const { gstInclusiveDefault } = await getBusiness(db, bill.businessId);
  return {
    ...copy,
    gstInclusive: chargesGst(bill.seller) || isWithSupplier(bill) ? copy.gstInclusive : gstInclusiveDefault,
    remember: nothingToRemember(copy),
  };
}

/** The draft that bills an estimate or replaces a bill. A replacement is the same sale, so it keeps the day. */
export async function draftBillFor(db: Db, source: Bill, id: string): Promise<Draft> {
  return {
    ...(await draftLike(db, source, id)),
    kind: rulesOf(source).becomesBill ? 'bill' : source.kind,
    parentId: source.id,
    parentRevision: source.revision,
    date: rulesOf(source).becomesBill ? null : source.date,
  };
}

/** A piece is sold once, so its serial number stays behind, like a supplier's number, unless its bill was cancelled. */
async function draftOfAnotherSale(db: Db, bill: Bill, id: string): Promise<Draft> {
  const copy = await draftLike(db, bill, id);
  if (bill.status === 'cancelled') return copy;
  const lines = copy.lines.map((line) => ({ ...line, note: withoutSerials(line.note) }));
  return { ...copy, lines, supplierNumber: undefined, supplierTotal: undefined };
}

const isCurrent = ({ parentRevision }: Draft, source: Bill) =>
  (parentRevision ?? source.revision) === source.revision;

/** The id of the draft that was begun from this document, since a second such draft could become a second bill. */
export async function resumeDerivedDraft(tx: Tx, { id }: Bill): Promise<string | null> {
  const source = await getBill(tx, id);
  for (const { draft } of await listDraftsFrom(tx, id)) {
    if (isCurrent(draft, source)) return draft.id;
    await deleteDraft(tx, draft.id);
  }
  return null;
}

/** Keeps a draft like the bill, and gives its id. Saving one that is `replacing` the bill cancels that bill. */
export async function beginDuplicate(
  tx: Tx,
  bill: Bill,
  { replacing }: { replacing: boolean },
  { now, newId }: Moment,
): Promise<string> {
  const begun = replacing && (await resumeDerivedDraft(tx, bill));
  if (begun) return begun;
  const copy = await (replacing ? draftBillFor : draftOfAnotherSale)(tx, bill, newId());
  await keepDraft(tx, bill.businessId, copy, { parked: false, now });
  return copy.id;
}

/** Whether a draft that was begun from the document has changes of its own, which an edit would drop. */
export async function hasChangedDraft(db: Db, source: Bill): Promise<boolean> {
  for (const { draft, updatedAt } of await listDraftsFrom(db, source.id)) {
    const own = await withCorrections(db, draft, updatedAt);
    if (!sameDraft(own, await draftBillFor(db, source, draft.id))) return true;
  }
  return false;
}

/** After an edit, a draft that was begun from the document starts again from its new version. */
export async function restartDraftsFrom(tx: Tx, id: string, now: number): Promise<void> {
  for (const { draft, businessId, parked } of await listDraftsFrom(tx, id)) {
    const fresh = await draftBillFor(tx, await getBill(tx, id), draft.id);
    await keepDraft(tx, businessId, fresh, { parked, now });
  }
}

/** Correcting codes or a GSTIN moves no amount, so a draft takes the correction and keeps the rest of its changes. */
export async function correctDraftsFrom(tx: Tx, before: Bill, after: Bill): Promise<void> {
  for (const { draft, businessId, parked, updatedAt } of await listDraftsFrom(tx, before.id)) {
    if (!isCurrent(draft, before)) continue;
    const lines = draft.lines.map((line) => {
      const position = before.lines.findIndex(({ name, hsn }) => name === line.name && hsn === line.hsn);
      return { ...line, hsn: after.lines[position]?.hsn ?? line.hsn };
    });
    const { customerGstin } = draft.customerGstin === before.customerGstin ? after : draft;
    const corrected = { ...draft, lines, customerGstin, parentRevision: before.revision + 1 };
    await keepDraft(tx, businessId, corrected, { parked, now: updatedAt });
  }
}

/** Refuses a draft whose source has been edited, cancelled or billed since the draft was begun. */
export async function checkSourceStands(db: Db, draft: Draft, source: Bill): Promise<void> {
  const billed = rulesOf(source).becomesBill && (await listDerivedDocuments(db, source.id)).length > 0;
  if (billed || source.status !== 'final' || !isCurrent(draft, source))
    throw new AppError('draftOutdated', { params: { number: source.number ?? '' } });
}
