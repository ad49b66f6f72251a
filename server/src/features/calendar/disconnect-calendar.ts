import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { sql } from 'kysely';
import { lockProvider } from '../../access/providers';
import type { Transaction } from '../../core/context';
import { evaluateCondition, type Database, type Row } from '../../core/database';
import { JOB_TIMEOUT_MS, defineJob, enqueueJob, type JobContext } from '../../core/jobs';
import { defineRoute } from '../../core/route';
import { decryptText } from '../../core/secrets';
import type { Calendar, CalendarOutcome } from '../../services/calendar';
import { findConnection } from './connections';

/** Throwing makes the job run again later. */
function throwIfRetryable({ kind, detail }: CalendarOutcome): void {
  if (kind === 'throttled' || kind === 'transientFailure')
    throw new Error(`Google call failed: kind=${kind} detail=${detail}`);
}

async function isDisconnecting(db: Database, providerId: string): Promise<boolean> {
  return (await findConnection(db, providerId))?.isDisconnecting === true;
}

async function endGoogleAccess(
  { db, config }: JobContext,
  calendar: Calendar,
  { providerId, encryptedRefreshToken }: Row<'calendarConnections'>,
): Promise<void> {
  const refreshToken = decryptText(config, encryptedRefreshToken);
  const events = await db
    .selectFrom('calendarEvents')
    .select('eventId')
    .where('providerId', '=', providerId)
    .where('status', '<>', 'synced')
    .execute();
  for (const { eventId } of events) throwIfRetryable(await calendar.deleteEvent(refreshToken, eventId));
  // Checked again, because revoking after a reconnect would end the new grant too.
  if (await isDisconnecting(db, providerId)) throwIfRetryable(await calendar.revokeGrant(refreshToken));
}

export const removeEventsAndRevoke = defineJob<{ providerId: string }>(
  'remove-events-and-revoke',
  async (context, { providerId }) => {
    const { db, services } = context;
    const connection = await findConnection(db, providerId);
    if (!connection?.isDisconnecting) return;

    // The stored token is deleted also when the operator has since removed the Google settings.
    if (services.calendar) await endGoogleAccess(context, services.calendar, connection);
    await db
      .deleteFrom('calendarConnections')
      .where('providerId', '=', providerId)
      .where('isDisconnecting', '=', true)
      .execute();
  },
);

function hasPendingSync(db: Database, providerId: string): Promise<boolean> {
  return evaluateCondition(
    db,
    sql`EXISTS (SELECT FROM calendar_events WHERE provider_id = ${providerId} AND status = 'pending')`,
  );
}

/** Future events are removed, because nothing would update them any more. The caller holds the provider's lock. */
export async function startCalendarDisconnect(tx: Transaction, providerId: string): Promise<void> {
  // A sync in flight could save its event after the removal, so the removal waits until any such job has timed out.
  const delayMs = (await hasPendingSync(tx.db, providerId)) ? JOB_TIMEOUT_MS : 0;
  const futureBookingIds = tx.db
    .selectFrom('bookings')
    .select('id')
    .where('providerId', '=', providerId)
    .where('endsAt', '>', tx.now);
  // The new revision stops a sync that is in flight from marking its event as synced, which would keep the event.
  await tx.db
    .updateTable('calendarEvents')
    .set((eb) => ({ status: 'pending', revision: eb('revision', '+', 1) }))
    .where('bookingId', 'in', futureBookingIds)
    .execute();
  await tx.db
    .updateTable('calendarConnections')
    .set({ isDisconnecting: true })
    .where('providerId', '=', providerId)
    .execute();
  await enqueueJob(tx, removeEventsAndRevoke, { providerId }, { delayMs });
}

export const disconnectCalendar = defineRoute(calendarApi.disconnectCalendar, ({ actor, transact }) =>
  transact(async (tx) => {
    await lockProvider(tx, actor.userId);
    await startCalendarDisconnect(tx, actor.userId);
  }),
);
