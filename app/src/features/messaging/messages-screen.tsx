import { formatDeviceDay } from '@dental-shifts/domain/instant';
import { formatDate } from '@dental-shifts/domain/local-date';
import { messagingApi, type Conversation } from '@dental-shifts/domain/messaging/api';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation, type TabParams } from '../../core/navigation';
import { usePagedQuery } from '../../core/queries';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { ListScreen } from '../../ui/screen';
import { Heading, Hint, Text } from '../../ui/text';
import { useIsSplit } from '../../ui/theme';
import { TouchableCard } from '../../ui/touchable';
import { ModerationMenu } from '../moderation/moderation-menu';
import { BellButton } from '../notifications/bell-button';
import { Composer } from './composer';
import { getCounterpart, useOwnSide } from './counterpart';
import { Thread } from './thread';

const EMPTY_MESSAGES = {
  provider: 'A conversation starts when you apply for a shift, or when an office invites you.',
  office: 'A conversation starts when someone applies, or when you ping them.',
};

function ConversationSummary({ conversation }: { conversation: Conversation }): ReactNode {
  const { shift, isUnread, lastMessageBody, lastActivityAt } = conversation;
  const { name } = getCounterpart(conversation, useOwnSide());
  return (
    <Row gap={12}>
      <Avatar name={name} />
      <Stack gap={0} isFlexible>
        <Text isStrong numberOfLines={1}>
          {name}
        </Text>
        <Hint numberOfLines={1}>
          {ROLE_LABELS[shift.role]} · {formatDate(shift.localDate, 'medium')}
        </Hint>
        <Hint numberOfLines={1} color={isUnread ? 'text' : 'muted'} isStrong={isUnread}>
          {lastMessageBody ?? 'No messages yet'}
        </Hint>
      </Stack>
      <Stack gap={4} align="flex-end">
        <Hint variant="caption">{formatDeviceDay(lastActivityAt)}</Hint>
        {isUnread && <Badge tone="accent" label="Unread" />}
      </Stack>
    </Row>
  );
}

function ThreadPane({ conversation }: { conversation: Conversation }): ReactNode {
  const counterpart = getCounterpart(conversation, useOwnSide());
  return (
    <>
      <Row isSpread>
        <Heading numberOfLines={1}>{counterpart.name}</Heading>
        <ModerationMenu {...counterpart} />
      </Row>
      <Thread conversation={conversation} />
      <Composer conversationId={conversation.id} />
    </>
  );
}

export function MessagesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const selectedId = useRoute<RouteProp<TabParams, 'Messages'>>().params?.conversationId;
  const paddingBottom = useSafeAreaInsets().bottom + 24;
  const query = usePagedQuery(messagingApi.listConversations, {});
  const isSplit = useIsSplit();
  const selected = isSplit ? query.data?.find(({ id }) => id === selectedId) : undefined;

  function openConversation(conversationId: string): void {
    if (isSplit) navigation.setParams({ conversationId });
    else navigation.navigate('Conversation', { conversationId });
  }

  return (
    <ListScreen isRoot title="Messages" width={isSplit ? 'full' : 'readable'} headerActions={<BellButton />}>
      <Row gap={24} align="stretch" isFlexible>
        <Stack style={{ flex: 4 }}>
          <PagedList
            query={query}
            getKey={({ id }) => id}
            empty={{ icon: 'message', title: 'No conversations yet', message: EMPTY_MESSAGES[useOwnSide()] }}
            renderItem={(conversation) => (
              <TouchableCard
                isHighlighted={conversation === selected}
                onPress={() => openConversation(conversation.id)}
              >
                <ConversationSummary conversation={conversation} />
              </TouchableCard>
            )}
          />
        </Stack>
        {isSplit && query.data?.length !== 0 && (
          <Stack gap={8} style={{ flex: 5, paddingBottom }}>
            {selected ? (
              <ThreadPane key={selected.id} conversation={selected} />
            ) : (
              <EmptyState icon="message" title="Choose a conversation" />
            )}
          </Stack>
        )}
      </Row>
    </ListScreen>
  );
}
