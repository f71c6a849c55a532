import { readRunningLow } from '@/data/orders/running-low';
import { listCostRises } from '@/data/purchases/cost-rises';
import { listCountedLater } from '@/data/purchases/counted-later';
import { findSameNumber } from '@/data/purchases/supplier-numbers';
import { cancelBill } from '@/data/sales/save-bill';
import { listMovements } from '@/data/stock/movements';
import { dayInIndia } from '@/domain/base/dates';
import { draftOf } from '@/domain/sales/draft';
import { openNodeDriver } from '@test/support/node-driver';
import { openStockroom } from '@test/support/stockroom';

const ON_HISTORY = /^(SCAN|SEARCH) (bills|bill_lines|stock_moves|stock_notes|costs)\b/;
/** One business has nearly every bill, so a key of it alone narrows nothing. */
const READS_ALL = /^SCAN|AUTOMATIC|\(companyId=\?\)$/;

test.each([
  ['Running low', (db, { businessId, now }) => readRunningLow(db, businessId, dayInIndia(now), 100)],
  ["a product's history", (db, { sugar }) => listMovements(db, sugar, null)],
  ['the costs that rose', (db, _shop, { id }) => listCostRises(db, id)],
  ['the later counts', (db, _shop, { id }) => listCountedLater(db, id)],
  ['a number entered twice', (db, { businessId }, bought) => findSameNumber(db, businessId, draftOf(bought))],
  ['cancelling a purchase', (tx, shop, { id }) => cancelBill(tx, id, shop)],
])('%s does not read the whole history', async (_what, run) => {
  const [real, issued] = [openNodeDriver(), []];
  const query = (sql, params) => (issued.push([sql, params]), real.query(sql, params));
  const shop = await openStockroom(undefined, { ...real, query });
  await shop.count(1);
  const bought = await shop.buy([shop.kilos(1, 2000, { unit: 'bag', packMilli: 50_000 })], {
    supplierNumber: 'M 12',
  });
  await shop.bill({ lines: [shop.kilos(60)] });
  issued.length = 0;
  await shop.write((tx) => run(tx, shop, bought));

  const steps = [];
  // The earliest day is the first entry of an index.
  for (const [sql, params] of issued.filter(([sql]) => !/^select min\("date"\)/.test(sql)))
    steps.push(...(await real.query(`explain query plan ${sql}`, params)).map((row) => String(row[3])));
  const reading = steps.filter((step) => ON_HISTORY.test(step));
  expect(reading).not.toEqual([]);
  expect(reading.filter((step) => READS_ALL.test(step))).toEqual([]);
});
