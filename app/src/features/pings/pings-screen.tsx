import { formatInstant } from '@dental-shifts/domain/instant';
import { formatDate } from '@dental-shifts/domain/local-date';
import { pingsApi, type Ping } from '@dental-shifts/domain/pings/api';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { usePagedQuery } from '../../core/queries';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card, Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { ListScreen } from '../../ui/screen';
import { Hint, Text } from '../../ui/text';
import { BellButton } from '../notifications/bell-button';
import { MessageButton } from '../provider-cards/message-button';
import { DateTile } from '../shift-cards/date-tile';

function getResponseBadge({ status, isDeclined }: Ping): BadgeProps {
  if (status === 'applied') return { label: 'Applied', tone: 'accent', icon: 'check' };
  if (status === 'sent') return { label: 'Waiting', tone: 'warning', icon: 'clock' };
  return { label: isDeclined ? 'Not interested' : 'No answer' };
}

function PingCard({ ping }: { ping: Ping }): ReactNode {
  const { shift, providerName, conversationId, sentAt } = ping;
  const navigation = useAppNavigation();
  const needsReview = ping.status === 'applied' && shift.status === 'open';
  return (
    <Card role="group" aria-label={providerName}>
      <Row gap={12} align="flex-start">
        <DateTile shift={shift} />
        <Stack gap={0} isFlexible>
          <Text variant="subheading">{providerName}</Text>
          <Hint>
            {ROLE_LABELS[shift.role]} · {formatDate(shift.localDate, 'short')} · {shift.branchName}
          </Hint>
          <Row isWrapping style={{ marginTop: 8 }}>
            <Badge {...getResponseBadge(ping)} />
            <Hint variant="caption">Sent: {formatInstant(sentAt)}</Hint>
          </Row>
        </Stack>
      </Row>
      <Row>
        <Button
          variant={needsReview ? 'primary' : 'secondary'}
          isCompact
          label={needsReview ? 'Review application' : 'View shift'}
          onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}
        />
        <MessageButton conversationId={conversationId} />
      </Row>
    </Card>
  );
}

export function PingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListScreen isRoot title="Pings" subtitle="Your invitations and their answers" headerActions={<BellButton />}>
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
