import type { Actor, Viewer } from './actor';

/** The side of a shift that a user acts for. */
export interface Party {
  side: 'office' | 'provider';
  /** The column that holds `id` in bookings, conversations, blocks and reports. */
  column: 'officeId' | 'providerId';
  id: string;
}

export function getParty({ userId, officeId }: Viewer): Party {
  return officeId
    ? { side: 'office', column: 'officeId', id: officeId }
    : { side: 'provider', column: 'providerId', id: userId };
}

export function pairWithCounterpart(actor: Actor, counterpartId: string): { officeId: string; providerId: string } {
  return actor.officeId
    ? { officeId: actor.officeId, providerId: counterpartId }
    : { officeId: counterpartId, providerId: actor.userId };
}
