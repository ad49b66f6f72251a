import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { Logger, parseCronItems, run, type Task } from 'graphile-worker';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import type { ServerContext } from './context';
import { createPool, getTimeoutOptions } from './database';
import type { Feature } from './feature';
import { JOB_TIMEOUT_MS, defineSweep, type JobContext, type RegisteredJob, type Sweep } from './jobs';
import { purgeRateLimits } from './rate-limit';
import { purgeRequestLog, runTransaction } from './transact';

const JOB_CONCURRENCY = 4;
const POOL_POLL_INTERVAL_MS = 10;
/** Ahead of other jobs. Each tick moves a waiting sweep to the end of the queue, so in a backlog it would never run. */
const SWEEP_PRIORITY = -1;

interface JobRunner {
  enqueueSweeps: () => Promise<void>;
  stop: () => Promise<void>;
}

/** graphile-worker would leave a killed server's jobs locked for four hours. */
const unlockAbandonedJobs = defineSweep('unlock-abandoned-jobs', async ({ db }) => {
  await sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - ${JOB_TIMEOUT_MS + MINUTE_MS} * interval '1 millisecond'`.execute(db);
});

/** graphile-worker would keep a job forever after its last attempt, and a queued mail holds personal data. */
const purgeExhaustedJobs = defineSweep('purge-exhausted-jobs', async ({ db }) => {
  await sql`
    SELECT graphile_worker.complete_jobs(array_agg(id))
    FROM graphile_worker.jobs
    WHERE attempts >= max_attempts AND locked_at IS NULL`.execute(db);
});

export function listSweeps(features: Feature[]): Sweep[] {
  const featureSweeps = features.flatMap((feature) => feature.sweeps ?? []);
  return [unlockAbandonedJobs, purgeExhaustedJobs, purgeRequestLog, purgeRateLimits, ...featureSweeps];
}

function createTask(server: ServerContext, job: RegisteredJob): Task {
  return (payload, helpers) => {
    const command = { now: server.services.clock.now(), commandId: randomUUID() };
    const context: JobContext = {
      ...server,
      now: command.now,
      log: server.log.child({ job: job.name, jobId: helpers.job.id }),
      transact: (work) => runTransaction(server, command, work),
    };
    return pTimeout(job.run(context, payload as never), { milliseconds: JOB_TIMEOUT_MS });
  };
}

export async function startJobRunner(server: ServerContext, features: Feature[]): Promise<JobRunner> {
  const { config, log } = server;
  const sweeps = listSweeps(features);
  const jobs = [...sweeps, ...features.flatMap((feature) => feature.jobs ?? [])];

  // A separate pool, so that the queue keeps moving when requests exhaust the main one.
  const pool = createPool(
    config.DATABASE_URL,
    { max: JOB_CONCURRENCY, ...getTimeoutOptions(config.DATABASE_TIMEOUT_MS) },
    (error) => log.warn({ err: error }, 'job queue connection lost'),
  );
  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    pollInterval: config.JOB_POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => (level === 'error' ? log.error(message) : log.debug(message))),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(server, job)])),
    parsedCronItems: parseCronItems(
      sweeps.map(({ name }) => ({
        task: name,
        match: config.SWEEP_CRON,
        options: { backfillPeriod: 0, jobKey: name, priority: SWEEP_PRIORITY },
      })),
    ),
  });

  return {
    async enqueueSweeps() {
      for (const { name } of sweeps) await runner.addJob(name, {}, { jobKey: name, priority: SWEEP_PRIORITY });
    },
    async stop() {
      await runner.stop();
      // The last results may still be waiting for a connection. `end` would drop them, and their jobs would run again.
      while (pool.waitingCount > 0) await sleep(POOL_POLL_INTERVAL_MS);
      await pool.end();
    },
  };
}
