import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';

const POLL_INTERVAL_MS = 15;

/** Skips every delay and backoff, and waits until the running server's workers have emptied the queue. */
export async function drainJobs(pool: pg.Pool, timeoutMs = 60_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const { rows: jobs } = await pool.query(
      'SELECT task_identifier, attempts, last_error FROM graphile_worker.jobs LIMIT 5',
    );
    if (jobs.length === 0) return;
    if (Date.now() > deadline) throw new Error(`jobs remain after timeoutMs=${timeoutMs}: ${JSON.stringify(jobs)}`);

    await pool.query(
      'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs WHERE run_at > now()',
    );
    await sleep(POLL_INTERVAL_MS);
  }
}
