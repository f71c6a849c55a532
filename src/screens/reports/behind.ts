import { router } from 'expo-router';
import type { BillFilter } from '@/data/bill-list';
import type { Period } from '@/domain/dates';
import type { Method } from '@/domain/payments';

/** What a figure in a report is made of: some bills, or the payments by one means. */
export interface Behind extends Pick<BillFilter, 'status' | 'customerId' | 'line'> {
  title: string;
  period: Period;
  means?: Method;
}

// Kept here and not in the address, where a browser's history would hold customers' names.
let opened: Behind | null = null;

export const lastOpened = (): Behind | null => opened;

export function openBehind(behind: Behind): void {
  opened = { status: 'sales', ...behind };
  router.navigate('/behind');
}
