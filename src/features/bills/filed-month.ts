// Warnings before a change to a month whose GST return may have been filed.
import { dayInIndia, type Day } from '@/domain/base/dates';
import { filedMonthsMoved, isInFiledMonth } from '@/domain/reports/filed-months';
import type { Bill } from '@/domain/sales/bill';
import { isPayable } from '@/domain/sales/kinds';
import { openReturn } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { ask } from '@/ui/overlays/dialog';

function warn(days: Day[], { offersNote = false } = {}) {
  const months = [...new Set(days.map((day) => formatMonth(day)))];
  return ask({
    title: t('bills.filedTitle', { month: months.join(', ') }),
    body: t('bills.filedBody'),
    choices: [
      ...(offersNote ? [{ answer: 'note', label: t('returns.instead') } as const] : []),
      { answer: 'yes', label: t('bills.goOn') },
      { answer: 'no', label: t('common.back') },
    ],
  });
}

/** False if the owner backs out, or chooses the credit note that `noteWouldDo` offers. */
export async function acceptsFiledMonth(bill: Bill, { noteWouldDo = false } = {}): Promise<boolean> {
  if (!isInFiledMonth(bill, dayInIndia(Date.now()))) return true;
  const answer = await warn([bill.date], { offersNote: noteWouldDo && isPayable(bill) });
  if (answer === 'note') openReturn(bill.id);
  return answer === 'yes';
}

/** For a bill that is edited or replaced, and so may have another date. False if the owner backs out. */
export async function acceptsMovedMonth(before: Bill, after: Bill): Promise<boolean> {
  const days = filedMonthsMoved(before, after, dayInIndia(Date.now()));
  return days.length === 0 || (await warn(days)) === 'yes';
}

/** One warning for several new bills. False if the owner backs out. */
export async function acceptsFiledMonths(bills: Bill[]): Promise<boolean> {
  const filed = bills.filter((bill) => isInFiledMonth(bill, dayInIndia(Date.now())));
  return filed.length === 0 || (await warn(filed.map(({ date }) => date))) === 'yes';
}
