// Quantities, printed prices, UPI codes and a backup's bytes are also fuzzed beside their own tests.
import fc from 'fast-check';
import { parseDay } from '@/domain/base/dates';
import { AppError, attempt } from '@/domain/base/errors';
import { parsePhone } from '@/domain/base/fields';
import { MAX_PAISE } from '@/domain/base/limits';
import { parseAmount, parseNextNumber, parsePercent } from '@/domain/base/typed-numbers';
import { parseUpiId } from '@/domain/base/upi-id';
import { parsePrefix } from '@/domain/business/numbering';
import { parseHsn } from '@/domain/gst/fields';
import { parseGstin } from '@/domain/gst/gstin';
import { parseUpiCode } from '@/domain/money/upi';
import { parseBarcode } from '@/domain/products/barcode';
import { readLabel } from '@/domain/scanning/label';
import { cornersOf } from '@/domain/scanning/label-text';

const wholeUpTo = (most: number) => (value) => Number.isInteger(value) && value >= 0 && value <= most;
const like = (pattern: RegExp) => (value) => pattern.test(value);

/** Each parser, with texts that it takes and what must be true of any result. */
const PARSERS = [
  [parseAmount, ['1,12,480.50', 'Rs. 15/-', '.5', '1000000000'], wholeUpTo(MAX_PAISE)],
  [parsePercent, ['12.5 %', '100'], wholeUpTo(10_000)],
  [parseNextNumber, ['0042', '9007199254740991'], (value) => Number.isSafeInteger(value) && value > 0],
  [
    parsePhone,
    ['+91 98765-43210', '09876543210', '+971501234567'],
    like(/^([1-9]\d{9}|1800\d+|\+\d{7,15})$/),
  ],
  [parseHsn, ['0902', '0902 10 20'], like(/^\d{4}(\d\d){0,2}$/)],
  [parseUpiId, ['tea.corner@examplebank'], like(/^[\w.-]+@[\w.-]+$/)],
  [parseGstin, ['27AAAAA0000A1Z2'], like(/^\d\d[0-9A-Z]{13}$/)],
  [parsePrefix, ['tc', 'Shop12'], like(/^[0-9A-Z]{0,6}$/)],
  [parseBarcode, ['8901030865275', 'AB-12'], like(/^[\x20-\x7e]{0,64}$/)],
  [parseDay, ['06-01-2027', '29/2/28'], (day) => new Date(day).toISOString().startsWith(day)],
] as const;

const scrap = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'0019 .,-/+%@e₹४९\n\u00a0\u200b'), maxLength: 3 }),
  fc.string({ unit: 'binary', maxLength: 2 }),
  fc.constantFrom('\ud83c', 'NaN', 'Infinity', '__proto__', '9'.repeat(30)),
);
const mistyped = (samples: readonly string[]) =>
  fc
    .tuple(fc.constantFrom(...samples), fc.array(fc.tuple(fc.nat(20), fc.nat(3), scrap), { maxLength: 3 }))
    .map(([sample, edits]) =>
      edits.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), sample),
    );

describe.each(PARSERS)('%p', (parse, samples, isSound) => {
  test('gives a sound value or a refusal, whatever is typed', () => {
    const refusals = new Set<boolean>();
    fc.assert(
      fc.property(mistyped(samples), (text) => {
        const read = attempt(() => parse(text));
        refusals.add(read instanceof AppError);
        return read instanceof AppError || isSound(read);
      }),
      { numRuns: 2000 },
    );
    expect(refusals.size).toBe(2);
  });

  // A pattern that backtracks would not finish.
  test.each(['1', '1,', 'a.', 'a@'])('refuses %p pasted 500,000 times', (piece) => {
    expect(attempt(() => parse(`${piece.repeat(500_000)}!`))).toBeInstanceOf(AppError);
  });
});

test('an amount is read to the exact paisa, however it is dressed', () => {
  const grouped = fc.constantFrom(
    String,
    ...['en-IN', 'en-US'].map((place) => new Intl.NumberFormat(place).format),
  );
  const [signs, endings] = [fc.constantFrom('', '₹', ' Rs. ', 'INR ', 'रु'), fc.constantFrom('', '/-', ' ')];
  fc.assert(
    fc.property(
      fc.nat(MAX_PAISE / 100 - 1),
      fc.nat(99),
      grouped,
      signs,
      endings,
      fc.boolean(),
      (rupees, paise, group, sign, ending, hindi) => {
        const figure = `${group(rupees)}.${String(paise).padStart(2, '0')}`;
        const digits = hindi ? figure.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]) : figure;
        expect(parseAmount(sign + digits + ending)).toBe(rupees * 100 + paise);
      },
    ),
    { numRuns: 1000 },
  );
});

test('any label, however its lines lie, gives a few names and whole paise', () => {
  const place = fc.oneof(fc.nat(60), fc.constantFrom(NaN, Infinity, -1));
  const corners = fc.option(fc.record({ x: place, y: place, width: place, height: place }).map(cornersOf));
  const text = mistyped(['MRP ₹ 45.00', 'M.R.P. Rs', '1,200/-', 'Net wt 200 g', 'घी', '']);
  let priced = 0;
  fc.assert(
    fc.property(fc.array(fc.record({ text, corners }), { maxLength: 14 }), (lines) => {
      const { names, prices } = readLabel(lines);
      priced += prices.length;
      expect(names.length).toBeLessThanOrEqual(10);
      expect(names.filter((name) => name.trim().length < 2)).toEqual([]);
      expect(prices.filter((paise) => !wholeUpTo(MAX_PAISE)(paise))).toEqual([]);
    }),
    { numRuns: 1000 },
  );
  expect(priced).toBeGreaterThan(0);
});

// Far more than a photo or a QR can hold.
test.each(['1', '1,', '1 ', ' ', 'MRP ', 'Rs.', '&pa=', '%4', '0101'])(
  '%p 20,000 times over is no price and no UPI code',
  (piece) => {
    const text = `${piece.repeat(20_000)}!`;
    expect(readLabel([{ text: `MRP ${text}`, corners: null }]).prices.filter((paise) => paise > 100)).toEqual(
      [],
    );
    for (const start of ['upi://pay?pa=', '000201']) expect(parseUpiCode(start + text)).toBeNull();
  },
);
