import fc from 'fast-check';
import { scale, sumOf } from '@/domain/base/amounts';
import { MAX_PAISE, MAX_QTY_MILLI } from '@/domain/base/limits';
import { GST_RATES, taxOf } from '@/domain/gst/tax';
import cases from '@test/cases/totals.json';
import { anyBill } from '@test/support/bills';
import { refusalOf } from '@test/support/refusal';
import { computeTotals, netOf } from './totals';

const line = (changes = {}) => ({
  qtyMilli: 1000,
  ratePaise: 10_000,
  discountBp: 0,
  gstBp: 0,
  inclusive: false,
  ...changes,
});
const totalsOf = (lines, changes = {}) =>
  computeTotals({ interState: false, discount: { type: 'none' }, lines, ...changes });
const forAnyBill = (check) => fc.assert(fc.property(anyBill, check), { numRuns: 500 });
/** What is left of a line's price after every discount. */
const valueOf = (billed) => billed.taxable + (billed.inclusive ? taxOf(billed) : 0);

test.each(cases)('$name', ({ bill, totals }) => {
  expect(computeTotals(bill)).toEqual(totals);
});

test('the parts of any bill add up to its total', () =>
  forAnyBill((bill) => {
    for (const head of ['cgst', 'sgst', 'igst'])
      expect(sumOf(bill.lines, (billed) => billed[head])).toBe(bill[head]);
    expect(sumOf(bill.lines, (billed) => billed.taxable)).toBe(bill.taxableTotal);
    expect(bill.taxableTotal + taxOf(bill) + bill.roundOff).toBe(bill.grandTotal);
    expect(bill.subtotal - bill.discountTotal).toBe(sumOf(bill.lines, valueOf));
  }));

test('the round-off reaches the nearest rupee, half up, or is nothing when turned off', () =>
  forAnyBill(({ rounded, roundOff, grandTotal }) => {
    expect(rounded ? grandTotal % 100 : roundOff).toBe(0);
    expect(roundOff).toBeGreaterThan(-50);
    expect(roundOff).toBeLessThanOrEqual(50);
  }));

test('the halves are equal, and never stand beside IGST', () =>
  forAnyBill((bill) => {
    for (const billed of bill.lines) {
      expect(billed.cgst).toBe(billed.sgst);
      expect(bill.interState ? billed.cgst : billed.igst).toBe(0);
      expect(Math.min(billed.taxable, billed.cgst, billed.igst)).toBeGreaterThanOrEqual(0);
    }
  }));

test('the shares of a discount add up to it, each within a paisa of its proportion', () =>
  forAnyBill(({ lines, discount }) => {
    const netTotal = sumOf(lines, netOf);
    const whole = discount.paise ?? scale(netTotal, discount.basisPoints ?? 0, 10_000);
    const shareOf = (billed) => netOf(billed) - valueOf(billed);
    expect(sumOf(lines, shareOf)).toBe(whole);
    for (const billed of lines) {
      expect(Math.abs(shareOf(billed) - (whole * netOf(billed)) / (netTotal || 1))).toBeLessThan(1.001);
    }
  }));

test('an inclusive price is kept to the paisa', () => {
  const price = fc.oneof(fc.nat(1_000_000), fc.integer({ min: 0, max: MAX_PAISE }));
  fc.assert(
    fc.property(price, fc.constantFrom(...GST_RATES), fc.boolean(), (ratePaise, gstBp, interState) => {
      const totals = totalsOf([line({ ratePaise, gstBp, inclusive: true })], { interState, rounded: false });
      expect(totals.grandTotal).toBe(ratePaise);
      expect(Math.abs(totals.taxableTotal - ratePaise / (1 + gstBp / 10_000))).toBeLessThan(1.001);
    }),
    { numRuns: 1000 },
  );
});

test('“₹20 worth” costs ₹20 with its GST, whatever the quantity shows', () => {
  const totals = totalsOf([line({ qtyMilli: 333, ratePaise: 6000, gstBp: 500, worthPaise: 2000 })], {
    rounded: false,
  });
  expect(totals).toMatchObject({ subtotal: 2000, taxableTotal: 1904, cgst: 48, grandTotal: 2000 });
});

test('products beyond 2^53 stay exact', () => {
  expect(scale(99_999_999_999, 99_999_999_999, 199_999_999_998)).toBe(50_000_000_000);
  expect(scale(99_999_999_999, 49_999_999_999, 99_999_999_998)).toBe(50_000_000_000);
});

test.each([
  ['500 lines', Array(500).fill(line()), null],
  ['501 lines', Array(501).fill(line()), 'tooManyLines'],
  ['no lines', [], 'noLines'],
  ['a quantity of 10 lakh', [line({ qtyMilli: MAX_QTY_MILLI })], null],
  ['a quantity above it', [line({ qtyMilli: MAX_QTY_MILLI + 1 })], 'quantityTooLarge'],
  ['a quantity of 0', [line({ qtyMilli: 0 })], 'quantityInvalid'],
  ['₹100 crore', [line({ ratePaise: MAX_PAISE })], null],
  ['₹100 crore and tax', [line({ ratePaise: MAX_PAISE, gstBp: 25 })], 'billTooLarge'],
  [
    'the largest rate and quantity',
    [line({ ratePaise: MAX_PAISE, qtyMilli: MAX_QTY_MILLI })],
    'billTooLarge',
  ],
  ['a negative rate', [line({ ratePaise: -1 })], 'amountInvalid'],
  ['part of a paisa', [line({ ratePaise: 1.5 })], 'amountInvalid'],
  ['more than 100% off', [line({ discountBp: 10_001 })], 'percentInvalid'],
])('the limits on %s', (_, lines, code) => {
  expect(refusalOf(() => totalsOf(lines))).toBe(code);
});

test('a discount may be all that the line discounts leave, and no more', () => {
  const less = (paise) => totalsOf([line({ discountBp: 1000 })], { discount: { type: 'amount', paise } });
  expect(less(9000).grandTotal).toBe(0);
  expect(refusalOf(() => less(9001))).toBe('discountTooLarge');
});

test('four ₹15 lines at 5% are taxed as ₹60', () => {
  const tea = { qtyMilli: 1000, ratePaise: 1500, discountBp: 0, gstBp: 500, inclusive: false };
  const totals = computeTotals({
    interState: false,
    discount: { type: 'none' },
    lines: [tea, tea, tea, tea],
  });
  expect(totals).toMatchObject({ cgst: 150, sgst: 150, grandTotal: 6300 });
});
