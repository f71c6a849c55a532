import { PAGE_SIZE } from '@/data/db/statements';
import { customers } from '@/data/schema';
import { openLedger } from '@test/support/ledger';
import { openNodeDriver } from '@test/support/node-driver';
import { liveShopDays } from '@test/support/shop-days';
import { listAccount, readAccount } from './accounts';
import { getCustomer } from './customers';

async function expectPagesToBeTheAccount(db, id) {
  const rows = [];
  let after = null;
  do {
    const page = await listAccount(db, id, after);
    rows.push(...page.rows);
    after = page.next;
  } while (after);
  expect(rows.reverse()).toEqual(await readAccount(db, await getCustomer(db, id)));
  return rows.length;
}

test('an account’s pages hold its rows and balances, whatever has happened on it', async () => {
  const { shop } = await liveShopDays(1, 600);
  const lengths = await shop.read(async (db) => {
    const all = await db.select().from(customers);
    return Promise.all(all.map(({ id }) => expectPagesToBeTheAccount(db, id)));
  });
  expect(Math.max(...lengths)).toBeGreaterThan(PAGE_SIZE);
});

test('a page of a long tab reads a page of rows, and none is lost where many share one moment', async () => {
  const real = openNodeDriver();
  let rowsRead = 0;
  async function query(sql, params) {
    const rows = await real.query(sql, params);
    rowsRead += rows.length;
    return rows;
  }
  const shop = await openLedger({}, { ...real, query });
  const { customerId } = await shop.onTab(100);
  for (let count = 0; count < 150; count++) {
    await shop.onTab(100);
    await shop.receive(customerId, 30);
  }

  rowsRead = 0;
  await shop.read((db) => listAccount(db, customerId, null));
  expect(rowsRead).toBeLessThanOrEqual(2 * PAGE_SIZE + 1);
  expect(await shop.read((db) => expectPagesToBeTheAccount(db, customerId))).toBe(301);
});
