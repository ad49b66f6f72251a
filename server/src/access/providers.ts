import { ApiError } from '@dental-shifts/domain/errors';
import type { Transaction } from '../core/context';
import type { Database, Row } from '../core/database';
import { definePreparedQuery, type Bind } from '../core/prepared-query';
import { lockProviders } from './locks';

export type ProviderWithProfile = Row<'providers'> & Row<'providerProfiles'>;

function createMissingProfileError(): ApiError {
  return new ApiError('conflict', 'Finish setting up your profile first.');
}

const findProfiles = definePreparedQuery((db, bind: Bind<{ providerId: string }>) =>
  db
    .selectFrom('providers')
    .innerJoin('providerProfiles', 'providerProfiles.providerId', 'providers.id')
    .selectAll()
    .where('providers.id', '=', bind('providerId')),
);

export async function loadOwnProfile(db: Database, providerId: string): Promise<ProviderWithProfile> {
  const [profile] = await findProfiles(db, { providerId });
  if (!profile) throw createMissingProfileError();
  return profile;
}

export async function lockProvider(tx: Transaction, providerId: string): Promise<Row<'providers'>> {
  const [provider] = await lockProviders(tx, [providerId]);
  if (!provider) throw createMissingProfileError();
  return provider;
}
