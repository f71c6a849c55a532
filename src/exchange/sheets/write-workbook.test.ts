import { strFromU8, unzipSync } from 'fflate';
import { fileOf, unwatched } from '@test/support/backups';
import { readWorkbook } from './workbook';
import { workbookBytes } from './write-workbook';

const TEXTS = ['0401', '8901030865278', '=1+1', '@x', '<b>&"', 'चाय 🍵', 'Caf\ufffd', '_x0041_'];
const sheetXml = (bytes) => strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']);

test('text stays text, and money is a number', async () => {
  const rows = TEXTS.map((text) => [text, { paise: 125_050 }, '', 3]);
  const bytes = await workbookBytes('Codes', ['Text', 'Value', 'Blank', 'Count'], rows);
  expect(await readWorkbook(fileOf(bytes), unwatched)).toMatchObject([
    {
      name: 'Codes',
      rows: [['Text', 'Value', 'Blank', 'Count'], ...TEXTS.map((text) => [text, 1250.5, '', 3])],
    },
  ]);
  expect(sheetXml(bytes)).not.toContain('<f>');
});

test('a day is the same date in Excel', async () => {
  expect(sheetXml(await workbookBytes('Days', ['Day'], [[{ day: '2027-01-01' }]]))).toContain('<v>46388</v>');
});

test('an empty text cell is formatted as text, ready for a code to be typed into it', async () => {
  const xml = sheetXml(await workbookBytes('Codes', ['HSN', 'Barcode'], [['0401', '']]));
  const styleOf = (address) => new RegExp(`r="${address}" s="(\\d)"`).exec(xml)[1];
  expect(styleOf('B2')).toBe(styleOf('A2'));
});

test('the cell styles are on one line and name their number formats, as old readers need', async () => {
  const styles = strFromU8(unzipSync(await workbookBytes('Empty', ['Text'], []))['xl/styles.xml']);
  expect(/<cellXfs.*<\/cellXfs>/.exec(styles)[0]).not.toMatch(/<xf(?! numFmtId)/);
});
