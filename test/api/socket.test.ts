import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { authApi } from '@dental-shifts/domain/auth/api';
import { UNAUTHENTICATED_CLOSE_CODE, getConversationChannel, getUserChannel } from '@dental-shifts/domain/channels';
import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import { HOUR_MS } from '@dental-shifts/domain/duration';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { EVENT_CHANNEL } from '@dental-shifts/server/core/events';
import { TRY_AGAIN_CLOSE_CODE } from '@dental-shifts/server/realtime/handle-socket';
import { expect, vi } from 'vitest';
import type { Account } from '../../dev/fixtures/accounts';
import { applyToShift, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test, test as isolatedTest } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { openConversation } from '../support/conversations';
import { signIn } from '../support/credentials';
import { startPeerServer } from '../support/peer-server';
import { connectSocket } from '../support/socket-client';
import { NEXT_MONDAY } from '../support/test-server';

const RECONNECT_TIMEOUT_MS = 20_000;

async function connectToChannel(serverUrl: string, account: Account, channel = getUserChannel(account.id)) {
  const socket = await connectSocket(serverUrl, account.token);
  expect(await socket.subscribeToChannel(channel)).toBe('subscribed');
  return socket;
}

test('an unknown token closes the socket', async ({ server }) => {
  const socket = await connectSocket(server.url, 'unknown-token');

  expect(await socket.waitForClose()).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('subscribing before authenticating closes the socket', async ({ server, office }) => {
  const socket = await connectSocket(server.url);

  socket.sendFrame({ type: 'subscribe', channel: getUserChannel(office.id) });

  expect(await socket.waitForClose()).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('a socket can subscribe to 20 conversations', async ({ server, office, provider }) => {
  const conversations = await Promise.all(Array.from({ length: 21 }, () => openConversation(office, provider)));
  const socket = await connectToChannel(server.url, office);

  const answers = [];
  for (const { conversationId } of conversations)
    answers.push(await socket.subscribeToChannel(getConversationChannel(conversationId)));

  expect(answers).toEqual([...Array(20).fill('subscribed'), 'refused']);
});

test('a bell item arrives live, as the list shows it', async ({ server, office, provider, shiftId }) => {
  const socket = await connectToChannel(server.url, office);

  await applyToShift(provider, shiftId);

  const { notification } = await socket.waitForFrame('notification');
  expect([notification]).toEqual(await listBellItems(office, 'applicationReceived'));
});

test("a delegate's write tells the owner's device to refresh", async ({ server, office }) => {
  const socket = await connectToChannel(server.url, office);

  await postShift(await server.createDelegate(office), NEXT_MONDAY);

  expect(await socket.waitForFrame('refresh')).toEqual({ type: 'refresh' });
});

isolatedTest(
  'a message sent through one server reaches a socket on another, masked',
  async ({ server, office, provider }) => {
    const secondServer = await startPeerServer(server);
    const { conversationId } = await openConversation(office, provider);
    const socket = await connectToChannel(secondServer.url, office, getConversationChannel(conversationId));

    await provider.call(messagingApi.sendMessage, { conversationId, body: 'call 555 123 4567' });

    const { message } = await socket.waitForFrame('message').finally(secondServer.stop);
    expect(message).toMatchObject({ conversationId, body: 'call ••••••••••' });
  },
);

test("a removed delegate's socket closes, and nothing more arrives", async ({ server, office, provider }) => {
  const delegate = await server.createDelegate(office);
  const { conversationId } = await openConversation(office, provider);
  const socket = await connectToChannel(server.url, delegate, getConversationChannel(conversationId));

  await office.call(delegatesApi.removeDelegate, { delegateId: delegate.id });
  await provider.call(messagingApi.sendMessage, { conversationId, body: 'Hello' });

  expect(await socket.waitForClose()).toBe(UNAUTHENTICATED_CLOSE_CODE);
  expect(socket.unreadFrames.filter(({ type }) => type === 'message')).toEqual([]);
});

test("signing out closes only that session's socket", async ({ server, office }) => {
  const signedOutSocket = await connectToChannel(server.url, office);
  const otherSocket = await connectToChannel(server.url, await signIn(server, office.email));

  await office.call(authApi.signOut, {});

  expect(await signedOutSocket.waitForClose()).toBe(UNAUTHENTICATED_CLOSE_CODE);
  expect(await otherSocket.subscribeToChannel(getUserChannel(office.id))).toBe('subscribed');
});

test("an expired session's socket closes", async ({ server, office }) => {
  const socket = await connectToChannel(server.url, await signIn(server, office.email, { staySignedIn: false }));
  server.clock.advanceBy(12 * HOUR_MS);

  await server.runSweeps();

  expect(await socket.waitForClose()).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test("a suspended user's socket closes", async ({ server, provider }) => {
  const socket = await connectToChannel(server.url, provider);

  await server.staff.call(accountsApi.suspendUser, { userId: provider.id });

  expect(await socket.waitForClose()).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test("after the listener's database connection is cut, sockets reconnect and delivery resumes", async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  const staleSocket = await connectToChannel(server.url, office);

  // The listener's latest query is its LISTEN or its periodic probe.
  await server.context.pool.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query IN ($1, $2)',
    [`LISTEN ${EVENT_CHANNEL}`, 'SELECT 1'],
  );

  expect(await staleSocket.waitForClose()).toBe(TRY_AGAIN_CLOSE_CODE);
  const socket = await vi.waitFor(() => connectToChannel(server.url, office), { timeout: RECONNECT_TIMEOUT_MS });
  await applyToShift(provider, shiftId);
  expect(await socket.waitForFrame('notification')).toMatchObject({ notification: { shiftId } });
});
