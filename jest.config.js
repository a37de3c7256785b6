const preset = require('@react-native/jest-preset');

// These packages publish only ES modules or untranspiled source.
const transformedPackages = [
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  testEnvironment: '<rootDir>/__tests__/support/TimeZoneEnvironment.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  testTimeout: 60000,
  transform: {...preset.transform, '^.+\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')}))`,
  ],
};
