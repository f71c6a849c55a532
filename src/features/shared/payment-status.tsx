import { formatMoneyShort } from '@/domain/base/format';
import { paidOn, type PaymentStatus } from '@/domain/money/payments';
import { t } from '@/i18n';
import { Badge, type Tone } from '@/ui/controls/status';

/** "Paid, UPI" or "₹760 due". Null while the bill is unmarked. */
export function paymentStatusWords(bill: PaymentStatus): { label: string; tone: Tone } | null {
  const amount = formatMoneyShort(bill.owed);
  if (bill.owed > 0 && bill.payLater) return { label: t('pay.due', { amount }), tone: 'warning' };
  if (bill.owed > 0)
    return paidOn(bill) > 0 ? { label: t('pay.morePayable', { amount }), tone: 'neutral' } : null;
  if (paidOn(bill) > 0) {
    const means = [bill.paidCash > 0 && t('pay.cash'), bill.paidUpi > 0 && t('pay.upi')]
      .filter(Boolean)
      .join(' + ');
    return { label: bill.settled > 0 ? t('pay.paid') : t('pay.paidBy', { means }), tone: 'good' };
  }
  if (bill.waived > 0) return { label: t('pay.waived'), tone: 'neutral' };
  return bill.credited > 0 ? { label: t('pay.returned'), tone: 'neutral' } : null;
}

export function PaymentBadge({ bill }: { bill: PaymentStatus }) {
  const words = paymentStatusWords(bill);
  return words && <Badge {...words} />;
}

/** A customer's balance. Blank when it is nothing. */
export function balanceWords(balance: number): string {
  if (balance === 0) return '';
  return t(balance > 0 ? 'pay.due' : 'pay.advance', { amount: formatMoneyShort(Math.abs(balance)) });
}
