import fc from 'fast-check';
import { readPrices } from './label-price';

const rupeesIn = (label: string) => readPrices(label.split('\n')).map((paise) => paise / 100);

test.each([
  ['MRP ₹ 45.00', 45],
  ['M.R.P. Rs.45/-', 45],
  ['M. R. P. : Rs. 1,250.50', 1250.5],
  ['MRP45', 45],
  ['MRP: INR 1,12,480', 112480],
  ['mrp rs 99 only', 99],
  ['MRP ₹2000', 2000],
  ['MRP Rs. 45,50', 45.5],
  ['MRP Rs. 45/', 45],
  ['Maximum Retail Price: ₹120', 120],
  ['Max. Retail Price (in ₹) 120', 120],
  ['MRP (Incl. of all taxes): Rs 60.00', 60],
  ['MRP ₹ (inclusive of all taxes) 60', 60],
  ['MRP ₹60 incl. GST', 60],
  ['MRP ₹\n(Incl. of all taxes)\n60.00', 60],
  ['MRP:\nRs. 60', 60],
  ['अधिकतम खुदरा मूल्य ₹ ४५.००', 45],
  ['एम.आर.पी. रु. 45/-', 45],
  ['Net Wt. 200g MRP ₹45.00 Batch 2207', 45],
  ['MRP ₹45.00 (₹0.23/g)', 45],
  ['USP ₹2.25/g\nMRP ₹450', 450],
  ['MRP ₹45.00 200 g', 45],
  ['MRP ₹45.00 06/01/2027', 45],
  ['MRP Rs.45/- 50 g', 45],
  ['MRP Rs. 32.50 per 10 tablets', 32.5],
  ['MRP ₹10 per pack', 10],
  ['MRP ₹45\n₹10', 45],
  ['MRP ₹45\nMRP Rs. 45.00', 45],
  ['Glucose Biscuit\n₹10', 10],
  ['Price: Rs. 250/-', 250],
  ['MRP Re. 1/-', 1],
  ['MRP 45rs', 45],
  ['MRP 45 Batch 2207', 45],
  ['MRP ₹45 per unit', 45],
  ['MRP ₹45/N', 45],
  ['MRP ₹45 प्रति पैक', 45],
  ['MRP ₹45 Marie Gold', 45],
  ['MRP ₹45\nPerk', 45],
  ['MRP ₹45\nGram Flour', 45],
  ['MRP ₹45.00\nPer serving 30 g', 45],
  ['Net Qty: 1 Unit MRP ₹499', 499],
  ['MRP/USP ₹45.00/₹0.23 per g', 45],
  ['M.R.P. per strip of 10 tablets Rs.32.50', 32.5],
  ['MRP for 10 capsules ₹ 12.26', 12.26],
  ['Save ₹5 MRP ₹45', 45],
  ['Free soap MRP Rs 10\nMRP Rs 45', 45],
  ['Sugar free MRP Rs 45', 45],
  ['M.R.P. :199=00', 199],
  ['MRP (incusive of all taves) : 1299', 1299],
  ['MRF R5 84 05F R5 0.42/', 84],
  ['Get one scrubber worth\nMRP 7.00\nMRP 48.00', 48],
  // The rupee sign, as Tesseract has read it.
  ['MRP ¥ 45.00', 45],
  ['MRP X45.00', 45],
  ['M.R.P. %99/-', 99],
  ['MRP? 120', 120],
  ['MRP रे 45.00', 45],
  ['MRP हैं 45.00', 45],
  ['MRP 3 45.00', 45],
])('%j is ₹%d', (label, rupees) => {
  expect(rupeesIn(label)).toEqual([rupees]);
});

test.each([
  ['MRP 345.00', [345, 45]],
  ['MRP 71,250', [71250, 1250]],
  ['MRP ₹349.00 ₹175.00', [175, 349]],
  ['Old MRP ₹50 New MRP ₹47', [50, 47]],
])('%j leaves the choice to the owner', (label, rupees) => {
  expect(rupeesIn(label)).toEqual(rupees);
});

test.each([
  'Butter Biscuit\n200 g\n45.00',
  'MRF 100',
  'MRP 200g',
  'MRP 200 g',
  'MRP ₹ 500 ml',
  'MRP 1.5 kg',
  'MRP ₹\n1.50 L',
  'MRP 2 x 100 g',
  'MRP ₹ 10 N',
  'MRP २०० ग्राम',
  'MRP 06/01/2027',
  'MRP ₹ 12/26',
  'MRP 12 / 2026',
  'MRP 16.01.27',
  'MRP 16-01-2027',
  'MRP 12.2026',
  'MRP 16 Jan 2027',
  'MRP 16 01 27',
  'MRP 2027',
  'MRP 14:35',
  'MRP ₹\n12.26',
  'MRP ₹\n2207',
  'MRP 2207A',
  'MRP B2207',
  'MRP T2207',
  'MRP 8901234567890',
  'MRP, Batch No. 2207',
  'For MRP and date see side\n45.00',
  'MRP ₹ 0.45/g',
  'MRP ₹0.45',
  'MRP ₹ 2.25 / g',
  'MRP Rs. 22.50 per 100 g',
  'MRP Rs. 450/- per kg',
  'MRP Rs. 450/-kg',
  'MRP ₹ 2.25 (per g)',
  'MRP per g ₹2.25',
  'USP per g on MRP ₹2.25',
  'Unit sale price\n₹2.25',
  '₹2.25\nper gram',
  'MRP ₹2.25\nper gram',
  '₹2.25/ml',
  'Save ₹10',
  '₹10\nOFF',
  'MRP 20% off',
  'MRP ₹4O.00',
  'MRP ₹45.O0',
  'MRP ₹1 20.00',
  'MRP ₹0.00',
  'MRP ₹450 (Incl. of all taxes) per kg',
  'MRP ₹ 2.25|g',
  'MRP ₹ 2.25 p/g',
  'MRP ₹2.25 perg',
  'Per gram MRP ₹2.25',
  'MRP ₹\n1.50\nkg',
  'Rs 2.25\n/g',
  '₹2.25\nप्रति ग्राम',
  'Unit Price\nNet 200 g\n₹2.25',
  'USP ₹\nMRP ₹ 2.25\n450.00',
  'U.S.P.\nRs. 2.25\nFor MRP see cap',
  'Price / 100 g\nRs. 95.00',
  'Batch No.\nMRP Rs. 2207\n45.00',
  'Net Wt. (g)\nMRP Rs. 200\n45.00',
  'Mfg. Date\nMRP Rs. 11.26\n45.00',
  'Discount on MRP ₹10',
  'MRP 12.26',
  'MRP 16 जनवरी',
  'Batch No. & MRP 2207',
  'MRP ₹ 500 mI',
  'MRP ₹ 1 Lt',
  'MRP 100 9m',
  'MRP ₹ 60 Capsules',
  'MRP 80 Wipes',
  'MRP ₹45=50',
  'MRP ₹45·50',
  'MRP ₹99,99,99,99,99,999',
])('%j shows no price', (label) => {
  expect(rupeesIn(label)).toEqual([]);
});

test('an MRP with its unit price on the same row', () => {
  expect(rupeesIn('MRP Rs. 45.00 U.S.P. Rs. 0.22/g')).toEqual([45]);
});

const oneOf = fc.constantFrom;
const joined = (...parts: fc.Arbitrary<string | number>[]) =>
  fc.tuple(...parts).map((texts) => texts.join(''));
const upTo = (max: number) => fc.integer({ min: 1, max });

const weight = joined(
  upTo(5000),
  oneOf('', '.5', '.50'),
  oneOf('', ' '),
  oneOf('g', 'gm', 'Kg', 'ml', 'L', 'grams'),
);
const date = fc
  .tuple(upTo(28), upTo(12), oneOf(27, 2027), oneOf('/', '-', '.'))
  .map(([day, month, year, mark]) => [day, month, year].join(mark));
const batch = joined(oneOf('B', 'T', 'X', 'Z', 'Batch ', 'Lot No. '), upTo(99999), oneOf('', 'A', '-2'));
const unitPrice = joined(
  oneOf('₹', 'Rs. '),
  upTo(999),
  oneOf('', '.25', '.50'),
  oneOf('/', ' / ', ' per '),
  oneOf('g', 'kg', 'ml', '100 g'),
);
const other = fc.oneof(weight, date, batch, unitPrice);
const mrp = oneOf('MRP', 'M.R.P.', 'MRP:', 'Max. Retail Price', 'MRP (incl. of all taxes)');

test('the MRP is found among weights, dates, batches and unit prices', () => {
  const rows = fc.array(joined(oneOf('', 'Net ', 'Pkd: '), other), { maxLength: 4 });
  const sign = oneOf(' ₹', ' ₹ ', ' Rs.', ' Rs ');
  fc.assert(
    fc.property(
      rows,
      mrp,
      sign,
      upTo(99999),
      oneOf('', '.00', '/-'),
      rows,
      (above, name, mark, rupees, end, below) => {
        const row = name + mark + rupees.toLocaleString('en-IN') + end;
        expect(readPrices([...above, row, ...below])).toEqual([rupees * 100]);
      },
    ),
    { numRuns: 1000 },
  );
});

test('where the MRP is left blank, nothing beside or below it is taken for it', () => {
  fc.assert(
    fc.property(joined(mrp, oneOf('', ' ₹', ' Rs.'), oneOf(' ', '\n'), other), (label) => {
      expect(rupeesIn(label)).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});

test('any jumble gives whole paise or nothing', () => {
  const piece = fc.oneof(
    oneOf('MRP', '₹', 'Rs', '.', ',', '/-', ' ', '\n', '४'),
    fc.nat(),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      const prices = readPrices(`MRP ${pieces.join('')}`.split('\n'));
      expect(prices.filter((paise) => !Number.isSafeInteger(paise) || paise < 100)).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('an inkjet’s MRP is offered although the unit price after it was too unsure to keep', () => {
  expect(readPrices(['MRP RS 84 U#P R5 #.##/#'], true)).toEqual([8400]);
  expect(readPrices(['MRP R5 ## U#P R5 0.42/g'], true)).toEqual([]);
});
