import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

const globalSetup = ['dev/browser/globalSetup.ts', 'server/src/testing/globalSetup.ts'];

// Vitest runs *.test.ts in Node. Jest runs *.test.tsx, the tests that need React Native.
export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Vitest's default leaves one of two cores idle.
    maxWorkers: Math.min(availableParallelism(), 4),
    // Without isolation a worker imports each module once. Only the app's tests have module state.
    projects: [
      {
        extends: true,
        test: {
          name: 'app',
          include: ['{mobile,dev}/**/*.test.ts'],
          globalSetup,
        },
      },
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'], isolate: false } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/*.test.ts'],
          isolate: false,
          globalSetup,
        },
      },
    ],
  },
});
