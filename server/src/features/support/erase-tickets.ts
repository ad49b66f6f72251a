import { sql } from 'kysely';
import type { Transaction } from '../../core/context';
import { deleteUploads } from '../uploads/delete-uploads';

/** Guest tickets with the user's address go too, because they hold that address. */
export async function eraseTickets(tx: Transaction, userId: string, email: string): Promise<void> {
  const ticketIds = tx.db
    .selectFrom('tickets')
    .select('id')
    .where((eb) => eb.or({ ownerUserId: userId, guestEmail: email }));
  await deleteUploads(tx, sql`id IN (SELECT unnest(upload_ids) FROM ticket_messages WHERE ticket_id IN ${ticketIds})`);
  await tx.db.deleteFrom('tickets').where('id', 'in', ticketIds).execute();
}
