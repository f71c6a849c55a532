import { readFileSync } from 'node:fs';
import { readCustomers, readProducts } from '@test/support/sheets';

const bytesOf = (name: string) => readFileSync(`test/cases/awkward-lists/${name}`);
const at = (name: string, rupees: number, more = {}) => ({
  name,
  pricePaise: Math.round(rupees * 100),
  ...more,
});
const byPiece = { unit: null };

test.each([
  [
    'pack-sizes.xlsx',
    [
      at('Jeera (100 gm)', 40, byPiece),
      at('Kaju (250 gm)', 220, byPiece),
      at('Atta (5 kg)', 240, byPiece),
      at('Ghee (500 ml)', 320, byPiece),
    ],
  ],
  [
    'typed-units.xlsx',
    [
      at('Sugar', 44, { unit: 'Kg' }),
      at('Jeera (100 gm)', 40, byPiece),
      at('Milk', 56, { unit: 'Ltr' }),
      at('Dal', 160, { unit: 'kg' }),
      at('Rice', 62, { unit: 'Kg' }),
      at('Oil', 150, { unit: 'ltr' }),
    ],
  ],
  ['sale-discount.csv', [at('Forest Honey', 600, { discountBp: 1000, gstBp: 500, inclusive: true })]],
  ['three-decimals.csv', [at('Paper Cup', 0.65), at('Mug', 128.83), at('Plate', 20), at('Bowl', 12.38)]],
  ['trade-noun.csv', [at('First Atlas', 180), at('Number Fun', 95)]],
  ['two-values.xlsx', [at('Neem Soap', 32)]],
  ['part-names.xlsx', [at('Neem Soap', 32)]],
])('%s has its products', async (file, entries) => {
  expect(await readProducts(bytesOf(file))).toMatchObject({ entries, problems: [] });
});

test('cost-as-price.csv gives no price until the owner has chosen one', async () => {
  expect(await readProducts(bytesOf('cost-as-price.csv'))).toMatchObject({
    entries: [],
    questions: [
      { answer: null, readings: [{ example: 'Clay Lamp: 40' }, { answer: 2, example: 'Clay Lamp: 55' }] },
    ],
  });
  expect((await readProducts(bytesOf('cost-as-price.csv'), { price: 2 })).entries).toMatchObject([
    at('Clay Lamp', 55),
    at('Jute Pouch', 120),
  ]);
});

test('hsn-padded.csv has the product, and names its code as a problem', async () => {
  expect(await readProducts(bytesOf('hsn-padded.csv'))).toMatchObject({
    entries: [at('Steel Ladle', 85, { hsn: null })],
    problems: [{ row: 2, text: '7323931', cellOnly: true }],
  });
});

test.each([
  [
    'customers-pending.csv',
    [
      ['First floor office', '9000000001', 1200],
      ['Corner clinic', '9000000002', 500],
    ],
    [],
  ],
  [
    'customers-google-contacts.csv',
    [
      ['Alpha Tester', '9000000001', 0],
      ['Beta K Sample', '9000000002', 0],
      ['Gamma Stores', '9000000004', 0],
    ],
    [],
  ],
  [
    'customers-billwise.csv',
    [
      ['Alpha Works', null, 4000],
      ['Beta Stores', null, 700],
    ],
    [],
  ],
  [
    'customers-phones.csv',
    [
      ['Buyer One', '9000000001', 100],
      ['Buyer Two', '9000000002', 200],
      ['Buyer Three', '+971500000003', 300],
      ['Buyer Four', null, 400],
      ['Buyer Five', '9000000005', 500],
      ['Buyer Six', null, 600],
    ],
    [{ name: 'Buyer Four', cellOnly: true, error: { code: 'phoneInvalid' } }],
  ],
])('%s has its customers', async (file, right, faults) => {
  const { entries, problems, questions } = await readCustomers(bytesOf(file));
  expect(entries.map(({ name, phone, opening }) => [name, phone, (opening ?? 0) / 100])).toEqual(right);
  expect(problems).toMatchObject(faults);
  expect(questions.filter(({ answer }) => answer === null)).toEqual([]);
});

test('customers-gstins.csv has an office and a mission, with their own kinds of GSTIN', async () => {
  expect(await readCustomers(bytesOf('customers-gstins.csv'))).toMatchObject({
    entries: [{ gstin: '27MUMZ01234A1DZ', opening: 500_000 }, { gstin: '0717UNO00123UNZ' }, { gstin: null }],
    problems: [],
  });
});
