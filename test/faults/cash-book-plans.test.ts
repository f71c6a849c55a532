import { readCashMonth } from '@/data/cash-book/cash-book';
import { expensesByCategory, listExpenses, readCategories } from '@/data/cash-book/expenses';
import { listTakings, moneyByMethod } from '@/data/money/takings';
import { openNodeDriver } from '@test/support/node-driver';
import { TestShop } from '@test/support/shop';

const period = { from: '2027-01-01', to: '2027-01-31' };

/** The steps by which SQLite reads tables for the statements that `read` issues. */
async function stepsOf(read) {
  const [real, issued] = [openNodeDriver(), []];
  const query = (sql, params) => (issued.push([sql, params]), real.query(sql, params));
  const shop = await TestShop.open({}, { ...real, query });
  issued.length = 0;
  await shop.read((db) => read(db, shop.businessId));
  const steps = [];
  for (const [sql, params] of issued)
    steps.push(...(await real.query(`explain query plan ${sql}`, params)).map((row) => String(row[3])));
  const reading = steps.filter((step) => /^(SCAN|SEARCH) (?!CONSTANT)/.test(step));
  expect(reading).not.toEqual([]);
  return reading;
}

test('a month of the cash book reads ranges of days and counts, and no entry', async () => {
  for (const step of await stepsOf((db, id) => readCashMonth(db, id, period.from, period.to)))
    expect(step).toMatch(/^SEARCH (cash_days|drawer_counts) .*\(companyId=\? AND date/);
});

test('expenses are read without reading the sales', async () => {
  const steps = await stepsOf(async (db, businessId) => {
    await readCategories(db, businessId);
    await expensesByCategory(db, businessId, period);
    await listExpenses(db, { businessId, period }, { date: period.to, serial: 9 });
  });
  for (const step of steps) expect(step).toMatch(/INDEX expenses_by_date |\(id=\?\)/);
});

test('the money behind a figure is read from its own days', async () => {
  const steps = await stepsOf(async (db, businessId) => {
    await moneyByMethod(db, businessId, period);
    await listTakings(db, { businessId, period, method: 'cash', flow: 'out' }, null);
  });
  for (const step of steps) expect(step).toMatch(/entries_by_date \(companyId=\? AND date>|\(id=\?\)/);
});
