// Writes an .xlsx a few rows at a time. Libraries build a whole one in a single step, which for a year's sales takes
// most of a gigabyte, and holds the screen for half a minute on a desktop.
import { strToU8 } from 'fflate';
import { RUPEE, sumOf } from '@/domain/base/amounts';
import { daysBetween, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import type { WriteChunk } from '@/domain/base/long-work';
import { zipWriter } from '@/exchange/zip/zip-writer';
import { LAST_ROW } from './sheet';
import { xmlText } from './xml-text';

/** A string is always text: 0401 keeps its zero, and =1+1 is no formula. */
export type WorkbookCell = string | number | null | { paise: number } | { day: Day };

export interface SheetToWrite {
  /** Up to 31 characters, and none of []/\:*? */
  name: string;
  /** Rows that stand above the headings. */
  above?: WorkbookCell[][];
  /** At most 26. A width is in characters. */
  columns: { heading: string; width: number }[];
  /** Calls `add` for each batch of rows. */
  fill(add: (rows: WorkbookCell[][]) => void): Promise<unknown> | void;
}

export const XLSX_FILE = {
  extension: 'xlsx',
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const WIDTH = { least: 12, most: 45, measuredRows: 200 };

/** Columns that are wide enough for their headings and their first rows. */
export function fittedColumns(headings: string[], rows: WorkbookCell[][]): SheetToWrite['columns'] {
  const measured = [headings, ...rows.slice(0, WIDTH.measuredRows)];
  return headings.map((heading, at) => {
    const lengths = measured.map(({ [at]: cell }) => (typeof cell === 'string' ? cell.length + 2 : 0));
    return { heading, width: Math.min(WIDTH.most, Math.max(WIDTH.least, ...lengths)) };
  });
}

/** So many rows are written in a few milliseconds. */
export const ROWS_AT_ONE_GO = 200;

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const PROLOG = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

/** Places in `cellXfs`. */
const STYLE = { text: 1, money: 2, day: 3, heading: 4 };
/** Old versions of SheetJS lose the formats over a line break, or an `xf` with no attributes. */
const STYLES =
  `<styleSheet ${MAIN}><numFmts count="1"><numFmt numFmtId="164" formatCode="dd\\-mm\\-yyyy"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border/></borders><cellStyleXfs count="1"><xf/></cellStyleXfs>
<cellXfs count="5"><xf numFmtId="0"/><xf numFmtId="49" applyNumberFormat="1"/><xf numFmtId="2" applyNumberFormat="1"/>
<xf numFmtId="164" applyNumberFormat="1"/><xf numFmtId="0" fontId="1" applyFont="1"/></cellXfs></styleSheet>`.replaceAll(
    '\n',
    '',
  );
const frozen = (rows: number) =>
  `<sheetViews><sheetView workbookViewId="0"><pane ySplit="${rows}" topLeftCell="A${rows + 1}" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>`;

const EXCELS_DAY_ZERO = '1899-12-30';

function cellXml(cell: WorkbookCell, address: string, textStyle: number): string {
  if (cell === null) return '';
  // An empty text cell keeps its format, so that a barcode that is typed into it keeps its digits.
  if (cell === '') return `<c r="${address}" s="${textStyle}"/>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'string') {
    // Excel would read _x0041_ as the letter A.
    const text = xmlText(cell).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
    return `<c r="${address}" s="${textStyle}" t="inlineStr"><is><t>${text}</t></is></c>`;
  }
  const [style, value] =
    'paise' in cell ? [STYLE.money, cell.paise / RUPEE] : [STYLE.day, daysBetween(EXCELS_DAY_ZERO, cell.day)];
  return `<c r="${address}" s="${style}"><v>${value}</v></c>`;
}

async function writeSheet(
  { above = [], columns, fill }: SheetToWrite,
  put: (xml: string) => void,
): Promise<void> {
  let row = 0;
  function rowXml(cells: WorkbookCell[], textStyle: number): string {
    if (++row > LAST_ROW) throw new AppError('booksTooLong');
    const inside = cells.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + row, textStyle));
    return `<row r="${row}">${inside.join('')}</row>`;
  }
  const add = (rows: WorkbookCell[][]) => put(rows.map((cells) => rowXml(cells, STYLE.text)).join(''));
  const widths = columns.map(
    ({ width }, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`,
  );
  put(`${PROLOG}<worksheet ${MAIN}>${frozen(above.length + 1)}<cols>${widths.join('')}</cols><sheetData>`);
  add(above);
  put(
    rowXml(
      columns.map(({ heading }) => heading),
      STYLE.heading,
    ),
  );
  await fill(add);
  put('</sheetData></worksheet>');
}

function relationships(targets: [type: string, target: string][]): string {
  const each = targets.map(
    ([type, target], at) =>
      `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
  );
  return `${PROLOG}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each.join('')}</Relationships>`;
}

export async function writeWorkbook(sheets: SheetToWrite[], write: WriteChunk, now: number): Promise<void> {
  const zip = zipWriter(write, now);
  const pathOf = (at: number) => `worksheets/sheet${at + 1}.xml`;
  const parts = sheets.map((_, at): [string, string] => ['worksheet', pathOf(at)]);
  parts.push(['styles', 'styles.xml']);
  const types = [...parts, ['sheet.main', 'workbook.xml']].map(
    ([type, path]) => `<Override PartName="/xl/${path}" ContentType="${TYPES}.${type}+xml"/>`,
  );
  const tabs = sheets.map(
    ({ name }, at) => `<sheet name="${xmlText(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`,
  );

  zip.add(
    '[Content_Types].xml',
    `${PROLOG}<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="xml" ContentType="application/xml"/><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${types.join('')}</Types>`,
  );
  zip.add('_rels/.rels', relationships([['officeDocument', 'xl/workbook.xml']]));
  zip.add(
    'xl/workbook.xml',
    `${PROLOG}<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${tabs.join('')}</sheets></workbook>`,
  );
  zip.add('xl/_rels/workbook.xml.rels', relationships(parts));
  zip.add('xl/styles.xml', PROLOG + STYLES);
  for (const [at, sheet] of sheets.entries())
    await zip.stream(`xl/${pathOf(at)}`, (put) => writeSheet(sheet, (xml) => put(strToU8(xml))));
  zip.end();
}

/** A workbook of one sheet that is small enough to hold. */
export async function workbookBytes(
  name: string,
  headings: string[],
  rows: WorkbookCell[][],
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const sheet: SheetToWrite = { name, columns: fittedColumns(headings, rows), fill: (add) => add(rows) };
  await writeWorkbook([sheet], (chunk) => chunks.push(chunk.slice()), 0);
  const bytes = new Uint8Array(sumOf(chunks, ({ length }) => length));
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
}
