import { and, between, count, desc, eq, inArray, max, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import type { Page } from '@/data/db/statements';
import { isLive, type NamedEntry } from '@/data/money/entries';
import { pageOfEntries, type TakingCursor } from '@/data/money/takings';
import { entries } from '@/data/schema';
import { sumOf } from '@/domain/base/amounts';
import type { Period } from '@/domain/base/dates';
import {
  categoriesToOffer,
  mergeSpellings,
  NO_CATEGORY,
  sameCategory,
  type CategoryTotal,
} from '@/domain/cash-book/expenses';

/** The purpose is not a parameter, so that SQLite can tell that the index of expenses will do. */
const expensesOf = (businessId: string) =>
  and(eq(entries.businessId, businessId), sql`${entries.purpose} = 'expense'`);

const expensesIn = (businessId: string, { from, to }: Period) =>
  and(expensesOf(businessId), between(entries.date, from, to));

/** Largest first, each in its latest spelling. */
export async function expensesByCategory(
  db: Db,
  businessId: string,
  period: Period,
): Promise<CategoryTotal[]> {
  const spellings = await db
    .select({ category: entries.category, amount: sql<number>`sum(${entries.amount})`, count: count() })
    .from(entries)
    .where(and(expensesIn(businessId, period), isLive))
    .groupBy(entries.category)
    .orderBy(desc(max(entries.serial)));
  return mergeSpellings(spellings).sort((a, b) => b.amount - a.amount);
}

export interface ExpenseFilter {
  businessId: string;
  period: Period;
  /** Without it, every category. */
  category?: string;
}

export async function totalOfExpenses(
  db: Db,
  { businessId, period, category }: ExpenseFilter,
): Promise<number> {
  return sumOf(await expensesByCategory(db, businessId, period), (total) =>
    category === undefined || sameCategory(total.category, category) ? total.amount : 0,
  );
}

/** Newest first. Voided ones are listed too, though no total counts them. */
export async function listExpenses(
  db: Db,
  { businessId, period, category }: ExpenseFilter,
  after: TakingCursor | null,
): Promise<Page<NamedEntry, TakingCursor>> {
  const all = expensesIn(businessId, period);
  if (category === undefined) return pageOfEntries(db, all, after);
  const used = await db.selectDistinct({ category: entries.category }).from(entries).where(all);
  const spellings = used.map((row) => row.category).filter((each) => sameCategory(each, category));
  return pageOfEntries(db, and(all, inArray(entries.category, spellings)), after);
}

const RECENT_EXPENSES = 300;

/** The categories to offer, and the one that was noted last, whatever day that expense was for. */
export async function readCategories(
  db: Db,
  businessId: string,
): Promise<{ last: string; offered: string[] }> {
  const recent = await db
    .select({ category: entries.category, serial: entries.serial })
    .from(entries)
    .where(and(expensesOf(businessId), isLive))
    .orderBy(desc(entries.date), desc(entries.serial))
    .limit(RECENT_EXPENSES);
  const categories = recent.sort((a, b) => b.serial - a.serial).map(({ category }) => category);
  return { last: categories[0] ?? NO_CATEGORY, offered: categoriesToOffer(categories) };
}
