import { router } from 'expo-router';
import type { TakingsFilter } from '@/data/money/takings';
import type { Day, Period } from '@/domain/base/dates';

export interface MoneyList extends Omit<TakingsFilter, 'businessId'> {
  title: string;
}

export interface ExpenseList {
  period: Period;
  category?: string;
}

/** The cash at one end of a day: the last count, and the entries since. */
export interface DrawerList {
  day: Day;
  figure: 'opening' | 'closing';
}

/** The entries behind a figure. */
type EntryList = { money: MoneyList } | { expenses: ExpenseList } | { drawer: DrawerList };

// Kept here and not in the address, where a browser's history would hold a category, which may be someone's name.
let opened: EntryList | null = null;

export const lastOpened = (): EntryList | null => opened;

function open(list: EntryList): void {
  opened = list;
  router.navigate('/entries');
}

export const openMoney = (money: MoneyList): void => open({ money });

/** Without a category, all of them. */
export const openExpenses = (period: Period, category?: string): void =>
  open({ expenses: { period, category } });

export const openDrawer = (drawer: DrawerList): void => open({ drawer });

export const openCashBook = (): void => router.navigate('/cash-book');
