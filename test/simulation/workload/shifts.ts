import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { toClockTime } from '@dental-shifts/domain/clock-time';
import { addDays } from '@dental-shifts/domain/local-date';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { getDateInZone } from '@dental-shifts/server/geo/time-zones';
import { sql } from 'kysely';
import { AUSTIN_ADDRESS } from '../../../dev/fixtures/accounts';
import { DEFAULT_POSTING } from '../../../dev/fixtures/shifts';
import type { Random } from '../random';
import type { WorkloadContext } from './context';
import { defineOperation, expectRow } from './operation';
import { selectBranches, selectOpenShifts, selectShifts, takeBatch } from './targets';

const MAX_BRANCHES_PER_OFFICE = 3;

/** Three hours at any time of day, so that some of a day's shifts overlap and others do not. */
function pickHours(random: Random) {
  const startMinutes = random.pickInteger(6, 20) * 60;
  return {
    arrivalTime: toClockTime(startMinutes - 15),
    startTime: toClockTime(startMinutes),
    endTime: toClockTime(startMinutes + 180),
  };
}

function pickBranchFields(random: Random) {
  const streetNumber = random.pickInteger(1, 999);
  return { name: `Branch ${streetNumber}`, address: { ...AUSTIN_ADDRESS, street: `${streetNumber} Sample Rd` } };
}

function postShifts(
  { sendWrite, clock, random }: WorkloadContext,
  memberId: string,
  branchId: string,
  dateCount: number,
) {
  const firstDate = addDays(getDateInZone(clock.now(), 'America/Chicago'), random.pickInteger(0, 2));
  const dates = Array.from({ length: dateCount }, (_, index) => addDays(firstDate, index));
  const input = {
    ...DEFAULT_POSTING,
    ...pickHours(random),
    allowsInstantBooking: random.pickBoolean(),
    branchId,
    dates,
  };
  return sendWrite(memberId, shiftsApi.postShifts, input, ({ shiftIds }) => [
    ...shiftIds.map((id) => expectRow('shifts', { id })),
    ...dates.map((date) => expectRow('shifts', { local_date: date })),
  ]);
}

function selectUnfinishedShifts(now: Date) {
  return selectShifts(sql`status IN ('open', 'filled') AND ends_at > ${now}`);
}

export const shiftOperations = {
  postShift: defineOperation(50, selectBranches, (context, { memberId, branchId }) =>
    postShifts(context, memberId, branchId, 1),
  ),

  postSeries: defineOperation(40, selectBranches, (context, { memberId, branchId }) =>
    postShifts(context, memberId, branchId, context.random.pickInteger(2, 4)),
  ),

  editShift: defineOperation(30, selectOpenShifts, ({ sendWrite, random }, shift) => {
    // A higher rate keeps the applicants, and other hours withdraw them.
    const changes = random.pickBoolean() ? { rateCents: shift.rateCents + 1_00 } : pickHours(random);
    const input = { ...DEFAULT_POSTING, ...shift, ...changes };
    return sendWrite(shift.memberId, shiftsApi.editShift, input, () => [
      expectRow('shifts', { id: shift.shiftId, rate_cents: input.rateCents, start_time: `${input.startTime}:00` }),
    ]);
  }),

  editShiftNotes: defineOperation(15, selectUnfinishedShifts, ({ sendWrite, random }, { memberId, shiftId }) => {
    const notes = `Use room ${random.pickInteger(1, 99)}`;
    return sendWrite(memberId, shiftsApi.editShiftNotes, { shiftId, notes }, () => [
      expectRow('shifts', { id: shiftId, notes }),
    ]);
  }),

  deleteShifts: defineOperation(8, selectUnfinishedShifts, ({ sendBatch }, shift, shifts) =>
    sendBatch(shift.memberId, shiftsApi.deleteShifts, takeBatch(shift, shifts), ({ shiftId }) => [
      expectRow('shifts', { id: shiftId, status: 'deleted' }),
    ]),
  ),

  cancelShifts: defineOperation(15, selectUnfinishedShifts, ({ sendBatch }, shift, shifts) =>
    sendBatch(shift.memberId, bookingsApi.cancelShifts, takeBatch(shift, shifts), ({ shiftId }) => [
      expectRow('shifts', { id: shiftId, status: 'cancelled' }),
    ]),
  ),

  addBranch: defineOperation(
    8,
    () => sql<{ ownerId: string }>`
      SELECT owner_id FROM (${selectBranches()}) AS branches
      GROUP BY owner_id HAVING count(DISTINCT branch_id) < ${MAX_BRANCHES_PER_OFFICE}`,
    ({ sendWrite, random }, { ownerId }) => {
      const fields = pickBranchFields(random);
      return sendWrite(ownerId, officesApi.addBranch, fields, () => [expectRow('branches', { name: fields.name })]);
    },
  ),

  editBranch: defineOperation(8, selectBranches, ({ sendWrite, random }, { ownerId, branchId }) => {
    const fields = pickBranchFields(random);
    return sendWrite(ownerId, officesApi.editBranch, { ...fields, branchId }, () => [
      expectRow('branches', { id: branchId, street: fields.address.street }),
    ]);
  }),

  deleteBranch: defineOperation(5, selectBranches, ({ sendWrite }, { ownerId, branchId }) =>
    sendWrite(ownerId, officesApi.deleteBranch, { branchId }, () => [expectRow('branches', { id: branchId })]),
  ),
};
