import { readCustomers } from '@test/support/sheets';

test.each([
  ['Opening Balance', '1,250.50', 125_050],
  ['Balance', '-200', -20_000],
  ['Balance', '₹ -200', -20_000],
  ['Balance', '(200)', -20_000],
  ['Balance', '200 Cr', -20_000],
  ['Balance', 'Rs. 200 Dr', 20_000],
  ['बकाया', '२००', 20_000],
  ['Opening Balance;Opening Balance Type', '200;To Pay', -20_000],
  ['Opening Balance;Dr/Cr', '200;Dr', 20_000],
  ['Receivable Balance;Payable Balance', '0;200', -20_000],
  ['Credit Limit', '5000', null],
])('under %s, %s opens the account at %s', async (headings, cells, opening) => {
  const { entries } = await readCustomers(`Party Name;${headings}\nRoom 101;${cells}`);
  expect(entries).toMatchObject([{ name: 'Room 101', opening }]);
});

test('details are tidied, and each row that cannot be trusted names its cause', async () => {
  const { entries, problems } = await readCustomers(
    [
      'Customer Name,Mobile No.,GSTIN,Billing Address,Due',
      'Example Traders,+91 98765 43210,27abcde1234f1z0,"4 Market Yard\nPune",100',
      'Room 101,12345,,,',
      'Room 102,9.19877E+11,,,',
      'Room 103,,,,50',
      'room 103,,,,50',
      ',9876543210,,,',
      'Room 104,,,,soon',
    ].join('\n'),
  );
  expect(entries).toMatchObject([
    { phone: '9876543210', gstin: '27ABCDE1234F1Z0', address: '4 Market Yard\nPune', opening: 10_000 },
    { name: 'Room 103', phone: null },
  ]);
  expect(problems.map(({ row, error }) => [row, error.code])).toEqual([
    [3, 'phoneInvalid'],
    [4, 'rowDigitsLost'],
    [6, 'rowSameName'],
    [7, 'rowNoName'],
    [8, 'rowNotAmount'],
  ]);
});
