import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { openDatabase, type Database } from '@/data/db/database';
import { dump, exported, undo } from '@test/support/backups';
import { openNodeDriver } from '@test/support/node-driver';
import { seeded } from '@test/support/random';
import { TestShop } from '@test/support/shop';
import { examine } from '@test/support/whole';
import { eachWithFile } from './support';

const KILLS = Number(process.env.KILLS ?? 4);
const path = eachWithFile();

/** Gives the lines that the script had printed, each of which acknowledges a write. */
async function runUntilKilled(script: string, afterMs: number): Promise<string[]> {
  const writer = spawn(process.execPath, ['--import', 'tsx', `test/faults/${script}.ts`, path()]);
  let [printed, complaint] = ['', ''];
  writer.stdout.on('data', (text) => (printed += text));
  writer.stderr.on('data', (text) => (complaint += text));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), afterMs));
  const [, signal] = await once(writer, 'close');
  if (signal !== 'SIGKILL') throw new Error(`The writer stopped by itself: ${complaint}`);
  return printed.split('\n').slice(0, -1);
}

/** A copy, so that it is the next writer that has to recover the log. */
async function inCopy<T>(work: (path: string) => Promise<T>): Promise<T> {
  const copy = `${dirname(path())}-copy`;
  cpSync(dirname(path()), copy, { recursive: true });
  return work(`${copy}/shop`).finally(() => rmSync(copy, { recursive: true }));
}

test(
  `a writer killed ${KILLS} times loses no acknowledged bill and skips no number`,
  async () => {
    await (await TestShop.open({}, openNodeDriver(path()))).database.close();
    const random = seeded(Number(process.env.SEED ?? 1));
    const acknowledged: string[] = [];
    for (let kill = 1; kill <= KILLS; kill++) {
      acknowledged.push(...(await runUntilKilled('writer', random.between(0, 150))));
      const { ids, faults } = await inCopy(examine);
      const stored = new Set(ids);
      expect({ kill, faults, lost: acknowledged.filter((id) => !stored.has(id)) }).toEqual({
        kill,
        faults: [],
        lost: [],
      });
    }
    expect(acknowledged.length).toBeGreaterThanOrEqual(KILLS);
    if (process.env.KILLS)
      process.stdout.write(`${KILLS} kills, ${acknowledged.length} bills acknowledged\n`);
  },
  KILLS * 30_000,
);

test(
  `a restore and its Undo, killed ${KILLS} times, leave one set of books whole and the newer one within reach`,
  async () => {
    const booksOf = (database: Database) => dump(database, ['settings', 'series']);
    const shop = await TestShop.open({}, openNodeDriver(path()));
    await shop.bill();
    const older = await booksOf(shop.database);
    writeFileSync(`${path()}.zip`, await exported(shop.database));
    for (let count = 0; count < 30; count++) await shop.bill();
    const newer = await booksOf(shop.database);
    await shop.database.close();

    const random = seeded(Number(process.env.SEED ?? 1));
    for (let kill = 1; kill <= KILLS; kill++) {
      await runUntilKilled('restorer', random.between(0, 300));
      await inCopy(async (copy) => {
        const database = await openDatabase(openNodeDriver(copy));
        const found = await booksOf(database);
        if (found.bills.length === 1) {
          expect([kill, found]).toEqual([kill, older]);
          await undo(database);
        }
        expect([kill, await booksOf(database)]).toEqual([kill, newer]);
        await database.close();
        expect([kill, (await examine(copy)).faults]).toEqual([kill, []]);
      });
    }
  },
  KILLS * 30_000,
);
