import { authApi } from '@dental-shifts/domain/auth/api';
import { defineRoute } from '../../core/route';
import { enforceCodeRateLimits, redeemCode, startChallenge } from './challenges';
import { hashPassword } from './passwords';
import { createSession } from './sessions';
import { createUser, findUserByEmail } from './users';

/** The password stays on the challenge, so an unverified sign-up reserves nothing and its code completes no other. */
export const signUp = defineRoute(authApi.signUp, async (context, { kind, email, password }) => {
  await enforceCodeRateLimits(context, email);
  const signUpPasswordHash = await hashPassword(context.config, password);
  return context.transact(async (tx) => {
    const existingUser = await findUserByEmail(tx.db, email);
    return startChallenge(tx, {
      purpose: 'signUp',
      email,
      userId: existingUser?.id,
      signUpKind: kind,
      signUpPasswordHash,
    });
  });
});

export const verifySignUp = defineRoute(authApi.verifySignUp, (context, input) =>
  redeemCode(context, { ...input, purpose: 'signUp' }, async (tx, { id, email, signUpKind, signUpPasswordHash }) => {
    if (!signUpKind || !signUpPasswordHash) throw new Error(`sign-up challenge id=${id} has no kind or password hash`);
    const userId = await createUser(tx, { kind: signUpKind, email, passwordHash: signUpPasswordHash });
    return createSession(tx, userId, { isPersistent: true });
  }),
);
