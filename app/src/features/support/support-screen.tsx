import { formatInstant } from '@dental-shifts/domain/instant';
import { supportApi } from '@dental-shifts/domain/support/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { usePagedQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { ListScreen } from '../../ui/screen';
import { Hint, Text } from '../../ui/text';
import { TouchableCard } from '../../ui/touchable';
import { TicketStatusBadge } from './ticket-status-badge';

export function SupportScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListScreen
      title="Support"
      footer={<Button icon="plus" label="New request" onPress={() => navigation.navigate('NewTicket')} />}
    >
      <PagedList
        query={usePagedQuery(supportApi.listTickets, {})}
        getKey={({ id }) => id}
        empty={{
          icon: 'support',
          title: 'How can we help?',
          message: 'Send us a request, with screenshots if you like. Our reply appears here.',
        }}
        renderItem={({ id, subject, status, updatedAt }) => (
          <TouchableCard onPress={() => navigation.navigate('Ticket', { ticketId: id })}>
            <Row>
              <Stack gap={0} isFlexible>
                <Text isStrong numberOfLines={2}>
                  {subject}
                </Text>
                <Hint>{formatInstant(updatedAt)}</Hint>
              </Stack>
              <TicketStatusBadge status={status} />
            </Row>
          </TouchableCard>
        )}
      />
    </ListScreen>
  );
}
