// A bill that repeats each month: which months it is still owed for, and what each month's bill says.
import { monthOf, type Day } from '@/domain/base/dates';
import type { Draft, DraftLine } from '@/domain/sales/bill';
import { addMonths, monthsBetween, moveMonths, type Month } from './months';

/** What can be changed of a line without making a new bill. */
export type Figures = Pick<DraftLine, 'qtyMilli' | 'ratePaise'>;

/** A line's figures in place of the pattern's. They hold while the line has that name. */
export interface ChangedLine extends Figures {
  name: string;
  /** What months `before` a change are charged, oldest first. Such a month may still wait for its bill. */
  earlier?: (Figures & { before: Month })[];
}

/** Why a month may not need its bill. Such a bill is offered without its tick. */
export type Doubt =
  | { why: 'cancelled' | 'patternCancelled' | 'billedByHand'; number: string }
  | { why: 'twin' | 'restored' | 'newerPattern' };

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

function figuresIn(month: Month, line: DraftLine, changed: ChangedLine | undefined): Figures {
  const { qtyMilli, ratePaise } =
    changed?.name === line.name ? (changed.earlier?.find(({ before }) => month < before) ?? changed) : line;
  return { qtyMilli, ratePaise };
}

/** The pattern's `lines` with these `figures` from the month `from` on. Months before it keep what they had. */
export function changeFrom(
  from: Month,
  figures: Figures[],
  lines: DraftLine[],
  soFar: ChangedLine[] | null,
): ChangedLine[] {
  return lines.map((line, position) => {
    const changed = soFar?.[position];
    const { qtyMilli, ratePaise } = figures[position] ?? line;
    const kept =
      changed?.name === line.name ? (changed.earlier ?? []).filter(({ before }) => before < from) : [];
    const earlier = [...kept, { ...figuresIn(addMonths(from, -1), line, changed), before: from }];
    return { name: line.name, qtyMilli, ratePaise, earlier };
  });
}

/** The draft that was written for the month `from`, in the words of the month `to`. */
function movedOn(draft: Draft, from: Month, to: Month): Draft {
  const inProse = (text: string) => moveMonths(text, from, to, { prose: true });
  const lines = draft.lines.map((line) => ({
    ...line,
    name: moveMonths(line.name, from, to),
    note: inProse(line.note),
  }));
  return { ...draft, lines, notes: inProse(draft.notes) };
}

/** A repeat's bill for that month. */
export function draftForMonth(
  pattern: Draft,
  { patternMonth, figures }: { patternMonth: Month; figures: ChangedLine[] | null },
  month: Month,
): Draft {
  const own = pattern.lines.map((line, position) => figuresIn(month, line, figures?.[position]));
  return movedOn(withFigures(pattern, own), patternMonth, month);
}
