import { ApiError } from '@dental-shifts/domain/errors';
import { supportApi } from '@dental-shifts/domain/support/api';
import { defineRoute } from '../../core/route';
import { notifyUser } from '../notifications/notify';
import { emailTicketOwner } from './ticket-messages';

export const resolveTicket = defineRoute(supportApi.resolveTicket, ({ transact }, { ticketId }) =>
  transact(async (tx) => {
    const ticket = await tx.db
      .updateTable('tickets')
      .set({ status: 'resolved', updatedAt: tx.now })
      .where('id', '=', ticketId)
      .where('status', '=', 'open')
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('notFound', 'This ticket is already resolved, or does not exist.'));

    const title = 'Your support request was resolved';
    await emailTicketOwner(tx, ticket, title);
    if (ticket.ownerUserId)
      await notifyUser(tx, ticket.ownerUserId, {
        type: 'ticketResolved',
        title,
        body: 'Reply to it if you still need help.',
        ticketId,
      });
  }),
);
