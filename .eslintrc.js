const SHIPPED_FILES = ['./index.js', './App.js', 'src/**'];

// A layer may import only from the layers after it in this list.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'domain',
  'utils',
];

const devImports = {
  group: ['**/dev/**', 'react-dom', 'react-native-web'],
  message: 'Shipped code must not import development code.',
};
const serviceImports = {
  group: ['**/services/**'],
  message: 'Services are injected; only index.js imports them.',
};
const nativeImports = {
  group: ['react', 'react-*', '@react-*/*', '@notifee/*', '@gorhom/*'],
  message: 'This layer must run without React or native modules.',
};
const reduxImports = {
  group: ['@reduxjs/*', 'redux', 'redux-*'],
  message: 'This layer must not depend on Redux.',
};
const bannedPackagesByLayer = {
  store: [nativeImports],
  domain: [nativeImports, reduxImports],
  utils: [nativeImports, reduxImports],
};

const banLayersAbove = layer =>
  LAYERS.slice(0, LAYERS.indexOf(layer)).map(upperLayer => ({
    group: [`**/${upperLayer}/**`],
    message: `Imports point one way: ${LAYERS.join(' -> ')}.`,
  }));

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', {patterns: [devImports, ...patterns]}],
  },
});

const hermesMessage = 'Hermes does not implement this built-in.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'Iterator'].map(name => ({
      name,
      message: hermesMessage,
    })),
    'document',
    'window',
  ],
  'no-restricted-properties': [
    'error',
    {property: 'toSorted', message: hermesMessage},
    {object: 'Object', property: 'groupBy', message: hermesMessage},
    {object: 'Map', property: 'groupBy', message: hermesMessage},
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
      message: hermesMessage,
    },
    {
      selector:
        'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
      message: 'Hermes does not implement iterator helpers.',
    },
  ],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  globals: {atob: 'readonly', btoa: 'readonly', TextEncoder: 'readonly'},
  ignorePatterns: ['build/', 'coverage/', 'test-results/', '!.*.js'],
  overrides: [
    {files: SHIPPED_FILES, rules: hermesRules},
    restrictImports(['./index.js'], []),
    restrictImports(['./App.js', 'src/styles/**'], [serviceImports]),
    restrictImports(['src/services/**'], banLayersAbove('domain')),
    // This service is a component, so it shares the app's dialog parts.
    restrictImports(
      ['src/services/dateTimePicker/**'],
      banLayersAbove('components'),
    ),
    ...LAYERS.map(layer =>
      restrictImports(
        [`src/${layer}/**`],
        [
          serviceImports,
          ...banLayersAbove(layer),
          ...(bannedPackagesByLayer[layer] ?? []),
        ],
      ),
    ),
    {
      files: ['**/*.js'],
      excludedFiles: SHIPPED_FILES,
      env: {node: true, es2022: true},
    },
    {files: ['dev/**', 'e2e/**'], env: {browser: true}},
    {
      files: ['__tests__/**'],
      globals: {setTimeZone: 'readonly'},
      rules: {
        'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
      },
    },
  ],
};
