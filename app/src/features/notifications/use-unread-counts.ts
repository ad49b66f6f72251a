import type { OutputOf } from '@dental-shifts/domain/endpoint';
import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import { useQuery } from '@tanstack/react-query';
import { createQueryOptions } from '../../core/queries';

export function useUnreadCounts(): OutputOf<typeof notificationsApi.countUnread> {
  return (
    useQuery(createQueryOptions(notificationsApi.countUnread, {})).data ?? {
      notificationCount: 0,
      conversationCount: 0,
    }
  );
}
