// Packages that ship ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'expo-checkbox',
  'immer',
  'marked',
  'nanoid',
  'p-limit',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'stemmer',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/app/**/*.test.{js,jsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  testTimeout: 120_000,
};
