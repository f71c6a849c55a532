import { correctEntry } from '@/data/money/correct-entry';
import { openStockroom } from '../../../test/support/stockroom';
import { readProfit } from './profit';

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
