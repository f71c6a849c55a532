// WhatsApp shrinks a picture until its longer side is about 1600 pixels. So a long bill grows sideways, and then into
// more pictures, and never into a strip. Sizes are in the units of a picture whose items are in type of 14.
import { sumOf } from '@/domain/base/amounts';
import type { BillView, Cell, Table } from './types';

/** A digit in the widest of the phones' typefaces, so that no figure wraps. The padding leaves room for a % sign. */
const DIGIT = 8.8;
const CELL_PADDING = 18;
const LETTER = 7.6;
const ROW = { line: 20, note: 15, padding: 9 };
/** A figure or a unit that is longer than this wraps. */
const LONGEST_FIGURE = 18;
const NARROWEST = { table: 700, name: 210 };
/** Above this the items go into two columns, and above twice `MOST` into another picture. */
const COLUMN_HEIGHT = { alone: 640, most: 1360 };

export interface BillPicture {
  /** The items, in one column or two. */
  tables: Table[];
  tableWidth: number;
  /** "2 / 3". Null when the bill is one picture. */
  place: string | null;
  /** The last picture has the totals and the QR. */
  isLast: boolean;
}

/** Each column's width. A name's is null, since it takes the rest. */
export function columnWidths({ columns, rows }: Table): (number | null)[] {
  const length = ({ text = '', note = '' }: Partial<Cell> = {}) => Math.max(text.length, note.length * 0.75);
  return columns.map(({ heading, kind }, index) => {
    const longest = Math.max(heading.length * 0.85, ...rows.map((row) => length(row[index])));
    return kind === 'name' ? null : Math.ceil(Math.min(longest, LONGEST_FIGURE) * DIGIT + CELL_PADDING);
  });
}

/** An estimate, which only decides where a column ends. */
function rowHeight(row: Cell[], widths: number[]): number {
  const lines = (text: string, index: number) => Math.ceil((text.length * LETTER) / widths[index]!);
  const heights = row.map(
    ({ text, note = '' }, index) => lines(text, index) * ROW.line + lines(note, index) * ROW.note,
  );
  return Math.max(...heights) + ROW.padding;
}

export function billPictures({ wide: { items } }: BillView): BillPicture[] {
  const widths = columnWidths(items);
  const figures = sumOf(widths, (width) => width ?? 0);
  const tableWidth = Math.max(NARROWEST.table, figures + NARROWEST.name);
  const filled = widths.map((width) => width ?? tableWidth - figures);
  const heights = items.rows.map((row) => rowHeight(row, filled));
  const height = sumOf(heights, Number);
  const pictures = Math.ceil(height / (2 * COLUMN_HEIGHT.most));
  const across = height > COLUMN_HEIGHT.alone ? 2 : 1;

  const tables = Array.from({ length: pictures * across }, (): Table => ({ ...items, rows: [] }));
  let above = 0;
  items.rows.forEach((row, index) => {
    tables[Math.floor((above * tables.length) / height)]!.rows.push(row);
    above += heights[index]!;
  });
  return Array.from({ length: pictures }, (_, index) => ({
    tables: tables.slice(index * across, (index + 1) * across),
    tableWidth,
    place: pictures > 1 ? `${index + 1} / ${pictures}` : null,
    isLast: index === pictures - 1,
  }));
}

const SAMPLE_ROWS = 5;

/** For showing a look: one short page, in which a row of dots stands for the rest of a long bill. */
export function samplePicture(view: BillView): BillPicture {
  const { columns, rows } = view.wide.items;
  const rest = rows.length > SAMPLE_ROWS ? [columns.map(() => ({ text: '…' }))] : [];
  const tables = [{ columns, rows: [...rows.slice(0, SAMPLE_ROWS), ...rest] }];
  return { ...billPictures(view)[0]!, tables, place: null, isLast: true };
}
