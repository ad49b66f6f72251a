import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { ApiError, createNotFoundError } from '@dental-shifts/domain/errors';
import { formatDate } from '@dental-shifts/domain/local-date';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { maskContacts } from '@dental-shifts/domain/messaging/mask-contacts';
import { sql } from 'kysely';
import { loadOwnConversation } from '../../access/conversations';
import { getParty, type Party } from '../../access/party';
import { loadShift } from '../../access/shifts';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { publishEvent } from '../../core/events';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { loadPartyNames } from '../../views/party-names';
import { deleteUnreadConversationNotifications } from '../notifications/mark-read';
import { notifyUsers, selectUserIds } from '../notifications/notify';

const MESSAGES_PER_USER: RateLimit = { name: 'messages-per-user', maxCount: 120, windowMs: 5 * MINUTE_MS };

/** A suspended owner could otherwise go on messaging through a delegate's account. */
async function assertOfficeOpen(tx: Transaction, officeId: string): Promise<void> {
  await tx.db
    .selectFrom('offices')
    .select('id')
    .where('id', '=', officeId)
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new ApiError('conflict', 'This office no longer sends or receives messages.'));
}

async function listRecipientIds(
  tx: Transaction,
  conversation: Row<'conversations'>,
  senderSide: Party['side'],
): Promise<string[]> {
  const users = await tx.db
    .selectFrom('users')
    .select('id')
    .where((eb) =>
      senderSide === 'office' ? eb('id', '=', conversation.providerId) : eb('officeId', '=', conversation.officeId),
    )
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .execute();
  return users.map(({ id }) => id);
}

/** Locks the conversation and returns an instant after its last message's, so that messages have one stable order. */
async function claimSentAt(tx: Transaction, conversationId: string): Promise<Date> {
  const { lastActivityAt } = await tx.db
    .updateTable('conversations')
    .set({ lastActivityAt: sql`greatest(${tx.now}, last_activity_at + interval '1 millisecond')`, isListed: true })
    .where('id', '=', conversationId)
    .returning('lastActivityAt')
    .executeTakeFirstOrThrow(() => createNotFoundError('conversation'));
  return lastActivityAt;
}

/** The item leaves out the message's text, because it is pushed to lock screens. */
async function notifyRecipients(
  tx: Transaction,
  conversation: Row<'conversations'>,
  senderSide: Party['side'],
  recipientIds: string[],
): Promise<void> {
  const conversationId = conversation.id;
  const shift = await loadShift(tx.db, conversation.shiftId);
  const names = await loadPartyNames(tx.db, conversation);
  await tx.db
    .insertInto('unreadConversations')
    .values(recipientIds.map((userId) => ({ userId, conversationId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await deleteUnreadConversationNotifications(tx, recipientIds, conversationId);
  await notifyUsers(tx, selectUserIds(recipientIds), {
    type: 'messageReceived',
    title: `New message from ${names[senderSide]}`,
    body: `About the ${shift.role} shift on ${formatDate(shift.localDate, 'medium')}`,
    shift,
    conversationId,
    namedUserId: senderSide === 'provider' ? conversation.providerId : undefined,
  });
}

export const sendMessage = defineRoute(
  messagingApi.sendMessage,
  async (context, { conversationId, body: typedBody }) => {
    const { actor } = context;
    await enforceRateLimit(context, MESSAGES_PER_USER, actor.userId);
    const senderSide = getParty(actor).side;
    const body = maskContacts(typedBody);

    return context.transact(async (tx) => {
      const conversation = await loadOwnConversation(tx.db, actor, conversationId);
      await assertOfficeOpen(tx, conversation.officeId);
      const sentAt = await claimSentAt(tx, conversationId);
      const recipientIds = await listRecipientIds(tx, conversation, senderSide);
      if (recipientIds.length === 0) throw new ApiError('conflict', 'This account no longer receives messages.');

      const { id: messageId } = await tx.db
        .insertInto('messages')
        .values({ conversationId, senderId: actor.userId, senderSide, body, isMasked: body !== typedBody, sentAt })
        .returning('id')
        .executeTakeFirstOrThrow();
      await publishEvent(tx, { type: 'messageSent', conversationId, messageId });
      await notifyRecipients(tx, conversation, senderSide, recipientIds);
      return { messageId };
    });
  },
);
