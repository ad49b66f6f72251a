import { ApiError } from '@dental-shifts/domain/errors';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { defineRoute } from '../../core/route';
import { assignUserToOffice } from '../auth/users';
import { queueStaffMail } from '../notifications/queue-mail';
import { createOfficeRecord } from '../office-records/office-records';
import { insertBranch } from './add-branch';
import { resolveBranchValues } from './branch-values';

export const createOffice = defineRoute(officesApi.createOffice, async (context, { officeName, ...branch }) => {
  const ownerUserId = context.actor.userId;
  const branchValues = await resolveBranchValues(context, branch);

  return context.transact(async (tx) => {
    const { id: officeId } = await tx.db
      .insertInto('offices')
      .values({ name: officeName, ownerUserId, createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('conflict', 'You already have an office.'));
    await createOfficeRecord(tx, officeId);
    await assignUserToOffice(tx, ownerUserId, officeId);
    await queueStaffMail(tx, {
      subject: 'A new office signed up',
      text: `${officeName}\nOwner's user id: ${ownerUserId}\n`,
    });
    return { officeId, ...(await insertBranch(tx, officeId, branchValues)) };
  });
});
