import { formatMoneyShort } from '@/domain/base/format';
import { type PaymentStatus } from '@/domain/money/payments';
import { t } from '@/i18n';
import { Badge, type Tone } from '@/ui/controls/status';

type Status = Omit<PaymentStatus, 'tabBalance'>;

/** "Paid, UPI" or "₹760 due". Null while the bill is unmarked. */
export function paymentStatusWords(bill: Status): { label: string; tone: Tone } | null {
  const amount = formatMoneyShort(bill.owed);
  if (bill.owed > 0 && bill.payLater) return { label: t('pay.due', { amount }), tone: 'warning' };
  if (bill.owed > 0)
    return bill.paid > 0 ? { label: t('pay.morePayable', { amount }), tone: 'neutral' } : null;
  if (bill.paid > 0) {
    const methods = bill.paidBy.map((method) => t(`pay.${method}`)).join(' + ');
    return { label: methods ? t('pay.paidBy', { methods }) : t('pay.paid'), tone: 'good' };
  }
  if (bill.settled > 0) return { label: t('pay.settled'), tone: 'neutral' };
  return bill.credited > 0 ? { label: t('pay.returned'), tone: 'neutral' } : null;
}

export function PaymentBadge({ bill }: { bill: Status }) {
  const words = paymentStatusWords(bill);
  return words && <Badge {...words} />;
}

/** A customer's balance. Blank when it is nothing. */
export function balanceWords(balance: number): string {
  if (balance === 0) return '';
  return t(balance > 0 ? 'pay.due' : 'pay.advance', { amount: formatMoneyShort(Math.abs(balance)) });
}
