import { randomUUID } from 'node:crypto';
import type { NotificationType } from '@dental-shifts/domain/notifications/notification-type';
import { sql, type Expression } from 'kysely';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { publishEvent } from '../../core/events';
import { enqueueJob } from '../../core/jobs';
import { hashText } from '../../core/secrets';
import { emailNotifications } from './email-notifications';
import { pushNotifications } from './push-notifications';

/** News that must also reach a user who has only the browser, and so gets no push. */
const EMAILED_TYPES: readonly NotificationType[] = [
  'bookingConfirmed',
  'bookingCancelled',
  'licenseVerified',
  'licenseRejected',
  'licenseExpiring',
  'licenseExpired',
];

/** Each further date of a series restarts this delay, so that one mail and one push cover them all. */
const SERIES_DELIVERY_DELAY_MS = 1000;

export interface NewNotification {
  type: NotificationType;
  /** Title and body are also pushed, so they hold nothing sensitive. */
  title: string;
  body: string;
  shift?: Pick<Row<'shifts'>, 'id' | 'branchId' | 'seriesId'>;
  conversationId?: string;
  ticketId?: string;
  /** The user whom the text names. Deleting that account deletes the item. */
  namedUserId?: string;
  /** The recipient who caused the event. Their item starts as read, and is not pushed. */
  actorUserId?: string;
}

/**
 * Writes a bell item for each user that `recipients` selects, and queues its delivery. When one command notifies
 * a user of several dates of a series, the dates share one item.
 */
export async function notifyUsers(
  tx: Transaction,
  recipients: Expression<{ userId: string }>,
  notification: NewNotification,
): Promise<void> {
  const { type, title, body, shift, conversationId = null, ticketId = null, namedUserId = null } = notification;
  const batchKey = shift?.seriesId ? hashText([tx.commandId, shift.seriesId, type, title].join(':')) : randomUUID();
  const nowIfActor = sql`CASE WHEN user_id = ${notification.actorUserId ?? null} THEN ${tx.now}::timestamptz END`;

  const { numAffectedRows } = await sql`
    INSERT INTO notifications
      (batch_key, user_id, type, title, body, shift_id, branch_id, conversation_id, ticket_id, named_user_id,
        created_at, read_at, pushed_at)
    SELECT ${batchKey}, user_id, ${type}, ${title}, ${body}, ${shift?.id ?? null}, ${shift?.branchId ?? null},
      ${conversationId}, ${ticketId}, ${namedUserId}, ${tx.now}, ${nowIfActor}, ${nowIfActor}
    FROM (${recipients}) AS recipients
    ORDER BY user_id
    ON CONFLICT (batch_key, user_id) DO UPDATE SET shift_count = notifications.shift_count + 1`.execute(tx.db);
  if (!numAffectedRows) return;

  await publishEvent(tx, { type: 'notificationsCreated', batchKey });
  const delivery = { key: batchKey, delayMs: shift?.seriesId ? SERIES_DELIVERY_DELAY_MS : 0 };
  await enqueueJob(tx, pushNotifications, { batchKey }, delivery);
  if (EMAILED_TYPES.includes(type)) await enqueueJob(tx, emailNotifications, { batchKey }, delivery);
}

/** A recipient query for ids that are already in hand. */
export function selectUserIds(userIds: string[]): Expression<{ userId: string }> {
  return sql`SELECT DISTINCT unnest(${userIds}::uuid[]) AS user_id`;
}

export async function notifyUser(tx: Transaction, userId: string, notification: NewNotification): Promise<void> {
  await notifyUsers(tx, selectUserIds([userId]), notification);
}

/** Notifies the owner, and every delegate who is not suspended. */
export async function notifyOffice(tx: Transaction, officeId: string, notification: NewNotification): Promise<void> {
  const members = tx.db
    .selectFrom('users')
    .select('id as userId')
    .where('officeId', '=', officeId)
    .where((eb) => eb('suspendedAt', 'is', null).or('kind', '=', 'officeOwner'));
  await notifyUsers(tx, members, notification);
}
