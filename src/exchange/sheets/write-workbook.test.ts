import { strFromU8, unzipSync } from 'fflate';
import { fileOf, unwatched } from '@test/support/backups';
import { readWorkbook } from './workbook';
import { writeWorkbook } from './write-workbook';

const TEXTS = ['0401', '8901030865278', '=1+1', '@x', '<b>&"', 'चाय 🍵', 'Caf\ufffd', '_x0041_'];

test('text stays text, money is a number, and every sheet keeps the rows above its headings', async () => {
  const bytes = await writeWorkbook([
    { name: 'Codes', headings: ['Text'], rows: TEXTS.map((text) => [text]) },
    {
      name: 'b2b,sez,de',
      above: [['Summary'], []],
      headings: ['Value', 'Blank', 'Count'],
      rows: [[{ paise: 125_050 }, '', 3]],
    },
  ]);
  expect(await readWorkbook(fileOf(bytes), unwatched)).toMatchObject([
    { name: 'Codes', rows: [['Text'], ...TEXTS.map((text) => [text])] },
    { name: 'b2b,sez,de', rows: [['Summary', '', ''], [], ['Value', 'Blank', 'Count'], [1250.5, '', 3]] },
  ]);
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});

test('a day is the same date in Excel', async () => {
  const bytes = await writeWorkbook([{ name: 'Days', headings: ['Day'], rows: [[{ day: '2027-01-01' }]] }]);
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).toContain('<v>46388</v>');
});
