// The real migration, on a shop that release 1.0.0 wrote.
import { spawnSync } from 'node:child_process';
import { migrate, snapshotBeforeMigrating, versionOf } from '@/data/db/migrate';
import migrations from '@/data/db/migrations.json';
import { dump } from '@test/support/backups';
import { fillAsFormat1 } from '@test/support/format-1';
import { openNodeDriver } from '@test/support/node-driver';
import { seeded } from '@test/support/random';
import { eachWithFile, failable, FAULTS, statementByStatement } from './support';

const KILLS = Number(process.env.KILLS ?? 3);
const STATEMENTS = migrations.slice(1).flat().length;
const path = eachWithFile();

async function stateOf(driver) {
  const schema = await driver.query('select sql from sqlite_master order by name', []);
  const rows = await dump({ read: (work) => work({ driver }) }, ['changes']);
  return JSON.stringify([await versionOf(driver), schema, rows]);
}

async function oldShop(file?: string) {
  const driver = openNodeDriver(file);
  await fillAsFormat1(driver, 'mixed-a');
  return driver;
}

async function startUp(driver) {
  await snapshotBeforeMigrating(driver);
  await migrate(driver);
}

let whollyOld, whollyNew;
beforeAll(async () => {
  const driver = await oldShop();
  whollyOld = await stateOf(driver);
  await migrate(driver);
  whollyNew = await stateOf(driver);
});

test.each(FAULTS)(
  'with a fault (%s) at each statement, it changes nothing until it is whole',
  async (fault) => {
    const real = await oldShop();
    const { driver, failInTurn } = failable(real);
    const failures = await failInTurn(
      fault,
      () => startUp(statementByStatement(driver)),
      async () => {
        // A failed start closes its connection, which ends any transaction.
        if (real.store.database.inTransaction) await real.execute('ROLLBACK');
        expect([whollyOld, whollyNew]).toContain(await stateOf(real));
      },
    );
    expect(failures).toBeGreaterThan(STATEMENTS);
    expect(await stateOf(real)).toBe(whollyNew);
    expect(await stateOf(await real.openSide('before-update'))).toBe(whollyOld);
  },
);

test(
  `killed ${KILLS} times on the way, it leaves the old data whole, and then succeeds`,
  async () => {
    await (await oldShop(path())).close();
    const random = seeded(Number(process.env.SEED ?? 1));
    for (let kill = 0; kill < KILLS; kill++) {
      const at = String(random.between(0, STATEMENTS + 2));
      const { signal } = spawnSync(process.execPath, [
        '--import',
        'tsx',
        'test/faults/migrator.ts',
        path(),
        at,
      ]);
      const driver = openNodeDriver(path());
      expect([at, signal, await stateOf(driver)]).toEqual([at, 'SIGKILL', whollyOld]);
      await driver.close();
    }
    const driver = openNodeDriver(path());
    await startUp(driver);
    expect(await stateOf(driver)).toBe(whollyNew);
    await driver.close();
  },
  KILLS * 30_000,
);
