const { availableParallelism } = require('node:os');

// Without it Expo replaces fetch with a native module, and axios cannot reach the test server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Packages that are published as untranspiled source or as ES modules.
const TRANSFORMED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|p-limit|yocto-queue';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: './tests/support/babel.config.js',
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '\\.css$': '<rootDir>/tests/support/emptyModule.js' },
    setupFiles: ['<rootDir>/mobile/jest.setup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/failOnConsole.js'],
  };
}

// Jest runs *.test.tsx, the tests that need React Native. Vitest runs *.test.ts in Node.
module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/tests/support/globalSetup.js',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.js',
  // Jest's default leaves one of two cores idle.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
};
