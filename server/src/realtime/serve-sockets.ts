import { HEARTBEAT_INTERVAL_MS, SOCKET_PATH } from '@dental-shifts/domain/channels';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../core/context';
import { deliverEvent } from './deliver-event';
import { listenForEvents } from './event-listener';
import { TRY_AGAIN_CLOSE_CODE, handleSocket } from './handle-socket';
import { SubscriberIndex, sendFrame } from './subscribers';

const MAX_FRAME_BYTES = 1024;

export async function serveSockets(http: FastifyInstance, server: ServerContext): Promise<void> {
  await http.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  const index = new SubscriberIndex();

  /** A lost event could be a message or a revoked session. Reconnecting makes clients authenticate and refetch. */
  function closeAllSockets(): void {
    for (const socket of http.websocketServer.clients) socket.close(TRY_AGAIN_CLOSE_CODE);
  }

  // Events are delivered in commit order, so nothing reaches a socket after the event that revoked its session.
  let lastDelivery = Promise.resolve();
  const listener = await listenForEvents(server, {
    onDisconnect: closeAllSockets,
    onEvent(event) {
      lastDelivery = lastDelivery
        .then(() => deliverEvent(server.db, index, event))
        .catch((error: unknown) => {
          server.log.error({ err: error, eventType: event.type }, 'event delivery failed');
          closeAllSockets();
        });
    },
  });

  http.get(SOCKET_PATH, { websocket: true }, (socket) => {
    if (listener.isConnected()) handleSocket(server, index, socket);
    else socket.close(TRY_AGAIN_CLOSE_CODE);
  });

  // A frame instead of a protocol ping, because a browser cannot see pings and so could not detect a dead link.
  const heartbeatTimer = setInterval(() => {
    for (const socket of http.websocketServer.clients) sendFrame(socket, { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);

  http.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await listener.stop();
    await lastDelivery;
  });
}
