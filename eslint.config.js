const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const tests = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Node and browsers have all of these, so no test would notice that a phone does not. */
const notInHermes = 'Hermes, which runs the app on a phone, does not have this.';
const missingGlobals = ['Buffer', 'crypto', 'Intl', 'Iterator', 'WebAssembly', 'Worker'];
const browserGlobals = ['document', 'history', 'localStorage', 'location', 'navigator', 'window'];
const missingProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Symbol', property: 'species' },
];
const iteratorHelper =
  'CallExpression[callee.property.name=/^(map|filter|flatMap|forEach|reduce|find|some|every|take|drop|toArray)$/]' +
  ' > MemberExpression > CallExpression.object[callee.object.name!="Object"]' +
  '[callee.property.name=/^(keys|values|entries|matchAll)$/]';
const matchAllWithGroups =
  'Program:has(MemberExpression[property.name="groups"], ObjectPattern > Property[key.name="groups"])' +
  ' CallExpression[callee.property.name="matchAll"]';
const deadLiveRegion =
  'JSXOpeningElement[name.name!=/^(Text|Stack|Row)$/] > JSXAttribute:matches(' +
  '[name.name=/^(aria-live|accessibilityLiveRegion)$/], [name.name="role"]:has(Literal[value=/^(alert|status)$/]))';
const missingSyntax = [
  { selector: deadLiveRegion, message: 'TalkBack would not read this. Use Text, Stack or Row from @/ui.' },
  { selector: matchAllWithGroups, message: 'On Hermes, matchAll drops named groups. Call exec in a loop.' },
  { selector: 'Literal[regex.flags=/v/]', message: `The v flag: ${notInHermes}` },
  { selector: iteratorHelper, message: `Spread the iterator into an array first. ${notInHermes}` },
];

const ledgerWrite =
  'CallExpression:matches([callee.property.name=/^(insert|update|delete)$/], [callee.name="insertRows"])' +
  ' > Identifier.arguments[name=/^(entries|entryRevisions|settledDues|allocations|openItems|receivables|cashDays)$/]';

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', '.expo', '.cache', 'test-results', 'playwright-report']),
  expo,
  {
    rules: {
      // The type checker does these, and much sooner.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'no-warning-comments': ['error', { terms: ['todo', 'fixme'] }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['*.js', 'plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**'],
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...missingGlobals.map((name) => ({ name, message: notInHermes })),
        ...browserGlobals.map((name) => ({ name, message: 'Only a .web file may use the browser.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...missingProperties.map((property) => ({ ...property, message: notInHermes })),
      ],
      'no-restricted-syntax': ['error', ...missingSyntax],
    },
  },
  {
    // Only data imports Drizzle. The import rules cannot tell a write to a table from a read.
    files: ['src/data/**'],
    ignores: [...tests, 'src/data/money/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...missingSyntax,
        {
          selector: ledgerWrite,
          message: 'Only src/data/money writes to the ledger. Call one of its functions.',
        },
      ],
    },
  },
  {
    // .dependency-cruiser.js does the same for whole packages.
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Linking', 'PermissionsAndroid', 'Share', 'Vibration'],
          message: 'Device APIs belong in src/device.',
        },
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'Alert does nothing in a browser. Use a dialog.',
        },
      ],
    },
  },
  {
    files: tests,
    rules: {
      // A jest.mock factory cannot use import.
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(test|it|describe)$/][property.name=/^(only|skip|todo|fixme)$/]',
          message: 'Every test runs.',
        },
      ],
    },
  },
]);
