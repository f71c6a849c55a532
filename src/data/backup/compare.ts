// What the owner is shown before one set of data replaces another.
import { desc, eq } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { findDraft, nameOfDraft, type StoredDraft } from '@/data/sales/drafts';
import { bills, businesses, customers, drafts, products } from '@/data/schema';
import type { ChangeList } from '@/domain/backup/change';
import type { DataSummary } from '@/domain/backup/restore';
import { isBlank } from '@/domain/sales/draft';
import { listChangesMissingFrom } from './changes';

const DRAFTS_SHOWN = 3;

export async function summariseData(db: Db): Promise<DataSummary> {
  const names = await db.select({ name: businesses.name }).from(businesses).orderBy(businesses.createdAt);
  const isBill = eq(bills.kind, 'bill');
  const [latest = null] = await db
    .select({ number: bills.number, date: bills.date })
    .from(bills)
    .where(isBill)
    .orderBy(desc(bills.serial))
    .limit(1);
  return {
    businesses: names.map(({ name }) => name),
    bills: await db.$count(bills, isBill),
    products: await db.$count(products, eq(products.archived, false)),
    customers: await db.$count(customers, eq(customers.role, 'customer')),
    latest,
  };
}

/** The changes and the drafts in `books` that none of the `others` has. */
export async function listMissingFrom(others: Db[], books: Db): Promise<ChangeList> {
  const { count, newest } = await listChangesMissingFrom(others, books);
  const missing: ChangeList['newest'] = [];
  for (const stored of await books.select().from(drafts).orderBy(desc(drafts.updatedAt))) {
    const { draft, updatedAt } = stored;
    if (isBlank(draft) || (await isDraftIn(others, stored, books))) continue;
    missing.push({ act: 'draft', subject: nameOfDraft(draft), paise: null, at: updatedAt });
  }
  return { count: count + missing.length, newest: [...newest, ...missing.slice(0, DRAFTS_SHOWN)] };
}

/** Whether one of the `others` has the very same draft, or the bill that it went on to become. */
async function isDraftIn(others: Db[], { id, draft }: StoredDraft, books: Db): Promise<boolean> {
  const hasBill = async (db: Db) => (await db.$count(bills, eq(bills.id, id))) > 0;
  // An unfinished Edit has the id of its bill.
  const isNew = !(await hasBill(books));
  for (const other of others) {
    if (JSON.stringify((await findDraft(other, id))?.draft) === JSON.stringify(draft)) return true;
    if (isNew && (await hasBill(other))) return true;
  }
  return false;
}
