import { addReliabilityPoints, type ReliabilityReason } from '@dental-shifts/domain/bookings/reliability';
import { sql } from 'kysely';
import type { LockedBooking } from '../../access/bookings';
import type { Transaction } from '../../core/context';
import { updateProvider } from '../providers/provider-record';

/** The only writer of reliability, so that the figure always equals its history. */
export async function changeReliability(
  tx: Transaction,
  { provider, booking }: LockedBooking,
  reason: ReliabilityReason,
  points: number,
): Promise<void> {
  const reliabilityAfter = addReliabilityPoints(provider.reliability, points);
  await updateProvider(tx, provider.id, { reliability: reliabilityAfter });
  // The history is sorted by `createdAt`, and one sweep makes several changes with the same `tx.now`.
  const afterLastChange = sql`SELECT max(created_at) + interval '1 millisecond' FROM reliability_changes WHERE provider_id = ${provider.id}`;
  await tx.db
    .insertInto('reliabilityChanges')
    .values({
      providerId: provider.id,
      bookingId: booking.id,
      reason,
      points: reliabilityAfter - provider.reliability,
      reliabilityAfter,
      createdAt: sql`greatest(${tx.now}, (${afterLastChange}))`,
    })
    .execute();
}
