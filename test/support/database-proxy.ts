import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

/** A loopback TCP proxy in front of PostgreSQL, with which a test causes an outage for one server only. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  let isAcceptingConnections = true;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('error', () => destination.destroy()).on('close', () => sockets.delete(source));
    source.setNoDelay().pipe(destination);
  }

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const listener = createServer((client) => {
    if (!isAcceptingConnections) return client.destroy();
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    forwardData(client, upstream);
    forwardData(upstream, client);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const credentials = new URLSearchParams({ user, password: password ?? '' });

  return {
    databaseUrl: `postgres://127.0.0.1:${(listener.address() as AddressInfo).port}/${database}?${credentials}`,
    /** Closes every connection and refuses new ones, as a stopped database does. */
    startOutage() {
      isAcceptingConnections = false;
      dropConnections();
    },
    endOutage() {
      isAcceptingConnections = true;
    },
    /** Leaves the current connections open but forwards nothing on them, as after a failover. New ones work. */
    hangConnections() {
      for (const socket of sockets) socket.unpipe();
    },
    stop() {
      listener.close();
      dropConnections();
    },
  };
}
