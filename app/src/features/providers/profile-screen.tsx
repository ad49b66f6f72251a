import { formatAddress } from '@dental-shifts/domain/address';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { providersApi, type ProviderProfile } from '@dental-shifts/domain/providers/api';
import { formatRating } from '@dental-shifts/domain/ratings/rating-summary';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCurrentUser } from '../../core/session';
import { Avatar } from '../../ui/avatar';
import { Card, Divider, Row, Stack } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Hint, SectionTitle, Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { AccountSections } from '../accounts/account-sections';
import { CalendarToggle } from '../calendar/calendar-toggle';
import { SyncFailedNotice } from '../calendar/sync-failed-notice';
import { DistanceSheet } from '../distance/distance-sheet';
import { LICENSE_BADGES, formatExpiry } from '../licenses/license-card';
import { BellButton } from '../notifications/bell-button';
import { PushDeniedBanner } from '../notifications/push-denied-banner';

function Statistic({ value, label }: { value: string | number; label: string }): ReactNode {
  return (
    <Stack gap={0} align="center" isFlexible>
      <Text variant="heading">{value}</Text>
      <Hint isCentered>{label}</Hint>
    </Stack>
  );
}

function RecordCard({ fullName, role, reliability, rating, completedShiftCount }: ProviderProfile): ReactNode {
  return (
    <Card>
      <Row gap={12}>
        <Avatar name={fullName} />
        <Stack gap={0} isFlexible>
          <Text variant="subheading">{fullName}</Text>
          <Hint>
            {ROLE_LABELS[role]} · {useCurrentUser().email}
          </Hint>
        </Stack>
      </Row>
      <Divider />
      <Row align="flex-start">
        <Statistic value={reliability} label="Reliability" />
        {rating ? (
          <Statistic value={formatRating(rating)} label="Average rating" />
        ) : (
          <Statistic value="–" label={formatRating(rating)} />
        )}
        <Statistic value={completedShiftCount} label="Shifts worked" />
      </Row>
    </Card>
  );
}

function WorkSettings({ address, commuteMiles }: ProviderProfile): ReactNode {
  const navigation = useAppNavigation();
  const distanceSheet = useDisclosure();
  const licenses = useApiQuery(licensesApi.listCredentials, {}).data?.licenses;
  const licenseLines = licenses?.map(
    ({ state, status, expiresOn }) => `${state}: ${LICENSE_BADGES[status].label}. ${formatExpiry(expiresOn)}`,
  );
  return (
    <>
      <ListCard>
        <ListRow
          icon="license"
          label="Licenses and documents"
          detail={licenseLines?.join('\n')}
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
  return (
    <Screen isRoot title="Profile" headerActions={<BellButton />}>
      <PushDeniedBanner />
      <SyncFailedNotice />
      <QueryView query={useApiQuery(providersApi.getProfile, {})}>
        {(profile) => (
          <>
            <RecordCard {...profile} />
            <SectionTitle>Your work</SectionTitle>
            <WorkSettings {...profile} />
          </>
        )}
      </QueryView>
      <AccountSections />
    </Screen>
  );
}
