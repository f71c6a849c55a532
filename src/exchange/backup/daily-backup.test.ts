import { strFromU8, unzipSync } from 'fflate';
import { countChangesNotBackedUp } from '@/data/backup/changes';
import { changeSettings, getSettings } from '@/data/business/settings';
import type { Folder } from '@/domain/backup/folder';
import { exported, fileOf, newPhone, NOW, restore, undo, unwatched } from '@test/support/backups';
import { TestShop } from '@test/support/shop';
import { findBackups, setBackupFolder, writeDailyBackup } from './daily-backup';

const DAY = 24 * 60 * 60 * 1000;
const PICKED = { place: 'card', name: 'Backups' };

async function shopWithFolder() {
  const files = new Map<string, Buffer>();
  const folder: Folder = {
    listZips: async () => [...files.keys()].map((name) => ({ id: name, name })),
    async add(name, produce) {
      const parts: Buffer[] = [];
      await produce((bytes) => parts.push(Buffer.from(bytes)));
      files.set(name, Buffer.concat(parts));
      return name;
    },
    reading: (id, work) => work(fileOf(files.get(id))),
    remove: async (id) => void files.delete(id),
  };
  const shop = await TestShop.open();
  await shop.write((tx) => setBackupFolder(tx, PICKED));
  const backUp = (day: number, changes: Partial<Folder> = {}, task = unwatched) =>
    writeDailyBackup(
      shop.database,
      { ...folder, ...changes },
      { now: NOW + day * DAY, newId: shop.newId },
      task,
    );
  const days = () => [...files.keys()].map((name) => Number(name.match(/2027-01-(\d\d)/)?.[1]) - 6);
  return { shop, files, folder, backUp, days };
}

test('it keeps the latest backup of each of the last seven days', async () => {
  const { shop, files, backUp, days } = await shopWithFolder();
  for (const day of [0, 1, 2, 4, 5, 8, 9, 10, 10, 10]) await backUp(day);
  await shop.bill();
  await backUp(10);
  expect(days()).toEqual([1, 2, 4, 5, 8, 9, 10]);
  const phone = await newPhone();
  await restore(phone, [...files.values()].at(-1));
  expect(await phone.read((db) => db.driver.query('select number from bills', []))).toEqual([['TC-0001']]);
});

test('a backup after an import does not replace that day’s backup of the data before it', async () => {
  const { shop, files, backUp } = await shopWithFolder();
  const withoutBills = await exported(shop.database);
  await shop.bill();
  await backUp(-0.01);
  const [withBill] = files.keys();
  await restore(shop.database, withoutBills);
  await backUp(0.01);
  await backUp(0.02);
  expect([...files.keys()]).toEqual([withBill, expect.any(String)]);
});

test('a listing that fails does not make it forget its files', async () => {
  const { backUp, days } = await shopWithFolder();
  await backUp(0);
  await backUp(1, { listZips: async () => [] });
  for (let day = 2; day < 8; day++) await backUp(day);
  expect(days()).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test('a clock that is set back does not cost the newest backup', async () => {
  const { backUp, days } = await shopWithFolder();
  for (const day of [11, 12, 13, 14, 15, 16, 17, 0]) await backUp(day);
  expect(days()).toEqual([12, 13, 14, 15, 16, 17, 0]);
});

test('it deletes no file of another installation, whatever its name, and finds those that are backups', async () => {
  const { shop, files, folder, backUp } = await shopWithFolder();
  const theirs = ['paperless-billing-backup-2027-01-06-1200-abcdef.zip', 'renamed.zip'];
  for (const name of theirs) files.set(name, await exported(shop.database));
  files.set('photos.zip', Buffer.from('photos'));
  files.set('Paperless Billing backup 2027-01-01.zip', Buffer.from('damaged'));
  const before = [...files.keys()];
  for (let day = 0; day < 9; day++) await backUp(day);
  expect([...files.keys()].slice(0, 4)).toEqual(before);
  const found = await findBackups(shop.database, folder, unwatched);
  expect(found.slice(0, 7).map(({ own, madeAt }) => own && (madeAt - NOW) / DAY)).toEqual([
    8, 7, 6, 5, 4, 3, 2,
  ]);
  expect(found.slice(7)).toMatchObject([
    ...theirs.map((name) => ({ name, own: false, madeAt: NOW })),
    { name: before[3], own: false, madeAt: null },
  ]);
});

test('copies of its files in a newly picked folder are not its own', async () => {
  const { shop, backUp, days } = await shopWithFolder();
  await backUp(0);
  await shop.write((tx) => setBackupFolder(tx, PICKED));
  await backUp(0);
  expect(days()).toEqual([0]);
  await shop.write((tx) => setBackupFolder(tx, { ...PICKED, place: 'elsewhere' }));
  await backUp(0);
  expect(days()).toEqual([0, 0]);
});

test('a file that reads back wrong is removed, and pushes out no older one', async () => {
  const { shop, files, backUp, days } = await shopWithFolder();
  for (let day = 0; day < 7; day++) await backUp(day);
  await shop.bill();
  const garbled = (bytes: Buffer) => bytes.map((byte, at) => (at === 80 ? byte ^ 0xff : byte));
  for (const read of [garbled, () => [...files.values()][0]]) {
    const reading: Folder['reading'] = (id, work) => work(fileOf(read(files.get(id))));
    await expect(backUp(7, { reading })).rejects.toMatchObject({ code: 'backupDamaged' });
  }
  expect(days()).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(await shop.read(countChangesNotBackedUp)).toBe(1);
});

test('what a killed run left, or what could not be deleted, goes with the next backup', async () => {
  const { backUp, days } = await shopWithFolder();
  await backUp(0);
  await backUp(0, { remove: () => Promise.reject(new Error('Busy')) });
  await new Promise((killed) => void backUp(1, { reading: () => new Promise(() => killed(null)) }));
  expect(days()).toEqual([0, 0, 1]);
  await backUp(2);
  expect(days()).toEqual([0, 2]);
});

test('bills can be saved while it is written, and count as not backed up', async () => {
  const { shop, backUp } = await shopWithFolder();
  await shop.bill();
  let meanwhile = 0;
  await backUp(0, {}, { ...unwatched, progress: async () => void (await shop.bill(), meanwhile++) });
  expect(meanwhile).toBeGreaterThan(5);
  expect(await shop.read(countChangesNotBackedUp)).toBe(meanwhile);
});

test('the folder, the lock and the printer stay with the phone, through an export, an import and Undo', async () => {
  const { shop, files, backUp } = await shopWithFolder();
  await shop.bill();
  const found = { link: 'bluetooth', id: '66:22:B3:01:02:03', name: 'MPT-II' } as const;
  const printer = { ...found, roll: 'roll58', everyBill: true, slow: false } as const;
  await shop.write((tx) => changeSettings(tx, { appLock: true, printer }));
  await backUp(0);
  const [zip] = files.values();
  expect(strFromU8(unzipSync(zip)['tables/settings/00001.json'])).not.toMatch(/Backups|MPT-II/);
  const other = await newPhone();
  await restore(other, zip);
  expect(await other.read(getSettings)).toMatchObject({ appLock: false, backupFolder: null, printer: null });

  await shop.bill();
  const { backupFolder } = await shop.read(getSettings);
  await restore(shop.database, zip);
  expect(await shop.read(getSettings)).toMatchObject({ appLock: true, backupFolder, printer });
  expect(await shop.read(countChangesNotBackedUp)).toBe(0);

  await shop.write((tx) => changeSettings(tx, { appLock: false, backupFolder: null }));
  await undo(shop.database);
  expect(await shop.read(getSettings)).toMatchObject({ appLock: false, backupFolder: null });
  expect(await shop.read(countChangesNotBackedUp)).toBe(1);
});

test('counting what the backup lacks scans no bills', async () => {
  const { shop } = await shopWithFolder();
  await shop.bill();
  const plans = await shop.read(async (db) => {
    const query = jest.spyOn(db.driver, 'query');
    expect(await countChangesNotBackedUp(db)).toBe(2);
    const issued = [...query.mock.calls];
    return Promise.all(issued.map(([sql, params]) => db.driver.query(`EXPLAIN QUERY PLAN ${sql}`, params)));
  });
  expect(plans.flat(2).filter((step) => /bills/.test(String(step)))).toEqual(['SEARCH bills']);
});
