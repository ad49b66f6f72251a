import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { createNotFoundError } from '@dental-shifts/domain/errors';
import { defineRoute } from '../../core/route';
import { DISPLAY_NAME } from '../auth/users';

export const findUser = defineRoute(accountsApi.findUser, async ({ db }, { email }) => {
  const user = await db
    .selectFrom('users')
    .select(['id', 'kind', 'suspendedAt', DISPLAY_NAME.as('name')])
    .where('email', '=', email)
    .executeTakeFirstOrThrow(() => createNotFoundError('user'));
  return { ...user, isSuspended: user.suspendedAt !== null };
});
