import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { CountBadge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { useUnreadCounts } from './use-unread-counts';

export function BellButton(): ReactNode {
  const navigation = useAppNavigation();
  const { notificationCount } = useUnreadCounts();
  return (
    <IconButton
      icon="bell"
      label={notificationCount > 0 ? `Notifications, ${notificationCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={notificationCount} />
    </IconButton>
  );
}
