import { main } from './lib/main.mjs';
import { runInBrowser } from './lib/playwright.mjs';
import { run } from './lib/run.mjs';

// The long run of the tests that kill a writer and the browser. `npm test` runs each a few times.
process.env.KILLS ??= '200';

await main(async () => {
  run('jest --selectProjects node -- test/faults/kill');
  await runInBrowser('e2e', 'kill.spec');
});
