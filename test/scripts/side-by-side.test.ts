import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { getPriority, tmpdir } from 'node:os';
import path from 'node:path';
import { runSideBySide } from '../../scripts/lib/side-by-side.mjs';

let folder: string;
beforeEach(() => void (folder = mkdtempSync(path.join(tmpdir(), 'paperless-checks-'))));
afterEach(() => rmSync(folder, { recursive: true }));

const node = (script: string) => `node -e "${script}"`;
const passes = node('');
const fails = node('process.exitCode = 3');

const run = (checks: object) => runSideBySide(Object.entries(checks), { cores: 2, onStart() {}, onEnd() {} });

test('a check fails if one of its commands does, and holds back only what needs it', async () => {
  const results = await run({
    types: { commands: [passes, fails] },
    later: { commands: [passes], needs: ['types'] },
    other: { commands: [passes] },
  });
  expect(results.map(({ outcome }) => outcome)).toEqual(['FAILED', 'not run', 'passed']);
});

test('each check keeps its own output, errors included', async () => {
  const [first, second] = await run({
    first: { commands: [node("console.log('one')")] },
    second: { commands: [node("console.error('two')")], cores: 'spare' },
  });
  expect([first.output.trim(), second.output.trim()]).toEqual(['one', 'two']);
});

test('a check that takes all the cores runs alone', async () => {
  const env = { LOG: path.join(folder, 'log') };
  const logs = (letter: string) => ({
    commands: [
      node(`const log = () => fs.appendFileSync(process.env.LOG, '${letter}'); log(); setTimeout(log, 200)`),
    ],
    env,
  });
  await run({ a: logs('a'), browser: { ...logs('b'), cores: 'all' }, c: logs('c') });
  expect(readFileSync(env.LOG, 'utf8')).toBe('aabbcc');
});

if (process.platform !== 'win32') {
  test('a check on the spare cores gives way to the others', async () => {
    const [{ output }] = await run({
      bundles: { commands: ['node -p "String(os.getPriority())"'], cores: 'spare' },
    });
    expect(Number(output)).toBe(Math.min(getPriority() + 10, 19));
  });
}
