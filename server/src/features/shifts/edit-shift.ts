import { ApiError } from '@dental-shifts/domain/errors';
import { maskContacts } from '@dental-shifts/domain/messaging/mask-contacts';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { isMaterialChange } from '@dental-shifts/domain/shifts/posting';
import { findLiveBooking } from '../../access/bookings';
import { loadOwnBranch } from '../../access/branches';
import { lockOpenOffice } from '../../access/offices';
import { lockOwnShift } from '../../access/shifts';
import { defineRoute } from '../../core/route';
import { describeShift } from '../../views/describe-shift';
import { assertShiftOpen, assertShiftVersion } from '../../views/shift-status';
import { liftApplicationRates, withdrawApplicationsAfterEdit } from '../applications/revise-applications';
import { notifyUser } from '../notifications/notify';
import { ignoreUnansweredPings } from '../pings/resolve-pings';
import { toBranchColumns, toFutureInstants } from './derived-columns';
import { updateShift } from './transitions';

export const editShift = defineRoute(shiftsApi.editShift, ({ actor, transact }, { shiftId, shiftVersion, ...edit }) =>
  transact(async (tx) => {
    await lockOpenOffice(tx, actor.officeId);
    const shift = await lockOwnShift(tx, actor, shiftId);
    const branch = await loadOwnBranch(tx.db, actor, edit.branchId);
    if (shift.status === 'filled')
      throw new ApiError('conflict', 'This shift is booked, so only its notes can change.');
    assertShiftOpen(shift, tx.now);
    assertShiftVersion(shift, shiftVersion);

    const edited = await updateShift(tx, shift, {
      ...edit,
      ...toBranchColumns(branch),
      ...toFutureInstants({ localDate: edit.localDate, timeZone: branch.timeZone }, edit, tx.now, 'localDate'),
      notes: maskContacts(edit.notes),
      // One listing stands for a whole series, which is only right while its shifts share a role and a branch.
      seriesId: edit.role === shift.role && branch.id === shift.branchId ? shift.seriesId : null,
    });
    // The pinged providers were eligible only for the former role and state.
    if (edited.role !== shift.role || edited.state !== shift.state) await ignoreUnansweredPings(tx, shift.id);
    if (isMaterialChange(shift, edited)) await withdrawApplicationsAfterEdit(tx, edited);
    else if (edited.rateCents > shift.rateCents) await liftApplicationRates(tx, edited);
  }),
);

export const editShiftNotes = defineRoute(shiftsApi.editShiftNotes, ({ actor, transact }, { shiftId, notes }) =>
  transact(async (tx) => {
    const shift = await lockOwnShift(tx, actor, shiftId);
    if (shift.status !== 'filled') assertShiftOpen(shift, tx.now);
    const edited = await updateShift(tx, shift, { notes: maskContacts(notes) });

    const booking = await findLiveBooking(tx.db, shiftId);
    if (!booking || edited.notes === shift.notes) return;
    await notifyUser(tx, booking.providerId, {
      type: 'shiftChanged',
      title: 'The office updated the notes for your shift',
      body: describeShift(shift, booking),
      shift,
    });
  }),
);
