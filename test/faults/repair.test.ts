import { copyFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { listChangesAfter } from '@/data/backup/changes';
import { summariseData } from '@/data/backup/compare';
import { copyToSide, listOnlyInCopy } from '@/data/backup/kept-copies';
import { answerLastNumbers } from '@/data/backup/last-numbers';
import { rebuild } from '@/data/backup/repair';
import { copyKeptCopies } from '@/data/backup/rescue-copies';
import { getSetup } from '@/data/business/businesses';
import { getSettings } from '@/data/business/settings';
import { readCashDay } from '@/data/cash-book/cash-book';
import { openDatabase } from '@/data/db/database';
import { KEPT_FILES } from '@/data/db/driver';
import { getProduct } from '@/data/products/products';
import { keepDraft } from '@/data/sales/drafts';
import { withBackupImport } from '@/exchange/backup/import-backup';
import {
  checked,
  dump,
  exported,
  fileOf,
  newPhone,
  NOW,
  restore,
  undo,
  unwatched,
} from '@test/support/backups';
import { damageTable } from '@test/support/damage';
import { openNodeDriver } from '@test/support/node-driver';
import { TestShop } from '@test/support/shop';
import { liveShopDays } from '@test/support/shop-days';
import { openStockroom } from '@test/support/stockroom';
import { eachWithFile } from './support';

const path = eachWithFile();
const NOT_THE_BOOKS = ['drafts', 'settings', 'changes', 'series', 'open_items', 'receivables'];

async function closedShop() {
  const { shop } = await liveShopDays(1, 30, undefined, openNodeDriver(path()));
  const zip = await exported(shop.database);
  const draft = await shop.draft();
  await shop.write((tx) => keepDraft(tx, shop.businessId, draft, { parked: true, now: shop.now }));
  const last = await shop.bill();
  const books = await dump(shop.database, NOT_THE_BOOKS);
  await shop.database.close();
  return { shop, books, last, zip };
}

async function repair() {
  const next = await newPhone();
  return { next, unread: await rebuild(openNodeDriver(path()), next, NOW, unwatched) };
}

test.each([
  [['bills_by_date'], []],
  [['drafts'], ['drafts']],
  [['settings'], ['settings']],
  [['changes'], ['changes']],
  [['series'], ['series']],
  [['images'], ['images']],
  [['open_items'], ['balances']],
  [NOT_THE_BOOKS, ['drafts', 'settings', 'changes', 'series', 'balances']],
])(
  'with %j damaged, Repair brings back all the books, and says what it could not read',
  async (tables, told) => {
    const { shop, books, last, zip } = await closedShop();
    for (const table of tables) damageTable(path(), table);
    const { next, unread } = await repair();
    expect(unread).toEqual(told);
    expect(await dump(next, NOT_THE_BOOKS)).toEqual(books);
    expect((await checked(next, zip)).losses.removed.newest).toContainEqual(
      expect.objectContaining({ subject: last.number }),
    );
    expect((await next.read((db) => listChangesAfter(db, 0))).newest[0].act).toBe(
      told.length > 0 ? 'repaired' : 'saved',
    );

    expect((await next.read(getSetup)).awaitsLastNumber).toBe(tables.includes('series'));
    await next.write((tx) => answerLastNumbers(tx, [], '2027-01-06'));
    expect((await Object.assign(shop, { database: next }).bill()).seq).toBe(last.seq + 1);
  },
);

test('a draft that can be read and is nonsense does not stop the repair', async () => {
  await closedShop();
  new Sqlite(path()).exec(`update drafts set draft = 'UUUU'`).close();
  expect((await repair()).unread).toEqual(['drafts']);
});

test.each(['bill_lines', 'entries', 'allocations', 'customers'])(
  'without its %s, it keeps no part of the books',
  async (table) => {
    await closedShop();
    damageTable(path(), table);
    await expect(repair()).rejects.toMatchObject({ code: 'databaseDamaged' });
  },
);

/** TC-0001 is only in the data that an import set aside. */
async function damagedAfterImport(table: string) {
  const shop = await TestShop.open({}, openNodeDriver(path()));
  const zip = await exported(shop.database);
  const { id } = await shop.bill();
  await restore(shop.database, zip);
  await shop.database.close();
  damageTable(path(), table);
  return { id, zip, old: openNodeDriver(path()), nextDriver: openNodeDriver(`${path()}-next`) };
}

test.each([
  ['a repair', 'drafts'],
  ['a repair', 'settings'],
  ['a restore', 'settings'],
])('an import can still be undone after %s, with the %s damaged', async (way, table) => {
  const { id, zip, old, nextDriver } = await damagedAfterImport(table);
  const next = await openDatabase(nextDriver);
  await (way === 'a repair' ? rebuild(old, next, NOW, unwatched) : restore(next, zip));
  expect(await copyKeptCopies(old, next)).toEqual([]);
  expect((await next.read(getSettings)).keptCopies).toHaveLength(1);
  await undo(next);
  expect((await new TestShop(next).get(id)).number).toBe('TC-0001');
});

test('what format 1 set aside is taken along from a database that was never migrated', async () => {
  for (const file of [path(), `${path()}-kept-b`]) copyFileSync('test/formats/1/shop.db', file);
  const next = await openDatabase(openNodeDriver(`${path()}-next`));
  expect(await copyKeptCopies(openNodeDriver(path()), next)).toEqual([]);
  await undo(next);
  expect((await next.read(summariseData)).businesses).toEqual(['Tea Corner', 'Pantry']);
});

test('a copy for which there is no room is reported, and is taken along once there is', async () => {
  const { id, old, nextDriver } = await damagedAfterImport('drafts');
  let isFull = true;
  const openSide = (name) =>
    isFull && name !== 'scratch'
      ? Promise.reject(new Error('database or disk is full'))
      : nextDriver.openSide(name);
  const next = await openDatabase({ ...nextDriver, openSide });
  await rebuild(old, next, NOW, unwatched);
  expect(await copyKeptCopies(old, next)).toEqual([NOW]);
  isFull = false;
  expect(await copyKeptCopies(old, next)).toEqual([]);
  await undo(next);
  expect((await new TestShop(next).get(id)).number).toBe('TC-0001');
});

/** The last bill in each copy, and so whether each listed file still holds its own data. */
async function lastBillsInCopies(next) {
  const numbers = [];
  for (const { file } of (await next.read(getSettings)).keptCopies)
    numbers.push((await listOnlyInCopy(next, file)).newest[0].subject);
  return numbers;
}

test('the copies beside a database that will not open are taken along', async () => {
  const { zip, old, nextDriver } = await damagedAfterImport('drafts');
  const next = await openDatabase(nextDriver);
  await restore(next, zip);
  expect(await copyKeptCopies({ openSide: old.openSide, deleteSide: old.deleteSide }, next)).toEqual([]);
  expect(await lastBillsInCopies(next)).toEqual(['TC-0001']);
});

test.each(['drafts', 'settings'])(
  'with the %s damaged, what the new database has set aside outlasts a repair, and the old copies join it once',
  async (table) => {
    const { zip, old, nextDriver } = await damagedAfterImport(table);
    const next = await openDatabase(nextDriver);
    await rebuild(old, next, NOW, unwatched);
    const shop = Object.assign(new TestShop(next), {
      businessId: (await next.read(getSettings)).activeBusinessId,
    });
    await shop.bill();
    await withBackupImport(
      next,
      () => NOW + 1,
      async (check) => (await check(fileOf(zip), unwatched)).replace(unwatched),
    );
    await rebuild(old, next, NOW, unwatched);
    for (let tries = 0; tries < 2; tries++) expect(await copyKeptCopies(old, next)).toEqual([]);
    expect(await lastBillsInCopies(next)).toEqual(['TC-0002', 'TC-0001']);
  },
);

test('of four copies that no list describes, the oldest is left behind and named', async () => {
  const old = openNodeDriver(path());
  const shop = await TestShop.open({}, old);
  for (const [index, file] of KEPT_FILES.entries()) {
    shop.now = NOW + index;
    await shop.bill();
    await copyToSide(old, old, file);
  }
  const next = await openDatabase(openNodeDriver(`${path()}-next`));
  expect(await copyKeptCopies({ openSide: old.openSide, deleteSide: old.deleteSide }, next)).toEqual([NOW]);
  expect((await next.read(getSettings)).keptCopies.map(({ at }) => at - NOW)).toEqual([3, 2, 1]);
});

test.each(['cash_days', 'stock_moves', 'costs'])(
  'with %s damaged, Repair works out the stock, its cost and the cash again',
  async (table) => {
    const shop = await openStockroom(undefined, openNodeDriver(path()));
    await shop.count(10);
    await shop.buy([shop.kilos(50, 40)]);
    await shop.sell(0, { cash: 220 }, { lines: [shop.kilos(5)] });
    await shop.database.close();
    damageTable(path(), table);
    const { next, unread } = await repair();
    expect(unread).toEqual(['balances']);
    expect(await next.read((db) => getProduct(db, shop.sugar))).toMatchObject({
      inStock: 55_000,
      costPaise: 200_000,
    });
    expect((await next.read((db) => readCashDay(db, shop.businessId, '2027-01-06'))).closing).toBe(22_000);
  },
);
