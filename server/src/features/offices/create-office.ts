import { ApiError } from '@dental-shifts/domain/errors';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { defineRoute } from '../../core/route';
import { locateAddress } from '../../geo/locate-address';
import { findTimeZone } from '../../geo/time-zones';
import { assignUserToOffice } from '../auth/users';
import { queueStaffMail } from '../notifications/queue-mail';
import { createOfficeRecord } from '../office-records/office-records';

export const createOffice = defineRoute(officesApi.createOffice, async (context, { name, branch }) => {
  const ownerUserId = context.actor.userId;
  const coordinates = await locateAddress(context, branch.address, 'branch.address.zip');
  const timeZone = findTimeZone(coordinates);

  return context.transact(async (tx) => {
    const { id: officeId } = await tx.db
      .insertInto('offices')
      .values({ name, ownerUserId, createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('conflict', 'You already have an office.'));
    const { id: branchId } = await tx.db
      .insertInto('branches')
      .values({ officeId, name: branch.name, ...branch.address, ...coordinates, timeZone, createdAt: tx.now })
      .returning('id')
      .executeTakeFirstOrThrow();

    await createOfficeRecord(tx, officeId);
    await assignUserToOffice(tx, ownerUserId, officeId);
    await queueStaffMail(tx, {
      subject: 'A new office signed up',
      text: `${name}\nOffice id: ${officeId}\nOwner's user id: ${ownerUserId}\n`,
    });
    return { officeId, branchId };
  });
});
