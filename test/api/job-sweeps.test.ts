import { authApi } from '@dental-shifts/domain/auth/api';
import { DAY_MS } from '@dental-shifts/domain/duration';
import { expect, vi } from 'vitest';
import { uploadSampleImage } from '../../dev/fixtures/accounts';
import { test } from '../support/api-test';
import type { TestServer } from '../support/test-server';

/** graphile-worker has no function that locks a job or uses up its attempts, so `assignments` edits its row. */
async function addJobInState({ context: { pool } }: TestServer, assignments: string) {
  await pool.query(`
    SELECT graphile_worker.add_job('delete-file', '{"uploadId": "sample"}');
    UPDATE graphile_worker._private_jobs SET ${assignments}`);
}

test('a job that a killed server left locked runs again', async ({ server }) => {
  const deleteFile = vi.spyOn(server.context.services.fileStore, 'deleteFile');
  await addJobInState(server, `locked_by = 'killed-server', locked_at = now() - interval '4 minutes'`);

  await server.runSweeps();

  expect(deleteFile).toHaveBeenCalledOnce();
});

test('a job that has used all of its attempts is deleted', async ({ server }) => {
  await addJobInState(server, 'attempts = max_attempts');

  await server.runSweeps();

  expect(await server.context.pool.query('SELECT FROM graphile_worker.jobs')).toMatchObject({ rowCount: 0 });
});

test.for(['sessions', 'challenges', 'uploads'] as const)(
  'the purge of %s skips a locked row',
  async (table, { server }) => {
    const account = await server.createAccount('provider');
    for (const client of [account, server.staff]) {
      await uploadSampleImage(client);
      await client.call(authApi.requestPasswordReset, { email: client.email });
    }
    server.clock.advanceBy(91 * DAY_MS);

    const lockedRows = await server.db.transaction().execute(async (transaction) => {
      const rows = await transaction.selectFrom(table).select('id').limit(1).forUpdate().execute();
      await server.runSweeps();
      return rows;
    });

    expect(lockedRows).toHaveLength(1);
    expect(await server.db.selectFrom(table).select('id').execute()).toEqual(lockedRows);
  },
);
