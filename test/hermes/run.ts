// Bundles the tests with Metro, shares them between a few Hermes processes, and reports.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { loadConfig, runBuild } from 'metro';
import { startEngine } from './engine';

const FOLDER = '.cache/hermes';
const TESTED = /^src\/(domain|data|documents|exchange|i18n)\/.*\.test\.ts$/;

const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`.replaceAll('\\', '/'));

async function bundle(files: string[]): Promise<string> {
  mkdirSync(FOLDER, { recursive: true });
  const loaders = files.map((file) => `'${file}': () => require('../../${file}'),`).join('\n');
  writeFileSync(`${FOLDER}/entry.js`, `require('../../test/hermes/inside/main').serve({\n${loaders}\n});\n`);
  const config = await loadConfig({ config: 'test/hermes/metro.config.js' });
  const phone = { platform: 'android', dev: false, customTransformOptions: { engine: 'hermes' } };
  return (await runBuild(config, { entry: `${FOLDER}/entry.js`, minify: false, ...phone })).code;
}

/** Hermes cannot read a file, so it is handed those that tests read. */
const cases = () =>
  Object.fromEntries(
    ['test/cases', 'test/formats']
      .flatMap(filesIn)
      .filter((file) => /\.(csv|txt|xlsx|json|zip)$/.test(file))
      .map((file) => [file, readFileSync(file, 'base64')]),
  );

async function main() {
  const words = process.argv.slice(2);
  const isAsked = (file) => words.length === 0 || words.some((word) => file.includes(word));
  const files = filesIn('src').filter((file) => TESTED.test(file) && isAsked(file));
  const code = await bundle(files);
  const totals = { passed: 0, failed: 0, needsNode: 0 };

  async function work() {
    const engine = startEngine(process.env.HERMES!, code, cases());
    for (let file = files.shift(); file; file = files.shift()) {
      const results = await engine.runFile(file);
      console.log(`${results.some(({ outcome }) => outcome === 'failed') ? 'FAIL' : 'PASS'} ${file}`);
      for (const { name, outcome, message } of results) {
        totals[outcome]++;
        if (outcome === 'failed') console.log(`  ✕ ${name}\n${message.replace(/^/gm, '      ')}`);
        if (outcome === 'needsNode') console.log(`  – not run, as it needs ${message}: ${name}`);
      }
    }
    engine.stop();
  }
  await Promise.all(Array.from({ length: Math.min(availableParallelism(), files.length) }, work));

  console.log(`On Hermes: ${totals.passed} passed, ${totals.failed} failed, ${totals.needsNode} not run.`);
  process.exit(totals.failed > 0 || totals.passed === 0 ? 1 : 0);
}

void main();
