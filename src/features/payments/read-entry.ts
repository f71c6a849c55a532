import { readCategories } from '@/data/cash-book/expenses';
import type { Db } from '@/data/db/database';
import { getEntry, listEntriesOn, listEntryRevisions } from '@/data/money/entries';
import { getCustomer } from '@/data/parties/customers';
import { getBill } from '@/data/sales/bills';
import { restOfSplit } from '@/domain/money/bill-money';

export type EntryPage = Awaited<ReturnType<typeof readEntry>>;

export async function readEntry(db: Db, id: string) {
  const entry = await getEntry(db, id);
  return {
    entry,
    /** The bill that it was noted on, even if it has since gone to another customer's account. */
    bill: entry.billId ? await getBill(db, entry.billId) : null,
    customer: entry.partyId ? await getCustomer(db, entry.partyId) : null,
    restOfSplit: entry.billId ? restOfSplit(entry, await listEntriesOn(db, entry.billId)) : [],
    /** For an expense, those to choose from. */
    categories: entry.purpose === 'expense' ? (await readCategories(db, entry.businessId)).offered : null,
    versions: await listEntryRevisions(db, id),
  };
}
