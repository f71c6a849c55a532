import { dayInIndia, partsOf } from '@/domain/base/dates';
import { mayBeFiled } from '@/domain/gst/tax';
import type { Bill } from '@/domain/sales/bill';
import { isPayable, rulesOf } from '@/domain/sales/kinds';
import { openReturn } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { monthName } from '@/i18n/dates';
import { ask } from '@/ui/overlays/dialog';

/**
 * Says so before a change to a month whose GST return may have been filed. False if the owner backs out,
 * or takes the credit note that is offered where one would do.
 */
export async function acceptsFiledMonth(bill: Bill, { noteWouldDo = false } = {}): Promise<boolean> {
  if (!rulesOf(bill).filedAs || !mayBeFiled(bill.seller.scheme, bill.date, dayInIndia(Date.now())))
    return true;
  const { year, month } = partsOf(bill.date);
  const answer = await ask({
    title: t('bills.filedTitle', { month: `${monthName(month)} ${year}` }),
    body: t('bills.filedBody'),
    choices: [
      ...(noteWouldDo && isPayable(bill) ? [{ answer: 'note', label: t('returns.instead') } as const] : []),
      { answer: 'yes', label: t('bills.goOn') },
      { answer: 'no', label: t('common.back') },
    ],
  });
  if (answer === 'note') openReturn(bill.id);
  return answer === 'yes';
}
