import { supportApi } from '@dental-shifts/domain/support/api';
import { sql } from 'kysely';
import { isOwnedBy } from '../../access/requester';
import { defineRoute } from '../../core/route';
import { hashText } from '../../core/secrets';
import { transferTickets } from './transfer-tickets';

/** Needs both the device's token and the verified address, because anyone can type any address into a guest ticket. */
export const claimGuestTickets = defineRoute(supportApi.claimGuestTickets, ({ actor, transact }, { guestToken }) =>
  transact(async (tx) => {
    const isGuestTicket = isOwnedBy({ guestTokenHash: hashText(guestToken) });
    const email = tx.db.selectFrom('users').select('email').where('id', '=', actor.userId);
    await transferTickets(tx, sql`${isGuestTicket} AND guest_email = ${email}`, actor.userId);

    const remaining = await tx.db.selectFrom('tickets').select('id').where(isGuestTicket).execute();
    return { remainingTicketCount: remaining.length };
  }),
);
