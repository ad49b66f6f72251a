import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,app}/src/**/*.test.ts', 'test/{api,services,simulation}/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    // Each test has its own server and database, and importing the server again costs 3 s per file.
    isolate: false,
    // Workers often wait for the database, so three suit two cores. More could exceed PostgreSQL's 100 connections.
    maxWorkers: 3,
    testTimeout: 90_000,
    hookTimeout: 90_000,
  },
});
