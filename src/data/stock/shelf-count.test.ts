import { EMPTY_SHELF, withCount, withMore, withStep } from '@/domain/stock/shelf-count';
import { openStockroom } from '@test/support/stockroom';
import { getShelfCount, keepShelfCount, saveShelfCount, sightProduct } from './shelf-count';
import { findStockFault } from './stock-fault';

let shop;
const sight = () => shop.read((db) => sightProduct(db, shop.sugar, '2027-01-11'));
const sell = (count) => shop.bill({ lines: [shop.kilos(count)] });
const save = (shelf) => shop.write((tx) => saveShelfCount(tx, shop.businessId, shelf, shop));
const kept = () => shop.read((db) => getShelfCount(db, shop.businessId));

beforeEach(async () => {
  shop = await openStockroom();
  shop.nextDay('2027-01-11');
  await shop.count(20);
});

test('what is sold between counting and saving still comes off the count', async () => {
  await sell(1);
  let shelf = withCount(EMPTY_SHELF, await sight(), 10_000);
  await sell(2);
  shelf = withMore(shelf, await sight(), 5000);
  await shop.write((tx) => keepShelfCount(tx, shop.businessId, shelf));
  shop.nextDay('2027-01-12');
  await sell(3);
  expect([await kept(), await shop.stockOf()]).toEqual([shelf, 14]);
  await save(shelf);
  expect([await kept(), await shop.stockOf()]).toEqual([EMPTY_SHELF, 10]);
  expect(await shop.read(findStockFault)).toBeNull();
});

test('a count steps down to zero and no further, and zero is saved', async () => {
  await save(withStep(withCount(EMPTY_SHELF, await sight(), 500), shop.sugar, -1000));
  expect(await shop.stockOf()).toBe(0);
});
