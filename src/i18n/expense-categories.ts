import { EVERYDAY_CATEGORIES, NO_CATEGORY, sameCategory } from '@/domain/cash-book/expenses';
import { CATALOGUES } from './catalogues';
import { t } from '.';

/** A stored category, in the app's language. One that the owner typed stays as it is. */
export function categoryName(category: string): string {
  if (category === NO_CATEGORY) return t('cashBook.expense.other');
  const everyday = EVERYDAY_CATEGORIES.find((each) => each === category);
  return everyday ? t(`cashBook.expense.everyday.${everyday}`) : category;
}

/** What to store for a typed name: an everyday category, if that is its name in any language. */
export function categoryNamed(name: string): string {
  for (const { words } of Object.values(CATALOGUES)) {
    const { other, everyday } = words.cashBook.expense;
    if (sameCategory(name, other)) return NO_CATEGORY;
    const named = EVERYDAY_CATEGORIES.find((each) => sameCategory(name, everyday[each]));
    if (named) return named;
  }
  return name;
}
