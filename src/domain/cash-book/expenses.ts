import { z } from 'zod';
import { nameField } from '@/domain/base/fields';
import { searchKey } from '@/domain/base/text';

/** Stored as they are spelt here and shown in the app's language, so that a change of language splits none. */
export const EVERYDAY_CATEGORIES = ['Tea', 'Transport', 'Salary', 'Rent', 'Electricity'] as const;

/** Shown as "Other". */
export const NO_CATEGORY = '';

export const categoryForm = z.object({ name: nameField(30) });

export const sameCategory = (one: string, other: string): boolean => searchKey(one) === searchKey(other);

export interface CategoryTotal {
  category: string;
  amount: number;
  count: number;
}

/** Adds up the spellings that differ only in case, under the first of them. */
export function mergeSpellings(totals: readonly CategoryTotal[]): CategoryTotal[] {
  const merged = new Map<string, CategoryTotal>();
  for (const { category, amount, count } of totals) {
    const key = searchKey(category);
    const sum = merged.get(key) ?? { category, amount: 0, count: 0 };
    merged.set(key, { ...sum, amount: sum.amount + amount, count: sum.count + count });
  }
  return [...merged.values()];
}

const MOST_OFFERED = 7;

/** From the latest expenses' categories, newest first: the last one used, the most used, and then everyday ones. */
export function categoriesToOffer(recent: readonly string[]): string[] {
  const used = mergeSpellings(recent.map((category) => ({ category, amount: 0, count: 1 })));
  const own = [...used.slice(0, 1), ...used.slice(1).sort((a, b) => b.count - a.count)].map(
    ({ category }) => category,
  );
  const everyday = EVERYDAY_CATEGORIES.filter((each) => !own.some((other) => sameCategory(each, other)));
  const named = [...own, ...everyday].filter((category) => category !== NO_CATEGORY);
  return [...named.slice(0, MOST_OFFERED), NO_CATEGORY];
}
