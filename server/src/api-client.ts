import { randomUUID } from 'node:crypto';
import type { Endpoint, OutputOf, RequestOf } from '@dental-shifts/domain/endpoint';
import { decodeResponse, encodeRequest } from '@dental-shifts/domain/http';

interface CallOptions {
  /** Defaults to a new id. */
  requestId?: string;
  /** The file, for an upload endpoint. */
  content?: Uint8Array;
}

/** Calls the API from Node, as one user. */
export interface ApiClient {
  /** Returns the output, or throws the response's `ApiError`. */
  call: <E extends Endpoint>(endpoint: E, input: RequestOf<E>, options?: CallOptions) => Promise<OutputOf<E>>;
  /** Returns the raw response, and follows no redirect. */
  send: <E extends Endpoint>(endpoint: E, input: RequestOf<E>, options?: CallOptions) => Promise<Response>;
}

export function createApiClient(serverUrl: string, token?: string): ApiClient {
  const send: ApiClient['send'] = (endpoint, input, { requestId = randomUUID(), content } = {}) => {
    const { path, ...request } = encodeRequest(endpoint, input, { token, requestId });
    return fetch(serverUrl + path, { body: content, redirect: 'manual', ...request });
  };
  return { send, call: async (endpoint, input, options) => decodeResponse(await send(endpoint, input, options)) };
}
