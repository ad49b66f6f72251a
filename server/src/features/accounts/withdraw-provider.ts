import { lockProviders } from '../../access/locks';
import type { Transaction } from '../../core/context';
import { withdrawAllApplications } from '../applications/withdraw-application';
import { releaseFutureBookings } from '../bookings/release-bookings';

/** Takes a deleted or suspended provider off every shift that has not started. */
export async function withdrawProvider(tx: Transaction, providerId: string): Promise<void> {
  await lockProviders(tx, [providerId]);
  await releaseFutureBookings(tx, providerId);
  await withdrawAllApplications(tx, providerId);
}
