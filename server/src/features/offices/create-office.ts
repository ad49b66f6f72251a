import { formatAddress } from '@dental-shifts/domain/address';
import { ApiError } from '@dental-shifts/domain/errors';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { defineRoute } from '../../core/route';
import { loadCurrentUser } from '../auth/current-user';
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
    const { email } = await loadCurrentUser(tx.db, ownerUserId);
    await queueStaffMail(tx, {
      subject: 'A new office signed up',
      details: `${officeName}\n${formatAddress(branch.address)}\nOwner: ${email}\nOwner's user id: ${ownerUserId}`,
    });
    return { officeId, ...(await insertBranch(tx, officeId, branchValues)) };
  });
});
