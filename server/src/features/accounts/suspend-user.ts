import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { ApiError } from '@dental-shifts/domain/errors';
import { getAppUrl } from '../../config';
import { defineRoute } from '../../core/route';
import { setUserSuspended } from '../auth/users';
import { queueMail } from '../notifications/queue-mail';
import { closeOffice, reopenOffice } from '../offices/close-office';
import { lockAccountChanges } from './lock-account-changes';
import { withdrawProvider } from './withdraw-provider';

export const suspendUser = defineRoute(accountsApi.suspendUser, ({ actor, transact }, { userId }) =>
  transact(async (tx) => {
    if (userId === actor.userId) throw new ApiError('conflict', "You can't suspend your own account.");
    await lockAccountChanges(tx);
    const { kind, officeId, email } = await setUserSuspended(tx, userId, true);
    if (kind === 'provider') await withdrawProvider(tx, userId);
    if (kind === 'officeOwner' && officeId) await closeOffice(tx, officeId);
    await queueMail(tx, {
      to: email,
      subject: 'Your Dental Shifts account is suspended',
      text: `You can still sign in to contact Support or to delete your account:\n\n${getAppUrl(tx.config)}\n`,
    });
  }),
);

export const reinstateUser = defineRoute(accountsApi.reinstateUser, ({ transact }, { userId }) =>
  transact(async (tx) => {
    await lockAccountChanges(tx);
    const { kind, officeId, email } = await setUserSuspended(tx, userId, false);
    if (kind === 'officeOwner' && officeId) await reopenOffice(tx, officeId);
    await queueMail(tx, {
      to: email,
      subject: 'Your Dental Shifts account is active again',
      text: 'The suspension was lifted. You can use the app as before.\n',
    });
  }),
);
