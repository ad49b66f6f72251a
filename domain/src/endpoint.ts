import { z } from 'zod';

/** Who may call an endpoint. Only the first three admit a suspended user. */
export type Access =
  | 'public'
  /** Any signed-in user, or a device with a guest token. */
  | 'accountOrGuest'
  /** Any signed-in user. */
  | 'account'
  /** Any signed-in user who is not suspended. */
  | 'user'
  | 'provider'
  /** An owner or delegate who belongs to an office. */
  | 'office'
  /** An owner who has set up the office. */
  | 'owner'
  /** An owner, before or after setting up the office. */
  | 'anyOwner'
  /** Either side of a shift: `provider` or `office`. */
  | 'party'
  | 'staff';

/** The contract of one API call, shared by the server, the app and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Relative to `API_PREFIX`. Each `:name` segment is filled from the input property of that name. */
  path: string;
  summary: string;
  access: Access;
  /** Properties that are not path parameters travel in the query string of a GET or an upload, else as JSON. */
  input: z.ZodObject;
  /** An allow-list: the server strips every property that it does not name. */
  output: z.ZodType;
  /** The request body is the bytes of one file. */
  isUpload?: true;
}

/** What a client sends. */
export type RequestOf<E extends Endpoint> = z.input<E['input']>;
/** What a handler receives, after validation. */
export type InputOf<E extends Endpoint> = z.output<E['input']>;
export type OutputOf<E extends Endpoint> = z.output<E['output']>;

export const API_PREFIX = '/api';
export const REQUEST_ID_HEADER = 'idempotency-key';

export const noInput = z.object({});
export const noOutput = z.void();

/** The output of an endpoint that responds with a file instead of JSON. */
export const fileOutput = z.object({
  fileName: z.string(),
  contentType: z.string(),
  content: z.custom<Uint8Array>((value) => value instanceof Uint8Array),
});

/** The output of an endpoint that responds with a redirect instead of JSON. */
export const redirectOutput = z.object({ location: z.string() });

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export function listPathParameters(endpoint: Endpoint): string[] {
  return endpoint.path
    .split('/')
    .filter((segment) => segment.startsWith(':'))
    .map((segment) => segment.slice(1));
}

export function hasJsonBody(endpoint: Endpoint): boolean {
  return endpoint.method !== 'GET' && !endpoint.isUpload;
}
