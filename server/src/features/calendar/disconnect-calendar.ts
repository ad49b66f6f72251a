import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { lockProvider } from '../../access/providers';
import type { Transaction } from '../../core/context';
import { defineJob, enqueueJob } from '../../core/jobs';
import { defineRoute } from '../../core/route';
import { decryptText } from '../../core/secrets';
import type { CalendarOutcome } from '../../services/calendar';
import { findConnection } from './connections';

/** Throwing makes the job run again later. */
function throwIfRetryable({ kind, detail }: CalendarOutcome): void {
  if (kind === 'throttled' || kind === 'transientFailure')
    throw new Error(`Google call failed: kind=${kind} detail=${detail}`);
}

export const removeEventsAndRevoke = defineJob<{ providerId: string }>(
  'remove-events-and-revoke',
  async ({ db, config, services: { calendar } }, { providerId }) => {
    const connection = await findConnection(db, providerId);
    if (!calendar || !connection) return;
    const refreshToken = decryptText(config, connection.encryptedRefreshToken);
    // Checked before every call, because revoking after a reconnect would end the new grant too.
    const isStillDisconnecting = async (): Promise<boolean> =>
      (await findConnection(db, providerId))?.isDisconnecting === true;

    const events = await db
      .selectFrom('calendarEvents')
      .select('eventId')
      .where('providerId', '=', providerId)
      .where('status', '<>', 'synced')
      .execute();
    for (const { eventId } of events) {
      if (await isStillDisconnecting()) throwIfRetryable(await calendar.deleteEvent(refreshToken, eventId));
    }
    if (await isStillDisconnecting()) throwIfRetryable(await calendar.revokeGrant(refreshToken));
    await db
      .deleteFrom('calendarConnections')
      .where('providerId', '=', providerId)
      .where('isDisconnecting', '=', true)
      .execute();
  },
);

/** Future events are removed, because nothing would update them any more. The caller holds the provider's lock. */
export async function startCalendarDisconnect(tx: Transaction, providerId: string): Promise<void> {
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
  await enqueueJob(tx, removeEventsAndRevoke, { providerId }, { key: providerId });
}

export const disconnectCalendar = defineRoute(calendarApi.disconnectCalendar, ({ actor, transact }) =>
  transact(async (tx) => {
    await lockProvider(tx, actor.userId);
    await startCalendarDisconnect(tx, actor.userId);
  }),
);
