import { router } from 'expo-router';
import type { BillFilter } from '@/data/sales/bill-list';
import type { Period } from '@/domain/base/dates';
import type { Method } from '@/domain/money/payments';

/** What a figure in a report is made of: some bills, or the payments by one method. */
export interface ReportDrilldown extends Pick<BillFilter, 'status' | 'customerId' | 'line'> {
  title: string;
  period: Period;
  method?: Method;
}

// Kept here and not in the address, where a browser's history would hold customers' names.
let opened: ReportDrilldown | null = null;

export const lastOpened = (): ReportDrilldown | null => opened;

export function openDrilldown(drilldown: ReportDrilldown): void {
  opened = { status: 'sales', ...drilldown };
  router.navigate('/drilldown');
}
