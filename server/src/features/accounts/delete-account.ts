import { accountsApi } from '@dental-shifts/domain/accounts/api';
import type { Actor } from '../../access/actor';
import { lockProviders } from '../../access/locks';
import { getParty } from '../../access/party';
import type { Transaction } from '../../core/context';
import { defineRoute } from '../../core/route';
import { confirmPassword } from '../auth/confirm-password';
import { loadCurrentUser } from '../auth/current-user';
import { lockFutureBookings } from '../bookings/release-bookings';
import { countCancellableShifts } from '../bookings/unfinished-shifts';
import { startCalendarDisconnect } from '../calendar/disconnect-calendar';
import { eraseInvites } from '../delegates/invite-delegate';
import { loadDelegates } from '../delegates/list-delegates';
import { eraseCredentials } from '../licenses/documents';
import { eraseConversations, eraseSentMessages } from '../messaging/erase-messages';
import { closeOffice } from '../offices/close-office';
import { anonymizeProvider } from '../providers/provider-record';
import { anonymizeShiftNotes } from './anonymize-shift-notes';
import { eraseUser } from './erase-user';
import { lockAccountChanges } from './lock-account-changes';
import { withdrawProvider } from './withdraw-provider';

async function deleteProvider(tx: Transaction, actor: Actor): Promise<void> {
  const providerId = actor.userId;
  await lockProviders(tx, [providerId]);
  // First, because its shifts include those of `lockFutureBookings`, and shifts must be locked in one statement.
  await anonymizeShiftNotes(tx, providerId);
  // Before the erasure, because a command that holds one of these rows can be waiting for an erased bell item.
  await lockFutureBookings(tx, providerId);
  await anonymizeProvider(tx, providerId);
  await eraseCredentials(tx, providerId);
  await eraseConversations(tx, getParty(actor));
  await eraseUser(tx, await loadCurrentUser(tx.db, providerId));
  // Last, so that the offices' notices say "Former professional" and are not among the erased bell items.
  await withdrawProvider(tx, providerId);
  await startCalendarDisconnect(tx, providerId);
}

/** Delegates exist only for their office, so their accounts end with it. */
async function deleteOffice(tx: Transaction, actor: Actor, officeId: string): Promise<void> {
  await closeOffice(tx, officeId);
  await eraseConversations(tx, getParty(actor));
  await eraseInvites(tx, { officeId });
  const { delegates } = await loadDelegates(tx, officeId);
  const members = [...delegates, await loadCurrentUser(tx.db, actor.userId)];
  // In id order, because delivery jobs lock the members' bell items in that order too.
  for (const member of members.toSorted((first, second) => (first.id < second.id ? -1 : 1)))
    await eraseUser(tx, member);
}

export const previewAccountDeletion = defineRoute(accountsApi.previewAccountDeletion, (context) => {
  const { kind, userId, officeId } = context.actor;
  return countCancellableShifts(
    context,
    kind === 'officeOwner' && officeId ? { 'shifts.officeId': officeId } : { 'bookings.providerId': userId },
  );
});

export const deleteAccount = defineRoute(accountsApi.deleteAccount, async (context, { password }) => {
  const { actor } = context;
  await confirmPassword(context, password);

  await context.transact(
    async (tx) => {
      await lockAccountChanges(tx);
      if (actor.kind === 'provider') return deleteProvider(tx, actor);
      if (actor.kind === 'officeOwner' && actor.officeId) return deleteOffice(tx, actor, actor.officeId);
      await eraseUser(tx, await loadCurrentUser(tx.db, actor.userId));
      return eraseSentMessages(tx, actor.userId);
    },
    { endsOwnSession: true },
  );
});
