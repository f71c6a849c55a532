// Reads the cells of an .xlsx. read-excel-file is not used: it unpacks in a Worker, which a phone lacks, and reads a
// sheet in one go, with no progress and no limits.
import { sumOf } from '@/domain/base/amounts';
import { AppError } from '@/domain/base/errors';
import { partOf, type ReadableFile, type Task } from '@/domain/base/long-work';
import { openZip, ZipError, type ZipEntry } from '@/exchange/zip/zip-reader';
import {
  checkRowCount,
  HEADING_ROWS,
  LAST_ROW,
  MAX_COLUMNS,
  MAX_FILE_BYTES,
  MAX_UNPACKED_BYTES,
  type Cell,
  type Sheet,
} from './sheet';
import { walkXml, type Attributes, type XmlHandlers } from './xml';

const LIMITS = {
  fileBytes: MAX_FILE_BYTES,
  entries: 2000,
  entryBytes: MAX_UNPACKED_BYTES,
  totalBytes: MAX_UNPACKED_BYTES,
};
/** Counts the empty cells between filled ones, which cost memory too. */
const MAX_CELLS = 10_000_000;
/** Excel's own formats for dates and times. */
const DATE_FORMATS = /^(1[4-9]|2[0-2]|4[5-7])$/;
const PERCENT_FORMATS = /^(9|10)$/;
/** Stands for a cell that Excel has turned into a date, as it does with 5-10. Its number would pass for a price. */
export const DATE_PLACEHOLDER = 'dd-mm-yyyy';

type Walk = (name: string | undefined, handlers: XmlHandlers) => Promise<void>;

export async function readWorkbook(file: ReadableFile, task: Task): Promise<Sheet[]> {
  try {
    const entries = await openZip(file, LIMITS);
    const names = new Set(entries.map(({ name }) => partKey(name)));
    const walk = walker(entries, task);
    const parts = await findParts(walk, (part) => names.has(partKey(part)));
    const book = {
      strings: await sharedStrings(walk, parts.strings),
      styles: await cellStyles(walk, parts.styles),
      cellsLeft: MAX_CELLS,
    };
    const sheets = [];
    for (const { name, part } of parts.sheets) sheets.push({ name, rows: await rowsOf(walk, part, book) });
    return sheets;
  } catch (cause) {
    if (!(cause instanceof ZipError)) throw cause;
    throw new AppError(cause.reason === 'tooLarge' ? 'sheetUnpacksLarge' : 'sheetDamaged', { cause });
  }
}

/** Makes a reader of the workbook's XML parts. Each is read at most once, and advances the progress by its size. */
function walker(entries: ZipEntry[], task: Task): Walk {
  const unread = new Map(entries.map((entry) => [partKey(entry.name), entry]));
  const total = sumOf(entries, (entry) => entry.size);
  let done = 0;
  return async (name, handlers) => {
    if (name === undefined) return;
    const entry = unread.get(partKey(name));
    if (!entry) throw new AppError('sheetDamaged');
    unread.delete(partKey(name));
    const bytes = await entry.read(() => task.progress(done / total));
    await walkXml(bytes, handlers, partOf(task, done / total, (done += entry.size) / total));
  };
}

/** Part names are the same in any letter case. */
const partKey = (name: string) => name.replace(/^\//, '').toLowerCase();

/** The parts that this one points to. The package itself is the part with no name. */
async function linksOf(walk: Walk, part: string) {
  const folders = part.split('/');
  const name = folders.pop();
  const links: { id?: string; type: string; part: string }[] = [];
  function add({ Id: id, Type: type = '', Target: target = '' }: Attributes) {
    const path = target.startsWith('/') ? [] : [...folders];
    for (const step of target.split(/[/\\]/)) {
      if (step === '..') path.pop();
      else if (step && step !== '.') path.push(step);
    }
    if (links.push({ id, type, part: path.join('/') }) > LIMITS.entries) throw new AppError('sheetDamaged');
  }
  await walk([...folders, '_rels', `${name}.rels`].join('/'), { open: { Relationship: add } });
  return links;
}

async function findParts(walk: Walk, has: (part: string) => boolean) {
  const ofPackage = has('_rels/.rels') ? await linksOf(walk, '') : [];
  const main = ofPackage.find(({ type }) => type.endsWith('/officeDocument'))?.part ?? 'xl/workbook.xml';
  const listed: Attributes[] = [];
  if (has(main) && /\.xml$/i.test(main)) await walk(main, { open: { sheet: (sheet) => listed.push(sheet) } });
  if (listed.length === 0) throw new AppError('sheetForeign');
  if (listed.length > LIMITS.entries) throw new AppError('sheetDamaged');
  const links = await linksOf(walk, main);
  // Some programs point to these two without writing them.
  const shared = (kind: string) => links.find(({ type, part }) => type.endsWith(kind) && has(part))?.part;
  return {
    strings: shared('/sharedStrings'),
    styles: shared('/styles'),
    sheets: listed
      .filter(({ state = 'visible' }) => state === 'visible')
      .map((sheet) => {
        const id = Object.entries(sheet).find(([name]) => name.endsWith(':id'))?.[1];
        return { name: sheet.name ?? '', part: links.find((link) => link.id === id)?.part };
      }),
  };
}

/** Excel writes a control character as _x000D_. */
const unescapeText = (text: string) =>
  text.replace(/_x([\dA-F]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16))).trim();

async function sharedStrings(walk: Walk, part: string | undefined): Promise<string[]> {
  const strings: string[] = [];
  let text = '';
  await walk(part, {
    open: { si: () => (text = '') },
    close: { t: (run) => (text += run), si: () => strings.push(unescapeText(text)) },
  });
  return strings;
}

interface Style {
  isDate: boolean;
  isPercent: boolean;
  /** The text that the format shows after a positive and a negative number. Tally keeps Dr, Cr and /kg only here. */
  suffixes: (string | undefined)[];
}

function styleOf(id: string, code = ''): Style {
  const format = code.slice(0, 255);
  const marks = format.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  return {
    isDate: DATE_FORMATS.test(id) || /[dmy]/i.test(marks),
    isPercent: PERCENT_FORMATS.test(id) || marks.includes('%'),
    suffixes: format.split(';').map((section) => /" ?([DC]r|\/ ?[a-z]+)\.?"$/i.exec(section)?.[1]),
  };
}

async function cellStyles(walk: Walk, part: string | undefined): Promise<Style[]> {
  const codes = new Map<string | undefined, string>();
  let styles: Style[] = [];
  await walk(part, {
    open: {
      numFmt: ({ numFmtId, formatCode = '' }) => codes.set(numFmtId, formatCode),
      // Drops the `xf` entries read so far: they are named styles, to which no cell points.
      cellXfs: () => (styles = []),
      xf: ({ numFmtId = '' }) => styles.push(styleOf(numFmtId, codes.get(numFmtId))),
    },
  });
  return styles;
}

interface Book {
  strings: string[];
  styles: Style[];
  cellsLeft: number;
}

function valueOf(text: string, { t: type = 'n', s: style }: Attributes, book: Book): Cell {
  if (type === 's') return book.strings[Number(text)] ?? '';
  if (type === 'b') return text === '1' ? 'TRUE' : 'FALSE';
  if (type !== 'n') return unescapeText(text);
  const { isDate, isPercent, suffixes = [] } = book.styles[Number(style)] ?? {};
  if (isDate) return DATE_PLACEHOLDER;
  // Excel shows 15 digits, and stores 19.9 as 19.899999999999999.
  const value = Number((Number(text) * (isPercent ? 100 : 1)).toPrecision(15));
  if (isPercent) return `${value}%`;
  const suffix = suffixes[value < 0 ? 1 : 0];
  return suffix ? `${Math.abs(value).toFixed(2)} ${suffix}` : value;
}

/** The column's index from 0, for an address such as AB12. */
function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at++) column = column * 26 + address.charCodeAt(at) - 64;
  return column - 1;
}

async function rowsOf(walk: Walk, part: string | undefined, book: Book): Promise<Cell[][]> {
  const rows: Cell[][] = [];
  let [row, column, filled, value, inline] = [0, 0, 0, '', ''];
  let cell: Attributes = {};

  function fillUpTo<T>(list: T[], length: number, empty: T) {
    book.cellsLeft -= Math.max(0, length - list.length);
    if (book.cellsLeft < 0) throw new AppError('sheetUnpacksLarge');
    while (list.length < length) list.push(empty);
  }

  function storeCell() {
    // A cell may have both, and they then say the same.
    const text = inline || value;
    if (text === '' || column >= MAX_COLUMNS) return;
    if (!(Number.isInteger(row) && row >= 1 && row <= LAST_ROW && column >= 0))
      throw new AppError('sheetDamaged');
    fillUpTo(rows, row, []);
    if (rows[row - 1]!.length === 0) {
      checkRowCount(++filled, HEADING_ROWS);
      rows[row - 1] = [];
    }
    fillUpTo(rows[row - 1]!, column + 1, '');
    rows[row - 1]![column] = inline ? unescapeText(inline) : valueOf(value, cell, book);
  }

  await walk(part, {
    open: {
      row: ({ r }) => ([row, column] = [r ? Number(r) : row + 1, -1]),
      c: (attributes) =>
        ([cell, column, value, inline] = [
          attributes,
          attributes.r ? columnOf(attributes.r) : column + 1,
          '',
          '',
        ]),
    },
    close: { v: (text) => (value = text), t: (run) => (inline += run), c: storeCell },
  });
  // Rows are padded to one width, or a longer one would look as if a stray comma had shifted its cells.
  const width = rows.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  for (const cells of rows) if (cells.length > 0) fillUpTo(cells, width, '');
  return rows;
}
