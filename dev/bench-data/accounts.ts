/** The accounts and places that the benchmarks use. staging.sql creates the accounts. */
import type { Address } from '@dental-shifts/domain/address';
import type { Database } from '@dental-shifts/server/core/database';
import type { DB } from '@dental-shifts/server/core/database-types';
import { sql, type SelectQueryBuilder } from 'kysely';
import { NEW_YORK_ZIP } from './locations';

/** A hygienist in New York with 1,000 past shifts, whose latest conversation has 5,000 messages. */
export const VETERAN_PROVIDER_TOKEN = 'provider-0';
/** The owner of a 200-branch office, whose first branch is in New York. */
export const LARGE_OFFICE_TOKEN = 'owner-0';
export const LARGE_OFFICE_INVITE_TOKEN = 'invite-0';

export const NEW_YORK_ADDRESS: Address = { street: '1 Sample Ave', city: 'New York', state: 'NY', zip: NEW_YORK_ZIP };
/** No generated provider lives near it, so an alert from here has the same recipients in a dataset of any size. */
export const ISOLATED_ADDRESS: Address = { street: '1 Sample Ave', city: 'Juneau', state: 'AK', zip: '99801' };

export interface GeneratedUser {
  id: string;
  token: string;
}

export function selectGeneratedProviders(db: Database): SelectQueryBuilder<DB, 'users', GeneratedUser> {
  return db
    .selectFrom('users')
    .select(['id', sql<string>`split_part(email, '@', 1)`.as('token')])
    .where('email', 'like', 'provider-%');
}
