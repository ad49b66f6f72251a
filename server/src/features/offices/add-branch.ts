import { ApiError } from '@dental-shifts/domain/errors';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { listBranches } from '../../access/branches';
import { lockOfficeExclusive } from '../../access/locks';
import type { Transaction } from '../../core/context';
import { defineRoute } from '../../core/route';
import { resolveBranchValues, type BranchValues } from './branch-values';

const MAX_BRANCH_COUNT = 500;

export function insertBranch(tx: Transaction, officeId: string, values: BranchValues): Promise<{ branchId: string }> {
  return tx.db
    .insertInto('branches')
    .values({ ...values, officeId, createdAt: tx.now })
    .returning('id as branchId')
    .executeTakeFirstOrThrow();
}

export const addBranch = defineRoute(officesApi.addBranch, async (context, input) => {
  const { officeId } = context.actor;
  const values = await resolveBranchValues(context, input);
  return context.transact(async (tx) => {
    await lockOfficeExclusive(tx, officeId);
    const branches = await listBranches(tx.db, officeId);
    if (branches.length >= MAX_BRANCH_COUNT)
      throw new ApiError('conflict', `An office can have at most ${MAX_BRANCH_COUNT} branches.`);
    return insertBranch(tx, officeId, values);
  });
});
