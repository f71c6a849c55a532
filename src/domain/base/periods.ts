import { addDays, dayFrom, financialYearOf, partsOf, type Day, type Period } from './dates';

/** The period of `count` whole months that starts with this month. A month out of range rolls over. */
export function monthsFrom(year: number, month: number, count = 1): Period {
  return { from: dayFrom(year, month, 1), to: dayFrom(year, month + count, 0) };
}

function aroundMonth(today: Day, months: number, back: number): Period {
  const { year, month } = partsOf(today);
  return monthsFrom(year, month - ((month - 1) % months) - back * months, months);
}

const oneDay = (day: Day): Period => ({ from: day, to: day });

/** Weeks start on Monday, and years in April. */
export const NAMED_PERIODS = {
  today: oneDay,
  yesterday: (today) => oneDay(addDays(today, -1)),
  thisWeek(today) {
    const monday = addDays(today, -((new Date(today).getUTCDay() + 6) % 7));
    return { from: monday, to: addDays(monday, 6) };
  },
  thisMonth: (today) => aroundMonth(today, 1, 0),
  lastMonth: (today) => aroundMonth(today, 1, 1),
  thisQuarter: (today) => aroundMonth(today, 3, 0),
  lastQuarter: (today) => aroundMonth(today, 3, 1),
  thisYear: (today) => monthsFrom(financialYearOf(today), 4, 12),
  lastYear: (today) => monthsFrom(financialYearOf(today) - 1, 4, 12),
} satisfies Record<string, (today: Day) => Period>;

export type PeriodName = keyof typeof NAMED_PERIODS;

export const samePeriod = (one: Period, other: Period): boolean =>
  one.from === other.from && one.to === other.to;

export function wholeMonths({ from, to }: Period): Period {
  return { from: NAMED_PERIODS.thisMonth(from).from, to: NAMED_PERIODS.thisMonth(to).to };
}

/** The GST return periods that cover a period: the quarter if it is exactly one, or else each month that it touches. */
export function returnPeriods({ from, to }: Period): Period[] {
  if (samePeriod(NAMED_PERIODS.thisQuarter(from), { from, to })) return [{ from, to }];
  const months: Period[] = [];
  for (let day = from; day <= to; day = addDays(months.at(-1)!.to, 1))
    months.push(NAMED_PERIODS.thisMonth(day));
  return months;
}
