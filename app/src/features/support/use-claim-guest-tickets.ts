import { supportApi } from '@dental-shifts/domain/support/api';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { callApi } from '../../core/api';
import { deleteGuestToken, findGuestToken } from '../../core/guest-token';
import { refreshApiQueries } from '../../core/queries';

async function claimGuestTickets(queryClient: QueryClient): Promise<void> {
  const guestToken = await findGuestToken();
  if (!guestToken) return;
  const { remainingTicketCount } = await callApi(
    supportApi.claimGuestTickets,
    { guestToken },
    { requestId: randomUUID() },
  );
  if (remainingTicketCount === 0) await deleteGuestToken();
  await refreshApiQueries(queryClient);
}

/** Moves the tickets that this device opened while signed out into the account. A failure is retried at the next launch. */
export function useClaimGuestTickets(): void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({ mutationFn: () => claimGuestTickets(queryClient) });
  useEffect(() => mutate(), [mutate]);
}
