import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { ApiError, createNotFoundError } from '@dental-shifts/domain/errors';
import type { Transaction } from '../../core/context';
import { enforceRateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { TEXTS_PER_NUMBER, enforceCodeRateLimits, redeemCode, startChallenge } from './challenges';
import { confirmPassword } from './confirm-password';
import { loadCurrentUser } from './current-user';

async function setPhone(tx: Transaction, userId: string, phone: string | null): Promise<void> {
  // An open reset challenge could otherwise still be resent to the previous number.
  await tx.db.deleteFrom('challenges').where('userId', '=', userId).where('phone', 'is not', null).execute();
  await tx.db.updateTable('users').set({ phone }).where('id', '=', userId).execute();
}

/** Needs the password, because whoever controls the number can reset the password by text. */
export const startPhoneVerification = defineRoute(
  accountsApi.startPhoneVerification,
  async (context, { phone, password }) => {
    if (!context.services.sms) throw new ApiError('conflict', 'Text messages are unavailable.');
    await confirmPassword(context, password);
    const { id: userId, email } = await loadCurrentUser(context.db, context.actor.userId);
    await enforceCodeRateLimits(context, email);
    await enforceRateLimit(context, TEXTS_PER_NUMBER, phone);
    return context.transact((tx) => startChallenge(tx, { purpose: 'phone', userId, email, phone }));
  },
);

export const verifyPhone = defineRoute(accountsApi.verifyPhone, (context, input) =>
  redeemCode(context, { ...input, purpose: 'phone' }, async (tx, { userId, phone }) => {
    if (userId !== context.actor.userId) throw createNotFoundError('code');
    await setPhone(tx, userId, phone);
  }),
);

export const removePhone = defineRoute(accountsApi.removePhone, ({ actor, transact }) =>
  transact((tx) => setPhone(tx, actor.userId, null)),
);
