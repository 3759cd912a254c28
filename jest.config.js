const androidPreset = require('jest-expo/android/jest-preset');

// A zone with daylight-saving time, so that date logic is tested across its changes. In winter it equals UTC.
process.env.TZ = 'Europe/London';

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@noble',
  '@shopify/flash-list',
  'lucide-react-native',
  'p-limit',
  'react-error-boundary',
  'uuid',
  'yocto-queue',
];

const transformOptions = {
  transform: { ...androidPreset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/server/.venv', '<rootDir>/artifacts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
};

module.exports = {
  testTimeout: 30_000,
  // A worker's heap grows with each test file. Jest gives a worker 500 ms to exit, and freeing gigabytes takes longer.
  workerIdleMemoryLimit: '500MB',
  projects: [
    {
      ...transformOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      setupFilesAfterEnv: ['<rootDir>/dev/testing/logic-test-setup.ts'],
      testMatch: ['<rootDir>/**/*.test.ts'],
    },
    {
      ...transformOptions,
      displayName: 'screens',
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver.js',
      // As Metro does. The worklets plugin cannot recognize the gesture callbacks in the precompiled build.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/screen-test-setup.ts'],
      testMatch: ['<rootDir>/**/*.test.tsx'],
    },
  ],
};
