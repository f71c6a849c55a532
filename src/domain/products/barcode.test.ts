import { newSightings, parseBarcode } from './barcode';

test('a code that stays in view counts once, however long, and again after it has left', () => {
  const isNew = newSightings();
  const frames = [
    ['A', 0],
    ['A', 500],
    ['B', 600],
    ['A', 1400],
    ['A', 2800],
    ['B', 2900],
    ['A', 4400],
  ];
  expect(frames.filter(([code, at]) => isNew(code, at))).toEqual([
    ['A', 0],
    ['B', 600],
    ['B', 2900],
    ['A', 4400],
  ]);
});

test('a barcode is read as it is printed, in groups', () => {
  expect(parseBarcode('8 901234 ५६७८९0')).toBe('8901234567890');
  expect(() => parseBarcode('चाय')).toThrow('barcodeInvalid');
});
