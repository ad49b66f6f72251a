import { MAX_RELIABILITY } from '@dental-shifts/domain/bookings/reliability';
import { browseApi } from '@dental-shifts/domain/browse/api';
import { MAX_COMMUTE_MILES } from '@dental-shifts/domain/distance';
import { MAX_PINGS_PER_REQUEST } from '@dental-shifts/domain/pings/api';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { loadOwnShift } from '../../access/shifts';
import type { Database, Row } from '../../core/database';
import type { DB } from '../../core/database-types';
import { defineRoute } from '../../core/route';
import { isWithinMiles } from '../../geo/grid';
import {
  PROVIDER_ID,
  buildFavoriteIds,
  hasStandingApplication,
  isAvailableFor,
  isEligibleFor,
  isFavorite,
  selectReachableProviders,
  type ProviderQuery,
} from '../../views/provider-conditions';
import { buildWholeMilesFrom, loadProviderSummaries } from '../../views/provider-summary';
import { findNearestProviders } from './find-nearest-providers';

/** Affects only speed. Where this radius cannot fill the list, ranking the whole commuting area is cheap. */
const SHORTLIST_RADIUS_MILES = 25;

function selectSuitableProviders(db: Database, shift: Row<'shifts'>): ProviderQuery {
  return selectReachableProviders(db, shift.officeId)
    .where(isEligibleFor(shift))
    .where(isAvailableFor(shift))
    .where((eb) => eb.not(hasStandingApplication(PROVIDER_ID, shift.id)));
}

function selectPastWork(
  db: Database,
  officeId: string,
): SelectQueryBuilder<DB, 'bookings', { providerId: string; shiftCount: number }> {
  return db
    .selectFrom('bookings')
    .select(({ fn }) => ['providerId', fn.countAll<number>().as('shiftCount')])
    .where('officeId', '=', officeId)
    .where('status', '=', 'completed')
    .groupBy('providerId');
}

/**
 * SQL: the provider could be among the suggestions. When the nearest fully reliable providers fill the list, only
 * the office's favorites and past workers can outrank them, so the rest of the metro need not be ranked.
 */
async function buildShortlistCondition(db: Database, shift: Row<'shifts'>): Promise<RawBuilder<boolean>> {
  const nearest = await findNearestProviders(db, {
    candidates: selectSuitableProviders(db, shift).where('reliability', '=', MAX_RELIABILITY),
    center: shift,
    maxMiles: SHORTLIST_RADIUS_MILES,
    limit: MAX_PINGS_PER_REQUEST,
  });
  if (nearest.length < MAX_PINGS_PER_REQUEST)
    return isWithinMiles('provider_profiles.origin_', shift, MAX_COMMUTE_MILES);

  const nearestIds = nearest.map(({ id }) => id);
  const pastWorkerIds = sql`ARRAY(SELECT provider_id FROM ${selectPastWork(db, shift.officeId)} AS worked)`;
  return sql`provider_profiles.provider_id = ANY(${nearestIds} || ${buildFavoriteIds(shift.officeId)} || ${pastWorkerIds})`;
}

export const suggestProviders = defineRoute(browseApi.suggestProviders, async ({ db, actor }, { shiftId }) => {
  const shift = await loadOwnShift(db, actor, shiftId);
  const rows = await selectSuitableProviders(db, shift)
    .leftJoin(selectPastWork(db, actor.officeId).as('pastWork'), 'pastWork.providerId', 'providers.id')
    .select([
      'providers.id',
      'pastWork.shiftCount',
      sql<boolean>`EXISTS (SELECT FROM pings WHERE shift_id = ${shiftId} AND provider_id = providers.id)`.as(
        'isPinged',
      ),
    ])
    .where(await buildShortlistCondition(db, shift))
    .orderBy(isFavorite(PROVIDER_ID, actor.officeId), 'desc')
    .orderBy('pastWork.shiftCount', (order) => order.desc().nullsLast())
    .orderBy('reliability', 'desc')
    .orderBy(buildWholeMilesFrom(shift))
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
