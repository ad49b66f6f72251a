import type { Account, OfficeAccount } from '../../../dev/fixtures/accounts';
import { test as e2eTest } from './e2e-test';

/** `office` and `provider` are created only for a test that names them. */
export const test = e2eTest.extend<{ office: OfficeAccount; provider: Account }>({
  office: async ({ server }, provide) => provide(await server.createOffice()),
  provider: async ({ server }, provide) => provide(await server.createProvider()),
});
