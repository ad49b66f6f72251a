import { createFieldError } from '@dental-shifts/domain/errors';
import type { Owner } from '../../access/requester';
import { getAppUrl } from '../../config';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { queueMail, queueStaffMail } from '../notifications/queue-mail';
import { attachUploads } from '../uploads/attach-uploads';

type NewTicketMessage = Pick<Row<'ticketMessages'>, 'ticketId' | 'isFromStaff' | 'body' | 'uploadIds'>;

export async function addTicketMessage(tx: Transaction, author: Owner, message: NewTicketMessage): Promise<void> {
  const uploads = await attachUploads(tx, author, message.uploadIds);
  const nonImage = uploads.find(({ contentType }) => !contentType.startsWith('image/'));
  if (nonImage) throw createFieldError('uploadIds', `“${nonImage.fileName}” isn't an image.`);
  await tx.db
    .insertInto('ticketMessages')
    .values({ ...message, sentAt: tx.now })
    .execute();
}

/** A guest's address is unverified, so the mail quotes nothing that the ticket's author wrote. */
export async function emailTicketOwner(tx: Transaction, ticket: Row<'tickets'>, subject: string): Promise<void> {
  const user = await tx.db.selectFrom('users').select('email').where('id', '=', ticket.ownerUserId).executeTakeFirst();
  const to = user?.email ?? ticket.guestEmail;
  const device = user ? 'in the app' : 'on the device that you wrote from';
  const text = `${subject}. You can read it ${device}, and reply there if you still need help:\n\n${getAppUrl(tx.config)}/support/${ticket.id}\n`;
  if (to) await queueMail(tx, { to, subject, text });
}

export function emailStaffAboutTicket(tx: Transaction, ticketId: string, subject: string): Promise<void> {
  return queueStaffMail(tx, { subject, details: `Ticket id: ${ticketId}`, command: `tickets show ${ticketId}` });
}
