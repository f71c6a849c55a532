import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { withContentPolicy } from './content-policy.mjs';
import { basePath, webFolder } from './folders.mjs';
import { keepOffline, withManifest } from './installable.mjs';
import { copyOcrFiles } from './ocr-files.mjs';
import { copyPdfFiles } from './pdf-files.mjs';
import { precompress, withSqlitePrefetched } from './quick-start.mjs';
import { run } from './run.mjs';

const sourceFolders = ['src', 'public', 'assets'];
const settings = [
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package.json',
  'package-lock.json',
  'scripts/lib/content-policy.mjs',
  'scripts/lib/installable.mjs',
  'scripts/lib/keep-reader.js',
  'scripts/lib/ocr-files.mjs',
  'scripts/lib/ocr.NOTICES.txt',
  'scripts/lib/pdf-files.mjs',
  'scripts/lib/quick-start.mjs',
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
  const hash = createHash('sha256').update(basePath);
  for (const file of [...settings, ...sources.filter((file) => !/\.test\.tsx?$/.test(file)).sort()]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export async function buildWeb() {
  // Taken first, so that a file edited during the build counts as changed.
  const hash = hashOfSources();
  checkCatalogues();
  const workers = process.env.METRO_WORKERS ? `--max-workers ${process.env.METRO_WORKERS}` : '';
  run(`expo export --platform web --output-dir "${webFolder}" ${workers}`, { WEB_BASE_URL: basePath });
  const page = path.join(webFolder, 'index.html');
  const html = withSqlitePrefetched(readFileSync(page, 'utf8'), webFolder, basePath);
  writeFileSync(page, withContentPolicy(withManifest(html, basePath)));
  copyOcrFiles(webFolder);
  copyPdfFiles(webFolder);
  await precompress(webFolder);
  await keepOffline(webFolder);
  writeFileSync(builtFrom, hash);
}

export async function buildWebIfChanged() {
  if (!existsSync(builtFrom) || readFileSync(builtFrom, 'utf8') !== hashOfSources()) await buildWeb();
}

export function buildPhone() {
  const hasHermes = process.platform !== 'linux' || process.arch === 'x64';
  if (!hasHermes) console.warn('Hermes has no compiler for this machine. The bundles stay JavaScript.');
  checkCatalogues();
  run(
    `expo export --platform android --platform ios --output-dir dist/phone ${hasHermes ? '' : '--no-bytecode'}`,
  );
}
