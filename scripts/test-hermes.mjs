// Runs the tests of the rules, the database and the files on Hermes, compiled as for a phone.
// `npm run test:hermes -- backup` runs the files whose paths have that word.
import { spawnSync } from 'node:child_process';
import { main } from './lib/main.mjs';
import { run } from './lib/run.mjs';

await main(() => {
  const hermes = process.env.HERMES;
  if (!hermes || spawnSync(hermes, ['--version']).status !== 0) {
    throw new Error(
      `No test ran, because ${hermes ? `HERMES names no program that runs (${hermes})` : 'HERMES is not set'}.\n` +
        'Set it to the `hermes` program of the same version as the hermes-compiler package. See docs/testing.md.',
    );
  }
  run(`tsx test/hermes/run.ts ${process.argv.slice(2).join(' ')}`);
});
