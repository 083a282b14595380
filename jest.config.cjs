const { availableParallelism } = require('node:os');

// These packages ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@maplibre',
  '@shopify',
  'flatbush',
  'flatqueue',
  'geokdbush',
  'kdbush',
  'tinyqueue',
  'robust-predicates',
  'p-timeout',
];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    // Metro reads this source. In the CommonJS build, the gesture callbacks do not become worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/screens/support/nativeMocks.ts',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
