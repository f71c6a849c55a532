// Starts up on a database of an earlier format, as the app does. It kills itself at the given call on its driver.
import type { Driver } from '@/data/db/driver';
import { migrate, snapshotBeforeMigrating } from '@/data/db/migrate';
import { openNodeDriver } from '@test/support/node-driver';
import { statementByStatement } from './support';

async function start(path: string, fatalCall: number) {
  const real = openNodeDriver(path);
  // So that the unfinished transaction reaches the file, as a large one would.
  await real.execute('PRAGMA cache_size = 1');
  let calls = 0;
  const driver: Driver = statementByStatement({
    ...real,
    execute: async (script) =>
      void (calls++ === fatalCall ? process.kill(process.pid, 'SIGKILL') : await real.execute(script)),
  });
  await snapshotBeforeMigrating(driver);
  await migrate(driver);
}

void start(process.argv[2], Number(process.argv[3]));
