import { filedMonthsMoved } from './filed-months';

const moved = (from, to, { kind = 'bill', scheme = 'regular' } = {}) =>
  filedMonthsMoved(
    { kind, seller: { scheme }, date: from },
    { kind, seller: { scheme }, date: to },
    '2027-01-06',
  );

test.each([
  ['into an earlier month', '2027-01-02', '2026-12-31', ['2026-12-31']],
  ['out of one', '2026-12-31', '2027-01-02', ['2026-12-31']],
  ['between two', '2026-12-31', '2026-11-02', ['2026-11-02', '2026-12-31']],
  ['within an earlier month', '2026-12-31', '2026-12-01', []],
  ['within this month', '2027-01-05', '2027-01-01', []],
])('a bill moved %s', (_, from, to, days) => expect(moved(from, to)).toEqual(days));

test.each([{ scheme: 'unregistered' }, { kind: 'estimate' }])('%j is in no return', (document) => {
  expect(moved('2027-01-02', '2026-12-31', document)).toEqual([]);
});
