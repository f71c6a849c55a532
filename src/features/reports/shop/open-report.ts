import { router } from 'expo-router';
import type { BoughtFilter } from '@/data/reports/bought';
import type { SoldFilter } from '@/data/reports/sold';
import type { Period } from '@/domain/base/dates';
import type { Role } from '@/domain/parties/role';
import type { Age } from '@/domain/reports/ages';

/** Each report, with what it must be told. */
export interface ShopReports {
  profit: { period: Period };
  byProduct: { period: Period };
  costs: { period: Period };
  uncosted: { period: Period };
  sold: { period: Period; title: string; part?: SoldFilter['part']; productId?: string };
  settled: { period: Period; role: Role };
  losses: { period: Period };
  expenses: { period: Period };
  purchases: { period: Period };
  bought: { period: Period; title: string; filter: BoughtFilter };
  stockValue: { only?: 'uncosted' | 'belowZero' };
  unsold: { period: Period };
  dues: { role: Role; age?: Age };
}

export type OpenedReport<Name extends keyof ShopReports = keyof ShopReports> = {
  name: Name;
  props: ShopReports[Name];
};

// Kept here and not in the address, where a browser's history would hold suppliers' names.
let opened: OpenedReport | null = null;

export const lastOpenedReport = (): OpenedReport | null => opened;

export function openReport<Name extends keyof ShopReports>(name: Name, props: ShopReports[Name]): void {
  opened = { name, props };
  router.push('/shop-report');
}
