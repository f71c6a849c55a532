// A bill that repeats each month: which months it is still owed for, and what each month's bill says.
import { z } from 'zod';
import { monthOf, type Day } from '@/domain/base/dates';
import { amountField, requiredField } from '@/domain/base/fields';
import { searchKey } from '@/domain/base/text';
import { parseQuantity } from '@/domain/base/typed-numbers';
import type { Draft, DraftLine } from '@/domain/sales/bill';
import { addMonths, monthsBetween, moveMonths, type Month } from './months';

/** What can be changed of a line without making a new bill. */
export type Figures = Pick<DraftLine, 'qtyMilli' | 'ratePaise'>;

export const figuresForm = z.object({
  lines: z.array(z.object({ qtyMilli: requiredField(parseQuantity), ratePaise: amountField })),
  fromNowOn: z.boolean(),
});

/** Why a month may not need its bill. Such a bill is offered without its tick. */
export type Doubt = { why: 'cancelled' | 'billedByHand'; number: string } | { why: 'twin' | 'restored' };

/** A bill from an earlier month starts repeating with this one, since the months between were billed some other way. */
export function firstMonthFor(patternMonth: Month, today: Day): Month | null {
  return addMonths(patternMonth, 1) < monthOf(today) ? monthOf(today) : null;
}

/** Every month from `first` to today's that is not `done`, oldest first. */
export function openMonths(first: Month, today: Day, done: Month[]): Month[] {
  const length = Math.max(0, monthsBetween(first, monthOf(today)) + 1);
  return Array.from({ length }, (_, index) => addMonths(first, index)).filter(
    (month) => !done.includes(month),
  );
}

/** The month after today's, or a later one if that is `done` already. */
export function nextMonth(first: Month, today: Day, done: Month[]): Month {
  let month = [first, addMonths(monthOf(today), 1)].sort()[1]!;
  while (done.includes(month)) month = addMonths(month, 1);
  return month;
}

export function withFigures(draft: Draft, figures: Figures[] | null | undefined): Draft {
  const lines = draft.lines.map((line, position) => {
    const { qtyMilli, ratePaise } = figures?.[position] ?? line;
    const same = qtyMilli === line.qtyMilli && ratePaise === line.ratePaise;
    return same ? line : { ...line, qtyMilli, ratePaise, worthPaise: null };
  });
  return { ...draft, lines };
}

/** The draft that was written for the month `from`, for the month `to`. */
export function draftForMonth(draft: Draft, from: Month, to: Month): Draft {
  const inProse = (text: string) => moveMonths(text, from, to, { prose: true });
  const lines = draft.lines.map((line) => ({
    ...line,
    name: moveMonths(line.name, from, to),
    note: inProse(line.note),
  }));
  return { ...draft, lines, notes: inProse(draft.notes) };
}

/** Equal for two bills that charge for the same things, whatever their amounts. */
export const contentsOf = ({ lines }: { lines: Pick<DraftLine, 'name' | 'note'>[] }): string =>
  lines.map(({ name, note }) => searchKey(`${name} ${note}`)).join('\n');
