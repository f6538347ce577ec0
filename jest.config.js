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
          configFile: './mobile/babel.config.js',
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
    setupFiles: ['<rootDir>/tests/support/nativeMocks.js'],
  };
}

// Jest runs *.test.tsx, the tests that need React Native. Vitest runs *.test.ts in Node.
module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
};
