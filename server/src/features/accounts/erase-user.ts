import { isOwnedBy } from '../../access/requester';
import type { Transaction } from '../../core/context';
import { anonymizeUser } from '../auth/users';
import { deleteCall } from '../calls/book-call';
import { eraseCheckIns } from '../check-ins/check-in-entries';
import { eraseInvites } from '../delegates/invite-delegate';
import { eraseReports } from '../moderation/reports';
import { eraseNotifications } from '../notifications/erase-notifications';
import { erasePushTickets } from '../notifications/erase-push-tickets';
import { eraseTickets } from '../support/erase-tickets';
import { deleteUploads } from '../uploads/delete-uploads';

/** Removes the personal data that every kind of user has, and ends their sessions, sockets and push. */
export async function eraseUser(tx: Transaction, { id: userId, email }: { id: string; email: string }): Promise<void> {
  await erasePushTickets(tx, userId);
  await anonymizeUser(tx, userId, email);
  await eraseInvites(tx, { email });
  await eraseTickets(tx, userId, email);
  await deleteUploads(tx, isOwnedBy({ ownerUserId: userId }));
  await eraseReports(tx, userId);
  await eraseCheckIns(tx, userId);
  await deleteCall(tx, userId);
  await eraseNotifications(tx, userId);
}
