import { findRelativeDayName } from '@dental-shifts/domain/instant';
import { addDays, formatDate, getWeekday } from '@dental-shifts/domain/local-date';
import { marketplaceApi, type Listing } from '@dental-shifts/domain/marketplace/api';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { ROLE_LABELS, type Role } from '@dental-shifts/domain/roles';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery, usePagedQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { Chip, toOptions } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { MenuChip } from '../../ui/menu-chip';
import { PagedList } from '../../ui/paged-list';
import { ListScreen } from '../../ui/screen';
import { SectionTitle } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { DistanceSheet } from '../distance/distance-sheet';
import { useSearchOrigin } from '../distance/use-search-origin';
import { VerificationNotice } from '../licenses/verification-notice';
import { BellButton } from '../notifications/bell-button';
import { ProviderShiftCard } from '../shift-cards/provider-shift-card';
import { LaterDatesBadge } from '../shift-cards/shift-badges';
import { DateFilter, type DateRange } from './date-filter';

function getMonday(date: string): string {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

function getSectionTitle({ localDate, today }: Listing): string {
  const dayName = findRelativeDayName(localDate, today);
  if (dayName) return `${dayName}, ${formatDate(localDate, 'monthDay')}`;

  const monday = getMonday(localDate);
  if (monday === getMonday(today)) return 'Later this week';
  return `${monday === addDays(getMonday(today), 7) ? 'Next week, from' : 'Week of'} ${formatDate(monday, 'monthDay')}`;
}

function renderListing(listing: Listing, previous: Listing | undefined): ReactNode {
  const sectionTitle = getSectionTitle(listing);
  return (
    <>
      {(!previous || getSectionTitle(previous) !== sectionTitle) && <SectionTitle>{sectionTitle}</SectionTitle>}
      <ProviderShiftCard shift={listing} showsDistance>
        <LaterDatesBadge count={listing.laterDateCount} />
      </ProviderShiftCard>
    </>
  );
}

function AlertsLink(): ReactNode {
  const navigation = useAppNavigation();
  const openAlerts = (): void => navigation.navigate('Availability');
  return <Button variant="link" icon="bell" label="Get alerts for new shifts" onPress={openAlerts} />;
}

export function MarketplaceScreen(): ReactNode {
  const [dateRange, setDateRange] = useState<DateRange | null>(null);
  const [role, setRole] = useState<Role>();
  const distanceSheet = useDisclosure();
  const profile = useApiQuery(providersApi.getProfile, {}).data;
  const origin = useSearchOrigin();
  // The server fills in the profile's role and commute, so the search need not wait for the profile.
  const query = usePagedQuery(marketplaceApi.searchShifts, { role, ...dateRange, ...origin.coordinates });

  return (
    <ListScreen
      isRoot
      title="Marketplace"
      subtitle={origin.isHome ? undefined : `Near ${origin.label}`}
      headerActions={<BellButton />}
    >
      <Row isWrapping>
        <DateFilter range={dateRange} onChange={setDateRange} />
        {profile && (
          <Chip
            isActive
            icon="pin"
            aria-label={`Distance: ${profile.commuteMiles} mi`}
            label={`${profile.commuteMiles} mi`}
            onPress={distanceSheet.open}
          />
        )}
        {profile && (
          <MenuChip
            isActive
            title="Role"
            options={toOptions(ROLE_LABELS)}
            selected={role ?? profile.role}
            onSelect={setRole}
          />
        )}
      </Row>
      <VerificationNotice />
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderItem={renderListing}
        footer={profile?.alertsOnEveryMatch === false && <AlertsLink />}
        empty={{
          icon: 'search',
          title: 'No shifts match — widen your distance.',
          message: dateRange ? 'Other dates may have more.' : undefined,
          action: { label: 'Change distance', onPress: distanceSheet.open },
        }}
      />
      {distanceSheet.isOpen && <DistanceSheet onClose={distanceSheet.close} />}
    </ListScreen>
  );
}
