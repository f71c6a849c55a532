import { correctEntry, restoreEntry, voidEntries } from '@/data/money/correct-entry';
import { listTakings, moneyByMethod, totalOfTakings } from '@/data/money/takings';
import { changes } from '@/data/schema';
import { openStockroom } from '@test/support/stockroom';
import { readCashDay, readCashMonth } from './cash-book';
import { countDrawer, removeDrawerCount } from './drawer-counts';

const [WED, THU, FRI] = ['2027-01-06', '2027-01-07', '2027-01-08'];

async function openShop() {
  const shop = await openStockroom();
  return Object.assign(shop, {
    countDrawer: (date, rupees, was?) =>
      shop.write((tx) => countDrawer(tx, shop.businessId, { date, paise: rupees * 100, was }, shop.now)),
    /** Opening, in, out, closing, counted and the difference. */
    async cashOn(date) {
      const day = await shop.read((db) => readCashDay(db, shop.businessId, date));
      return [day.opening, day.cashIn, day.cashOut, day.closing, day.counted, day.difference].map((paise) =>
        paise === null ? null : paise / 100,
      );
    },
    month: (day, today) => shop.read((db) => readCashMonth(db, shop.businessId, day, today)),
  });
}

test('every kind of cash is in or out, and other methods are left out', async () => {
  const shop = await openShop();
  await shop.sell(500, { cash: 400, upi: 100 });
  const purchase = await shop.buy([shop.kilos(5, 40)]);
  await shop.pay(purchase.id, { cash: 200_00 });
  await shop.creditNote(purchase.id, [{ qtyMilli: 1000 }], 'cash');
  await shop.spend(20);
  await shop.spend(70, { method: 'upi' });
  for (const [purpose, rupees] of Object.entries({ ownerIn: 1000, ownerOut: 300, toBank: 600, fromBank: 5 }))
    await shop.spend(rupees, { purpose });

  expect(await shop.cashOn(WED)).toEqual([0, 1445, 1120, 325, null, null]);
  expect(await shop.cashOn(THU)).toEqual([325, 0, 0, 325, null, null]);

  const filter = { businessId: shop.businessId, period: { from: WED, to: WED }, method: 'cash' } as const;
  expect(await shop.read((db) => moneyByMethod(db, shop.businessId, filter.period))).toMatchObject({
    cash: { in: 1445_00, out: 1120_00, net: 325_00 },
    upi: { in: 100_00, out: 70_00, net: 30_00 },
    card: { in: 0, out: 0, net: 0 },
  });
  const behind = async (flow) => [
    (await shop.read((db) => listTakings(db, { ...filter, flow }, null))).rows.map((row) => row.amount / 100),
    (await shop.read((db) => totalOfTakings(db, { ...filter, flow }))) / 100,
  ];
  expect(await behind('in')).toEqual([[5, 1000, -40, 400], 1445]);
  expect(await behind('out')).toEqual([[600, 300, 20, 200], 1120]);
});

test('the first count is a starting point, and a forgotten expense explains a later difference', async () => {
  const shop = await openShop();
  await shop.sell(90_000, { cash: 90_000 });
  await shop.countDrawer(WED, 2000);
  expect(await shop.cashOn(WED)).toEqual([0, 90_000, 0, 90_000, 2000, null]);

  shop.nextDay(THU);
  await shop.sell(300, { cash: 300 });
  await shop.countDrawer(THU, 2250);
  expect(await shop.cashOn(THU)).toEqual([2000, 300, 0, 2300, 2250, -50]);

  shop.nextDay(FRI);
  const tea = await shop.spend(50, { date: THU });
  expect(await shop.cashOn(THU)).toEqual([2000, 300, 50, 2250, 2250, 0]);
  expect(await shop.cashOn(FRI)).toEqual([2250, 0, 0, 2250, null, null]);

  await shop.write((tx) => voidEntries(tx, [tea], shop.now));
  expect((await shop.cashOn(THU)).at(-1)).toBe(-50);
  await shop.write((tx) => restoreEntry(tx, tea, shop.now));
  await shop.write((tx) => correctEntry(tx, tea, { amount: 60_00 }, shop.now));
  expect((await shop.cashOn(THU)).at(-1)).toBe(10);
});

test('a count that is changed, moved or removed leaves no trace in the figures, and each is one change', async () => {
  const shop = await openShop();
  await shop.countDrawer(WED, 100);
  shop.nextDay(FRI);
  await shop.spend(30, { date: THU });
  const before = await shop.month(FRI, FRI);
  const logged = (await shop.read((db) => db.select().from(changes))).length;

  await shop.countDrawer(FRI, 700);
  await shop.countDrawer(FRI, 0);
  expect(await shop.cashOn(FRI)).toEqual([70, 0, 0, 70, 0, -70]);
  await shop.countDrawer(THU, 70, FRI);
  expect(await shop.cashOn(THU)).toEqual([100, 0, 30, 70, 70, 0]);
  expect(await shop.cashOn(FRI)).toEqual([70, 0, 0, 70, null, null]);
  await shop.write((tx) => removeDrawerCount(tx, shop.businessId, THU));

  expect(await shop.month(FRI, FRI)).toEqual(before);
  const log = await shop.read((db) => db.select().from(changes));
  expect(log.slice(logged).map(({ act }) => act)).toEqual(['cash', 'cash', 'cash', 'cash']);
});

test('a count that is refused leaves the one that it was to correct', async () => {
  const shop = await openShop();
  await shop.countDrawer(WED, 100);
  await expect(shop.countDrawer(THU, 100, WED)).rejects.toMatchObject({ code: 'dateInFuture' });
  await expect(shop.countDrawer(WED, -1, WED)).rejects.toMatchObject({ code: 'amountInvalid' });
  expect(await shop.cashOn(WED)).toEqual([0, 0, 0, 0, 100, null]);
});

test('a month lists its days newest first, carries the cash over, and leads past empty months', async () => {
  const shop = await openShop();
  await shop.countDrawer('2026-10-30', 500);
  await shop.spend(20, { date: '2026-10-31' });
  await shop.spend(30, { date: '2027-01-02' });
  const slip = await shop.spend(99, { date: '2026-12-15' });
  await shop.write((tx) => correctEntry(tx, slip, { date: '2027-01-04' }, shop.now));
  const other = await shop.addBusiness({ name: 'Next door', prefix: 'ND' });
  await shop.write((tx) => countDrawer(tx, other, { date: '2026-11-03', paise: 1 }, shop.now));

  const january = await shop.month(WED, WED);
  expect(january.days.map(({ date, opening, closing }) => [date, opening / 100, closing / 100])).toEqual([
    [WED, 351, 351],
    ['2027-01-04', 450, 351],
    ['2027-01-02', 480, 450],
  ]);
  expect(january).toMatchObject({ earlier: '2026-10-31', later: null });
  expect(await shop.month(january.earlier, WED)).toMatchObject({ earlier: null, later: '2027-01-02' });
});

test.each(['toBank', 'fromBank'])(
  '%s is cash, and cannot be noted or corrected as anything else',
  async (purpose) => {
    const shop = await openShop();
    await expect(shop.spend(500, { purpose, method: 'upi' })).rejects.toThrow('Only cash');
    const id = await shop.spend(500, { purpose });
    const before = await shop.cashOn(WED);
    await expect(shop.write((tx) => correctEntry(tx, id, { method: 'bank' }, shop.now))).rejects.toThrow(
      'Only cash',
    );
    expect(await shop.cashOn(WED)).toEqual(before);
  },
);
