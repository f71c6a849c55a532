import { readFileSync } from 'node:fs';
import { strToU8 } from 'fflate';
import { fileOf, unwatched } from '@test/support/backups';
import { workbook } from '@test/support/sheets';
import { readSupplierList } from './purchase-list';

const readList = (content: string | Uint8Array, answers = {}) =>
  readSupplierList(fileOf(typeof content === 'string' ? strToU8(content) : content), unwatched, answers);

/** The one row under these headings, or the code of its problem. */
async function read(cells: Record<string, string>) {
  const row = { Item: 'Soap', ...cells };
  const list = await readList([Object.keys(row), Object.values(row)].map((all) => all.join('\t')).join('\n'));
  return list.entries[0] ?? list.problems[0].error.code;
}

test('a wholesaler’s bill is read whole, with its total and the columns that were not used', async () => {
  expect(await readList(readFileSync('test/cases/supplier-lists/wholesaler.csv'))).toMatchObject({
    entries: [
      { name: 'Sugar', qtyMilli: 2000, unit: 'bag', ratePaise: 200_000, gstBp: 500, selling: null },
      { barcode: '8901719101038', ratePaise: 850, discountBp: 200, selling: { paise: 1000, isMrp: true } },
      { name: 'Toor Dal', qtyMilli: 12_500, hsn: '0713', gstBp: 0 },
      { name: 'Tata Salt 1kg', qtyMilli: 25_000, ratePaise: 2400 },
    ],
    problems: [],
    total: 664_984,
    unusedColumns: ['S.No'],
  });
});

test.each([
  [{ Qty: '１２', Rate: '20' }, { qtyMilli: 12_000 }],
  [
    { Qty: '1 box', Rate: '400', MRP: '10' },
    { unit: 'box', selling: null },
  ],
  [{ Qty: '１２', Rate: '20' }, { qtyMilli: 12_000 }],
  [
    { Qty: '10+1', Rate: '20' },
    { qtyMilli: 10_000, freeMilli: 1000 },
  ],
  [
    { Qty: '10', Free: '2', Rate: '20' },
    { qtyMilli: 10_000, freeMilli: 2000 },
  ],
  [
    { Qty: '2,5 kg', Rate: '20' },
    { qtyMilli: 2500, unit: 'kg' },
  ],
  [
    { Qty: '1', 'Sale price': '30', 'Purchase price': '20' },
    { ratePaise: 2000, selling: { paise: 3000, isMrp: false } },
  ],
  [
    { Qty: '1', 'Sale rate': '20' },
    { ratePaise: 2000, selling: null },
  ],
  [
    { Qty: '3', Amount: '100' },
    { ratePaise: 3334, discountPaise: 2 },
  ],
  [
    { Qty: '10', Rate: '20', Disc: '5', Amount: '190' },
    { discountBp: 500, discountPaise: 0 },
  ],
  [
    { Qty: '10', Rate: '20', Disc: '5', Amount: '195' },
    { discountBp: 0, discountPaise: 500 },
  ],
  [{ Qty: '10', Rate: '20', 'Disc %': '0.05', Amount: '190' }, { discountBp: 500 }],
  [
    { Qty: '1', 'Rate incl. GST': '118', GST: '18%' },
    { inclusive: true, gstBp: 1800 },
  ],
])('%j reads as %j', async (cells, right) => {
  expect(await read(cells)).toMatchObject(right);
});

test.each([
  [{ Qty: '', Rate: '20' }, 'rowNoQuantity'],
  [{ Qty: '-2', Rate: '20' }, 'rowNotQuantity'],
  [{ Qty: 'few', Rate: '20' }, 'rowNotQuantity'],
  [{ Qty: '2', Rate: '', MRP: '30' }, 'rowNoCost'],
  [{ Qty: '1', Rate: '20', 'Discount amount': '50' }, 'lineDiscountTooLarge'],
])('%j is a problem: %s', async (cells, code) => {
  expect(await read(cells)).toBe(code);
});

test('a discount that may be rupees or a percent is asked about, with what each would cost', async () => {
  const file = 'Item,Qty,Rate,Disc\nSoap,10,20,5';
  expect((await readList(file)).question?.readings.map(({ example }) => example)).toEqual([
    'Soap: ₹190',
    'Soap: ₹195',
  ]);
  expect(await readList(file, { supplierDiscount: 'percentOff' })).toMatchObject({
    question: null,
    entries: [{ discountBp: 500, discountPaise: 0 }],
  });
});

test('columns under unknown headings are asked about in turn, and a bad code costs only itself', async () => {
  const file = 'Item,Aaya,Lagaa,HSN\nSoap,10,20,x1\nOil,3,150,1514';
  expect((await readList(file)).question).toMatchObject({
    topic: 'howMany',
    readings: [{ example: '10, 3' }, { example: '20, 150' }],
  });
  expect((await readList(file, { howMany: 1 })).question?.topic).toBe('paidForOne');
  expect(await readList(file, { howMany: 1, paidForOne: 2 })).toMatchObject({
    question: null,
    entries: [{ qtyMilli: 10_000, ratePaise: 2000, hsn: null }, { hsn: '1514' }],
    problems: [{ row: 2, cellOnly: true }],
  });
});

test('an MRP is never taken for what was paid', async () => {
  await expect(read({ Qty: '2', MRP: '30' })).rejects.toMatchObject({ code: 'sheetNoPurchaseColumns' });
});

test('rows that work out the total are no goods, and freight is named as left out', async () => {
  const list = await readList(
    workbook({
      Bill: [
        ['Shah Traders'],
        ['Particulars', 'Quantity', 'Rate', 'Amount'],
        ['Soap', 10, 20, 200],
        ['Freight', null, null, 50],
        ['Total', null, null, 250],
        ['CGST 9%', null, null, 18],
        ['SGST 9%', null, null, 18],
        ['Round off', null, null, 0],
        ['Grand Total', null, null, 286],
      ],
    }),
  );
  expect(list).toMatchObject({
    entries: [{ name: 'Soap' }],
    problems: [{ row: 4, name: 'Freight' }],
    total: 28_600,
  });
});
