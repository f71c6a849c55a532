import { periodForm } from './period-form';
import { NAMED_PERIODS } from './periods';

test.each([
  ['2027-01-06', 'yesterday', '2027-01-05', '2027-01-05'],
  ['2027-01-06', 'thisWeek', '2027-01-04', '2027-01-10'],
  ['2027-01-03', 'thisWeek', '2026-12-28', '2027-01-03'],
  ['2028-02-10', 'thisMonth', '2028-02-01', '2028-02-29'],
  ['2027-01-06', 'lastMonth', '2026-12-01', '2026-12-31'],
  ['2027-03-31', 'lastMonth', '2027-02-01', '2027-02-28'],
  ['2027-06-30', 'thisQuarter', '2027-04-01', '2027-06-30'],
  ['2027-01-06', 'lastQuarter', '2026-10-01', '2026-12-31'],
  ['2027-03-31', 'thisYear', '2026-04-01', '2027-03-31'],
  ['2027-04-01', 'lastYear', '2026-04-01', '2027-03-31'],
])('on %s, %s', (today, name, from, to) => expect(NAMED_PERIODS[name](today)).toEqual({ from, to }));

test('a range that ends before it starts is refused at its last day', () => {
  expect(periodForm.parse({ from: '6/1/27', to: '6/1/27' })).toEqual({
    from: '2027-01-06',
    to: '2027-01-06',
  });
  expect(periodForm.safeParse({ from: '6/1/27', to: '5/1/27' }).error.issues).toMatchObject([
    { path: ['to'], message: 'periodBackwards' },
  ]);
});
