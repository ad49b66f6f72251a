import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import type { NotificationType } from '@dental-shifts/domain/notifications/notification-type';
import type { Settings } from '@dental-shifts/server/config';
import { test as baseTest } from 'vitest';
import type { Account, OfficeAccount } from '../../dev/fixtures/accounts';
import { startTestServer, type TestServer } from './test-server';

interface Fixtures {
  settings: Settings;
  server: TestServer;
  office: OfficeAccount;
  provider: Account & { licenseId: string };
}

/** Each test gets its own server and database. `office` and `provider` are created only for a test that names them. */
export const test = baseTest.extend<Fixtures>({
  settings: {},
  server: async ({ settings }, provide) => {
    const server = await startTestServer(settings);
    await provide(server);
    await server.stop();
  },
  office: async ({ server }, provide) => provide(await server.createOffice()),
  provider: async ({ server }, provide) => provide(await server.createProvider()),
});

export async function listBellItems(account: Account, type: NotificationType) {
  const { items } = await account.call(notificationsApi.listNotifications, {});
  return items.filter((item) => item.type === type);
}
