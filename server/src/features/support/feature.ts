import type { Feature } from '../../core/feature';
import { claimGuestTickets } from './claim-guest-tickets';
import { getTicket, listAllTickets, listTickets } from './list-tickets';
import { createTicket } from './open-ticket';
import { replyToTicket } from './reply-to-ticket';
import { resolveTicket } from './resolve-ticket';

export const supportFeature: Feature = {
  routes: [createTicket, listTickets, getTicket, replyToTicket, claimGuestTickets, listAllTickets, resolveTicket],
};
