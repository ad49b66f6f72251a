import { lockShifts } from '../../access/locks';
import type { Transaction } from '../../core/context';
import { DELETED_PROVIDER_NAME } from '../providers/provider-record';
import { updateShift } from '../shifts/transitions';
import { replaceNames } from './replace-names';

/** The names that an office can have seen: the current one, and those on licenses that staff verified. */
async function listKnownNames(tx: Transaction, providerId: string): Promise<string[]> {
  const rows = await tx.db
    .selectFrom('licenses')
    .select('fullName')
    .where('providerId', '=', providerId)
    .where('reviewedAt', 'is not', null)
    .where('reviewReason', 'is', null)
    .union(tx.db.selectFrom('providers').select('fullName').where('id', '=', providerId))
    .execute();
  return rows.map(({ fullName }) => fullName);
}

/**
 * Locks every shift that the provider was ever booked for, and removes the provider's name from its notes.
 * The caller holds the provider's lock, and no shift's.
 */
export async function anonymizeShiftNotes(tx: Transaction, providerId: string): Promise<void> {
  const fullNames = await listKnownNames(tx, providerId);
  const bookings = await tx.db.selectFrom('bookings').select('shiftId').where('providerId', '=', providerId).execute();
  const shiftIds = bookings.map(({ shiftId }) => shiftId);

  for (const shift of await lockShifts(tx, shiftIds)) {
    const notes = replaceNames(shift.notes, fullNames, DELETED_PROVIDER_NAME);
    if (notes !== shift.notes) await updateShift(tx, shift, { notes });
  }
}
