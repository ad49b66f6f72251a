import { messagingApi } from '@dental-shifts/domain/messaging/api';
import type { ReactNode } from 'react';
import { isNotFoundError } from '../../core/api';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { QueryView } from '../../ui/query-view';
import { ListScreen } from '../../ui/screen';
import { ModerationMenu } from '../moderation/moderation-menu';
import { Composer } from './composer';
import { getCounterpart, useOwnSide } from './counterpart';
import { Thread } from './thread';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { conversationId } = route.params;
  const ownSide = useOwnSide();
  const query = useApiQuery(messagingApi.getConversation, { conversationId });
  // After a block the conversation is not found, but its cached copy remains.
  const counterpart = query.data && !isNotFoundError(query.error) ? getCounterpart(query.data, ownSide) : undefined;
  return (
    <ListScreen
      title={counterpart?.name ?? 'Conversation'}
      headerActions={counterpart && <ModerationMenu {...counterpart} />}
      footer={counterpart && <Composer conversationId={conversationId} />}
    >
      <QueryView query={query} skeletonCount={1}>
        {(conversation) => <Thread key={conversation.id} conversation={conversation} />}
      </QueryView>
    </ListScreen>
  );
}
