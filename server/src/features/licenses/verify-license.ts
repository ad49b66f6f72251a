import { ApiError, createNotFoundError } from '@dental-shifts/domain/errors';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { getStateName } from '@dental-shifts/domain/us-states';
import { lockProvider } from '../../access/providers';
import { defineRoute } from '../../core/route';
import { notifyUser } from '../notifications/notify';

export const verifyLicense = defineRoute(licensesApi.verifyLicense, ({ transact }, { licenseId }) =>
  transact(async (tx) => {
    const query = tx.db.selectFrom('licenses').selectAll().where('id', '=', licenseId);
    const { providerId, state } = await query.executeTakeFirstOrThrow(() => createNotFoundError('license'));
    await lockProvider(tx, providerId);
    await query
      .where('status', '=', 'pending')
      .executeTakeFirstOrThrow(() => new ApiError('conflict', 'This submission no longer awaits review.'));

    await tx.db
      .updateTable('licenses')
      .set({ status: 'superseded' })
      .where('providerId', '=', providerId)
      .where('state', '=', state)
      .execute();
    await tx.db
      .updateTable('licenses')
      .set({ status: 'verified', reviewedAt: tx.now })
      .where('id', '=', licenseId)
      .execute();
    await notifyUser(tx, providerId, {
      type: 'licenseVerified',
      title: `You're verified in ${getStateName(state)}`,
      body: 'You can apply for shifts now.',
    });
  }),
);
