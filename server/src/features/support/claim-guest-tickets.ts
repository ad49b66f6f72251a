import { supportApi } from '@dental-shifts/domain/support/api';
import { sql } from 'kysely';
import { isOwnedBy } from '../../access/requester';
import { defineRoute } from '../../core/route';
import { hashText } from '../../core/secrets';
import { transferUploads } from '../uploads/attach-uploads';

/** Needs both the device's token and the verified address, because anyone can type any address into a guest ticket. */
export const claimGuestTickets = defineRoute(supportApi.claimGuestTickets, ({ actor, transact }, { guestToken }) =>
  transact(async (tx) => {
    const ownerUserId = actor.userId;
    const isGuestTicket = isOwnedBy({ guestTokenHash: hashText(guestToken) });
    const claimed = await tx.db
      .updateTable('tickets')
      .set({ ownerUserId, guestTokenHash: null, guestEmail: null })
      .where(isGuestTicket)
      .where('guestEmail', '=', tx.db.selectFrom('users').select('email').where('id', '=', ownerUserId))
      .returning(
        sql<string[]>`ARRAY(SELECT unnest(upload_ids) FROM ticket_messages WHERE ticket_id = tickets.id)`.as(
          'uploadIds',
        ),
      )
      .execute();
    await transferUploads(
      tx,
      claimed.flatMap(({ uploadIds }) => uploadIds),
      { ownerUserId },
    );

    const remaining = await tx.db.selectFrom('tickets').select('id').where(isGuestTicket).execute();
    return { remainingTicketCount: remaining.length };
  }),
);
