import pg from 'pg';

/** The database timed out or cannot be reached. Repeating the request may succeed. */
export class DatabaseUnavailableError extends Error {
  /**
   * SQLSTATE cannot_connect_now, which graphile-worker retries. It does not await the query that records a job's
   * result, so a failure with any other code would be an unhandled rejection and end the process.
   */
  readonly code = '57P03';
}

/**
 * SQLSTATE prefixes: connection failure, idle-transaction timeout, deadlock, insufficient resources,
 * database not accepting connections, and statement timeout or shutdown.
 */
const TRANSIENT_SQLSTATE = /^(08|25P03|40|53|55|57)/;

/** An error that does not come from PostgreSQL itself is a socket failure or a pool timeout. */
export function rethrowDriverError(error: unknown): never {
  if (error instanceof pg.DatabaseError && !TRANSIENT_SQLSTATE.test(error.code ?? '')) throw error;
  throw new DatabaseUnavailableError('database unavailable', { cause: error });
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
