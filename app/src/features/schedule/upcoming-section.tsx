import type { ProviderShift } from '@dental-shifts/domain/marketplace/api';
import { scheduleApi, type ScheduleList } from '@dental-shifts/domain/schedule/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { usePagedQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { Card, Row, Stack } from '../../ui/layout';
import { loadNextPage } from '../../ui/paged-list';
import { QueryView } from '../../ui/query-view';
import { Hint, SectionTitle } from '../../ui/text';
import { ProviderShiftCard } from '../shift-cards/provider-shift-card';
import { LaterDatesBadge } from '../shift-cards/shift-badges';
import { useCollapsedSeries } from '../shift-cards/use-collapsed-series';

interface UpcomingSectionProps {
  list: ScheduleList;
  title: string;
  /** Without it, an empty section is left out. */
  emptyText?: string;
}

export function UpcomingSection({ list, title, emptyText }: UpcomingSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const query = usePagedQuery(scheduleApi.listUpcomingShifts, { list });
  // Bookings are an agenda, so each keeps its own card.
  const { collapsedQuery, listLaterShifts } = useCollapsedSeries(query, list === 'applied');
  if (!emptyText && !query.data?.length) return null;

  function renderShift(shift: ProviderShift): ReactNode {
    const laterDateCount = listLaterShifts(shift).length;
    return (
      <ProviderShiftCard key={shift.id} shift={shift} opensSeries={laterDateCount > 0}>
        <LaterDatesBadge count={laterDateCount} isLowerBound={query.hasNextPage} />
      </ProviderShiftCard>
    );
  }

  return (
    <Stack role="group" aria-label={title}>
      <SectionTitle>{title}</SectionTitle>
      <QueryView query={collapsedQuery} skeletonCount={1}>
        {(shifts) => shifts.map(renderShift)}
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
