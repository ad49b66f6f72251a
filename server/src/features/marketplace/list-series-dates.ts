import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { getSearchProfile } from '../../access/providers';
import { defineRoute } from '../../core/route';
import { isBlockedPair } from '../../views/provider-conditions';
import { chooseOrigin, selectProviderShifts, toProviderShift } from '../../views/provider-shift';
import { isShiftOpen } from '../../views/shift-status';

export const listSeriesDates = defineRoute(marketplaceApi.listSeriesDates, async ({ db, actor, now }, { seriesId }) => {
  const profile = getSearchProfile(actor);
  const rows = await selectProviderShifts(db, profile.id)
    .where('shifts.seriesId', '=', seriesId)
    .where(isShiftOpen(now))
    .where((eb) => eb.not(isBlockedPair(profile.id, eb.ref('shifts.officeId'))))
    .orderBy('shifts.startsAt')
    .execute();
  return rows.map((row) => toProviderShift(row, chooseOrigin(profile), now));
});
