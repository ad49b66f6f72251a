import { ApiError } from '@dental-shifts/domain/errors';
import { sql } from 'kysely';
import type { Transaction } from '../core/context';
import type { Database, Row } from '../core/database';
import { lockProviders } from './locks';

export type ProviderWithProfile = Row<'providers'> & Row<'providerProfiles'>;

/** The part of the profile that every list of shifts needs. */
export type SearchProfile = Pick<
  ProviderWithProfile,
  'id' | 'role' | 'commuteMiles' | 'searchLocationLabel' | 'originLatitude' | 'originLongitude'
>;

/** SQL on `users`. */
export const SEARCH_PROFILE = sql<SearchProfile | null>`(
  SELECT json_build_object(
    'id', providers.id, 'role', role, 'commuteMiles', commute_miles, 'searchLocationLabel', search_location_label,
    'originLatitude', origin_latitude, 'originLongitude', origin_longitude
  )
  FROM providers JOIN provider_profiles ON provider_profiles.provider_id = providers.id
  WHERE providers.id = users.id
)`;

function createMissingProfileError(): ApiError {
  return new ApiError('conflict', 'Finish setting up your profile first.');
}

export function loadOwnProfile(db: Database, providerId: string): Promise<ProviderWithProfile> {
  return db
    .selectFrom('providers')
    .innerJoin('providerProfiles', 'providerProfiles.providerId', 'providers.id')
    .selectAll()
    .where('providers.id', '=', providerId)
    .executeTakeFirstOrThrow(createMissingProfileError);
}

export function getSearchProfile({ searchProfile }: { searchProfile: SearchProfile | null }): SearchProfile {
  if (!searchProfile) throw createMissingProfileError();
  return searchProfile;
}

export async function lockProvider(tx: Transaction, providerId: string): Promise<Row<'providers'>> {
  const [provider] = await lockProviders(tx, [providerId]);
  if (!provider) throw createMissingProfileError();
  return provider;
}
