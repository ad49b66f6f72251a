import { providersApi } from '@dental-shifts/domain/providers/api';
import { defineRoute } from '../../core/route';

export const setCommute = defineRoute(providersApi.setCommute, ({ actor, transact }, { commuteMiles }) =>
  transact(async (tx) => {
    await tx.db.updateTable('providerProfiles').set({ commuteMiles }).where('providerId', '=', actor.userId).execute();
  }),
);
