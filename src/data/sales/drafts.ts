import { and, desc, eq, notExists, or, sql } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { param, prepared, preparedByShape } from '@/data/db/statements';
import { bills, drafts } from '@/data/schema';
import type { Role } from '@/domain/parties/role';
import type { Draft } from '@/domain/sales/bill';
import type { OpenSheet } from '@/domain/sales/draft';
import { ofKinds } from './kind-sql';

export type StoredDraft = typeof drafts.$inferSelect;

export async function keepDraft(
  tx: Tx,
  businessId: string,
  draft: Draft,
  { parked, now, openSheet = null }: { parked: boolean; now: number; openSheet?: OpenSheet | null },
): Promise<void> {
  const set = { draft, parked, openSheet, updatedAt: now };
  await tx
    .insert(drafts)
    .values({ id: draft.id, businessId, ...set })
    .onConflictDoUpdate({ target: drafts.id, set });
}

/** "Save draft". Unlike typing, it is a change that a backup should have. */
export async function parkDraft(tx: Tx, businessId: string, draft: Draft, now: number): Promise<void> {
  await keepDraft(tx, businessId, draft, { parked: true, now });
  tx.nameChange('draft', nameOfDraft(draft));
}

/** "Delete draft", which is a change too. */
export async function deleteParkedDraft(tx: Tx, id: string): Promise<void> {
  const stored = await findDraft(tx, id);
  if (stored) tx.nameChange('draft', nameOfDraft(stored.draft));
  await deleteDraft(tx, id);
}

export const nameOfDraft = ({ customerName, lines }: Draft): string => customerName || (lines[0]?.name ?? '');

const byId = prepared((db) =>
  db
    .select()
    .from(drafts)
    .where(eq(drafts.id, param('id'))),
);

export const findDraft = (db: Db, id: string): Promise<StoredDraft | undefined> => byId(db).get({ id });

const isNewBill = (db: Db) =>
  notExists(db.select({ id: bills.id }).from(bills).where(eq(bills.id, drafts.id)));

/** Sales, or purchases. One never takes the place of the other. */
const withRole = (wanted: Role) => ofKinds(({ role }) => role === wanted, sql`(${drafts.draft} ->> 'kind')`);

const newestFirst = preparedByShape((db, role: Role) =>
  db
    .select()
    .from(drafts)
    .where(and(eq(drafts.businessId, param('businessId')), withRole(role), isNewBill(db)))
    .orderBy(desc(drafts.updatedAt)),
);

/** Newest first. The unsaved changes to a saved bill are left out: they return with its Edit. */
export function listDrafts(db: Db, businessId: string, role: Role = 'customer'): Promise<StoredDraft[]> {
  return newestFirst(db, role).all({ businessId });
}

const begunFrom = (sourceId: string) => sql`${drafts.draft} ->> 'parentId' = ${sourceId}`;

/** The drafts that would bill this estimate or replace this bill. */
export function listDraftsFrom(db: Db, sourceId: string): Promise<StoredDraft[]> {
  return db
    .select()
    .from(drafts)
    .where(and(begunFrom(sourceId), isNewBill(db)));
}

export async function deleteDraftsFrom(tx: Tx, sourceId: string): Promise<void> {
  await tx.delete(drafts).where(and(begunFrom(sourceId), isNewBill(tx)));
}

/** Gives one customer's drafts to another, or to nobody. With `billId`, only those that edit or replace that bill. */
export async function repointDrafts(
  tx: Tx,
  fromId: string | null,
  toId: string | null,
  billId?: string,
): Promise<void> {
  const ofBill = billId ? or(eq(drafts.id, billId), and(begunFrom(billId), isNewBill(tx))) : undefined;
  // A draft that names a buyer without an id is for someone else: a new customer.
  const theirs = fromId
    ? sql`${drafts.draft} ->> 'customerId' = ${fromId}`
    : sql`${drafts.draft} ->> 'customerId' is null and ${drafts.draft} ->> 'customerName' = ''`;
  await tx
    .update(drafts)
    .set({ draft: sql`json_set(${drafts.draft}, '$.customerId', ${toId})` })
    .where(and(theirs, ofBill));
}

/** Turns each bill that was being typed into a saved draft. Other tables keep theirs. False if there was none. */
export async function parkUnfinished(tx: Tx): Promise<boolean> {
  const wasOpen = sql`(ifnull(${drafts.draft} ->> 'table', 0) = 0
    or ${drafts.updatedAt} = (select max(updatedAt) from ${drafts} where not parked))`;
  const parked = await tx
    .update(drafts)
    .set({ parked: true })
    .where(and(eq(drafts.parked, false), isNewBill(tx), wasOpen))
    .returning({ id: drafts.id });
  if (parked.length > 0) tx.nameChange('draft');
  return parked.length > 0;
}

/** Drafts begun before the business charged GST never showed this switch, so they take the business's answer. */
export async function setDraftsInclusive(tx: Tx, businessId: string, inclusive: boolean): Promise<void> {
  await tx
    .update(drafts)
    .set({ draft: sql`json_set(${drafts.draft}, '$.gstInclusive', json(${String(inclusive)}))` })
    .where(and(eq(drafts.businessId, businessId), withRole('customer')));
}

const remove = prepared((db) => db.delete(drafts).where(eq(drafts.id, param('id'))));

export async function deleteDraft(tx: Tx, id: string): Promise<void> {
  await remove(tx).run({ id });
}
