import { roleSchema } from '@dental-shifts/domain/roles';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { loadOwnBranch } from '../../access/branches';
import { defineRoute } from '../../core/route';

export const listLastPostings = defineRoute(shiftsApi.listLastPostings, async ({ db, actor }, { branchId }) => {
  await loadOwnBranch(db, actor, branchId);
  const newestFirst = db
    .selectFrom('shifts')
    .selectAll()
    .where('branchId', '=', branchId)
    .orderBy('postedAt', 'desc')
    .limit(1);
  const shiftsPerRole = await Promise.all(
    roleSchema.options.map((role) => newestFirst.where('role', '=', role).execute()),
  );
  return shiftsPerRole.flat().toSorted((first, second) => second.postedAt.getTime() - first.postedAt.getTime());
});
