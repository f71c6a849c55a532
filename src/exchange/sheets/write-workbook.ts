import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';
import { RUPEE } from '@/domain/base/amounts';
import type { Day } from '@/domain/base/dates';

/** A string is always text: 0401 keeps its zero, and =1+1 is no formula. */
export type WorkbookCell = string | number | null | { paise: number } | { day: Day };

export interface SheetToWrite {
  /** Up to 31 characters, and none of []/\:*? */
  name: string;
  /** Rows that stand above the headings, such as a title or totals. */
  above?: WorkbookCell[][];
  headings: string[];
  rows: WorkbookCell[][];
}

export const XLSX_FILE = {
  extension: 'xlsx',
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const WIDTH = { least: 12, most: 45, measuredRows: 200 };

// The library drops U+FFFD, which a name may hold, so it travels as a private character and is put back at the end.
const [REPLACEMENT, STAND_IN] = ['\ufffd', '\u{10fffd}'];
const STRINGS = 'xl/sharedStrings.xml';

function withReplacementsBack(bytes: Uint8Array): Uint8Array {
  const stringsOnly = unzipSync(bytes, { filter: ({ name }) => name === STRINGS });
  const strings = strFromU8(stringsOnly[STRINGS] ?? new Uint8Array());
  if (!strings.includes(STAND_IN)) return bytes;
  return zipSync({ ...unzipSync(bytes), [STRINGS]: strToU8(strings.replaceAll(STAND_IN, REPLACEMENT)) });
}

function cellOf(cell: WorkbookCell): Cell {
  if (cell === null || typeof cell === 'number') return cell;
  // The format keeps it text when the owner types over it, too.
  if (typeof cell === 'string')
    return { type: String, value: cell.replaceAll(REPLACEMENT, STAND_IN), format: '@' };
  if ('paise' in cell) return { value: cell.paise / RUPEE, format: '0.00' };
  return { value: new Date(cell.day), format: 'dd-mm-yyyy' };
}

function widthsOf({ headings, rows }: SheetToWrite) {
  const measured = [headings, ...rows.slice(0, WIDTH.measuredRows)];
  return headings.map((_, at) => {
    const lengths = measured.map(({ [at]: cell }) => (typeof cell === 'string' ? cell.length + 2 : 0));
    return { width: Math.min(WIDTH.most, Math.max(WIDTH.least, ...lengths)) };
  });
}

/** The bytes of an .xlsx. */
export async function writeWorkbook(sheets: SheetToWrite[]): Promise<Uint8Array> {
  const written = sheets.map((sheet) => {
    const { name, above = [], headings, rows } = sheet;
    return {
      sheet: name,
      columns: widthsOf(sheet),
      stickyRowsCount: above.length + 1,
      data: [
        ...above.map((cells) => cells.map(cellOf)),
        headings.map((value): Cell => ({ value, fontWeight: 'bold' })),
        ...rows.map((cells) => cells.map(cellOf)),
      ],
    };
  });
  return withReplacementsBack(new Uint8Array(await writeXlsxFile(written).toArrayBuffer()));
}
