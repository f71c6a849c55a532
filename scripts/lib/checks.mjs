import { builtUnderPath } from './folders.mjs';

/**
 * @typedef {object} Check
 * @property {string[]} commands Each may run beside the others. The check passes if they all do.
 * @property {Record<string, string>} [env]
 * @property {string[]} [needs] Checks that have to pass first.
 * @property {'all' | 'spare'} [cores] One, unless it takes them all or only what the others leave idle.
 */

const buildWeb = 'node scripts/build.mjs web-if-changed';

/**
 * Every check, in the order of starting: the longest first, so that the cores finish together.
 *
 * @param {number} share How many workers each check in WITH_WORKERS may have.
 * @returns {Record<string, Check>}
 */
export function allChecks(share) {
  const workers = `--maxWorkers ${share}`;
  const metro = { METRO_WORKERS: String(share) };
  return {
    android: { commands: [`jest --selectProjects android ${workers}`] },
    ios: { commands: [`node scripts/test-ios.mjs ${workers}`] },
    web: { commands: [buildWeb], env: metro },
    'web-path': { commands: [buildWeb], env: { ...metro, ...builtUnderPath } },
    node: { commands: [`jest --selectProjects node ${workers}`] },
    lint: {
      commands: ['eslint --max-warnings 0 --cache --cache-strategy content --cache-location .cache/eslint .'],
    },
    types: { commands: ['tsc'] },
    format: { commands: ['prettier --check --cache --cache-strategy content .'] },
    imports: { commands: ['depcruise src'] },
    unused: { commands: ['knip'] },
    migrations: { commands: ['npm run --silent db:generate -- --check'] },
    // Browser tests wait on a real clock, so nothing may compete with them. The bundles have no time limit.
    screens: {
      commands: ['playwright test --project large-text --output test-results/screens'],
      needs: ['web'],
      cores: 'all',
    },
    e2e: {
      commands: ['playwright test --project e2e --output test-results/e2e'],
      needs: ['web', 'web-path'],
      cores: 'all',
    },
    bundles: { commands: ['node scripts/build.mjs phone'], cores: 'spare' },
  };
}

export const WITH_WORKERS = ['node', 'android', 'ios', 'web', 'web-path'];
export const BROWSER_CHECKS = ['e2e', 'screens'];
