import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { iosDifferences, iosTests, linesNotRun } from '../../scripts/lib/ios';

const FILES = {
  'src/plain.ts': 'export const a = 1;',
  'src/browser.ts': "import { Platform } from 'react-native';\nconst web = Platform.OS === 'web';",
  'src/asks.ts': "const a = 1;\nconst ios = Platform.OS === 'ios';\nconst { OS } = Platform;",
  'src/ocr.ts': "const android = Platform.OS === 'android';",
  'src/ocr.ios.ts': '',
  'src/print.ts': '',
  'src/print.android.ts': '',
  'src/sheet.ts': "if (process.env.EXPO_OS === 'android') refuse();",
  'test/phone/same.test.ts': '',
  'test/phone/shell/asks.test.ts': "if (Platform.OS === 'android') back();",
  'test/phone/shell/marked.test.ts': '// @ios',
};

const root = mkdtempSync(path.join(tmpdir(), 'paperless-ios-'));
beforeAll(() => {
  for (const [file, text] of Object.entries(FILES)) {
    mkdirSync(path.dirname(path.join(root, file)), { recursive: true });
    writeFileSync(path.join(root, file), text);
  }
});
afterAll(() => rmSync(root, { recursive: true }));

test('a screen test runs as iOS if it asks for the platform, or is marked', () => {
  expect(iosTests(root).sort()).toEqual(['test/phone/shell/asks.test.ts', 'test/phone/shell/marked.test.ts']);
});

test('iOS differs in a twin, and where the app asks which phone it is on', () => {
  expect(Object.fromEntries(iosDifferences(root).map(({ file, lines }) => [file, lines]))).toEqual({
    'src/asks.ts': [2, 3],
    'src/ocr.ios.ts': 'all',
    'src/print.ts': 'all',
    'src/sheet.ts': [1],
  });
});

test('a line inside a function that was only declared has not been run', () => {
  const span = (start: number, end = start) => ({ start: { line: start }, end: { line: end } });
  // Two functions, of which the second was called and took no branch.
  const coverage = {
    statementMap: { 0: span(1, 3), 1: span(2), 2: span(4, 6), 3: span(5), 4: span(5) },
    s: { 0: 1, 1: 0, 2: 1, 3: 1, 4: 0 },
    fnMap: { 0: { loc: span(1, 3) }, 1: { loc: span(4, 6) } },
    f: { 0: 0, 1: 1 },
  };
  expect(linesNotRun([2, 5], coverage)).toEqual([2]);
  expect(linesNotRun('all', coverage)).toEqual([1]);
});
