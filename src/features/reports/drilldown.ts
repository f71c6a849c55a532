import { router } from 'expo-router';
import type { BillFigure, BillFilter } from '@/data/sales/bill-list';
import type { Period } from '@/domain/base/dates';

/** The bills behind a figure in a report. */
export interface BillsDrilldown extends Pick<BillFilter, 'status' | 'customerId' | 'line'> {
  title: string;
  period: Period;
  figure: BillFigure;
}

// Kept here and not in the address, where a browser's history would hold customers' names.
let opened: BillsDrilldown | null = null;

export const lastOpened = (): BillsDrilldown | null => opened;

export function openDrilldown(drilldown: BillsDrilldown): void {
  opened = drilldown;
  router.navigate('/drilldown');
}
