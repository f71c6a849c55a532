import type { Change, ChangeList } from '@/domain/backup/change';
import { dayInIndia } from '@/domain/base/dates';
import { formatCount, formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { t } from '@/i18n';
import { formatDayShort } from '@/i18n/dates';

/** Payment · Asha · ₹31 */
export function describeChange({ act, subject, paise }: Change): string {
  return joinWithDots(t(`changes.acts.${act}`), subject, paise !== null && formatMoneyShort(paise));
}

/** A line for each of the newest changes, with its day, and then how many more there are. */
export function describeChanges({ count, newest }: ChangeList): string {
  const more = count - newest.length;
  return [
    ...newest.map((change) => joinWithDots(describeChange(change), formatDayShort(dayInIndia(change.at)))),
    ...(more > 0 ? [t('changes.more', { more: formatCount(more) })] : []),
  ].join('\n');
}
