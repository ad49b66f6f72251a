import { createNotFoundError } from '@dental-shifts/domain/errors';
import type { Page } from '@dental-shifts/domain/paging';
import { supportApi } from '@dental-shifts/domain/support/api';
import { getRequester, isOwnedBy, isReadableBy } from '../../access/requester';
import type { Row } from '../../core/database';
import { paginateQuery, toPage } from '../../core/paging';
import { defineRoute } from '../../core/route';

function toTicketPage<Ticket extends Row<'tickets'>>(
  rows: Ticket[],
): Page<Omit<Ticket, 'updatedAt'> & { updatedAt: string }> {
  return toPage(
    rows,
    (row) => [row.updatedAt, row.id],
    (row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }),
  );
}

export const listTickets = defineRoute(supportApi.listTickets, async (context, { cursor }) => {
  const query = context.db
    .selectFrom('tickets')
    .selectAll()
    .where(isOwnedBy(getRequester(context)));
  return toTicketPage(
    await paginateQuery(query, { columns: ['updatedAt', 'id'], direction: 'desc', cursor }).execute(),
  );
});

export const listAllTickets = defineRoute(supportApi.listAllTickets, async ({ db }, { status, cursor }) => {
  const query = db
    .selectFrom('tickets')
    .leftJoin('users', 'users.id', 'tickets.ownerUserId')
    .selectAll('tickets')
    .select(({ fn }) => fn.coalesce('email', 'guestEmail').as('email'))
    .where('status', '=', status);
  return toTicketPage(
    await paginateQuery(query, { columns: ['updatedAt', 'tickets.id'], direction: 'asc', cursor }).execute(),
  );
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
    ...ticket,
    updatedAt: ticket.updatedAt.toISOString(),
    messages: messages.map((message) => ({ ...message, sentAt: message.sentAt.toISOString() })),
  };
});
