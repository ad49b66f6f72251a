import type { Coordinates } from '@dental-shifts/domain/distance';
import type { ProviderSummary } from '@dental-shifts/domain/providers/provider-summary';
import { summarizeRatings } from '@dental-shifts/domain/ratings/rating-summary';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../core/database';
import { buildMilesFrom } from '../geo/grid';
import { PROVIDER_ID, isFavorite } from './provider-conditions';

/** A branch or a shift: the office that is looking, and the point that distance is measured from. */
type Viewpoint = Coordinates & { officeId: string };

/** SQL: the only distance that offices see or sort by, which does not locate the provider's home. */
export function buildWholeMilesFrom(center: Coordinates): RawBuilder<number> {
  return sql`round(${buildMilesFrom('provider_profiles.zip_', center)})`;
}

/** Loads what an office may see of `providerIds` in one query, and returns a lookup by id. */
export async function loadProviderSummaries(
  db: Database,
  viewpoint: Viewpoint,
  providerIds: string[],
): Promise<(providerId: string) => ProviderSummary> {
  const rows = await db
    .selectFrom('providers')
    .leftJoin('providerProfiles', 'providerProfiles.providerId', 'providers.id')
    .selectAll('providers')
    .select([
      'software',
      'skills',
      'experienceYears',
      isFavorite(PROVIDER_ID, viewpoint.officeId).as('isFavorite'),
      sql<number | null>`CASE WHEN zip_cell IS NOT NULL THEN ${buildWholeMilesFrom(viewpoint)} END`.as('distanceMiles'),
      sql<string[]>`ARRAY(
        SELECT state FROM licenses WHERE licenses.provider_id = providers.id AND status = 'verified' ORDER BY state
      )`.as('verifiedStates'),
    ])
    .where('providers.id', '=', sql<string>`ANY(${providerIds})`)
    .execute();

  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return (providerId) => {
    const row = rowsById.get(providerId);
    if (!row) throw new Error(`no summary was loaded for providerId=${providerId}`);
    return { ...row, rating: summarizeRatings(row), software: row.software ?? [], skills: row.skills ?? [] };
  };
}
