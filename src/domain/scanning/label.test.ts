import { readLabel } from './label';
import { cornersOf, cornersWithin, mapCorners, sizeOf, turn } from './label-text';

function line(text: string, size: number, { x = 0, y = 0, degrees = 0 } = {}) {
  const level = cornersOf({ x, y, width: text.length * size, height: size });
  return {
    text,
    corners: mapCorners(level, (point) => turn(point, (degrees * Math.PI) / 180, { x: 0, y: 0 })),
  };
}

const namesOf = (...lines) => readLabel(lines).names;

test('the largest print comes first, however tall a tilt makes a long line', () => {
  const small = line('Packed by the Sunrise Bakers of Pune', 20, { degrees: 15 });
  expect(namesOf(small, line('Rusk', 60, { y: 100, degrees: 15 }))).toEqual(['Rusk', small.text]);
});

test('a name on two lines is offered whole, and an offer or a weight after it', () => {
  const lines = [
    line('25% EXTRA', 90),
    line('Butter', 60, { y: 300 }),
    line('Biscuit', 56, { y: 375 }),
    line('200 g', 70, { y: 450 }),
  ];
  const names = namesOf(...lines);
  expect(names[0]).toBe('Butter Biscuit');
  expect(names).toEqual(expect.arrayContaining(['Butter', 'Biscuit', '200 g']));
});

test('an MRP is offered only if its figure was read surely, and then alone', () => {
  const pricesAt = (sureness: number) => {
    const words = [
      { text: 'MRP', sureness: 0.6 },
      { text: '345.00', sureness },
    ];
    return readLabel([
      { ...line('MRP 345.00', 20), words: words.map((word) => ({ ...word, corners: null })) },
    ]).prices;
  };
  expect([pricesAt(0.95), pricesAt(0.6)]).toEqual([[34500], []]);
});

test('words on one row are one name, though vowel signs make one of them taller', () => {
  expect(namesOf(line('हल्दी', 81), line('पाउडर', 56, { x: 420, y: 14 }))).toEqual(['हल्दी पाउडर']);
});

test('at most ten are offered', () => {
  const lines = Array.from({ length: 14 }, (_, at) => line(`Line ${at}`, 10 + at, { y: at * 50 }));
  expect(namesOf(...lines)).toEqual([13, 12, 11, 10, 9, 8, 7, 6, 5, 4].map((at) => `Line ${at}`));
});

test('single characters, bare marks and repeats are dropped', () => {
  const texts = ['A', ' B ', '--', '', '7Up', 'Good  Day\n', 'GOOD DAY', 'घी', '50'];
  expect(namesOf(...texts.map((text) => ({ text, corners: null })))).toEqual(['7Up', 'Good Day', 'घी', '50']);
});

test.each([0, 10, -25, 90, 180])('a table read column by column is paired by row, at %d°', (degrees) => {
  const column = (x: number, texts: string[]) =>
    texts.map((text, row) => line(text, 20, { x, y: row * 30, degrees }));
  const lines = [...column(0, ['Batch', 'MRP ₹', 'Net wt']), ...column(400, ['120.00', '45', '200.00'])];
  expect(readLabel(lines).prices).toEqual([4500]);
});

test('the size of tilted text is recovered from its upright box', () => {
  expect(sizeOf(cornersWithin({ x: 0, y: 0, width: 400.87, height: 108.85 }, Math.PI / 18))).toBeCloseTo(
    40,
    1,
  );
  expect(sizeOf(cornersWithin({ x: 0, y: 0, width: 400, height: 40 }, Math.PI / 18))).toBe(40);
});
