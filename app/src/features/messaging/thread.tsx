import { getConversationChannel } from '@dental-shifts/domain/channels';
import { messagingApi, type Conversation, type Message } from '@dental-shifts/domain/messaging/api';
import { formatRate } from '@dental-shifts/domain/money';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { formatDayTotal } from '@dental-shifts/domain/shifts/terms';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { useLiveChannel } from '../../core/live-updates';
import { useAppNavigation } from '../../core/navigation';
import { createQueryOptions, keepFirstPages, usePagedQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { useIsInView } from '../../core/use-is-in-view';
import { EmptyState } from '../../ui/empty-state';
import { Row, Stack } from '../../ui/layout';
import { loadNextPage } from '../../ui/paged-list';
import { QueryView } from '../../ui/query-view';
import { Hint, Text } from '../../ui/text';
import { TouchableCard } from '../../ui/touchable';
import { DateTile } from '../shift-cards/date-tile';
import { formatShiftHours } from '../shift-cards/format-shift-hours';
import { ShiftStatusBadge } from '../shift-cards/shift-badges';
import { Composer } from './composer';
import { MessageBubble } from './message-bubble';

const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function ShiftLink({ conversation: { shift, isBooked } }: { conversation: Conversation }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <TouchableCard onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}>
      <Row gap={12} style={{ margin: -4 }}>
        <DateTile shift={shift} />
        <Stack gap={0} isFlexible>
          <Row gap={4} isSpread isWrapping>
            <Text isStrong>{formatShiftHours(shift)}</Text>
            <ShiftStatusBadge shift={shift} isParty={isBooked} />
          </Row>
          <Hint>
            {ROLE_LABELS[shift.role]} · {formatRate(shift.terms.rateCents)} · {formatDayTotal(shift.terms)}
          </Hint>
        </Stack>
      </Row>
    </TouchableCard>
  );
}

function useMarkAsRead({ id: conversationId, isUnread, lastActivityAt }: Conversation): void {
  const isInView = useIsInView();
  const command = useCommand(messagingApi.markConversationRead);
  const markRead = useEffectEvent(() => command.runInBackground({ conversationId }));
  useEffect(() => {
    if (isUnread && isInView) markRead();
  }, [isUnread, isInView, lastActivityAt]);
}

export function Thread({ conversation }: { conversation: Conversation }): ReactNode {
  const conversationId = conversation.id;
  const queryClient = useQueryClient();
  const listRef = useRef<FlashListRef<Message>>(null);
  const query = usePagedQuery(messagingApi.listMessages, { conversationId });
  const messages = useMemo(() => [...(query.data ?? [])].reverse(), [query.data]);
  useLiveChannel(getConversationChannel(conversationId));
  useMarkAsRead(conversation);

  /** Back at the newest message, the older pages would only slow down every refetch. */
  function dropOlderPages(): void {
    queryClient.setQueryData(
      createQueryOptions(messagingApi.listMessages, { conversationId }).queryKey,
      keepFirstPages,
    );
  }

  return (
    <>
      <ShiftLink conversation={conversation} />
      <Stack role="log" aria-label="Messages" isFlexible>
        <QueryView query={query} skeletonCount={2}>
          {() =>
            messages.length === 0 ? (
              <EmptyState
                icon="shield"
                title="Say hello"
                message="Phone numbers and email addresses are hidden, so everyone's details stay private."
              />
            ) : (
              <FlashList
                ref={listRef}
                data={messages}
                keyExtractor={({ id }) => id}
                renderItem={({ item, index }) => (
                  <MessageBubble key={item.id} message={item} previous={messages[index - 1]} />
                )}
                maintainVisibleContentPosition={CHAT_SCROLLING}
                onStartReached={() => loadNextPage(query)}
                onEndReached={dropOlderPages}
                keyboardDismissMode="interactive"
              />
            )
          }
        </QueryView>
      </Stack>
      <Composer conversationId={conversationId} onSent={() => listRef.current?.scrollToEnd()} />
    </>
  );
}
