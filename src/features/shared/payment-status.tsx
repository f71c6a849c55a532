import type { Day } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import { type PaymentStatus } from '@/domain/money/payments';
import { isOverdue, type Due } from '@/domain/sales/due-date';
import { t, type Translate } from '@/i18n';
import { useToday } from '@/state/use-today';
import { Badge, type Tone } from '@/ui/controls/status';

type Status = Omit<PaymentStatus, 'tabBalance'> & Due;

/** "Paid, UPI", "₹760 due" or "Overdue, ₹760". Null while the bill is unmarked. */
export function paymentStatusWords(
  bill: Status,
  today: Day,
  words: Translate = t,
): { label: string; tone: Tone } | null {
  const amount = formatMoneyShort(bill.owed);
  if (isOverdue(bill, today)) return { label: t('pay.overdueBy', { amount }), tone: 'bad' };
  if (bill.owed > 0 && bill.payLater) return { label: t('pay.due', { amount }), tone: 'warning' };
  if (bill.owed > 0)
    return bill.paid > 0 ? { label: words('pay.morePayable', { amount }), tone: 'neutral' } : null;
  if (bill.paid > 0) {
    const methods = bill.paidBy.map((method) => t(`pay.${method}`)).join(' + ');
    return { label: methods ? t('pay.paidBy', { methods }) : t('pay.paid'), tone: 'good' };
  }
  if (bill.settled > 0) return { label: t('pay.settled'), tone: 'neutral' };
  return bill.credited > 0 ? { label: t('pay.returned'), tone: 'neutral' } : null;
}

/** Only a `named` bill says that nothing is noted, since many businesses never mark a walk-in's. */
export function PaymentBadge({ bill, named }: { bill: Status; named?: boolean }) {
  const words = paymentStatusWords(bill, useToday());
  if (words) return <Badge {...words} />;
  return named && bill.owed > 0 ? <Badge tone="neutral" label={t('pay.notNoted')} /> : null;
}

/** A customer's balance. Blank when it is nothing. */
export function balanceWords(balance: number): string {
  if (balance === 0) return '';
  return t(balance > 0 ? 'pay.due' : 'pay.advance', { amount: formatMoneyShort(Math.abs(balance)) });
}
