import { clockInIndia, partsOf, type Day, type Period } from '@/domain/base/dates';
import { t, type Translate } from '.';

export function monthName(month: number, translate: Translate = t): string {
  return translate('calendar.months').split(' ')[month - 1] ?? '';
}

/** 6 Jan */
export function formatDayShort(day: Day, translate: Translate = t): string {
  const { month, date } = partsOf(day);
  return `${date} ${monthName(month, translate)}`;
}

/** 6 Jan 2027 */
export function formatDay(day: Day, translate: Translate = t): string {
  return `${formatDayShort(day, translate)} ${partsOf(day).year}`;
}

/** 6 Jan 2027, or 1 Jan 2027 – 31 Jan 2027 */
export function formatPeriod({ from, to }: Period, translate: Translate = t): string {
  return [...new Set([from, to])].map((day) => formatDay(day, translate)).join(' – ');
}

/** 11:42 am, in India. */
export function formatTime(instant: number, translate: Translate = t): string {
  const { hour, minute } = clockInIndia(instant);
  const time = `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`;
  return translate(hour < 12 ? 'calendar.am' : 'calendar.pm', { time });
}

/** Jan 2027, from a day or from `2027-01`. */
export function formatMonth(dayOrMonth: string, translate: Translate = t): string {
  const { year, month } = partsOf(dayOrMonth);
  return `${monthName(month, translate)} ${year}`;
}
