import { router } from 'expo-router';
import type { BillFigure, BillFilter } from '@/data/sales/bill-list';
import type { Period } from '@/domain/base/dates';
import type { Method } from '@/domain/money/payments';

interface Titled {
  title: string;
  period: Period;
}

export interface BillsDrilldown extends Titled, Pick<BillFilter, 'status' | 'customerId' | 'line'> {
  figure: BillFigure;
}

export interface MoneyDrilldown extends Titled {
  figure: 'money';
  method?: Method;
}

/** The list behind a figure in a report. */
export type ReportDrilldown = BillsDrilldown | MoneyDrilldown;

// Kept here and not in the address, where a browser's history would hold customers' names.
let opened: ReportDrilldown | null = null;

export const lastOpened = (): ReportDrilldown | null => opened;

export function openDrilldown(drilldown: ReportDrilldown): void {
  opened = drilldown;
  router.navigate('/drilldown');
}
