import { findBill, getEditLock } from '@/data/bills';
import type { Db } from '@/data/database';
import { findDraft, listDrafts } from '@/data/drafts';
import { found } from '@/data/statements';
import { newId } from '@/device/ids';
import type { Bill, Draft } from '@/domain/bill';
import type { Company } from '@/domain/company';
import { blankDraft, draftOf } from '@/domain/draft';

export interface EditorStart {
  draft: Draft;
  /** The draft as the owner last parked it, which Discard returns to. */
  parked: Draft | null;
  /** The saved bill that is being edited. */
  revising: Bill | null;
}

export function freshStart(company: Company): EditorStart {
  return { draft: blankDraft(newId(), company), parked: null, revising: null };
}

/** Without an id it is the bill that was being typed when the app last closed, or else a new one. */
export async function readStart(db: Db, company: Company, id: string | undefined): Promise<EditorStart> {
  if (!id) {
    const unfinished = (await listDrafts(db, company.id)).find(({ parked }) => !parked);
    return unfinished ? { draft: unfinished.draft, parked: null, revising: null } : freshStart(company);
  }
  const stored = await findDraft(db, id);
  const bill = await findBill(db, id);
  if (!bill)
    return { draft: found(stored).draft, parked: stored?.parked ? stored.draft : null, revising: null };
  const lock = await getEditLock(db, bill);
  if (lock) throw lock;
  return { draft: stored?.draft ?? draftOf(bill), parked: null, revising: bill };
}
