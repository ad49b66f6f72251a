import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { sql } from 'kysely';
import { drainJobs } from '../../dev/drain-jobs';
import type { Environment } from './environment';
import { restoreServices } from './faults';
import { accountOperations } from './workload/accounts';
import type { WorkloadContext } from './workload/context';
import { runOnEveryTarget } from './workload/operation';
import { listProviderIds } from './workload/targets';

const DRAIN_TIMEOUT_MS = 600_000;

/** A kill or a cut connection leaves jobs locked. The servers would free them too, but only after three real minutes. */
async function releaseAbandonedJobs({ db }: Environment) {
  await sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by)) FROM graphile_worker.jobs`.execute(db);
}

/** Ends the faults, lets the jobs finish, and has each professional retry their failed calendar syncs. */
export async function recoverFromFaults(environment: Environment, context: WorkloadContext) {
  restoreServices(environment);
  // A suspended professional may not retry.
  await runOnEveryTarget(context, accountOperations.reinstateUser);
  await releaseAbandonedJobs(environment);
  // Runs the sweeps, one of which removes the released jobs that have no attempt left.
  environment.cluster.advanceClock(0);
  await drainJobs(environment.pool, DRAIN_TIMEOUT_MS);

  for (const providerId of await listProviderIds(context))
    await context.call(providerId, calendarApi.retryCalendarSync, {});
  await drainJobs(environment.pool, DRAIN_TIMEOUT_MS);
}
