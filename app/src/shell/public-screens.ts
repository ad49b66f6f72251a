import { InviteScreen } from '../features/delegates/invite-screen';
import { NewTicketScreen } from '../features/support/new-ticket-screen';
import { SupportScreen } from '../features/support/support-screen';
import { TicketScreen } from '../features/support/ticket-screen';
import type { ScreenTable } from './screen-table';

/** Reachable signed in or out. */
export const PUBLIC_SCREENS: ScreenTable = {
  Support: ['support', SupportScreen],
  NewTicket: ['support/new', NewTicketScreen],
  Ticket: ['support/:ticketId', TicketScreen],
  Invite: ['invite/:inviteToken', InviteScreen],
};
