import type { Feature } from '../../core/feature';
import { acceptInvite, getInvite } from './accept-invite';
import { inviteDelegate, revokeInvite } from './invite-delegate';
import { listDelegates } from './list-delegates';

export const delegatesFeature: Feature = {
  routes: [listDelegates, inviteDelegate, revokeInvite, getInvite, acceptInvite],
};
