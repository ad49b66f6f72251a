import { addReliabilityPoints, type ReliabilityReason } from '@dental-shifts/domain/bookings/reliability';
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
  await tx.db
    .insertInto('reliabilityChanges')
    .values({
      providerId: provider.id,
      bookingId: booking.id,
      reason,
      points: reliabilityAfter - provider.reliability,
      reliabilityAfter,
      createdAt: tx.now,
    })
    .execute();
}
