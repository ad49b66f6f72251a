import { EventEmitter, once } from 'node:events';
import { authApi } from '@dental-shifts/domain/auth/api';
import { createApiClient } from '@dental-shifts/server/api-client';
import type { RunningServer } from '@dental-shifts/server/server';
import { expect, vi } from 'vitest';
import { getDatabaseName, runQuery } from '../../dev/databases';
import { SAMPLE_PASSWORD, uploadSampleImage } from '../../dev/fixtures/accounts';
import { test } from '../support/api-test';
import { startPeerServer } from '../support/peer-server';
import { withTemporaryDatabase } from '../support/temporary-database';

/** `beginShutdown` returns once the server refuses connections. `shutdown` resolves once it has stopped. */
function prepareShutdown(server: RunningServer) {
  const events = new EventEmitter();
  return {
    shutdown: once(events, 'begin').then(server.stop),
    async beginShutdown() {
      events.emit('begin');
      await vi.waitFor(() => expect(fetch(`${server.url}/healthz`)).rejects.toThrow(), { timeout: 30_000 });
    },
  };
}

// The timeout is below the keep-alive timeout of 72 s, which a shutdown must not wait for.
test('a request in flight completes', { timeout: 60_000 }, async ({ server }) => {
  const peer = await startPeerServer(server);
  const { shutdown, beginShutdown } = prepareShutdown(peer);
  vi.spyOn(peer.context.services.fileStore, 'writeFile').mockImplementation(beginShutdown);

  const uploadId = await uploadSampleImage(createApiClient(peer.url, server.staff.token));
  await shutdown;

  expect(await server.db.selectFrom('uploads').select('id').execute()).toEqual([{ id: uploadId }]);
});

test('a running job completes and leaves the queue', ({ server }) =>
  withTemporaryDatabase(async (databaseUrl) => {
    const peer = await startPeerServer(server, { DATABASE_URL: databaseUrl });
    const { shutdown, beginShutdown } = prepareShutdown(peer);
    vi.spyOn(peer.context.services.mailer, 'sendMail').mockImplementation(() => beginShutdown().then(() => 'sent'));

    await createApiClient(peer.url).call(authApi.signUp, {
      kind: 'provider',
      email: 'new@example.com',
      password: SAMPLE_PASSWORD,
    });
    await shutdown;

    expect(await runQuery(getDatabaseName(databaseUrl), 'SELECT id FROM graphile_worker.jobs')).toEqual([]);
  }, process.env.TEST_TEMPLATE_DATABASE));

test('a server that stops during a backlog leaves no job locked', ({ server }) =>
  withTemporaryDatabase(async (databaseUrl) => {
    const databaseName = getDatabaseName(databaseUrl);
    await runQuery(databaseName, `SELECT graphile_worker.add_job('purge-rate-limits') FROM generate_series(1, 500)`);

    for (let restartCount = 0; restartCount < 4; restartCount++) {
      const peer = await startPeerServer(server, { DATABASE_URL: databaseUrl });
      await fetch(`${peer.url}/healthz`);
      await peer.stop();
    }

    expect(await runQuery(databaseName, 'SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL')).toEqual([]);
  }, process.env.TEST_TEMPLATE_DATABASE));
