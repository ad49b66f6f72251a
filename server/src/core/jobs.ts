import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { sql } from 'kysely';
import type { Reader, ServerContext, Transaction } from './context';

export const JOB_TIMEOUT_MS = 2 * MINUTE_MS;

export interface JobContext extends ServerContext, Reader {
  transact: <Result>(work: (tx: Transaction) => Promise<Result>) => Promise<Result>;
}

/** Background work. It can run more than once, so its payload carries ids and `run` rereads the state. */
export interface Job<Payload> {
  name: string;
  /** Throwing schedules a retry with exponential backoff. */
  run: (context: JobContext, payload: Payload) => Promise<void>;
}

export type RegisteredJob = Job<never>;

/**
 * A job that runs every minute over whatever is due, so that downtime or a second server is harmless. A statement on
 * many rows that requests also write uses SKIP LOCKED: it then cannot deadlock, and the next run gets the rest.
 */
export type Sweep = Job<void>;

interface EnqueueOptions {
  /** Replaces a waiting job of the same name and key. */
  key?: string;
  delayMs?: number;
}

export function defineJob<Payload>(name: string, run: Job<Payload>['run']): Job<Payload> {
  return { name, run };
}

export function defineSweep(name: string, run: (context: JobContext) => Promise<void>): Sweep {
  return { name, run };
}

/** The job becomes visible to workers when the transaction commits. */
export async function enqueueJob<Payload>(
  tx: Transaction,
  job: Job<Payload>,
  payload: Payload,
  { key, delayMs = 0 }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      job_key => ${key ? `${job.name}:${key}` : null},
      run_at => now() + ${delayMs} * interval '1 millisecond'
    )`.execute(tx.db);
}
