import { ApiError } from '@dental-shifts/domain/errors';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { listBranches, loadOwnBranch } from '../../access/branches';
import { lockOfficeExclusive } from '../../access/locks';
import { defineRoute } from '../../core/route';
import { cancelAllShifts } from '../bookings/cancel-shifts';
import { countCancellableShifts } from '../bookings/unfinished-shifts';

export const previewBranchDeletion = defineRoute(officesApi.previewBranchDeletion, async (context, { branchId }) => {
  await loadOwnBranch(context.db, context.actor, branchId);
  return countCancellableShifts(context, { 'shifts.branchId': branchId });
});

export const deleteBranch = defineRoute(officesApi.deleteBranch, ({ actor, transact }, { branchId }) =>
  transact(async (tx) => {
    const office = await lockOfficeExclusive(tx, actor.officeId);
    await loadOwnBranch(tx.db, actor, branchId);
    const branches = await listBranches(tx.db, office.id);
    if (branches.length === 1) throw new ApiError('conflict', 'An office must keep at least one branch.');

    await cancelAllShifts(tx, office, { 'shifts.branchId': branchId });
    await tx.db.updateTable('branches').set({ deletedAt: tx.now }).where('id', '=', branchId).execute();
  }),
);
