import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import pg from 'pg';

/** The SQLSTATE class whose messages quote the offending value. */
const DATA_EXCEPTION_CLASS = '22';

interface LoggedError {
  [property: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Logs one line per request, with both route and status. Fastify's default splits them over two lines. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { res: reply, req: request, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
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
