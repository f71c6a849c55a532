import { getTableName, is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { deleteBusiness, getSetup, listBusinesses } from '@/data/business/businesses';
import { keepDraft } from '@/data/sales/drafts';
import * as schema from '@/data/schema';
import { openNodeDriver } from '@test/support/node-driver';
import { TestShop } from '@test/support/shop';
import { liveShopDays } from '@test/support/shop-days';
import { tablesChangedBy } from './tables-used';

const TABLES = Object.values(schema)
  .filter((each) => is(each, SQLiteTable))
  .map(getTableName);

test('every table that SQLite sees a statement change is named for that statement', async () => {
  const real = openNodeDriver();
  const missed = new Set();
  const seen = new Set();
  let watching = false;
  async function query(sql, params) {
    if (!watching && sql.startsWith('insert into "companies"')) {
      watching = true;
      await real.execute('create temp table touched (name text)');
      for (const table of TABLES)
        for (const verb of ['insert', 'update', 'delete'])
          await real.execute(
            `create temp trigger ${verb}_${table} after ${verb} on ${table} begin insert into touched values ('${table}'); end`,
          );
    }
    const rows = await real.query(sql, params);
    if (watching && !/^\s*select/.test(sql))
      for (const [table] of await real.query('delete from touched returning name', [])) {
        seen.add(table);
        if (!tablesChangedBy(sql).includes(table)) missed.add(`${table}: ${sql}`);
      }
    return rows;
  }
  const { shop } = await liveShopDays(1, 300, undefined, { ...real, query });
  const spare = (shop.businessId = await shop.addBusiness({ billPrefix: 'ZZ' }));
  await shop.addProduct();
  await shop.write((tx) => deleteBusiness(tx, spare));

  expect([...missed]).toEqual([]);
  expect(seen.size).toBeGreaterThan(12);
});

test('the database has no table, view or trigger that the schema does not show', async () => {
  const driver = openNodeDriver();
  await TestShop.open({}, driver);
  const stored = await driver.query(
    `select name from sqlite_schema where type <> 'index' and name not like 'sqlite%'`,
    [],
  );
  expect(stored.flat().sort()).toEqual([...TABLES].sort());
});

test('typing changes only the drafts, and a write that fails changes nothing', async () => {
  const shop = await TestShop.open();
  const draft = await shop.draft();
  const type = (tx) => keepDraft(tx, shop.businessId, draft, { parked: false, now: shop.now });
  shop.database.takeChangedTables();
  await expect(shop.write((tx) => type(tx).then(() => Promise.reject(new Error('No'))))).rejects.toThrow();
  expect(shop.database.takeChangedTables()).toEqual([]);
  await shop.write(type);
  expect(shop.database.takeChangedTables()).toEqual(['drafts']);
});

test('a read notes its own tables, and not those of the next', async () => {
  const { database } = await TestShop.open();
  const tables = new Set();
  await Promise.all([database.read(listBusinesses, undefined, tables), database.read(getSetup)]);
  expect(tables).toContain('companies');
  expect(tables).not.toContain('settings');
});
