import fc from 'fast-check';
import { AppError, attempt } from '@/domain/base/errors';
import { computeTotals } from '@/domain/totals';
import { figureIn, formatMeasure, parseMeasure } from './measure';

const dal = { unit: 'kg', ratePaise: 12_000, extraGstBp: 0 };
const read = (text, item = {}) => {
  const measure = attempt(() => parseMeasure(text, { ...dal, ...item }));
  return measure instanceof AppError ? measure.code : measure;
};

test.each([
  ['2', 2000],
  ['0.25', 250],
  ['.5', 500],
  ['250 g', 250],
  ['250g', 250],
  [' 250 GM. ', 250],
  ['२५० ग्राम', 250],
  ['1,250 g', 1250],
  ['1.5 kg', 1500],
  ['1 kg 250 g', 1250],
  ['2 किलो', 2000],
  ['½', 500],
  ['1½', 1500],
  ['1 ¼ kg', 1250],
  ['3/4', 750],
  ['2 1/2', 2500],
])('%s of something sold by the kg', (text, qtyMilli) => {
  expect(read(text)).toEqual({ qtyMilli, worthPaise: null });
});

test.each([
  ['500 ml', 'Litre', 500],
  ['50 cm', 'mtr', 500],
  ['500 ग्राम', 'कि.ग्रा.', 500],
  ['200 मि. ली.', 'ली.', 200],
  ['1.5 kg', 'g', 1_500_000],
  ['3 pcs', 'pcs', 3000],
  ['½', 'plate', 500],
  ['250 g', '100 g', 2500],
  ['100 g', '100g', 1000],
  ['½ kg', '250 GM', 2000],
  ['1 litre', '५०० मिली', 2000],
  ['3', '100 g', 3000],
])('%s of something sold by the %s', (text, unit, qtyMilli) => {
  expect(read(text, { unit })).toEqual({ qtyMilli, worthPaise: null });
});

test.each([
  '₹20 worth',
  '₹20',
  '₹ 20',
  '20 worth',
  'Rs. 20',
  '20 rs',
  '20/-',
  '20 ₹',
  '२० रुपये का',
  '20 rupees',
  '20 Rupee',
  'rupees 20',
  '20 rupees worth',
  '20 rupaye ka',
  '20 रुपए',
  'रुपये 20',
])('%s fixes the amount', (text) => expect(read(text)).toEqual({ qtyMilli: 167, worthPaise: 2000 }));

test.each([
  ['½', 500],
  ['1½', 1500],
  ['1 ¼ kg', 1250],
  ['2 1/2', 2500],
  ['₹2', 2000],
  ['2.5 ml', 2500],
])('the figure in %s is kept whole when another unit is tapped', (typed, qtyMilli) => {
  expect(read(`${figureIn(typed)} litre`, { unit: 'litre' })).toEqual({ qtyMilli, worthPaise: null });
});

test('where GST is extra, the same money buys less', () => {
  expect(read('₹63', { extraGstBp: 500 })).toEqual({ qtyMilli: 500, worthPaise: 6300 });
});

test.each([
  ['250 ml', {}, 'unitMismatch'],
  ['250 g', { unit: 'pcs' }, 'unitMismatch'],
  ['250 ml', { unit: '100 g' }, 'unitMismatch'],
  ['250 g', { unit: '0 g' }, 'unitMismatch'],
  ['₹20', { ratePaise: 0 }, 'worthNeedsPrice'],
  ['₹0', {}, 'quantityInvalid'],
  ['0 g', {}, 'quantityInvalid'],
  ['0.5 g', {}, 'quantityInvalid'],
  ['1/3', {}, 'quantityInvalid'],
  ['1/0', {}, 'quantityInvalid'],
  ['11/2', {}, 'quantityInvalid'],
  ['1 kg 250', {}, 'quantityInvalid'],
  ['1 5', {}, 'quantityInvalid'],
  ['-1', {}, 'quantityInvalid'],
  ['kg', {}, 'quantityInvalid'],
  ['2000000', {}, 'quantityTooLarge'],
])('%s is refused', (text, item, code) => expect(read(text, item)).toBe(code));

test('an amount’s worth bills exactly that amount, at any price and rate', () => {
  const gst = fc.constantFrom(0, 25, 500, 1800, 4000);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 500_000 }),
      fc.integer({ min: 100, max: 999_999 }),
      gst,
      (paise, ratePaise, gstBp) => {
        const typed = formatMeasure({ qtyMilli: 1, worthPaise: paise });
        const line = {
          ...parseMeasure(typed, { ...dal, ratePaise, extraGstBp: gstBp }),
          ratePaise,
          gstBp,
          discountBp: 0,
          inclusive: false,
        };
        const bill = { interState: false, rounded: false, discount: { type: 'none' }, lines: [line] };
        expect(computeTotals(bill).grandTotal).toBe(paise);
      },
    ),
  );
});

test('any text gives a whole number of thousandths, or a refusal', () => {
  const piece = fc.constantFrom(...'0123456789 .,/½¼₹-', 'g', 'kg', 'ml', 'worth', 'ग्राम', 'e', '\n');
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 12 }), (text) => {
      const measure = read(text);
      expect(
        typeof measure === 'string' || (Number.isInteger(measure.qtyMilli) && measure.qtyMilli > 0),
      ).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
