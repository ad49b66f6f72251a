import { API_PREFIX } from '@dental-shifts/domain/endpoint';
import { createNotFoundError } from '@dental-shifts/domain/errors';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_BUILD_DIRECTORY } from '../paths';

/** Serves the exported web app. Every screen has a URL, so a page request for an unknown path gets index.html. */
export async function serveWebApp(http: FastifyInstance): Promise<void> {
  await http.register(fastifyStatic, { root: WEB_BUILD_DIRECTORY, suppressWarning: true });
  http.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!isPageRequest || request.url.startsWith(`${API_PREFIX}/`)) throw createNotFoundError('address');
    return reply.sendFile('index.html');
  });
}
