// What each column of a sheet holds, going by its cells. Headings are too many to know them all.
import { attempt } from '@/domain/base/errors';
import type { Task } from '@/domain/base/long-work';
import { parseBuyerGstin } from '@/domain/gst/gstin';
import { paced } from '@/domain/importing/paced';
import { isEan } from '@/domain/products/barcode';
import { anyHeading, headingKey } from '@/domain/scanning/price-list-headings';
import { meansEmpty, readPhone } from './cells';
import type { Layout } from './layout';
import { MAX_COLUMNS, quoted, type Cell, type Sheet } from './sheet';
import { isTotalRow } from './table-rows';
import { DATE_PLACEHOLDER } from './workbook';

/** Serial numbers, dates and columns of zeros are "other". */
type Shape = 'words' | 'figures' | 'phones' | 'gstins' | 'barcodes' | 'other';

export interface FilledColumn {
  at: number;
  /** As the file has it, or else the column's letter. */
  heading: string;
  /** The heading in the form that `headingKey` gives. */
  key: string;
  shape: Shape;
  /** Its first filled cells, and the rows that they are in. */
  cells: Cell[];
  rows: Cell[][];
}

const SAMPLED_CELLS = 40;
const FIGURE =
  /^[-−(]?(\p{Sc}|rs\.?|inr|रु\.?)?[ :]*[-−(]?\.?[\d०-९][\d०-९.,'’ ]*\)? ?(\/[-=]|%|₹|(\/|per)? ?[\p{L}\p{M}]{1,6}\.?)?$/iu;
const SERIAL_HEADING = anyHeading(
  '((s|sr|sl|serial|क्र|क्रम) ?)?(no|number|सं|संख्या)?',
  's|sr|sl|sn|serial|index|क्र|क्रम',
  '(.* )?id',
);

const columnLetters = (at: number): string =>
  (at < 26 ? '' : columnLetters(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));

const isPhone = (text: string) =>
  /^[+(0 ]*(91)?[ )-]*0?[6-9]|^\+/.test(text) && typeof attempt(() => readPhone(text)) === 'string';

function shapeOf(cells: Cell[], key: string): Shape {
  const texts = cells.map(quoted).filter((text) => !meansEmpty(text) && text !== DATE_PLACEHOLDER);
  const mostly = (fits: (text: string, at: number) => boolean) =>
    texts.filter(fits).length > texts.length * 0.6;
  const runsOn = mostly((text, at) => at === 0 || Number(text) === Number(texts[at - 1]) + 1);
  const isSerial = key ? SERIAL_HEADING.test(key) : runsOn && Number(texts[0]) <= 1;
  if (isSerial || (runsOn && texts.length > 3 && Number(texts[0]) <= 1)) return 'other';
  if (mostly(isEan)) return 'barcodes';
  if (mostly(isPhone)) return 'phones';
  if (mostly((text) => text.length === 15 && typeof attempt(() => parseBuyerGstin(text)) === 'string'))
    return 'gstins';
  if (mostly((text) => FIGURE.test(text)))
    return texts.some((text) => /[1-9१-९]/.test(text)) ? 'figures' : 'other';
  return mostly((text) => /\p{L}/u.test(text)) ? 'words' : 'other';
}

/** Every column that has anything under its heading. */
export async function surveyColumns(
  { rows }: Sheet,
  { headingRow, headings }: Layout<string>,
  task: Task,
): Promise<FilledColumn[]> {
  const rowsByColumn: Cell[][][] = [];
  const hasNonZero: boolean[] = [];
  await paced(rows, task, (cells, row) => {
    if (row <= headingRow || isTotalRow(cells)) return;
    for (let at = 0; at < Math.min(cells.length, MAX_COLUMNS); at++) {
      if (cells[at] === '') continue;
      const sampled = (rowsByColumn[at] ??= []);
      // A column of balances may start with many zeros.
      if (sampled.length < SAMPLED_CELLS || (!hasNonZero[at] && Number(cells[at]) !== 0)) sampled.push(cells);
      hasNonZero[at] ||= Number(cells[at]) !== 0;
    }
  });
  const columns: FilledColumn[] = [];
  for (const [at, sampled] of rowsByColumn.entries()) {
    if (!sampled) continue;
    await task.progress(0.99);
    const [heading, cells] = [headings[at] ?? '', sampled.map((row) => row[at]!)];
    const key = headingKey(heading);
    columns.push({
      at,
      heading: quoted(heading) || columnLetters(at),
      key,
      shape: shapeOf(cells, key),
      cells,
      rows: sampled,
    });
  }
  return columns;
}

/** The first few different cells of a column. */
export const samplesOf = ({ cells }: FilledColumn): string =>
  [...new Set(cells.map(quoted))].slice(0, 3).join(', ');
