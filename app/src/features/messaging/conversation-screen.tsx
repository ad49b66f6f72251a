import { messagingApi } from '@dental-shifts/domain/messaging/api';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { QueryView } from '../../ui/query-view';
import { ListScreen } from '../../ui/screen';
import { ModerationMenu } from '../moderation/moderation-menu';
import { getCounterpart, useOwnSide } from './counterpart';
import { Thread } from './thread';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const ownSide = useOwnSide();
  const query = useApiQuery(messagingApi.getConversation, { conversationId: route.params.conversationId });
  const counterpart = query.data && getCounterpart(query.data, ownSide);
  return (
    <ListScreen
      title={counterpart?.name ?? 'Conversation'}
      headerActions={counterpart && <ModerationMenu {...counterpart} />}
    >
      <QueryView query={query} skeletonCount={1}>
        {(conversation) => <Thread key={conversation.id} conversation={conversation} />}
      </QueryView>
    </ListScreen>
  );
}
