import type { Bill } from '@/domain/bill';
import { dayInIndia, partsOf } from '@/domain/dates';
import { mayBeFiled } from '@/domain/gst';
import { t } from '@/i18n';
import { monthName } from '@/i18n/dates';
import { confirm } from '@/ui/dialog';

/** Says so before a change to a month whose GST return may have been filed. False if the owner backs out. */
export async function acceptsFiledMonth({ seller, date }: Pick<Bill, 'seller' | 'date'>): Promise<boolean> {
  if (!mayBeFiled(seller.scheme, date, dayInIndia(Date.now()))) return true;
  const { year, month } = partsOf(date);
  return confirm({
    title: t('bills.filedTitle', { month: `${monthName(month)} ${year}` }),
    body: t('bills.filedBody'),
    yes: t('bills.goOn'),
    no: t('common.back'),
  });
}
