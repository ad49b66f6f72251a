import type { Access, Endpoint, InputOf, OutputOf } from '@dental-shifts/domain/endpoint';
import type { ActorByAccess } from '../access/actor';
import type { Reader, ServerContext, Transaction } from './context';

export interface TransactOptions {
  /** Distinguishes the transactions of a request that runs one per shift. */
  keySuffix?: string;
  /** Skips the request log. For a result that holds a sign-in token, which must never be stored. */
  isReplayable?: false;
  /** For signing out and deleting the account, which commit although the caller's session is gone. */
  endsOwnSession?: true;
}

export interface RequestContext<A extends Access = Access> extends ServerContext, Reader {
  actor: ActorByAccess[A];
  clientIp: string;
  /** The bearer token as sent, also when it belongs to no session. */
  bearerToken: string | null;
  /** The body of an upload endpoint's request. */
  uploadContent: Buffer;
  /**
   * Runs `work` in one transaction, at most once per request id: a repeated request gets the first result.
   * The result is stored as JSON, so it should hold ids and no personal data.
   */
  transact: <Result>(work: (tx: Transaction) => Promise<Result>, options?: TransactOptions) => Promise<Result>;
}

type Handler<E extends Endpoint> = (
  context: RequestContext<E['access']>,
  input: InputOf<E>,
) => Promise<OutputOf<E>> | OutputOf<E>;

export interface Route {
  endpoint: Endpoint;
  handler: Handler<Endpoint>;
}

/** `handler` runs only after the endpoint's access rule and input schema have passed. */
export function defineRoute<E extends Endpoint>(endpoint: E, handler: Handler<E>): Route {
  return { endpoint, handler: handler as Handler<Endpoint> };
}
