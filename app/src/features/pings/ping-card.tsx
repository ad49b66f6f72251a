import { formatInstant } from '@dental-shifts/domain/instant';
import { formatDate } from '@dental-shifts/domain/local-date';
import type { Ping } from '@dental-shifts/domain/pings/api';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../core/navigation';
import { Button } from '../../ui/button';
import { Card, Row, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { useIsSplit } from '../../ui/theme';
import { MessageButton } from '../provider-cards/message-button';
import { DateTile } from '../shift-cards/date-tile';
import { formatShiftHours } from '../shift-cards/format-shift-hours';
import { PingBadge } from './ping-badge';

/** In a wide window its three parts are the columns of one row. */
export function PingCard({ ping }: { ping: Ping }): ReactNode {
  const { shift, providerName, conversationId, sentAt } = ping;
  const navigation = useAppNavigation();
  const isSplit = useIsSplit();
  const needsReview = ping.status === 'applied' && shift.status === 'open';
  return (
    <Card role="group" aria-label={providerName} style={isSplit && styles.row}>
      <Row gap={12} align="flex-start" isFlexible={isSplit}>
        <DateTile shift={shift} />
        <Stack gap={0} isFlexible>
          <Text variant="subheading">
            {providerName}
            <Hint> · {ROLE_LABELS[shift.role]}</Hint>
          </Text>
          <Hint>
            {formatDate(shift.localDate, 'short')} · {formatShiftHours(shift)}
          </Hint>
          <Hint>{shift.branchName}</Hint>
        </Stack>
      </Row>
      <Row isWrapping style={isSplit && styles.answerColumn}>
        <PingBadge ping={ping} />
        <Hint variant="caption">Sent: {formatInstant(sentAt)}</Hint>
      </Row>
      <Row isWrapping style={isSplit && styles.actionColumn}>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  answerColumn: { width: 180, gap: 4, flexDirection: 'column', alignItems: 'flex-start' },
  actionColumn: { width: 260, justifyContent: 'flex-end' },
});
