const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const { builtinModules } = require('node:module');

const workspaces = ['core', 'region', 'backend', 'mobile', 'dev', 'e2e', 'bench'];
const nodeModules = ['node:*', ...builtinModules.map((name) => `/${name}`)];

/** Lets `files` import only the named workspaces, and none of `alsoBanned`. */
const importsOnly = (files, allowed, alsoBanned = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [
              ...workspaces
                .filter((name) => !allowed.includes(name))
                .flatMap((name) => [`@dustline/${name}`, `../**/${name}/src`]),
              '../**/dev',
              ...alsoBanned,
            ],
            message: 'Imports run one way: mobile → core, backend → region → core.',
          },
        ],
      },
    ],
  },
});

// What the compiler's libraries promise and a phone lacks. It refuses anything newer than ES2023.
const notOnHermes = {
  globals: [
    ...['Atomics', 'FinalizationRegistry', 'Intl', 'SharedArrayBuffer', 'WebAssembly'],
    ...['Buffer', 'crypto', 'document', 'DOMParser', 'indexedDB', 'localStorage', 'window'],
    ...['CompressionStream', 'DecompressionStream', 'MessageChannel', 'Worker'],
  ],
  properties: [{ property: 'toSorted', message: 'Hermes lacks it.' }],
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', 'mobile/{android,ios}']),
  expo,
  {
    // The compiler already checks these, and they are the slowest rules by far.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { 'prefer-const': 'error', '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    // These guard variables that a bundler inlines, and the app has none.
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    // Playwright names its fixture callback `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  importsOnly(['core/src/**'], [], [...nodeModules, '/react', '/react-native*']),
  importsOnly(['region/src/**'], ['core']),
  importsOnly(['backend/src/**'], ['core', 'region']),
  importsOnly(['mobile/src/**', 'mobile/{index.ts,App.tsx}'], ['core'], nodeModules),
  {
    files: ['core/src/**', 'mobile/src/**'],
    rules: {
      'no-restricted-globals': ['error', ...notOnHermes.globals],
      'no-restricted-properties': ['error', ...notOnHermes.properties],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...notOnHermes.properties,
        { object: 'Date', property: 'now', message: 'Core has no clock: take the time as input.' },
      ],
    },
  },
]);
