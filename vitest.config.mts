import { defineConfig } from 'vitest/config';

// Vitest runs *.test.ts in Node. Jest runs *.test.tsx, the tests that need React Native.
export default defineConfig({
  test: {
    exclude: ['**/node_modules/**', 'tests/smoke/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['{server,mobile,dev,tests}/**/*.test.ts'],
          globalSetup: 'server/src/testing/globalSetup.ts',
        },
      },
    ],
  },
});
