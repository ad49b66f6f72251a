import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { lockProvider } from '../../access/providers';
import { defineRoute } from '../../core/route';
import { queueStaffMail } from '../notifications/queue-mail';
import { attachUploads } from '../uploads/attach-uploads';

export const submitLicense = defineRoute(
  licensesApi.submitLicense,
  ({ actor, transact }, { uploadIds, ...submission }) =>
    transact(async (tx) => {
      const { id: providerId, role, fullName } = await lockProvider(tx, actor.userId);
      await tx.db
        .updateTable('licenses')
        .set({ status: 'superseded' })
        .where('providerId', '=', providerId)
        .where('state', '=', submission.state)
        .where('status', '=', 'pending')
        .execute();
      const { id: licenseId } = await tx.db
        .insertInto('licenses')
        .values({ ...submission, providerId, role, fullName, submittedAt: tx.now })
        .returning('id')
        .executeTakeFirstOrThrow();

      await attachUploads(tx, providerId, uploadIds);
      await tx.db
        .insertInto('documents')
        .values(uploadIds.map((uploadId) => ({ uploadId, providerId, licenseId, kind: 'license' })))
        .execute();
      await queueStaffMail(tx, { subject: 'A license awaits review', text: `License id: ${licenseId}\n` });
      return { licenseId };
    }),
);
