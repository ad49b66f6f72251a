import { createFieldError } from '@dental-shifts/domain/errors';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { loadOwnProfile, lockProvider } from '../../access/providers';
import type { Row } from '../../core/database';
import { defineRoute, type RequestContext } from '../../core/route';
import { findZipArea, locateAddress } from '../../geo/locate-address';
import { toHomeColumns, toOriginColumns } from './positions';

type Profile = Row<'providerProfiles'>;

function editProfile(
  { actor, transact }: RequestContext<'provider'>,
  getChanges: (profile: Profile) => Partial<Profile>,
): Promise<void> {
  return transact(async (tx) => {
    await lockProvider(tx, actor.userId);
    const changes = getChanges(await loadOwnProfile(tx.db, actor.userId));
    await tx.db.updateTable('providerProfiles').set(changes).where('providerId', '=', actor.userId).execute();
  });
}

export const setCommute = defineRoute(providersApi.setCommute, (context, input) => editProfile(context, () => input));

export const setAvailability = defineRoute(providersApi.setAvailability, (context, input) =>
  editProfile(context, () => input),
);

export const setExperience = defineRoute(providersApi.setExperience, (context, input) =>
  editProfile(context, () => input),
);

export const setAddress = defineRoute(providersApi.setAddress, async (context, { address }) => {
  const home = await locateAddress(context, address, 'address.zip');
  await editProfile(context, ({ searchLocationLabel }) => ({
    ...toHomeColumns(address, home),
    ...(searchLocationLabel === null && toOriginColumns(home)),
  }));
});

export const setSearchLocation = defineRoute(providersApi.setSearchLocation, (context, { zip }) =>
  editProfile(context, ({ homeLatitude, homeLongitude }) => {
    if (zip === null)
      return { searchLocationLabel: null, ...toOriginColumns({ latitude: homeLatitude, longitude: homeLongitude }) };

    const area = findZipArea(zip);
    if (!area) throw createFieldError('zip', `We couldn't find the ZIP code ${zip}.`);
    return { searchLocationLabel: `${area.city}, ${area.state} ${zip}`, ...toOriginColumns(area.center) };
  }),
);
