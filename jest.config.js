const { availableParallelism } = require('node:os');

const files = process.env.LONG_TESTS ? '*.long' : '!(*.long)';

const swc = ['@swc/jest', { jsc: { target: 'es2022' }, module: { type: 'commonjs' } }];

const nodeProject = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/${name}/test/**/${files}.test.ts`],
  transform: { '\\.(ts|m?js)$': swc },
  transformIgnorePatterns: [`/node_modules/(?!(${esmOnlyPackages.join('|')})/)`],
  // Looking a global up through Jest's sandbox makes geometry ten times slower.
  sandboxInjectedGlobals: ['Math', 'Infinity', 'Number', 'Float64Array', 'Int32Array'],
  setupFiles: ['<rootDir>/core/test/support/seed.ts', '<rootDir>/dev/checks/optimiseLate.ts'],
});

// Jest cannot require ES modules, so these are compiled along with the source.
const esmOnlyPackages = [
  '@exodus',
  'flatbush',
  'flatqueue',
  'html-encoding-sniffer',
  'kdbush',
  'node-pg-migrate',
  'pbf',
  'quick-lru',
  'supercluster',
  'uuid',
];

const nativePackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@?expo[^/]*',
  '@react-navigation',
  '@gorhom',
  'moti',
  'standard-navigation',
];

const phoneProject = {
  displayName: 'screens',
  rootDir: 'mobile',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  // Expo's Babel is many times slower, and these need nothing of it.
  transform: {
    [`/(core/src|mobile/src/services)/.*\\.ts$|/node_modules/(@react-navigation|${esmOnlyPackages.join('|')})/.*\\.js$`]:
      swc,
  },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...nativePackages, ...esmOnlyPackages].join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: Math.min(4, Math.max(2, availableParallelism())),
  projects: [
    ...['core', 'region', 'backend', 'mobile', 'dev'].map(nodeProject),
    // Like the phone bundles, these must first compile React Native.
    ...(process.env.LONG_TESTS ? [phoneProject] : []),
  ],
};
