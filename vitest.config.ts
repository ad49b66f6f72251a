import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,app}/src/**/*.test.ts', 'test/{api,services,simulation}/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    // Each test has its own server and database, and importing the server again costs 3 s per file.
    isolate: false,
    testTimeout: 90_000,
    hookTimeout: 90_000,
  },
});
