import { supportApi } from '@dental-shifts/domain/support/api';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { callApi } from '../../core/api';
import { deleteGuestToken, findGuestToken } from '../../core/guest-token';

async function claimGuestTickets(): Promise<void> {
  const guestToken = await findGuestToken();
  if (!guestToken) return;
  const { remainingTicketCount } = await callApi(
    supportApi.claimGuestTickets,
    { guestToken },
    { requestId: randomUUID() },
  );
  if (remainingTicketCount === 0) await deleteGuestToken();
}

/** Moves the tickets that this device opened while signed out into the account. A failure is retried at the next launch. */
export function useClaimGuestTickets(): void {
  const { mutate } = useMutation({ mutationFn: claimGuestTickets });
  useEffect(() => mutate(), [mutate]);
}
