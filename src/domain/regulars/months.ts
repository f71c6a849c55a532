import { dayFrom, monthOf, partsOf, type Day } from '@/domain/base/dates';
import { latinDigits } from '@/domain/base/text';

/** `YYYY-MM`. Such months sort as text. */
export type Month = string;

export const firstDayOf = (month: Month): Day => `${month}-01`;

export function addMonths(start: Month, count: number): Month {
  const { year, month } = partsOf(firstDayOf(start));
  return monthOf(dayFrom(year, month + count, 1));
}

export function monthsBetween(from: Month, to: Month): number {
  const [start, end] = [partsOf(firstDayOf(from)), partsOf(firstDayOf(to))];
  return (end.year - start.year) * 12 + end.month - start.month;
}

/** Each way to write the months. A name keeps its way, and is written in the first of a month's spellings. */
const WAYS = [
  'january february march april may june july august september october november december',
  'jan feb mar apr may jun jul aug sep|sept oct nov dec',
  'जनवरी फ़रवरी|फरवरी|\u095Eरवरी मार्च अप्रैल|अप्रेल मई जून जुलाई अगस्त सितंबर|सितम्बर अक्टूबर|अक्तूबर नवंबर|नवम्बर दिसंबर|दिसम्बर',
  // Without its mark of a short form, जन is "people".
  'जन॰|जन. फ़र॰|फर॰|फ़र.|फर.|फ़र|फर मार्च अप्रै॰|अप्रै.|अप्रै मई जून जुल॰|जुल.|जुला|जुल अग॰|अग.|अग सित॰|सित.|सितं|सित अक्टू॰|अक्तू॰|अक्टू.|अक्टू|अक्तू नव॰|नव.|नवं दिस॰|दिस.|दिसं|दिस',
].map((way) => way.split(' ').map((month) => month.split('|')));

const NAMES = WAYS.flat(2)
  .sort((a, b) => b.length - a.length)
  .map((name) => name.replace('.', '\\.'));
const DIGIT = '[0-9०-९]';
const DATED_NAME = new RegExp(
  `(?:(?<!${DIGIT})(${DIGIT}{2})(st|th)?([ -]))?(?<![\\p{L}\\p{M}])(${NAMES.join('|')})(?![\\p{L}\\p{M}])` +
    // A school year, such as 2026-27, is not the month's year.
    `(?:([ ,.'’/-]{0,2})(${DIGIT}{4}|${DIGIT}{2})(?!${DIGIT}|[-–/]${DIGIT}|\\p{L}))?`,
  'giu',
);

function casedLike(model: string, name: string): string {
  if (model === model.toLowerCase()) return name;
  return model === model.toUpperCase() ? name.toUpperCase() : name[0]!.toUpperCase() + name.slice(1);
}

function digitsLike(model: string, value: number): string {
  const digits = String(value).slice(-model.length);
  return model === latinDigits(model) ? digits : digits.replace(/\d/g, (digit) => '०१२३४५६७८९'[+digit]!);
}

const daysIn = (year: number, month: number) => partsOf(dayFrom(year, month + 1, 0)).date;

/** What a match of `DATED_NAME` says, in text that was written in the month `from`. Null if it is no month. */
function readName(found: (string | undefined)[], from: Month) {
  const [day = '', ordinal = '', beforeName = '', name = '', beforeYear = '', digits = ''] = found;
  const spelling = name.toLowerCase();
  const way = WAYS.find((each) => each.flat().includes(spelling));
  if (!way) return null;
  const month = way.findIndex((spellings) => spellings.includes(spelling)) + 1;

  // Digits that are far from this year are a date or a count.
  const written = partsOf(firstDayOf(from));
  const typedYear = Number(latinDigits(digits)) + (digits.length === 2 ? 2000 : 0);
  const hasYear = Math.abs(typedYear - written.year) <= 1;
  const year = hasYear ? typedYear : written.year + Math.round((written.month - month) / 12);
  return { day, ordinal, beforeName, name, beforeYear, digits, way, month, year, hasYear };
}

/** In prose, "may" before a word is a verb. */
const isVerb = (text: string, at: number) => /^may \p{L}/iu.test(text.slice(at));

/**
 * Text that was written in the month `from`, as it reads in the month `to`: "Fees, Dec 2026" becomes "Fees, Jan 2027".
 * Every name moves by as much, so a bill for the month before stays so.
 */
export function moveMonths(text: string, from: Month, to: Month, { prose = false } = {}): string {
  const by = monthsBetween(from, to);
  if (by === 0) return text;
  return text.replace(DATED_NAME, (whole: string, ...found: (string | undefined)[]) => {
    const read = readName(found, from);
    if (!read || (prose && isVerb(text, Number(found[6])))) return whole;
    const { day, ordinal, beforeName, name, beforeYear, digits, way, month, year, hasYear } = read;
    const moved = partsOf(dayFrom(year, month + by, 1));

    const [date, lastDate] = [Number(latinDigits(day)), daysIn(moved.year, moved.month)];
    const endsMonth = date === daysIn(year, month) || (date > lastDate && date <= 31);
    return [
      endsMonth ? digitsLike(day, lastDate) + (ordinal && (lastDate === 31 ? 'st' : 'th')) : day + ordinal,
      beforeName,
      casedLike(name, way[moved.month - 1]![0]!),
      beforeYear,
      hasYear ? digitsLike(digits, moved.year) : digits,
    ].join('');
  });
}

/** The first month that text from the month `from` names as a whole. A day, as in "Pay by 5 Jan", is passed over. */
export function monthNamedIn(text: string, from: Month, { prose = false } = {}): Month | null {
  for (const match of text.matchAll(DATED_NAME)) {
    const read = readName(match.slice(1), from);
    if (!read || (prose && isVerb(text, match.index))) continue;
    const isDay = !read.hasYear && read.digits !== '';
    const followsDay = read.day !== '' || /\d(st|nd|rd|th)? $/i.test(text.slice(0, match.index));
    if (!isDay && !followsDay) return monthOf(dayFrom(read.year, read.month, 1));
  }
  return null;
}

/** "Fees, Dec 2026" becomes "Fees, ". */
export const withoutMonths = (text: string): string => text.replace(DATED_NAME, '$1$2$3');
