import { sql, type RawBuilder } from 'kysely';
import type { RequestContext } from '../core/route';
import { hashText } from '../core/secrets';
import type { Actor } from './actor';

/** Who owns a ticket or an upload: a user, or a device without an account. Exactly one property is set. */
export interface Owner {
  ownerUserId?: string | null;
  guestTokenHash?: string | null;
}

export function getRequester({ actor, bearerToken }: RequestContext<'accountOrGuest'>): Owner {
  return actor ? { ownerUserId: actor.userId } : { guestTokenHash: bearerToken && hashText(bearerToken) };
}

/** SQL on `tickets` or `uploads`. */
export function isOwnedBy({ ownerUserId = null, guestTokenHash = null }: Owner): RawBuilder<boolean> {
  return ownerUserId ? sql`owner_user_id = ${ownerUserId}` : sql`guest_token_hash = ${guestTokenHash}`;
}

/** Support's endpoints admit suspended users, so a suspended staff user counts as an ordinary requester there. */
export function isActiveStaff(actor: Actor | null): boolean {
  return actor?.kind === 'staff' && !actor.isSuspended;
}

/** SQL on `tickets` or `uploads`: the caller is the row's owner, or staff. */
export function isReadableBy(context: RequestContext<'accountOrGuest'>): RawBuilder<boolean> {
  return isActiveStaff(context.actor) ? sql`true` : isOwnedBy(getRequester(context));
}
