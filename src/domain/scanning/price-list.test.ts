import fc from 'fast-check';
import { formatForTyping } from '@/domain/base/format';
import { cornersOf, mapCorners, turn, type Corners, type FoundLine } from './label-text';
import { readPriceList } from './price-list';
import { rowFromSkipped } from './price-list-form';

const [LETTER, SIZE, PITCH] = [18, 30, 52];

function upright(corners: Corners): Corners {
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return cornersOf({ x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y });
}

/** How recognisers cut up a row: at wide gaps, not at all, or at every space. */
const CUTS = { phrases: /\S+(?: \S+)*/g, rows: /\S.*\S|\S/g, words: /\S+/g };

/** The rows as typewritten text, photographed at a tilt. `boxes` keeps no tilt, as with Apple Vision. */
function photo(rows: string[], { tilt = 0, cut = 'phrases', boxes = false } = {}): FoundLine[] {
  return rows.flatMap((row, index) => {
    const place = (text: string, at: number) => {
      const box = { x: at * LETTER, y: index * PITCH, width: text.length * LETTER, height: SIZE };
      const corners = mapCorners(cornersOf(box), (point) =>
        turn(point, (tilt * Math.PI) / 180, { x: 0, y: 0 }),
      );
      return { text, corners: boxes ? upright(corners) : corners };
    };
    return [...row.matchAll(CUTS[cut])].map((line) => ({
      ...place(line[0], line.index),
      words: [...line[0].matchAll(/\S+/g)].map((word) => place(word[0], line.index + word.index)),
    }));
  });
}

const pairsIn = (lines: FoundLine[]) =>
  readPriceList(lines).items.map(({ name, ratePaise }) => `${name}=${formatForTyping(ratePaise)}`);
const itemsIn = (...rows: string[]) => readPriceList(photo(rows)).items;
const read = (...rows: string[]) => pairsIn(photo(rows));

test.each([
  ['Tea        15', 'Tea=15'],
  ['Tea.........15', 'Tea=15'],
  ['Tea . . . . . 15/-', 'Tea=15'],
  ['Tea…₹15', 'Tea=15'],
  ['Tea-------Rs 15/-', 'Tea=15'],
  ['Tea - Rs.15', 'Tea=15'],
  ['Tea-15', 'Tea=15'],
  ['Tea: 15', 'Tea=15'],
  ['Tea 15', 'Tea=15'],
  ['Tea        ₹   15', 'Tea=15'],
  ['Tea        र 15', 'Tea=15'],
  ['Tea        %15', 'Tea=15'],
  ['Tea        15 Rs', 'Tea=15'],
  ['Tea        1O/-', 'Tea=10'],
  ['Burgers 50', 'Burgers=50'],
  ['Cake       1,250.50', 'Cake=1250.50'],
  ['Cake       42,50', 'Cake=42.50'],
  ['3. Ghee 500 ml 315', 'Ghee 500 ml=315'],
  ['Ghee     500 ml     315', 'Ghee 500 ml=315'],
  ['Soap 100 0     36', 'Soap 100 g=36'],
  ['Steam lron     12', 'Steam Iron=12'],
  ['Chicken 65     240', 'Chicken 65=240'],
  ['Chicken 65 240', 'Chicken 65=240'],
  ['7 Up       40', '7 Up=40'],
  ['Xerox A4   2', 'Xerox A4=2'],
  ['Idli (2 pcs)....40', 'Idli (2 pcs)=40'],
  ['Biscuit ₹5 pack     48', 'Biscuit ₹5 pack=48'],
  ['चाय       १० रु', 'चाय=10'],
  ['मटर पनीर 140', 'मटर पनीर=140'],
  ['पनीर....रु. ९०', 'पनीर=90'],
])('%s', (row, pair) => {
  expect(read(row)).toEqual([pair]);
});

test.each([
  'SNACKS',
  'Mob. 98765 43210',
  'Home delivery     9876543210',
  'Orders: 020-2445 6677',
  'Since 1998',
  'Market Road, Pune 411002',
  'Shop No. 14',
  'Open 7 am to 10',
  'Timing 11:00 - 23:00',
  'GST extra 18%',
  'Chicken 65',
  'Date: 06-01-2027',
  'Water        0',
  'kh           4',
])('"%s" is left out', (row) => {
  const list = ['Tea                          15', 'Coffee                       40'];
  expect(read(row, ...list)).toEqual(['Tea=15', 'Coffee=40']);
});

test('a price that was not read does not take its neighbour’s', () => {
  expect(read('Tea           Poha    45', 'Milk    18            50', 'Soda    12    Upma    55')).toEqual([
    'Milk=18',
    'Soda=12',
    'Poha=45',
    'Upma=55',
  ]);
});

test('serial numbers are neither prices nor names', () => {
  expect(read('1   Tea     15    3   Poha    45', '2   Milk    18    4   Upma    55')).toEqual([
    'Tea=15',
    'Milk=18',
    'Poha=45',
    'Upma=55',
  ]);
  expect(read('1. Tea     15', '2 Milk     18', '3. Poha    45')).toEqual(['Tea=15', 'Milk=18', 'Poha=45']);
});

test('prices under their own headings are a product each', () => {
  expect(read('Item      Half    Full', 'Dal        60     110')).toEqual([
    'Dal (Half)=60',
    'Dal (Full)=110',
  ]);
});

test.each([
  ['Item      MRP     Our Price', 'Soap      40      36', ['Soap=36']],
  ['Item      Offer Price     M.R.P.', 'Soap      36              40', ['Soap=36']],
  ['Item      MRP     Our Price', 'Soap      40', ['Soap=40']],
  ['Item      MRP     Rate    You Save', 'Soap      40      36      4', ['Soap=36']],
  ['Item      Wholesale Price    Retail', 'Soap      30                 36', ['Soap=36']],
  ['सामान     रेट     नया रेट', 'चीनी      42      45', ['चीनी=45']],
  ['Item      Qty     Rate', 'Eggs      12      84', ['Eggs (12)=84']],
  ['Item      Qty     Amount', 'Bread     1       45', ['Bread=45']],
  [
    'Item      Qty     Half    Full',
    'Momos     8       60      110',
    ['Momos (8, Half)=60', 'Momos (8, Full)=110'],
  ],
  ['Item      Price   Offer Price', 'Soap      40      36', ['Soap=36']],
  ['Item      Qty     Rate    Amount', 'Eggs      12      7       84', ['Eggs=7']],
  ['Item      Qty     Rate', 'Eggs      12', []],
  ['Item      Pcs     Rate', 'Idli      2       40', ['Idli (2)=40']],
  ['Item      Pcs     Kg', 'Laddu     20      400', ['Laddu (Pcs)=20', 'Laddu (Kg)=400']],
  ['Item      250g    500g', 'Barfi     120     230', ['Barfi (250g)=120', 'Barfi (500g)=230']],
])('under "%s", "%s" is %j', (headings, row, pairs) => {
  expect(read(headings, row)).toEqual(pairs);
});

test('a column of quantities may mix sizes and counts', () => {
  expect(read('Item      Qty      Rate', 'Sugar     1 kg     44', 'Eggs      12       84')).toEqual([
    'Sugar 1 kg=44',
    'Eggs (12)=84',
  ]);
});

test.each([
  ['Item          Rate per kg', { name: 'Onion', unit: 'kg' }],
  ['Item          Rate (Rs./kg)', { name: 'Onion', unit: 'kg' }],
  ['सब्ज़ी        भाव प्रति किलो', { name: 'Onion', unit: 'किलो' }],
  ['Rates per kg', { name: 'Onion', unit: 'kg' }],
  ['Item          Rate per 100 g', { name: 'Onion (100 g)', unit: null }],
  ['Item          Rate', { name: 'Onion', unit: null }],
  ['M/s Example Bag House', { name: 'Onion', unit: null }],
  ['One coupon per person', { name: 'Onion', unit: null }],
])('under "%s" a price is for %j, unless it has its own unit', (heading, right) => {
  const items = itemsIn(heading, 'Banana        60/dozen', 'Onion         40');
  expect(items).toMatchObject([{ name: 'Banana', unit: 'dozen' }, right]);
});

test('a price keeps what it is for', () => {
  const items = itemsIn('Onion     40/kg', 'Banana    Rs 60 per Dozen', 'Lemon     5');
  expect(items.map(({ unit }) => unit)).toEqual(['kg', 'dozen', null]);
});

test.each([
  [['Tea (Half/Full)     10/20'], ['Tea (Half)=10', 'Tea (Full)=20']],
  [
    ['Item     Half/Full', 'Dal      60 / 110'],
    ['Dal (Half)=60', 'Dal (Full)=110'],
  ],
  [
    ['Item     Half Full', 'Dal      60   110'],
    ['Dal (Half)=60', 'Dal (Full)=110'],
  ],
  [
    ['Item     Half Full', 'Dal       60 110'],
    ['Dal (Half)=60', 'Dal (Full)=110'],
  ],
  [['Dal - Half 60 | Full 110'], ['Dal (Half)=60', 'Dal (Full)=110']],
  [['Dal....Half ₹60 Full ₹110'], ['Dal (Half)=60', 'Dal (Full)=110']],
  [['Momos - 4 pcs 50 | 8 pcs 90'], ['Momos (4 pcs)=50', 'Momos (8 pcs)=90']],
  [
    ['दम बिरयानी', 'हाफ १००/ फुल १५०/-'],
    ['दम बिरयानी (हाफ)=100', 'दम बिरयानी (फुल)=150'],
  ],
  [
    ['Kaju     Rs 220/250g', 'Rice     60/1kg'],
    ['Kaju (250 g)=220', 'Rice=60'],
  ],
  [
    ['Veg Thali      Mini Thali', '  ₹249            ₹149'],
    ['Veg Thali=249', 'Mini Thali=149'],
  ],
  [
    ['Puri with', 'Aloo Sabji     60', 'Tea            10'],
    ['Puri with Aloo Sabji=60', 'Tea=10'],
  ],
])('%j is %j', (rows, pairs) => {
  expect(read(...rows)).toEqual(pairs);
});

test.each([
  [
    ['Sugar    Kg       44', 'Milk     Itr      56'],
    ['kg', 'ltr'],
  ],
  [
    ['Sugar    44    per kg', 'Poha     35    Plate'],
    ['kg', 'plate'],
  ],
  [
    ['Item     Unit     Rate', 'Sugar    Kg       44', 'Sand     Trolley  900'],
    ['kg', 'trolley'],
  ],
])('%j has the units %j', (rows, units) => {
  expect(itemsIn(...rows).map(({ unit }) => unit)).toEqual(units);
  expect(itemsIn(...rows)[0].name).toBe('Sugar');
});

test.each([
  [
    ['Item      MRP', 'Soap      40', 'Oil       90'],
    [true, true],
  ],
  [
    ['Item      MRP     Our Price', 'Soap      40      36', 'Oil       90'],
    [false, true],
  ],
  [
    ['Soap      MRP 40', 'Oil       Rs 90'],
    [true, false],
  ],
  [
    ['Soap      40', 'Oil       90', 'Prices inclusive of GST'],
    [true, true],
  ],
  [
    ['Soap      40', 'Water     MRP', 'Oil       90'],
    [false, false, false],
  ],
])('in %j, GST is included: %j', (rows, included) => {
  expect(itemsIn(...rows).map(({ isMrp }) => isMrp)).toEqual(included);
});

test.each(['Prices do not include GST', 'Rates not inclusive of GST', "Prices don't include taxes"])(
  '"%s" does not put GST inside the prices',
  (note) => {
    expect(itemsIn('Soap      40', 'Oil       90', note).map(({ isMrp }) => isMrp)).toEqual([false, false]);
  },
);

test.each([
  ['Item      Rate    Stock', 'Soap      30      12', 'Oil               14', [null, 'price']],
  ['Item      Rate    Discount', 'Soap      30      5', 'Oil               4', [null, 'price']],
  ['Item      Cost    Rate', 'Soap      30      40', 'Oil       80', [null, 'price']],
  ['Item      Cost', 'Soap      30', 'Oil       80', [null, null]],
])('under "%s", a figure of another kind is not ticked as a price', (headings, first, second, doubts) => {
  expect(itemsIn(headings, first, second).map(({ doubt }) => doubt)).toEqual(doubts);
});

test.each([
  ['Kaju 220/250g', { name: 'Kaju (250 g)', ratePaise: '220', unit: '' }],
  ['Onion 40/kg', { name: 'Onion', ratePaise: '40', unit: 'kg' }],
  ['Lassi', { name: 'Lassi', ratePaise: '', unit: '' }],
])('the skipped line "%s" keeps what its price is for', (line, row) => {
  expect(rowFromSkipped(line)).toMatchObject(row);
});

test('what is not sure is marked, and what is in no row is listed', () => {
  const lines = photo([
    'Tea Corner',
    'Tea      15',
    'Pcha     35',
    'Upma     46',
    'Fish     Seasonal',
    'Lassi    40  70',
    'Ph 98765 43210',
  ]);
  for (const word of lines.flatMap(({ words }) => words)) word.sureness = /Pcha|46/.test(word.text) ? 0.3 : 1;
  const { items, skipped } = readPriceList(lines);
  expect(items.map(({ name, doubt }) => [name, doubt])).toEqual([
    ['Tea', null],
    ['Pcha', 'name'],
    ['Upma', 'price'],
    ['Fish', 'noPrice'],
    ['Lassi', null],
    ['Lassi (₹70)', 'name'],
  ]);
  expect(skipped).toEqual(['Tea Corner', 'Ph 98765 43210']);
});

test('a rupee sign that may have become a digit is never settled silently', () => {
  const doubts = (...rows: string[]) =>
    itemsIn(...rows).map(({ ratePaise, alternativePaise }) => [
      ratePaise / 100,
      alternativePaise && alternativePaise / 100,
    ]);
  expect(doubts('Tea    ₹40', 'Poha   345', 'Upma   ₹50')[1]).toEqual([45, 345]);
  expect(doubts('Tea    340', 'Poha   345', 'Upma   250', 'Vada   360')[1]).toEqual([345, 45]);
  expect(doubts('Tea    140', 'Poha   345', 'Upma   250', 'Vada   360')[1]).toEqual([345, null]);
});

test('words without places of their own take them from their line', () => {
  const lines = photo(['Masala Tea 15', 'Cold Coffee 60']);
  for (const cornersFor of [() => null, (line: FoundLine) => line.corners]) {
    const vague = lines.map((line) => ({
      ...line,
      words: line.words.map(({ text }) => ({ text, corners: cornersFor(line) })),
    }));
    expect(pairsIn(vague)).toEqual(['Masala Tea=15', 'Cold Coffee=60']);
  }
});

const NAMES = [
  'Tea',
  'Masala Dosa',
  'Ghee 500 ml',
  'Chicken 65',
  'Idli (2 pcs)',
  'मटर पनीर',
  'Rice 5 kg',
  'Xerox A4',
  'दही',
  'Cold Coffee',
];

const aList = fc
  .record({
    names: fc.shuffledSubarray(NAMES, { minLength: 4 }),
    rupees: fc.array(fc.integer({ min: 1, max: 9999 }), { minLength: NAMES.length, maxLength: NAMES.length }),
    style: fc.constantFrom('#', '₹#', '₹ #', 'Rs.#', 'Rs #/-', '#/-', '#.00'),
    leader: fc.constantFrom(' ', '.', '-', '_', '·'),
    columns: fc.constantFrom(1, 2),
  })
  .map(({ names, rupees, style, leader, columns }) => {
    const entries = names.map((name, index) => {
      const price = style.replace('#', String(rupees[index]));
      return name.padEnd(28 - price.length, leader) + price;
    });
    const height = Math.ceil(entries.length / columns);
    const rows = entries
      .slice(0, height)
      .map((entry, index) => `${entry}    ${entries[height + index] ?? ''}`);
    return {
      rows: ['      RATE CARD', ...rows, '    Call 98765 43210'],
      pairs: names.map((name, index) => `${name}=${rupees[index]}`),
    };
  });

test('any list is paired, at any slight tilt, however it was cut up and in whatever order', () => {
  const taken = fc.record({
    tilt: fc.integer({ min: -15, max: 15 }),
    cut: fc.constantFrom(...Object.keys(CUTS)),
  });
  fc.assert(
    fc.property(aList, taken, fc.boolean(), ({ rows, pairs }, how, backwards) => {
      const lines = photo(rows, how);
      expect(pairsIn(backwards ? lines.reverse() : lines)).toEqual(pairs);
    }),
  );
});

test('a tilt that the recogniser did not report is found from the rows', () => {
  const rows = ['Tea', 'Coffee', 'Poha', 'Upma', 'Samosa'].map(
    (name, index) => name.padEnd(40) + (41 + index),
  );
  for (const tilt of [-7, -4, 4, 7])
    expect(pairsIn(photo(rows, { tilt, boxes: true }))).toEqual([
      'Tea=41',
      'Coffee=42',
      'Poha=43',
      'Upma=44',
      'Samosa=45',
    ]);
});

test('any text in any place gives only names with prices', () => {
  const text = fc
    .array(
      fc.oneof(
        fc.constantFrom('Tea', '₹', 'Rs.', '/-', '...', ' ', '-', ',', '.', 'चाय', '0'),
        fc.nat().map(String),
        fc.string({ unit: 'binary', maxLength: 3 }),
      ),
      { maxLength: 6 },
    )
    .map((parts) => parts.join(''));
  const pixels = fc.double({ min: 0, max: 400, noNaN: true });
  const corners = fc.option(
    fc.record({ x: pixels, y: pixels, width: pixels, height: pixels }).map(cornersOf),
  );
  const line = fc.record({ text, corners, words: fc.array(fc.record({ text, corners }), { maxLength: 3 }) });
  fc.assert(
    fc.property(fc.array(line, { maxLength: 20 }), (lines) => {
      for (const { name, ratePaise } of readPriceList(lines).items) {
        expect(name).toMatch(/\p{L}/u);
        expect(Number.isSafeInteger(ratePaise) && ratePaise > 0).toBe(true);
      }
    }),
    { numRuns: 300 },
  );
});
