import { pickAddress } from '@dental-shifts/domain/address';
import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import { ApiError } from '@dental-shifts/domain/errors';
import { sql, type RawBuilder } from 'kysely';
import { listBranches } from '../../access/branches';
import { lockOpenOffice } from '../../access/offices';
import type { Reader } from '../../core/context';
import { publishEvent } from '../../core/events';
import { defineRoute } from '../../core/route';
import { hashText } from '../../core/secrets';
import { hashPassword } from '../auth/passwords';
import { createSession } from '../auth/sessions';
import { createUser } from '../auth/users';

function createInvalidInviteError(): ApiError {
  return new ApiError('expired', 'This invite has expired or was already used. Ask the office for a new one.');
}

function isUsableInvite(inviteToken: string, now: Date): RawBuilder<boolean> {
  return sql`token_hash = ${hashText(inviteToken)} AND status = 'sent' AND expires_at > ${now}`;
}

function loadInvite(
  { db, now }: Reader,
  inviteToken: string,
): Promise<{ email: string; officeId: string; officeName: string }> {
  return db
    .selectFrom('invites')
    .innerJoin('offices', 'offices.id', 'officeId')
    .select(['email', 'officeId', 'name as officeName'])
    .where(isUsableInvite(inviteToken, now))
    .executeTakeFirstOrThrow(createInvalidInviteError);
}

export const getInvite = defineRoute(delegatesApi.getInvite, async (context, { inviteToken }) => {
  const invite = await loadInvite(context, inviteToken);
  const [firstBranch] = await listBranches(context.db, invite.officeId);
  if (!firstBranch) throw new Error(`officeId=${invite.officeId} has no branch`);
  return { ...invite, address: pickAddress(firstBranch) };
});

/** The emailed token proves control of the address, so no code is needed. */
export const acceptInvite = defineRoute(delegatesApi.acceptInvite, async (context, { inviteToken, password }) => {
  const { email, officeId } = await loadInvite(context, inviteToken);
  const passwordHash = await hashPassword(context.config, password);

  return context.transact(
    async (tx) => {
      await lockOpenOffice(tx, officeId);
      await tx.db
        .updateTable('invites')
        .set({ status: 'accepted' })
        .where(isUsableInvite(inviteToken, tx.now))
        .returning('id')
        .executeTakeFirstOrThrow(createInvalidInviteError);
      const userId = await createUser(tx, { kind: 'delegate', email, passwordHash, officeId });
      await publishEvent(tx, { type: 'dataChanged', userId: null, officeId });
      return createSession(tx, userId, { isPersistent: true });
    },
    { isReplayable: false },
  );
});
