// Reading and storing entries. The commands that use these call `rebalance` afterwards.
import { and, desc, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { found, insertRows, param, prepared } from '@/data/db/statements';
import { bills, customers, entries, entryRevisions } from '@/data/schema';
import { entryKindOf, type Entry } from '@/domain/money/entry';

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

type Optional = 'note' | 'billId' | 'creditNoteId' | 'madeWithId';
export type NewEntry = Omit<Entry, Optional | 'purpose' | 'recordedAt' | 'voidedAt'> &
  Partial<Pick<Entry, Optional>>;

/** What the owner knows an entry by: its party's name, or else its bill's number. */
async function subjectOf(db: Db, { partyId, billId }: Pick<NewEntry, 'partyId' | 'billId'>): Promise<string> {
  const named = partyId
    ? await db.select({ name: customers.name }).from(customers).where(eq(customers.id, partyId)).get()
    : billId
      ? await db.select({ name: bills.number }).from(bills).where(eq(bills.id, billId)).get()
      : null;
  return named?.name ?? '';
}

export async function addEntries(tx: Tx, added: NewEntry[], now: number): Promise<void> {
  for (const entry of added)
    tx.nameChange(entryKindOf(entry), await subjectOf(tx, entry), Math.abs(entry.amount));
  return insertRows(
    tx,
    entries,
    added.map((entry) => ({
      ...entry,
      note: entry.note ?? '',
      purpose: entry.billId ? ('bill' as const) : ('account' as const),
      recordedAt: now,
    })),
  );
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
    tx.nameChange('entryCorrected', await subjectOf(tx, before), Math.abs(changes.amount ?? before.amount));
  await tx.insert(entryRevisions).values({ entryId: before.id, replacedAt: now, entry: before });
  await tx.update(entries).set(changes).where(eq(entries.serial, serial));
}
