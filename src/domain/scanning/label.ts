import { searchKey, tidyLine } from '@/domain/base/text';
import { readPrices } from './label-price';
import { gapAfter, sizeOf, type FoundText } from './label-text';

const MAX_NAMES = 10;
const MAX_PRICES = 3;

export interface Label {
  /** What the product may be called, largest print first. */
  names: string[];
  /** What its MRP may be, in paise. */
  prices: number[];
}

function namesIn(lines: FoundText[]): string[] {
  const names = lines
    .map(({ text, corners }) => ({ name: tidyLine(text), size: corners ? sizeOf(corners) : 0 }))
    .filter(({ name }) => [...name].length >= 2 && /[\p{L}\p{N}]/u.test(name))
    .sort((a, b) => b.size - a.size)
    .map(({ name }) => name);
  const keys = names.map(searchKey);
  return names.filter((name, index) => keys.indexOf(searchKey(name)) === index).slice(0, MAX_NAMES);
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
export function readLabel(lines: FoundText[]): Label {
  return { names: namesIn(lines), prices: readPrices(rowsOf(lines)).slice(0, MAX_PRICES) };
}
