/** Packages that publish untranspiled code or ES modules only. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@bugsnag',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'd3-',
  'internmap',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testEnvironment: '<rootDir>/dev/testing/environment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  moduleNameMapper: {
    '^dev/(.*)$': '<rootDir>/dev/$1',
    // The React Native build of axios needs XMLHttpRequest, which Node lacks.
    '^axios$': require.resolve('axios'),
  },
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  // The default would leave one of two cores idle.
  maxWorkers: 2,
  testTimeout: 60_000,
};
