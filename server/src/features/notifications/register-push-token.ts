import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import { defineRoute } from '../../core/route';

/** The token belongs to the session, so it is deleted however the session ends. */
export const registerPushToken = defineRoute(notificationsApi.registerPushToken, ({ actor, transact }, { pushToken }) =>
  transact(async (tx) => {
    const owner = { userId: actor.userId, sessionId: actor.sessionId };
    await tx.db.deleteFrom('pushTokens').where('sessionId', '=', actor.sessionId).execute();
    await tx.db
      .insertInto('pushTokens')
      .values({ token: pushToken, ...owner })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
      .execute();
  }),
);
