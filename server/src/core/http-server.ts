import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { handleError } from './handle-error';
import { RequestLogController, serializeError, serializeRequest } from './logging';
import { serveOpenApiDocument } from './openapi';
import { addSecurityHeaders } from './security-headers';

const MAX_JSON_BODY_BYTES = 64 * 1024;
/** The time allowed for receiving a request, which may be an upload over a slow mobile link. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;
const CORS_PREFLIGHT_CACHE_SECONDS = 7200;

export async function createHttpServer(config: Config): Promise<FastifyInstance> {
  const http = fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: config.TRUST_PROXY,
    genReqId: () => randomUUID(),
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: { level: config.LOG_LEVEL, serializers: { req: serializeRequest, err: serializeError } },
    logController: new RequestLogController(),
    frameworkErrors: handleError,
  });
  http.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  // Otherwise a request that is in flight at shutdown leaves a keep-alive connection, which `close` waits for.
  http.addHook('onResponse', (_request, _reply, done) => {
    if (!http.server.listening) http.server.closeIdleConnections();
    done();
  });
  addSecurityHeaders(http);
  http.removeContentTypeParser('text/plain');
  http.setErrorHandler(handleError);
  if (config.APP_URL) {
    await http.register(cors, {
      origin: config.APP_URL,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
      maxAge: CORS_PREFLIGHT_CACHE_SECONDS,
    });
  }
  await serveOpenApiDocument(http);
  return http;
}
