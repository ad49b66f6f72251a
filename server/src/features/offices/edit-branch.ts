import { formatAddress } from '@dental-shifts/domain/address';
import { ApiError } from '@dental-shifts/domain/errors';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { loadOwnBranch } from '../../access/branches';
import { lockOfficeExclusive } from '../../access/locks';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { defineRoute } from '../../core/route';
import { measureMiles } from '../../geo/grid';
import { describeShift } from '../../views/describe-shift';
import { withdrawApplicationsAfterEdit } from '../applications/revise-applications';
import { lockUnfinishedShifts } from '../bookings/unfinished-shifts';
import { requestCalendarSync } from '../calendar/request-sync';
import { notifyUser } from '../notifications/notify';
import { ignoreUnansweredPings } from '../pings/resolve-pings';
import { toBranchColumns, toInstants } from '../shifts/derived-columns';
import { updateShift } from '../shifts/transitions';
import { resolveBranchValues } from './branch-values';

const MAX_MOVE_MILES = 5;

function isDistantMove(before: Row<'branches'>, after: Row<'branches'>): boolean {
  return (
    measureMiles(before, after) > MAX_MOVE_MILES || before.state !== after.state || before.timeZone !== after.timeZone
  );
}

async function updateFutureShifts(tx: Transaction, before: Row<'branches'>, after: Row<'branches'>): Promise<void> {
  const unfinished = await lockUnfinishedShifts(tx, { 'shifts.branchId': after.id });
  const futureShifts = unfinished.filter(({ shift, booking }) => (booking ?? shift).endsAt > tx.now);
  const isDistant = isDistantMove(before, after);
  if (isDistant && futureShifts.some(({ booking }) => booking)) {
    throw new ApiError(
      'conflict',
      `This branch has bookings, so it can't move over ${MAX_MOVE_MILES} miles, or to another state or time zone. Add a new branch instead.`,
    );
  }

  const hasMoved = isDistant || formatAddress(before) !== formatAddress(after);
  for (const { shift, booking } of futureShifts) {
    if (booking && (hasMoved || before.name !== after.name)) await requestCalendarSync(tx, booking);
    if (!hasMoved) continue;

    const moved = await updateShift(tx, shift, {
      ...toBranchColumns(after),
      ...toInstants({ ...shift, timeZone: after.timeZone }, shift),
    });
    if (moved.state !== shift.state) await ignoreUnansweredPings(tx, shift.id);
    if (isDistant) await withdrawApplicationsAfterEdit(tx, moved);
    if (booking)
      await notifyUser(tx, booking.providerId, {
        type: 'shiftChanged',
        title: `Your shift moved to ${after.street}`,
        body: describeShift(shift, booking),
        shift,
      });
  }
}

export const editBranch = defineRoute(officesApi.editBranch, async (context, { branchId, ...input }) => {
  const values = await resolveBranchValues(context, input);
  await context.transact(async (tx) => {
    await lockOfficeExclusive(tx, context.actor.officeId);
    const before = await loadOwnBranch(tx.db, context.actor, branchId);
    // An unchanged address keeps its position, so that a geocoder outage cannot move the branch to its ZIP's center.
    const { latitude, longitude, timeZone } = formatAddress(before) === formatAddress(values) ? before : values;
    const after = await tx.db
      .updateTable('branches')
      .set({ ...values, latitude, longitude, timeZone: input.timeZone ?? timeZone })
      .where('id', '=', branchId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await updateFutureShifts(tx, before, after);
  });
});
