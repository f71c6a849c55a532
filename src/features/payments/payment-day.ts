import { dayInIndia, type Day } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import { likelyPaymentDay } from '@/domain/money/payments';
import type { Bill } from '@/domain/sales/bill';
import { t } from '@/i18n';
import { formatDayShort } from '@/i18n/dates';
import { ask } from '@/ui/overlays/dialog';

/** The day of money that is noted on the bill now. It asks only where it cannot tell. Null if the owner backs out. */
export async function askPaymentDay(bill: Bill): Promise<Day | null> {
  const today = dayInIndia(Date.now());
  const day = formatDayShort(bill.date);
  return (
    likelyPaymentDay(bill, today) ??
    ask({
      title: t('pay.whichDay', { day }),
      body: t('pay.whichDayBody', { amount: formatMoneyShort(bill.owed), number: bill.number }),
      choices: [
        { answer: bill.date, label: t('pay.paidOnDay', { day }), kind: 'tinted' },
        { answer: today, label: t('pay.paidToday') },
      ],
    })
  );
}
