import { namesIn } from './label-names';
import { readPrices } from './label-price';
import { gapAfter, type FoundLine, type FoundText } from './label-text';

const MAX_PRICES = 3;
/** No price is better than a wrong one. */
const SURE_FIGURE = 0.8;

export interface Label {
  /** What the product may be called, the likeliest first. */
  names: string[];
  /** What its MRP may be, in paise. */
  prices: number[];
}

/** The line with a # for each digit of a figure that was not read surely. */
function withSureFigures(line: FoundLine): FoundText {
  const isUnsure = ({ text, sureness = 1 }: FoundText) => sureness < SURE_FIGURE && !/^r5\W?$/i.test(text);
  if (!line.words?.some(isUnsure)) return line;
  const words = line.words.map((word) => (isUnsure(word) ? word.text.replace(/\p{Nd}/gu, '#') : word.text));
  return { ...line, text: words.join(' ') };
}

/** A recogniser breaks a line at a wide gap, such as the one between "MRP" and its stamped figure. */
function rowsOf(lines: FoundText[]): string[] {
  const nextOnRow = lines.map((line) => {
    const gaps = lines.map(
      ({ corners }) => (line.corners && corners && gapAfter(line.corners, corners)) ?? 0,
    );
    return lines[gaps.indexOf(Math.min(...gaps.filter((gap) => gap > 0)))];
  });
  const taken = new Set<FoundText>();
  function rowFrom(line: FoundText | undefined): string[] {
    if (!line || taken.has(line)) return [];
    taken.add(line);
    return [line.text, ...rowFrom(nextOnRow[lines.indexOf(line)])];
  }
  return lines.filter((line) => !nextOnRow.includes(line)).map((line) => rowFrom(line).join(' '));
}

/** `lines` are in reading order. */
export function readLabel(lines: FoundLine[]): Label {
  // A recogniser that says how sure it is does not take a rupee sign surely for a digit.
  const digitsAreSure = lines.some(({ words }) => words?.some(({ sureness }) => sureness !== undefined));
  const prices = readPrices(rowsOf(lines.map(withSureFigures)), digitsAreSure);
  return { names: namesIn(lines), prices: prices.slice(0, MAX_PRICES) };
}
