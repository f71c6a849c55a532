import { monthOf, type Day } from '@/domain/base/dates';
import { mayBeFiled } from '@/domain/gst/tax';
import type { Bill } from '@/domain/sales/bill';
import { rulesOf } from '@/domain/sales/kinds';

type Dated = Pick<Bill, 'kind' | 'date' | 'seller'>;

/** Whether the document is in a GST return that may have been filed by now. */
export function isInFiledMonth(document: Dated, today: Day): boolean {
  return rulesOf(document).filedAs !== null && mayBeFiled(document.seller.scheme, document.date, today);
}

/** A day in each possibly filed month that a bill leaves or enters when it is put right, earliest first. */
export function filedMonthsMoved(before: Dated, after: Dated, today: Day): Day[] {
  const days = [before, after].filter((bill) => isInFiledMonth(bill, today)).map(({ date }) => date);
  return days.length === 2 && monthOf(before.date) === monthOf(after.date) ? [] : days.sort();
}
