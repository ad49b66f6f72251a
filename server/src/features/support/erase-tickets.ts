import { sql } from 'kysely';
import type { Transaction } from '../../core/context';
import { deleteUploads } from '../uploads/delete-uploads';

/** Deletes the user's tickets, guest tickets that hold `email`, and the other side's dispute tickets, which can name them. */
export async function eraseTickets(tx: Transaction, userId: string, email: string): Promise<void> {
  const disputeTicketIds = tx.db
    .selectFrom('tickets')
    .innerJoin('disputes', 'disputes.ticketId', 'tickets.id')
    .innerJoin('bookings', 'bookings.id', 'disputes.bookingId')
    .innerJoin('offices', 'offices.id', 'bookings.officeId')
    .select('tickets.id')
    .where((eb) => eb.or({ 'bookings.providerId': userId, 'offices.ownerUserId': userId }));
  const ticketIds = tx.db
    .selectFrom('tickets')
    .select('id')
    .where((eb) => eb.or({ ownerUserId: userId, guestEmail: email }))
    .union(disputeTicketIds);
  await deleteUploads(tx, sql`id IN (SELECT unnest(upload_ids) FROM ticket_messages WHERE ticket_id IN ${ticketIds})`);
  await tx.db.deleteFrom('tickets').where('id', 'in', ticketIds).execute();
}
