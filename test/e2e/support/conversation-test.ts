import type { Account, OfficeAccount } from '../../../dev/fixtures/accounts';
import { openConversation } from '../../support/conversations';
import { test as baseTest } from './e2e-test';

interface Fixtures {
  office: OfficeAccount;
  provider: Account;
  conversationId: string;
}

/** Lakeview Dental and Hana Sample, who has applied for its shift. */
export const test = baseTest.extend<Fixtures>({
  office: async ({ server }, provide) => provide(await server.createOffice()),
  provider: async ({ server }, provide) => provide(await server.createProvider()),
  conversationId: async ({ office, provider }, provide) => {
    const { conversationId } = await openConversation(office, provider);
    await provide(conversationId);
  },
});
