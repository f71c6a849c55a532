import { start } from './run.mjs';

/**
 * @typedef {import('./checks.mjs').Check} Check
 * @typedef {{ name: string, outcome: 'passed' | 'FAILED' | 'not run', seconds: number, output: string }} Result
 */

/**
 * Lends cores in the order of asking.
 * @param {number} free
 */
function corePool(free) {
  /** @type {{ count: number, begin: (value?: unknown) => void }[]} */
  const waiting = [];
  function lend() {
    for (let next = waiting[0]; next && next.count <= free; next = waiting[0]) {
      waiting.shift();
      free -= next.count;
      next.begin();
    }
  }
  /** @type {<T>(count: number, work: () => Promise<T>) => Promise<T>} */
  return async (count, work) => {
    if (count === 0) return work();
    await new Promise((begin) => {
      waiting.push({ count, begin });
      lend();
    });
    return work().finally(() => {
      free += count;
      lend();
    });
  };
}

/**
 * Runs the checks on that many cores. A check must come after those that it needs.
 *
 * @param {[name: string, Check][]} checks
 * @param {object} options
 * @param {number} options.cores
 * @param {string} [options.shown] A check whose output is shown as it comes. That of the others is kept.
 * @param {(name: string) => void} options.onStart
 * @param {(result: Result) => void} options.onEnd
 * @returns {Promise<Result[]>}
 */
export function runSideBySide(checks, { cores, shown, onStart, onEnd }) {
  const withCores = corePool(cores);
  /** @type {Map<string, Promise<Result>>} */
  const results = new Map();

  /** @type {(name: string, check: Check) => Promise<Result>} */
  async function runCheck(name, { commands, env, needs = [], cores: share }) {
    for (const need of needs) {
      if ((await results.get(need))?.outcome !== 'passed')
        return { name, outcome: 'not run', seconds: 0, output: `It needs "${need}" to pass.\n` };
    }
    let began = 0;
    const runs = await Promise.all(
      commands.map((command) =>
        withCores(share === 'all' ? cores : share === 'spare' ? 0 : 1, () => {
          if (!began) {
            began = Date.now();
            onStart(name);
          }
          return start(command, { env, shown: name === shown, lowPriority: share === 'spare' });
        }),
      ),
    );
    return {
      name,
      outcome: runs.every(({ passed }) => passed) ? 'passed' : 'FAILED',
      seconds: Math.round((Date.now() - began) / 1000),
      output: runs.map(({ output }) => output).join(''),
    };
  }

  for (const [name, check] of checks) {
    results.set(
      name,
      runCheck(name, check).then((result) => {
        onEnd(result);
        return result;
      }),
    );
  }
  return Promise.all(results.values());
}
