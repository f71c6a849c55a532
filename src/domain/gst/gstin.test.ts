import { refusalOf } from '@test/support/refusal';
import { looksMistyped, parseGstin, stateOfGstin } from './gstin';
import { STATE_CODES, stateTaxName } from './states';

test('a GSTIN is tidied, and names its state', () => {
  expect(parseGstin(' 27aaaaa 0000a1z2\n')).toBe('27AAAAA0000A1Z2');
  expect(stateOfGstin('29ABCDE1234F1ZW')).toBe('29');
});

test.each([
  ['27AAAAA0000A1Z', 'gstinInvalid'],
  ['27AAAAA0000A1Z22', 'gstinInvalid'],
  ['27AAAAAOOOOA1Z2', 'gstinInvalid'],
  ['25AAAAA0000A1Z2', 'gstinStateUnknown'],
  ['28AAAAA0000A1Z2', 'gstinStateUnknown'],
])('%p is refused', (typed, code) => {
  expect(refusalOf(() => parseGstin(typed))).toBe(code);
});

test('the check character', () => {
  expect(['27AAAAA0000A1Z2', '29ABCDE1234F1ZW', '22AAAAA0000A1Z5'].map(looksMistyped)).toEqual([
    false,
    false,
    true,
  ]);
});

test('any one wrong character is noticed', () => {
  const right = '29ABCDE1234F1ZW';
  const variants = [...right].flatMap((_, at) =>
    [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map(
      (typed) => right.slice(0, at) + typed + right.slice(at + 1),
    ),
  );
  expect(new Set(variants.filter((gstin) => !looksMistyped(gstin)))).toEqual(new Set([right]));
});

test('the state codes in use, and where the state’s half is UTGST', () => {
  const from = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
  expect(STATE_CODES.map(Number)).toEqual([...from(1, 24), 26, 27, ...from(29, 38), 97]);
  expect(STATE_CODES.filter((code) => stateTaxName(code) === 'UTGST')).toEqual([
    '04',
    '26',
    '31',
    '35',
    '38',
    '97',
  ]);
});
