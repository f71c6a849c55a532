/** For each folder of src, the others that it may import. */
const mayImport = {
  app: ['features'],
  features: ['state', 'ui', 'exchange', 'documents', 'data', 'device', 'i18n', 'domain'],
  state: ['exchange', 'documents', 'data', 'device', 'i18n', 'domain'],
  ui: ['i18n', 'domain'],
  exchange: ['data', 'domain'],
  documents: ['i18n', 'domain'],
  data: ['domain'],
  device: ['data', 'domain'],
  i18n: ['domain'],
  domain: [],
};

/** Expo's packages that only draw or navigate. Any other is taken to be a device API. */
const drawingOnly = ['expo-font', 'expo-image', 'expo-router', 'expo-status-bar'];

/** @param {string[]} names */
const packages = (...names) => `(^|/)node_modules/(${names.join('|')})/`;

/** The one import that goes up the layers: it fetches the rest of the app. */
const loaderOfLater = '^src/state/later\\.ts$';
/** They name what is left out of the start, wherever it is. */
const listsOfLater = '^src/features/later/(parts|screens)\\.ts$';

/** @type {import('dependency-cruiser').IForbiddenRuleType[]} */
const rules = [
  ...Object.entries(mayImport).map(([folder, others]) => ({
    name: `${folder}-imports`,
    from: { path: `^src/${folder}/`, pathNot: loaderOfLater },
    to: { path: '^src/', pathNot: `^src/(${[folder, ...others].join('|')})/` },
  })),
  {
    name: 'only-known-folders',
    from: {},
    to: { pathNot: [`^src/(${Object.keys(mayImport).join('|')})/`, '^assets/', 'node_modules/'] },
  },
  {
    name: 'device-imports-only-types-of-data',
    from: { path: '^src/device/' },
    to: { path: '^src/data/', dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'features-meet-through-index',
    from: { path: '^src/features/([^/]+)/', pathNot: listsOfLater },
    to: { path: '^src/features/', pathNot: '^src/features/($1/|shared/|[^/]+/index\\.ts$)' },
  },
  {
    name: 'shared-imports-no-feature',
    from: { path: '^src/features/shared/' },
    to: { path: '^src/features/', pathNot: '^src/features/shared/' },
  },
  {
    name: 'base-imports-no-subject',
    from: { path: '^src/domain/base/' },
    to: { path: '^src/domain/', pathNot: '^src/domain/base/' },
  },
  {
    name: 'device-apis-only-in-device',
    from: { pathNot: '^src/device/' },
    to: {
      path: packages('expo-[^/]+', 'react-native-view-shot', 'react-native-ble-manager'),
      pathNot: packages(...drawingOnly),
    },
  },
  {
    name: 'sql-only-in-data',
    from: { pathNot: '^src/data/' },
    to: { path: packages('drizzle-orm') },
  },
  {
    name: 'no-react-in-logic',
    from: { path: '^src/(domain|data|documents|exchange)/' },
    to: { path: packages('react', 'react-[^/]+', 'expo[^/]*') },
  },
  { name: 'no-development-packages', from: {}, to: { dependencyTypes: ['npm-dev'], pathNot: '/@types/' } },
  { name: 'no-cycles', from: {}, to: { circular: true, viaOnly: { pathNot: listsOfLater } } },
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    exclude: '^src/.*\\.test\\.tsx?$',
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
