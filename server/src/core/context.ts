import type { FastifyBaseLogger } from 'fastify';
import type { Config } from '../config';
import type { Services } from '../services/services';
import type { Database, DatabaseConnections } from './database';

/** What lives as long as the server. */
export interface ServerContext extends DatabaseConnections {
  config: Config;
  services: Services;
  log: FastifyBaseLogger;
}

/** What a query needs. Request contexts, job contexts and transactions all satisfy it. */
export interface Reader {
  db: Database;
  /** The clock's time when the request or job began. */
  now: Date;
}

/** An open transaction. It has no `services`, because no outside call may run inside one. */
export interface Transaction extends Reader {
  config: Config;
  /** The same for every transaction of one request or job run. */
  commandId: string;
}
