import type { Bill } from '@/domain/bill';
import { listRevisions } from './bills';
import type { Tx } from './database';
import { deleteDraft, listDrafts } from './drafts';

/**
 * The id of the draft that was begun to bill this estimate or to replace this bill, since a second such
 * draft could be saved as a second bill. One from before the latest edit is out of date, and is dropped.
 */
export async function resumeSequelDraft(tx: Tx, { id, companyId }: Bill): Promise<string | null> {
  const begun = (await listDrafts(tx, companyId)).find(({ draft }) => draft.parentId === id);
  if (!begun) return null;
  const [edit] = await listRevisions(tx, id);
  if (!edit || edit.replacedAt <= begun.updatedAt) return begun.id;
  await deleteDraft(tx, begun.id);
  return null;
}
