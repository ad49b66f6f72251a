import { MAX_UNREAD_COUNT, notificationsApi } from '@dental-shifts/domain/notifications/api';
import { sql } from 'kysely';
import { isConversationVisible } from '../../access/conversations';
import { defineRoute } from '../../core/route';

export const countUnread = defineRoute(notificationsApi.countUnread, ({ db, actor }) => {
  const notifications = db
    .selectFrom('notifications')
    .select('userId')
    .where('userId', '=', actor.userId)
    .where('readAt', 'is', null)
    .limit(MAX_UNREAD_COUNT);
  const conversations = db
    .selectFrom('unreadConversations')
    .innerJoin('conversations', 'conversations.id', 'unreadConversations.conversationId')
    .select('userId')
    .where('userId', '=', actor.userId)
    .where(isConversationVisible(actor))
    .limit(MAX_UNREAD_COUNT);
  return db
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM ${notifications} AS unread)`.as('notificationCount'),
      sql<number>`(SELECT count(*) FROM ${conversations} AS unread)`.as('conversationCount'),
    ])
    .executeTakeFirstOrThrow();
});
