import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { openNodeDriver } from '@test/support/node-driver';
import { seeded } from '@test/support/random';
import { TestShop } from '@test/support/shop';
import { examine } from '@test/support/whole';
import { eachWithFile } from './support';

const KILLS = Number(process.env.KILLS ?? 4);
const path = eachWithFile();

/** Gives the bills that the writer had acknowledged. */
async function writeUntilKilled(afterMs: number): Promise<string[]> {
  const writer = spawn(process.execPath, ['--import', 'tsx', 'test/faults/writer.ts', path()]);
  let [printed, complaint] = ['', ''];
  writer.stdout.on('data', (text) => (printed += text));
  writer.stderr.on('data', (text) => (complaint += text));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), afterMs));
  const [, signal] = await once(writer, 'close');
  if (signal !== 'SIGKILL') throw new Error(`The writer stopped by itself: ${complaint}`);
  return printed.split('\n').slice(0, -1);
}

/** A copy, so that it is the next writer that has to recover the log. */
async function examineCopy() {
  const copy = `${dirname(path())}-copy`;
  cpSync(dirname(path()), copy, { recursive: true });
  return examine(`${copy}/shop`).finally(() => rmSync(copy, { recursive: true }));
}

test(
  `a writer killed ${KILLS} times loses no acknowledged bill and skips no number`,
  async () => {
    await (await TestShop.open({}, openNodeDriver(path()))).database.close();
    const random = seeded(Number(process.env.SEED ?? 1));
    const acknowledged: string[] = [];
    for (let kill = 1; kill <= KILLS; kill++) {
      acknowledged.push(...(await writeUntilKilled(random.between(0, 150))));
      const { ids, faults } = await examineCopy();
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
