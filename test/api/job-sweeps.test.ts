import { expect, vi } from 'vitest';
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
