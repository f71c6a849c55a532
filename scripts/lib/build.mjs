import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { withContentPolicy } from './content-policy.mjs';
import { webFolder } from './folders.mjs';
import { copyOcrFiles } from './ocr-files.mjs';
import { run } from './run.mjs';

const sourceFolders = ['src', 'public', 'assets'];
const settings = [
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package.json',
  'package-lock.json',
  'scripts/lib/content-policy.mjs',
  'scripts/lib/ocr-files.mjs',
  'tsconfig.json',
];
const builtFrom = path.join(webFolder, '.built-from');

const checkCatalogues = () => run('tsx scripts/check-catalogues.ts');

/** @param {string} folder */
const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(file).isFile());

function hashOfSources() {
  const sources = sourceFolders.filter(existsSync).flatMap(filesUnder);
  const hash = createHash('sha256');
  for (const file of [...settings, ...sources.filter((file) => !/\.test\.tsx?$/.test(file)).sort()]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export function buildWeb() {
  // Taken first, so that a file edited during the build counts as changed.
  const hash = hashOfSources();
  checkCatalogues();
  run(`expo export --platform web --output-dir "${webFolder}"`);
  const page = path.join(webFolder, 'index.html');
  writeFileSync(page, withContentPolicy(readFileSync(page, 'utf8')));
  copyOcrFiles(webFolder);
  writeFileSync(builtFrom, hash);
}

export function buildWebIfChanged() {
  if (!existsSync(builtFrom) || readFileSync(builtFrom, 'utf8') !== hashOfSources()) buildWeb();
}

export function buildPhone() {
  const hasHermes = process.platform !== 'linux' || process.arch === 'x64';
  if (!hasHermes) console.warn('Hermes has no compiler for this machine. The bundles stay JavaScript.');
  checkCatalogues();
  run(
    `expo export --platform android --platform ios --output-dir dist/phone ${hasHermes ? '' : '--no-bytecode'}`,
  );
}
