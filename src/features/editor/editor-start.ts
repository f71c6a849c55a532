import type { Db } from '@/data/db/database';
import { found } from '@/data/db/statements';
import { findBill, getEditLock, type SavedBill } from '@/data/sales/bills';
import { withCorrections } from '@/data/sales/corrections';
import { findDraft, listDrafts, type StoredDraft } from '@/data/sales/drafts';
import { newId } from '@/device/system/ids';
import type { Business } from '@/domain/business/business';
import { isLiveBill, type Bill, type Draft } from '@/domain/sales/bill';
import { blankDraft, draftOf, isBlank, type OpenSheet } from '@/domain/sales/draft';
import { rulesOf, type Kind } from '@/domain/sales/kinds';
import { tableOf, TAKEAWAY } from '@/domain/sales/tables';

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

export const freshStart = (business: Business, table = TAKEAWAY, kind: Kind = 'bill'): EditorStart =>
  plain({ ...blankDraft(newId(), business, kind), ...(table !== TAKEAWAY && { table }) });

export async function startFrom(db: Db, stored: StoredDraft): Promise<EditorStart> {
  const corrected = await withCorrections(db, stored.draft, stored.updatedAt);
  // A saved draft holds no table, since other guests may be sitting there by now.
  const draft = stored.parked ? { ...corrected, table: undefined } : corrected;
  const parent = draft.parentId ? await findBill(db, draft.parentId) : undefined;
  const replacing = parent && isLiveBill(parent) ? parent : null;
  return { ...plain(draft), parked: stored.parked ? draft : null, replacing, openSheet: stored.openSheet };
}

/** The unfinished bills, by table. */
export type RunningBills = ReadonlyMap<number, EditorStart>;

/** Without an id, `first` is the takeaway bill or the purchase that was being typed when the app last closed, or else a new one. */
export async function readStart(db: Db, business: Business, id: string | undefined, kind: Kind) {
  const named = id ? await readById(db, id) : null;
  const { role } = rulesOf(named?.draft ?? { kind });
  const unfinished = new Map<number, EditorStart>();
  for (const stored of await listDrafts(db, business.id, role)) {
    const table = tableOf(stored.draft);
    if (!stored.parked && !unfinished.has(table)) unfinished.set(table, await startFrom(db, stored));
  }
  const first = named ?? unfinished.get(TAKEAWAY) ?? freshStart(business, TAKEAWAY, kind);
  const running: RunningBills = new Map([...unfinished].filter(([, { draft }]) => !isBlank(draft)));
  return { first, running };
}

async function readById(db: Db, id: string): Promise<EditorStart> {
  const stored = await findDraft(db, id);
  const bill = await findBill(db, id);
  if (!bill) return startFrom(db, found(stored));
  const lock = await getEditLock(db, bill);
  if (lock) throw lock;
  return { ...plain(stored?.draft ?? draftOf(bill)), revising: bill, openSheet: stored?.openSheet ?? null };
}
