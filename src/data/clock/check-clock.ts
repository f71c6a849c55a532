import { lastChange } from '@/data/backup/changes';
import type { Db } from '@/data/db/database';
import { dayInIndia, type Day } from '@/domain/base/dates';
import { ClockDoubted, clockLooksWrong } from '@/domain/clock/clock';

/** Throws `ClockDoubted` if the phone's date does not follow from the day of the last change. */
export async function checkClock(db: Db, today: Day): Promise<void> {
  const last = await lastChange(db);
  const lastRecorded = last && dayInIndia(last.at);
  if (lastRecorded && clockLooksWrong(today, lastRecorded)) throw new ClockDoubted(today, lastRecorded);
}
