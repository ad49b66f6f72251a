import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import type { SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../../core/context';
import type { DB } from '../../core/database-types';
import { defineRoute } from '../../core/route';

type NotificationIds = SelectQueryBuilder<DB, 'notifications', { id: string }>;

/** A locked row is being read or deleted by another transaction. Skipping it loses nothing and rules out a deadlock. */
function selectUnreadIds(tx: Transaction): NotificationIds {
  return tx.db.selectFrom('notifications').select('id').where('readAt', 'is', null).forUpdate().skipLocked();
}

async function markRead(tx: Transaction, notificationIds: NotificationIds): Promise<void> {
  await tx.db.updateTable('notifications').set({ readAt: tx.now }).where('id', 'in', notificationIds).execute();
}

export async function markConversationNotificationsRead(
  tx: Transaction,
  userId: string,
  conversationId: string,
): Promise<void> {
  await markRead(tx, selectUnreadIds(tx).where('userId', '=', userId).where('conversationId', '=', conversationId));
}

/** Makes room for a newer item, so that a run of messages leaves one in the bell. */
export async function deleteUnreadConversationNotifications(
  tx: Transaction,
  userIds: string[],
  conversationId: string,
): Promise<void> {
  const notificationIds = selectUnreadIds(tx)
    .where('userId', 'in', userIds)
    .where('conversationId', '=', conversationId);
  await tx.db.deleteFrom('notifications').where('id', 'in', notificationIds).execute();
}

export const markNotificationsRead = defineRoute(
  notificationsApi.markNotificationsRead,
  ({ actor, transact }, { notificationId }) =>
    transact(async (tx) => {
      const ownIds = selectUnreadIds(tx).where('userId', '=', actor.userId);
      await markRead(tx, notificationId ? ownIds.where('id', '=', notificationId) : ownIds);
    }),
);
