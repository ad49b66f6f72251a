import { authApi, type CurrentUser } from '@dental-shifts/domain/auth/api';
import { ApiError } from '@dental-shifts/domain/errors';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../core/database';
import { defineRoute } from '../../core/route';

export function loadCurrentUser(db: Database, userId: string): Promise<CurrentUser> {
  return db
    .selectFrom('users')
    .select([
      'id',
      'email',
      'phone',
      'kind',
      sql<boolean>`suspended_at IS NOT NULL`.as('isSuspended'),
      sql<CurrentUser['onboardingStep']>`CASE
        WHEN kind = 'officeOwner' AND office_id IS NULL THEN 'office'
        WHEN kind = 'provider' AND NOT EXISTS (SELECT FROM providers WHERE providers.id = users.id) THEN 'profile'
        WHEN kind = 'provider' AND NOT EXISTS (SELECT FROM licenses WHERE provider_id = users.id) THEN 'license'
      END`.as('onboardingStep'),
    ])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', 'This account was deleted.'));
}

export const getCurrentUser = defineRoute(authApi.getCurrentUser, ({ db, actor }) => loadCurrentUser(db, actor.userId));
