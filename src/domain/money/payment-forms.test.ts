import { isSmallRest, likelyCash } from './payment-forms';

test.each([
  [15, [20, 50, 100, 500]],
  [50, [100, 200, 500]],
  [120, [150, 200, 500]],
  [730, [750, 800, 1000]],
  [1000, []],
  [100, [200, 500]],
])('for ₹%i a customer is likely to hand over %j', (rupees, notes) => {
  expect(likelyCash(rupees * 100).map((paise) => paise / 100)).toEqual(notes);
});

test.each([
  [43, 543, true],
  [243, 543, false],
  [480, 12_480, true],
  [0, 543, false],
])('₹%i left of ₹%i is a small rest: %s', (rest, whole, small) => {
  expect(isSmallRest(rest * 100, whole * 100)).toBe(small);
});
