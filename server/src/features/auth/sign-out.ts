import { authApi } from '@dental-shifts/domain/auth/api';
import { publishEvent } from '../../core/events';
import { defineRoute } from '../../core/route';

export const signOut = defineRoute(authApi.signOut, ({ actor, transact }) =>
  transact(
    async (tx) => {
      await tx.db.deleteFrom('sessions').where('id', '=', actor.sessionId).execute();
      await publishEvent(tx, { type: 'accessChanged', userId: actor.userId });
    },
    { endsOwnSession: true },
  ),
);
