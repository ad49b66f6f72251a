import { createNotFoundError } from '@dental-shifts/domain/errors';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { publishEvent } from '../../core/events';
import { defineRoute } from '../../core/route';

export const declinePing = defineRoute(pingsApi.declinePing, ({ actor, transact }, { shiftId }) =>
  transact(async (tx) => {
    const { officeId } = await tx.db
      .updateTable('pings')
      .set({ status: 'ignored', isDeclined: true })
      .where('shiftId', '=', shiftId)
      .where('providerId', '=', actor.userId)
      .where('status', '=', 'sent')
      .returning('officeId')
      .executeTakeFirstOrThrow(() => createNotFoundError('invitation'));
    await publishEvent(tx, { type: 'dataChanged', userId: null, officeId });
  }),
);
