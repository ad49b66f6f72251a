import { notificationsApi, type Notification, type NotificationTarget } from '@dental-shifts/domain/notifications/api';
import type { NotificationType } from '@dental-shifts/domain/notifications/notification-type';
import { formatCount } from '@dental-shifts/domain/plural';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Row } from '../../core/database';
import type { DB } from '../../core/database-types';
import { loadPage } from '../../core/paging';
import { defineRoute } from '../../core/route';

type NotificationRow = Row<'notifications'> & { branchName: string | null };

export function selectNotifications(db: Database): SelectQueryBuilder<DB, 'notifications', NotificationRow> {
  return db
    .selectFrom('notifications')
    .selectAll()
    .select(sql<string | null>`(SELECT name FROM branches WHERE id = notifications.branch_id)`.as('branchName'));
}

export function formatNotificationBody({
  body,
  shiftCount,
}: Pick<Row<'notifications'>, 'body' | 'shiftCount'>): string {
  return shiftCount > 1 ? `${body}, and ${formatCount(shiftCount - 1, 'more date')}` : body;
}

export function toNotificationTarget({
  id,
  type,
  shiftId,
  conversationId,
  ticketId,
}: Row<'notifications'>): NotificationTarget {
  return { notificationId: id, type: type as NotificationType, shiftId, conversationId, ticketId };
}

export function toNotification(row: NotificationRow): Notification {
  return {
    ...toNotificationTarget(row),
    title: row.title,
    body: formatNotificationBody(row),
    branchName: row.branchName,
    isRead: row.readAt !== null,
    createdAt: row.createdAt.toISOString(),
  };
}

export const listNotifications = defineRoute(notificationsApi.listNotifications, ({ db, actor }, { cursor }) => {
  const query = selectNotifications(db).where('userId', '=', actor.userId);
  return loadPage(query, { columns: ['createdAt', 'id'], direction: 'desc', cursor }, toNotification);
});
