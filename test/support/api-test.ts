import type { Settings } from '@dental-shifts/server/config';
import { test as baseTest } from 'vitest';
import type { Account, OfficeAccount } from '../../dev/fixtures/accounts';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { NEXT_MONDAY, START_TIME, startTestServer, type TestServer } from './test-server';

interface Fixtures {
  settings: Settings;
  server: TestServer;
  office: OfficeAccount;
  provider: Account & { licenseId: string };
  /** A shift of `office` next Monday: arrival at 7:45 AM, 8:00 AM to 5:00 PM, $50/h. */
  shiftId: string;
  /** The booking of that shift by `provider`. */
  bookingId: string;
}

async function provideServer(settings: Settings, provide: (server: TestServer) => Promise<void>) {
  const server = await startTestServer(settings);
  await provide(server);
  await server.stop();
}

/** Each test gets its own server and database. A fixture is created only for a test that names it. */
export const test = baseTest.extend<Fixtures>({
  settings: {},
  server: ({ settings }, provide) => provideServer(settings, provide),
  office: async ({ server }, provide) => provide(await server.createOffice()),
  provider: async ({ server }, provide) => provide(await server.createProvider()),
  shiftId: async ({ office }, provide) => provide(await postShift(office, NEXT_MONDAY)),
  bookingId: async ({ office, provider, shiftId }, provide) => provide(await bookShift(office, provider, shiftId)),
});

/**
 * Like `test`, but a file's tests share one server and database, which is faster.
 * Each test starts at `START_TIME` with new accounts, and must assert only on the rows that it created.
 */
export const sharedServerTest = test.extend<{ sharedServer: TestServer; server: TestServer }>({
  sharedServer: [({}, provide) => provideServer({}, provide), { scope: 'file' }],
  server: async ({ sharedServer }, provide) => {
    sharedServer.clock.setTime(START_TIME);
    await provide(sharedServer);
  },
});
