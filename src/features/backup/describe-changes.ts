import type { Change, ChangeList } from '@/domain/backup/change';
import { formatCount, formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { t } from '@/i18n';

function describeChange({ act, subject, paise }: Change): string {
  return joinWithDots(t(`changes.acts.${act}`), subject, paise !== null && formatMoneyShort(paise));
}

/** A line for each of the newest changes, such as "Payment · Asha · ₹31", and then how many more there are. */
export function describeChanges({ count, newest }: ChangeList): string {
  const more = count - newest.length;
  return [
    ...newest.map(describeChange),
    ...(more > 0 ? [t('changes.more', { more: formatCount(more) })] : []),
  ].join('\n');
}
