import { dailyRate, daysLeft, needsOrdering, suggestedQuantity } from './running-low';

const TODAY = '2027-01-20';
const SALES = { qtyMilli: 28_000, firstSoldOn: '2027-01-08', lastSoldOn: TODAY, offeredFrom: '2026-04-01' };
const rate = (changes, inStock = 1000) => dailyRate({ inStock }, { ...SALES, ...changes }, TODAY) / 1000;

test('the rate is that of the days on which the product could have sold', () => {
  expect(rate({})).toBe(2);
  expect(rate({ offeredFrom: '2027-01-17', firstSoldOn: '2027-01-18' })).toBe(7);
  expect(rate({ offeredFrom: TODAY, firstSoldOn: TODAY })).toBe(28);
  // Added today, and then given last week's bills.
  expect(rate({ offeredFrom: TODAY, firstSoldOn: '2027-01-14' })).toBe(4);
});

test('the days since it sold out do not slow it, but one sale is no habit', () => {
  expect(rate({ lastSoldOn: '2027-01-14' }, 0)).toBe(3.5);
  expect(rate({ lastSoldOn: '2027-01-14' })).toBe(2);
  expect(rate({ firstSoldOn: '2027-01-07', lastSoldOn: '2027-01-07' }, 0)).toBe(4);
});

test('what is left lasts at that rate', () => {
  const lasts = (inStock, perDay) => daysLeft({ inStock }, perDay);
  expect([lasts(5000, 2000), lasts(0, 2000), lasts(-3000, 0), lasts(5000, 0)]).toEqual([2.5, 0, 0, null]);
});

test('it needs ordering when it is low, or has three days left', () => {
  const needs = (inStock, warnAt, perDay) => needsOrdering({ inStock, warnAt }, perDay);
  expect([needs(5000, 5000, 0), needs(0, null, 0), needs(6000, null, 2000)]).toEqual([true, true, true]);
  expect([needs(6001, 5000, 2000), needs(1, null, 0), needs(null, 5000, 2000)]).toEqual([
    false,
    false,
    false,
  ]);
});

test.each([
  ['what was bought last time', { inStock: 0 }, 9000, 12_000, 12],
  ['a week’s sales, in whole units', { inStock: 0 }, 1500, null, 11],
  ['whole packs', { inStock: 0, packMilli: 50_000 }, 8000, null, 100],
  ['enough to end the warning', { inStock: 2000, warnAt: 20_000 }, 0, 5000, 19],
  ['one, where nothing is known', { inStock: -4000 }, 0, null, 1],
])('it suggests %s', (_, stock, perDay, lastBought, units) => {
  expect(suggestedQuantity({ warnAt: null, packMilli: null, ...stock }, perDay, lastBought)).toBe(
    units * 1000,
  );
});
