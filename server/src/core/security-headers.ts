import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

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

export async function addSecurityHeaders(http: FastifyInstance): Promise<void> {
  await http.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    // Google's consent popup returns its result through `window.opener`, which this policy would clear.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
}
