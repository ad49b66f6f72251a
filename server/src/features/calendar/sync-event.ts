import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@dental-shifts/domain/duration';
import { loadBooking } from '../../access/bookings';
import { lockProvider } from '../../access/providers';
import type { Transaction } from '../../core/context';
import type { Database, Row } from '../../core/database';
import { publishEvent } from '../../core/events';
import { defineJob, enqueueJob, type Job, type JobContext } from '../../core/jobs';
import { decryptText } from '../../core/secrets';
import type { Calendar, CalendarOutcome } from '../../services/calendar';
import { notifyUser } from '../notifications/notify';
import { buildBookingEvent } from './booking-event';
import { findActiveConnection, findConnection } from './connections';

const MAX_RETRY_COUNT = 3;
const MAX_BACKOFF_MS = 10 * MINUTE_MS;

interface SyncAttempt {
  bookingId: string;
  providerId: string;
  retryCount: number;
  /** Throttling backs off without using up the retries. */
  throttleCount: number;
}

function loadEvent(db: Database, bookingId: string): Promise<Row<'calendarEvents'>> {
  return db.selectFrom('calendarEvents').selectAll().where('bookingId', '=', bookingId).executeTakeFirstOrThrow();
}

/** Always reads the booking as it is now, because retried jobs overtake each other. */
async function matchEventToBooking(
  { db, config }: JobContext,
  calendar: Calendar,
  connection: Row<'calendarConnections'>,
  event: Row<'calendarEvents'>,
): Promise<CalendarOutcome> {
  const refreshToken = decryptText(config, connection.encryptedRefreshToken);
  const booking = await loadBooking(db, event.bookingId);
  if (booking.status === 'cancelled') return calendar.deleteEvent(refreshToken, event.eventId);
  return calendar.saveEvent(refreshToken, event.eventId, await buildBookingEvent(db, booking));
}

export function scheduleSyncAttempt(tx: Transaction, attempt: SyncAttempt): Promise<void> {
  const failureCount = attempt.retryCount + attempt.throttleCount;
  const delayMs =
    failureCount === 0 ? 0 : Math.min(MAX_BACKOFF_MS, (2 ** (failureCount - 1) + Math.random()) * SECOND_MS);
  // No job key: it could merge this attempt into a job that was unlocked while running, and be deleted with it.
  return enqueueJob(tx, syncCalendarEvent, attempt, { delayMs });
}

/** One bell item covers every booking that fails before the provider retries. */
async function markSyncFailed(tx: Transaction, { bookingId, providerId }: Row<'calendarEvents'>): Promise<void> {
  const earlierFailure = await tx.db
    .selectFrom('calendarEvents')
    .select('bookingId')
    .where('providerId', '=', providerId)
    .where('status', '=', 'failed')
    .executeTakeFirst();
  await tx.db.updateTable('calendarEvents').set({ status: 'failed' }).where('bookingId', '=', bookingId).execute();
  if (earlierFailure) return publishEvent(tx, { type: 'dataChanged', userId: providerId, officeId: null });
  return notifyUser(tx, providerId, {
    type: 'calendarSyncFailed',
    title: 'Calendar sync failed',
    body: 'Your bookings are not affected. You can retry from your profile.',
  });
}

async function dropConnection(tx: Transaction, providerId: string): Promise<void> {
  await tx.db.deleteFrom('calendarConnections').where('providerId', '=', providerId).execute();
  await notifyUser(tx, providerId, {
    type: 'calendarDisconnected',
    title: 'Google Calendar was disconnected',
    body: 'Connect it again from your profile to keep your shifts in sync.',
  });
}

async function recordOutcome(
  tx: Transaction,
  attempt: SyncAttempt,
  event: Row<'calendarEvents'>,
  { kind }: CalendarOutcome,
): Promise<unknown> {
  const update = tx.db.updateTable('calendarEvents').where('bookingId', '=', event.bookingId);
  switch (kind) {
    case 'done':
      return update.set({ status: 'synced' }).execute();
    case 'idTaken':
      await update.set({ eventId: randomUUID(), revision: event.revision + 1 }).execute();
      return scheduleSyncAttempt(tx, attempt);
    case 'throttled':
      return scheduleSyncAttempt(tx, { ...attempt, throttleCount: attempt.throttleCount + 1 });
    case 'transientFailure':
      return attempt.retryCount < MAX_RETRY_COUNT
        ? scheduleSyncAttempt(tx, { ...attempt, retryCount: attempt.retryCount + 1 })
        : markSyncFailed(tx, event);
    case 'permanentFailure':
      return markSyncFailed(tx, event);
    case 'grantLost':
      return dropConnection(tx, event.providerId);
  }
}

export const syncCalendarEvent: Job<SyncAttempt> = defineJob('sync-calendar-event', async (context, attempt) => {
  const { db, services, log } = context;
  const { bookingId, providerId } = attempt;
  const event = await loadEvent(db, bookingId);
  const connection = await findActiveConnection(db, providerId);
  if (!services.calendar || !connection) return;

  const outcome = await matchEventToBooking(context, services.calendar, connection, event);
  if (outcome.kind !== 'done') log.warn({ bookingId, outcome }, 'calendar sync did not succeed');

  await context.transact(async (tx) => {
    await lockProvider(tx, providerId);
    const { revision } = await loadEvent(tx.db, bookingId);
    const currentConnection = await findConnection(tx.db, providerId);
    // If the booking or the grant changed during the call, `outcome` no longer describes the event's state.
    const isOutdated =
      revision !== event.revision || currentConnection?.encryptedRefreshToken !== connection.encryptedRefreshToken;
    await (isOutdated
      ? scheduleSyncAttempt(tx, { ...attempt, retryCount: 0, throttleCount: 0 })
      : recordOutcome(tx, attempt, event, outcome));
  });
});
