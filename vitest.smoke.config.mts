import { defineConfig } from 'vitest/config';

// A cold Metro bundle takes minutes, so this test is not part of `npm test`.
export default defineConfig({
  test: {
    include: ['tests/smoke/*.test.ts'],
    globalSetup: ['dev/browser/globalSetup.ts', 'server/src/testing/globalSetup.ts'],
    testTimeout: 900_000,
    hookTimeout: 300_000,
  },
});
