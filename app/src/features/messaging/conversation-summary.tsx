import { formatDeviceTime } from '@dental-shifts/domain/instant';
import { formatDate, getDeviceDate } from '@dental-shifts/domain/local-date';
import type { Conversation } from '@dental-shifts/domain/messaging/api';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Row, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { getCounterpart, useOwnSide } from './counterpart';

/** "7:12 AM" today, and "Jan 7" otherwise. */
function formatLastActivity(instant: string): string {
  const date = getDeviceDate(instant);
  return date === getDeviceDate(new Date()) ? formatDeviceTime(instant) : formatDate(date, 'short');
}

export function ConversationSummary({ conversation }: { conversation: Conversation }): ReactNode {
  const { shift, isUnread, lastMessageBody, lastActivityAt } = conversation;
  const { name } = getCounterpart(conversation, useOwnSide());
  return (
    <Row gap={12}>
      <Avatar name={name} />
      <Stack gap={2} isFlexible>
        <Text isStrong numberOfLines={1}>
          {name}
        </Text>
        <Row isSpread>
          <Hint numberOfLines={1}>
            {ROLE_LABELS[shift.role]} · {formatDate(shift.localDate, 'medium')}
          </Hint>
          {lastMessageBody !== null && (
            <Hint variant="caption" style={{ flexShrink: 0 }}>
              {formatLastActivity(lastActivityAt)}
            </Hint>
          )}
        </Row>
        <Row isSpread>
          <Hint numberOfLines={1} color={isUnread ? 'text' : 'muted'} isStrong={isUnread}>
            {lastMessageBody ?? 'No messages yet'}
          </Hint>
          {isUnread && <Badge tone="accent" label="Unread" />}
        </Row>
      </Stack>
    </Row>
  );
}
