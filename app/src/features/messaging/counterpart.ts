import type { Conversation, Message } from '@dental-shifts/domain/messaging/api';
import { formatWorkplace } from '@dental-shifts/domain/shifts/shift-summary';
import { useCurrentUser } from '../../core/session';

export function useOwnSide(): Message['senderSide'] {
  return useCurrentUser().kind === 'provider' ? 'provider' : 'office';
}

export function getCounterpart(
  { shift, providerId, providerName }: Conversation,
  ownSide: Message['senderSide'],
): { counterpartId: string; name: string } {
  return ownSide === 'provider'
    ? { counterpartId: shift.officeId, name: formatWorkplace(shift) }
    : { counterpartId: providerId, name: providerName };
}
