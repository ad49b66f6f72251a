import { sql, type Expression } from 'kysely';
import type { Transaction } from '../../core/context';
import { transferUploads } from '../uploads/attach-uploads';

/** Moves the tickets that match `condition`, with their screenshots, to `ownerUserId`. */
export async function transferTickets(
  tx: Transaction,
  condition: Expression<boolean>,
  ownerUserId: string,
): Promise<void> {
  const tickets = await tx.db
    .updateTable('tickets')
    .set({ ownerUserId, guestTokenHash: null, guestEmail: null })
    .where(condition)
    .returning(
      sql<string[]>`ARRAY(SELECT unnest(upload_ids) FROM ticket_messages WHERE ticket_id = tickets.id)`.as('uploadIds'),
    )
    .execute();
  const uploadIds = tickets.flatMap((ticket) => ticket.uploadIds);
  await transferUploads(tx, uploadIds, { ownerUserId });
}

export function transferOpenDisputeTickets(tx: Transaction, fromUserId: string, toUserId: string): Promise<void> {
  const ticketIds = tx.db.selectFrom('disputes').select('ticketId').where('ruling', 'is', null);
  return transferTickets(tx, sql`owner_user_id = ${fromUserId} AND id IN ${ticketIds}`, toUserId);
}
