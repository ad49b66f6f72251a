/**
 * Every change of a shift's status. The caller holds the shift's lock and passes the row that it read under it.
 *
 *   open   → filled, expired, deleted, cancelled
 *   filled → open, completed, cancelled
 */
import type { Updateable } from 'kysely';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import type { Shifts } from '../../core/database-types';
import { publishEvent } from '../../core/events';
import { closeApplications, releaseAcceptedApplication } from '../applications/close-applications';
import { notifyApplicants } from '../applications/notify-applicants';
import { ignoreUnansweredPings } from '../pings/resolve-pings';
import { announceReopenedShift } from './announce-shifts';

/** Updates the shift only where its status and version are still those of `shift`, and increments the version. */
export async function updateShift(
  tx: Transaction,
  shift: Row<'shifts'>,
  changes: Updateable<Shifts>,
): Promise<Row<'shifts'>> {
  return tx.db
    .updateTable('shifts')
    .set({ ...changes, version: shift.version + 1 })
    .where('id', '=', shift.id)
    .where('status', '=', shift.status)
    .where('version', '=', shift.version)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function fillShift(tx: Transaction, shift: Row<'shifts'>): Promise<void> {
  await updateShift(tx, shift, { status: 'filled' });
  await ignoreUnansweredPings(tx, shift.id);
}

/** Returns a filled shift to the marketplace at its posted terms. */
export async function reopenShift(tx: Transaction, shift: Row<'shifts'>, formerProviderId: string): Promise<void> {
  await updateShift(tx, shift, { status: 'open' });
  await releaseAcceptedApplication(tx, shift.id);
  await announceReopenedShift(tx, shift, formerProviderId);
}

export async function completeShift(tx: Transaction, shift: Row<'shifts'>): Promise<void> {
  await updateShift(tx, shift, { status: 'completed' });
}

/** The caller ends the booking and notifies its provider. */
export async function cancelFilledShift(tx: Transaction, shift: Row<'shifts'>): Promise<void> {
  await updateShift(tx, shift, { status: 'cancelled' });
  await releaseAcceptedApplication(tx, shift.id);
}

export async function closeOpenShift(
  tx: Transaction,
  shift: Row<'shifts'>,
  status: 'expired' | 'deleted' | 'cancelled',
): Promise<void> {
  await updateShift(tx, shift, { status });
  await ignoreUnansweredPings(tx, shift.id);
  const applicantIds = await closeApplications(tx, shift.id, status === 'expired' ? shift.endsAt : tx.now);

  if (status === 'expired') {
    await publishEvent(tx, { type: 'dataChanged', userId: null, officeId: shift.officeId });
    return;
  }
  await notifyApplicants(tx, shift, applicantIds, {
    type: 'shiftClosed',
    title: 'The office removed a shift you applied for',
  });
}
