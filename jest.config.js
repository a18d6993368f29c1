const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/package.json'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/e2e/support/setupJest.ts'],
    // Reading a global is slow in Jest's sandbox, and React reads some of these for each element.
    sandboxInjectedGlobals: ['Array', 'Boolean', 'Error', 'Object', 'RegExp', 'String'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      // These are large, and already plain JavaScript.
      '/node_modules/react-native/Libraries/Renderer/implementations/',
      '/node_modules/expo/virtual/streams',
      '/node_modules/react-native-svg/lib/commonjs/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The Node build sends real HTTP requests to the test server.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    // A `.test.ts` file renders nothing, and only those in these directories depend on the platform.
    createProject('android', ['**/*.test.tsx', '<rootDir>/{device,hooks}/*.test.ts']),
  ],
  globalSetup: '<rootDir>/e2e/support/serveJestApis.ts',
  globalTeardown: '<rootDir>/e2e/support/stopJestApis.ts',
  // Each worker has an API with its own database connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 90_000,
  // The default of 500 ms reports a leak when a busy machine is merely slow to end a worker.
  workerGracefulExitTimeout: 5_000,
  workerIdleMemoryLimit: '1.5GB',
};
