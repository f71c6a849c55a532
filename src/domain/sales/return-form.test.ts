import { aBill, aLine } from '@test/support/bills';
import { amountForQuantity, stepQuantity } from './return-form';

const [sugar] = aBill({ lines: [aLine({ unit: 'kg', qtyMilli: 2000, ratePaise: 4400, gstBp: 0 })] }).lines;

test.each([
  ['250 g', 1, 2000, '1.25'],
  ['250 g', 1, 1000, '0.5'],
  ['½', -1, 2000, '0.25'],
  ['250 g', -1, 2000, ''],
  ['1 kg 900 g', 1, 2000, '2'],
  ['', 1, 2000, '1'],
  ['', 1, 400, '0.4'],
  ['2', 1, 2000, '2'],
  ['1', -1, 2000, ''],
  ['2 litre', 1, 2000, '2 litre'],
])('“%s” stepped by %d, with %d g left, is “%s”', (typed, direction, most, expected) => {
  expect(stepQuantity(typed, direction, sugar, most)).toBe(expected);
});

test.each([
  ['250 g', [], '11'],
  ['1', [{ qtyMilli: 0, paise: 800 }], '40'],
  ['3', [], ''],
  ['', [], ''],
])('“%s” after the notes %j carries over as the amount “%s”', (typed, soFar, expected) => {
  expect(amountForQuantity(typed, sugar, soFar)).toBe(expected);
});
