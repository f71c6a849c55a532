import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { countChangesNotBackedUp } from '@/data/backup/changes';
import { summariseData } from '@/data/backup/compare';
import { deleteCopy, listOnlyInCopy } from '@/data/backup/kept-copies';
import { changeSettings, getSettings } from '@/data/business/settings';
import type { Driver } from '@/data/db/driver';
import { keepDraft } from '@/data/sales/drafts';
import { cancelBill, reviseBill } from '@/data/sales/save-bill';
import { draftOf } from '@/domain/sales/draft';
import {
  checked,
  dump,
  exported,
  newPhone,
  replaceWith,
  restore,
  undo,
  unwatched,
} from '@test/support/backups';
import { damageTable } from '@test/support/damage';
import { costing, openLedger } from '@test/support/ledger';
import { openNodeDriver } from '@test/support/node-driver';
import { noonOn, TestShop } from '@test/support/shop';
import { writeBackup } from './write-backup';

let folder: string;
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'restore-'))));
afterEach(() => rmSync(folder, { recursive: true }));
const sideFiles = () => readdirSync(folder).filter((name) => /kept|scratch/.test(name));

/** Backed up after TC-0002, on 3 January, and now at TC-0004. */
async function shopWithOlderBackup(driver = openNodeDriver(join(folder, 'shop'))) {
  const shop = await TestShop.open({}, driver);
  shop.now = noonOn('2027-01-03');
  await shop.bill();
  await shop.bill();
  const zip = await exported(shop.database);
  shop.now = noonOn('2027-01-06');
  await shop.bill();
  await shop.bill();
  return { shop, zip };
}

test('the owner is told what the file holds and which bills would go', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  expect(await checked(shop.database, zip)).toMatchObject({
    inFile: { businesses: ['Tea Corner'], bills: 2, latest: { number: 'TC-0002', date: '2027-01-03' } },
    onPhone: { bills: 4 },
    losses: {
      removed: { count: 2, newest: [{ subject: 'TC-0004' }, { subject: 'TC-0003' }] },
      forGood: null,
    },
  });
  expect(sideFiles()).toEqual([]);
});

const books = (shop: TestShop) => dump(shop.database, ['series', 'settings']);
const copiesOf = async (shop: TestShop) => (await shop.read(getSettings)).keptCopies;

test('neither an import nor its Undo hands out a number again', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const before = await books(shop);
  await restore(shop.database, zip);
  expect((await shop.bill()).number).toBe('TC-0005');
  expect((await undo(shop.database)).removed).toMatchObject({ count: 1, newest: [{ subject: 'TC-0005' }] });
  expect(await books(shop)).toEqual(before);
  expect((await shop.bill()).number).toBe('TC-0006');
});

test('this morning’s file, then yesterday’s, then Undo: each names what it removes, and all can be had back', async () => {
  const shop = await openLedger();
  const first = await shop.onTab(700, 'Asha');
  const yesterday = await exported(shop.database);
  const [second, third] = [await shop.bill(), await shop.bill()];
  const [morning, asInMorning] = [await exported(shop.database), await books(shop)];
  await shop.receive(first.customerId, 500);
  await shop.write((tx) => reviseBill(tx, { ...draftOf(third), lines: costing(45) }, shop));
  await shop.write((tx) => cancelBill(tx, second.id, shop));
  const draft = await shop.draft({ customerName: 'Ravi' });
  await shop.write((tx) => keepDraft(tx, shop.businessId, draft, { parked: true, now: shop.now }));
  const asInEvening = await books(shop);

  expect((await checked(shop.database, morning)).losses.removed).toMatchObject({
    count: 4,
    newest: [
      { act: 'cancelled', subject: 'TC-0002' },
      { act: 'edited', subject: 'TC-0003' },
      { act: 'payment', subject: 'Asha', paise: 50_000 },
      { act: 'draft', subject: 'Ravi' },
    ],
  });
  await restore(shop.database, morning);
  expect((await checked(shop.database, yesterday)).losses).toMatchObject({
    removed: { count: 2 },
    forGood: null,
  });
  await restore(shop.database, yesterday);
  expect((await undo(shop.database)).removed.count).toBe(0);
  expect(await books(shop)).toEqual(asInMorning);
  await undo(shop.database);
  expect(await books(shop)).toEqual(asInEvening);
  expect(await copiesOf(shop)).toEqual([]);
});

test('Undo names a payment that came after the import, and sets it aside in turn', async () => {
  const shop = await openLedger();
  const { customerId } = await shop.onTab(700, 'Asha');
  await restore(shop.database, await exported(shop.database));
  await shop.receive(customerId, 31);
  const paid = await books(shop);
  const payment = { act: 'payment', subject: 'Asha', paise: 3100 };
  expect((await undo(shop.database)).removed).toMatchObject({ count: 1, newest: [payment] });
  expect(await copiesOf(shop)).toMatchObject([{ by: 'undo', lastChange: payment }]);
  await undo(shop.database);
  expect(await books(shop)).toEqual(paid);
});

test('a draft that became a bill in the file is no loss, and an unfinished Edit is one', async () => {
  const shop = await openLedger();
  const [bill, draft] = [await shop.bill(), await shop.draft()];
  const keep = (kept) =>
    shop.write((tx) => keepDraft(tx, shop.businessId, kept, { parked: false, now: shop.now }));
  await keep(draft);
  const early = await exported(shop.database);
  await shop.bill(draft);
  const late = await exported(shop.database);
  await restore(shop.database, early);
  expect((await checked(shop.database, late)).losses.removed.count).toBe(0);
  await keep({ ...draftOf(bill), lines: costing(9) });
  expect((await checked(shop.database, late)).losses.removed.count).toBe(1);
});

test('three copies are kept, and the oldest makes room only once its changes are named', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  for (let round = 0; round < 3; round++) {
    expect((await checked(shop.database, zip)).losses.forGood).toBeNull();
    await restore(shop.database, zip);
    await shop.bill();
  }
  expect((await checked(shop.database, zip)).losses.forGood.changes).toMatchObject({
    count: 2,
    newest: [{ subject: 'TC-0004' }, { subject: 'TC-0003' }],
  });
  await restore(shop.database, zip);
  expect((await copiesOf(shop)).map(({ lastChange }) => lastChange.subject)).toEqual([
    'TC-0007',
    'TC-0006',
    'TC-0005',
  ]);
  expect(sideFiles()).toHaveLength(3);
});

test('a copy that holds nothing of its own goes, and never pushes out one that does', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  for (let round = 0; round < 5; round++) await restore(shop.database, zip);
  expect((await copiesOf(shop)).map(({ lastChange }) => lastChange.subject)).toEqual(['TC-0002', 'TC-0004']);
  expect(sideFiles()).toHaveLength(2);
});

test('a copy can be deleted for its room, once the owner is told what only it holds', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  await restore(shop.database, zip);
  const [{ file }] = await copiesOf(shop);
  expect((await listOnlyInCopy(shop.database, file)).count).toBe(2);
  await deleteCopy(shop.database, file);
  expect([await copiesOf(shop), sideFiles()]).toEqual([[], []]);
});

test('the books count as backed up only while the newest backup is of these very books', async () => {
  const shop = await openLedger();
  async function backUp() {
    const parts = [];
    const covered = await writeBackup(
      shop.database,
      (bytes) => parts.push(Buffer.from(bytes)),
      shop.now++,
      unwatched,
    );
    await shop.write((tx) => changeSettings(tx, covered));
    return Buffer.concat(parts);
  }
  const lacking = () => shop.read(countChangesNotBackedUp);
  const older = await backUp();
  await shop.bill();
  const newest = await backUp();

  await restore(shop.database, older);
  expect(await lacking()).toBe(1);
  await undo(shop.database);
  expect(await lacking()).toBe(0);
  await restore(shop.database, newest);
  expect(await lacking()).toBe(0);
  await restore(shop.database, older);
  await backUp();
  await undo(shop.database);
  expect(await lacking()).toBe(1);
});

test('damage in the data that an earlier import replaced does not stop the next import', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  await restore(shop.database, zip);
  damageTable(join(folder, sideFiles()[0]), 'bills');
  await restore(shop.database, zip);
  expect((await shop.bill()).number).toBe('TC-0005');
});

test('a copy that a newer app set aside outlasts an import and an Undo, and comes back after the update', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  await restore(shop.database, zip);
  const copy = new Sqlite(join(folder, sideFiles()[0]));
  const version = copy.pragma('user_version', { simple: true });
  copy.pragma('user_version = 999');
  await restore(shop.database, zip);
  await undo(shop.database);
  copy.exec(`PRAGMA user_version = ${version}`).close();
  await undo(shop.database);
  expect((await shop.read(summariseData)).latest.number).toBe('TC-0004');
});

test('when room is needed, a copy that cannot be read goes before an older one, and is named', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  for (let round = 0; round < 3; round++) {
    await restore(shop.database, zip);
    await shop.bill();
  }
  const [, damaged] = await copiesOf(shop);
  damageTable(join(folder, `shop-${damaged.file}`), 'bills');
  expect((await checked(shop.database, zip)).losses.forGood).toEqual({
    setAsideAt: damaged.at,
    changes: null,
  });
  await restore(shop.database, zip);
  expect((await copiesOf(shop)).map(({ lastChange }) => lastChange.subject)).toEqual([
    'TC-0007',
    'TC-0006',
    'TC-0004',
  ]);
});

test('the language that was chosen on this phone outlasts an import', async () => {
  const { zip } = await shopWithOlderBackup();
  const phone = await newPhone();
  await phone.write((tx) => changeSettings(tx, { language: 'hi' }));
  await restore(phone, zip);
  expect((await phone.read(getSettings)).language).toBe('hi');
});

test.each([
  ['has gone', (path: string) => rmSync(path)],
  ['is damaged', (path: string) => damageTable(path, 'bill_lines')],
])('Undo refuses, and keeps the data, if the copy %s', async (_, spoil) => {
  const { shop, zip } = await shopWithOlderBackup();
  await restore(shop.database, zip);
  const before = await dump(shop.database);
  spoil(join(folder, sideFiles()[0]));
  await expect(undo(shop.database)).rejects.toMatchObject({ code: 'copyUnreadable' });
  expect(await dump(shop.database)).toEqual(before);
});

test('a failure or a Cancel at any step leaves the data, and the earlier Undo, as they were', async () => {
  let stepsLeft = Infinity;
  const step = () =>
    stepsLeft-- === 0 ? Promise.reject(new Error('database or disk is full')) : Promise.resolve();
  const failing = (driver: Driver): Driver => ({
    ...driver,
    query: (sql, params) => step().then(() => driver.query(sql, params)),
    execute: (script) => step().then(() => driver.execute(script)),
    copyTo: (target) => step().then(() => driver.copyTo(target)),
    openSide: (name) => step().then(async () => failing(await driver.openSide(name))),
  });
  const { shop, zip } = await shopWithOlderBackup(failing(openNodeDriver(join(folder, 'shop'))));
  await restore(shop.database, zip);
  await shop.bill();
  const [before, kept] = [await dump(shop.database), sideFiles()];

  let failures = 0;
  for (; ; failures++) {
    stepsLeft = failures;
    const error = await replaceWith(shop.database, zip, { ...unwatched, progress: step }).catch(
      (error) => error,
    );
    stepsLeft = Infinity;
    if (!error) break;
    expect(error).toMatchObject({ code: 'storageFull' });
    expect([await dump(shop.database), sideFiles()]).toEqual([before, kept]);
  }
  expect(failures).toBeGreaterThan(50);
  expect((await dump(shop.database)).bills).toHaveLength(2);
  await undo(shop.database);
  expect((await dump(shop.database)).bills).toEqual(before.bills);
});
