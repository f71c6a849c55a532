// What the screens read about entries, beside the lists of a day and of a customer.
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { allocations, entries, settledDues } from '@/data/schema';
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
