import { addDays, type Day, type Period } from '@/domain/base/dates';

export const AGES = ['upTo30', 'upTo60', 'upTo90', 'older'] as const;
export type Age = (typeof AGES)[number];

/** The days from which a due is that old today. One that is dated in the future is among the newest. */
export function daysAged(age: Age, today: Day): Period {
  const months = AGES.indexOf(age);
  return {
    from: age === 'older' ? '0000-01-01' : addDays(today, -30 * (months + 1)),
    to: age === 'upTo30' ? '9999-12-31' : addDays(today, -30 * months - 1),
  };
}
