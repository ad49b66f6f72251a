import { HOUR_MS } from '@dental-shifts/domain/duration';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { scheduleApi } from '@dental-shifts/domain/schedule/api';
import { noop, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createPagedQueryOptions, createQueryOptions } from '../../core/queries';
import { useCurrentUser } from '../../core/session';

const PREFETCHED_SHIFT_COUNT = 3;

/** Keeps a provider's coming bookings in the cache, so that their addresses can be read offline without a prior visit. */
export function useOfflineBookings(): void {
  const queryClient = useQueryClient();
  const { data: shifts } = useInfiniteQuery({
    ...createPagedQueryOptions(scheduleApi.listUpcomingShifts, { list: 'booked' }),
    enabled: useCurrentUser().kind === 'provider',
  });
  useEffect(() => {
    for (const { id: shiftId } of shifts?.slice(0, PREFETCHED_SHIFT_COUNT) ?? []) {
      queryClient
        .query({
          ...createQueryOptions(marketplaceApi.getShift, { shiftId }),
          staleTime: HOUR_MS,
        })
        .catch(noop);
    }
  }, [shifts, queryClient]);
}
