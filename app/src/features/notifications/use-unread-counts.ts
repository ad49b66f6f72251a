import type { OutputOf } from '@dental-shifts/domain/endpoint';
import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import { useQuery } from '@tanstack/react-query';
import { POLL_INTERVAL_MS, createQueryOptions } from '../../core/queries';

export function useUnreadCounts(): OutputOf<typeof notificationsApi.countUnread> {
  const { data } = useQuery({
    ...createQueryOptions(notificationsApi.countUnread, {}),
    // The tab bar keeps the counts current, so each screen's bell need not fetch them again.
    staleTime: POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });
  return data ?? { notificationCount: 0, conversationCount: 0 };
}
