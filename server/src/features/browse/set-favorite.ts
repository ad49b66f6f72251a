import { browseApi } from '@dental-shifts/domain/browse/api';
import { defineRoute } from '../../core/route';
import { assertProviderVisible } from './get-provider';

export const setFavorite = defineRoute(
  browseApi.setFavorite,
  ({ actor: { officeId }, transact }, { providerId, isFavorite }) =>
    transact(async (tx) => {
      if (!isFavorite) {
        await tx.db
          .deleteFrom('favorites')
          .where('officeId', '=', officeId)
          .where('providerId', '=', providerId)
          .execute();
        return;
      }
      await assertProviderVisible(tx.db, officeId, providerId);
      await tx.db
        .insertInto('favorites')
        .values({ officeId, providerId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }),
);
