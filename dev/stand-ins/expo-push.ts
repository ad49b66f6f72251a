import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import type { FastifyInstance } from 'fastify';

const MAX_MESSAGES_PER_REQUEST = 100;
const NOT_REGISTERED = {
  status: 'error',
  message: 'The device is not registered',
  details: { error: 'DeviceNotRegistered' },
};

interface ReceivedPush {
  to: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface ExpoPushStandIn {
  pushes: ReceivedPush[];
  /** These tokens get `DeviceNotRegistered`, in tickets and in receipts. */
  unregisteredTokens: Set<string>;
  isDown: boolean;
}

export function addExpoPushStandIn(http: FastifyInstance): ExpoPushStandIn {
  const standIn: ExpoPushStandIn = { pushes: [], unregisteredTokens: new Set(), isDown: false };
  const tokensByTicketId = new Map<string, string>();

  function issueTicket(push: ReceivedPush): object {
    if (standIn.unregisteredTokens.has(push.to)) return NOT_REGISTERED;
    const id = randomUUID();
    tokensByTicketId.set(id, push.to);
    standIn.pushes.push(push);
    return { status: 'ok', id };
  }

  void http.register((scope, _, done) => {
    // The SDK gzips bodies over 1 kB.
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, ({ headers }, body, next) => {
      next(null, JSON.parse(String(headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body)));
    });

    scope.post<{ Body: ReceivedPush[] }>('/--/api/v2/push/send', ({ body }, reply) => {
      if (standIn.isDown) return reply.code(503).send('Service Unavailable');
      if (body.length > MAX_MESSAGES_PER_REQUEST)
        return reply.code(400).send({ errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] });
      return reply.send({ data: body.map(issueTicket) });
    });

    scope.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', ({ body }) => {
      const data: Record<string, object> = {};
      for (const id of body.ids) {
        const token = tokensByTicketId.get(id);
        if (token) data[id] = standIn.unregisteredTokens.has(token) ? NOT_REGISTERED : { status: 'ok' };
      }
      return { data };
    });
    done();
  });
  return standIn;
}
