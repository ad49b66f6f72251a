import { ACTIVE_APPLICATION_STATUSES } from '@dental-shifts/domain/applications/application-status';
import { DAY_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { lockApplications } from '../../access/locks';
import type { Transaction } from '../../core/context';
import { defineSweep } from '../../core/jobs';

/** Starts the 24 hours after which the shift's unanswered applications are stale. Returns their providers' ids. */
export async function closeApplications(tx: Transaction, shiftId: string, shiftClosedAt: Date): Promise<string[]> {
  await lockApplications(tx, [shiftId]);
  const applications = await tx.db
    .updateTable('applications')
    .set({ shiftClosedAt })
    .where('shiftId', '=', shiftId)
    .where('status', 'in', ACTIVE_APPLICATION_STATUSES)
    .returning('providerId')
    .execute();
  return applications.map(({ providerId }) => providerId);
}

/** For a shift whose booking was cancelled. */
export async function releaseAcceptedApplication(tx: Transaction, shiftId: string): Promise<void> {
  await lockApplications(tx, [shiftId]);
  await tx.db
    .updateTable('applications')
    .set({ status: 'withdrawn', endReason: 'bookingCancelled' })
    .where('shiftId', '=', shiftId)
    .where('status', '=', 'accepted')
    .execute();
}

export const markStaleApplications = defineSweep('mark-stale-applications', async ({ db, now }) => {
  const dueApplications = db
    .selectFrom('applications')
    .select('id')
    .where('status', 'in', ACTIVE_APPLICATION_STATUSES)
    .where('shiftClosedAt', '<=', addMilliseconds(now, -DAY_MS))
    .forNoKeyUpdate()
    .skipLocked();
  await db.updateTable('applications').set({ status: 'stale' }).where('id', 'in', dueApplications).execute();
});
