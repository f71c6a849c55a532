import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listBusinesses } from '@/data/business/businesses';
import { openDatabase } from '@/data/db/database';
import { listProducts } from '@/data/products/product-list';
import { listBills } from '@/data/sales/bill-list';
import { openNodeDriver } from '@test/support/node-driver';

test('what format 1 stored is found in the new ways', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'search-'));
  copyFileSync(join(__dirname, '1', 'shop.db'), join(folder, 'shop.db'));
  const driver = openNodeDriver(join(folder, 'shop.db'));
  await driver.execute(`
    update bills set customerName = 'D''Souza', customerPhone = '9123456780', search = 'tc-0004 d''souza' where number = 'TC-0004';
    update bill_lines set name = 'Parle-G काग़ज़' where billId = (select id from bills where number = 'TC-0004')`);
  const database = await openDatabase(driver);
  await database.read(async (db) => {
    const [{ id: businessId }] = await listBusinesses(db);
    const numbers = async (query) =>
      (await listBills(db, { businessId, query }, null)).rows.map((row) => row.number);
    for (const query of ['dsouza', '9123456780', 'parle g', 'कागज'])
      expect(await numbers(query)).toEqual(['TC-0004']);
    expect(await numbers('toor dal')).toEqual(['TC-0002']);
    const { rows } = await listProducts(db, { businessId, query: 'kulfi', archived: false }, null);
    expect(rows.map(({ name }) => name.normalize())).toEqual(['क़ुल्फ़ी'.normalize()]);
  });
  await database.close();
  rmSync(folder, { recursive: true });
});
