import { SQLiteAsyncDialect } from 'drizzle-orm/sqlite-core';
import { saveCreditNote } from '@/data/sales/credit-notes';
import { cancelBill } from '@/data/sales/save-bill';
import { addDays } from '@/domain/base/dates';
import { openStockroom } from '@test/support/stockroom';
import { listMovements } from './movements';
import { correctStockNote } from './notes';

let shop;
const sell = (count, more = {}) => shop.bill({ lines: [shop.kilos(count)], ...more });
const kg = (milli) => (milli === null ? null : milli / 1000);

async function allRows() {
  const rows = [];
  let next = null;
  do {
    const page = await shop.read((db) => listMovements(db, shop.sugar, next));
    rows.push(...page.rows);
    next = page.next;
  } while (next);
  return rows;
}

/** Oldest first: the kind, the change and the stock after it. */
const history = async () =>
  (await allRows()).reverse().map(({ kind, change, after }) => [kind, kg(change), kg(after)]);

beforeEach(async () => {
  shop = await openStockroom();
  shop.nextDay('2027-01-11');
});

test('every kind of movement is listed, with what it did and what it left', async () => {
  await shop.count(10);
  await shop.typeCost(38);
  const sale = await sell(5);
  const bought = await shop.buy([shop.kilos(1, 2000, { unit: 'bag', packMilli: 50_000 })]);
  await sell(4, { kind: 'challan' });
  await sell(9, { kind: 'estimate' });
  const back = { id: shop.newId(), credits: [{ qtyMilli: 2000, paise: 0 }], notes: '' };
  await shop.write((tx) => saveCreditNote(tx, sale.id, back, shop));
  await shop.lose(1);
  await shop.count(50);
  await sell(3);
  expect(await history()).toEqual([
    ['count', null, 10],
    ['cost', null, null],
    ['bill', -5, 5],
    ['purchase', 50, 55],
    ['challan', -4, 51],
    ['creditNote', 2, 53],
    ['loss', -1, 52],
    ['count', -2, 50],
    ['bill', -3, 47],
  ]);
  expect(await allRows()).toContainEqual(
    expect.objectContaining({ id: bought.id, party: 'Sugar mill', costPaise: 4000 }),
  );
});

test('a voided count stays in the list, and the rest reads as if it had never been made', async () => {
  await shop.count(10);
  const cancelled = await sell(1);
  await sell(2);
  const wrong = await shop.count(80);
  await shop.count(7);
  await shop.write((tx) => cancelBill(tx, cancelled.id, shop));
  await shop.write((tx) => correctStockNote(tx, wrong, { voidedAt: shop.now }, shop.now));
  expect(await history()).toEqual([
    ['count', null, 10],
    ['bill', -2, 8],
    ['count', null, null],
    ['count', -1, 7],
  ]);
});

test('no stock is shown before the first purchase, or while it was not kept', async () => {
  await sell(1);
  await shop.lose(1);
  await shop.buy([shop.kilos(20, 40)]);
  await sell(2);
  const bought = [
    ['bill', -1, null],
    ['loss', -1, null],
    ['purchase', 20, 20],
    ['bill', -2, 18],
  ];
  expect(await history()).toEqual(bought);
  await shop.count(null);
  await sell(3);
  await shop.count(5);
  expect(await history()).toEqual([...bought, ['count', null, null], ['bill', -3, null], ['count', null, 5]]);
});

test('pages join without a gap, wherever notes and back-dated sales fall', async () => {
  await shop.count(500);
  for (let turn = 1; turn <= 100; turn++) {
    if (turn % 25 === 1) shop.nextDay(addDays('2027-01-12', Math.floor(turn / 25)));
    await sell(1, turn % 7 === 0 ? { date: '2027-01-11' } : {});
    if (turn % 3 === 0) await shop.lose(2);
    if (turn === 60) await shop.count(300);
  }
  const rows = await history();
  expect(rows).toHaveLength(1 + 100 + 33 + 1);
  expect(rows.at(-1)[2]).toBe(await shop.stockOf());
  rows.slice(1).forEach(([, change, after], at) => expect(after).toBe(rows[at][2] + change));
});

test('a page reads only its own product’s rows, by index', async () => {
  await shop.count(10);
  await sell(1);
  await shop.count(8);
  const { driver } = await shop.write(async (tx) => tx);
  const steps = [];
  await shop.read(async (db) => {
    const values = async (query) => {
      const { sql, params } = new SQLiteAsyncDialect().sqlToQuery(query);
      steps.push(...(await driver.query(`explain query plan ${sql}`, params)).map((row) => row[3]));
      return db.values(query);
    };
    await listMovements(Object.assign(Object.create(db), { values }), shop.sugar, null);
  });
  const reads = steps.filter((step) => /^(SCAN|SEARCH) (stock_|costs|bills|products)/.test(step));
  expect(reads.length).toBeGreaterThan(5);
  expect(reads.filter((step) => !/^SEARCH .*\((productId|billSerial|rowid|id)=\?/.test(step))).toEqual([]);
});
