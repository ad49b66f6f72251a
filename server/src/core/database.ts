import { userInfo } from 'node:os';
import {
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
  type Selectable,
} from 'kysely';
import pg from 'pg';
import type { Config } from '../config';
import { DatabasePool } from './database-pool';
import type { DB } from './database-types';
import { RowMapper } from './row-mapper';
import { hashText } from './secrets';

const CLIENT_TIMEOUT_MARGIN_MS = 500;

const statementNamesByText = new Map<string, string>();

export type Database = Kysely<DB>;
export type Row<Table extends keyof DB> = Selectable<DB[Table]>;

export interface DatabaseConnections {
  pool: pg.Pool;
  db: Database;
}

// By default pg turns a date into midnight in the server's time zone, and gives a time with seconds.
pg.types.setTypeParser(pg.types.builtins.DATE, (date) => date);
pg.types.setTypeParser(pg.types.builtins.TIME, (time) => time.slice(0, 5));
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// The same result as pg's own parser in less than half the time.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (instant) => new Date(instant));

/** pg takes its default user from `USER`, which most containers leave unset. */
export function addDefaultUser(databaseUrl: string): string {
  const hasUser = /^[^/]*\/\/[^/]+@|[?&]user=/.test(databaseUrl);
  return hasUser ? databaseUrl : `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}user=${userInfo().username}`;
}

/** PostgreSQL cancels a slow statement itself. The later client-side timeout is for a connection that hangs. */
export function getTimeoutOptions(timeoutMs: number): pg.PoolConfig {
  return {
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    query_timeout: timeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: timeoutMs,
  };
}

export function createPool(databaseUrl: string, options: pg.PoolConfig, onError: (error: Error) => void): pg.Pool {
  const pool = new DatabasePool({ connectionString: addDefaultUser(databaseUrl), ...options });
  // A dropped connection emits 'error' on its client and, if idle, on the pool. Unhandled, either ends the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

/** From now on, each connection parses and plans the statement `text` once instead of on every execution. */
export function registerPreparedStatement(text: string): void {
  statementNamesByText.set(text, hashText(text));
}

function createKysely(pool: pg.Pool): Database {
  const rowMapper = new RowMapper();
  const dialectPool: PostgresPool = {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
        const result = await client.query({ text, values, name: statementNamesByText.get(text), rowMode: 'array' });
        return Object.assign(result, { rows: rowMapper.toObjects(result) });
      }
      return { query: query as unknown as PostgresPoolClient['query'], release: () => client.release() };
    },
  };
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: dialectPool }),
    plugins: [rowMapper],
  });
}

export async function evaluateCondition(db: Database, condition: RawBuilder<boolean>): Promise<boolean> {
  const { result } = await db.selectNoFrom(condition.as('result')).executeTakeFirstOrThrow();
  return result;
}

export function connectDatabase(config: Config, onConnectionLost: (error: Error) => void): DatabaseConnections {
  const pool = createPool(
    config.DATABASE_URL,
    // JIT compilation starts on an overestimated row count, and takes far longer than any query here.
    { max: config.DATABASE_POOL_SIZE, options: '-c jit=off', ...getTimeoutOptions(config.DATABASE_TIMEOUT_MS) },
    onConnectionLost,
  );
  return { pool, db: createKysely(pool) };
}
