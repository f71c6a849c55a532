// Every phone test runs as Android. This decides which run as iOS too, and whether they are enough.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

/** A use of the platform, other than to tell a browser from a phone. */
const ASKS_PLATFORM = /\b(Platform|EXPO_OS)\b(?!(\.OS)? [!=]== 'web')/;
const IMPORTS = /^import [^;]*;/gm;
const TEST = /\.test\.tsx?$/;
const IOS_TWIN = /\.ios\.tsx?$/;
const ANDROID_TWIN = /\.android(?=\.tsx?$)/;

/** @type {(root: string, folder: string) => string[]} */
const sourcesIn = (root, folder) =>
  readdirSync(path.join(root, folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => `${folder}/${name.replaceAll(path.sep, '/')}`);

/** @type {(root: string, file: string) => string} */
const read = (root, file) => readFileSync(path.join(root, file), 'utf8');

/**
 * The screen tests that ask for the platform, or that say `@ios` in a comment.
 * @param {string} root
 */
function iosTests(root) {
  return sourcesIn(root, 'test/phone').filter((file) => {
    const source = read(root, file);
    return TEST.test(file) && (ASKS_PLATFORM.test(source) || /@ios\b/.test(source));
  });
}

/**
 * Where the app differs on iOS: `lines` of a file, or all of a twin.
 *
 * @param {string} root
 * @returns {{ file: string, lines: number[] | 'all' }[]}
 */
function iosDifferences(root) {
  const files = sourcesIn(root, 'src').filter((file) => !TEST.test(file) && !/\.web\.tsx?$/.test(file));
  const replacedOnAndroid = files
    .filter((file) => ANDROID_TWIN.test(file) && !files.includes(file.replace(ANDROID_TWIN, '.ios')))
    .map((file) => file.replace(ANDROID_TWIN, ''));
  const neverOnIos = (/** @type {string} */ file) =>
    ANDROID_TWIN.test(file) || files.includes(file.replace(/\.tsx?$/, '.ios$&'));

  return files
    .filter((file) => !neverOnIos(file))
    .map((file) => {
      if (IOS_TWIN.test(file) || replacedOnAndroid.includes(file))
        return { file, lines: /** @type {const} */ ('all') };
      const lines = read(root, file)
        .replace(IMPORTS, (text) => text.replace(/.+/g, ''))
        .split('\n');
      return { file, lines: lines.flatMap((text, at) => (ASKS_PLATFORM.test(text) ? [at + 1] : [])) };
    })
    .filter(({ lines }) => lines.length > 0);
}

/**
 * @typedef {{ start: { line: number }, end: { line: number } }} Span
 * @typedef {object} Coverage One file's, as Istanbul writes it.
 * @property {Record<string, Span>} statementMap
 * @property {Record<string, number>} s
 * @property {Record<string, { loc: Span }>} fnMap
 * @property {Record<string, number>} f
 */

/**
 * The lines that no test reached. For all of a file, the first line of each function that none called.
 *
 * @param {number[] | 'all'} lines
 * @param {Coverage} coverage
 */
function linesNotRun(lines, { statementMap, s, fnMap, f }) {
  if (lines === 'all')
    return Object.entries(fnMap).flatMap(([id, { loc }]) => (f[id] ? [] : [loc.start.line]));
  const statements = Object.entries(statementMap);
  return lines.filter((line) => {
    const around = statements.filter(([, { start, end }]) => start.line <= line && line <= end.line);
    // The innermost that begins a line: what follows `if (android)` on the same line is rightly not run.
    const first = Math.max(...around.map(([, { start }]) => start.line));
    return around.length > 0 && around.every(([id, { start }]) => start.line < first || !s[id]);
  });
}

module.exports = { iosDifferences, iosTests, linesNotRun };
