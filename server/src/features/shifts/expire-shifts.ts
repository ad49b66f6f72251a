import { lockShift } from '../../access/shifts';
import { defineSweep } from '../../core/jobs';
import { closeOpenShift } from './transitions';

export const expireShifts = defineSweep('expire-shifts', async ({ db, now, transact }) => {
  const dueShifts = await db
    .selectFrom('shifts')
    .select('id')
    .where('status', '=', 'open')
    .where('endsAt', '<=', now)
    .execute();
  for (const { id } of dueShifts) {
    await transact(async (tx) => {
      const shift = await lockShift(tx, id);
      if (shift.status === 'open' && shift.endsAt <= now) await closeOpenShift(tx, shift, 'expired');
    });
  }
});
