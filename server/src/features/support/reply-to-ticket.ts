import { HOUR_MS } from '@dental-shifts/domain/duration';
import { ApiError, createNotFoundError } from '@dental-shifts/domain/errors';
import { supportApi } from '@dental-shifts/domain/support/api';
import { getRequester, isActiveStaff, isReadableBy } from '../../access/requester';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { notifyUser } from '../notifications/notify';
import { transferUploads } from '../uploads/attach-uploads';
import { addTicketMessage, emailStaffAboutTicket, emailTicketOwner } from './ticket-messages';

const REPLIES_PER_REQUESTER: RateLimit = { name: 'replies-per-requester', maxCount: 120, windowMs: HOUR_MS };
const MAX_MESSAGES_PER_TICKET = 200;

async function assertThreadHasRoom(tx: Transaction, ticketId: string): Promise<void> {
  const messages = await tx.db.selectFrom('ticketMessages').select('id').where('ticketId', '=', ticketId).execute();
  if (messages.length >= MAX_MESSAGES_PER_TICKET)
    throw new ApiError('conflict', `This request has reached ${MAX_MESSAGES_PER_TICKET} messages. Open a new one.`);
}

/** The mail is for those who have no bell: guests, users who are still signing up, and suspended users. */
async function announceStaffReply(tx: Transaction, ticket: Row<'tickets'>): Promise<void> {
  const title = 'Support replied to your request';
  if (ticket.ownerUserId)
    await notifyUser(tx, ticket.ownerUserId, {
      type: 'ticketReplied',
      title,
      body: 'Tap to read the reply.',
      ticketId: ticket.id,
    });
  await emailTicketOwner(tx, ticket, title);
}

export const replyToTicket = defineRoute(supportApi.replyToTicket, async (context, message) => {
  const { actor } = context;
  const isFromStaff = isActiveStaff(actor);
  await enforceRateLimit(context, REPLIES_PER_REQUESTER, actor?.userId ?? context.clientIp);

  await context.transact(async (tx) => {
    const ticket = await tx.db
      .updateTable('tickets')
      .set({ updatedAt: tx.now, status: isFromStaff ? undefined : 'open' })
      .where('id', '=', message.ticketId)
      .where(isReadableBy(context))
      .returningAll()
      .executeTakeFirstOrThrow(() => createNotFoundError('request'));
    await assertThreadHasRoom(tx, ticket.id);
    await addTicketMessage(tx, getRequester(context), { ...message, isFromStaff });
    if (!isFromStaff) return emailStaffAboutTicket(tx, ticket.id, 'A reply on a support ticket');

    // A file is served only to its owner and to staff, so the reply's images become the ticket owner's.
    await transferUploads(tx, message.uploadIds, ticket);
    return announceStaffReply(tx, ticket);
  });
});
