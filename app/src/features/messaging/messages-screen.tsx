import { messagingApi, type Conversation } from '@dental-shifts/domain/messaging/api';
import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation, type TabParams } from '../../core/navigation';
import { usePagedQuery } from '../../core/queries';
import { EmptyState } from '../../ui/empty-state';
import { Card, Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { ListScreen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { useIsSplit } from '../../ui/theme';
import { TouchableCard } from '../../ui/touchable';
import { ModerationMenu } from '../moderation/moderation-menu';
import { BellButton } from '../notifications/bell-button';
import { Composer } from './composer';
import { ConversationSummary } from './conversation-summary';
import { getCounterpart, useOwnSide } from './counterpart';
import { Thread } from './thread';

const EMPTY_MESSAGES = {
  provider: 'A conversation starts when you apply for a shift, or when an office invites you.',
  office: 'A conversation starts when someone applies, or when you ping them.',
};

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
              <Card isFlexible style={{ justifyContent: 'center' }}>
                <EmptyState icon="message" title="Choose a conversation" message="Each one is about a single shift." />
              </Card>
            )}
          </Stack>
        )}
      </Row>
    </ListScreen>
  );
}
