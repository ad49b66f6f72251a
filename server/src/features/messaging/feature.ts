import type { Feature } from '../../core/feature';
import { getConversation, listConversations } from './list-conversations';
import { listMessages } from './list-messages';
import { markConversationRead } from './mark-conversation-read';
import { sendMessage } from './send-message';

export const messagingFeature: Feature = {
  routes: [listConversations, getConversation, listMessages, sendMessage, markConversationRead],
};
