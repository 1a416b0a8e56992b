// Packages that are published as ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'nanoid',
  'react-native',
  'uuid',
];

module.exports = {
  displayName: 'ios',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // Metro's entry point. With `main`, the gesture handler's imports load a second copy.
  moduleNameMapper: {
    '^react-native-reanimated$': 'react-native-reanimated/src',
  },
  rootDir: '../..',
  roots: ['<rootDir>/test/ios'],
  setupFilesAfterEnv: ['<rootDir>/test/ios/setup.ts'],
  clearMocks: true,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
  ],
};
