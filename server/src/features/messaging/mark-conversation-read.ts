import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { loadOwnConversation } from '../../access/conversations';
import { defineRoute } from '../../core/route';
import { markConversationNotificationsRead } from '../notifications/mark-read';

export const markConversationRead = defineRoute(
  messagingApi.markConversationRead,
  ({ actor, transact }, { conversationId }) =>
    transact(async (tx) => {
      await loadOwnConversation(tx.db, actor, conversationId);
      await tx.db
        .deleteFrom('unreadConversations')
        .where('userId', '=', actor.userId)
        .where('conversationId', '=', conversationId)
        .execute();
      await markConversationNotificationsRead(tx, actor.userId, conversationId);
    }),
);
