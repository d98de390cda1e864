import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/test/**/*.test.ts', 'mobile/test/*.check.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
