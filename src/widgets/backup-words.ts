import type { Losses } from '@/domain/backup';
import { dayInIndia } from '@/domain/dates';
import { formatCount } from '@/domain/format';
import { t } from '@/i18n';
import { formatDay, formatTime } from '@/i18n/dates';

/** 6 Jan 2027, 11:42 am */
export const formatInstant = (instant: number) => `${formatDay(dayInIndia(instant))}, ${formatTime(instant)}`;

/** TC-0105, TC-0104, TC-0103 and 2 more */
export function listLosses({ count, newest }: Losses): string {
  const numbers = newest.join(', ');
  const more = count - newest.length;
  return more > 0 ? t('backup.andMore', { numbers, more: formatCount(more) }) : numbers;
}
