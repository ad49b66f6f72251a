import { createNotFoundError } from '@dental-shifts/domain/errors';
import { supportApi } from '@dental-shifts/domain/support/api';
import { sql } from 'kysely';
import { getRequester, isOwnedBy, isReadableBy } from '../../access/requester';
import type { Row } from '../../core/database';
import { loadPage } from '../../core/paging';
import { defineRoute } from '../../core/route';

/** SQL on `tickets`. */
const NEEDS_REPLY = sql<boolean>`status = 'open' AND NOT (
  SELECT is_from_staff FROM ticket_messages WHERE ticket_id = tickets.id ORDER BY id DESC LIMIT 1
)`;

function toTicketSummary<Ticket extends Row<'tickets'>>(
  ticket: Ticket,
): Omit<Ticket, 'updatedAt'> & { updatedAt: string } {
  return { ...ticket, updatedAt: ticket.updatedAt.toISOString() };
}

export const listTickets = defineRoute(supportApi.listTickets, (context, { cursor }) => {
  const query = context.db
    .selectFrom('tickets')
    .selectAll()
    .where(isOwnedBy(getRequester(context)));
  return loadPage(query, { columns: ['updatedAt', 'id'], direction: 'desc', cursor }, toTicketSummary);
});

export const listAllTickets = defineRoute(supportApi.listAllTickets, ({ db }, { status, cursor }) => {
  const query = db
    .selectFrom('tickets')
    .leftJoin('users', 'users.id', 'tickets.ownerUserId')
    .selectAll('tickets')
    .select(({ fn }) => fn.coalesce('email', 'guestEmail').as('email'))
    .select(NEEDS_REPLY.as('needsReply'))
    .where('status', '=', status);
  return loadPage(query, { columns: ['updatedAt', 'tickets.id'], direction: 'asc', cursor }, toTicketSummary);
});

export const getTicket = defineRoute(supportApi.getTicket, async (context, { ticketId }) => {
  const { db } = context;
  const ticket = await db
    .selectFrom('tickets')
    .selectAll()
    .where('id', '=', ticketId)
    .where(isReadableBy(context))
    .executeTakeFirstOrThrow(() => createNotFoundError('request'));
  const messages = await db
    .selectFrom('ticketMessages')
    .selectAll()
    .where('ticketId', '=', ticketId)
    .orderBy('id')
    .execute();
  return {
    ...toTicketSummary(ticket),
    messages: messages.map((message) => ({ ...message, sentAt: message.sentAt.toISOString() })),
  };
});
