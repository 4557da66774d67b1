const UNCOMPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@invertase',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-redux',
];

const shared = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/shared/native/test/setup.js',
  ],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {...shared, displayName: 'ios'},
    {
      ...shared,
      displayName: 'android',
      haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
      testMatch: ['<rootDir>/src/shared/native/**/*.test.*'],
    },
  ],
};
