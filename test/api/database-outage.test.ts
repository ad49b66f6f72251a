import { randomUUID } from 'node:crypto';
import { authApi } from '@dental-shifts/domain/auth/api';
import { UNAUTHENTICATED_CLOSE_CODE, getUserChannel } from '@dental-shifts/domain/channels';
import { TRY_AGAIN_CLOSE_CODE } from '@dental-shifts/server/realtime/handle-socket';
import pg from 'pg';
import { describe, expect, vi } from 'vitest';
import { SAMPLE_PASSWORD } from '../../dev/fixtures/accounts';
import { test as apiTest } from '../support/api-test';
import { startDatabaseProxy, type DatabaseProxy } from '../support/database-proxy';
import { connectSocket } from '../support/socket-client';
import { withTemporaryDatabase } from '../support/temporary-database';
import type { TestServer } from '../support/test-server';

const EMAIL = 'new@example.com';
const RECOVERY_OPTIONS = { timeout: 30_000 };

const test = apiTest.extend<{ proxy: DatabaseProxy; databaseTimeoutMs: number }>({
  databaseTimeoutMs: 30_000,
  proxy: ({}, provide) =>
    withTemporaryDatabase(async (databaseUrl) => {
      const proxy = await startDatabaseProxy(databaseUrl);
      await provide(proxy);
      proxy.stop();
    }, process.env.TEST_TEMPLATE_DATABASE),
  settings: ({ proxy, databaseTimeoutMs }, provide) =>
    provide({
      DATABASE_URL: proxy.databaseUrl,
      DATABASE_TIMEOUT_MS: String(databaseTimeoutMs),
      // With one connection, a request can succeed only if the pool has replaced the broken one.
      DATABASE_POOL_SIZE: '1',
      LOG_LEVEL: 'silent',
    }),
});

/** A write that queues one mail. */
function sendSignUp(server: TestServer, requestId = randomUUID()) {
  const input = { kind: 'provider', email: EMAIL, password: SAMPLE_PASSWORD } as const;
  return server.anonymous.send(authApi.signUp, input, { requestId });
}

async function connectStaffSocket({ url, staff }: TestServer) {
  const socket = await connectSocket(url, staff.token);
  await socket.subscribeToChannel(getUserChannel(staff.id));
  return socket;
}

async function expectFailingHealthCheck(server: TestServer) {
  expect((await fetch(`${server.url}/healthz`)).status).toBe(503);
}

describe.concurrent('in an outage', () => {
  test('a request gets 503, and succeeds afterwards', async ({ server, proxy }) => {
    proxy.startOutage();
    const duringOutage = await server.staff.send(authApi.getCurrentUser, {});
    proxy.endOutage();
    const afterOutage = await server.staff.send(authApi.getCurrentUser, {});

    expect([duringOutage.status, afterOutage.status]).toEqual([503, 200]);
  });

  test('a job that finishes is recorded afterwards, and runs once', async ({ server, proxy }) => {
    const sendMail = vi.spyOn(server.context.services.mailer, 'sendMail').mockImplementation(async () => {
      proxy.startOutage();
      return 'sent';
    });

    await sendSignUp(server);
    await vi.waitFor(() => expectFailingHealthCheck(server), RECOVERY_OPTIONS);
    proxy.endOutage();
    await server.drainJobs();

    expect(sendMail).toHaveBeenCalledOnce();
  });
});

describe.concurrent('after DATABASE_TIMEOUT_MS', () => {
  test.override({ databaseTimeoutMs: 1000 });

  test('a blocked write gets 503, and its request id can be repeated', async ({ server }) => {
    const requestId = randomUUID();
    const lockHolder = new pg.Client(server.settings.DATABASE_URL);
    await lockHolder.connect();

    await lockHolder.query('BEGIN; LOCK TABLE challenges');
    const whileLocked = await sendSignUp(server, requestId);
    await lockHolder.end();
    const afterUnlock = await sendSignUp(server, requestId);

    expect([whileLocked.status, afterUnlock.status]).toEqual([503, 200]);
    expect(await server.readMails(EMAIL)).toHaveLength(1);
  });

  test('the request pool and the job queue replace connections that hang', async ({ server, proxy }) => {
    proxy.hangConnections();

    const statuses = [(await sendSignUp(server)).status, (await sendSignUp(server)).status];

    expect(statuses).toEqual([503, 200]);
    expect(await server.readMails(EMAIL)).toHaveLength(1);
  });

  test('the event listener replaces a connection that hangs', async ({ server, proxy }) => {
    const firstSocket = await connectStaffSocket(server);

    proxy.hangConnections();
    expect(await firstSocket.waitForClose()).toBe(TRY_AGAIN_CLOSE_CODE);
    const secondSocket = await vi.waitFor(() => connectStaffSocket(server), RECOVERY_OPTIONS);
    await server.staff.call(authApi.signOut, {});

    expect(await secondSocket.waitForClose()).toBe(UNAUTHENTICATED_CLOSE_CODE);
  });
});
