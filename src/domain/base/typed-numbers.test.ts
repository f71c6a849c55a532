import fc from 'fast-check';
import { refusalOf } from '@test/support/refusal';
import { formatAmount, formatForTyping, formatMoneyShort, formatQuantity } from './format';
import { MAX_PAISE, MAX_QTY_MILLI } from './limits';
import { parseAmount, parseNextNumber, parsePercent, parseQuantity } from './typed-numbers';

test.each([
  ['1,250.5', 125_050],
  ['1,12,480', 11_248_000],
  ['112,480', 11_248_000],
  ['₹15', 1500],
  ['15/-', 1500],
  ['Rs. 15/-', 1500],
  ['20 rupees', 2000],
  ['20 Rs.', 2000],
  ['२० रुपये', 2000],
  ['रु. १२.५०', 1250],
  ['.5', 50],
  ['15.', 1500],
  [' 1 250 ', 125_000],
  ['1.10', 110],
  ['8.2', 820],
  ['15.500', 1550],
  ['0', 0],
])('the amount %p is %p paise', (typed, paise) => {
  expect(parseAmount(typed)).toBe(paise);
});

test.each([
  '',
  '.',
  '₹',
  'abc',
  '-5',
  '42,50',
  '1,2',
  '0,500',
  '1.005',
  '1.2.3',
  '1e3',
  '0x10',
  '9'.repeat(41),
])('the amount %p is refused', (typed) => expect(refusalOf(() => parseAmount(typed))).toBe('amountInvalid'));

test.each([
  [parseAmount, '1,00,00,00,000.01', 'amountTooLarge'],
  [parseQuantity, '1000000.001', 'quantityTooLarge'],
  [parseQuantity, '0', 'quantityInvalid'],
  [parseQuantity, '0.0005', 'quantityInvalid'],
  [parsePercent, '100.01', 'percentInvalid'],
  [parsePercent, '-1', 'percentInvalid'],
  [parseNextNumber, '0', 'nextNumberInvalid'],
  [parseNextNumber, '1.5', 'nextNumberInvalid'],
  [parseNextNumber, '9'.repeat(20), 'nextNumberInvalid'],
])('%p refuses %p', (parse, typed, code) => {
  expect(refusalOf(() => parse(typed))).toBe(code);
});

test.each([
  [parseAmount, '1,00,00,00,000', MAX_PAISE],
  [parseQuantity, '1.005', 1005],
  [parseQuantity, '10,00,000', MAX_QTY_MILLI],
  [parsePercent, '12.5 %', 1250],
  [parsePercent, '100', 10_000],
  [parseNextNumber, '0042', 42],
])('%p reads %p', (parse, typed, value) => {
  expect(parse(typed)).toBe(value);
});

test('whatever the app shows can be typed back', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(upTo(MAX_PAISE), upTo(MAX_QTY_MILLI), (paise, qtyMilli) => {
      for (const format of [formatAmount, formatMoneyShort, formatForTyping])
        expect(parseAmount(format(paise))).toBe(paise);
      expect(parseQuantity(formatQuantity(qtyMilli))).toBe(qtyMilli);
    }),
  );
});

test('a space that may stand for the decimal point is not passed over', () => {
  expect(() => parseAmount('42 50')).toThrow('amountInvalid');
});
