// A rule whose pattern has gone stale passes for ever. So each is shown a file that breaks it.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = path.resolve(__dirname, '../..');
const SETTINGS = ['.dependency-cruiser.js', 'eslint.config.js', 'package.json', 'tsconfig.json'];

/** Runs a checker on a project that has the app's settings and only these files, and gives its JSON report. */
function check(files: Record<string, string>, program: string, ...options: string[]) {
  const project = realpathSync(mkdtempSync(path.join(tmpdir(), 'paperless-rules-')));
  try {
    for (const name of SETTINGS) cpSync(path.join(root, name), path.join(project, name));
    symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'), 'junction');
    for (const [name, source] of Object.entries(files)) {
      mkdirSync(path.dirname(path.join(project, name)), { recursive: true });
      writeFileSync(path.join(project, name), source);
    }
    const command = [path.join(root, 'node_modules', program), 'src', ...options];
    const { stdout, stderr } = spawnSync(process.execPath, command, { cwd: project, encoding: 'utf8' });
    if (!stdout) throw new Error(stderr);
    return JSON.parse(stdout);
  } finally {
    rmSync(project, { recursive: true });
  }
}

test('each import rule refuses what it is there to refuse', () => {
  const breaches = [
    ['app-imports', 'app', '@/data/target'],
    ['features-imports', 'features/bills', '@/app/target'],
    ['state-imports', 'state', '@/ui/target'],
    ['ui-imports', 'ui', '@/data/target'],
    ['exchange-imports', 'exchange', '@/device/target'],
    ['documents-imports', 'documents', '@/data/target'],
    ['data-imports', 'data', '@/i18n/target'],
    ['device-imports', 'device', '@/ui/target'],
    ['i18n-imports', 'i18n', '@/data/target'],
    ['domain-imports', 'domain', '@/data/target'],
    ['only-known-folders', 'utils', '@/utils/target'],
    ['device-imports-only-types-of-data', 'device', '@/data/target'],
    ['features-meet-through-index', 'features/bills', '@/features/editor/target'],
    ['shared-imports-no-feature', 'features/shared', '@/features/editor/target'],
    ['base-imports-no-subject', 'domain/base', '@/domain/sales/target'],
    ['device-apis-only-in-device', 'features/bills', 'expo-haptics'],
    ['sql-only-in-data', 'features/bills', 'drizzle-orm'],
    ['no-react-in-logic', 'domain', 'react'],
    ['no-development-packages', 'domain', 'fast-check'],
    ['no-cycles', 'domain', './back'],
  ];
  const files = {};
  for (const [rule, folder, target] of breaches) {
    files[`src/${folder}/${rule}.ts`] = `export * from '${target}';`;
    if (target.startsWith('@/')) files[`src/${target.slice(2)}.ts`] = 'export const value = 1;';
  }
  files['src/domain/back.ts'] = "export * from './no-cycles';";

  const { summary } = check(files, 'dependency-cruiser/bin/dependency-cruise.mjs', '--output-type', 'json');
  const refused = summary.violations
    .filter(({ rule }) => rule.severity === 'error')
    .filter(({ rule, from, to }) => `${from} ${to}`.includes(`/${rule.name}.ts`))
    .map(({ rule }) => rule.name);
  expect([...new Set(refused)].sort()).toEqual(breaches.map(([rule]) => rule).sort());
});

test('the linter refuses what would fail only on a phone or only in a browser, and tests that do not run', () => {
  const breaches = [
    ['buffer.ts', "Buffer.from('');", 'no-restricted-globals'],
    ['window.ts', 'window.close();', 'no-restricted-globals'],
    ['sorted.ts', '[1].toSorted();', 'no-restricted-properties'],
    ['plurals.ts', 'new Intl.PluralRules();', 'no-restricted-globals'],
    ['flag.ts', "/a/v.test('');", 'no-restricted-syntax'],
    ['iterator.ts', 'new Map().keys().map(String);', 'no-restricted-syntax'],
    ['alert.ts', "export { Alert } from 'react-native';", 'no-restricted-imports'],
    ['share.ts', "export { Share } from 'react-native';", 'no-restricted-imports'],
    ['any.ts', 'export type Loose = any;', '@typescript-eslint/no-explicit-any'],
    ['skipped.test.ts', "test.skip('', () => {});", 'no-restricted-syntax'],
    ['window.web.ts', 'window.close();'],
  ];
  const files = Object.fromEntries(breaches.map(([name, source]) => [`src/ui/${name}`, source]));

  const report = check(files, 'eslint/bin/eslint.js', '--quiet', '--format', 'json');
  const refused = report.flatMap(({ filePath, messages }) =>
    messages.map(({ ruleId }) => [path.basename(filePath), ruleId]),
  );
  expect(refused.sort()).toEqual(breaches.flatMap(([name, , rule]) => (rule ? [[name, rule]] : [])).sort());
});

test('the linter lets only data/money write to the ledger', () => {
  const files = {
    'src/data/sales/updates.ts': 'tx.update(entries);',
    'src/data/sales/inserts.ts': 'insertRows(tx, allocations, []);',
    'src/data/sales/reads.ts': 'tx.select().from(entries);',
    'src/data/money/writes.ts': 'tx.update(entries);',
  };
  const report = check(files, 'eslint/bin/eslint.js', '--quiet', '--format', 'json');
  const refused = report.flatMap(({ filePath, messages }) => messages.map(() => path.basename(filePath)));
  expect(refused.sort()).toEqual(['inserts.ts', 'updates.ts']);
});
