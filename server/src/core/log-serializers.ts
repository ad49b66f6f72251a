import type { FastifyRequest } from 'fastify';
import pg from 'pg';

/** The SQLSTATE class whose messages quote the offending value. */
const DATA_EXCEPTION_CLASS = '22';

interface LoggedError {
  [property: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** The route pattern is logged instead of the URL, whose parameters can hold tokens and coordinates. */
export function serializeRequest(request: FastifyRequest): { method: string; url?: string } {
  return { method: request.method, url: request.routeOptions.url };
}

/** An allow-list, because errors carry private data: pg attaches row values and its client, password included. */
export function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };

  const quotesValue = error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS);
  const message = quotesValue ? 'data exception' : error.message;
  return {
    type: error.constructor.name,
    message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, () => message) ?? '',
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
