import { createContext } from 'react';
import { checkClock } from '@/data/clock/check-clock';
import type { Db } from '@/data/db/database';
import type { Day } from '@/domain/base/dates';
import { ClockDoubted } from '@/domain/clock/clock';

export type ClockWatch = ReturnType<typeof newClockWatch>;

/** Asks at most once a day whether a doubtful date is right. */
export function newClockWatch(isDateRight: (doubt: ClockDoubted) => Promise<boolean>) {
  let trusted: Day | null = null;
  return {
    async check(db: Db, today: Day): Promise<void> {
      if (today !== trusted) await checkClock(db, today);
      trusted = today;
    },
    /** Runs `work` again if its `check` doubted the date and the owner says that it is right. */
    async askingOnDoubt<T>(work: () => Promise<T>): Promise<T> {
      try {
        return await work();
      } catch (error) {
        if (!(error instanceof ClockDoubted && (await isDateRight(error)))) throw error;
        trusted = error.today;
        return work();
      }
    },
  };
}

/** On the recovery screen there is nobody to ask, and no books to change. */
export const ClockContext = createContext<ClockWatch>(newClockWatch(async () => true));
