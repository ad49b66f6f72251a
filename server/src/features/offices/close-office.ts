import { lockOfficeExclusive } from '../../access/locks';
import type { Transaction } from '../../core/context';
import { cancelAllShifts } from '../bookings/cancel-shifts';

/** For an owner who is deleted or suspended. */
export async function closeOffice(tx: Transaction, officeId: string): Promise<void> {
  const office = await lockOfficeExclusive(tx, officeId);
  await cancelAllShifts(tx, office, { 'shifts.officeId': officeId });
  await tx.db.updateTable('offices').set({ closedAt: tx.now }).where('id', '=', officeId).execute();
}

export async function reopenOffice(tx: Transaction, officeId: string): Promise<void> {
  await tx.db.updateTable('offices').set({ closedAt: null }).where('id', '=', officeId).execute();
}
