// What release 1.0.0 left on a phone besides its books.
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { rebuild } from '@/data/backup/repair';
import { getSettings } from '@/data/business/settings';
import { openDatabase } from '@/data/db/database';
import { eachWithFile } from '@test/faults/support';
import { dump, exported, newPhone, NOW, restore, undo, unwatched } from '@test/support/backups';
import { damageTable } from '@test/support/damage';
import { openNodeDriver } from '@test/support/node-driver';

const path = eachWithFile();

function stored(to: string, script: string) {
  copyFileSync(join(__dirname, '1', 'shop.db'), to);
  new Sqlite(to).exec(script).close();
}

const lastImport = (replacedData: boolean) =>
  `update settings set lastImport = '${JSON.stringify({ at: 5, keptIn: 'kept-b', replacedData, lastEntry: 3 })}'`;

test('the data that its last import replaced outlasts another import, and can be brought back', async () => {
  stored(path(), lastImport(true));
  stored(`${path()}-kept-b`, `update products set name = 'Before the import'`);
  const database = await openDatabase(openNodeDriver(path()));
  expect((await database.read(getSettings)).keptCopies).toEqual([
    { file: 'kept-b', at: 5, by: 'import', lastChange: null },
  ]);
  await restore(database, await exported(database));
  await undo(database, 1);
  const names = await database.read(({ driver }) => driver.query('select distinct name from products', []));
  expect(names).toEqual([['Before the import']]);
});

test('an import on a new phone replaced nothing', async () => {
  stored(path(), lastImport(false));
  expect(await (await openDatabase(openNodeDriver(path()))).read(getSettings)).toMatchObject({
    lastImport: { at: 5, replacedData: false },
    keptCopies: [],
  });
});

test('pictures and printed details that no document uses are gone after the update', async () => {
  stored(`${path()}-clean`, '');
  stored(
    path(),
    `insert into images select 'unused', id, 'data:' from companies limit 1;
     create temp table unused as select * from sellers limit 1;
     update unused set version = 0, logoImageId = 'unused';
     insert into sellers select * from unused`,
  );
  const opened = async (file: string) => dump(await openDatabase(openNodeDriver(file)));
  expect(await opened(path())).toEqual(await opened(`${path()}-clean`));
});

test('damage that stopped the update is repaired, if it spared the books', async () => {
  stored(path(), '');
  for (const table of ['drafts', 'receivables']) damageTable(path(), table);
  expect(await rebuild(openNodeDriver(path()), await newPhone(), NOW, unwatched)).toEqual([
    'drafts',
    'balances',
  ]);
});

test.each([
  ['Gms', 'kg', 1],
  ['litre', 'ml', 1_000_000],
  ['KG', 'kg', null],
  ['ml', 'kg', null],
])(
  'a line in %s, of a product kept in %s, says how much of the product it is',
  async (sold, kept, packMilli) => {
    stored(path(), `update bill_lines set unit = '${sold}'; update products set unit = '${kept}'`);
    const database = await openDatabase(openNodeDriver(path()));
    const packs = 'select distinct packMilli from bill_lines where productId is not null';
    expect(await database.read(({ driver }) => driver.query(packs, []))).toEqual([[packMilli]]);
  },
);
