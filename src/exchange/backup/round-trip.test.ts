import fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { loadTables } from '@/data/backup/tables';
import { getSettings } from '@/data/business/settings';
import { keepDraft } from '@/data/sales/drafts';
import { dump, exported, newPhone, NOW, restore, unwatched } from '@test/support/backups';
import { aLine, AWKWARD_NAMES } from '@test/support/bills';
import { openNodeDriver } from '@test/support/node-driver';
import { TestShop } from '@test/support/shop';
import { liveShopDays } from '@test/support/shop-days';

const PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const ABOUT_THE_PHONE = ['lastBackupAt', 'changesBackedUp', 'lastImport', 'question'];

async function expectRestored(shop: TestShop, zip: Uint8Array) {
  const phone = await newPhone();
  await restore(phone, zip);
  expect(await dump(phone, ABOUT_THE_PHONE)).toEqual(await dump(shop.database, ABOUT_THE_PHONE));
  return phone;
}

const anyText = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }).map((text) => `a${text}`),
  fc.constantFrom(...AWKWARD_NAMES, '007', '1e5', 'null', '{"image":"images/00001.png"}', 'a\0b\\u0000', PNG),
);
const anyPicture = fc.oneof(
  fc.constantFrom(null, PNG, PNG.slice(0, -5), 'data:image/png;base64,QR==', 'data:image/png;base64,'),
  fc.uint8Array().map((bytes) => `data:image/png;base64,${Buffer.from(bytes).toString('base64')}`),
);

test('export then import returns any generated shop exactly', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 1e6 }),
      fc.nat(80),
      fc.array(fc.tuple(anyText, anyPicture), { maxLength: 3 }),
      async (seed, steps, others) => {
        const { shop } = await liveShopDays(seed, steps);
        for (const [at, [text, qrImage]] of others.entries()) {
          shop.businessId = await shop.addBusiness({
            name: text,
            footer: text,
            billPrefix: `X${at}`,
            qrImage,
          });
          await shop.addProduct({ name: text });
          await shop.bill({ notes: text, lines: [aLine({ name: text })] });
          const draft = await shop.draft({ notes: text });
          await shop.write((tx) => keepDraft(tx, shop.businessId, draft, { parked: true, now: shop.now }));
        }
        await expectRestored(shop, await exported(shop.database));
      },
    ),
    { numRuns: 30 },
  ));

test('every table in the database is in the backup, with every column', async () => {
  const shop = await TestShop.open();
  const { tables } = JSON.parse(strFromU8(unzipSync(await exported(shop.database))['manifest.json']));
  const inDatabase = await shop.read((db) =>
    db.driver.query(
      `select t.name || '.' || c.name from sqlite_master t, pragma_table_info(t.name) c where t.type = 'table'`,
      [],
    ),
  );
  const inBackup = tables.flatMap(({ name, columns }) => columns.map((column) => `${name}.${column}`));
  expect(inBackup.sort()).toEqual(inDatabase.flat().sort());
});

test('a long table is split into chunks, and a picture is a PNG file', async () => {
  const shop = await TestShop.open({ qrImage: PNG });
  for (let count = 0; count < 5; count++) await shop.bill({ lines: Array(500).fill(aLine()) });
  const zip = await exported(shop.database);
  const files = unzipSync(zip);
  expect(Object.keys(files)).toContain('tables/bill_lines/00002.json');
  expect(Buffer.from(files['images/00001.png']).toString('base64')).toBe(PNG.split(',')[1]);
  const phone = await expectRestored(shop, zip);
  expect((await phone.read(getSettings)).lastBackupAt).toBe(NOW);
});

test('a bill saved during an export is wholly left out of it', async () => {
  const shop = await TestShop.open();
  await shop.bill();
  const before = await dump(shop.database, ABOUT_THE_PHONE);
  const zip = await exported(shop.database, { ...unwatched, progress: async () => void (await shop.bill()) });
  const phone = await newPhone();
  await restore(phone, zip);
  expect(await dump(phone, ABOUT_THE_PHONE)).toEqual(before);
});

test.each([
  ['a folder', (name) => `Paperless Billing backup/${name}`, 6],
  ['nested folders, uncompressed', (name) => `Downloads/दुकान (1)/${name}`, 0],
  ['a folder by an old Windows program', (name) => `backup/${name}`.replaceAll('/', '\\'), 9],
] as const)('a backup unzipped and zipped again in %s still imports', async (_, rename, level) => {
  const shop = await TestShop.open({ qrImage: PNG });
  await shop.bill();
  const files = Object.entries(unzipSync(await exported(shop.database))).reverse();
  const litter = {
    '__MACOSX/backup/._manifest.json': Uint8Array.of(0, 5),
    '.DS_Store': Uint8Array.of(1),
    empty: {},
  };
  const moved = Object.fromEntries(files.map(([name, bytes]) => [rename(name), bytes]));
  await expectRestored(shop, zipSync({ ...litter, ...moved }, { level }));
});

test('rows saved under an older schema go through the later migrations', async () => {
  const driver = openNodeDriver();
  const migrations = [
    ['create table notes (rupees integer);'],
    ['alter table notes rename rupees to paise;', 'update notes set paise = paise * 100;'],
  ];
  const saved = { schema: 1, tables: [{ name: 'notes', columns: ['rupees'] }] };
  await loadTables(driver, saved, (add) => add('notes', [[15]]), migrations);
  expect(await driver.query('select paise from notes', [])).toEqual([[1500]]);
});
