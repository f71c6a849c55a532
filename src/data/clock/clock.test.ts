import { readCashDay } from '@/data/cash-book/cash-book';
import { countDrawer } from '@/data/cash-book/drawer-counts';
import { findLedgerFault } from '@/data/money/rebuild';
import { readGstReturn } from '@/data/reports/filings';
import { listRevisions } from '@/data/sales/bills';
import { draftBillFor } from '@/data/sales/derived-drafts';
import { reviseBill, saveBill } from '@/data/sales/save-bill';
import { draftOf } from '@/domain/sales/draft';
import { unwatched } from '@test/support/backups';
import { openLedger } from '@test/support/ledger';
import { noonOn, TestShop } from '@test/support/shop';
import { openStockroom } from '@test/support/stockroom';
import { checkClock } from './check-clock';
import { listFutureDays } from './future-days';
import { moveFutureDays } from './move-future-days';

const TODAY = '2027-01-07';
const futureDays = (shop) => shop.read((db) => listFutureDays(db, shop.businessId, TODAY));
const move = (shop, from, to) =>
  shop.write((tx) => moveFutureDays(tx, shop.businessId, [{ from, to }], shop.now));

test.each([
  ['2027-01-05', true],
  ['2027-01-06', false],
  ['2027-03-07', false],
  ['2027-03-08', true],
])('after a change on 6 January, the date %s is doubted: %s', async (today, doubted) => {
  const shop = await openLedger();
  const doubt = await shop.read((db) => checkClock(db, today)).catch((error) => error);
  expect(doubt?.lastRecorded).toBe(doubted ? '2027-01-06' : undefined);
});

test('a sale made with the clock at 2031 reaches its real day, with its cash and its due', async () => {
  const shop = await openLedger();
  shop.nextDay('2031-01-06');
  const opened = await shop.customer('Ravi', 10);
  const bill = await shop.sell(300, { cash: 100 }, { customerName: 'Asha' });
  await shop.receive(bill.customerId, 50);
  shop.nextDay(TODAY);
  expect(await futureDays(shop)).toEqual([
    { date: '2031-01-06', numbers: ['TC-0001'], entries: 2, counts: 0 },
  ]);
  await expect(move(shop, '2031-01-06', '2027-01-08')).rejects.toThrow('dateInFuture');

  await move(shop, '2031-01-06', '2027-01-06');
  expect([await futureDays(shop), await shop.moneyOn('2027-01-06')]).toEqual([[], { cash: 150 }]);
  expect(await shop.customerOf(bill.customerId)).toMatchObject({ balance: 15_000, dueSince: '2027-01-06' });
  expect((await shop.customerOf(opened)).dueSince).toBe(TODAY);
  expect(await shop.read((db) => listRevisions(db, bill.id))).toMatchObject([
    { bill: { date: '2031-01-06' } },
  ]);
  expect(await shop.read((db) => findLedgerFault(db, unwatched))).toBeNull();
});

test('it then counts in GSTR-1, and a credit note that the wrong clock made too late is named', async () => {
  const shop = await TestShop.open();
  const earlier = await shop.bill();
  shop.now = noonOn('2031-01-06');
  await shop.bill();
  const note = await shop.creditNote(earlier.id, [{ qtyMilli: 1000 }]);
  shop.now = noonOn(TODAY);

  expect(await move(shop, '2031-01-06', '2027-01-05')).toEqual([note.number]);
  expect((await shop.get(note.id)).date).toBe(earlier.date);
  const period = { from: '2027-01-01', to: '2027-01-31' };
  expect(
    (await shop.read((db) => readGstReturn(db, { gstin: earlier.seller.gstin, period }))).b2cs,
  ).toMatchObject([{ taxable: 3000 }]);
});

test('a day that is not in the future is never moved', async () => {
  const shop = await openLedger();
  await shop.sell(10, { cash: 10 });
  await move(shop, '2027-01-06', '2027-01-02');
  expect(await shop.moneyOn('2027-01-06')).toEqual({ cash: 10 });
});

test('sales made with the clock years behind reach their real day, with their cash, by Edit or by replacing', async () => {
  const shop = await openLedger();
  shop.nextDay('2020-01-06');
  const [earlier, latest] = [await shop.sell(300, { cash: 300 }), await shop.sell(20, { cash: 20 })];
  shop.nextDay(TODAY);
  const date = '2027-01-06';
  await shop.write((tx) => reviseBill(tx, { ...draftOf(latest), date }, shop));
  await shop.write(async (tx) =>
    saveBill(tx, shop.businessId, { ...(await draftBillFor(tx, earlier, shop.newId())), date }, shop),
  );
  expect([await shop.moneyOn('2020-01-06'), await shop.moneyOn(date)]).toEqual([{}, { cash: 320 }]);
  expect((await shop.get(latest.id)).date).toBe(date);
});

test('a count that was dated by a fast clock is listed, and once it is moved later sales count against it', async () => {
  const shop = await openStockroom();
  const { businessId } = shop;
  shop.nextDay('2031-01-06');
  await shop.count(10);
  await shop.write((tx) => countDrawer(tx, businessId, { date: '2031-01-06', paise: 50_000 }, shop.now));
  shop.nextDay('2027-01-07');
  await shop.sell(0, { cash: 88 }, { lines: [shop.kilos(2)] });
  expect(await shop.read((db) => listFutureDays(db, businessId, '2027-01-07'))).toEqual([
    { date: '2031-01-06', numbers: [], entries: 0, counts: 2 },
  ]);
  await shop.write((tx) =>
    moveFutureDays(tx, businessId, [{ from: '2031-01-06', to: '2027-01-06' }], shop.now),
  );
  expect(await shop.stockOf()).toBe(8);
  expect((await shop.read((db) => readCashDay(db, businessId, '2027-01-07'))).closing).toBe(58_800);
});
