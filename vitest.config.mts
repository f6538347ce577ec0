import { defineConfig } from 'vitest/config';

// Vitest runs *.test.ts in Node. Jest runs *.test.tsx, the tests that need React Native.
export default defineConfig({
  test: {
    include: ['{domain,server,mobile,dev,tests}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'tests/smoke/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
