// What a release stored must open whole in every later one. The fixtures are never changed.
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkConsistent } from '@/data/backup/checks';
import { openDatabase, type Database } from '@/data/db/database';
import { migrate } from '@/data/db/migrate';
import migrations from '@/data/db/migrations.json';
import { markBill } from '@/data/money/bill-payments';
import { billHtml } from '@/documents/html/bill-html';
import { billView } from '@/documents/views/bill-view';
import { newPhone, restore, unwatched } from '@test/support/backups';
import { openNodeDriver } from '@test/support/node-driver';
import { noonOn, TestShop } from '@test/support/shop';
import { fromFormat1 } from './from-format-1';
import { whatItHolds } from './what-it-holds';

const formats = readdirSync(__dirname).filter((name) => /^\d+$/.test(name));
const scratch = mkdtempSync(join(tmpdir(), 'formats-'));
afterAll(() => rmSync(scratch, { recursive: true }));

test('format 1 is among them', () => expect(formats).toContain('1'));

describe.each(formats)('format %s', (format) => {
  const fixture = (name: string) => join(__dirname, format, name);
  const holds = JSON.parse(
    readFileSync(fixture('holds.json'), 'utf8'),
    format === '1' ? fromFormat1 : undefined,
  );

  function storedDatabase(name: string) {
    const path = join(scratch, `${format}-${name}.db`);
    copyFileSync(fixture('shop.db'), path);
    return openNodeDriver(path);
  }

  async function expectWhole(database: Database) {
    const now = await whatItHolds(database);
    expect(now).toMatchObject(holds);
    await database.read((db) => checkConsistent(db, unwatched));
    for (const { bills, payee, artwork } of now.businesses) {
      for (const bill of bills.flatMap((one) => [one, ...one.revisions.map((earlier) => earlier.bill)])) {
        expect(billHtml(billView(bill, payee, artwork))).toContain(bill.number);
      }
    }

    const [{ business, nextNumber }] = holds.businesses;
    const shop = Object.assign(new TestShop(database), {
      businessId: business.id,
      now: noonOn('2027-03-31'),
    });
    const next = await shop.bill(now.businesses[0].drafts[0].draft);
    await shop.write((tx) => markBill(tx, next.id, 'cash', { now: shop.now, newId: () => 'receipt' }));
    expect(await shop.get(next.id)).toMatchObject({ number: nextNumber, owed: 0 });
    await database.close();
  }

  test('its database opens whole, and billing goes on', async () => {
    await expectWhole(await openDatabase(storedDatabase('opened')));
  });

  test('its backup imports whole, and billing goes on', async () => {
    const phone = await newPhone();
    await restore(phone, readFileSync(fixture('backup.zip')));
    await expectWhole(phone);
  });

  test('the migrations that made it are unchanged', async () => {
    const [stored, fresh] = [storedDatabase('schema'), openNodeDriver()];
    await migrate(fresh, migrations.slice(0, Number(format)));
    const schema = 'select sql from sqlite_master order by name';
    expect(await fresh.query(schema, [])).toEqual(await stored.query(schema, []));
    await stored.close();
  });
});
