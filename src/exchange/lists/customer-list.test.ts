import { formatMoneyShort } from '@/domain/base/format';
import { readCustomers, workbook } from '@test/support/sheets';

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
  ['Total;Advance;Balance', '1000;400;600', 60_000],
  ['Total;Advance;Balance', '500;500;0', 0],
  ['Amount;Paid;Balance', '1000;400;600', 60_000],
  ['उधार;जमा;बाकी', '1000;400;600', 60_000],
  ['उधार;जमा', '1000;400', 60_000],
  ['Total;Paid', '1000;400', 60_000],
  ['Total', '1000', null],
  ['Opening Balance;Debit;Credit', '100 Cr;900;400', 40_000],
  ['Opening Balance;Debit;Credit;Closing Balance', '100;900;400;600 Dr', 60_000],
  ['Previous Due;This Month;Total Amount;Received', '100;500;600;200', 40_000],
  ['पिछला बकाया;इस महीने;कुल', '100;500;600', 60_000],
  ['Old Balance;Bill;Total;Paid', '100;500;600;200', 40_000],
  ['Previous Balance;Bill;Total', '500;300;800', 80_000],
  ['Previous Balance;Paid', '500;200', 30_000],
  ['Opening Balance;Total Sales', '500;9000', 50_000],
  ['Total Due;Paid;Balance', '800;200;600', 60_000],
  ['Due;Received;Pending', '800;200;600', 60_000],
  ['पिछला बकाया;इस महीने;कुल बकाया;जमा;बाकी', '500;300;800;200;600', 60_000],
  ['Paid;Total Due', '200;600', 60_000],
  ['Closing Balance;Received', '600;200', 60_000],
  ['Total Due;Advance', '0;500', -50_000],
  ["You'll Get;You'll Give", ';300', -30_000],
  ['Op. Bal.;Dr/Cr', '300;C', -30_000],
  ['Balance;Type', '300;Cr', -30_000],
  ['Balance;Type', '300;Credit', 30_000],
  ['Baki', 'nil', 0],
  ['कुल उधार;जमा;बाकी', '1250;250;1000', 100_000],
  ['Bill;Advance;Balance', '1250;250;1000', 100_000],
  ['Bill;Advance;Balance', '250;250;0', 0],
  ['जमा;बाकी', '250;1000', 100_000],
  ['उधारी;जमा', '1250;250', 100_000],
  ['पिछला बाकी;जमा', '1250;250', 100_000],
  ['उधारी', '1250', 125_000],
  ['Sales;Receivable;Payable', '900;0;200', -20_000],
  ['Due;Advance', '0;500', -50_000],
  ['Balance;Due/Advance', '500;Advance', -50_000],
  ['Balance;Advance/Due', '500;Due', 50_000],
  ['पुराना बाकी;बाकी या एडवांस', '500;एडवांस', -50_000],
])('under %s, %s opens the account at %s', async (headings, cells, opening) => {
  const { entries } = await readCustomers(`Party Name;${headings}\nRoom 101;${cells}`);
  expect(entries).toMatchObject([{ name: 'Room 101', opening }]);
});

test.each([
  ['Previous Balance;Total', '500;800', 'total', { totalIncludes: 800, totalAdds: 1300 }],
  ['Previous Balance;Milk;Total;Paid', '100;500;600;200', 'total', { totalIncludes: 400, totalAdds: 500 }],
  [
    'Previous Balance;This Month;Total Due;Paid',
    '500;300;800;200',
    'paid',
    { paidCounted: 800, paidToSubtract: 600 },
  ],
  ['Due;Paid', '0;200', 'paid', { paidCounted: 0, paidToSubtract: -200 }],
  ['कुल बाकी;जमा', '800;200', 'paid', { paidCounted: 800, paidToSubtract: 600 }],
  ['Due', '100\nroom 101;250', 'repeats', { addUp: 350, lastOnly: 250 }],
])(
  'under %s, %j can be read two ways, so the owner is shown both',
  async (headings, cells, topic, rupees) => {
    const csv = `Party Name;${headings}\nRoom 101;${cells}`;
    const readings = Object.entries(rupees).map(([answer, due]) => ({
      answer,
      example: `Room 101: ${formatMoneyShort(due * 100)}`,
    }));
    expect((await readCustomers(csv)).questions).toMatchObject([{ topic, answer: null, readings }]);
    for (const [answer, due] of Object.entries(rupees))
      expect((await readCustomers(csv, { [topic]: answer })).entries).toMatchObject([{ opening: due * 100 }]);
  },
);

test('a column of figures under an unknown heading is asked about, and phones are known by their digits', async () => {
  const csv = 'Sr,Naam,Sampark,Hisaab\n1,Room 101,9876543210,760\n2,Room 102,9876543211,40';
  expect((await readCustomers(csv)).questions).toMatchObject([
    { answer: null, readings: [{ heading: 'Hisaab', example: 'Room 101: 760' }, { answer: 'noBalance' }] },
  ]);
  expect((await readCustomers(csv, { opening: 3 })).entries[0]).toMatchObject({
    phone: '9876543210',
    opening: 76_000,
  });
});

test('details are tidied, and a bad cell costs only itself', async () => {
  const { entries, problems } = await readCustomers(
    [
      'Customer Name,Mobile No.,GSTIN,Billing Address,Due',
      'Example Traders,+91 98765 43210,27abcde1234f1z0,"4 Market Yard\nPune",100',
      'Room 101,12345,,,20',
      'Room 102,9.19877E+11,,,',
      'Room 103,,,,50',
      'room 103,,,,',
      ',9876543210,,,',
      'Room 104,,,,soon',
    ].join('\n'),
  );
  expect(entries).toMatchObject([
    { phone: '9876543210', gstin: '27ABCDE1234F1Z0', address: '4 Market Yard\nPune', opening: 10_000 },
    { name: 'Room 101', phone: null, opening: 2000 },
    { name: 'Room 102', phone: null },
    { name: 'Room 103', opening: 5000 },
    { name: 'Room 104', opening: null },
  ]);
  expect(problems.map(({ row, error }) => [row, error.code])).toEqual([
    [3, 'phoneInvalid'],
    [4, 'rowDigitsLost'],
    [7, 'rowNoName'],
    [8, 'rowNotAmount'],
  ]);
});

test('Debit and Credit under one heading are the two sides of a balance', async () => {
  const list = await readCustomers(
    'Particulars,Sundry Debtors,\n,1-Apr-26 to 31-Dec-26,\n,Closing Balance,\n,Debit,Credit\nRoom 101,1200,\nRoom 102,,300\nGrand Total,1200,300',
  );
  expect(list).toMatchObject({ entries: [{ opening: 120_000 }, { opening: -30_000 }], problems: [] });
});

test('a Cr that is only in the format of a cell makes an advance', async () => {
  const formats = ['""0.00" Dr"', '""0.00" Cr"', '0.00" Dr";0.00" Cr"'];
  const styles = `<styleSheet>${formats.map((code, at) => `<numFmt numFmtId="17${at}" formatCode='${code}'/>`).join('')}<cellXfs>${formats.map((_, at) => `<xf numFmtId="17${at}"/>`).join('')}</cellXfs></styleSheet>`;
  const rows = [5, 6, -7].map((value, at) => [
    `Room ${at}`,
    { attributes: `s="${at}"`, content: `<v>${value}</v>` },
  ]);
  const { entries } = await readCustomers(
    workbook({ Debtors: [['Name', 'Balance'], ...rows] }, { 'xl/styles.xml': styles }),
  );
  expect(entries.map(({ opening }) => opening)).toEqual([500, -600, -700]);
});

test('of a list of all accounts, only the customers come in', async () => {
  const { entries, problems } = await readCustomers(
    [
      'Name,Parent Group,Mobile,GSTIN',
      'Room 101,Sundry Debtors,9876543210/9876543211,URP',
      'Room 102,Customer and Supplier,0,',
      'Agency,Sundry Creditors,,',
      'Cash,Cash-in-hand,,',
    ].join('\n'),
  );
  expect(entries).toMatchObject([{ phone: '9876543210', gstin: null }, { phone: null }]);
  expect(problems.map(({ error }) => error.code)).toEqual(['rowNotCustomer', 'rowNotCustomer']);
});

test.each(['First Name,Last Name\nRoom,101', 'Name,Last Name\nRoom 101,101'])(
  '%j has one whole name',
  async (csv) => {
    expect((await readCustomers(csv)).entries).toMatchObject([{ name: 'Room 101' }]);
  },
);

test('an advance is not taken off a balance twice, whatever the bill is called', async () => {
  const { entries } = await readCustomers(
    'Name,Stitching,Advance,Balance\nRoom 101,1250,250,1000\nRoom 102,500,500,0',
  );
  expect(entries.map(({ opening }) => opening)).toEqual([100_000, 0]);
});

const balancesIn = async (csv: string, answers = {}) =>
  (await readCustomers(csv, answers)).entries.map(({ name, opening }) => [name, opening / 100]);

test.each(['Ram Total', 'Ram - Total', 'Total for Ram', 'Subtotal: Ram'])(
  '“%s” under a customer’s bills is their balance, and no customer',
  async (label) => {
    const csv = `Party,Bill,Pending\nRam,A1,100\nRam,A2,200\n${label},,300\nTotal Care,A3,70\nSita,A4,50`;
    expect(await balancesIn(csv)).toEqual([
      ['Ram', 300],
      ['Total Care', 70],
      ['Sita', 50],
    ]);
  },
);

test('bills without a name are left out, or given to the name above if the owner says so', async () => {
  const csv = 'Party,Type,Bill,Pending\nRam,,A1,100\n,,A2,200\nMill,Supplier,A3,5\n,,A4,6\nSita,,A5,50';
  expect(await readCustomers(csv)).toMatchObject({
    questions: [{ topic: 'nameless', answer: 'leaveOut' }],
    problems: [{ row: 3 }, { row: 4 }, { row: 5 }],
  });
  expect(await balancesIn(csv, { nameless: 'ofNameAbove', repeats: 'addUp' })).toEqual([
    ['Ram', 300],
    ['Sita', 50],
  ]);
});

test.each(['Name,To Pay\nRam,120\nSita,30', 'Name,Balance\nRam,-120\nSita,-30'])(
  'a list of nothing but advances waits for the owner to say who owes: %j',
  async (csv) => {
    expect(await readCustomers(csv)).toMatchObject({ entries: [], questions: [{ answer: null }] });
    expect(await balancesIn(csv, { whoOwes: 'theyOwe' })).toEqual([
      ['Ram', 120],
      ['Sita', 30],
    ]);
    expect(await balancesIn(csv, { whoOwes: 'youOwe' })).toEqual([
      ['Ram', -120],
      ['Sita', -30],
    ]);
  },
);

test('लेना है is a due, and देना है beside it an advance', async () => {
  expect(await balancesIn('ग्राहक,लेना है,देना है\nराम,100,\nसीता,,50')).toEqual([
    ['राम', 100],
    ['सीता', -50],
  ]);
});

test('what may be a count of bills is not taken for rupees unasked', async () => {
  expect(await balancesIn('Name,Pending Bills\nRam,2\nSita,7')).toEqual([
    ['Ram', 0],
    ['Sita', 0],
  ]);
});

test('a contact with no mobile takes their other phone, and a landline is no balance', async () => {
  const csv = 'Name,Fax,Home Phone,Mobile Phone\nRam,0222345678,9000000003,9000000001\nSita,,9000000002,';
  expect(await readCustomers(csv)).toMatchObject({
    entries: [{ phone: '9000000001' }, { phone: '9000000002' }],
    questions: [],
  });
});

test('a subtotal stands only for the rows just above it', async () => {
  const csv = 'Party,Pending\nRam,100\nRam Total,100\nSita,5\nRam,20\nRam,3\nRam Total,23';
  expect(await balancesIn(csv, { repeats: 'addUp' })).toEqual([
    ['Ram', 123],
    ['Sita', 5],
  ]);
});
