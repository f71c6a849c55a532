import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { setBackupFolder } from '@/data/backup/backup-folder';
import { countChangesNotBackedUp } from '@/data/backup/changes';
import { changeSettings, getSettings } from '@/data/business/settings';
import type { Folder } from '@/domain/backup/folder';
import { dump, exported, fileOf, newPhone, NOW, restore, undo, unwatched } from '@test/support/backups';
import { TestShop } from '@test/support/shop';
import { writeDailyBackup } from './daily-backup';
import { findBackups } from './find-backups';
import { inspectFolder, isBackupDue, type Standing } from './folder-standing';
import { openWatched } from './watched-folder';

const DAY = 24 * 60 * 60 * 1000;
const PICKED = { place: 'card', name: 'Backups' };

async function shopWithFolder() {
  const files = new Map<string, Buffer>();
  const folder: Folder = {
    has: async (id) => files.has(id),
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
  const standing = () => inspectFolder(shop.database, folder);
  return { shop, files, folder, backUp, days, standing };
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
  const found = await findBackups(shop.database, folder, NOW + 9 * DAY, unwatched);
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

test('counting what the backup lacks reads no bills', async () => {
  const { shop } = await shopWithFolder();
  await shop.bill();
  const plans = await shop.read(async (db) => {
    const query = jest.spyOn(db.driver, 'query');
    expect(await countChangesNotBackedUp(db)).toBe(2);
    const issued = [...query.mock.calls];
    return Promise.all(issued.map(([sql, params]) => db.driver.query(`EXPLAIN QUERY PLAN ${sql}`, params)));
  });
  expect(plans.flat(2).filter((step) => /bills/.test(String(step)))).toEqual([]);
});

test('a file is current by the last change that it holds, not by how many it has', async () => {
  const { shop, backUp, standing } = await shopWithFolder();
  const early = await exported(shop.database);
  expect(await standing()).toBe('wrong');
  await backUp(0);
  expect(await standing()).toBe('current');
  await shop.addProduct({ name: 'Tea' });
  expect(await standing()).toBe('behind');
  await backUp(0);
  await restore(shop.database, early);
  await shop.addProduct({ name: 'Coffee' });
  expect(await standing()).toBe('wrong');
  expect(await shop.read(countChangesNotBackedUp)).toBe(1);
});

test('a mistaken restore, undone the next day, gives a fresh backup and costs no good file', async () => {
  const { shop, files, backUp, standing } = await shopWithFolder();
  const old = await exported(shop.database);
  for (let day = 0; day < 7; day++) await shop.bill().then(() => backUp(day));
  const good = [...files.keys()];
  await restore(shop.database, old);
  expect(await standing()).toBe('wrong');
  await backUp(6);
  expect([...files.keys()]).toEqual([...good, expect.any(String)]);
  await backUp(7);
  await undo(shop.database);
  expect(await standing()).toBe('wrong');
  await backUp(7);
  expect(await standing()).toBe('current');
  expect([...files.keys()].slice(0, 6)).toEqual(good.slice(1));
});

test('the files that format 1 recorded are renewed at once, and go in their turn', async () => {
  const { shop, backUp, days, standing } = await shopWithFolder();
  for (const day of [0, 1]) await backUp(day);
  const { backupFolder } = await shop.read(getSettings);
  const written = backupFolder.written.map(({ id, at }) => ({ id, at }));
  await shop.write((tx) => changeSettings(tx, { backupFolder: { ...backupFolder, written } }));
  expect(await standing()).toBe('wrong');
  expect(await shop.read(countChangesNotBackedUp)).toBe(0);
  for (let day = 1; day < 8; day++) await backUp(day);
  expect(days()).toEqual([1, 1, 2, 3, 4, 5, 6, 7]);
});

test('a file that is gone counts as no backup, and counts again if it was only out of sight', async () => {
  const { shop, files, folder, backUp, standing } = await shopWithFolder();
  const told = async () => [
    (await shop.read(getSettings)).lastBackupAt,
    await shop.read(countChangesNotBackedUp),
  ];
  await backUp(0);
  await shop.bill();
  await backUp(1);
  for (const unseen of [null, { ...folder, has: async () => false }]) {
    expect(await inspectFolder(shop.database, unseen)).toBe('wrong');
    expect(await told()).toEqual([null, 2]);
    expect(await standing()).toBe('current');
    expect(await told()).toEqual([NOW + DAY, 0]);
  }
  files.delete([...files.keys()][1]);
  expect(await standing()).toBe('wrong');
  expect(await told()).toEqual([NOW, 1]);
});

test.each([
  ['behind', 1, 3, ['idle', 'leaving']],
  ['current', 1, 3, []],
  ['wrong', 1, 3, ['opening', 'idle', 'leaving']],
  ['behind', 60, 3, []],
  ['behind', 60, 30, ['idle']],
  ['current', 1, 24 * 60, ['opening', 'idle']],
  ['current', 1, -4 * 365 * 24 * 60, ['opening', 'idle']],
])('a file that is %s, took %d s and is %d minutes old is renewed on %j', (standing, took, age, expected) => {
  const newest = { id: 'file', at: NOW - age * 60_000, tookMs: took * 1000 };
  const occasions = ['opening', 'idle', 'leaving'] as const;
  expect(occasions.filter((each) => isBackupDue(standing as Standing, newest, each, NOW))).toEqual(expected);
});

test('a backup from a clock years ahead is listed where it belongs, on this phone and on a new one', async () => {
  const { shop, folder, backUp } = await shopWithFolder();
  for (const day of [0, 1500, 1]) await shop.bill().then(() => backUp(day));
  for (const phone of [shop.database, await newPhone()]) {
    const found = await findBackups(phone, folder, NOW + DAY, unwatched);
    expect(found.map(({ madeAt, postdated }) => [(madeAt - NOW) / DAY, postdated])).toEqual([
      [1, false],
      [1500, true],
      [0, false],
    ]);
  }
});

test('whatever happens, once the app has opened and reminds of nothing, the newest file equals the books', async () => {
  const steps = fc.constantFrom('bill', 'product', 'idle', 'restore', 'undo', 'clean', 'tomorrow', 'clock');
  const books = (database) => dump(database, ['settings', 'series', 'drafts']);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(steps, fc.nat(9)), { minLength: 10, maxLength: 14 }),
      async (story) => {
        const { shop, files, folder, backUp, standing } = await shopWithFolder();
        let day = 0;
        for (const [step, pick] of story) {
          const { keptCopies } = await shop.read(getSettings);
          const picked = [...files.keys()][pick % files.size];
          if (step === 'bill') await shop.bill();
          if (step === 'product') await shop.addProduct({ name: shop.newId() });
          if (step === 'restore' && picked) await restore(shop.database, files.get(picked));
          if (step === 'undo' && keptCopies.length > 0) await undo(shop.database);
          if (step === 'clean') files.delete(picked);
          day = step === 'clock' ? [0, 1500, -400][pick % 3] : day + (step === 'tomorrow' ? 1 : 0.001);

          const newest = (await shop.read(getSettings)).backupFolder.written.at(-1);
          const occasion = step === 'idle' ? 'idle' : 'opening';
          if (isBackupDue(await standing(), newest, occasion, NOW + day * DAY)) await backUp(day);
          if ((await shop.read(countChangesNotBackedUp)) > 0) continue;
          const [listed] = await findBackups(shop.database, folder, NOW + day * DAY, unwatched);
          const phone = await newPhone();
          await restore(phone, files.get(listed.id));
          expect(await books(phone)).toEqual(await books(shop.database));
        }
      },
    ),
    { numRuns: 8 },
  );
});

describe.each(['listZips', 'add', 'reading'] as const)('a folder that hangs at %s', (request) => {
  async function hanging(signal?: AbortSignal) {
    const { shop, folder, backUp, days } = await shopWithFolder();
    await backUp(0);
    let [onAsked, answer] = [() => {}, () => {}];
    const asked = new Promise<void>((resolve) => (onAsked = resolve));
    const answered = new Promise<void>((resolve) => (answer = resolve));
    const slow = async (...args) => (onAsked(), await answered, folder[request](...args));
    const run = backUp(1, await openWatched(async () => ({ ...folder, [request]: slow }), signal));
    const ended = Promise.allSettled([run]);
    await asked;
    return { shop, days, ended, answer };
  }
  afterEach(() => jest.useRealTimers());

  test('lets go when stopped, and its late answer changes nothing', async () => {
    const stop = new AbortController();
    const { shop, days, ended, answer } = await hanging(stop.signal);
    stop.abort();
    await ended;
    await shop.write((tx) => changeSettings(tx, { backupFolder: null }));
    answer();
    await new Promise(setImmediate);
    await exported(shop.database);
    await new Promise(setImmediate);
    expect((await shop.read(getSettings)).backupFolder).toBeNull();
    // Only the listing comes after the file has been read back.
    expect(days()).toEqual(request === 'listZips' ? [0, 1] : [0]);
  });

  test('is given up after some minutes', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    const { ended } = await hanging();
    await jest.advanceTimersByTimeAsync(3 * 60_000);
    expect(await ended).toMatchObject([
      request === 'listZips' ? { status: 'fulfilled' } : { reason: { code: 'folderSilent' } },
    ]);
  });
});
