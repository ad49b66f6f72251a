import pg from 'pg';
import { rethrowDriverError } from './database-errors';

type ConnectCallback = Parameters<pg.Pool['connect']>[0];

class DatabaseClient extends pg.Client {
  /** `never` satisfies all of pg's overloads. Those that take a callback return nothing, and are left unchanged. */
  override query(...args: unknown[]): never {
    const result = super.query(...(args as [string])) as Promise<pg.QueryResult> | undefined;
    return result?.catch((error: unknown) => {
      // After a client-side timeout, pg would return the hung connection to the pool.
      if (!(error instanceof pg.DatabaseError)) void this.end();
      rethrowDriverError(error);
    }) as never;
  }
}

/** A pool that discards hung connections, and whose clients reject with `DatabaseUnavailableError` in an outage. */
export class DatabasePool extends pg.Pool {
  constructor(options: pg.PoolConfig) {
    super({ ...options, Client: DatabaseClient });
  }

  override connect(): Promise<pg.PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback): Promise<pg.PoolClient> | void {
    return callback ? super.connect(callback) : super.connect().catch(rethrowDriverError);
  }
}
