import {
  API_PREFIX,
  fileOutput,
  hasJsonBody,
  noOutput,
  redirectOutput,
  type Endpoint,
} from '@dental-shifts/domain/endpoint';
import { ApiError, collectFieldErrors } from '@dental-shifts/domain/errors';
import { MAX_UPLOAD_BYTES } from '@dental-shifts/domain/uploads/api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { authorizeRequest, type Actor } from '../access/actor';
import { authenticateToken } from '../access/authenticate';
import type { ServerContext } from './context';
import type { RequestContext, Route } from './route';
import { createRequestTransactor } from './transact';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

function readBearerToken(request: FastifyRequest): string | null {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
}

function parseInput(endpoint: Endpoint, request: FastifyRequest): Record<string, unknown> {
  const fields = hasJsonBody(endpoint) ? request.body : request.query;
  const result = endpoint.input.safeParse({ ...(fields as object), ...(request.params as object) });
  if (result.success) return result.data;
  throw new ApiError(
    'invalidInput',
    result.error.issues[0]?.message ?? 'Invalid input',
    collectFieldErrors(result.error),
  );
}

/** RFC 8187, which reserves four characters that `encodeURIComponent` leaves unescaped. */
function encodeHeaderParameter(value: string): string {
  return encodeURIComponent(value).replace(/['()*]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);
}

function sendOutput(reply: FastifyReply, endpoint: Endpoint, output: unknown): FastifyReply {
  reply.header('cache-control', 'no-store');
  if (endpoint.output === noOutput) return reply.code(204).send();
  if (endpoint.output === redirectOutput) return reply.redirect(redirectOutput.parse(output).location);
  if (endpoint.output !== fileOutput) return reply.send(endpoint.output.parse(output));

  const { fileName, contentType, content } = fileOutput.parse(output);
  return reply
    .type(contentType)
    .header('content-disposition', `attachment; filename*=UTF-8''${encodeHeaderParameter(fileName)}`)
    .send(content);
}

async function handleRequest(
  server: ServerContext,
  { endpoint, handler }: Route,
  request: FastifyRequest,
): Promise<unknown> {
  const input = parseInput(endpoint, request);
  const now = server.services.clock.now();
  const uploadContent = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
  // Not `...server`: in Node 20, adding properties after a spread is many times slower.
  const { config, services, db, pool } = server;
  const context: RequestContext = {
    config,
    services,
    db,
    pool,
    now,
    uploadContent,
    log: request.log,
    actor: request.actor,
    clientIp: request.ip,
    bearerToken: readBearerToken(request),
    transact: createRequestTransactor(server, now, { request, endpoint, input, uploadContent }),
  };
  return await handler(context, input);
}

function registerRoute(http: FastifyInstance, server: ServerContext, route: Route): void {
  const { endpoint } = route;
  http.route({
    method: endpoint.method,
    url: API_PREFIX + endpoint.path,
    config: { endpoint },
    // This runs before the body is read, so that an unauthorized client cannot make the server buffer an upload.
    async onRequest(request) {
      const token = readBearerToken(request);
      request.actor = token ? await authenticateToken(server, token) : null;
      authorizeRequest(endpoint.access, request.actor, token);
    },
    handler: async (request, reply) => sendOutput(reply, endpoint, await handleRequest(server, route, request)),
  });
}

export function registerRoutes(http: FastifyInstance, server: ServerContext, routes: Route[]): void {
  http.decorateRequest('actor', null);
  for (const route of routes.filter(({ endpoint }) => !endpoint.isUpload)) registerRoute(http, server, route);

  // A child scope, so that only upload endpoints accept a large binary body.
  void http.register((uploadScope, _, done) => {
    uploadScope.addContentTypeParser(
      'application/octet-stream',
      { parseAs: 'buffer', bodyLimit: MAX_UPLOAD_BYTES },
      (_request, body, next) => next(null, body),
    );
    for (const route of routes.filter(({ endpoint }) => endpoint.isUpload)) registerRoute(uploadScope, server, route);
    done();
  });

  http.get('/healthz', { logLevel: 'silent' }, async () => {
    await sql`SELECT 1`.execute(server.db);
    return { status: 'ok' };
  });
}
