import type { Endpoint, OutputOf, RequestOf } from '@dental-shifts/domain/endpoint';
import { ApiError } from '@dental-shifts/domain/errors';
import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { callApi, isUnavailableError, shouldRetry } from './api';
import { refreshApiQueries } from './queries';
import { showErrorToast, showToast } from './toasts';
import { OFFLINE_MESSAGE } from './use-is-online';

interface CommandOptions<E extends Endpoint> {
  successMessage?: string;
  onSuccess?: (output: OutputOf<E>, input: RequestOf<E>) => unknown;
}

export interface Command<E extends Endpoint> {
  /** Sends the write, and shows a failure as a toast. */
  run: (input: RequestOf<E>) => void;
  /** Sends the write, and rejects on failure. For forms, which show errors themselves. */
  submit: (input: RequestOf<E>) => Promise<OutputOf<E>>;
  /** Sends a write that the user did not ask for and need not hear about, such as marking something read. */
  runInBackground: (input: RequestOf<E>) => void;
  isPending: boolean;
}

/** Every write goes through here: one request id per action, reused by each retry, and then a refresh of the screen. */
export function useCommand<E extends Endpoint>(
  endpoint: E,
  { successMessage, onSuccess }: CommandOptions<E> = {},
): Command<E> {
  const queryClient = useQueryClient();
  /** The writes whose outcome is not known yet. Sending one again must not make it happen twice. */
  const requestIdsByInput = useRef(new Map<string, string>());

  const { mutateAsync, isPending } = useMutation({
    networkMode: 'always',
    retry: shouldRetry,
    mutationFn(input: RequestOf<E>) {
      const requestId = requestIdsByInput.current.get(JSON.stringify(input)) ?? randomUUID();
      requestIdsByInput.current.set(JSON.stringify(input), requestId);
      return callApi(endpoint, input, { requestId });
    },
    async onSuccess(output, input) {
      requestIdsByInput.current.delete(JSON.stringify(input));
      if (successMessage) showToast(successMessage);
      await onSuccess?.(output, input);
      // Awaited, so that the button stays busy until the screen shows the result.
      await refreshApiQueries(queryClient);
    },
    onError(error, input) {
      if (isUnavailableError(error)) return;
      requestIdsByInput.current.delete(JSON.stringify(input));
      // A refusal often means that the screen is out of date.
      void refreshApiQueries(queryClient);
    },
  });

  async function submit(input: RequestOf<E>): Promise<OutputOf<E>> {
    if (!onlineManager.isOnline()) throw new ApiError('unavailable', OFFLINE_MESSAGE);
    return mutateAsync(input);
  }

  return {
    submit,
    isPending,
    run: (input) => void submit(input).catch(showErrorToast),
    runInBackground: (input) => void submit(input).catch(() => undefined),
  };
}
