// Reading and storing entries. The commands that use these call `rebalance` afterwards.
import { and, desc, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { found, insertRows, param, prepared } from '@/data/db/statements';
import { bills, customers, entries, entryRevisions } from '@/data/schema';
import type { Act } from '@/domain/backup/change';
import {
  DIRECTIONS,
  entryKindOf,
  isOwnPurpose,
  type Entry,
  type OwnPurpose,
  type Purpose,
} from '@/domain/money/entry';
import { rulesOf } from '@/domain/sales/kinds';
import { countCash } from './cash-days';

export type StoredEntry = typeof entries.$inferSelect;

export const isLive = isNull(entries.voidedAt);

const byId = prepared((db) =>
  db
    .select()
    .from(entries)
    .where(eq(entries.id, param('id'))),
);

export const findEntry = (db: Db, id: string): Promise<StoredEntry | undefined> => byId(db).get({ id });

/** An entry, with the names that a list or a receipt shows for it. */
export type NamedEntry = StoredEntry & { partyName: string | null; billNumber: string | null };

export function selectNamedEntries(db: Db, these: SQL | undefined) {
  return db
    .select({ ...getTableColumns(entries), partyName: customers.name, billNumber: bills.number })
    .from(entries)
    .leftJoin(customers, eq(customers.id, entries.partyId))
    .leftJoin(bills, and(eq(entries.purpose, 'bill'), eq(bills.id, entries.billId)))
    .where(these);
}

export async function getEntry(db: Db, id: string): Promise<NamedEntry> {
  return found(await selectNamedEntries(db, eq(entries.id, id)).get());
}

export const onBill = (billId: string) => and(eq(entries.billId, billId), eq(entries.purpose, 'bill'));

/** The payments and refunds that were noted on the bill, oldest first. Voided ones too. */
export function listEntriesOn(db: Db, billId: string): Promise<NamedEntry[]> {
  return selectNamedEntries(db, onBill(billId)).orderBy(entries.serial);
}

/** Those that have not been voided, oldest first. */
export function listLiveEntries(db: Db, these: SQL | undefined): Promise<StoredEntry[]> {
  return db.select().from(entries).where(and(these, isLive)).orderBy(entries.serial);
}

/** Newest first. A customer who has since been merged or deleted has no name. */
export function listEntryRevisions(db: Db, entryId: string) {
  return db
    .select({ ...getTableColumns(entryRevisions), partyName: customers.name })
    .from(entryRevisions)
    .leftJoin(customers, eq(customers.id, sql`json_extract(${entryRevisions.entry}, '$.partyId')`))
    .where(eq(entryRevisions.entryId, entryId))
    .orderBy(desc(entryRevisions.serial));
}

type Optional = 'note' | 'category' | 'billId' | 'creditNoteId' | 'madeWithId';
export type NewEntry = Omit<Entry, Optional | 'purpose' | 'direction' | 'recordedAt' | 'voidedAt'> &
  Partial<Pick<Entry, Optional>> & {
    /** Without it, the entry is on its bill, or else on its party's account. */
    purpose?: OwnPurpose;
  };

const partyById = prepared((db) =>
  db
    .select({ name: customers.name, role: customers.role })
    .from(customers)
    .where(eq(customers.id, param('id'))),
);

const billById = prepared((db) =>
  db
    .select({ number: bills.number, kind: bills.kind })
    .from(bills)
    .where(eq(bills.id, param('id'))),
);

/** What the owner knows an entry by, and which way it moves money. */
async function subjectOf(
  db: Db,
  { partyId, billId, purpose, category = '' }: NewEntry | Omit<Entry, 'direction'>,
) {
  if (purpose && isOwnPurpose(purpose)) return { name: category, direction: DIRECTIONS[purpose] };
  if (partyId) {
    const { name, role } = found(await partyById(db).get({ id: partyId }));
    return { name, direction: DIRECTIONS[role] };
  }
  const bill = found(await billById(db).get({ id: billId }));
  return { name: bill.number, direction: DIRECTIONS[rulesOf(bill).role] };
}

const actOf = (entry: NewEntry): Act =>
  !entry.purpose ? entryKindOf(entry) : entry.purpose === 'expense' ? 'expense' : 'cash';

export async function addEntries(tx: Tx, added: NewEntry[], now: number): Promise<void> {
  for (const entry of added) {
    const { name, direction } = await subjectOf(tx, entry);
    tx.nameChange(actOf(entry), name, Math.abs(entry.amount));
    const { note = '', category = '' } = entry;
    const purpose: Purpose = entry.purpose ?? (entry.billId ? 'bill' : 'account');
    const row = { ...entry, note, category, purpose, direction, recordedAt: now, voidedAt: null };
    await insertRows(tx, entries, [row]);
    await countCash(tx, row, 1);
  }
}

/** The earlier version is kept. A change that changes nothing leaves no version. */
export async function reviseEntry(
  tx: Tx,
  { serial, ...before }: StoredEntry,
  changes: Partial<Entry>,
  now: number,
): Promise<void> {
  if (Object.entries(changes).every(([field, value]) => before[field as keyof Entry] === value)) return;
  if (!before.madeWithId)
    tx.nameChange(
      'entryCorrected',
      (await subjectOf(tx, before)).name,
      Math.abs(changes.amount ?? before.amount),
    );
  await tx.insert(entryRevisions).values({ entryId: before.id, replacedAt: now, entry: before });
  await tx.update(entries).set(changes).where(eq(entries.serial, serial));
  await countCash(tx, before, -1);
  await countCash(tx, { ...before, ...changes }, 1);
}
