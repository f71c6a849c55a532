import { AppError } from './errors';
import { latinDigits } from './text';

/** A calendar date in India, as `YYYY-MM-DD`. Such dates sort as text. */
export type Day = string;

/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

const DAY_MS = 86_400_000;
/** India has one zone and no summer time, so the phone's own zone is never consulted. */
const INDIA_OFFSET_MS = 5.5 * 3_600_000;

const isoDay = (ms: number): Day => new Date(ms).toISOString().slice(0, 10);

export function dayInIndia(instant: number): Day {
  return isoDay(instant + INDIA_OFFSET_MS);
}

export function clockInIndia(instant: number): { hour: number; minute: number } {
  const shifted = new Date(instant + INDIA_OFFSET_MS);
  return { hour: shifted.getUTCHours(), minute: shifted.getUTCMinutes() };
}

export function msUntilTomorrow(instant: number): number {
  return DAY_MS - ((instant + INDIA_OFFSET_MS) % DAY_MS);
}

export function partsOf(day: Day): { year: number; month: number; date: number } {
  return { year: Number(day.slice(0, 4)), month: Number(day.slice(5, 7)), date: Number(day.slice(8, 10)) };
}

/** A month or date out of range rolls over, so date 0 is the last day of the month before. */
export function dayFrom(year: number, month: number, date: number): Day {
  return isoDay(Date.UTC(year, month - 1, date));
}

export function addDays(day: Day, days: number): Day {
  const { year, month, date } = partsOf(day);
  return dayFrom(year, month, date + days);
}

/** Negative if `to` is the earlier. */
export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const monthOf = (day: Day): string => day.slice(0, 7);

/** The year in which the day's financial year starts, on 1 April. */
export function financialYearOf(day: Day): number {
  const { year, month } = partsOf(day);
  return month >= 4 ? year : year - 1;
}

/** A document or an entry may carry any past day of this financial year or the last. */
export function checkBookDay(day: Day, today: Day): Day {
  if (day > today) throw new AppError('dateInFuture', { field: 'date' });
  const earliest = dayFrom(financialYearOf(today) - 1, 4, 1);
  if (day < earliest)
    throw new AppError('dateTooEarly', { field: 'date', params: { date: formatDayFirst(earliest) } });
  return day;
}

/** 06-01-2027 */
export function formatDayFirst(day: Day): string {
  return day.split('-').reverse().join('-');
}

/** Day first, as India writes it: `6/1/27`, `06-01-2027` or `06012027`. `2027-01-06` is read too. */
export function parseDay(text: string): Day {
  const typed = latinDigits(text)
    .trim()
    .split(/[-/.\s]+/);
  // An iPhone's keypad has no dash, so a date that was partly typed over has only some of them.
  const run = typed.length < 3 && typed[0]?.length !== 4 && /^(\d\d)(\d\d)(\d{4})$/.exec(typed.join(''));
  const parts = run ? run.slice(1) : typed;
  if (parts[0]?.length === 4) parts.reverse();
  const match = /^(\d\d?) (\d\d?) (?:20)?(\d\d)$/.exec(parts.join(' '));
  if (!match) throw new AppError('dateInvalid');
  const [date, month] = [Number(match[1]), Number(match[2])];
  const day = dayFrom(2000 + Number(match[3]), month, date);
  if (partsOf(day).month !== month || partsOf(day).date !== date) throw new AppError('dateInvalid');
  return day;
}
