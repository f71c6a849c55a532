import { strToU8, zipSync } from 'fflate';
import { AppError } from '@/domain/base/errors';
import { isOpen, type Answers } from '@/domain/importing/questions';
import { customerList } from '@/exchange/lists/customer-list';
import { productList } from '@/exchange/lists/product-list';
import { readList, type AskingKind } from '@/exchange/sheets/read-list';
import { readSheets } from '@/exchange/sheets/read-sheets';
import { fileOf, unwatched } from './backups';

type Content = string | Uint8Array;

/** It throws where the screen would have neither rows nor a question to show. */
async function readFile<Entry>(
  kind: AskingKind<string, Entry>,
  content: Content,
  answers: Answers,
  task = unwatched,
) {
  const [sheet] = await readSheets(
    fileOf(typeof content === 'string' ? strToU8(content) : content),
    kind,
    task,
  );
  const list = await readList(sheet, kind, { answers, roles: {} }, task);
  if (!list.isUsable && !list.questions.some(isOpen)) throw new AppError(kind.unusable);
  return list;
}

export const readProducts = (content: Content, answers: Answers = {}, task = unwatched) =>
  readFile(productList, content, answers, task);
export const readCustomers = (content: Content, answers: Answers = {}) =>
  readFile(customerList, content, answers);

/** A string, a number, nothing, or the attributes and content of a cell as Excel writes it. */
type Value = string | number | null | { attributes: string; content: string };

/** An .xlsx as Excel saves one, with shared strings. Style 1 is a date. */
export function workbook(
  sheets: Record<string, Value[][]>,
  more: Record<string, string | Uint8Array> = {},
): Uint8Array {
  const strings = new Map<string, number>();
  const escaped = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  function cell(value: Value, address: string) {
    if (value === null) return `<c r="${address}" s="0"/>`;
    if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
    if (typeof value === 'object') return `<c r="${address}" ${value.attributes}>${value.content}</c>`;
    if (!strings.has(value)) strings.set(value, strings.size);
    return `<c r="${address}" t="s"><v>${strings.get(value)}</v></c>`;
  }
  const row = (values: Value[], at: number) =>
    `<row r="${at + 1}">${values.map((value, column) => cell(value, String.fromCharCode(65 + column) + (at + 1))).join('')}</row>`;
  const link = (id: string, type: string, target: string) =>
    `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
  const names = Object.keys(sheets);
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${names.map((name, at) => `<sheet name="${name}" r:id="rId${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, at) => link(`rId${at}`, 'worksheet', `worksheets/sheet${at}.xml`)).join('')}${link('a', 'sharedStrings', 'sharedStrings.xml')}${link('b', 'styles', 'styles.xml')}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf numFmtId="0"/><xf numFmtId="16"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.values(sheets).map((rows, at) => [
        `xl/worksheets/sheet${at}.xml`,
        `<worksheet><sheetData>${rows.map(row).join('')}</sheetData></worksheet>`,
      ]),
    ),
    'xl/sharedStrings.xml': `<sst>${[...strings.keys()].map((text) => `<si><t>${escaped(text)}</t></si>`).join('')}</sst>`,
    ...more,
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([name, part]) => [name, typeof part === 'string' ? strToU8(part) : part]),
    ),
    { level: 1 },
  );
}
