// Which month a bill is for. Its words say so where they name one, and otherwise its date does.
import { monthOf, partsOf, type Day } from '@/domain/base/dates';
import { searchKey } from '@/domain/base/text';
import type { DraftLine } from '@/domain/sales/bill';
import { addMonths, monthNamedIn, monthsBetween, withoutMonths, type Month } from './months';

type Line = Pick<DraftLine, 'name' | 'note' | 'qtyMilli' | 'ratePaise'>;

interface Wording {
  lines: Line[];
  notes: string;
}

type Dated = Wording & { date: Day };

/** The fee itself, and not what goes with it. */
const dearestOf = ({ lines }: Wording): Line =>
  lines.reduce((most, line) =>
    line.qtyMilli * line.ratePaise > most.qtyMilli * most.ratePaise ? line : most,
  );

const monthOfLine = ({ name, note }: Line, written: Month) =>
  monthNamedIn(name, written) ?? monthNamedIn(note, written, { prose: true });

/** The month that a bill from the month `written` says it is for, or that one of its lines is for. */
export const monthNamedOn = (bill: Wording, written: Month, line = dearestOf(bill)): Month | null =>
  monthOfLine(line, written) ?? monthNamedIn(bill.notes, written, { prose: true });

/**
 * The repeat's month that a name stands for, given that the bill of its month `known.month` names `known.named`. Null
 * if that month is `billed` already: the name was then left on a duplicate of its bill, and says nothing.
 */
function monthMeant(named: Month, known: { month: Month; named: Month }, billed: Month[]): Month | null {
  const month = addMonths(known.month, monthsBetween(known.named, named));
  return billed.includes(month) ? null : month;
}

/** From this day of a month, a bill that names the next month is that month's, made a little early. */
const EARLY_FROM = 20;

/**
 * The month that a new pattern stands for, or null for that of its date. One that is `replacing` another keeps in step
 * with it: if December's bill said "Nov", a bill that says "Dec" is January's, whenever it was made.
 */
export function patternMonthOf(
  bill: Dated,
  replacing: { pattern: Wording; month: Month; billed: Month[] } | null,
): Month | null {
  const dated = monthOf(bill.date);
  const named = monthOfLine(dearestOf(bill), dated);
  if (!named) return null;
  const namedBefore = replacing && monthOfLine(dearestOf(replacing.pattern), replacing.month);
  if (!namedBefore)
    return named === addMonths(dated, 1) && partsOf(bill.date).date >= EARLY_FROM ? named : null;
  const month = monthMeant(named, { month: replacing.month, named: namedBefore }, replacing.billed);
  return month === dated ? null : month;
}

/** Equal for two bills that charge for the same things in the same words, whatever their amounts. */
export const contentsOf = ({ lines }: Pick<Wording, 'lines'>): string =>
  lines.map(({ name, note }) => searchKey(`${name} ${note}`)).join('\n');

const thingIn = (text: string) => searchKey(withoutMonths(text)).replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** A note tells two pupils of one parent apart. */
function isSameThing(a: Line, b: Line): boolean {
  const [noteA, noteB] = [thingIn(a.note), thingIn(b.note)];
  return thingIn(a.name) === thingIn(b.name) && (!noteA || !noteB || noteA === noteB);
}

/** Whether `other` already charges for what `monthly` would in that month, perhaps in other words or with more. */
export function chargesFor(other: Dated, monthly: Wording, month: Month, billed: Month[]): boolean {
  const [fee, dated] = [dearestOf(monthly), monthOf(other.date)];
  const known = { month, named: monthNamedOn(monthly, month) ?? month };
  return other.lines.some((line) => {
    const named = monthNamedOn(other, dated, line);
    const meant = named && monthMeant(named, known, billed);
    if (!meant) return dated === month && isSameThing(line, fee);
    return meant === month && (isSameThing(line, fee) || line.ratePaise === fee.ratePaise);
  });
}
