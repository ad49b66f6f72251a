import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { callApi, shouldRetry } from '../../core/api';
import { refreshApiQueries } from '../../core/queries';
import { useCurrentUser } from '../../core/session';

export interface OutgoingMessage {
  /** Stays with the message, so that no retry can send it twice. */
  requestId: string;
  body: string;
  error?: string;
  /** Set once the server has stored the message. */
  messageId?: string;
}

interface UnsentText {
  draft: string;
  outgoing: OutgoingMessage[];
}

interface Outbox extends UnsentText {
  setDraft: (draft: string) => void;
  sendMessage: (body: string) => void;
  retryMessage: (message: OutgoingMessage) => void;
  discardMessage: (message: OutgoingMessage) => void;
}

const NOTHING_UNSENT: UnsentText = { draft: '', outgoing: [] };

/** By user and conversation, and outside the screen, so that leaving a thread loses no text. */
const useUnsentText = create<Partial<Record<string, UnsentText>>>(() => ({}));

export function useOutbox(conversationId: string): Outbox {
  const queryClient = useQueryClient();
  const storeKey = `${useCurrentUser().id}:${conversationId}`;

  function updateUnsent(getChanges: (unsent: UnsentText) => Partial<UnsentText>): void {
    useUnsentText.setState(({ [storeKey]: unsent = NOTHING_UNSENT }) => ({
      [storeKey]: { ...unsent, ...getChanges(unsent) },
    }));
  }

  function updateMessage(message: OutgoingMessage): void {
    updateUnsent(({ outgoing }) => ({
      outgoing: outgoing.map((other) => (other.requestId === message.requestId ? message : other)),
    }));
  }

  function discardMessage({ requestId }: OutgoingMessage): void {
    updateUnsent(({ outgoing }) => ({ outgoing: outgoing.filter((other) => other.requestId !== requestId) }));
  }

  const { mutate } = useMutation({
    // Mutations of one scope run one at a time, which keeps the messages in order.
    scope: { id: storeKey },
    networkMode: 'always',
    retry: shouldRetry,
    mutationFn: ({ requestId, body }: OutgoingMessage) =>
      callApi(messagingApi.sendMessage, { conversationId, body }, { requestId }),
    onMutate: (message) => updateMessage({ ...message, error: undefined }),
    onError: (error, message) => updateMessage({ ...message, error: error.message }),
    async onSuccess({ messageId }, message) {
      updateMessage({ ...message, messageId, error: undefined });
      await refreshApiQueries(queryClient);
      discardMessage(message);
    },
  });

  return {
    ...useUnsentText((state) => state[storeKey] ?? NOTHING_UNSENT),
    setDraft: (draft) => updateUnsent(() => ({ draft })),
    sendMessage(body) {
      const message = { requestId: randomUUID(), body };
      updateUnsent(({ outgoing }) => ({ outgoing: [...outgoing, message] }));
      mutate(message);
    },
    retryMessage: mutate,
    discardMessage,
  };
}
