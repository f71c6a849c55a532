import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { listAskedSeries } from '@/data/backup/last-numbers';
import { copyNumbersAndSettings } from '@/data/backup/recovery';
import { changeSettings, getSettings } from '@/data/business/settings';
import { openDatabase } from '@/data/db/database';
import { snapshotBeforeMigrating } from '@/data/db/migrate';
import shipped from '@/data/db/migrations.json';
import { findDraft, keepDraft } from '@/data/sales/drafts';
import { saveBill } from '@/data/sales/save-bill';
import { dump, exported, newPhone, replaceWith, restore } from '@test/support/backups';
import { aLine } from '@test/support/bills';
import { damageTable } from '@test/support/damage';
import { openNodeDriver } from '@test/support/node-driver';
import { TestShop } from '@test/support/shop';
import { eachWithFile } from './support';

const path = eachWithFile();
const manyLines = Array.from({ length: 200 }, () => aLine());
// SQLite raises a lower limit to the size that the file has. The vacuum leaves it no unused pages.
const [NO_ROOM, ROOM] = ['VACUUM; PRAGMA max_page_count = 1', 'PRAGMA max_page_count = 1000000'];

test('a full database refuses a bill, keeps its draft, and spends no number on it', async () => {
  const driver = openNodeDriver(path());
  const shop = await TestShop.open({}, driver);
  const draft = await shop.draft({ lines: manyLines });
  await shop.write((tx) => keepDraft(tx, shop.businessId, draft, { parked: false, now: shop.now }));
  const before = await dump(shop.database);
  const save = () => shop.write((tx) => saveBill(tx, shop.businessId, draft, shop));

  await driver.execute(NO_ROOM);
  await expect(save()).rejects.toMatchObject({ code: 'storageFull' });
  expect(await dump(shop.database)).toEqual(before);
  expect((await shop.read((db) => findDraft(db, draft.id))).draft).toEqual(draft);

  await driver.execute(ROOM);
  await save();
  expect((await shop.get(draft.id)).number).toBe('TC-0001');
});

test('a database that needs no migration gets no snapshot', async () => {
  const driver = openNodeDriver(path());
  await snapshotBeforeMigrating(driver);
  await TestShop.open({}, driver);
  await snapshotBeforeMigrating(driver);
  expect(existsSync(`${path()}-before-update`)).toBe(false);
});

/** Backed up at TC-0001, and closed at TC-0003. */
async function closedShop() {
  const shop = await TestShop.open({}, openNodeDriver(path()));
  await shop.bill();
  const zip = await exported(shop.database);
  await shop.bill();
  const last = await shop.bill();
  await shop.database.close();
  return { shop, zip, last };
}

test('a damaged database is not migrated, and the earlier snapshot stays', async () => {
  await closedShop();
  damageTable(path(), 'bill_lines');
  writeFileSync(`${path()}-before-update`, 'earlier');
  const damaged = readFileSync(path());
  const driver = openNodeDriver(path());
  expect(await snapshotBeforeMigrating(driver, [...shipped, ['select 1;']]).catch(String)).toMatch(
    /databaseDamaged|malformed/,
  );
  await driver.close();
  expect(readFileSync(path()).equals(damaged)).toBe(true);
  expect(readFileSync(`${path()}-before-update`, 'utf8')).toBe('earlier');
});

test('damage is reported by the read or the write that meets it, and an export makes no backup of it', async () => {
  const { shop, last } = await closedShop();
  damageTable(path(), 'bill_lines');
  const onDamage = jest.fn();
  Object.assign(shop, { database: await openDatabase(openNodeDriver(path()), onDamage) });
  await expect(exported(shop.database)).rejects.toMatchObject({ code: 'databaseDamaged' });
  expect(onDamage).not.toHaveBeenCalled();
  await expect(shop.get(last.id)).rejects.toMatchObject({ code: 'databaseDamaged' });
  await expect(shop.bill()).rejects.toMatchObject({ code: 'databaseDamaged' });
  expect(onDamage).toHaveBeenCalledTimes(2);
});

test('a restore goes on after the numbers that a damaged database gave out', async () => {
  const { shop, zip } = await closedShop();
  damageTable(path(), 'bills');
  const next = await newPhone();
  await copyNumbersAndSettings(openNodeDriver(path()), next);
  await restore(next, zip);
  expect((await Object.assign(shop, { database: next }).bill()).number).toBe('TC-0004');
});

test('the receipt printer is still set up after a damaged database is replaced by a backup', async () => {
  const printer = {
    link: 'bluetooth',
    id: '66:22',
    name: 'MPT-II',
    roll: 'roll80',
    everyBill: true,
    slow: false,
  } as const;
  const { zip } = await closedShop();
  const old = await openDatabase(openNodeDriver(path()));
  await old.write((tx) => changeSettings(tx, { printer }));
  await old.exclusive(({ driver }) => driver.close());
  damageTable(path(), 'bills');
  const next = await newPhone();
  await copyNumbersAndSettings(openNodeDriver(path()), next);
  await restore(next, zip);
  expect((await next.read(getSettings)).printer).toEqual(printer);
});

test('when the numbers cannot be read, the owner is asked for the last one', async () => {
  const { zip } = await closedShop();
  const next = await newPhone();
  damageTable(path(), 'series');
  await copyNumbersAndSettings(openNodeDriver(path()), next);
  await replaceWith(next, zip);
  expect((await next.read((db) => listAskedSeries(db, '2027-01-06')))[0]).toMatchObject({
    name: 'TC-',
    last: 1,
  });
});
