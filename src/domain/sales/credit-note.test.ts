import fc from 'fast-check';
import { scale, sumOf } from '@/domain/base/amounts';
import { totalOf } from '@/domain/gst/tax';
import { aBill, aLine, anyBill } from '@test/support/bills';
import { fieldErrors } from '@test/support/refusal';
import { noonOn } from '@test/support/shop';
import { creditedSoFar, isWhollyCredited, NO_CREDIT, priceReturn, remainderOf } from './credit-note';
import { returnForm } from './return-form';

/** Makes one note after another, each from what is left. */
function returnInParts(bill, steps, now = noonOn('2027-01-07')) {
  const notes = [];
  for (const step of steps) {
    const soFar = creditedSoFar(bill, notes);
    const credits = bill.lines.map((line, index) => ({
      ...NO_CREDIT,
      ...step(remainderOf(line, soFar[index]), index),
    }));
    if (credits.every(({ qtyMilli, paise }) => !qtyMilli && !paise)) continue;
    const credited = sumOf(notes, (note) => note.grandTotal);
    notes.push(priceReturn({ ...bill, credited }, soFar, { id: 'note', credits, notes: '' }, now));
  }
  return notes;
}

const one = () => ({ qtyMilli: 1000 });
const threeAtTen = aBill({
  gstInclusive: true,
  lines: [aLine({ qtyMilli: 3000, ratePaise: 1000, gstBp: 1800 })],
});

test('each of three ₹10 items refunds ₹10', () => {
  const notes = returnInParts(threeAtTen, [one, one, one]);
  expect(notes.map(({ grandTotal, roundOff, cgst }) => [grandTotal, roundOff, cgst])).toEqual([
    [1000, 0, 76],
    [1000, 0, 77],
    [1000, 0, 76],
  ]);
  expect(notes[0].against).toEqual({ number: 'TC-0001', date: '2027-01-06' });
});

test('an amount off a line takes its share of the tax, and no quantity', () => {
  const bill = aBill({ lines: [aLine({ ratePaise: 100_000, gstBp: 1800 })] });
  const [note] = returnInParts(bill, [() => ({ paise: 11_800 })]);
  expect(note).toMatchObject({
    taxableTotal: 10_000,
    cgst: 900,
    grandTotal: 11_800,
    lines: [{ qtyMilli: 0 }],
  });
});

test('an amount off a line whose GST is extra comes to just what was typed', () => {
  const bill = aBill({ lines: [aLine({ qtyMilli: 2000, ratePaise: 50_000, gstBp: 1800 })] });
  const [note] = returnInParts(bill, [() => ({ paise: 10_000 })]);
  expect(note).toMatchObject({ subtotal: 10_000, taxableTotal: 8474, cgst: 763, roundOff: 0 });
});

test('goods that come back after their price was lowered are refunded at the lower price', () => {
  const bill = aBill({ lines: [aLine({ qtyMilli: 3000, ratePaise: 50_000, gstBp: 1800 })] });
  const halved = () => ({ paise: 59_000 });
  expect(returnInParts(bill, [one, halved, one, one]).map((note) => [note.grandTotal, note.cgst])).toEqual([
    [59_000, 4500],
    [59_000, 4500],
    [29_500, 2250],
    [29_500, 2250],
  ]);
});

test('a bill that is returned in any parts nets to exactly zero, and every note adds up', () => {
  const part = fc.record({
    byAmount: fc.boolean(),
    percents: fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 8, maxLength: 8 }),
  });
  const last = fc.constantFrom('qtyMilli', 'paise');
  fc.assert(
    fc.property(anyBill, fc.array(part, { maxLength: 4 }), last, (bill, parts, closing) => {
      const steps = parts.map(({ byAmount, percents }) => (left, index) => {
        const figure = byAmount ? 'paise' : 'qtyMilli';
        return { [figure]: Math.floor((Math.max(0, left[figure]) * percents[index]) / 100) };
      });
      const notes = returnInParts(bill, [...steps, (left) => ({ [closing]: left[closing] })]);
      for (const figure of ['taxableTotal', 'cgst', 'sgst', 'igst', 'roundOff', 'grandTotal']) {
        expect(sumOf(notes, (note) => note[figure]) - bill[figure]).toBe(0);
      }
      for (const note of notes) {
        expect(note.grandTotal).toBeGreaterThanOrEqual(0);
        for (const { qtyMilli, ratePaise, worthPaise, gross, cgst, igst } of note.lines) {
          expect(gross).toBe(worthPaise ?? scale(qtyMilli, ratePaise, 1000));
          expect(Math.min(cgst, igst)).toBeGreaterThanOrEqual(0);
        }
        expect(note.grandTotal).toBe(sumOf(note.lines, totalOf) + note.roundOff);
        expect(note.subtotal - note.discountTotal).toBe(
          sumOf(note.lines, (line) => (line.inclusive ? totalOf(line) : line.taxable)),
        );
      }
    }),
    { numRuns: 500 },
  );
});

describe('a note’s line multiplies out', () => {
  const printed = ({ lines: [{ ratePaise, worthPaise, gross }], discountTotal, grandTotal }) => [
    ratePaise,
    worthPaise,
    gross,
    discountTotal,
    grandTotal,
  ];
  const sale = (line, more = {}) => aBill({ lines: [aLine(line)], ...more }, { roundToRupee: false });

  test('when a discount does not divide evenly', () => {
    const discount = { type: 'amount', paise: 101 };
    const bill = sale({ qtyMilli: 2000, ratePaise: 1000, gstBp: 0 }, { discount });
    expect(returnInParts(bill, [one, one]).map(printed)).toEqual([
      [1000, null, 1000, 50, 950],
      [1000, null, 1000, 51, 949],
    ]);
  });

  test('after its price was lowered', () => {
    const bill = sale({ ratePaise: 50_000, gstBp: 1800 });
    const [, note] = returnInParts(bill, [() => ({ paise: 11_800 }), one]);
    expect(printed(note)).toEqual([50_000, null, 50_000, 10_000, 47_200]);
  });

  test('or is a worth, as it was sold', () => {
    const bill = sale({ qtyMilli: 200, ratePaise: 10_000, worthPaise: 2100 });
    const half = () => ({ qtyMilli: 100 });
    const asWorth = [10_000, 1050, 1050, 0, 1050];
    expect(returnInParts(bill, [half, half]).map(printed)).toEqual([asWorth, asWorth]);
  });

  test('in a plain refund, whose rate takes in the GST', () => {
    const [note] = returnInParts(sale({ ratePaise: 50_000, gstBp: 1800 }), [one], noonOn('2027-12-01'));
    expect(printed(note)).toEqual([59_000, null, 59_000, 0, 59_000]);
  });
});

test('no more than remains can be returned', () => {
  expect(() => returnInParts(threeAtTen, [one, () => ({ qtyMilli: 2001 })])).toThrow(
    'returnTooLarge {"most":"2"}',
  );
  expect(() => returnInParts(threeAtTen, [one, () => ({ paise: 2001 })])).toThrow(
    'returnTooLarge {"most":"₹20"}',
  );
  const typed = (text) => ({ byAmount: false, lines: [{ typed: text }], notes: '', date: '06-01-2027' });
  expect(fieldErrors(returnForm(threeAtTen, []), typed('4'))).toEqual({
    'lines.0.typed': 'returnTooLarge',
  });
  expect(fieldErrors(returnForm(threeAtTen, []), typed('-1'))).toEqual({
    'lines.0.typed': 'quantityInvalid',
  });
});

test('rupees in the quantity box are refused, and not taken as a price cut', () => {
  const typed = { byAmount: false, lines: [{ typed: '₹20' }], notes: '', date: '06-01-2027' };
  const kilo = aBill({ lines: [aLine({ unit: 'kg', ratePaise: 10_000, gstBp: 0 })] });
  expect(fieldErrors(returnForm(kilo, []), typed)).toEqual({ 'lines.0.typed': 'quantityInvalid' });
});

test('after 30 November following the sale’s financial year it is a plain refund', () => {
  const on = (day) => returnInParts(threeAtTen, [one], noonOn(day))[0];
  expect(on('2027-11-30')).toMatchObject({ cgst: 76, grandTotal: 1000 });
  expect(on('2027-12-01')).toMatchObject({ cgst: 0, sgst: 0, grandTotal: 1000, lines: [{ gstBp: null }] });
});

test('a credit of a rounded total leaves the paise, and their tax, to be returned', () => {
  const bill = aBill({ lines: [aLine({ ratePaise: 8508, gstBp: 1800 })] });
  const notes = returnInParts(bill, [() => ({ paise: bill.grandTotal }), one]);
  expect([isWhollyCredited(bill, notes.slice(0, 1)), isWhollyCredited(bill, notes)]).toEqual([false, true]);
});
