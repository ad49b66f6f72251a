import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { getSearchProfile } from '../../access/providers';
import { toPage } from '../../core/paging';
import { defineRoute } from '../../core/route';
import { getDateInZone } from '../../geo/time-zones';
import { chooseOrigin, toProviderShift } from '../../views/provider-shift';
import { findListings, toSearchParameters } from './search-query';

export const searchShifts = defineRoute(marketplaceApi.searchShifts, async ({ db, actor, now }, input) => {
  const profile = getSearchProfile(actor);
  const origin = chooseOrigin(profile, input);
  const { role = profile.role, maxMiles = profile.commuteMiles, fromDate, toDate, cursor } = input;
  const parameters = toSearchParameters({
    providerId: profile.id,
    role,
    origin,
    maxMiles,
    fromDate,
    toDate,
    cursor,
    now,
  });

  return toPage(
    await findListings(db, parameters),
    (row) => [row.postedStartsAt, row.id],
    (row) =>
      Object.assign(toProviderShift(row, origin, now), {
        laterDateCount: row.laterDateCount,
        today: getDateInZone(now, row.timeZone),
      }),
  );
});
