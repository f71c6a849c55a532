const { iosTests } = require('./scripts/lib/ios.js');

/** Packages that are published only as ES modules, which Jest has to compile. */
const esModules = ['qr', 'uuid', '@exodus/bytes', 'htmlparser2', 'dom[a-z-]+', 'entities'];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  roots: ['<rootDir>/src', '<rootDir>/test'],
};
const setup = ['seed-properties', 'own-sqlite-errors'].map((name) => `<rootDir>/test/support/${name}.ts`);

/**
 * @param {'android' | 'ios'} platform
 * @param {string[]} screenTests
 */
function phoneProject(platform, screenTests) {
  const phonePackages = ['react-native', '@react-native', 'expo', '@expo', 'standard-navigation'];
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [...screenTests, 'src/device/**/*.test.{ts,tsx}'].map((files) => `<rootDir>/${files}`),
    setupFilesAfterEnv: [...setup, '<rootDir>/test/fakes/setup.ts', '<rootDir>/test/fakes/text-decoding.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${phonePackages.join('|')}|(${esModules.join('|')})/)`,
      // This is part of the compiler.
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const nodeProject = {
  ...shared,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: [
    '<rootDir>/src/{domain,data,documents,exchange,i18n}/**/*.test.ts',
    '<rootDir>/test/{faults,formats,phone-build,scripts}/**/*.test.ts',
  ],
  setupFilesAfterEnv: setup,
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${esModules.join('|')})/)`],
};

module.exports = {
  projects: [
    nodeProject,
    phoneProject('android', ['test/phone/**/*.test.{ts,tsx}']),
    phoneProject('ios', iosTests(__dirname)),
  ],
  // The first screen test in a fresh clone compiles React Native as it runs, while other checks share the cores.
  testTimeout: 400_000,
};
