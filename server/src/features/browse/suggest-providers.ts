import { browseApi } from '@dental-shifts/domain/browse/api';
import { MAX_COMMUTE_MILES } from '@dental-shifts/domain/distance';
import { MAX_PINGS_PER_REQUEST } from '@dental-shifts/domain/pings/api';
import { sql } from 'kysely';
import { loadOwnShift } from '../../access/shifts';
import { defineRoute } from '../../core/route';
import { buildMilesFrom, isWithinMiles } from '../../geo/grid';
import {
  PROVIDER_ID,
  hasStandingApplication,
  isAvailableFor,
  isEligibleFor,
  isFavorite,
  selectReachableProviders,
} from '../../views/provider-conditions';
import { loadProviderSummaries } from '../../views/provider-summary';

export const suggestProviders = defineRoute(browseApi.suggestProviders, async ({ db, actor }, { shiftId }) => {
  const shift = await loadOwnShift(db, actor, shiftId);
  const pastWork = db
    .selectFrom('bookings')
    .select(({ fn }) => ['providerId', fn.countAll<number>().as('shiftCount')])
    .where('officeId', '=', actor.officeId)
    .where('status', '=', 'completed')
    .groupBy('providerId');

  const rows = await selectReachableProviders(db, actor.officeId)
    .leftJoin(pastWork.as('pastWork'), 'pastWork.providerId', 'providers.id')
    .select([
      'providers.id',
      'pastWork.shiftCount',
      sql<boolean>`EXISTS (SELECT FROM pings WHERE shift_id = ${shiftId} AND provider_id = providers.id)`.as(
        'isPinged',
      ),
    ])
    .where(isWithinMiles('provider_profiles.origin_', shift, MAX_COMMUTE_MILES))
    .where(isEligibleFor(shift))
    .where(isAvailableFor(shift))
    .where((eb) => eb.not(hasStandingApplication(PROVIDER_ID, shiftId)))
    .orderBy(isFavorite(PROVIDER_ID, actor.officeId), 'desc')
    .orderBy('pastWork.shiftCount', (order) => order.desc().nullsLast())
    .orderBy('reliability', 'desc')
    .orderBy(buildMilesFrom('provider_profiles.zip_', shift))
    .orderBy('providers.id')
    .limit(MAX_PINGS_PER_REQUEST)
    .execute();

  const getSummary = await loadProviderSummaries(
    db,
    shift,
    rows.map(({ id }) => id),
  );
  return rows.map(({ id, shiftCount, isPinged }) => ({
    provider: getSummary(id),
    workedHereCount: shiftCount ?? 0,
    isPinged,
  }));
});
