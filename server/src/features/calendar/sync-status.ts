import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { lockProvider } from '../../access/providers';
import type { Database } from '../../core/database';
import { defineRoute } from '../../core/route';
import { findActiveConnection } from './connections';
import { requestCalendarSync } from './request-sync';

async function listFailedBookingIds(db: Database, providerId: string): Promise<string[]> {
  const events = await db
    .selectFrom('calendarEvents')
    .select('bookingId')
    .where('providerId', '=', providerId)
    .where('status', '=', 'failed')
    .execute();
  return events.map(({ bookingId }) => bookingId);
}

export const getCalendarStatus = defineRoute(calendarApi.getCalendarStatus, async ({ db, actor, services }) => {
  if (!services.calendar) return { connection: 'unavailable' as const, failedBookingIds: [] };
  const connection = await findActiveConnection(db, actor.userId);
  if (!connection) return { connection: 'disconnected' as const, failedBookingIds: [] };
  return { connection: 'connected' as const, failedBookingIds: await listFailedBookingIds(db, actor.userId) };
});

export const retryCalendarSync = defineRoute(calendarApi.retryCalendarSync, ({ actor, transact }) =>
  transact(async (tx) => {
    const { id: providerId } = await lockProvider(tx, actor.userId);
    for (const id of await listFailedBookingIds(tx.db, providerId)) await requestCalendarSync(tx, { id, providerId });
  }),
);
