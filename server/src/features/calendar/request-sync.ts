import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { findActiveConnection } from './connections';
import { scheduleSyncAttempt } from './sync-event';

/**
 * Asks for Google Calendar to match the booking after the transaction commits, so a calendar fault cannot undo it.
 * The caller holds the provider's lock. Without a connection, an existing event stays pending until a reconnect.
 */
export async function requestCalendarSync(
  tx: Transaction,
  { id: bookingId, providerId }: Pick<Row<'bookings'>, 'id' | 'providerId'>,
): Promise<void> {
  await tx.db
    .updateTable('calendarEvents')
    .set((eb) => ({ status: 'pending', revision: eb('revision', '+', 1) }))
    .where('bookingId', '=', bookingId)
    .execute();
  if (!(await findActiveConnection(tx.db, providerId))) return;

  await tx.db
    .insertInto('calendarEvents')
    .values({ bookingId, providerId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await scheduleSyncAttempt(tx, { bookingId, providerId, retryCount: 0, throttleCount: 0 });
}
