/** `drainJobs` skips every delay, so these tests let the job under test finish before they drain the queue. */
import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { expect, vi } from 'vitest';
import { bookShift } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import { listCalendarEvents } from '../support/booking-steps';
import { connectCalendar } from '../support/google-consent';
import type { TestServer } from '../support/test-server';

/** Also true of a running job. */
const IS_DUE = 'run_at <= now()';

function waitForJobCount({ context: { pool } }: TestServer, condition: string, expectedCount: number) {
  const countJobs = async () => (await pool.query(`SELECT FROM graphile_worker.jobs WHERE ${condition}`)).rowCount;
  return vi.waitUntil(async () => (await countJobs()) === expectedCount, { timeout: 30_000 });
}

/** Unlocks the job as if it were abandoned, and returns its id. The delay keeps another worker from starting it. */
async function unlockSyncJob({ context: { pool } }: TestServer) {
  const { rows } = await pool.query(`
    UPDATE graphile_worker._private_jobs SET locked_at = NULL, locked_by = NULL, run_at = now() + interval '1 hour'
    WHERE id IN (SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'sync-calendar-event')
    RETURNING id`);
  return rows[0].id;
}

test.beforeEach(({ provider }) => connectCalendar(provider));

test('a disconnect does not overtake an event that is being saved', async ({ server, office, provider, shiftId }) => {
  server.standIns.googleCalendar.faults.push(async () => {
    await provider.call(calendarApi.disconnectCalendar, {});
    await waitForJobCount(server, IS_DUE, 1);
  });

  await bookShift(office, provider, shiftId);
  await waitForJobCount(server, IS_DUE, 0);

  expect(await listCalendarEvents(server)).toEqual([]);
  expect(server.standIns.googleOAuth.revokedAccounts).toContain(provider.email);
});

test('a sync that fails after its job was unlocked is retried', async ({ server, office, provider, shiftId }) => {
  const unlockedJobId = new Promise((resolve) => {
    vi.spyOn(server.context.services.calendar!, 'saveEvent').mockImplementationOnce(async () => {
      resolve(await unlockSyncJob(server));
      return { kind: 'transientFailure', detail: 'status=503' };
    });
  });

  await bookShift(office, provider, shiftId);
  await waitForJobCount(server, `id = ${await unlockedJobId}`, 0);

  expect(await listCalendarEvents(server)).toHaveLength(1);
});
