import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';

const POLL_INTERVAL_MS = 15;

/** One statement per job: a statement that locked several could deadlock with a transaction that replaces keyed jobs. */
async function skipJobDelays(pool: pg.Pool): Promise<void> {
  const { rows: jobs } = await pool.query<{ id: number }>(
    'SELECT id FROM graphile_worker.jobs WHERE run_at > now() ORDER BY run_at',
  );
  for (const { id } of jobs) await pool.query('SELECT graphile_worker.reschedule_jobs($1, run_at => now())', [[id]]);
}

/** Skips every delay and backoff, and waits until the running server's workers have emptied the queue. */
export async function drainJobs(pool: pg.Pool, timeoutMs = 60_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const { rows: jobs } = await pool.query(
      'SELECT task_identifier, attempts, last_error FROM graphile_worker.jobs LIMIT 5',
    );
    if (jobs.length === 0) return;
    if (Date.now() > deadline) throw new Error(`jobs remain after timeoutMs=${timeoutMs}: ${JSON.stringify(jobs)}`);

    await skipJobDelays(pool);
    await sleep(POLL_INTERVAL_MS);
  }
}
