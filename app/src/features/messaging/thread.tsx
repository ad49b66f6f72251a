import { getConversationChannel } from '@dental-shifts/domain/channels';
import { messagingApi, type Conversation } from '@dental-shifts/domain/messaging/api';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useLiveChannel } from '../../core/live-updates';
import { usePagedQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { useIsInView } from '../../core/use-is-in-view';
import { Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { ConversationShiftCard } from './conversation-shift-card';
import { MessageList } from './message-list';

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
  const query = usePagedQuery(messagingApi.listMessages, { conversationId });
  useLiveChannel(getConversationChannel(conversationId));
  useMarkAsRead(conversation);
  return (
    <>
      <ConversationShiftCard conversation={conversation} />
      <Stack role="log" aria-label="Messages" isFlexible>
        <QueryView query={query} skeletonCount={2}>
          {() => <MessageList conversationId={conversationId} query={query} />}
        </QueryView>
      </Stack>
    </>
  );
}
