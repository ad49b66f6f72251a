import type { ProviderShift } from '@dental-shifts/domain/marketplace/api';
import { scheduleApi } from '@dental-shifts/domain/schedule/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { usePagedQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { Card, Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Hint, SectionTitle } from '../../ui/text';
import { ProviderShiftCard } from '../shift-cards/provider-shift-card';
import { LaterDatesBadge } from '../shift-cards/shift-badges';
import { ShowMoreButton } from './show-more-button';

interface ShiftSectionProps {
  title: string;
  shifts: ProviderShift[] | undefined;
  footer?: ReactNode;
}

/** Renders nothing while `shifts` is undefined or empty. */
function ShiftSection({ title, shifts, footer }: ShiftSectionProps): ReactNode {
  if (!shifts?.length) return null;
  return (
    <Stack role="group" aria-label={title}>
      <SectionTitle>{title}</SectionTitle>
      {shifts.map((shift) => (
        <ProviderShiftCard key={shift.id} shift={shift} />
      ))}
      {footer}
    </Stack>
  );
}

export function NextShiftSection(): ReactNode {
  const query = usePagedQuery(scheduleApi.listUpcomingShifts, { list: 'booked' });
  return <ShiftSection title="Next shift" shifts={query.data?.slice(0, 1)} />;
}

export function LaterShiftsSection(): ReactNode {
  const query = usePagedQuery(scheduleApi.listUpcomingShifts, { list: 'booked' });
  return <ShiftSection title="Later shifts" shifts={query.data?.slice(1)} footer={<ShowMoreButton query={query} />} />;
}

export function InvitationsSection(): ReactNode {
  const query = usePagedQuery(scheduleApi.listUpcomingShifts, { list: 'pinged' });
  return <ShiftSection title="Invitations" shifts={query.data} footer={<ShowMoreButton query={query} />} />;
}

function NoApplicationsCard(): ReactNode {
  const navigation = useAppNavigation();
  const openMarketplace = (): void => navigation.navigate('Tabs', { screen: 'Marketplace' });
  return (
    <Card style={{ paddingVertical: 8 }}>
      <Row isSpread>
        <Hint>None waiting for an answer.</Hint>
        <Button variant="link" isCompact label="Find shifts" onPress={openMarketplace} />
      </Row>
    </Card>
  );
}

/** A series is one card here, because its dates are applied to and withdrawn together. */
export function ApplicationsSection(): ReactNode {
  const query = usePagedQuery(scheduleApi.listUpcomingShifts, { list: 'applied', groupBy: 'series' });
  return (
    <Stack role="group" aria-label="Pending applications">
      <SectionTitle>Pending applications</SectionTitle>
      <QueryView query={query} skeletonCount={1}>
        {(shifts) =>
          shifts.map((shift) => (
            <ProviderShiftCard key={shift.id} shift={shift} opensSeries={shift.laterDateCount > 0}>
              <LaterDatesBadge count={shift.laterDateCount} />
            </ProviderShiftCard>
          ))
        }
      </QueryView>
      {query.data?.length === 0 && <NoApplicationsCard />}
      <ShowMoreButton query={query} />
    </Stack>
  );
}
