// Runs every check. `npm test -- lint types` runs those named, and what they need.
import { availableParallelism } from 'node:os';
import { allChecks, BROWSER_CHECKS, WITH_WORKERS } from './lib/checks.mjs';
import { main } from './lib/main.mjs';
import { runSideBySide } from './lib/side-by-side.mjs';

const cores = availableParallelism();
const named = process.argv.slice(2);

/** @param {string} name */
const isNamed = (name) => named.length === 0 || named.includes(name);

function chosenChecks() {
  const all = allChecks(cores);
  const unknown = named.find((name) => !Object.hasOwn(all, name));
  if (unknown) throw new Error(`There is no check "${unknown}". Choose from: ${Object.keys(all).join(' ')}`);
  const needed = named.flatMap((name) => all[name]?.needs ?? []);
  const isChosen = (/** @type {string} */ name) => isNamed(name) || needed.includes(name);
  // More workers than cores only add work: with a cold cache, each of Jest's compiles the same files.
  const share = Math.floor(cores / Math.max(1, WITH_WORKERS.filter(isChosen).length));
  return Object.entries(allChecks(Math.max(1, share))).filter(([name]) => isChosen(name));
}

await main(async () => {
  const began = Date.now();
  const checks = chosenChecks();
  if (BROWSER_CHECKS.some(isNamed)) (await import('./lib/chromium.mjs')).ensureChromium();

  const results = await runSideBySide(checks, {
    cores,
    shown: checks.find(([name, { commands }]) => named.join() === name && commands.length === 1)?.[0],
    onStart: (name) => console.log(`Started ${name}.`),
    onEnd: ({ name, outcome, output }) => console.log(`\n── ${name}: ${outcome} ──\n${output}`),
  });

  for (const { name, outcome, seconds } of results)
    console.log(`${outcome.padEnd(9)}${name.padEnd(11)}${seconds} s`);
  console.log(`\nIn all: ${Math.round((Date.now() - began) / 1000)} s on ${cores} cores`);
  const failed = results.filter(({ outcome }) => outcome !== 'passed').map(({ name }) => name);
  if (failed.length > 0) throw new Error(`To run what failed again: npm test -- ${failed.join(' ')}`);
});
