import { addDays, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';

/** A shop that has recorded nothing for longer than this more likely has a wrong clock. */
const LONGEST_BREAK_DAYS = 60;

export const clockLooksWrong = (today: Day, lastRecorded: Day): boolean =>
  today < lastRecorded || today > addDays(lastRecorded, LONGEST_BREAK_DAYS);

/** Rolls back a write until the owner has said that the phone's date is right. */
export class ClockDoubted extends AppError {
  constructor(
    readonly today: Day,
    readonly lastRecorded: Day,
  ) {
    super('clockWrong');
  }
}
