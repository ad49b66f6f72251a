import { setTimeout as sleep } from 'node:timers/promises';
import type { Endpoint, OutputOf, RequestOf } from '@dental-shifts/domain/endpoint';
import { decodeResponse } from '@dental-shifts/domain/http';
import { createApiClient } from '@dental-shifts/server/api-client';
import type { Cluster } from './cluster';
import { incrementCount, type Counts } from './counts';
import type { Random } from './random';

const REPEATED_REQUEST_PERCENT = 10;
const DROPPED_REPLY_PERCENT = 5;
const RETRY_DELAY_MS = 50;
const MAX_ATTEMPT_COUNT = 100;

interface ApiRequest<E extends Endpoint> {
  endpoint: E;
  input: RequestOf<E>;
  token: string | undefined;
  requestId: string;
  content?: Uint8Array;
}

export type Network = ReturnType<typeof createNetwork>;

/** Carries each request to a random server, repeats some, drops some replies, and retries as the app does. */
export function createNetwork(cluster: Cluster, random: Random, faultCounts: Counts) {
  /** One line per response with status 500. */
  const internalErrors: string[] = [];

  /** Returns null when the connection failed or the reply was dropped. */
  async function sendOnce<E extends Endpoint>({ endpoint, input, token, ...options }: ApiRequest<E>) {
    const client = createApiClient(random.pickItem(cluster.listUrls()), token);
    const response = await client.send(endpoint, input, options).catch(() => null);
    if (response?.status === 500) internalErrors.push(`${endpoint.method} ${endpoint.path} ${JSON.stringify(input)}`);
    if (!random.pickBoolean(DROPPED_REPLY_PERCENT)) return response;

    incrementCount(faultCounts, 'dropReply');
    await response?.body?.cancel();
    return null;
  }

  async function sendWithRetries<E extends Endpoint>(request: ApiRequest<E>): Promise<OutputOf<E>> {
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      const response = await sendOnce(request);
      if (response && response.status !== 503) return decodeResponse<E>(response);
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`path=${request.endpoint.path} got no answer in attemptCount=${MAX_ATTEMPT_COUNT}`);
  }

  /** Returns the output, or throws the `ApiError` of a refusal. A repeated request succeeds if either copy does. */
  async function sendRequest<E extends Endpoint>(request: ApiRequest<E>): Promise<OutputOf<E>> {
    if (!random.pickBoolean(REPEATED_REQUEST_PERCENT)) return sendWithRetries(request);

    incrementCount(faultCounts, 'repeatRequest');
    const [original, copy] = [sendWithRetries(request), sendWithRetries(request)];
    await Promise.allSettled([original, copy]);
    return original.catch(() => copy);
  }

  return { sendRequest, internalErrors };
}
