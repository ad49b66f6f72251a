import { sql } from 'kysely';
import { lockApplications } from '../../access/locks';
import { loadShift } from '../../access/shifts';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { buildEndApplications } from './end-applications';
import { notifyApplicants } from './notify-applicants';
import { notifyOfWithdrawal } from './withdraw-application';

async function declineOtherApplicants(tx: Transaction, shift: Row<'shifts'>): Promise<void> {
  const declined = await buildEndApplications(tx, 'shiftFilled').where('shiftId', '=', shift.id).execute();
  const providerIds = declined.map(({ providerId }) => providerId);
  await notifyApplicants(tx, shift, providerIds, {
    type: 'applicationDeclined',
    title: 'This shift went to someone else',
  });
}

/** An application's period is its shift's, moved by the difference between the offered and the posted clock times. */
async function withdrawOverlappingApplications(
  tx: Transaction,
  provider: Row<'providers'>,
  booking: Row<'bookings'>,
): Promise<void> {
  const withdrawn = await buildEndApplications(tx, 'bookedElsewhere')
    .where('providerId', '=', provider.id)
    .where(
      sql<boolean>`EXISTS (
        SELECT FROM shifts
        WHERE shifts.id = applications.shift_id AND shifts.status = 'open'
          AND shifts.arrives_at + (applications.start_time - shifts.start_time) < ${booking.endsAt}
          AND shifts.ends_at + (applications.end_time - shifts.end_time) > ${booking.arrivesAt}
      )`,
    )
    .execute();
  for (const { shiftId } of withdrawn) await notifyOfWithdrawal(tx, await loadShift(tx.db, shiftId), provider);
}

/** Accepts the booked provider's application, and ends every application that `booking` makes impossible. */
export async function acceptApplication(
  tx: Transaction,
  shift: Row<'shifts'>,
  provider: Row<'providers'>,
  booking: Row<'bookings'>,
): Promise<void> {
  await lockApplications(tx, [shift.id], provider.id);
  await tx.db
    .updateTable('applications')
    .set({ status: 'accepted' })
    .where('shiftId', '=', shift.id)
    .where('providerId', '=', provider.id)
    .execute();
  await declineOtherApplicants(tx, shift);
  await withdrawOverlappingApplications(tx, provider, booking);
}
