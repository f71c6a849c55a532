import { monthsFrom } from '@/domain/base/periods';
import { barsOf } from './report';

const day = (date, net) => ({ date, net });
const shown = (bars) => bars.map(({ period, net }) => `${period.from} ${period.to} ${net}`);

test('a month has a bar for each day so far', () => {
  expect(shown(barsOf([day('2027-01-02', 400)], monthsFrom(2027, 1), '2027-01-03'))).toEqual([
    '2027-01-01 2027-01-01 0',
    '2027-01-02 2027-01-02 400',
    '2027-01-03 2027-01-03 0',
  ]);
});

test('a long period has a bar for each month, cut to the period', () => {
  const days = [day('2026-10-20', 1), day('2026-10-21', 2), day('2026-12-01', 4)];
  expect(shown(barsOf(days, { from: '2026-04-15', to: '2026-12-10' }, '2027-01-06'))).toEqual([
    '2026-10-01 2026-10-31 3',
    '2026-11-01 2026-11-30 0',
    '2026-12-01 2026-12-10 4',
  ]);
});
