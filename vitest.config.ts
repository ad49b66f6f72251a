import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,app}/src/**/*.test.ts', 'test/{api,services,simulation}/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    testTimeout: 90_000,
    hookTimeout: 90_000,
  },
});
