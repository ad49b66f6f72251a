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

interface UpcomingSectionProps {
  list: ScheduleList;
  title: string;
  /** Without it, an empty section is left out. */
  emptyText?: string;
}

export function UpcomingSection({ list, title, emptyText }: UpcomingSectionProps): ReactNode {
  const navigation = useAppNavigation();
  // Bookings and invitations are handled one date at a time, so each keeps its own card.
  const groupBy = list === 'applied' ? 'series' : undefined;
  const query = usePagedQuery(scheduleApi.listUpcomingShifts, { list, groupBy });
  if (!emptyText && !query.data?.length) return null;

  return (
    <Stack role="group" aria-label={title}>
      <SectionTitle>{title}</SectionTitle>
      <QueryView query={query} skeletonCount={1}>
        {(shifts) =>
          shifts.map((shift) => (
            <ProviderShiftCard key={shift.id} shift={shift} opensSeries={shift.laterDateCount > 0}>
              <LaterDatesBadge count={shift.laterDateCount} />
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
