import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { createNotFoundError } from '@dental-shifts/domain/errors';
import { defineRoute } from '../../core/route';
import { findUserByEmail } from '../auth/users';

export const findUser = defineRoute(accountsApi.findUser, async ({ db }, { email }) => {
  const user = await findUserByEmail(db, email);
  if (!user) throw createNotFoundError('user');
  return { ...user, isSuspended: user.suspendedAt !== null };
});
