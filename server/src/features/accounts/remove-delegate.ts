import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import { createNotFoundError } from '@dental-shifts/domain/errors';
import { defineRoute } from '../../core/route';
import { loadDelegates } from '../delegates/list-delegates';
import { transferOpenReports } from '../moderation/reports';
import { transferOpenDisputeTickets } from '../support/transfer-tickets';
import { eraseUser } from './erase-user';
import { lockAccountChanges } from './lock-account-changes';

export const removeDelegate = defineRoute(delegatesApi.removeDelegate, ({ actor, transact }, { delegateId }) =>
  transact(async (tx) => {
    await lockAccountChanges(tx);
    const { delegates } = await loadDelegates(tx, actor.officeId);
    const delegate = delegates.find(({ id }) => id === delegateId);
    if (!delegate) throw createNotFoundError('delegate');

    // The delegate filed these for the office and staff have yet to act on them, so they pass to the owner.
    await transferOpenDisputeTickets(tx, delegateId, actor.userId);
    await transferOpenReports(tx, delegateId, actor.userId);
    await eraseUser(tx, delegate);
  }),
);
