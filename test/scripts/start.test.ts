// What a browser must fetch before its first screen: all that the routes import, short of an `import()`.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const src = path.resolve(__dirname, '../../src');
const read = (file: string) => readFileSync(path.join(src, file), 'utf8');
const sourcesIn = (folder: string) =>
  readdirSync(path.join(src, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => path.posix.join(folder, file.replaceAll(path.sep, '/')));

const IMPORT = /^(?:import|export) (?!type )([^;'=]*?)(?: from )?'([^']+)';/gm;
const ONLY_TYPES = /^\{(\s*type \w+,?)+\s*\}$/;
const ENDINGS = ['.web.tsx', '.web.ts', '.tsx', '.ts', '/index.ts'];

/** A file of src, or else a package or a picture as it was named. */
function resolve(from: string, name: string): string {
  const base = name.startsWith('.')
    ? path.posix.join(path.posix.dirname(from), name)
    : name.replace('@/', '');
  return ENDINGS.map((ending) => base + ending).find((file) => existsSync(path.join(src, file))) ?? name;
}

/** Each module of the start, with a chain of imports that leads to it. */
const start = new Map(sourcesIn('app').map((route) => [route, route]));
for (const [file, chain] of start) {
  if (!/\.tsx?$/.test(file)) continue;
  for (const [, names, name] of read(file).matchAll(IMPORT)) {
    const target = resolve(file, name);
    if (!ONLY_TYPES.test(names) && !start.has(target)) start.set(target, `${chain} > ${target}`);
  }
}

const chainsTo = (pattern: RegExp) =>
  [...start].filter(([name]) => pattern.test(name)).map(([, chain]) => chain);

test('the start has the Bills tab and the database', () => {
  expect([...start.keys()]).toEqual(expect.arrayContaining(['features/bills/bill-list.tsx', 'expo-sqlite']));
});

test.each([
  ['a form library', /^(zod|react-hook-form|@hookform)/],
  [
    'pictures or the camera',
    /^(qr|react-native-svg|modern-screenshot|expo-(image|camera))|^device\/(camera|ocr)\/(?!\w+-files\.)/,
  ],
  ['zips, spreadsheets or returns', /^(fflate|papaparse|htmlparser2|@exodus)|^exchange\/(?!backup)/],
  ['the search', /^domain\/search\//],
  ['printing', /^(device\/print|documents\/(html|escpos))\//],
  ['another language', /^i18n\/(?!en\/)\w+\//],
  ['another screen', /^features\/(?!(backup|bills|business|clock|later|settings|shared|shell)\/)/],
])('the start does not have %s, which belongs in features/later', (_, pattern) => {
  expect(chainsTo(pattern)).toEqual([]);
});

test('the app’s own code is split in no other place, or what the parts share would join the start', () => {
  const splits = sourcesIn('.').filter((file) => /(?<!typeof )\bimport\('(\.|@\/)/.test(read(file)));
  expect(splits.sort()).toEqual(['i18n/catalogues.web.ts', 'state/later.ts']);
});
