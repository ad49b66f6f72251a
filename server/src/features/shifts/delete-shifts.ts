import { ApiError } from '@dental-shifts/domain/errors';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { lockOwnShift } from '../../access/shifts';
import { transactEachShift } from '../../core/batch';
import { defineRoute } from '../../core/route';
import { assertShiftOpen } from '../../views/shift-status';
import { closeOpenShift } from './transitions';

export const deleteShifts = defineRoute(shiftsApi.deleteShifts, (context, { shifts }) =>
  transactEachShift(context, shifts, async (tx, { shiftId }) => {
    const shift = await lockOwnShift(tx, context.actor, shiftId);
    if (shift.status === 'filled') throw new ApiError('conflict', 'Shift has a confirmed provider — cancel first.');
    assertShiftOpen(shift, tx.now);
    await closeOpenShift(tx, shift, 'deleted');
  }),
);
