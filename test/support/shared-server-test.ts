import { test as baseTest } from 'vitest';
import type { Account, OfficeAccount } from '../../dev/fixtures/accounts';
import { START_TIME, startTestServer, type TestServer } from './test-server';

interface Fixtures {
  sharedServer: TestServer;
  server: TestServer;
  office: OfficeAccount;
  provider: Account & { licenseId: string };
}

/**
 * Like `test` in api-test.ts, but a file's tests share one server and database, which is several times faster.
 * Each test starts at `START_TIME` with new accounts, and must assert only on the rows that it created.
 */
export const test = baseTest.extend<Fixtures>({
  sharedServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  server: async ({ sharedServer }, provide) => {
    sharedServer.clock.setTime(START_TIME);
    await provide(sharedServer);
  },
  office: async ({ server }, provide) => provide(await server.createOffice()),
  provider: async ({ server }, provide) => provide(await server.createProvider()),
});
