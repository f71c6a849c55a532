import type { Db } from '@/data/db/database';
import { found } from '@/data/db/statements';
import { findBill, getEditLock, type SavedBill } from '@/data/sales/bills';
import { withCorrections } from '@/data/sales/corrections';
import { findDraft, listDrafts, type StoredDraft } from '@/data/sales/drafts';
import { newId } from '@/device/system/ids';
import type { Business } from '@/domain/business/business';
import { isLiveBill, type Bill, type Draft } from '@/domain/sales/bill';
import { blankDraft, draftOf, type OpenSheet } from '@/domain/sales/draft';

export interface EditorStart {
  draft: Draft;
  /** The draft as the owner last parked it, which Discard returns to. */
  parked: Draft | null;
  /** The saved bill that is being edited. */
  revising: SavedBill | null;
  /** The saved bill that saving this one cancels. */
  replacing: Bill | null;
  /** The sheet that held typing when the app closed. */
  openSheet: OpenSheet | null;
}

const plain = (draft: Draft): EditorStart => ({
  draft,
  parked: null,
  revising: null,
  replacing: null,
  openSheet: null,
});

export const freshStart = (business: Business): EditorStart => plain(blankDraft(newId(), business));

export async function startFrom(db: Db, stored: StoredDraft): Promise<EditorStart> {
  const draft = await withCorrections(db, stored.draft, stored.updatedAt);
  const parent = draft.parentId ? await findBill(db, draft.parentId) : undefined;
  const replacing = parent && isLiveBill(parent) ? parent : null;
  return { ...plain(draft), parked: stored.parked ? draft : null, replacing, openSheet: stored.openSheet };
}

/** Without an id it is the bill that was being typed when the app last closed, or else a new one. */
export async function readStart(db: Db, business: Business, id: string | undefined): Promise<EditorStart> {
  if (!id) {
    const unfinished = (await listDrafts(db, business.id)).find(({ parked }) => !parked);
    return unfinished ? startFrom(db, unfinished) : freshStart(business);
  }
  const stored = await findDraft(db, id);
  const bill = await findBill(db, id);
  if (!bill) return startFrom(db, found(stored));
  const lock = await getEditLock(db, bill);
  if (lock) throw lock;
  return { ...plain(stored?.draft ?? draftOf(bill)), revising: bill, openSheet: stored?.openSheet ?? null };
}
