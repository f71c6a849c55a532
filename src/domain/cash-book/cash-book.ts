import { z } from 'zod';
import type { Day } from '@/domain/base/dates';
import { amountField, dayField } from '@/domain/base/fields';

/** What was really in the drawer at a day's closing. */
export interface DrawerCount {
  date: Day;
  paise: number;
}

export const countForm = z.object({ amount: amountField, date: dayField });

/** What was noted on a day. */
export interface CashFacts {
  date: Day;
  cashIn: number;
  cashOut: number;
  counted: number | null;
}

/** The cash that a day opens with. */
export interface Opening {
  opening: number;
  /** The count that it is worked out from. Without one, it is only the sum of what was noted. */
  lastCount: DrawerCount | null;
}

export interface CashDay extends CashFacts, Opening {
  /** What should be in the drawer. */
  closing: number;
  /** Below zero if cash is short. The first count has none: it is where the cash book starts. */
  difference: number | null;
}

export const differenceOf = (day: Pick<CashDay, 'counted' | 'closing' | 'lastCount'>): number | null =>
  day.counted === null || !day.lastCount ? null : day.counted - day.closing;

/** Takes the days oldest first. Each opens with what the one before was counted at, or else closed with. */
export function carryForward(start: Opening, facts: readonly CashFacts[]): CashDay[] {
  let carried = start;
  return facts.map((noted) => {
    const day = { ...noted, ...carried, closing: carried.opening + noted.cashIn - noted.cashOut };
    carried =
      day.counted === null
        ? { opening: day.closing, lastCount: day.lastCount }
        : { opening: day.counted, lastCount: { date: day.date, paise: day.counted } };
    return { ...day, difference: differenceOf(day) };
  });
}
