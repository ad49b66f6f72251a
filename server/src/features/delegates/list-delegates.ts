import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import type { OutputOf } from '@dental-shifts/domain/endpoint';
import type { NotNull } from 'kysely';
import type { Reader } from '../../core/context';
import { defineRoute } from '../../core/route';

export async function loadDelegates(
  { db, now }: Reader,
  officeId: string,
): Promise<OutputOf<typeof delegatesApi.listDelegates>> {
  const delegates = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('officeId', '=', officeId)
    .where('kind', '=', 'delegate')
    .orderBy('email')
    .$narrowType<{ email: NotNull }>()
    .execute();
  const invites = await db
    .selectFrom('invites')
    .selectAll()
    .where('officeId', '=', officeId)
    .where('status', '=', 'sent')
    .orderBy('email')
    .execute();
  return { delegates, invites: invites.map((invite) => ({ ...invite, isExpired: invite.expiresAt <= now })) };
}

export const listDelegates = defineRoute(delegatesApi.listDelegates, (context) =>
  loadDelegates(context, context.actor.officeId),
);
