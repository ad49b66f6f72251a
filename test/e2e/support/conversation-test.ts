import { openConversation } from '../../support/conversations';
import { test as bookingTest } from './booking-test';

/** `conversationId` is between `office` and `provider`, who has applied for its shift. */
export const test = bookingTest.extend<{ conversationId: string }>({
  conversationId: async ({ office, provider }, provide) => {
    const { conversationId } = await openConversation(office, provider);
    await provide(conversationId);
  },
});
