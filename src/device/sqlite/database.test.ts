import { phone } from '@test/fakes/phone';
import { openDriver } from './database';
import { CACHED_STATEMENTS } from './sqlite-driver';

const open = () => openDriver({ onWaiting() {} });
const INSERT = 'insert into notes values (?, ?)';

async function openWithTable() {
  const driver = await open();
  await driver.execute('create table notes (id integer primary key, body text)');
  return driver;
}

test('opens with a write-ahead log, full syncing and foreign keys', async () => {
  const driver = await open();
  expect(await driver.query('pragma journal_mode', [])).toEqual([['wal']]);
  expect(await driver.query('pragma synchronous', [])).toEqual([[2]]);
  expect(await driver.query('pragma foreign_keys', [])).toEqual([[1]]);
});

test('values come back unchanged after reopening', async () => {
  const rows = [
    [-Number.MAX_SAFE_INTEGER, ''],
    [0, null],
    [2 ** 31, 'मसाला चाय 🍵'],
    [Number.MAX_SAFE_INTEGER, `<b>&'%_`],
  ];
  const driver = await openWithTable();
  for (const row of rows) expect(await driver.query(INSERT, row)).toEqual([]);
  await driver.close();
  expect(await (await open()).query('select * from notes order by id', [])).toEqual(rows);
});

test('keeps columns that share a name, and runs a returning write once', async () => {
  const driver = await openWithTable();
  expect(await driver.query(`${INSERT} returning id, id, body`, [null, 'a'])).toEqual([[1, 1, 'a']]);
  expect(await driver.query('select count(*) from notes', [])).toEqual([[1]]);
});

test('a failure gives its own error, leaks nothing, and the same SQL works again', async () => {
  const driver = await openWithTable();
  await driver.query(INSERT, [1, 'a']);
  await expect(driver.query(INSERT, [1, 'b'])).rejects.toThrow('UNIQUE constraint failed');
  expect(phone.openStatements).toBe(0);
  await driver.query(INSERT, [2, 'b']);
  expect(await driver.query('select body from notes', [])).toEqual([['a'], ['b']]);
});

test('the same SQL can run twice at once', async () => {
  const driver = await open();
  const pair = (n: number) => driver.query('values (?), (?)', [n, n + 1]);
  await pair(0);
  expect(await Promise.all([pair(1), pair(5)])).toEqual([
    [[1], [2]],
    [[5], [6]],
  ]);
  expect(phone.openStatements).toBe(1);
});

test('keeps a bounded number of statements and finalizes them on closing', async () => {
  const driver = await open();
  for (let n = 0; n < CACHED_STATEMENTS * 2; n++) await driver.query(`select ${n}`, []);
  expect(phone.openStatements).toBe(CACHED_STATEMENTS);
  await driver.close();
  expect(phone.openStatements).toBe(0);
});

test.each(['locked', 'corrupt'] as const)('a %s database is reported and left as it was', async (fault) => {
  const driver = await openWithTable();
  await driver.query(INSERT, [1, 'kept']);
  await driver.close();
  phone.databaseFault = fault;
  await expect(open()).rejects.toMatchObject({ code: 'databaseUnavailable' });
  phone.databaseFault = null;
  expect(await (await open()).query('select body from notes', [])).toEqual([['kept']]);
});

test('a connection outlives another to the same file', async () => {
  const [first, second] = [await openWithTable(), await open()];
  await first.close();
  await second.query(INSERT, [1, 'kept']);
  expect(await second.query('select body from notes', [])).toEqual([['kept']]);
});
