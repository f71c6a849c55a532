import { buildPhone } from './lib/build.mjs';
import { main } from './lib/main.mjs';
import { runInBrowser } from './lib/playwright.mjs';
import { run } from './lib/run.mjs';

/** Every check, quickest first. `npm test -- lint types` runs only those named. */
const checks = {
  format: () => run('prettier --check --cache --cache-strategy content .'),
  migrations: () => run('npm run --silent db:generate -- --check'),
  types: () => run('tsc'),
  imports: () => run('depcruise src'),
  unused: () => run('knip'),
  lint: () => run('eslint --max-warnings 0 .'),
  node: () => run('jest --selectProjects node'),
  android: () => run('jest --selectProjects android'),
  ios: () => run('jest --selectProjects ios'),
  bundles: buildPhone,
  e2e: () => runInBrowser('e2e'),
  screens: () => runInBrowser('large-text'),
};

/** @param {string[]} names */
function checksNamed(names) {
  const unknown = names.find((name) => !Object.hasOwn(checks, name));
  if (unknown)
    throw new Error(`There is no check "${unknown}". Choose from: ${Object.keys(checks).join(' ')}`);
  return Object.entries(checks).filter(([name]) => names.length === 0 || names.includes(name));
}

await main(async () => {
  const summary = [];
  const failed = [];
  for (const [name, check] of checksNamed(process.argv.slice(2))) {
    console.log(`\n── ${name} ──`);
    const start = Date.now();
    try {
      await check();
    } catch (error) {
      console.error(String(error));
      failed.push(name);
    }
    const seconds = Math.round((Date.now() - start) / 1000);
    summary.push(`${failed.includes(name) ? 'FAILED' : 'passed'}  ${name.padEnd(11)}${seconds} s`);
  }
  console.log(`\n${summary.join('\n')}`);
  if (failed.length > 0) throw new Error(`To run what failed again: npm test -- ${failed.join(' ')}`);
});
