import { getSetup } from '@/data/business/businesses';
import { openNodeDriver } from '@test/support/node-driver';
import { TestShop } from '@test/support/shop';
import { openDatabase } from './database';
import { migrate } from './migrate';
import shipped from './migrations.json';

test('a read never sees half a write', async () => {
  const shop = await TestShop.open();
  const failing = shop.write(async (tx) => {
    await tx.driver.execute("update companies set name = 'Half'");
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('stopped');
  });
  const reading = shop.read(getSetup);
  await expect(failing).rejects.toThrow('stopped');
  expect((await reading).business.name).toBe('Tea Corner');
});

test('a read that is replaced while it waits never runs', async () => {
  const { database } = await TestShop.open();
  const typing = new AbortController();
  const search = jest.fn();
  const waiting = database.read(search, typing.signal);
  typing.abort();
  await expect(waiting).rejects.toThrow('dropped');
  expect(search).not.toHaveBeenCalled();
});

test('a newer database is refused and left as it is', async () => {
  const driver = openNodeDriver();
  await driver.execute('create table future (x); PRAGMA user_version = 999');
  await expect(openDatabase(driver)).rejects.toMatchObject({ code: 'databaseNewer' });
  expect(await driver.query('select name from sqlite_master', [])).toEqual([['future']]);
});

test('a migration that rebuilds a table keeps its children', async () => {
  const driver = openNodeDriver();
  await (await TestShop.open({}, driver)).addProduct();
  const [[create]] = await driver.query("select sql from sqlite_master where name = 'companies'", []);
  const rebuild = [
    'create table copy as select * from companies;',
    'drop table companies;',
    `${create};`,
    'insert into companies select * from copy;',
  ];
  await migrate(driver, [...shipped, rebuild]);
  expect(await driver.query('select count(*) from products', [])).toEqual([[1]]);
  expect(await driver.query('PRAGMA foreign_keys', [])).toEqual([[1]]);
});

test('a migration that would leave orphans changes nothing', async () => {
  const driver = openNodeDriver();
  await TestShop.open({}, driver);
  await expect(migrate(driver, [...shipped, ['delete from companies;']])).rejects.toThrow('orphans');
  expect(await driver.query('select count(*) from companies', [])).toEqual([[1]]);
  expect(await driver.query('PRAGMA user_version', [])).toEqual([[shipped.length]]);
});
