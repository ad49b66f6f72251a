import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { loadOwnProfile } from '../../access/providers';
import { toPage } from '../../core/paging';
import { defineRoute } from '../../core/route';
import { getDateInZone } from '../../geo/time-zones';
import { chooseOrigin, toProviderShift } from '../../views/provider-shift';
import { selectListings } from './search-query';

/** The bounds of `localDateSchema`. Using them as defaults keeps the statement's text the same with any filter. */
const MIN_DATE = '2000-01-01';
const MAX_DATE = '2099-12-31';

export const searchShifts = defineRoute(marketplaceApi.searchShifts, async ({ db, preparedDb, actor, now }, input) => {
  const profile = await loadOwnProfile(db, actor.userId);
  const origin = chooseOrigin(profile, input);
  const {
    role = profile.role,
    maxMiles = profile.commuteMiles,
    fromDate = MIN_DATE,
    toDate = MAX_DATE,
    cursor,
  } = input;

  const rows = await selectListings(preparedDb, {
    providerId: profile.id,
    role,
    origin,
    maxMiles,
    fromDate,
    toDate,
    cursor,
    now,
  }).execute();
  return toPage(
    rows,
    (row) => [row.postedStartsAt, row.id],
    (row) => ({
      ...toProviderShift(row, origin, now),
      laterDateCount: row.laterDateCount,
      today: getDateInZone(now, row.timeZone),
    }),
  );
});
