import { messagingApi, type Message } from '@dental-shifts/domain/messaging/api';
import { loadOwnConversation } from '../../access/conversations';
import type { Row } from '../../core/database';
import { loadPage } from '../../core/paging';
import { defineRoute } from '../../core/route';

/** Names each property, because socket frames do not pass through an output schema. */
export function toMessage({ id, conversationId, senderSide, body, isMasked, sentAt }: Row<'messages'>): Message {
  return { id, conversationId, senderSide, body, isMasked, sentAt: sentAt.toISOString() };
}

export const listMessages = defineRoute(
  messagingApi.listMessages,
  async ({ db, actor }, { conversationId, cursor }) => {
    await loadOwnConversation(db, actor, conversationId);
    const query = db.selectFrom('messages').selectAll().where('conversationId', '=', conversationId);
    return loadPage(query, { columns: ['sentAt', 'id'], direction: 'desc', cursor }, toMessage);
  },
);
