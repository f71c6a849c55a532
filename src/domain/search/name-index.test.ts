import { GST_RATES } from '@/domain/gst/tax';
import { suggestTax } from './everyday-goods';
import table from './everyday-goods.json';
import { NameIndex } from './name-index';
import { wordsOf } from './words';

// Each product that must not come first outsells the one that must.
const GOODS = [
  ...['Sugar', 'Parle-G 250g', 'Aashirvaad Salt 1kg', 'Maggi Noodles', 'Toor Dal', 'Jeera 100g', 'Amul Milk'],
  ...['Fortune Atta', 'KitKat', 'सत्तू', 'Colgate', 'Onion', 'Mustard Oil', '7 Up', 'Poha', '50% Off Bag'],
  ...[
    'Dalchini',
    'Sugar Free',
    'Parle Monaco 75g',
    'Parle-G Gold',
    'Magic Masala',
    'Milk Bikis',
    'Jeera 200g',
  ],
];

function find(
  query: string,
  names = GOODS,
  sales = names.map((_, at) => at),
  of: 'goods' | 'people' = 'goods',
) {
  const index = new NameIndex(of);
  names.forEach((name) => index.add(name));
  return index.search(query, 10, sales).map(({ at }) => names[at]);
}

test.each([
  ['chini', 'Sugar'],
  ['parle g', 'Parle-G 250g'],
  ['parleg', 'Parle-G 250g'],
  ['पारले जी', 'Parle-G 250g'],
  ['ashirwad', 'Aashirvaad Salt 1kg'],
  ['magi', 'Maggi Noodles'],
  ['daal', 'Toor Dal'],
  ['tur dal', 'Toor Dal'],
  ['jira', 'Jeera 200g'],
  ['zeera 100', 'Jeera 100g'],
  ['doodh', 'Amul Milk'],
  ['namak', 'Aashirvaad Salt 1kg'],
  ['आटा', 'Fortune Atta'],
  ['kit kat', 'KitKat'],
  ['7up', '7 Up'],
  ['sattu', 'सत्तू'],
  ['clogate', 'Colgate'],
  ['sarson ka tel', 'Mustard Oil'],
  ['வெங்காயம்', 'Onion'],
  ['পোহা', 'Poha'],
  ['%', '50% Off Bag'],
])('"%s" finds %s first', (query, name) => expect(find(query)[0]).toBe(name));

test('whole names come first, then whole words, word starts and looser matches, whatever they sell', () => {
  const names = ['Pen', 'Gel Pen', 'Pencil', 'Sharpener'];
  expect(find('pen', names)).toEqual(names);
  expect(find('chini')).toEqual(['Sugar', 'Sugar Free', 'Dalchini']);
});

test('among equals, the one that sells most comes first', () => {
  expect(find('soap', ['Lux Soap', 'Dove Soap', 'Pears Soap'], [2, 9, 5])).toEqual([
    'Dove Soap',
    'Pears Soap',
    'Lux Soap',
  ]);
});

test('every word must fit, and a figure has no slips', () => {
  expect(find('jeera 300')).toEqual([]);
  expect(find('amul soap')).toEqual([]);
});

test.each(['dal 500 gram', 'dal 500gm', 'दाल ५०० ग्राम'])(
  '"%s" finds the size however it is written',
  (query) => expect(find(query, ['Dal 1kg', 'Dal 500 Gms'])).toEqual(['Dal 500 Gms']),
);

test('people have no synonyms', () => {
  expect(find('camphor', ['Kapoor'], [], 'people')).toEqual([]);
  expect(find('कपूर', ['Kapoor'], [], 'people')).toEqual(['Kapoor']);
});

test.each(['नमक', 'নমক', 'ਨਮਕ', 'નમક', 'ନମକ୍', 'நமக்', 'నమక్', 'ನಮಕ್', 'നമക്'])('%s is spelt namak', (word) =>
  expect(wordsOf(word)).toEqual(['namak']),
);

describe('the code and rate that a name suggests', () => {
  test('come with their conditions and their date', () => {
    expect(suggestTax('Basmati Chawal 5 kg')).toEqual({
      name: 'rice',
      hsn: '1006',
      asOf: '2026-11-05',
      rates: [
        { condition: 'loose', gstBp: 0 },
        { condition: 'packed', gstBp: 500 },
      ],
    });
  });

  test.each([
    ['Butter Biscuit', '1905'],
    ['Amul Butter 100g', '0405'],
    ['Peanut Butter', '2008'],
    ['सरसों का तेल', '1514'],
    ['Hair cutting', '999721'],
    ['Milk Bikis', undefined],
    ['Dairy Milk 13g', undefined],
    ['Navratna Oil', undefined],
    ['500g', undefined],
    ['Onion 1kg', '0703'],
    ['Tang Orange 75g', undefined],
    ['Coca-Cola', undefined],
  ])('%s is %s', (name, hsn) => expect(suggestTax(name)?.hsn).toBe(hsn));

  test('can all be chosen on the form', () => {
    for (const { hsn, gstBp } of table.goods.filter((good) => good.hsn)) {
      expect(hsn).toMatch(/^(\d{4}|99\d{4})$/);
      expect(GST_RATES).toEqual(expect.arrayContaining(Object.values(gstBp!)));
    }
  });
});
