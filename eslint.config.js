const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const regexp = require('eslint-plugin-regexp');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const NETWORK_MESSAGE = 'The app makes no network calls.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection', 'WebTransport'];
const NETWORK_MEMBERS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'getResolvedSharedPayloadsAsync',
  'useIncomingShare',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'android',
    'ios',
    'dev/public/vendor',
    'test-results',
    'playwright-report',
  ]),
  expoConfig,
  regexp.configs['flat/recommended'],
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // The compiler and the test runners report unresolved names; these rules parse every dependency again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-definitions': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: 'Temporal', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'Pass development behavior in from dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_MEMBERS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { property: 'formatRange', message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': ['error', { patterns: [{ group: ['expo/fetch', 'node:*'], message: NETWORK_MESSAGE }] }],
      'no-restricted-syntax': [
        'error',
        { selector: `ImportSpecifier[imported.name=/^(${NETWORK_MEMBERS.join('|')})$/]`, message: NETWORK_MESSAGE },
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        { selector: 'Literal[value="web"], Property[key.name="web"]', message: 'Pass browser behavior in from dev/.' },
      ],
    },
  },
  { files: ['**/*.config.js', '.*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
