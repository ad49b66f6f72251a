import { ApiError } from '@dental-shifts/domain/errors';
import type { Transaction } from '../core/context';
import type { Database, Row } from '../core/database';
import { lockProviders } from './locks';

export type ProviderWithProfile = Row<'providers'> & Row<'providerProfiles'>;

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

export async function lockProvider(tx: Transaction, providerId: string): Promise<Row<'providers'>> {
  const [provider] = await lockProviders(tx, [providerId]);
  if (!provider) throw createMissingProfileError();
  return provider;
}
