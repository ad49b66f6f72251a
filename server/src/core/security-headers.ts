import { SOCKET_PATH } from '@dental-shifts/domain/channels';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  // react-native-web inserts style elements at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // A private image is fetched with the session token, and then shown from memory.
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'"],
  // 'self' includes the WebSocket. blob: lets the app read a file that the user picked.
  connectSrc: ["'self'", 'blob:'],
  manifestSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Calls helmet directly, because @fastify/helmet parses the options again for every request. */
export function addSecurityHeaders(http: FastifyInstance): void {
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    // Google's consent popup returns its result through `window.opener`, which this policy would clear.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  http.addHook('onRequest', (request, reply, done) => {
    // An upgrade never sends these headers, but each socket would keep a copy of them in memory.
    if (request.url === SOCKET_PATH) done();
    else setHeaders(request.raw, reply.raw, () => done());
  });
}
