// A period's report must read that period's rows, and of any other row only one that it looks up by its key.
import { openDatabase } from '@/data/db/database';
import { listBought, readPurchases } from '@/data/reports/bought';
import { listDuesByAge } from '@/data/reports/dues';
import { readProfit } from '@/data/reports/profit';
import { listUnsold } from '@/data/reports/shelves';
import { listLosses, listSoldBills, listSoldItems, totalOfSold } from '@/data/reports/sold';
import { openNodeDriver } from '@test/support/node-driver';

const period = { from: '2027-01-01', to: '2027-01-31' };

async function stepsOf(read) {
  const real = openNodeDriver();
  const issued = [];
  const query = (sql, params) => (issued.push([sql, params]), real.query(sql, params));
  const database = await openDatabase({ ...real, query });
  issued.length = 0;
  await database.read(read);
  const steps = [];
  for (const [sql, params] of issued)
    steps.push(...(await real.query(`EXPLAIN QUERY PLAN ${sql}`, params)).map((row) => String(row[3])));
  return steps.filter((step) => /^(SCAN|SEARCH) (?!sold|json_each|item|CONSTANT|\(subquery)/.test(step));
}

/** One business has nearly every row, so a key of it alone, or with a kind, narrows nothing. */
const isWide = (step) => /^SCAN|AUTOMATIC|\(companyId=\?( AND kind=\?)?\)$/.test(step);

const REPORTS = {
  profit: (db) => readProfit(db, 'shop', period),
  async 'the lists behind profit'(db) {
    await listSoldItems(db, 'shop', period);
    await listLosses(db, 'shop', period);
    for (const part of [undefined, 'rest', { item: 'sugar' }] as const) {
      await listSoldBills(db, { businessId: 'shop', period, part }, { date: '2027-01-09', serial: 5 });
      await totalOfSold(db, { businessId: 'shop', period, part });
    }
  },
  async purchases(db) {
    await readPurchases(db, 'shop', period);
    await listBought(db, 'shop', period, { figure: 'total', supplierId: 'mill' });
    await listBought(db, 'shop', period, { figure: 'gst', gstBp: 500 });
  },
  dues: (db) => listDuesByAge(db, 'shop', 'customer', period.to),
};

test.each(Object.keys(REPORTS))('%s: no query scans', async (name) => {
  const steps = await stepsOf(REPORTS[name]);
  expect(steps.length).toBeGreaterThan(0);
  expect(steps.filter(isWide)).toEqual([]);
});

test('what has not sold reads every product, and only the period’s bills', async () => {
  const steps = await stepsOf((db) => listUnsold(db, 'shop', period));
  expect(steps.filter(isWide)).toEqual([expect.stringMatching(/^SEARCH products/)]);
});

test('profit finds expenses, settlements and purchases without reading the period’s other rows', async () => {
  const steps = (await stepsOf(REPORTS.profit)).join();
  for (const index of ['expenses_by_date', 'settlements_by_date', 'bills_of_suppliers'])
    expect(steps).toContain(index);
});
