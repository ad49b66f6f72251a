import pg from 'pg';
import type { ServerContext } from '../core/context';
import { addDefaultUser } from '../core/database';
import { EVENT_CHANNEL, type ServerEvent } from '../core/events';

const RECONNECT_DELAY_MS = 500;

interface EventHandlers {
  onEvent: (event: ServerEvent) => void;
  /** Events that are published from now until the reconnect are lost. */
  onDisconnect: () => void;
}

interface EventListener {
  isConnected: () => boolean;
  stop: () => Promise<void>;
}

/** Keeps one connection listening for the events that any server publishes. */
export async function listenForEvents(
  { config, log }: ServerContext,
  { onEvent, onDisconnect }: EventHandlers,
): Promise<EventListener> {
  let client: pg.Client;
  let isConnected = false;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function scheduleReconnect(): void {
    isConnected = false;
    onDisconnect();
    reconnectTimer = setTimeout(() => void connectClient(), RECONNECT_DELAY_MS);
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client({
      connectionString: addDefaultUser(config.DATABASE_URL),
      connectionTimeoutMillis: config.DATABASE_TIMEOUT_MS,
      query_timeout: config.DATABASE_TIMEOUT_MS,
    });
    client.on('notification', ({ payload = '' }) => onEvent(JSON.parse(payload) as ServerEvent));
    client.on('error', (error) => log.warn({ err: error }, 'event listener connection lost'));
    client.once('end', scheduleReconnect);
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
      isConnected = true;
    } catch (error) {
      log.warn({ err: error }, 'event listener failed to connect');
      await client.end();
    }
  }

  /** A listener only reads, so without a query it would never notice a connection that hangs. */
  async function probeConnection(probedClient: pg.Client): Promise<void> {
    if (isConnected) await probedClient.query('SELECT 1').catch(() => probedClient.end());
  }

  await connectClient();
  const probeTimer = setInterval(() => void probeConnection(client), config.DATABASE_TIMEOUT_MS);
  return {
    isConnected: () => isConnected,
    async stop() {
      clearInterval(probeTimer);
      clearTimeout(reconnectTimer);
      client.off('end', scheduleReconnect);
      await client.end();
    },
  };
}
