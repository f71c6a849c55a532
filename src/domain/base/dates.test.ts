import { mayBeFiled } from '@/domain/gst/tax';
import { refusalOf } from '@test/support/refusal';
import {
  checkBookDay,
  addDays,
  clockInIndia,
  dayInIndia,
  financialYearOf,
  formatDayFirst,
  msUntilTomorrow,
  parseDay,
} from './dates';

test('the day and the financial year turn at midnight in India', () => {
  const midnight = Date.parse('2027-03-31T18:30:00Z');
  expect([midnight - 1, midnight].map(dayInIndia)).toEqual(['2027-03-31', '2027-04-01']);
  expect(['2027-03-31', '2027-04-01'].map(financialYearOf)).toEqual([2026, 2027]);
  expect([midnight - 1, midnight].map(msUntilTomorrow)).toEqual([1, 86_400_000]);
  expect(clockInIndia(Date.parse('2027-03-31T18:45:00Z'))).toEqual({ hour: 0, minute: 15 });
});

test('days are added across years and leap days', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test.each([
  '6/1/27',
  '06-01-2027',
  '6.1.2027',
  ' 6 1 27 ',
  '06012027',
  '2027-01-06',
  '६/१/२०२७',
  formatDayFirst('2027-01-06'),
])('%p is 6 January', (typed) => expect(parseDay(typed)).toBe('2027-01-06'));

test.each(['', '29/2/2027', '31/4/27', '1/13/27', '0/1/27', '6/1', '6/1/1927', '6/1/202', 'today'])(
  '%p is no date',
  (typed) => {
    expect(refusalOf(() => parseDay(typed))).toBe('dateInvalid');
  },
);

test('only a GST bill of an earlier month may be in a filed return', () => {
  expect(mayBeFiled('regular', '2026-12-31', '2027-01-01')).toBe(true);
  expect(mayBeFiled('regular', '2027-01-01', '2027-01-31')).toBe(false);
  expect(mayBeFiled('unregistered', '2026-12-31', '2027-01-01')).toBe(false);
});

test('a date whose end was typed over, on a keypad without a dash', () => {
  expect(parseDay('06-022027')).toBe('2027-02-06');
});

test.each([
  ['2027-01-06', null],
  ['2025-04-01', null],
  ['2025-03-31', 'dateTooEarly'],
  ['2027-01-07', 'dateInFuture'],
])('on 6 January 2027, a bill or a payment dated %s', (day, code) => {
  expect(refusalOf(() => checkBookDay(day, '2027-01-06'))).toBe(code);
});
