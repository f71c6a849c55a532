import { sumOf } from '@/domain/base/amounts';
import { addDays, type Day } from '@/domain/base/dates';
import type { Bill } from './bill';

type Dated = Pick<Bill, 'date' | 'creditDays'>;
export type Due = Dated & Pick<Bill, 'owed' | 'payLater'>;

export const MAX_CREDIT_DAYS = 365;

export const dueDateOf = ({ date, creditDays }: Dated): Day | null =>
  creditDays === null ? null : addDays(date, creditDays);

/** The due date itself is still in time. */
export const hasPassed = (dueDate: Day | null, today: Day): boolean => dueDate !== null && dueDate < today;

/** Only a due can be late. Of a bill with no payment noted, the app does not know that it is unpaid. */
export const isOverdue = (bill: Due, today: Day): boolean =>
  bill.payLater && bill.owed > 0 && hasPassed(dueDateOf(bill), today);

export interface Overdue {
  paise: number;
  /** The earliest due date that has passed. */
  since: Day;
}

export function overdueOf(dues: Due[], today: Day): Overdue | null {
  const late = dues.filter((due) => isOverdue(due, today));
  const [since] = late.map(dueDateOf).sort();
  return since ? { paise: sumOf(late, (due) => due.owed), since } : null;
}
