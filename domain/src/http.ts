import {
  API_PREFIX,
  REQUEST_ID_HEADER,
  hasJsonBody,
  listPathParameters,
  type Endpoint,
  type OutputOf,
} from './endpoint';
import { ApiError, errorBodySchema } from './errors';

interface Credentials {
  token?: string | null;
  requestId?: string;
}

interface HttpRequest {
  /** Path and query string, to append to the server's origin. */
  path: string;
  method: Endpoint['method'];
  headers: Record<string, string>;
  body?: string;
}

function encodeQueryString(entries: [string, unknown][]): string {
  const pairs = entries.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** Encodes a call for `fetch`. The caller of an upload endpoint adds the file as `body`. */
export function encodeRequest(
  endpoint: Endpoint,
  input: Record<string, unknown>,
  { token, requestId }: Credentials,
): HttpRequest {
  const { method } = endpoint;
  const pathParameters = listPathParameters(endpoint);
  const path =
    API_PREFIX + endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(input[name])));
  const entries = Object.entries(input).filter(
    ([name, value]) => value !== undefined && !pathParameters.includes(name),
  );

  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (requestId) headers[REQUEST_ID_HEADER] = requestId;
  if (endpoint.isUpload) headers['content-type'] = 'application/octet-stream';
  if (!hasJsonBody(endpoint)) return { path: path + encodeQueryString(entries), method, headers };

  headers['content-type'] = 'application/json';
  return { path, method, headers, body: JSON.stringify(Object.fromEntries(entries)) };
}

/** Throws the `ApiError` of a failed response. A body in another format, such as a proxy's, means `unavailable`. */
export async function assertSuccess(response: Response): Promise<void> {
  if (response.ok) return;
  const body = errorBodySchema.safeParse(await response.json().catch(() => null));
  if (!body.success) throw new ApiError('unavailable', 'The server is not responding. Try again in a moment.');
  throw new ApiError(body.data.code, body.data.message, body.data.fieldErrors);
}

export async function decodeResponse<E extends Endpoint>(response: Response): Promise<OutputOf<E>> {
  await assertSuccess(response);
  return (response.status === 204 ? undefined : await response.json()) as OutputOf<E>;
}
