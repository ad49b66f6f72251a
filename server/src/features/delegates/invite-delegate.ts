import { INVITE_LIFETIME_DAYS, delegatesApi } from '@dental-shifts/domain/delegates/api';
import { DAY_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { ApiError, createFieldError, createNotFoundError } from '@dental-shifts/domain/errors';
import { lockOpenOffice } from '../../access/offices';
import { getAppUrl } from '../../config';
import type { Transaction } from '../../core/context';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { generateToken, hashText } from '../../core/secrets';
import { findUserByEmail } from '../auth/users';
import { queueMail } from '../notifications/queue-mail';
import { loadDelegates } from './list-delegates';

const INVITES_PER_OFFICE: RateLimit = { name: 'invites-per-office', maxCount: 50, windowMs: DAY_MS };
const MAX_DELEGATE_COUNT = 500;

const EXISTING_ACCOUNT_INSTRUCTIONS =
  'This address already has an account, and a delegate needs a new one. Ask the office to invite another address of yours, or delete your account first.';

async function assertOfficeHasRoom(tx: Transaction, officeId: string): Promise<void> {
  const { delegates, invites } = await loadDelegates(tx, officeId);
  if (delegates.length + invites.length >= MAX_DELEGATE_COUNT)
    throw new ApiError('conflict', `An office can have at most ${MAX_DELEGATE_COUNT} delegates and invites.`);
}

export const inviteDelegate = defineRoute(delegatesApi.inviteDelegate, async (context, { email }) => {
  const { officeId, userId } = context.actor;
  await enforceRateLimit(context, INVITES_PER_OFFICE, officeId);

  return context.transact(async (tx) => {
    const office = await lockOpenOffice(tx, officeId);
    const existingUser = await findUserByEmail(tx.db, email);
    if (existingUser?.id === userId)
      throw createFieldError('email', "That's the office's primary email. Invite a different address.");
    if (existingUser?.officeId === officeId) throw createFieldError('email', 'That person is already a delegate.');
    await assertOfficeHasRoom(tx, officeId);

    const token = generateToken();
    const values = {
      tokenHash: hashText(token),
      status: 'sent',
      expiresAt: addMilliseconds(tx.now, INVITE_LIFETIME_DAYS * DAY_MS),
    } as const;
    // Only the mail differs for an address that has an account, so the office cannot tell.
    const instructions = existingUser
      ? EXISTING_ACCOUNT_INSTRUCTIONS
      : `Choose a password within ${INVITE_LIFETIME_DAYS} days to join:\n${getAppUrl(tx.config)}/invite/${token}`;
    await queueMail(tx, {
      to: email,
      subject: "You're invited to Dental Shifts",
      text: `${office.name} invited you to help manage its shifts.\n\n${instructions}\n`,
    });
    return tx.db
      .insertInto('invites')
      .values({ officeId, email, ...values })
      .onConflict((conflict) => conflict.columns(['officeId', 'email']).doUpdateSet(values))
      .returning('id as inviteId')
      .executeTakeFirstOrThrow();
  });
});

export const revokeInvite = defineRoute(delegatesApi.revokeInvite, ({ actor, transact }, { inviteId }) =>
  transact(async (tx) => {
    await tx.db
      .updateTable('invites')
      .set({ status: 'revoked' })
      .where('id', '=', inviteId)
      .where('officeId', '=', actor.officeId)
      .where('status', '=', 'sent')
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('invite'));
  }),
);

export async function eraseInvites(tx: Transaction, filter: { email: string } | { officeId: string }): Promise<void> {
  await tx.db
    .deleteFrom('invites')
    .where((eb) => eb.and(filter))
    .execute();
}
