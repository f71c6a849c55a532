// Backups whose checksums are right, but whose rows are not what the manifest lists.
import { strFromU8, strToU8 } from 'fflate';
import { exported, fileOf, rewritten, rezipped, unwatched } from '@test/support/backups';
import { TestShop } from '@test/support/shop';
import { imageName, MANIFEST, writeManifest, type Contents } from './format';
import { openBackup } from './read-backup';

const PICTURE =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=';

let zip: Buffer;
beforeAll(async () => {
  const shop = await TestShop.open({ qrImage: PICTURE });
  await shop.bill();
  zip = await exported(shop.database);
});

const readAll = async (bytes: Uint8Array) =>
  (await openBackup(fileOf(bytes))).readRows(async () => {}, unwatched);

const listingBills = (rows: number) =>
  rezipped(zip, (files) => {
    const { schema, createdAt, tables, images }: Contents = JSON.parse(strFromU8(files[MANIFEST]));
    const relisted = tables.map((table) => (table.name === 'bills' ? { ...table, rows } : table));
    files[MANIFEST] = strToU8(writeManifest({ schema, createdAt, tables: relisted, images }));
  });

test('a table with more or fewer rows than listed is refused', async () => {
  await expect(readAll(listingBills(1))).resolves.toBeUndefined();
  for (const rows of [0, 2]) {
    await expect(readAll(listingBills(rows))).rejects.toMatchObject({ code: 'backupInvalid' });
  }
});

test('a picture that is used twice is refused, since a small file could unfold into a huge one', async () => {
  expect((await openBackup(fileOf(zip))).contents.images).toHaveLength(1);
  const twice = rewritten(zip, 'bills', (rows) =>
    rows.map((row) => ({ ...row, notes: { image: imageName(0) } })),
  );
  await expect(readAll(twice)).rejects.toMatchObject({ code: 'backupInvalid' });
});
