import { UNAUTHENTICATED_CLOSE_CODE, getConversationChannel, getUserChannel } from '@dental-shifts/domain/channels';
import { sql } from 'kysely';
import type { Database } from '../core/database';
import type { ServerEvent } from '../core/events';
import { toMessage } from '../features/messaging/list-messages';
import { selectNotifications, toNotification } from '../features/notifications/list-notifications';
import { getAccountChannel, getOfficeChannel, sendFrame, type SubscriberIndex } from './subscribers';

type EventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;

/** Reads the recipients from the index first, and full rows only for those who are connected to this server. */
async function deliverNotifications(
  db: Database,
  index: SubscriberIndex,
  { batchKey }: EventOf<'notificationsCreated'>,
): Promise<void> {
  const recipients = await db.selectFrom('notifications').select('userId').where('batchKey', '=', batchKey).execute();
  const connectedUserIds = recipients
    .map(({ userId }) => userId)
    .filter((userId) => index.listSubscribers(getUserChannel(userId)).length > 0);
  if (connectedUserIds.length === 0) return;

  const rows = await selectNotifications(db)
    .where('batchKey', '=', batchKey)
    .where('userId', '=', sql<string>`ANY(${connectedUserIds})`)
    .execute();
  for (const row of rows) {
    for (const { socket } of index.listSubscribers(getUserChannel(row.userId)))
      sendFrame(socket, { type: 'notification', notification: toNotification(row) });
  }
}

async function deliverMessage(
  db: Database,
  index: SubscriberIndex,
  { conversationId, messageId }: EventOf<'messageSent'>,
): Promise<void> {
  const subscribers = index.listSubscribers(getConversationChannel(conversationId));
  if (subscribers.length === 0) return;

  const row = await db.selectFrom('messages').selectAll().where('id', '=', messageId).executeTakeFirst();
  if (row) for (const { socket } of subscribers) sendFrame(socket, { type: 'message', message: toMessage(row) });
}

function deliverRefresh(index: SubscriberIndex, { userId, officeId, exceptSessionId }: EventOf<'dataChanged'>): void {
  const subscribers = new Set([
    ...(userId ? index.listSubscribers(getAccountChannel(userId)) : []),
    ...(officeId ? index.listSubscribers(getOfficeChannel(officeId)) : []),
  ]);
  for (const { socket, actor } of subscribers)
    if (actor.sessionId !== exceptSessionId) sendFrame(socket, { type: 'refresh' });
}

async function closeRevokedSockets(
  db: Database,
  index: SubscriberIndex,
  { userId }: EventOf<'accessChanged'>,
): Promise<void> {
  const subscribers = index.listSubscribers(getAccountChannel(userId));
  if (subscribers.length === 0) return;

  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'officeId'])
    .where('userId', '=', userId)
    .where('suspendedAt', 'is', null)
    .execute();
  for (const subscriber of subscribers) {
    const { sessionId, officeId } = subscriber.actor;
    if (sessions.some((session) => session.id === sessionId && session.officeId === officeId)) continue;
    index.removeFromAllChannels(subscriber);
    subscriber.socket.close(UNAUTHENTICATED_CLOSE_CODE);
  }
}

export async function deliverEvent(db: Database, index: SubscriberIndex, event: ServerEvent): Promise<void> {
  if (index.isEmpty()) return;
  switch (event.type) {
    case 'notificationsCreated':
      return deliverNotifications(db, index, event);
    case 'messageSent':
      return deliverMessage(db, index, event);
    case 'dataChanged':
      return deliverRefresh(index, event);
    case 'accessChanged':
      return closeRevokedSockets(db, index, event);
  }
}
