import { authApi } from '@dental-shifts/domain/auth/api';
import { createApiClient } from '@dental-shifts/server/api-client';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { startPeerServer } from '../support/peer-server';
import { withTemporaryDatabase } from '../support/temporary-database';

test.override({ settings: { RATE_LIMIT_MULTIPLIER: '1' } });

test('servers that start together on an empty database all become healthy', ({ server }) =>
  withTemporaryDatabase(async (databaseUrl) => {
    const peers = await Promise.all(
      Array.from({ length: 3 }, () => startPeerServer(server, { DATABASE_URL: databaseUrl })),
    );

    const responses = await Promise.all(peers.map(({ url }) => fetch(`${url}/healthz`)));
    await Promise.all(peers.map((peer) => peer.stop()));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  }));

test('two servers together allow 20 sign-in attempts for one address', async ({ server }) => {
  const peer = await startPeerServer(server);
  const input = { email: 'someone@example.com', password: 'wrong-password', staySignedIn: false };
  const serverUrls = [...Array(15).fill(server.url), ...Array(15).fill(peer.url)];

  const responses = await Promise.all(serverUrls.map((url) => createApiClient(url).send(authApi.signIn, input)));
  await peer.stop();

  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(20).fill(401), ...Array(10).fill(429)]);
});
