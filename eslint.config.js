const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const { readdirSync, readFileSync } = require('node:fs');
const { builtinModules } = require('node:module');
const { join, sep } = require('node:path');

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

/** Each line may import only from the lines below it. */
const serviceLayers = [
  ['session'],
  ['sos', 'crew', 'safety'],
  ['guidance', 'planner', 'sharing'],
  ['offline', 'recording', 'groups'],
  ['library', 'places', 'routing'],
  ['position', 'alerts'],
  ['net', 'storage'],
  ['runtime'],
];

const banFolders = (folder, banned, message) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: banned.map((name) => ({ regex: `^(\\.\\./)+${name}/(?!screenParams)`, message })),
      },
    ],
  },
});

/** For code that runs on a phone. */
const switchedOff = (rules) => Object.fromEntries(rules.map((rule) => [rule, 'off']));

const banSyntax = (messages) => ({
  'no-restricted-syntax': [
    'error',
    ...Object.entries({ ...notOnHermes.syntax, ...messages }).map(([selector, message]) => ({
      selector,
      message,
    })),
  ],
});

/** Keeps each folder of `root` from importing those that import it. */
function oneWayFolders(root) {
  const importers = {};
  for (const file of readdirSync(join(__dirname, root), { recursive: true })) {
    const text = /\.tsx?$/.test(file) ? readFileSync(join(__dirname, root, file), 'utf8') : '';
    for (const [, path] of text.matchAll(/from '(\.\..*)'/g)) {
      const [from, to] = [file, join(file, '..', path)].map((one) => one.split(sep)[0]);
      // A screen names the types of its parameters, which the navigator declares.
      if (from !== to && !path.endsWith('screenParams')) (importers[to] ??= new Set()).add(from);
    }
  }
  return Object.entries(importers).map(([folder, banned]) =>
    banFolders(`${root}/${folder}`, [...banned], 'No two folders import each other.'),
  );
}

// What Node and browsers have, and a phone lacks.
const notOnHermes = {
  globals: [
    ...['Atomics', 'FinalizationRegistry', 'Intl', 'Iterator', 'SharedArrayBuffer', 'WebAssembly'],
    ...['Buffer', 'crypto', 'document', 'DOMParser', 'indexedDB', 'localStorage', 'window'],
    ...['CompressionStream', 'DecompressionStream', 'MessageChannel', 'Worker'],
  ],
  properties: [
    ...[
      'toSorted',
      'union',
      'intersection',
      'difference',
      'symmetricDifference',
      'isSubsetOf',
      'isSupersetOf',
      'isDisjointFrom',
      'throwIfAborted',
      'toBase64',
      'fromBase64',
    ].map((property) => ({ property, allowObjects: ['z'] })),
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'signal', property: 'reason' },
  ].map((lacking) => ({ ...lacking, message: 'Hermes lacks it.' })),
  syntax: {
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]':
      'Hermes lacks the methods of iterators: spread it into an array.',
    'JSXElement[openingElement.name.name!="AppText"] > JSXExpressionContainer > Literal':
      'On a phone, text outside AppText is an error, even a space.',
  },
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', 'mobile/{android,ios}']),
  expo,
  {
    // The compiler already checks these, and they are the slowest rules by far.
    rules: switchedOff(
      [
        'namespace',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => `import/${rule}`),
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
    // These hold no React, whose rules take half of the time.
    files: ['{core,region,backend,e2e,bench}/**', 'mobile/src/services/**', '**/*.test.ts'],
    rules: switchedOff(
      expo
        .flatMap(({ rules = {} }) => Object.keys(rules))
        .filter((rule) => rule.startsWith('react')),
    ),
  },
  importsOnly(['core/src/**'], [], [...nodeModules, '/react', '/react-native*']),
  importsOnly(['region/src/**'], ['core']),
  importsOnly(['backend/src/**'], ['core', 'region']),
  importsOnly(['mobile/src/**', 'mobile/{index.ts,App.tsx}'], ['core'], nodeModules),
  {
    files: ['core/src/**', 'mobile/src/**', 'mobile/{index.ts,App.tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...notOnHermes.globals],
      'no-restricted-properties': ['error', ...notOnHermes.properties],
      ...banSyntax(),
    },
  },
  ...['core/src', 'mobile/src'].flatMap(oneWayFolders),
  ...serviceLayers.flatMap((layer, depth) =>
    layer.map((folder) =>
      banFolders(
        `mobile/src/services/${folder}`,
        [...serviceLayers.slice(0, depth + 1).flat(), 'screens', 'components', 'hooks'].filter(
          (name) => name !== folder,
        ),
        'A service imports only from the layers below its own.',
      ),
    ),
  ),
  {
    files: ['mobile/src/services/*/**'],
    ignores: serviceLayers.flat().map((folder) => `mobile/src/services/${folder}/**`),
    rules: banSyntax({ Program: 'Every service lies in one of the layers.' }),
  },
  {
    files: [`mobile/src/services/{${serviceLayers.flat()}}/**`, 'mobile/src/stores/**'],
    rules: banSyntax({
      ':matches(Program, ExportNamedDeclaration) > VariableDeclaration[kind!="const"]':
        'State belongs to a session: declare it inside the feature.',
      'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0], CallExpression[callee.name=/^set(Timeout|Interval)$/]':
        'Use the clock that is handed in.',
      'ExportNamedDeclaration > FunctionDeclaration[id.name!=/^create/]:not([returnType])':
        'Say what it returns.',
    }),
  },
  {
    // A feature's type is the object that its `create…` function returns.
    files: ['mobile/src/services/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['mobile/src/{screens,components,hooks,navigation}/**'],
    rules: banSyntax({
      'Identifier[name=/^(api|http|axios|[a-z]\\w*Api)$/], CallExpression[callee.name="fetch"]':
        'Screens make no API calls: give the call to a service.',
    }),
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
