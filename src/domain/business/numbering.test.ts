import { refusalOf } from '@test/support/refusal';
import { checkPrefixChange, formatNumber, parsePrefix, seriesOf } from './numbering';

test.each([
  ['TC', false, 'bill', '2027-04-01', 'TC-0001'],
  ['', false, 'bill', '2027-04-01', '0001'],
  ['TC', true, 'bill', '2027-03-31', 'TC-26-0001'],
  ['TC', true, 'bill', '2027-04-01', 'TC-27-0001'],
  ['', true, 'bill', '2027-04-01', '27-0001'],
  ['TC', true, 'creditNote', '2027-04-01', 'TC-CN-0001'],
  ['', false, 'estimate', '2027-04-01', 'ES-0001'],
])(
  'prefix %p, restarting %p: the first %s on %s is %s',
  (billPrefix, restartEachApril, kind, day, number) => {
    expect(formatNumber(seriesOf({ billPrefix, restartEachApril }, kind, day), 1)).toBe(number);
  },
);

test('a number grows past four digits, up to 16 characters', () => {
  expect(formatNumber('ABCDEF-27-', 999_999)).toBe('ABCDEF-27-999999');
  expect(refusalOf(() => formatNumber('ABCDEF-27-', 1_000_000))).toBe('numberTooLong');
});

test('a prefix is trimmed and upper-cased', () => {
  expect([' tc1 ', ''].map(parsePrefix)).toEqual(['TC1', '']);
});

test.each([
  ['ABCDEFG', 'prefixInvalid'],
  ['T-C', 'prefixInvalid'],
  ['चाय', 'prefixInvalid'],
])('the prefix %p is refused', (typed, code) => {
  expect(refusalOf(() => parsePrefix(typed))).toBe(code);
});

test.each(['CN', 'ES', 'DC'])('the mark %s cannot become a prefix', (mark) => {
  expect(refusalOf(() => checkPrefixChange('TC', mark))).toBe('prefixReserved');
  expect(refusalOf(() => checkPrefixChange(undefined, mark))).toBe('prefixReserved');
});
