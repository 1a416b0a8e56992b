// Each directory of app/ may import only from those listed after it.
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'pdf',
  'store',
  'api',
  'gear',
  'i18n',
  'theme',
  'device',
  'types',
].map(name => `app/${name}`);

const IMPORT_BOUNDARIES = [
  { target: 'contract', from: ['app', 'native', 'server', 'dev', 'test'] },
  { target: 'server', from: ['app', 'native', 'dev', 'test'] },
  { target: 'app', from: ['native', 'server', 'dev', 'test'] },
  { target: ['native', 'index.js'], from: ['server', 'dev', 'test'] },
  { target: 'dev', from: 'test' },
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1),
  })),
];

const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-pdf',
  'react-native-share',
  'react-native-vision-camera',
].map(name => ({ name, message: 'Use the interface in app/device/.' }));

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
].map(entry => ({ ...entry, message: 'Hermes does not implement it.' }));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/build/', '/ios/', '/test-results/', '/vendor/', '!.*.js'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    curly: 'error',
    // React Navigation calls its `layout` props as plain functions.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'no-nested-ternary': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
    'import/order': [
      'error',
      { alphabetize: { order: 'asc' }, 'newlines-between': 'never' },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          { fixStyle: 'inline-type-imports' },
        ],
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['app/**', 'contract/**', 'native/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'TextDecoder',
          'structuredClone',
          'document',
          'window',
        ],
        'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      },
    },
    {
      files: ['app/**'],
      rules: {
        'no-restricted-imports': ['error', { paths: DEVICE_LIBRARIES }],
      },
    },
    {
      files: ['test/**'],
      // Playwright requires a destructured first parameter, even an empty one.
      rules: { 'no-empty-pattern': 'off' },
    },
  ],
};
