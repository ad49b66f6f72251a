import { bookingsApi, type ReliabilityChange } from '@dental-shifts/domain/bookings/api';
import { RELIABILITY_POINTS, type ReliabilityReason } from '@dental-shifts/domain/bookings/reliability';
import { formatDate } from '@dental-shifts/domain/local-date';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../core/queries';
import { Card, Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { PagedList } from '../../ui/paged-list';
import { ListScreen } from '../../ui/screen';
import { Hint, Text } from '../../ui/text';

const REASON_LABELS: Record<ReliabilityReason, string> = {
  completed: 'Completed a shift',
  cancelled: 'Cancelled a shift',
  cancelledLate: 'Cancelled within 24 hours',
  noShow: 'No-show',
  waived: 'Penalty waived by Support',
};

function formatPoints(points: number): string {
  return points < 0 ? `−${-points}` : `+${points}`;
}

function renderChange({ reason, officeName, localDate, points, reliabilityAfter }: ReliabilityChange): ReactNode {
  return (
    <Card>
      <Row>
        <Stack gap={0} isFlexible>
          <Text isStrong>{REASON_LABELS[reason]}</Text>
          <Hint>
            {officeName} · {formatDate(localDate, 'medium')}
          </Hint>
        </Stack>
        <Stack gap={0} align="flex-end">
          <Text variant="subheading" color={points < 0 ? 'danger' : 'accent'}>
            {points === 0 ? reliabilityAfter : formatPoints(points)}
          </Text>
          <Hint>{points === 0 ? 'unchanged' : `now ${reliabilityAfter}`}</Hint>
        </Stack>
      </Row>
    </Card>
  );
}

export function ReliabilityScreen(): ReactNode {
  const { completed, cancelled, cancelledLate, noShow } = RELIABILITY_POINTS;
  return (
    <ListScreen title="Reliability history">
      <Notice>
        Reliability runs from 0 to 100. Cancelling costs {-cancelled}, or {-cancelledLate} within 24 hours, and a
        no-show {-noShow}. Each completed shift gives back {completed}.
      </Notice>
      <PagedList
        query={usePagedQuery(bookingsApi.listReliabilityChanges, {})}
        getKey={({ id }) => id}
        renderItem={renderChange}
        empty={{ icon: 'trend', title: 'You start at 100', message: 'Every change will appear here with its reason.' }}
      />
    </ListScreen>
  );
}
