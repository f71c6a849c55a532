import { readFileSync } from 'node:fs';
import expected from '@test/cases/product-files/expected.json';
import { readProducts, workbook } from '@test/support/sheets';

test.each(Object.entries(expected))(
  '%s reads as its owner meant it',
  async (name, { products, problemRows }) => {
    const { entries, problems } = await readProducts(readFileSync(`test/cases/product-files/${name}`));
    expect(entries).toMatchObject(products);
    expect(problems.map(({ row }) => row)).toEqual(problemRows);
  },
);

/** The one product under these headings, or the code of its problem. */
async function read(cells: Record<string, string>) {
  const { entries, problems } = await readProducts(
    [Object.keys(cells), Object.values(cells)].map((row) => row.join('\t')).join('\n'),
  );
  return problems[0]?.error.code ?? entries[0];
}

const outcome = (field, right) =>
  typeof right === 'string' && /^(row|hsn|amount)/.test(right)
    ? right
    : expect.objectContaining({ [field]: right });

test.each([
  ['1,250', 125_000],
  ['42,50', 4250],
  ['42,5', 4250],
  ['1.250,50', 125_050],
  ['1 250,50', 125_050],
  ['1,12,500.00', 11_250_000],
  ['1.250.000', 125_000_000],
  ['Rs.45/-', 4500],
  ['45 Rs', 4500],
  ['₹ १५', 1500],
  ['15 रुपये', 1500],
  ['.5', 50],
  ['0', 0],
  ['84.745763', 8475],
  ['1250.000', 125_000],
  ['1.250', 'rowAmbiguous'],
  ['12.345', 'rowAmbiguous'],
  ['0.125', 13],
  ['12,34,5', 'amountInvalid'],
  ['10 20', 'rowNotAmount'],
  ['10-20', 'rowNotAmount'],
  ['$5', 'rowNotAmount'],
  ['(5)', 'rowNotAmount'],
  ['-', 'rowNoPrice'],
  ['', 'rowNoPrice'],
  ['2000000000', 'amountTooLarge'],
])('the price %s is %s', async (Price, right) => {
  expect(await read({ Name: 'Tea', Price })).toEqual(outcome('pricePaise', right));
});

test('three decimals are decimals where the whole column shows it', async () => {
  const { entries } = await readProducts('Name,Rate\nTea,15.000\nJar,1250.000');
  expect(entries.map(({ pricePaise }) => pricePaise)).toEqual([1500, 125_000]);
});

test.each([
  ['18', 1800],
  ['18.00 %', 1800],
  ['0.18', 1800],
  ['0.25', 25],
  ['0,25%', 25],
  ['0.0025', 25],
  ['GST18', 1800],
  ['IGST@5%', 500],
  ['GST-5', 500],
  ['5% GST', 500],
  ['9+9', 1800],
  ['CGST 2.5% + SGST 2.5%', 500],
  ['CGST 1.5%', 300],
  ['18% (9% + 9%)', 1800],
  ['Nil rated', 0],
  ['Exempted', 0],
  ['शून्य', 0],
  ['None', null],
  ['', null],
  ['17', 'rowNotGstRate'],
  ['0.18%', 'rowNotGstRate'],
  ['5 or 18', 'rowNotGstRate'],
  ['28% + 12% cess', 'rowNotGstRate'],
  ['-5', 'rowNotGstRate'],
  ['₹5', 'rowNotGstRate'],
  ['yes', 'rowNotGstRate'],
])('the GST rate %s is %s', async (GST, right) => {
  expect(await read({ Name: 'Tea', Price: '15', GST })).toEqual(outcome('gstBp', right));
});

test.each([
  [{ 'CGST %': '9', 'SGST %': '9' }, 1800],
  [{ CGST: '2.5%', 'SGST/UTGST': '2.5%', IGST: '0' }, 500],
  [{ CGST: '0', SGST: '0', IGST: '18' }, 1800],
  [{ CGST: '0', SGST: '0' }, 0],
  [{ CGST: '1.5', SGST: '1.5' }, 300],
  [{ 'GST Amount': '18', 'Purchase Tax': '5' }, null],
  [{ Tax: '2.70', 'Tax Rate': '18' }, 1800],
  [{ CGST: '9', SGST: '6' }, 'rowRatesDiffer'],
  [{ CGST: '9', SGST: '9', GST: '5' }, 'rowRatesDiffer'],
])('GST under %j is %s', async (columns, right) => {
  expect(await read({ Name: 'Tea', Price: '15', ...columns })).toEqual(outcome('gstBp', right));
});

test.each([
  ['902', '0902'],
  ['9021010', '09021010'],
  ['0902.10', '090210'],
  ['8517 12 00', '85171200'],
  ['902.0', '0902'],
  ['9,98,716', '998716'],
  ['8517,8504', 'hsnInvalid'],
  ['N/A', null],
  ['902.1', 'hsnInvalid'],
  ['7323931', 'hsnInvalid'],
  ['85171', 'hsnInvalid'],
  ['9', 'hsnInvalid'],
])('the HSN %s is %s', async (HSN, right) => {
  expect(await read({ Name: 'Tea', Price: '15', HSN })).toEqual(outcome('hsn', right));
});

test.each([
  [{ 'Purchase Price': '9', 'Sale Price': '15', MRP: '20' }, 1500, null],
  [{ 'Cost Price': '9', 'M.R.P.': '20' }, 2000, true],
  [{ 'Sale price': '', MRP: '20', 'Inclusive Of Tax': 'N' }, 2000, true],
  [{ 'Sale price': '0', MRP: '20' }, 2000, true],
  [{ Rate: '9', 'Selling Rate': '15' }, 1500, null],
  [{ 'Price (incl. GST)': '15' }, 1500, true],
  [{ 'Rate excl. tax (₹)': '15' }, 1500, false],
  [{ sellingPrice: '15', 'Tax Type': 'Without Tax' }, 1500, false],
  [{ 'S.P.': '15', 'GST extra?': 'Yes' }, 1500, false],
  [{ 'खरीद मूल्य': '9', 'विक्रय मूल्य (रु.)': '15' }, 1500, null],
  [{ क़ीमत: '15', 'GST शामिल': 'हाँ' }, 1500, true],
])('under %j the price is %s, and inclusive is %s', async (columns, pricePaise, inclusive) => {
  expect(await read({ 'सामान का नाम': 'Tea', ...columns })).toMatchObject({ pricePaise, inclusive });
});

test.each([
  'Purchase Price',
  'Pur. Rate',
  'P.Rate',
  'Wholesale Price',
  'Price (purchase)',
  'Price [Purchase]',
  'क्रय मूल्य',
  'GST Rate',
  'Rate %',
])('no price is taken from %j', (heading) =>
  expect(readProducts(`Item\t${heading}\nTea\t5`)).rejects.toMatchObject({
    code: 'sheetNoProductColumns',
  }),
);

test('repeated headings, repeated rows and the total are passed over, and contradictions are not', async () => {
  const { entries, problems } = await readProducts(
    'Item,Rate,Barcode\nTea,15,\nItem,Rate,Barcode\nTea,15,\nTEA,20,\nCup,5,890103\nMug,6,890103\nJar,7,8.90103E+12\n???? ???,9,\nPan,1,250,\nTotal,300,',
  );
  expect(entries.map(({ name }) => name)).toEqual(['Tea', 'Cup', 'Mug', 'Jar']);
  expect(entries.map(({ barcode }) => barcode)).toEqual([null, '890103', null, null]);
  expect(problems.map(({ row, error }) => [row, error.code])).toEqual([
    [5, 'rowSameName'],
    [7, 'rowSameBarcode'],
    [8, 'rowDigitsLost'],
    [9, 'rowLettersLost'],
    [10, 'rowShifted'],
  ]);
});

test('in a workbook the list is found on its sheet, under its title, and rows keep their numbers', async () => {
  const { entries, problems } = await readProducts(
    workbook({
      Help: [['Name'], ['Fill in the next sheet']],
      Items: [
        ['Rates for January'],
        [],
        [null, 'Item', 'Price', 'GST', 'Barcode'],
        [null, 'चाय & <Cup> 🍵', 19.899999999999999, 0.05, 8901030865278],
        [null, 'Jar', 1.25, null, null, 'a note'],
        [],
        [null, 'Lid', { attributes: 's="1"', content: '<v>46152</v>' }],
        [null, 'Pot', 5, { attributes: 't="e"', content: '<f>A1</f><v>#REF!</v>' }],
        [
          null,
          { attributes: 't="inlineStr"', content: '<is><r><t>Big </t></r><r><t>Pan &#127859;</t></r></is>' },
          { attributes: '', content: '<f>100/1.18</f><v>84.745762711864</v>' },
        ],
      ],
    }),
  );
  expect(entries).toMatchObject([
    { row: 4, name: 'चाय & <Cup> 🍵', pricePaise: 1990, gstBp: 500, barcode: '8901030865278' },
    { row: 5, name: 'Jar', pricePaise: 125 },
    { row: 9, name: 'Big Pan 🍳', pricePaise: 8475 },
  ]);
  expect(problems.map(({ row, error }) => [row, error.code])).toEqual([
    [7, 'rowNotAmount'],
    [8, 'rowNotGstRate'],
  ]);
});

test.each([
  [{ Rate: '95.00/kg' }, { pricePaise: 9500, unit: 'kg' }],
  [{ Rate: 'Rs 56 per litre' }, { pricePaise: 5600, unit: 'litre' }],
  [{ भाव: '60 रुपये किलो' }, { pricePaise: 6000, unit: 'किलो' }],
  [{ Rate: '7 each' }, { pricePaise: 700, unit: null }],
  [{ 'Rate/Kg': '900' }, { pricePaise: 90_000, unit: 'kg' }],
  [
    { Price: '0', Variation: 'Half', Variation_Price: '140' },
    { name: 'Tea (Half)', pricePaise: 14_000 },
  ],
  [
    { 'Sale price': '', 'Regular price': '350' },
    { pricePaise: 35_000, inclusive: null },
  ],
  [{ 'Sale price': '300', 'Regular price': '350' }, { pricePaise: 30_000 }],
  [
    { 'Basic Price': '100', 'Final Price': '118' },
    { pricePaise: 11_800, inclusive: true },
  ],
  [
    { 'Unit Price': '100', 'Price with Tax': '118' },
    { pricePaise: 10_000, inclusive: false },
  ],
  [
    { Rate: '100', 'Price includes GST': 'Yes' },
    { pricePaise: 10_000, inclusive: true },
  ],
  [{ Rate: '135', Weight: '250 g' }, { name: 'Tea (250 g)' }],
  [{ Name: 'Tea 250g', Rate: '135', Pack: '250 g' }, { name: 'Tea 250g' }],
  [{ Rate: '5', 'Item code': '8901234567890' }, { barcode: '8901234567890' }],
  [{ Rate: '5', 'Item code': '8901234567891', Barcode: '0' }, { barcode: null }],
])('%j is %j', async (columns, right) => {
  expect(await read({ Name: 'Tea', ...columns })).toMatchObject(right);
});

test.each(['40/100g', '500 kg', 'Rs 1.5 L'])('%s is no price for one', async (Rate) => {
  expect(await read({ Name: 'Tea', Rate })).toBe('rowNotAmount');
});

test.each([
  'Item,Purchase,,Sale,\n,Rate,Qty,Rate,Qty\nSalt,22,9,28,4',
  'Item,Rate,\n,Purchase,Sale\nSalt,22,28',
  ',Purchase,Sale\nItem,Rate,Rate\nSalt,22,28',
  'Item,Rate,GST\n,(Rs.),(%)\nSalt,28,5',
  'Handle,Title,Variant Price,Image\nsalt,Salt,28,a.jpg\nsalt,,,b.jpg',
])('%j has one product, at its selling price', async (csv) => {
  expect(await readProducts(csv)).toMatchObject({
    entries: [{ name: 'Salt', pricePaise: 2800 }],
    problems: [],
  });
});

test('the rate of a stock summary is a cost', async () => {
  const { entries, columns } = await readProducts(
    ',Closing Balance,,\nParticulars,Quantity,Rate,Value\nSalt,50,22,1100',
  );
  expect(entries).toEqual([]);
  expect(columns.map(({ role }) => role)).toEqual(['name', 'inStock', 'cost', null]);
});

test('in a column of GST in rupees, ₹12 is not 12%', async () => {
  const { entries, columns } = await readProducts(
    'Item,Rate,GST\nJar,240,12\nCup,50,2.5\nMug,70,3.5\nPan,90,4.5',
  );
  expect(entries.map(({ gstBp }) => gstBp)).toEqual([null, null, null, null]);
  expect(columns[2]).toMatchObject({ heading: 'GST', role: null, shape: 'figures' });
});

test.each([
  ['Purchase Price,Sale Price,MRP', '8,9,10', 9],
  ['Rate,MRP', '9,10', 9],
  ['Rate,Purchase Rate', '9,8', 9],
  ['Cost,Wholesale Price,MRP', '7,8,10', 10],
  ['P.Rate,Cess Rate,GST Rate,MRP', '7,1,5,10', 10],
  ['Rate,New Rate', '42,45', 45],
  ['Price,Revised Rate', '42,45', 45],
  ['रेट,नया रेट', '42,45', 45],
  ['Sale Price,New Sale Price', '42,45', 45],
  ['MRP,New MRP', '42,45', 45],
  ['Rate,Retail,Wholesale', '8,10,9', 10],
  ['Rate,MRP,Sale', '8,10,9', 9],
  ['Opening,Purchase,Sale,Closing,Rate', '5,20,15,10,9', 9],
  ['Stock Qty,Rate,Stock Value,MRP', '5,8,40,10', 10],
  ['Purchase Rate,Rate,Stock Value,MRP', '8,9,40,10', 9],
  ['MRP,Selling Price (SP)', '40,36', 36],
  ['MRP,Sale Price 1,Sale Price 2', '40,36,34', 36],
  ['MRP,Discount %,Offer Price', '40,10,36', 36],
])('under %s, %s sells at ₹%d', async (headings, cells, rupees) => {
  expect(await readProducts(`Item,${headings}\nSoap,${cells}`)).toMatchObject({
    entries: [{ name: 'Soap', pricePaise: rupees * 100, unit: null }],
    problems: [],
  });
});

test.each([
  'MRP,Net Rate',
  'M.R.P.,Rate-A',
  'MRP,Member Price',
  'Rate,Stock Value',
  'Rate,Rate',
  'Mine,Theirs',
])('under %s the owner chooses the price', async (headings) => {
  const csv = `Item,${headings}\nSoap,40,36`;
  const { entries, questions } = await readProducts(csv);
  expect(entries).toEqual([]);
  expect(questions).toMatchObject([{ topic: 'price', answer: null }]);
  expect(questions[0].readings.map(({ example }) => example).sort()).toEqual(['Soap: 36', 'Soap: 40']);
  expect((await readProducts(csv, { price: 1 })).entries).toMatchObject([{ pricePaise: 4000 }]);
  expect((await readProducts(csv, { price: 2 })).entries).toMatchObject([{ pricePaise: 3600 }]);
});

test.each([
  ['no headings', 'Tea,15\nCup,5'],
  ['headings in another language', 'விலைப் பட்டியல்\nபொருள்,விலை\nTea,15\nCup,5'],
  ['codes under Item', 'Item,Particulars of it,Kitne\n1001,Tea,15\n1005,Cup,5'],
])('a list with %s is read after one answer', async (_, csv) => {
  const { readings } = (await readProducts(csv)).questions.find(({ topic }) => topic === 'price');
  const price = readings.find(({ example }) => example === 'Tea: 15').answer as number;
  expect(await readProducts(csv, { price })).toMatchObject({
    entries: [
      { name: 'Tea', pricePaise: 1500 },
      { name: 'Cup', pricePaise: 500 },
    ],
    problems: [],
  });
});

test.each([
  ['1.250', { dots: 'thousands' }, { pricePaise: 125_000 }],
  ['1.250', { dots: 'decimal' }, { pricePaise: 125 }],
  ['1.250\nJar;42,50', {}, { pricePaise: 125_000 }],
  ['5\nTotal Care;20', { lastRow: 'isEntry' }, { pricePaise: 500 }],
] as const)('%j with the answers %j is %j', async (rest, answers, right) => {
  const { entries, problems } = await readProducts(`Item;Price\nTea;${rest}`, answers);
  expect([entries[0], problems]).toMatchObject([right, []]);
});

test.each([
  ['Sale Discount,Discount Type', '50,Discount Amount', {}, [55_000, 0]],
  ['Discount,MRP', '25%,800', {}, [60_000, null]],
  ['Discount', '10', { discount: 'percentOff' }, [60_000, 1000]],
  ['Discount', '10', { discount: 'rupeesOff' }, [59_000, 0]],
  ['Discount %', '10', { discount: 'alreadyOff' }, [60_000, null]],
  ['Discount %', '10', {}, undefined],
] as const)('₹600 with %s %s and the answers %j is %j', async (headings, cells, answers, right) => {
  const { entries } = await readProducts(`Item,Price,${headings}\nHoney,600,${cells}`, answers);
  expect(entries.map(({ pricePaise, discountBp }) => [pricePaise, discountBp])[0]).toEqual(right);
});

test.each([
  [
    { 'Pack Size': '5', UOM: 'KG', MRP: '240' },
    { name: 'Atta (5 KG)', unit: null },
  ],
  [
    { Name: 'Atta 5kg', Weight: '5', Unit: 'kg', MRP: '240' },
    { name: 'Atta 5kg', unit: null },
  ],
  [
    { Size: '5', Unit: 'bag', MRP: '240' },
    { name: 'Atta (5)', unit: 'bag' },
  ],
  [
    { Quantity: '500 g', Rate: '24' },
    { name: 'Atta (500 g)', unit: null, inStock: null },
  ],
  [
    { Qty: '12', Cost: '20', Rate: '24' },
    { name: 'Atta', inStock: 12_000 },
  ],
  [
    { Qty: '12', Rate: '24' },
    { name: 'Atta', inStock: null },
  ],
  [
    { 'Rate per 100g': '4', Unit: 'kg' },
    { name: 'Atta (100g)', unit: null },
  ],
  [
    { Name: 'Wire', Size: '1.5', Unit: 'mtr', Rate: '18' },
    { name: 'Wire (1.5)', unit: 'mtr' },
  ],
  [{ 'Rate/250 gm': '10' }, { name: 'Atta (250 gm)', unit: null }],
  [{ 'Rate per 1 kg': '40' }, { name: 'Atta', unit: 'kg' }],
  [{ 'भाव प्रति क्विंटल': '2600' }, { unit: 'क्विंटल' }],
  [{ 'भाव प्रति कि.ग्रा.': '26' }, { unit: 'किग्रा' }],
  [{ 'Price per unit': '26' }, { unit: null }],
  [{ 'Price per item': '26' }, { unit: null }],
  [{ दाम: '40', 'दाम में GST शामिल': 'हाँ' }, { inclusive: true }],
  [{ 'Sale Price': '40', 'Sale Price Tax Type': 'Exclusive' }, { inclusive: false }],
  [
    { दाम: '40', 'एच.एस.एन.': '1101', 'सी.जी.एस.टी.': '2.5' },
    { hsn: '1101', gstBp: 500 },
  ],
  [{ Rate: '5', Barcode: '8,901,234,567,890' }, { barcode: '8901234567890' }],
  [{ Rate: '5', 'Item code': '89,01,23,45,67,890.00' }, { barcode: '8901234567890' }],
])('%j keeps its meaning: %j', async (columns, right) => {
  expect(await read({ Name: 'Atta', ...columns })).toMatchObject(right);
});

test.each([
  ['Rate,CGST,SGST,Total', ['240,6,6,252'], [500]],
  ['Rate,GST,Total', ['100,18,118', '240,12,252', '90,4.5,95', '20,0,20'], [1800, 500, 500, 0]],
  ['Qty,Rate,CGST,SGST,Amount', ['2,120,6,6,252'], [500]],
  ['Rate,CGST,SGST,Total', ['240,6,6,268.80', '100,9,9,118', '100,6,6,112'], [1200, 1800, 1200]],
  ['Qty,Rate,GST,Total', ['10,5,5,50'], [500]],
])('the totals under %s show that %j have GST of %j', async (headings, rows, rates) => {
  const { entries } = await readProducts(
    [`Item,${headings}`, ...rows.map((row, at) => `Oil ${at},${row}`)].join('\n'),
  );
  expect(entries.map(({ gstBp }) => gstBp)).toEqual(rates);
});

test('among GST in rupees, a row that does not add up is a problem', async () => {
  expect(
    await readProducts('Item,Rate,GST,Total\nOil,240,12,252\nTea,360,18,378\nJar,240,12,'),
  ).toMatchObject({
    entries: [{ inclusive: false }, { inclusive: false }],
    problems: [{ row: 4, error: { code: 'rowTaxAmount' } }],
  });
});

test.each([
  [
    'Item,Price\nTea,10\nSub Total,10\nSoap,20\nTotal Care,20\nTotal,50\nPrinted on 6 Jan,',
    ['Tea', 'Soap', 'Total Care'],
  ],
  [
    'Item,Price\nPrinted by hand saree,900\nPage 1 of 2,\nPage 100,30\nPrinted on:,06-01-2027',
    ['Printed by hand saree', 'Page 100'],
  ],
  [
    'Item,Size,Price\nButter,100 g,58\n-do-,500 g,285\n〃,1 kg,560',
    ['Butter (100 g)', 'Butter (500 g)', 'Butter (1 kg)'],
  ],
  [
    'Brand,Item,Price\nAashirvaad,Atta,240\nFortune,Atta,240\nTata,Tata Salt,28',
    ['Aashirvaad Atta', 'Fortune Atta', 'Tata Salt'],
  ],
  ['Company,Item,Price\nITC,Atta,240\nFortune,Atta,240\nTata,Salt,28', ['ITC Atta', 'Fortune Atta', 'Salt']],
  [
    'Item,Rate,GST\nTea,10,5\nFruits,Rate,GST\nApple,90,0\nProduct,Price,\nSoap,32,',
    ['Tea', 'Apple', 'Soap'],
  ],
])('%j lists %j', async (csv, names) => {
  expect(await readProducts(csv)).toMatchObject({ entries: names.map((name) => ({ name })), problems: [] });
});

test.each([
  ['Item,Sale Price,Purchase Price\nTea,10,8\n\nItem,Purchase Price,Sale Price\nSoap,28,32', 4],
  ['Item,Sale Price,Purchase Price\nTea,10,8\nToiletries,Purchase Price,Sale Price\nSoap,28,32', 3],
  ['Item,Rate\nTea,10\nItem,Cost\nSoap,28', 3],
  ['Item,Rate,\nTea,10,\nNo.,Product,Price\n1,Soap,32', 3],
  ['Item,Rate\nSoap,32\nItem,GST,Rate\nTea,5,10', 1],
])('in %j, the table on row %d is not read by the other’s columns', async (csv, row) => {
  expect(await readProducts(csv)).toMatchObject({
    entries: [{ name: 'Tea', pricePaise: 1000 }],
    problems: [{ row: row + 1, name: 'Soap', error: { code: 'rowOtherTable', params: { row } } }],
  });
});

test.each([
  ['Item,Price\nTea,10\nSoap,32\nTotal Quartz,520', 4, 'rowMayBeTotal'],
  ['Name,Type,Price\nTea,Product,10\nCola,Product,MRP\nSoap,Product,32', 3, 'rowNotAmount'],
])('in %j, row %d alone is a problem', async (csv, row, code) => {
  expect(await readProducts(csv)).toMatchObject({
    entries: [{ name: 'Tea' }, { name: 'Soap' }],
    problems: [{ row, error: { code } }],
  });
});

test('each section’s price is for the unit in its own heading', async () => {
  const { entries } = await readProducts(
    'Item,Rate per kg\nApple,90\nCola,MRP\nPear,80\nItem,Rate per dozen\nBanana,60',
  );
  expect(entries.map(({ unit }) => unit)).toEqual(['kg', 'kg', 'dozen']);
});

test.each([
  ['#N/A', null],
  ['#DIV/0!', null],
  ['????', null],
  ['#1 sellers', '#1 sellers'],
])('the category %s reads as %s, and stops no row', async (Category, category) => {
  expect(await read({ Item: 'Tea', Price: '10', Category })).toMatchObject({ name: 'Tea', category });
});

test('in a file with decimal commas, 2,125 in stock is asked about', async () => {
  const csv = 'Item;Price;Stock\nRice;62,50;2,125';
  expect((await readProducts(csv)).questions).toMatchObject([{ topic: 'commas', answer: null }]);
  expect((await readProducts(csv, { commas: 'decimal' })).entries).toMatchObject([{ inStock: 2125 }]);
});

test.each([
  ['a stock’s value', 'Particulars,Quantity,Rate,Value\nSoap,18,125,2250'],
  ['headings that are not over their cells', ',,Quantity,Rate,Amount,\n1,Soap,,18,125,2250'],
])('no Rate is taken unasked beside %s', async (_, csv) => {
  const { entries, questions } = await readProducts(csv);
  expect(entries).toEqual([]);
  expect(questions[0]).toMatchObject({ topic: 'price', answer: null });
  expect(questions[0].readings.map(({ example }) => example)).toContain('Soap: 125');
});

test('rows of one name are told apart by the column that the owner chooses', async () => {
  const csv = 'Item,Portion,Price\nDal,Half,80\nDal,Full,140';
  expect((await readProducts(csv)).questions).toMatchObject([
    { topic: 'variant', readings: [{ answer: 1, example: 'Dal (Full)' }, { answer: 'leaveRepeatsOut' }] },
  ]);
  expect(await readProducts(csv, { variant: 1 })).toMatchObject({
    entries: [{ name: 'Dal (Half)' }, { name: 'Dal (Full)' }],
    problems: [],
  });
});

test('a size anywhere in the unit goes into the name', async () => {
  expect(await read({ Item: 'Paste', Price: '90', Unit: 'Combo Pack (150 g + 150 g)' })).toMatchObject({
    name: 'Paste (Combo Pack (150 g + 150 g))',
    unit: null,
  });
});

test.each(['percentOff', 'rupeesOff'] as const)(
  'a discount that says rupees or percent keeps its meaning when the rest are %s',
  async (discount) => {
    const { entries } = await readProducts('Item,Price,Discount\nHoney,600,10\nJam,200,5%\nTea,300,Rs 5', {
      discount,
    });
    expect(entries.slice(1)).toMatchObject([
      { pricePaise: 20_000, discountBp: 500 },
      { pricePaise: 29_500, discountBp: 0 },
    ]);
  },
);

test.each([
  ['Rs/Litre', 'Milk', 'Litre'],
  ['Rs. per kg', 'Milk', 'kg'],
  ['half kg', 'Milk (half kg)', null],
  ['आधा किलो', 'Milk (आधा किलो)', null],
  ['1L pouch', 'Milk (1L pouch)', null],
])('the unit “%s” gives %s, sold by %s', async (Unit, name, unit) => {
  expect(await read({ Item: 'Milk', Price: '30', Unit })).toMatchObject({ name, unit });
});

test('a price under a pack’s size is for that pack', async () => {
  const pick = async (price) => (await readProducts('Item,250g,1kg\nKaju,220,800', { price })).entries;
  expect(await pick(1)).toMatchObject([{ name: 'Kaju (250g)', pricePaise: 22_000, unit: null }]);
  expect(await pick(2)).toMatchObject([{ name: 'Kaju', pricePaise: 80_000, unit: 'kg' }]);
});

test('a column that is the MRP less the price puts the price in doubt, whatever its heading', async () => {
  expect(await readProducts('Item,Price,MRP,Kamai\nTea,40,50,10\nSoap,90,120,30')).toMatchObject({
    entries: [],
    questions: [{ topic: 'price', answer: null }],
  });
});

test('the code 0000 is named as a problem, and costs only its cell', async () => {
  expect(await readProducts('Item,Price,HSN\nTea,40,0000\nSoap,90,0')).toMatchObject({
    entries: [{ hsn: null }, { hsn: null }],
    problems: [{ row: 2, cellOnly: true }],
  });
});

test('where the only figures are headed Cost, one tap makes them the prices', async () => {
  const csv = 'Item,Cost\nTea,10';
  expect(await readProducts(csv)).toMatchObject({
    entries: [],
    questions: [{ topic: 'price', answer: null }],
  });
  expect((await readProducts(csv, { price: 1 })).entries).toMatchObject([
    { pricePaise: 1000, costPaise: null },
  ]);
});
