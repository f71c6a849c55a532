import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { AppError } from '@/domain/base/errors';
import { tidyLine } from '@/domain/base/text';
import { productList } from '@/exchange/lists/product-list';
import { unwatched } from '@test/support/backups';
import { readCustomers, readProducts, workbook } from '@test/support/sheets';
import { csvText } from './csv';
import { readSheets } from './read-sheets';

const CLEAN = 'Name,Price,GST\nTea,15,5\n"Cable, 1 m","1,199",18\n';
const BOOK = workbook({
  Items: [
    ['Name', 'Price', 'GST'],
    ['Tea', 15, 5],
  ],
});
const withSheet = (rows: string) =>
  workbook({ Items: [] }, { 'xl/worksheets/sheet0.xml': `<sheetData>${rows}</sheetData>` });

test.each([
  [
    'semicolons under a title with commas',
    'Tea Corner, Pune, January\n\nNAME;PRICE;GST\nTea;15,00;5\nCable, 1 m;1199,00;18',
  ],
  ['a line that names the separator', 'sep=|\r\nName|Price|GST\r\nTea|15|5\r\nCable, 1 m|1199|18'],
  ['mixed line ends and empty rows', CLEAN.replace('\n', '\r').replace('5\n', '5\r\n,,\n\n')],
  ['spaces after the commas', 'Name, Price, GST\nTea, 15, 5\n"Cable, 1 m", "1,199", 18'],
  ['a comma at the end of each row', 'Name,Price,GST\nTea,15,5,\n"Cable, 1 m","1,199",18,'],
  ['UTF-16, high byte first', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
])('a file with %s reads like a clean one', async (_, content) => {
  expect(await readProducts(content)).toMatchObject({
    entries: [
      { name: 'Tea', pricePaise: 1500, gstBp: 500 },
      { name: 'Cable, 1 m', pricePaise: 119_900, gstBp: 1800 },
    ],
    problems: [],
  });
});

const rowsOf = (count: number) =>
  `Name,Price\n${Array.from({ length: count }, (_, at) => `Item ${at},5`).join('\n')}`;

test.each([
  ['an old .xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'sheetOldExcel'],
  ['a web page saved as .xls', () => '<html><table><tr><td>Name', 'sheetOldExcel'],
  ['a PDF', () => '%PDF-1.7', 'sheetForeign'],
  ['another zip', () => zipSync({ 'content.xml': strToU8('<a/>') }), 'sheetForeign'],
  ['a workbook cut short', () => BOOK.subarray(0, 300), 'sheetDamaged'],
  ['Windows text', () => Buffer.from('Name,Price\nCafé,15', 'latin1'), 'sheetUndecodable'],
  ['UTF-16 with no mark', () => Buffer.from(CLEAN, 'utf16le'), 'sheetUndecodable'],
  ['an open quotation mark', () => 'Name,Price\n"Tea,15\nCup,5', 'sheetOpenQuote'],
  ['nothing', () => '\n,,\n', 'sheetEmpty'],
  ['names alone', () => 'Tea\nCup', 'sheetNoProductColumns'],
  ['50,001 rows', () => rowsOf(50_001), 'sheetTooLong'],
  ['a workbook of 60,000 rows', () => withSheet('<row><c><v>1</v></c></row>'.repeat(60_000)), 'sheetTooLong'],
  ['a cell beyond the last row', () => withSheet('<row r="999999999"><c><v>1</v></c></row>'), 'sheetDamaged'],
])('%s is refused with its cause', async (_, content, code) => {
  await expect(readProducts(content())).rejects.toMatchObject({ code });
});

test('a file past 20 MB is refused unread, and a workbook that unpacks past 100 MB is never unpacked', async () => {
  const read = jest.fn();
  await expect(
    readSheets({ name: '', size: 20 * 2 ** 20 + 1, read }, productList, unwatched),
  ).rejects.toMatchObject({ code: 'sheetTooLarge' });
  expect(read).not.toHaveBeenCalled();

  const bomb = Buffer.from(BOOK);
  bomb.writeUInt32LE(101 * 2 ** 20, bomb.indexOf('PK\x01\x02') + 24);
  await expect(readProducts(bomb)).rejects.toMatchObject({ code: 'sheetUnpacksLarge' });
});

test('exactly 50,000 rows are read, with progress on the way', async () => {
  const progress = jest.fn(async () => undefined);
  expect((await readProducts(rowsOf(50_000), {}, { ...unwatched, progress })).entries).toHaveLength(50_000);
  expect(progress).toHaveBeenCalledWith(expect.closeTo(0.5, 1));
});

test('a long file reads the same wherever its pieces end, and rows keep their numbers after blank ones', async () => {
  const names = Array.from({ length: 3000 }, (_, at) => `चाय "${at}", ${'🍵'.repeat(at % 7)}\r\nlarge`);
  const csv = `${csvText([['Name', 'Price'], ...names.map((name) => [name, 5])])}${',\r\n'.repeat(40_000)}Caf\ufffd,6`;
  for (const content of [csv, Buffer.from(`\ufeff${csv}`, 'utf16le')]) {
    const { entries, problems } = await readProducts(content);
    expect(entries.map(({ name }) => name)).toEqual([...names.map(tidyLine), 'Caf\ufffd']);
    expect([entries.at(-1).row, problems]).toEqual([43_002, []]);
  }
});

test('a phonetic guide or an extension is no part of a cell, and a percent is as the sheet shows it', async () => {
  const name = '<is><t>Tea</t><rPh><t>ti</t></rPh></is>';
  const row = [
    { attributes: 't="inlineStr"', content: name },
    { attributes: '', content: '<v>32</v><extLst><ext><x:v>7</x:v></ext></extLst>' },
    { attributes: 's="1"', content: '<v>0.07</v>' },
  ];
  const styles = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="9"/></cellXfs></styleSheet>';
  const file = workbook({ Items: [['Name', 'Price', 'Sale discount'], row] }, { 'xl/styles.xml': styles });
  expect((await readProducts(file)).entries).toMatchObject([
    { name: 'Tea', pricePaise: 3200, discountBp: 700 },
  ]);
});

test('a workbook’s parts are found by their relationships, wherever they are', async () => {
  const link = '<Relationship Type="a/officeDocument" Target="/Book/Workbook.xml"/>';
  const moved = Object.entries(unzipSync(BOOK)).map(([name, part]) => [name.replace('xl/', 'book/'), part]);
  const file = zipSync({ ...Object.fromEntries(moved), '_rels/.rels': strToU8(link) });
  expect((await readProducts(file)).entries).toMatchObject([{ name: 'Tea' }]);
});

async function expectResultOrRefusal(content: string | Uint8Array) {
  const refusal = (error: unknown) => void expect(error).toBeInstanceOf(AppError);
  for (const { name, pricePaise } of (await readProducts(content).catch(refusal))?.entries ?? []) {
    expect(name).not.toBe('');
    expect(Number.isSafeInteger(pricePaise) && pricePaise >= 0).toBe(true);
  }
  for (const { opening } of (await readCustomers(content).catch(refusal))?.entries ?? []) {
    expect(Number.isSafeInteger(opening ?? 0)).toBe(true);
  }
}

const spliced = (bytes: Uint8Array, at: number, cut: number, text: string) =>
  Buffer.concat([
    bytes.subarray(0, at % bytes.length),
    strToU8(text),
    bytes.subarray((at % bytes.length) + cut),
  ]);

test('any cells give a result or a refusal', () => {
  const cell = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 6 }),
    fc.string({ unit: fc.constantFrom(...'0159.,-%₹ e+"\n(') }),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(fc.array(cell, { maxLength: 10 }), { maxLength: 6 }), (rows) =>
      expectResultOrRefusal(
        ['Name;Price;MRP;GST;CGST;HSN;Unit;Barcode;Balance', ...rows.map((row) => row.join(';'))].join('\n'),
      ),
    ),
    { numRuns: 300 },
  );
});

test('a workbook that is altered anywhere, packed or not, gives a result or a refusal', () => {
  const parts = unzipSync(BOOK);
  const text = fc.oneof(
    fc.string({ maxLength: 4 }),
    fc.constantFrom('<c>', '<v>1e999</v>', '"', '<row r="0">', 't="s"', '-', '9999999'),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(parts)),
      fc.nat(),
      fc.nat(8),
      text,
      async (name, at, cut, put) => {
        await expectResultOrRefusal(spliced(BOOK, at, cut, put));
        await expectResultOrRefusal(zipSync({ ...parts, [name]: spliced(parts[name], at, cut, put) }));
      },
    ),
    { numRuns: 300 },
  );
});
