import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import { createNotFoundError } from '@dental-shifts/domain/errors';
import { defineRoute } from '../../core/route';
import { loadDelegates } from '../delegates/list-delegates';
import { eraseUser } from './erase-user';
import { lockAccountChanges } from './lock-account-changes';

export const removeDelegate = defineRoute(delegatesApi.removeDelegate, ({ actor, transact }, { delegateId }) =>
  transact(async (tx) => {
    await lockAccountChanges(tx);
    const { delegates } = await loadDelegates(tx, actor.officeId);
    const delegate = delegates.find(({ id }) => id === delegateId);
    if (!delegate) throw createNotFoundError('delegate');
    await eraseUser(tx, delegate);
  }),
);
