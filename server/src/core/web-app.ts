import { API_PREFIX } from '@dental-shifts/domain/endpoint';
import { createNotFoundError } from '@dental-shifts/domain/errors';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a 32-digit content hash in the name of every bundle and asset. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[^/\\]*$/;

function getCacheControl(filePath: string): string {
  return HASHED_FILE_NAME.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache';
}

/** Serves the exported web app. Every screen has a URL, so a page request for an unknown path gets index.html. */
export async function serveWebApp(http: FastifyInstance, directory: string): Promise<void> {
  await http.register(fastifyStatic, {
    root: directory,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders(reply, filePath) {
      reply.header('cache-control', getCacheControl(filePath));
      // iOS expects JSON for universal links, from a file that has no extension.
      if (filePath.includes('apple-app-site-association')) reply.type('application/json');
    },
  });
  http.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!isPageRequest || request.url.startsWith(`${API_PREFIX}/`)) throw createNotFoundError('address');
    return reply.sendFile('index.html');
  });
}
