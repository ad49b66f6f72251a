import { formatDate } from '@dental-shifts/domain/local-date';
import { scheduleApi, type ScheduleList } from '@dental-shifts/domain/schedule/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { usePagedQuery } from '../../core/queries';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card, Row, Stack } from '../../ui/layout';
import { loadNextPage } from '../../ui/paged-list';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Hint, SectionTitle } from '../../ui/text';
import { useIsSplit } from '../../ui/theme';
import { BellButton } from '../notifications/bell-button';
import { RewardsCard } from '../rewards/rewards-card';
import { ProviderShiftCard } from '../shift-cards/provider-shift-card';
import { ScheduleCalendar } from './schedule-calendar';

/** Without `emptyText`, an empty section is left out. */
function UpcomingSection({
  list,
  title,
  emptyText,
}: {
  list: ScheduleList;
  title: string;
  emptyText?: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const query = usePagedQuery(scheduleApi.listUpcomingShifts, { list });
  if (!emptyText && !query.data?.length) return null;
  return (
    <Stack role="group" aria-label={title}>
      <SectionTitle>{title}</SectionTitle>
      <QueryView query={query} skeletonCount={1}>
        {(shifts) =>
          shifts.map((shift) => (
            <ProviderShiftCard key={shift.id} shift={shift}>
              <Badge icon="calendar" label={formatDate(shift.localDate, 'short')} />
            </ProviderShiftCard>
          ))
        }
      </QueryView>
      {query.data?.length === 0 && (
        <Card style={{ paddingVertical: 8 }}>
          <Row isSpread>
            <Hint>{emptyText}</Hint>
            <Button
              variant="link"
              isCompact
              label="Find shifts"
              onPress={() => navigation.navigate('Tabs', { screen: 'Marketplace' })}
            />
          </Row>
        </Card>
      )}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label="Show more"
          command={{ isPending: query.isFetchingNextPage }}
          onPress={() => loadNextPage(query)}
        />
      )}
    </Stack>
  );
}

export function ScheduleScreen(): ReactNode {
  const isSplit = useIsSplit();
  return (
    <Screen isRoot title="My Schedule" width={isSplit ? 'full' : 'readable'} headerActions={<BellButton />}>
      <Stack gap={isSplit ? 24 : 12} style={isSplit && { flexDirection: 'row' }}>
        <Stack isFlexible={isSplit}>
          <ScheduleCalendar />
          <RewardsCard />
        </Stack>
        <Stack isFlexible={isSplit}>
          <UpcomingSection list="pinged" title="Invitations" />
          <UpcomingSection list="applied" title="Pending applications" emptyText="None waiting for an answer." />
          <UpcomingSection list="booked" title="Upcoming shifts" />
        </Stack>
      </Stack>
    </Screen>
  );
}
