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
  // Metro loads these from source. Their CommonJS builds lose worklets.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {...shared, displayName: 'ios', testPathIgnorePatterns: ['/android\\w+\\.test\\.']},
    {
      ...shared,
      displayName: 'android',
      haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
      testMatch: ['<rootDir>/src/{app,shared/native}/**/*.test.*'],
    },
  ],
};
