import { formatMoneyShort } from '@/domain/base/format';
import { t } from '@/i18n';
import type { Tone } from '@/ui/controls/status';

/** "₹20 short", "₹20 extra" or "It matches". Only the first count has no difference. */
export function describeDifference(difference: number | null): { label: string; tone: Tone } {
  if (difference === null) return { label: t('cashBook.count.first'), tone: 'neutral' };
  if (difference === 0) return { label: t('cashBook.count.matches'), tone: 'good' };
  const amount = formatMoneyShort(Math.abs(difference));
  return difference < 0
    ? { label: t('cashBook.count.short', { amount }), tone: 'bad' }
    : { label: t('cashBook.count.extra', { amount }), tone: 'warning' };
}
