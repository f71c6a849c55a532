import { strFromU8, unzipSync } from 'fflate';
import { takingsIn } from '@/data/money/takings';
import { readProfit } from '@/data/reports/profit';
import { readReport } from '@/data/reports/reports';
import { sumOf } from '@/domain/base/amounts';
import { monthsFrom } from '@/domain/base/periods';
import { aBusiness, aLine, COMPOSITION } from '@test/support/bills';
import { exportedFiles, sheetRecords } from '@test/support/exports';
import { retell } from '@test/support/history/retell';
import { openStockroom } from '@test/support/stockroom';
import { writeAccountantZip } from './accountant-zip';

const [JANUARY, FEBRUARY] = [monthsFrom(2027, 1), monthsFrom(2027, 2)];
const workbookOf = async (shop, period) =>
  (await exportedFiles(writeAccountantZip, shop, period))['books.xlsx'];
const booksOf = async (shop, period = JANUARY) => sheetRecords(await workbookOf(shop, period));
const paiseIn = (rows, ...headings) =>
  sumOf(rows, (row) => sumOf(headings, (heading) => Math.round((row[heading] ?? 0) * 100)));
const line = (rupees, percent) => aLine({ ratePaise: rupees * 100, gstBp: percent * 100, hsn: '0902' });

test('balances and stock are as the period closed, whatever happened afterwards', async () => {
  const shop = await openStockroom();
  const [asha, mill] = [await shop.customer('Asha', 100), await shop.supplier('Mill')];
  await shop.customer('Babu', -30);
  await shop.customer('Square');
  await shop.count(10);
  await shop.pay(
    (await shop.buy([shop.kilos(50, 40)], { customerId: mill, customerName: 'Mill', supplierNumber: '007' }))
      .id,
    {},
  );
  await shop.sell(0, {}, { customerId: asha, customerName: 'Asha', lines: [shop.kilos(10)] });
  await shop.bill({ customerId: asha, customerName: 'Asha', lines: [shop.kilos(1)] });
  await shop.lose(2);
  await shop.receive(asha, 300, { method: 'upi' });
  await shop.settle(asha, 40);
  await shop.spend(20, { category: 'Tea', note: 'For guests' });
  const asItClosed = await booksOf(shop);

  shop.nextDay('2027-02-03');
  await shop.receive(asha, 200);
  await shop.receive(mill, 500);
  await shop.buy([shop.kilos(5, 60)], { customerId: mill, customerName: 'Mill' });
  await shop.lose(1);
  await shop.count(7);

  expect(await booksOf(shop)).toEqual(asItClosed);
  expect(Object.keys(asItClosed)).toEqual(['Sales', 'Purchases', 'Expenses', 'Money', 'Balances', 'Stock']);
  expect(asItClosed).toMatchObject({
    Sales: [{ Total: 440 }, { Total: 44 }],
    Purchases: [{ Supplier: 'Mill', "Supplier's number": '007', Total: 2000, 'GST can be claimed': 'No' }],
    Expenses: [{ Category: 'Tea', Method: 'Cash', Amount: 20, Note: 'For guests' }],
    Money: [
      { Entry: 'Received from customer', Name: 'Asha', Method: 'UPI', In: 300 },
      { Entry: 'Discount allowed', 'Settled for less': 40 },
      { Entry: 'Expense', Name: 'Tea', Out: 20 },
    ],
    Balances: [
      { Name: 'Asha', Receivable: 200, 'Payment not noted': 44 },
      { Name: 'Babu', Payable: 30 },
      { Type: 'Supplier', Name: 'Mill', Payable: 2000 },
    ],
    Stock: [{ Product: 'Sugar', Quantity: 47, Unit: 'kg', Cost: 40, Value: 1880 }],
  });
  expect((await booksOf(shop, FEBRUARY)).Stock).toMatchObject([{ Quantity: 7, Cost: 60, Value: 420 }]);
});

test('numbers keep their zeros, names stay text, and days are dates', async () => {
  const shop = await openStockroom({ billPrefix: '' });
  const names = ['=1+1', '007', '<b>&"\'', 'चाय 🍵', '_x0041_', 'Caf\ufffd'];
  for (const customerName of names) await shop.bill({ customerName });
  const bytes = await workbookOf(shop, JANUARY);
  const { Sales } = await sheetRecords(bytes);
  expect(Sales.map((row) => row.Customer)).toEqual(names);
  expect(Sales[0].Number).toBe('0001');
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).toMatch(/<c r="A2"[^>]*><v>46393</);
});

test('GSTR-3B has each table, and a month of purchases alone has one too', async () => {
  const shop = await openStockroom(aBusiness());
  const named = { customerName: 'Buyer', customerAddress: 'Market Road' };
  const registered = await shop.bill({
    ...named,
    customerGstin: '29ABCDE1234F1ZW',
    lines: [line(1000, 18), line(50, 0)],
  });
  await shop.creditNote(registered.id, [{ paise: 11_800 }, {}]);
  await shop.bill({
    ...named,
    customerName: 'Zone',
    customerGstin: '27ABCDE1234F1Z0',
    sez: true,
    lines: [line(300, 18)],
  });
  await shop.bill({ lines: [line(200, 5)] });
  await shop.bill({ placeOfSupply: '29', lines: [line(500, 18)] });
  const large = await shop.bill({
    ...named,
    customerName: 'Far',
    placeOfSupply: '29',
    lines: [line(90_000, 18)],
  });
  await shop.creditNote(large.id, [{ paise: 118_000 }]);
  const fromMill = { customerGstin: '27ABCDE1234F1Z0', lines: [line(400, 5)] };
  await shop.creditNote((await shop.buy([], fromMill)).id, [{ paise: 10_500 }]);
  await shop.buy([line(700, 0)], { customerName: 'Farmer' });
  shop.nextDay('2027-02-03');
  await shop.buy([], fromMill);

  const figures = async (period) =>
    (await booksOf(shop, period))['GSTR-3B'].map((row) => [
      row.Table,
      row['Taxable value'],
      row.IGST,
      row.CGST,
    ]);
  expect(await figures(JANUARY)).toEqual([
    ['3.1(a)', 90_600, 16_272, 5],
    ['3.1(b)', 300, 54, 0],
    ['3.1(c)', 50, 0, 0],
    ['3.2', 89_500, 16_110, 0],
    ['4(A)(5)', 300, 0, 7.5],
  ]);
  expect((await figures(FEBRUARY)).at(-1)).toEqual(['4(A)(5)', 400, 0, 10]);
});

test('CMP-08 has the whole quarter’s turnover', async () => {
  const shop = await openStockroom(COMPOSITION);
  const bill = await shop.bill({ lines: [shop.kilos(10)] });
  shop.nextDay('2027-02-03');
  await shop.creditNote(bill.id, [{ qtyMilli: 1000 }]);
  const books = await booksOf(shop, FEBRUARY);
  expect(books['CMP-08']).toMatchObject([
    { Bills: 440, 'Credit notes': 44, 'Outward supplies, including exempt': 396 },
  ]);
  expect(books['GSTR-3B']).toBeUndefined();
});

test.each([1, 2, 3])(
  'over a random history the books agree with the app’s screens (seed %i)',
  async (seed) => {
    const {
      books: { told: shop },
      told,
    } = await retell(seed);
    const books = await booksOf(shop);
    const read = (figures) => shop.read((db) => figures(db, shop.businessId, JANUARY));
    const [report, profit, takings] = [await read(readReport), await read(readProfit), await read(takingsIn)];
    const of = (type) => books.Balances.filter((row) => row.Type === type);
    const cash = books.Money.filter(({ Method }) => Method === 'Cash');
    const outward = books['GSTR-3B'].filter(({ Table }) => Table.startsWith('3.1'));
    const claimable = books.Purchases.filter((row) => row['GST can be claimed'] === 'Yes');
    const TAXED = ['Taxable value', 'IGST', 'CGST', 'SGST/UTGST'];

    expect(paiseIn(books.Sales, 'Total')).toBe(report.net);
    expect(paiseIn(books.Expenses, 'Amount')).toBe(profit.expenses);
    expect(paiseIn(cash, 'In') - paiseIn(cash, 'Out')).toBe(takings.cash);
    expect(paiseIn(books.Money, 'Settled for less')).toBe(profit.settled + profit.letOff);
    expect([paiseIn(of('Customer'), 'Receivable'), paiseIn(of('Supplier'), 'Payable')]).toEqual([
      told.toCollect,
      told.toPay,
    ]);
    expect(books.Stock.map(({ Quantity }) => Quantity).sort()).toEqual(
      told.stock.flatMap(([units]) => units ?? []).sort(),
    );
    expect(paiseIn(outward, ...TAXED)).toBe(paiseIn(books.Sales, ...TAXED));
    expect(
      paiseIn(
        books['GSTR-3B'].filter(({ Table }) => Table === '4(A)(5)'),
        ...TAXED,
      ),
    ).toBe(paiseIn(claimable, ...TAXED));
  },
);

test('progress only rises, and Cancel stops the work', async () => {
  const {
    books: { told: shop },
  } = await retell(4);
  const shares = [];
  await exportedFiles(writeAccountantZip, shop, JANUARY, { progress: async (done) => shares.push(done) });
  expect(shares.filter((done, at) => done < shares[at - 1] - 1e-9)).toEqual([]);
  expect(shares.indexOf(1)).toBe(shares.length - 1);
  const progress = async (done) => done > 0.5 && Promise.reject(new Error('Cancelled'));
  await expect(exportedFiles(writeAccountantZip, shop, JANUARY, { progress })).rejects.toThrow('Cancelled');
});
