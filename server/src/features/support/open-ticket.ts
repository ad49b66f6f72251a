import { HOUR_MS } from '@dental-shifts/domain/duration';
import { createFieldError } from '@dental-shifts/domain/errors';
import { supportApi } from '@dental-shifts/domain/support/api';
import { getRequester, type Owner } from '../../access/requester';
import type { Transaction } from '../../core/context';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { addTicketMessage, emailStaffAboutTicket } from './ticket-messages';

const TICKETS_PER_REQUESTER: RateLimit = { name: 'tickets-per-requester', maxCount: 10, windowMs: HOUR_MS };

interface NewTicket {
  subject: string;
  body: string;
  uploadIds: string[];
  guestEmail?: string;
}

/** The caller emails staff. */
export async function openTicket(
  tx: Transaction,
  owner: Owner,
  { subject, body, uploadIds, guestEmail }: NewTicket,
): Promise<string> {
  const { id: ticketId } = await tx.db
    .insertInto('tickets')
    .values({ ...owner, guestEmail, subject, updatedAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addTicketMessage(tx, owner, { ticketId, isFromStaff: false, body, uploadIds });
  return ticketId;
}

export const createTicket = defineRoute(supportApi.createTicket, async (context, { replyEmail, ...ticket }) => {
  const { actor } = context;
  if (!actor && !replyEmail) throw createFieldError('replyEmail', 'Enter the email address that we should reply to.');
  await enforceRateLimit(context, TICKETS_PER_REQUESTER, actor?.userId ?? context.clientIp);

  const guestEmail = actor ? undefined : replyEmail;
  return context.transact(async (tx) => {
    const ticketId = await openTicket(tx, getRequester(context), { ...ticket, guestEmail });
    await emailStaffAboutTicket(tx, ticketId, 'A new support ticket');
    return { ticketId };
  });
});
