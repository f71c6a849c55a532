import { sumOf } from '@/domain/base/amounts';
import { addDays, monthOf, partsOf, type Day, type Period } from '@/domain/base/dates';
import { monthsFrom } from '@/domain/base/periods';
import { EVERYDAY_METHODS, METHODS, type Method } from '@/domain/money/payments';

export interface DaySales {
  date: Day;
  bills: number;
  billed: number;
  notes: number;
  returned: number;
  /** What is still owed on that day's bills: on credit, and unmarked. */
  due: number;
  unmarked: number;
}

export interface Bar {
  period: Period;
  net: number;
}

/** In a longer period than this, a bar for each day is too thin to see. */
const MAX_DAILY_BARS = 100;

/**
 * A chart's bars: one for each day up to today or, in a long period, each month from the first of the `days` to
 * the last.
 */
export function barsOf(days: { date: Day; net: number }[], period: Period, today: Day): Bar[] {
  const [first, last] = [days[0]?.date, days.at(-1)?.date];
  if (!first || !last) return [];
  const end = period.to < today ? period.to : last > today ? last : today;
  const byDay = addDays(period.from, MAX_DAILY_BARS) > end;
  const bars: Bar[] = [];
  for (let from = byDay ? period.from : first; from <= (byDay ? end : last);) {
    const { year, month } = partsOf(from);
    const whole = byDay ? { from, to: from } : monthsFrom(year, month);
    const span = {
      from: whole.from < period.from ? period.from : whole.from,
      to: whole.to > period.to ? period.to : whole.to,
    };
    const within = days.filter(({ date }) =>
      byDay ? date === span.from : monthOf(date) === monthOf(span.from),
    );
    bars.push({ period: span, net: sumOf(within, (day) => day.net) });
    from = addDays(whole.to, 1);
  }
  return bars;
}

/** By method, what came in less what went out, and apart from that what went out. */
export type Takings = Record<Method, number> & { paidOut: Record<Method, number> };

/** Cash and UPI always have a figure in a report. Another method has one once money has moved by it. */
export function reportedMethods(takings: Takings): Method[] {
  const everyday: readonly Method[] = EVERYDAY_METHODS;
  return METHODS.filter(
    (method) => everyday.includes(method) || takings[method] !== 0 || takings.paidOut[method] !== 0,
  );
}
