import { moveBill } from '@/data/money/bill-payments';
import { getCustomer, saveCustomer } from '@/data/parties/customers';
import { mergeCustomers } from '@/data/parties/merge-customers';
import { listProducts } from '@/data/products/product-list';
import { changeProduct } from '@/data/products/products';
import { listTiles } from '@/data/products/tiles';
import { draftOf } from '@/domain/sales/draft';
import { aLine } from '@test/support/bills';
import { openNodeDriver } from '@test/support/node-driver';
import { noonOn, TestShop } from '@test/support/shop';
import { listBills } from './bill-list';
import { billEstimate, cancelBill, reviseBill } from './save-bill';

async function allRows(readPage) {
  const rows = [];
  let after = null;
  do {
    const page = await readPage(after);
    rows.push(...page.rows);
    after = page.next;
  } while (after !== null);
  return rows;
}

test('bills come newest first, each once, across pages', async () => {
  const shop = await TestShop.open();
  for (let count = 0; count < 95; count++) {
    shop.now += 3_600_000;
    await shop.bill();
  }
  const rows = await allRows((after) =>
    shop.read((db) => listBills(db, { businessId: shop.businessId }, after)),
  );
  expect(rows.map((row) => Number(row.number.slice(3)))).toEqual(
    Array.from({ length: 95 }, (_, i) => 95 - i),
  );
});

test.each([
  ['office second', ['Second floor OFFICE']],
  ['tc-0002', ['ज़ाकिर स्टोर']],
  ['०००२', ['ज़ाकिर स्टोर']],
  ['जाकिर', ['ज़ाकिर स्टोर']],
  ['cafe', ['CAFÉ Ωμέγα']],
  ['ΩΜΈΓΑ', ['CAFÉ Ωμέγα']],
  ['%', ["<b>&'%_"]],
  ['_', ["<b>&'%_"]],
  ["' or 1=1 --", []],
])('searching bills for %s', async (query, names) => {
  const shop = await TestShop.open();
  for (const customerName of ['Second floor OFFICE', 'ज़ाकिर स्टोर', 'CAFÉ Ωμέγα', "<b>&'%_"])
    await shop.bill({ customerName });
  const { rows } = await shop.read((db) => listBills(db, { businessId: shop.businessId, query }, null));
  expect(rows.map((row) => row.customerName)).toEqual(names);
});

test('a bill that prints no name is found by the customer whom the list shows on it', async () => {
  const shop = await TestShop.open();
  const { customerId: ramesh } = await shop.bill({ customerName: 'Ramesh' });
  const { customerId: suresh } = await shop.bill({ customerName: 'Suresh' });
  const bill = await shop.bill();
  const numbersFor = async (query) => {
    const { rows } = await shop.read((db) => listBills(db, { businessId: shop.businessId, query }, null));
    return rows.map((row) => row.number);
  };

  await shop.write((tx) => moveBill(tx, bill.id, suresh));
  expect(await numbersFor('suresh')).toEqual(['TC-0003', 'TC-0002']);
  const edited = { ...draftOf(await shop.get(bill.id)), notes: 'Edited' };
  await shop.write((tx) => reviseBill(tx, edited, shop));
  await shop.creditNote(bill.id, [{ paise: 100 }]);
  expect(await numbersFor('suresh')).toEqual(['TC-CN-0001', 'TC-0003', 'TC-0002']);

  await shop.write((tx) => moveBill(tx, bill.id, ramesh));
  expect(await numbersFor('suresh')).toEqual(['TC-0002']);
  expect(await numbersFor('ramesh')).toEqual(['TC-CN-0001', 'TC-0003', 'TC-0001']);

  await shop.write(async (tx) =>
    saveCustomer(tx, { ...(await getCustomer(tx, ramesh)), name: 'Anil' }, shop.now),
  );
  expect(await numbersFor('anil')).toEqual(['TC-CN-0001', 'TC-0003']);
  expect(await numbersFor('ramesh')).toEqual(['TC-0001']);

  await shop.write((tx) => mergeCustomers(tx, ramesh, suresh, shop.now));
  expect(await numbersFor('anil')).toEqual([]);
  expect(await numbersFor('suresh tc-3')).toEqual(['TC-0003']);
});

test('products are listed by name across pages, without the archived', async () => {
  const shop = await TestShop.open();
  const names = Array.from({ length: 90 }, (_, i) => (i % 2 ? 'apple' : 'Banana'));
  for (const name of names) await shop.addProduct({ name });
  const gone = await shop.addProduct({ name: 'Apricot' });
  await shop.write((tx) => changeProduct(tx, gone, { archived: true }, shop.now));
  const list = (archived) =>
    allRows((after) =>
      shop.read((db) => listProducts(db, { businessId: shop.businessId, query: '', archived }, after)),
    );
  expect((await list(false)).map((row) => row.name)).toEqual([
    ...Array(45).fill('apple'),
    ...Array(45).fill('Banana'),
  ]);
  expect(await list(true)).toMatchObject([{ id: gone }]);
});

test('tiles keep their places through the day, and follow sales the next', async () => {
  const shop = await TestShop.open();
  const [tea, samosa, bun] = [await shop.addProduct(), await shop.addProduct(), await shop.addProduct()];
  const tiles = async (day) =>
    (await shop.read((db) => listTiles(db, shop.businessId, day, null))).rows.map((row) => row.id);
  await shop.bill({
    lines: [aLine({ productId: bun, qtyMilli: 2000 }), aLine({ productId: samosa, qtyMilli: 1000 })],
  });
  expect(await tiles('2027-01-06')).toEqual([tea, samosa, bun]);
  shop.now = noonOn('2027-01-07');
  await shop.bill({ lines: [aLine({ productId: samosa, qtyMilli: 9000 })] });
  expect(await tiles('2027-01-07')).toEqual([bun, samosa, tea]);
  expect(await tiles('2027-01-08')).toEqual([samosa, bun, tea]);
});

test('tiles are read from an index, and today’s sales move none across pages', async () => {
  const real = openNodeDriver();
  let last;
  const shop = await TestShop.open(
    {},
    { ...real, query: (...statement) => real.query(...(last = statement)) },
  );
  const ids = [];
  for (let count = 0; count < 90; count++) ids.push(await shop.addProduct());
  await shop.bill({ lines: [ids[85], ids[3]].map((productId) => aLine({ productId })) });
  const rows = await allRows((after) =>
    shop.read((db) => listTiles(db, shop.businessId, '2027-01-06', after)),
  );
  expect(rows.map((row) => row.id)).toEqual(ids);

  const plan = await real.query(`EXPLAIN QUERY PLAN ${last[0]}`, last[1]);
  expect(plan.join('\n').match(/COVERING INDEX products_by_sales/g)).toHaveLength(2);
});

test('an estimate is listed as billed for as long as a bill that was made of it stands', async () => {
  const shop = await TestShop.open();
  const estimate = await shop.bill({ kind: 'estimate' });
  const filter = { businessId: shop.businessId, status: 'estimate' };
  const billed = async () => (await shop.read((db) => listBills(db, filter, null))).rows[0].billed;
  expect(await billed()).toBe(false);
  const parentId = await shop.write((tx) => billEstimate(tx, estimate.id, shop));
  const replacement = await shop.bill({ parentId });
  expect(await billed()).toBe(true);
  await shop.write((tx) => cancelBill(tx, replacement.id, shop));
  expect(await billed()).toBe(false);
});
