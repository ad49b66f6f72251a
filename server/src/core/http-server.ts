import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { handleError } from './handle-error';
import { serveOpenApiDocument } from './openapi';

const MAX_JSON_BODY_BYTES = 64 * 1024;
const CORS_PREFLIGHT_CACHE_SECONDS = 7200;

export async function createHttpServer(config: Config): Promise<FastifyInstance> {
  const http = fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: config.TRUST_PROXY,
    genReqId: () => randomUUID(),
    logger: {
      level: config.LOG_LEVEL,
      // The route pattern is logged instead of the URL, whose parameters can hold tokens and coordinates.
      serializers: { req: (request) => ({ method: request.method, url: request.routeOptions.url }) },
    },
  });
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
