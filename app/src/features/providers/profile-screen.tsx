import { formatAddress } from '@dental-shifts/domain/address';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { providersApi, type ProviderProfile } from '@dental-shifts/domain/providers/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { ListCard, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { SectionTitle } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { AccountTab } from '../accounts/account-tab';
import { CalendarToggle } from '../calendar/calendar-toggle';
import { SyncFailedNotice } from '../calendar/sync-failed-notice';
import { DistanceSheet } from '../distance/distance-sheet';
import { formatLicenseSummary } from '../licenses/license-text';
import { RecordCard } from './record-card';

function WorkSettings({ address, commuteMiles }: ProviderProfile): ReactNode {
  const navigation = useAppNavigation();
  const distanceSheet = useDisclosure();
  const licenses = useApiQuery(licensesApi.listCredentials, {}).data?.licenses;
  return (
    <>
      <ListCard>
        <ListRow
          icon="license"
          label="Licenses and documents"
          detail={licenses?.map(formatLicenseSummary).join('\n')}
          onPress={() => navigation.navigate('Credentials')}
        />
        <ListRow icon="clock" label="Availability and alerts" onPress={() => navigation.navigate('Availability')} />
        <ListRow icon="briefcase" label="Experience and skills" onPress={() => navigation.navigate('Experience')} />
        <ListRow icon="trend" label="Reliability history" onPress={() => navigation.navigate('Reliability')} />
        <ListRow
          icon="home"
          label="Home address"
          detail={formatAddress(address)}
          onPress={() => navigation.navigate('Address')}
        />
        <ListRow
          icon="pin"
          label="Commute and search location"
          detail={`Up to ${commuteMiles} mi`}
          onPress={distanceSheet.open}
        />
        <CalendarToggle />
      </ListCard>
      {distanceSheet.isOpen && <DistanceSheet onClose={distanceSheet.close} />}
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const query = useApiQuery(providersApi.getProfile, {});
  return (
    <AccountTab title="Profile" summary={query.data && <RecordCard {...query.data} />}>
      <SectionTitle>Your work</SectionTitle>
      <SyncFailedNotice />
      <QueryView query={query}>{(profile) => <WorkSettings {...profile} />}</QueryView>
    </AccountTab>
  );
}
