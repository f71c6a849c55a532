import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Driver } from '@/data/db/driver';

/** Gives each test of the file a database path of its own. */
export function eachWithFile(): () => string {
  let folder: string;
  beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'faults-'))));
  afterEach(() => rmSync(folder, { recursive: true }));
  return () => join(folder, 'shop');
}

/** `once` is a passing fault. After a `lasting` one everything fails, the ROLLBACK and the tidying up too. */
export const FAULTS = ['once', 'lasting'] as const;

/** A driver that can be told at which call to fail. Calls on its side files count too. */
export function failable(real: Driver) {
  let fails = () => false;
  const guarded =
    (call) =>
    async (...args) => {
      if (fails()) throw new Error('injected fault');
      return call(...args);
    };
  const wrap = (driver: Driver): Driver => ({
    ...driver,
    query: guarded(driver.query),
    execute: guarded(driver.execute),
    copyTo: guarded(driver.copyTo),
    deleteSide: guarded(driver.deleteSide),
    openSide: guarded(async (name) => wrap(await driver.openSide(name))),
  });

  /** Fails the first call of `work`, then the second, and so on until it succeeds. Gives how often it failed. */
  async function failInTurn(fault: (typeof FAULTS)[number], work, afterFailure): Promise<number> {
    for (let at = 0; ; at++) {
      let calls = 0;
      fails = () => (fault === 'once' ? calls++ === at : calls++ >= at);
      const [outcome] = await Promise.allSettled([work()]);
      fails = () => false;
      if (outcome.status === 'fulfilled') return at;
      expect(String(outcome.reason)).toContain('injected fault');
      await afterFailure();
    }
  }
  return { driver: wrap(real), failInTurn };
}

/** A migration is one script with a statement on each line. This runs them singly, so a fault can come between any two. */
export function statementByStatement(driver: Driver): Driver {
  const statementsOf = (script: string) => script.split(/(?<=;)\n/);
  return {
    ...driver,
    async execute(script) {
      for (const statement of statementsOf(script)) await driver.execute(statement);
    },
  };
}
