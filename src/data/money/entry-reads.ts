// What the screens read about entries, beside the lists of a day and of a customer.
import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { allocations, customers, entries, entryRevisions, settledDues } from '@/data/schema';
import { listLiveEntries, onBill, selectNamedEntries, type NamedEntry } from './entries';

/**
 * Every entry that bears on a document, oldest first, voided ones too. For a bill: its own payments and refunds, and the
 * payments and settlements on its customer's account that were set against it. For a credit note: its refund.
 */
export function listEntriesFor(db: Db, id: string): Promise<NamedEntry[]> {
  const paidFrom = db.select({ id: allocations.fromId }).from(allocations).where(eq(allocations.toId, id));
  const settledBy = db
    .select({ id: settledDues.entryId })
    .from(settledDues)
    .where(eq(settledDues.itemId, id));
  return selectNamedEntries(
    db,
    or(
      onBill(id),
      eq(entries.creditNoteId, id),
      inArray(entries.id, paidFrom),
      inArray(entries.id, settledBy),
    ),
  ).orderBy(sql`+${entries.serial}`);
}

export const listRefundsOn = (db: Db, billId: string) =>
  listLiveEntries(db, and(onBill(billId), sql`+${entries.amount} < 0`));

/** Newest first. A customer who has since been merged or deleted has no name. */
export function listEarlierVersions(db: Db, entryId: string) {
  const { serial, replacedAt, entry } = entryRevisions;
  return db
    .select({ serial, replacedAt, entry, partyName: customers.name })
    .from(entryRevisions)
    .leftJoin(customers, eq(customers.id, sql`json_extract(${entry}, '$.partyId')`))
    .where(eq(entryRevisions.entryId, entryId))
    .orderBy(desc(serial));
}
