import type { Coordinates } from '@dental-shifts/domain/distance';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../core/database';
import { isWithinMiles } from '../../geo/grid';
import type { ProviderQuery } from '../../views/provider-conditions';
import { buildWholeMilesFrom } from '../../views/provider-summary';

/** Tried in turn before the full radius, so that a search in a city reads a neighborhood instead of the whole metro. */
const INNER_RADII_MILES = [2, 8, 32];

interface NearestSearch {
  candidates: ProviderQuery;
  center: Coordinates;
  maxMiles: number;
  limit: number;
  /** The last provider of the previous page. */
  after?: [miles: number, id: string];
  /** Restricts the search to a short list, which is then read instead of the surrounding area. */
  providerIds?: Expression<string[]>;
}

interface NearbyProvider {
  id: string;
  miles: number;
}

/** Sorts index entries first, so that the conditions of `candidates` are checked only until `limit` is reached. */
function searchRadius(db: Database, search: NearestSearch, radiusMiles: number): Promise<NearbyProvider[]> {
  const { candidates, center, limit, after, providerIds } = search;
  const miles = buildWholeMilesFrom(center);
  let nearestFirst = db
    .selectFrom('providerProfiles')
    .select(['providerId as id', miles.as('miles')])
    .where(isWithinMiles('provider_profiles.zip_', center, radiusMiles))
    .orderBy('miles')
    .orderBy('id');
  if (after) nearestFirst = nearestFirst.where(sql<boolean>`(${miles}, provider_id) > (${sql.join(after)})`);
  if (providerIds) nearestFirst = nearestFirst.where('providerId', '=', sql<string>`ANY(${providerIds})`);

  const match = candidates.select('providers.id').where('providers.id', '=', sql.ref<string>('nearby.id')).limit(1);
  return db
    .selectFrom(nearestFirst.as('nearby'))
    .crossJoinLateral(match.as('match'))
    .selectAll('nearby')
    .orderBy('nearby.miles')
    .orderBy('nearby.id')
    .limit(limit)
    .execute();
}

/** Returns the first `limit` candidates within `maxMiles`, ordered by whole miles and then by id. */
export async function findNearestProviders(db: Database, search: NearestSearch): Promise<NearbyProvider[]> {
  if (search.providerIds) return searchRadius(db, search, search.maxMiles);

  const minMiles = search.after?.[0] ?? 0;
  for (const radiusMiles of INNER_RADII_MILES.filter((miles) => miles > minMiles && miles < search.maxMiles)) {
    const providers = await searchRadius(db, search, radiusMiles);
    // A provider just outside the circle rounds to `radiusMiles` too, and could sort before one inside it.
    const lastProvider = providers[search.limit - 1];
    if (lastProvider && lastProvider.miles < radiusMiles) return providers;
  }
  return searchRadius(db, search, search.maxMiles);
}
