import { ApiError } from '@dental-shifts/domain/errors';
import type { SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../core/context';
import type { Database, Row } from '../core/database';
import type { DB } from '../core/database-types';
import { definePreparedQuery, type Bind, type Value } from '../core/prepared-query';
import { lockProviders } from './locks';

const SEARCH_COLUMNS = [
  'id',
  'role',
  'commuteMiles',
  'searchLocationLabel',
  'originLatitude',
  'originLongitude',
] as const;

export type ProviderWithProfile = Row<'providers'> & Row<'providerProfiles'>;
type SearchProfile = Pick<ProviderWithProfile, (typeof SEARCH_COLUMNS)[number]>;

function createMissingProfileError(): ApiError {
  return new ApiError('conflict', 'Finish setting up your profile first.');
}

function selectProfile(
  db: Database,
  providerId: Value<string>,
): SelectQueryBuilder<DB, 'providers' | 'providerProfiles', object> {
  return db
    .selectFrom('providers')
    .innerJoin('providerProfiles', 'providerProfiles.providerId', 'providers.id')
    .where('providers.id', '=', providerId);
}

export function loadOwnProfile(db: Database, providerId: string): Promise<ProviderWithProfile> {
  return selectProfile(db, providerId).selectAll().executeTakeFirstOrThrow(createMissingProfileError);
}

const findSearchProfiles = definePreparedQuery((db, bind: Bind<{ providerId: string }>) =>
  selectProfile(db, bind('providerId')).select(SEARCH_COLUMNS),
);

/** The part of the profile that every list of shifts needs. */
export async function loadSearchProfile(db: Database, providerId: string): Promise<SearchProfile> {
  const [profile] = await findSearchProfiles(db, { providerId });
  if (!profile) throw createMissingProfileError();
  return profile;
}

export async function lockProvider(tx: Transaction, providerId: string): Promise<Row<'providers'>> {
  const [provider] = await lockProviders(tx, [providerId]);
  if (!provider) throw createMissingProfileError();
  return provider;
}
