import { aLine } from '@test/support/bills';
import { chargesFor, patternMonthOf } from './billed-month';

const aBill = (name: string, date: string, changes = {}) => ({
  lines: [aLine({ name, ratePaise: 150_000, ...changes })],
  notes: '',
  date,
});

test.each([
  ['Tuition January', '2027-01-03', {}, true],
  ['Tuition', '2027-01-03', { ratePaise: 100_000 }, true],
  ['Tuition', '2026-12-28', { note: 'Jan' }, true],
  ['Tuition', '2027-01-03', { note: 'Pay by 5 Feb. You may use UPI.' }, true],
  ['जनवरी की फ़ीस', '2027-02-10', {}, true],
  ['Tuition, Dec 2026', '2027-01-03', {}, false],
  ['Tuition', '2027-02-01', {}, false],
  ['Books', '2027-01-03', {}, false],
  ['Picnic, Jan 2027', '2027-01-03', { ratePaise: 30_000 }, false],
])('%s on %s with %j is January’s tuition: %s', (name, date, changes, expected) => {
  const monthly = aBill('Tuition, Jan 2027', '2027-01-01');
  expect(chargesFor(aBill(name, date, changes), monthly, '2027-01', [])).toBe(expected);
});

test.each([
  ['Tuition, Jan 2027', '2026-12-28', '2027-01'],
  ['Tuition, Jan 2027', '2026-12-01', null],
  ['Tuition, due 5 Jan', '2026-12-28', null],
  ['Tuition, due Jan 15', '2026-12-28', null],
  ['Tiffin, Nov 2026', '2026-12-02', null],
])('a first bill of %s on %s stands for %s', (name, date, month) => {
  expect(patternMonthOf(aBill(name, date), null)).toBe(month);
});

test('a new pattern stays a month behind if the old one was', () => {
  const replacing = {
    pattern: aBill('Tiffin, Oct 2026', '2026-11-01'),
    month: '2026-11',
    billed: ['2026-11'],
  };
  expect(patternMonthOf(aBill('Meals, Dec 2026', '2026-12-31'), replacing)).toBe('2027-01');
});
