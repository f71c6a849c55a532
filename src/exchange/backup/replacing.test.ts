import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { billsAfter } from '@/data/backup/compare';
import { undoImport } from '@/data/backup/replace';
import { changeSettings, getSettings } from '@/data/business/settings';
import { openDatabase } from '@/data/db/database';
import type { Driver } from '@/data/db/driver';
import { lastNumbersForm } from '@/domain/backup/restore';
import { checked, dump, exported, fileOf, newPhone, restore, unwatched } from '@test/support/backups';
import { damageTable } from '@test/support/damage';
import { openNodeDriver } from '@test/support/node-driver';
import { fieldErrors } from '@test/support/refusal';
import { noonOn, TestShop } from '@test/support/shop';
import { withBackupImport } from './import-backup';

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
    losses: { count: 2, newest: ['TC-0004', 'TC-0003'] },
    openSeries: [],
  });
  expect(sideFiles()).toEqual([]);
});

test('neither an import nor its Undo hands out a number again', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const before = await dump(shop.database, ['series']);
  await restore(shop.database, zip);
  expect((await shop.bill()).number).toBe('TC-0005');

  const { lastImport } = await shop.read(getSettings);
  expect(await shop.read((db) => billsAfter(db, lastImport.lastEntry))).toEqual({
    count: 1,
    newest: ['TC-0005'],
  });
  await undoImport(shop.database, unwatched);
  expect(await dump(shop.database, ['series'])).toEqual(before);
  expect((await shop.bill()).number).toBe('TC-0006');
  expect(sideFiles()).toEqual([]);
  await expect(undoImport(shop.database, unwatched)).rejects.toMatchObject({ code: 'notFound' });
});

test("a business's numbers are remembered while another shop's backup is in its place", async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const other = new TestShop(await newPhone());
  other.newId();
  await other.addBusiness({ name: 'Pantry', gstin: '29ABCDE1234F1ZW', stateCode: '29' });
  await restore(shop.database, await exported(other.database));
  expect((await checked(shop.database, zip)).openSeries[0]).toMatchObject({ highestUsed: 4 });
  await restore(shop.database, zip);
  expect((await shop.bill()).number).toBe('TC-0005');
  expect(sideFiles()).toHaveLength(1);
});

test('on a new phone the owner is asked for the last number, and billing goes on after it', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const moved = Object.assign(new TestShop(await newPhone()), {
    businessId: shop.businessId,
    newId: shop.newId,
  });
  const { openSeries } = await checked(moved.database, zip);
  expect(openSeries[0]).toMatchObject({ name: 'TC-', highestUsed: 2, date: '2027-01-03' });

  const form = lastNumbersForm(openSeries.slice(0, 1));
  for (const last0 of ['1', '4.5', 'XY-0004'])
    expect(fieldErrors(form, { last0 })).toEqual({ last0: 'lastNumberInvalid' });
  for (const last0 of ['4', ' ४ ', 'tc-0004']) expect(form.parse({ last0 }).last0.highestUsed).toBe(4);
  await restore(moved.database, zip, Object.values(form.parse({ last0: '4' })));
  expect((await moved.bill()).number).toBe('TC-0005');
});

test('a new phone asks about every series that can have been used since, in the old year and the new', async () => {
  const shop = await TestShop.open({ restartEachApril: true });
  await shop.bill();
  const file = fileOf(await exported(shop.database));
  const { openSeries } = await withBackupImport(
    await newPhone(),
    () => noonOn('2027-04-01'),
    (check) => check(file, unwatched),
  );
  expect(openSeries.map(({ name, highestUsed }) => name + highestUsed)).toEqual([
    'TC-26-1',
    'TC-27-0',
    'TC-CN-0',
    'TC-ES-0',
  ]);
});

test('a second import names the bills that only the first one’s Undo could bring back', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const whole = await exported(shop.database);
  await restore(shop.database, zip);
  expect((await checked(shop.database, zip)).lostForGood).toEqual({
    count: 2,
    newest: ['TC-0004', 'TC-0003'],
  });
  expect((await checked(shop.database, whole)).lostForGood.count).toBe(0);
});

test('damage in the data that an earlier import replaced does not stop the next import', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  await restore(shop.database, zip);
  damageTable(join(folder, sideFiles()[0]), 'bills');
  await restore(shop.database, zip);
  expect((await shop.bill()).number).toBe('TC-0005');
});

test('the language that was chosen on this phone outlasts an import', async () => {
  const { zip } = await shopWithOlderBackup();
  const phone = await newPhone();
  await phone.write((tx) => changeSettings(tx, { language: 'hi' }));
  await restore(phone, zip);
  expect((await phone.read(getSettings)).language).toBe('hi');
});

test('a spare phone that holds the shop from an earlier backup asks for the last number too', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const spare = await newPhone();
  await restore(spare, zip);
  const { openSeries } = await checked(spare, await exported(shop.database));
  expect(openSeries[0]).toMatchObject({ name: 'TC-', highestUsed: 4 });
});

test('after an Undo on a new phone, the owner can answer again', async () => {
  const { zip } = await shopWithOlderBackup();
  const phone = await openDatabase(openNodeDriver(join(folder, 'new')));
  await restore(phone, zip);
  await undoImport(phone, unwatched);
  expect((await checked(phone, zip)).openSeries[0]).toMatchObject({ name: 'TC-', highestUsed: 2 });
});

test('numbers used by the same business, set up again before the import, are not used twice', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const again = Object.assign(new TestShop(await newPhone()), { newId: shop.newId });
  again.businessId = await again.addBusiness({ nextNumber: 7 });
  await again.bill();
  await restore(again.database, zip);
  again.businessId = shop.businessId;
  expect((await again.bill()).number).toBe('TC-0008');
});

test('Undo refuses, and keeps the data, if the kept file has gone', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  await restore(shop.database, zip);
  const before = await dump(shop.database);
  rmSync(join(folder, sideFiles()[0]));
  await expect(undoImport(shop.database, unwatched)).rejects.toMatchObject({ code: 'notFound' });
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
    const error = await restore(shop.database, zip, [], { ...unwatched, progress: step }).catch(
      (error) => error,
    );
    stepsLeft = Infinity;
    if (!error) break;
    expect(error).toMatchObject({ code: 'storageFull' });
    expect([await dump(shop.database), sideFiles()]).toEqual([before, kept]);
  }
  expect(failures).toBeGreaterThan(50);
  expect((await dump(shop.database)).bills).toHaveLength(2);
  await undoImport(shop.database, unwatched);
  expect((await dump(shop.database)).bills).toEqual(before.bills);
});
