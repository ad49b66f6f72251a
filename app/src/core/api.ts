import type { Endpoint, OutputOf, RequestOf } from '@dental-shifts/domain/endpoint';
import { ApiError } from '@dental-shifts/domain/errors';
import { assertSuccess, decodeResponse, encodeRequest } from '@dental-shifts/domain/http';
import { environment } from '../platform/environment';
import { deferCurrentPath } from './deferred-link';
import { ensureGuestToken } from './guest-token';
import { clearSession, getSession } from './session';
import { showToast } from './toasts';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 180_000;
const MAX_RETRY_COUNT = 2;

interface CallOptions {
  /** Required for a write. */
  requestId?: string;
  /** The file, for an upload endpoint. */
  content?: Blob;
  /** Replaces the current session's token. */
  token?: string;
}

async function chooseToken({ access }: Endpoint): Promise<string | undefined> {
  if (access === 'public') return undefined;
  return getSession()?.token ?? (access === 'accountOrGuest' ? await ensureGuestToken() : undefined);
}

function rethrowNetworkError(error: unknown): never {
  throw error instanceof ApiError
    ? error
    : new ApiError('unavailable', "We can't reach the server. Check your connection and try again.");
}

/** Returns a successful response, or throws an `ApiError`. */
export async function fetchApi<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  options: CallOptions = {},
): Promise<Response> {
  const token = options.token ?? (await chooseToken(endpoint));
  const { path, ...request } = encodeRequest(endpoint, input, { token, requestId: options.requestId });
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), endpoint.isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
  const response = await fetch(environment.apiUrl + path, {
    body: options.content,
    signal: controller.signal,
    ...request,
  })
    .catch(rethrowNetworkError)
    .finally(() => clearTimeout(timer));

  if (response.status === 401 && token && token === getSession()?.token) {
    showToast('You were signed out', 'error');
    deferCurrentPath();
    void clearSession();
  }
  await assertSuccess(response);
  return response;
}

export async function callApi<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  options?: CallOptions,
): Promise<OutputOf<E>> {
  return decodeResponse<E>(await fetchApi(endpoint, input, options)).catch(rethrowNetworkError);
}

/** The request may not have been processed, and repeating it may succeed. */
export function isUnavailableError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unavailable';
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'notFound';
}

export function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < MAX_RETRY_COUNT && isUnavailableError(error);
}
