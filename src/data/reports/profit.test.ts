import { correctEntry, voidEntries } from '@/data/money/correct-entry';
import { saveCreditNote } from '@/data/sales/credit-notes';
import { billEstimate, cancelBill } from '@/data/sales/save-bill';
import { correctStockNote } from '@/data/stock/notes';
import { sumOf } from '@/domain/base/amounts';
import { addDays } from '@/domain/base/dates';
import { isProfitKnown } from '@/domain/reports/profit';
import { aBusiness, aLine, COMPOSITION } from '@test/support/bills';
import { openStockroom } from '@test/support/stockroom';
import { listBought } from './bought';
import { readProfit } from './profit';
import { listLosses, listSoldBills, listSoldItems, totalOfSold } from './sold';

let shop;
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const sell = (count, more = {}) => shop.bill({ lines: [shop.kilos(count)], ...more });
const profitIn = (period = JANUARY) => shop.read((db) => readProfit(db, shop.businessId, period));

beforeEach(async () => {
  shop = await openStockroom();
});

test("a kirana's week sells ₹572 of what cost ₹510, and makes ₹42", async () => {
  shop.nextDay('2027-01-11');
  await shop.count(10);
  await shop.typeCost(38);
  await shop.pay((await sell(5)).id, { cash: 22_000 });
  shop.nextDay('2027-01-12');
  const bag = await shop.buy([shop.kilos(1, 2000, { unit: 'bag', packMilli: 50_000 })]);
  await shop.pay(bag.id, {});
  const asha = await sell(10, { customerName: 'Asha' });
  await shop.pay(asha.id, {});
  shop.nextDay('2027-01-13');
  const paid = await shop.receive(asha.customerId, 300, { method: 'upi' });
  shop.nextDay('2027-01-14');
  await shop.write((tx) => correctEntry(tx, paid, { method: 'cash' }, shop.now));
  await shop.creditNote(asha.id, [{ qtyMilli: 2000 }]);
  shop.nextDay('2027-01-15');
  await shop.receive(bag.customerId, 500, { method: 'upi' });
  await shop.spend(20);

  const week = await profitIn();
  expect(week).toMatchObject({ sales: 57_200, cost: 51_000, expenses: 2000, profit: 4200, uncosted: 0 });
  expect(week.days.map(({ date, profit }) => [date, profit])).toEqual([
    ['2027-01-11', 3000],
    ['2027-01-12', 4000],
    ['2027-01-14', -800],
    ['2027-01-15', -2000],
  ]);
});

const on = (day) => ({ from: day, to: day });
const cancel = ({ id }) => shop.write((tx) => cancelBill(tx, id, shop));
const delivery = (rupees) => aLine({ name: 'Delivery', ratePaise: rupees * 100, isCharge: true });

describe('a return', () => {
  let bill;
  beforeEach(async () => {
    await shop.typeCost(38);
    bill = await sell(10);
    shop.nextDay();
    await shop.typeCost(43);
  });

  test("gives back the cost of its bill's day", async () => {
    await shop.creditNote(bill.id, [{ qtyMilli: 10_000 }]);
    expect(await profitIn(on('2027-01-07'))).toMatchObject({ sales: -44_000, cost: -38_000 });
    expect(await profitIn()).toMatchObject({ sales: 0, cost: 0, profit: 0 });
  });

  test('gives back no cost if the goods are spoiled, or only the price is cut', async () => {
    const spoiled = { id: shop.newId(), credits: [{ qtyMilli: 1000, paise: 0 }], spoiled: [0], notes: '' };
    await shop.write((tx) => saveCreditNote(tx, bill.id, spoiled, shop));
    await shop.creditNote(bill.id, [{ paise: 600 }]);
    expect(await profitIn()).toMatchObject({ sales: 39_000, cost: 38_000, uncosted: 0 });
  });
});

test('a challan, an estimate and a cancelled bill are no sale, and the bill made from a challan is one', async () => {
  await shop.typeCost(38);
  const challan = await sell(2, { kind: 'challan', customerName: 'Asha' });
  await sell(3, { kind: 'estimate' });
  await cancel(await sell(4));
  expect((await profitIn()).days).toEqual([]);
  await shop.write((tx) => billEstimate(tx, challan.id, shop));
  expect(await profitIn()).toMatchObject({ sales: 8800, cost: 7600 });
});

test('a day with an expense and no sale is a loss, since no cost is missing', async () => {
  await shop.spend(20);
  const day = await profitIn();
  expect([isProfitKnown(day), day.profit]).toEqual([true, -2000]);
});

test('a first cost counts for the sales before it, which until then are said to have none', async () => {
  await shop.bill({ lines: [shop.kilos(1), aLine(), delivery(10)] });
  const before = await profitIn();
  expect([isProfitKnown(before), before.sales, before.uncosted]).toEqual([false, 6900, 5900]);
  shop.nextDay('2027-02-01');
  await shop.typeCost(38);
  const after = await profitIn();
  expect([isProfitKnown(after), after.cost, after.uncosted]).toEqual([true, 3800, 1500]);
});

test.each([
  ['claims', aBusiness(), { sales: 44_000, cost: 40_000, extras: 10_000 }],
  ['cannot claim', COMPOSITION, { sales: 44_000, cost: 42_000, extras: 10_500 }],
])('a seller who %s GST', async (_, business, figures) => {
  shop = await openStockroom(business);
  await shop.buy([shop.kilos(50, 40), aLine({ name: 'Carry bags', ratePaise: 10_000 })], {
    customerGstin: '27ABCDE1234F1Z0',
  });
  await sell(10);
  expect(await profitIn()).toMatchObject(figures);
});

test("a purchase's charges are spent, until they are given back", async () => {
  const bought = await shop.buy([shop.kilos(50, 40), delivery(100)]);
  expect(await profitIn()).toMatchObject({ extras: 10_000, profit: -10_000 });
  await shop.creditNote(bought.id, [{}, { paise: 4000 }]);
  const behind = await shop.read((db) => listBought(db, shop.businessId, JANUARY, { figure: 'extras' }));
  expect([(await profitIn()).extras, behind.map(({ share }) => share)]).toEqual([6000, [-4000, 10_000]]);
});

test("the owner's own money, the bank and an expense that never happened are not spent", async () => {
  for (const purpose of ['ownerIn', 'ownerOut', 'toBank', 'fromBank']) await shop.spend(500, { purpose });
  const slip = await shop.spend(20);
  await shop.write((tx) => voidEntries(tx, [slip], shop.now));
  expect((await profitIn()).days).toEqual([]);
});

describe('settling for less', () => {
  test('counts on its own day while it is in force, and the newest lapses first', async () => {
    const bill = await sell(10, { customerName: 'Asha' });
    await shop.pay(bill.id, {});
    await shop.settle(bill.customerId, 100);
    shop.nextDay();
    await shop.settle(bill.customerId, 50);
    const settled = async () => [
      (await profitIn(on('2027-01-06'))).settled,
      (await profitIn(on('2027-01-07'))).settled,
    ];
    expect(await settled()).toEqual([10_000, 5000]);
    await shop.creditNote(bill.id, [{ paise: 32_000 }]);
    expect(await settled()).toEqual([10_000, 2000]);
    await shop.creditNote(bill.id, [{ paise: 5000 }]);
    expect(await settled()).toEqual([7000, 0]);
    expect((await profitIn()).profit).toBe(0);
  });

  test("lapses with its bill, counts on an opening balance, and a supplier's adds", async () => {
    const bill = await shop.onTab(100);
    await shop.settle(bill.customerId, 10);
    await cancel(bill);
    await shop.settle(await shop.customer('Asha', 500), 7);
    const bought = await shop.buy([shop.kilos(1, 40)]);
    await shop.pay(bought.id, {});
    await shop.settle(bought.customerId, 30);
    expect(await profitIn()).toMatchObject({ settled: 700, letOff: 3000, profit: 2300 });
  });
});

test('lost stock stands beside the profit, at the cost of its day', async () => {
  await shop.count(10);
  await shop.typeCost(38);
  await shop.lose(2);
  const slip = await shop.lose(5);
  await shop.write((tx) => correctStockNote(tx, slip, { voidedAt: shop.now }, shop.now));
  shop.nextDay();
  await shop.typeCost(50);
  expect(await profitIn()).toMatchObject({ lost: 7600, profit: 0 });
  expect(await shop.read((db) => listLosses(db, shop.businessId, JANUARY))).toMatchObject([
    { name: 'Sugar', qtyMilli: 2000, cost: 7600 },
  ]);
});

test('with awkward figures, the days, the products and the bills each add up to the whole', async () => {
  shop = await openStockroom(aBusiness());
  const soap = await shop.addProduct({ name: 'Soap' });
  await shop.buy([shop.kilos(30, 33.33)]);
  for (let count = 1; count <= 45; count++) {
    shop.nextDay(addDays('2027-01-06', Math.floor(count / 10)));
    if (count === 20) await shop.buy([shop.kilos(1, 2000, { unit: 'bag', packMilli: 47_000 })]);
    const others = [aLine({ productId: soap, name: 'Soap' }), aLine(), delivery(7)].slice(count % 4);
    const bill = await shop.bill({ lines: [shop.kilos(1, 44, { qtyMilli: count * 137 }), ...others] });
    if (count % 7 === 0) await shop.creditNote(bill.id, [{ qtyMilli: 333 }]);
  }
  const whole = await profitIn();
  const days = [];
  for (const { date } of whole.days) days.push(await profitIn(on(date)));
  expect(sumOf(days, ({ profit }) => profit)).toBe(whole.profit);

  async function behind(part?) {
    const filter = { businessId: shop.businessId, period: JANUARY, part };
    const first = await shop.read((db) => listSoldBills(db, filter, null));
    const rest = first.next ? (await shop.read((db) => listSoldBills(db, filter, first.next))).rows : [];
    const total = await shop.read((db) => totalOfSold(db, filter));
    for (const figure of ['sales', 'cost'])
      expect(sumOf([...first.rows, ...rest], (row) => row[figure] ?? 0)).toBe(total[figure] ?? 0);
    return total;
  }
  expect(await behind()).toEqual({ sales: whole.sales, cost: whole.cost });
  const items = await shop.read((db) => listSoldItems(db, shop.businessId, JANUARY));
  expect(items.map(({ name, isProduct }) => [name, isProduct])).toEqual([
    ['Sugar', true],
    ['Masala Tea', false],
    ['Soap', true],
  ]);
  for (const { id, sales, cost } of items) expect(await behind({ item: id })).toEqual({ sales, cost });
  const parts = [...items, await behind('rest')];
  expect(sumOf(parts, ({ sales, cost }) => sales - (cost ?? 0))).toBe(whole.profit);
  expect(items[1].sales + items[2].sales).toBe(whole.uncosted);
});
