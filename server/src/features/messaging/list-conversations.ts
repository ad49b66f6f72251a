import { createNotFoundError } from '@dental-shifts/domain/errors';
import { messagingApi, type Conversation } from '@dental-shifts/domain/messaging/api';
import type { Page } from '@dental-shifts/domain/paging';
import { sql, type Expression } from 'kysely';
import { isConversationVisible } from '../../access/conversations';
import { loadPage } from '../../core/paging';
import { defineRoute, type RequestContext } from '../../core/route';
import { selectShiftSummaries, toShiftSummary } from '../../views/shift-summary';

const IS_BOOKED = sql<boolean>`bookings.provider_id IS NOT DISTINCT FROM conversations.provider_id`;

/** Once a shift has closed, the empty conversations of those who were not booked would bury the others. */
const IS_LISTED = sql<boolean>`conversations.is_listed AND (
  shifts.status = 'open' OR ${IS_BOOKED} OR EXISTS (SELECT FROM messages WHERE conversation_id = conversations.id)
)`;

function loadConversationPage(
  { db, actor, now }: RequestContext<'party'>,
  filter: Expression<boolean>,
  cursor?: string,
): Promise<Page<Conversation>> {
  const query = selectShiftSummaries(db, actor)
    .innerJoin('conversations', 'conversations.shiftId', 'shifts.id')
    .innerJoin('providers', 'providers.id', 'conversations.providerId')
    .select([
      'conversations.id as conversationId',
      'conversations.providerId',
      'conversations.lastActivityAt',
      'providers.fullName as providerName',
      IS_BOOKED.as('isBooked'),
      sql<boolean>`EXISTS (
        SELECT FROM unread_conversations WHERE conversation_id = conversations.id AND user_id = ${actor.userId}
      )`.as('isUnread'),
      sql<string | null>`(
        SELECT body FROM messages WHERE conversation_id = conversations.id ORDER BY sent_at DESC LIMIT 1
      )`.as('lastMessageBody'),
    ])
    .where(isConversationVisible(actor))
    .where(filter);
  return loadPage(query, { columns: ['lastActivityAt', 'conversations.id'], direction: 'desc', cursor }, (row) => ({
    ...row,
    id: row.conversationId,
    shift: toShiftSummary(row, now),
    lastActivityAt: row.lastActivityAt.toISOString(),
  }));
}

export const listConversations = defineRoute(messagingApi.listConversations, (context, { cursor }) =>
  loadConversationPage(context, IS_LISTED, cursor),
);

export const getConversation = defineRoute(messagingApi.getConversation, async (context, { conversationId }) => {
  const { items } = await loadConversationPage(context, sql`conversations.id = ${conversationId}`);
  if (!items[0]) throw createNotFoundError('conversation');
  return items[0];
});
