import { messagingApi, type Message } from '@dental-shifts/domain/messaging/api';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { createQueryOptions, keepFirstPages, type PagedQuery } from '../../core/queries';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { loadNextPage } from '../../ui/paged-list';
import { ScrollArea } from '../../ui/screen';
import { MessageBubble, OutgoingBubble } from './message-bubble';
import { useOutbox } from './use-outbox';

const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

/** It scrolls, because the keyboard can leave less room than it needs. */
function EmptyThread(): ReactNode {
  return (
    <ScrollArea>
      <EmptyState
        icon="shield"
        title="Say hello"
        message="Phone numbers and email addresses are hidden, so everyone's details stay private."
      />
    </ScrollArea>
  );
}

interface MessageListProps {
  conversationId: string;
  query: PagedQuery<Message>;
}

/** The newest message is at the bottom, followed by those that the server has not confirmed. */
export function MessageList({ conversationId, query }: MessageListProps): ReactNode {
  const queryClient = useQueryClient();
  const listRef = useRef<FlashListRef<Message>>(null);
  const messages = useMemo(() => [...(query.data ?? [])].reverse(), [query.data]);
  const outbox = useOutbox(conversationId);
  const outgoing = outbox.outgoing.filter(({ messageId }) => !messages.some(({ id }) => id === messageId));

  const lastOutgoing = outgoing.at(-1);
  useEffect(() => {
    if (lastOutgoing) listRef.current?.scrollToEnd();
  }, [lastOutgoing]);

  /** Back at the newest message, the older pages would only slow down every refetch. */
  function dropOlderPages(): void {
    const { queryKey } = createQueryOptions(messagingApi.listMessages, { conversationId });
    queryClient.setQueryData(queryKey, keepFirstPages);
  }

  if (messages.length + outgoing.length === 0) return <EmptyThread />;
  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <MessageBubble key={item.id} message={item} previous={messages[index - 1]} />}
      ListFooterComponent={
        <Stack gap={0} style={{ paddingBottom: 8 }}>
          {outgoing.map((message) => (
            <OutgoingBubble
              key={message.requestId}
              message={message}
              onRetry={() => outbox.retryMessage(message)}
              onDiscard={() => outbox.discardMessage(message)}
            />
          ))}
        </Stack>
      }
      maintainVisibleContentPosition={CHAT_SCROLLING}
      onStartReached={() => loadNextPage(query)}
      onEndReached={dropOlderPages}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}
