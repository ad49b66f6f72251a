import type { Transaction } from '../../core/context';

export async function markPingApplied(tx: Transaction, shiftId: string, providerId: string): Promise<void> {
  await tx.db
    .updateTable('pings')
    .set({ status: 'applied', isDeclined: false })
    .where('shiftId', '=', shiftId)
    .where('providerId', '=', providerId)
    .execute();
}

/** For a shift that has closed. */
export async function ignoreUnansweredPings(tx: Transaction, shiftId: string): Promise<void> {
  await tx.db
    .updateTable('pings')
    .set({ status: 'ignored' })
    .where('shiftId', '=', shiftId)
    .where('status', '=', 'sent')
    .execute();
}
