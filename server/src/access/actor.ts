import type { UserKind } from '@dental-shifts/domain/auth/api';
import type { Access } from '@dental-shifts/domain/endpoint';
import { ApiError } from '@dental-shifts/domain/errors';
import { guestTokenSchema } from '@dental-shifts/domain/support/api';
import type { SearchProfile } from './providers';

/** The signed-in user behind a request or socket. A provider's id is their user id. */
export interface Actor {
  userId: string;
  sessionId: string;
  kind: UserKind;
  officeId: string | null;
  isSuspended: boolean;
  /** Read with the session, which saves a round trip in every list of shifts. Null without a provider profile. */
  searchProfile: SearchProfile | null;
}

export interface OfficeActor extends Actor {
  officeId: string;
}

/** Whose view of a shift a query returns. */
export type Viewer = Pick<Actor, 'userId' | 'officeId'>;

export interface ActorByAccess {
  public: Actor | null;
  accountOrGuest: Actor | null;
  account: Actor;
  user: Actor;
  provider: Actor;
  office: OfficeActor;
  owner: OfficeActor;
  anyOwner: Actor;
  party: Actor;
  staff: Actor;
}

const ACCESS_RULES: Record<Exclude<Access, 'public' | 'accountOrGuest' | 'account'>, (actor: Actor) => boolean> = {
  user: () => true,
  provider: ({ kind }) => kind === 'provider',
  office: ({ officeId }) => officeId !== null,
  owner: ({ kind, officeId }) => kind === 'officeOwner' && officeId !== null,
  anyOwner: ({ kind }) => kind === 'officeOwner',
  party: ({ kind, officeId }) => kind === 'provider' || officeId !== null,
  staff: ({ kind }) => kind === 'staff',
};

export function authorizeRequest(access: Access, actor: Actor | null, bearerToken: string | null): void {
  if (access === 'public') return;
  if (access === 'accountOrGuest' && guestTokenSchema.safeParse(bearerToken).success) return;
  if (!actor) throw new ApiError('unauthenticated', 'Sign in to continue.');
  if (access === 'account' || access === 'accountOrGuest') return;
  if (actor.isSuspended) throw new ApiError('forbidden', 'Your account is suspended. Contact Support for help.');
  if (!ACCESS_RULES[access](actor)) throw new ApiError('forbidden', "Your account can't do that.");
}
