const reactNativePreset = require('@react-native/jest-preset');

/** Packages that ship ES modules or Flow, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@notifee/react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-[^/]+',
  'internmap',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: ['**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      testPathIgnorePatterns: ['<rootDir>/test/(e2e|screenshots)/'],
      transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      ],
    },
    {
      displayName: 'dev',
      testEnvironment: 'node',
      roots: ['<rootDir>/dev'],
      testMatch: ['**/*.test.ts'],
    },
  ],
};
