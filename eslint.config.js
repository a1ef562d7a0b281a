const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only from its own directory and the layers below it.
const LAYERS = [
  ['app'],
  ['components'],
  ['store'],
  ['lib/services'],
  ['lib/database', 'lib/pdf', 'lib/transfer'],
  ['lib/adapters'],
  ['lib/ports'],
  ['lib/domain', 'constants'],
];
const PRODUCTION_PATHS = ['index.tsx', 'App.tsx', 'modules', ...LAYERS.flat()];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  {
    target: LAYERS.flat().filter((layer) => layer !== 'lib/adapters'),
    from: 'lib/adapters',
    message: 'Only an entry point imports adapters.',
  },
  { target: PRODUCTION_PATHS, from: ['dev', 'scripts', '__tests__', 'e2e'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const APIS_MISSING_IN_HERMES = [
  ...['toSorted', 'toBase64', 'fromBase64', 'formatToParts', 'getRandomValues'].map((property) => ({
    property,
  })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property })
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
].map((api) => ({ ...api, message: HERMES_MESSAGE }));
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]';

module.exports = defineConfig([
  { ignores: ['output', '**/dist', 'ios', 'android', '**/.expo'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: PRODUCTION_PATHS.flatMap((path) => [path, `${path}/**/*.{ts,tsx}`]),
    rules: {
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'FinalizationRegistry', message: HERMES_MESSAGE },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
      ],
    },
  },
  // A script for GJS, which has its own module specifiers.
  {
    files: ['dev/node/print-webkit.js'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^gi://', '^system$'] }] },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
]);
