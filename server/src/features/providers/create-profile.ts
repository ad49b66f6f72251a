import { ApiError } from '@dental-shifts/domain/errors';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { defineRoute } from '../../core/route';
import { locateAddress } from '../../geo/locate-address';
import { toHomeColumns, toOriginColumns } from './positions';

export const createProfile = defineRoute(providersApi.createProfile, async (context, { role, fullName, address }) => {
  const providerId = context.actor.userId;
  const home = await locateAddress(context, address, 'address.zip');

  await context.transact(async (tx) => {
    await tx.db
      .insertInto('providers')
      .values({ id: providerId, role, fullName })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('conflict', 'You already have a profile.'));
    await tx.db
      .insertInto('providerProfiles')
      .values({ providerId, ...toHomeColumns(address, home), ...toOriginColumns(home) })
      .execute();
  });
});
