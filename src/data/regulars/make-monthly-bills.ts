import type { Moment, Tx } from '@/data/db/database';
import { saveMarkedBill } from '@/data/sales/save-bill';
import { dayInIndia, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { monthNamedOn } from '@/domain/regulars/billed-month';
import type { Month } from '@/domain/regulars/months';
import { draftForMonth, withFigures, type Figures } from '@/domain/regulars/repeat';
import { monthsOwed, patternOf } from './ready-bills';
import { getRepeat, recordMonth, stopRepeat } from './repeats';
import { queueBills } from './rounds';

interface RepeatMonth {
  repeatId: string;
  month: Month;
}

export interface MonthlyAnswer {
  bill: (RepeatMonth & {
    /** For this month alone. */
    figures?: Figures[];
    /** Without it, today. */
    date?: Day;
    /** Says which month a late bill is for. It goes above the notes, unless the bill names a month itself. */
    monthNote?: string;
  })[];
  skip: RepeatMonth[];
  /** The repeat whose last bills these are. */
  stop?: string;
}

/**
 * Numbers the bills, puts each on its customer's tab and in the round of bills to send, and gives their ids. A month
 * that has been billed or skipped meanwhile is left alone, so answering twice changes nothing.
 */
export async function makeMonthlyBills(
  tx: Tx,
  businessId: string,
  answer: MonthlyAnswer,
  moment: Moment,
): Promise<string[]> {
  const today = dayInIndia(moment.now);
  async function findOwing({ repeatId, month }: RepeatMonth) {
    const repeat = await getRepeat(tx, repeatId);
    return !repeat.stopped && monthsOwed(repeat, today).includes(month) ? repeat : undefined;
  }

  const made: string[] = [];
  for (const { figures, date = null, monthNote, ...which } of answer.bill) {
    const repeat = await findOwing(which);
    if (!repeat) continue;
    if (!repeat.customerId) throw new AppError('dueNeedsCustomer');
    const draft = draftForMonth(await patternOf(tx, repeat), repeat, which.month);
    const note = !monthNamedOn(draft, which.month) && monthNote;
    const [id, notes] = [moment.newId(), [note, draft.notes].filter(Boolean).join('\n')];
    await saveMarkedBill(
      tx,
      businessId,
      { ...withFigures(draft, figures), id, date, notes },
      'later',
      moment,
    );
    await recordMonth(tx, repeat.id, which.month, id);
    made.push(id);
  }
  for (const which of answer.skip) {
    if (await findOwing(which)) await recordMonth(tx, which.repeatId, which.month, null);
  }
  if (answer.stop) await stopRepeat(tx, answer.stop);
  if (made.length > 0) await queueBills(tx, businessId, made, today);
  return made;
}
