import { and, desc, eq, notExists, sql } from 'drizzle-orm';
import type { Draft } from '@/domain/bill';
import type { Db, Tx } from './database';
import { bills, drafts } from './schema';
import { param, prepared } from './statements';

export type StoredDraft = typeof drafts.$inferSelect;

export async function keepDraft(
  tx: Tx,
  companyId: string,
  draft: Draft,
  { parked, now }: { parked: boolean; now: number },
): Promise<void> {
  const set = { draft, parked, updatedAt: now };
  await tx
    .insert(drafts)
    .values({ id: draft.id, companyId, ...set })
    .onConflictDoUpdate({ target: drafts.id, set });
}

export function findDraft(db: Db, id: string): Promise<StoredDraft | undefined> {
  return db.select().from(drafts).where(eq(drafts.id, id)).get();
}

const isNewBill = (db: Db) =>
  notExists(db.select({ id: bills.id }).from(bills).where(eq(bills.id, drafts.id)));

/** Newest first. The unsaved changes to a saved bill are left out: they return with its Edit. */
export function listDrafts(db: Db, companyId: string): Promise<StoredDraft[]> {
  return db
    .select()
    .from(drafts)
    .where(and(eq(drafts.companyId, companyId), isNewBill(db)))
    .orderBy(desc(drafts.updatedAt));
}

/** Turns each bill that was being typed into a saved draft. False if there was none. */
export async function parkUnfinished(tx: Tx): Promise<boolean> {
  const parked = await tx
    .update(drafts)
    .set({ parked: true })
    .where(and(eq(drafts.parked, false), isNewBill(tx)))
    .returning({ id: drafts.id });
  return parked.length > 0;
}

/** For drafts begun before the company charged GST, on which the owner had no say in this. */
export async function setDraftsInclusive(tx: Tx, companyId: string, inclusive: boolean): Promise<void> {
  await tx
    .update(drafts)
    .set({ draft: sql`json_set(${drafts.draft}, '$.gstInclusive', json(${String(inclusive)}))` })
    .where(eq(drafts.companyId, companyId));
}

const remove = prepared((db) => db.delete(drafts).where(eq(drafts.id, param('id'))));

export async function deleteDraft(tx: Tx, id: string): Promise<void> {
  await remove(tx).run({ id });
}
