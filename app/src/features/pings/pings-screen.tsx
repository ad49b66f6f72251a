import { pingsApi } from '@dental-shifts/domain/pings/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { usePagedQuery } from '../../core/queries';
import { PagedList } from '../../ui/paged-list';
import { ListScreen } from '../../ui/screen';
import { useIsSplit } from '../../ui/theme';
import { BellButton } from '../notifications/bell-button';
import { PingCard } from './ping-card';

export function PingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListScreen
      isRoot
      title="Pings"
      subtitle="Your invitations and their answers"
      width={useIsSplit() ? 'full' : 'readable'}
      headerActions={<BellButton />}
    >
      <PagedList
        query={usePagedQuery(pingsApi.listPings, {})}
        getKey={({ id }) => id}
        renderItem={(ping) => <PingCard ping={ping} />}
        empty={{
          icon: 'send',
          title: 'No pings yet',
          message: 'A ping invites a professional to apply for one of your shifts.',
          action: { label: 'Find professionals', onPress: () => navigation.navigate('Tabs', { screen: 'Browse' }) },
        }}
      />
    </ListScreen>
  );
}
