import { browseApi } from '@dental-shifts/domain/browse/api';
import type { ProviderSummary } from '@dental-shifts/domain/providers/provider-summary';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Columns, DetailPane, ScrollColumn } from '../../ui/split-layout';
import { useIsSplit } from '../../ui/theme';
import { ModerationMenu } from '../moderation/moderation-menu';
import { PingableShifts } from '../pings/pingable-shifts';
import { ProfileCard } from './profile-card';

export function ProviderScreen({ route }: ScreenProps<'Provider'>): ReactNode {
  const { providerId, branchId } = route.params;
  const isSplit = useIsSplit();
  const query = useApiQuery(browseApi.getProvider, { providerId, branchId });
  return (
    <Screen
      title="Professional"
      width={isSplit ? 'full' : 'readable'}
      headerActions={query.data && <ModerationMenu counterpartId={providerId} name={query.data.fullName} />}
    >
      <QueryView query={query} skeletonCount={2}>
        {(provider) => (
          <Columns
            isSplit={isSplit}
            left={<ProfileCard provider={provider} />}
            right={<PingableShifts provider={provider} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function ProviderPane({ provider }: { provider: ProviderSummary }): ReactNode {
  return (
    <DetailPane
      label="Selected professional"
      title="Profile"
      headerActions={<ModerationMenu counterpartId={provider.id} name={provider.fullName} />}
    >
      <ScrollColumn>
        <ProfileCard provider={provider} />
        <PingableShifts provider={provider} />
      </ScrollColumn>
    </DetailPane>
  );
}
