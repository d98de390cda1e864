import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/test/**/*.test.ts', 'mobile/test/*.check.ts'],
    // Each test has a venue of its own, so files can share the server's loaded modules.
    isolate: false,
    // Much of a test's time is spent waiting for a disk or another process.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
