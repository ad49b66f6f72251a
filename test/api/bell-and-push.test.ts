import { randomUUID } from 'node:crypto';
import { authApi } from '@dental-shifts/domain/auth/api';
import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import { expect } from 'vitest';
import type { Account } from '../../dev/fixtures/accounts';
import { applyToShift, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { openConversation } from '../support/conversations';
import { signIn } from '../support/credentials';
import { searchDatabase } from '../support/search-database';
import { NEXT_MONDAY, type TestServer } from '../support/test-server';

async function registerDevice(account: Account, pushToken = `ExponentPushToken[${randomUUID()}]`) {
  await account.call(notificationsApi.registerPushToken, { pushToken });
  return pushToken;
}

async function readPushes(server: TestServer, pushToken: string) {
  await server.drainJobs();
  return server.standIns.expoPush.pushes.filter(({ to }) => to === pushToken);
}

test('the owner and each delegate get a bell item with its shift and branch', async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  const delegate = await server.createDelegate(office);

  await applyToShift(provider, shiftId);

  const expected = [{ title: 'Hana Sample applied', shiftId, branchName: 'Maple Branch', isRead: false }];
  expect(await listBellItems(office, 'applicationReceived')).toMatchObject(expected);
  expect(await listBellItems(delegate, 'applicationReceived')).toMatchObject(expected);
});

test('marking one item as read leaves the others unread', async ({ office, provider }) => {
  await applyToShift(provider, await postShift(office, NEXT_MONDAY));
  await applyToShift(provider, await postShift(office, NEXT_MONDAY));
  const [{ notificationId }] = await listBellItems(office, 'applicationReceived');

  await office.call(notificationsApi.markNotificationsRead, { notificationId });

  expect(await office.call(notificationsApi.countUnread, {})).toMatchObject({ notificationCount: 1 });
});

test("marking all items as read leaves a colleague's unread", async ({ server, office, provider, shiftId }) => {
  const delegate = await server.createDelegate(office);
  await applyToShift(provider, shiftId);

  await office.call(notificationsApi.markNotificationsRead, {});

  expect(await office.call(notificationsApi.countUnread, {})).toMatchObject({ notificationCount: 0 });
  expect(await delegate.call(notificationsApi.countUnread, {})).toMatchObject({ notificationCount: 1 });
});

test("a push carries its bell item's target to each of the user's devices", async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  const pushTokens = [await registerDevice(office), await registerDevice(await signIn(server, office.email))];

  await applyToShift(provider, shiftId);

  const [{ notificationId, type, title, body }] = await listBellItems(office, 'applicationReceived');
  for (const pushToken of pushTokens)
    expect(await readPushes(server, pushToken)).toMatchObject([
      { title, body, data: { shiftId, type, notificationId } },
    ]);
});

test("a push leaves out the message's text", async ({ server, office, provider }) => {
  const { conversationId } = await openConversation(office, provider);
  const pushToken = await registerDevice(provider);

  await office.call(messagingApi.sendMessage, { conversationId, body: 'The key is under the mat' });

  const pushedText = JSON.stringify(await readPushes(server, pushToken));
  expect(pushedText).toContain('New message from Lakeview Dental');
  expect(pushedText).not.toContain('under the mat');
});

test('a device that signed out gets no push', async ({ server, office, provider, shiftId }) => {
  const device = await signIn(server, office.email);
  const pushToken = await registerDevice(device);
  await device.call(authApi.signOut, {});

  await applyToShift(provider, shiftId);

  expect(await readPushes(server, pushToken)).toEqual([]);
});

test("after an offline sign-out, the device's next user gets no push of the first", async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  const pushToken = await registerDevice(office);
  await registerDevice(await server.createAccount('provider'), pushToken);

  await applyToShift(provider, shiftId);

  expect(await readPushes(server, pushToken)).toEqual([]);
});

test('a removed delegate gets no push', async ({ server, office, provider, shiftId }) => {
  const delegate = await server.createDelegate(office);
  const pushToken = await registerDevice(delegate);
  await office.call(delegatesApi.removeDelegate, { delegateId: delegate.id });

  await applyToShift(provider, shiftId);

  expect(await readPushes(server, pushToken)).toEqual([]);
});

test('a lost push still has its bell item', async ({ server, office, provider, shiftId, onTestFinished }) => {
  const pushToken = await registerDevice(office);
  server.standIns.expoPush.isDown = true;
  onTestFinished(() => {
    server.standIns.expoPush.isDown = false;
  });

  await applyToShift(provider, shiftId);

  expect(await readPushes(server, pushToken)).toEqual([]);
  expect(await listBellItems(office, 'applicationReceived')).toHaveLength(1);
});

test('DeviceNotRegistered in a ticket retires the token', async ({ server, office, provider, shiftId }) => {
  const pushToken = await registerDevice(office);
  server.standIns.expoPush.unregisteredTokens.add(pushToken);

  await applyToShift(provider, shiftId);

  await server.drainJobs();
  expect(await searchDatabase(server, [pushToken])).toEqual([]);
});

test('DeviceNotRegistered in a receipt retires the token after 15 minutes', async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  const pushToken = await registerDevice(office);
  await applyToShift(provider, shiftId);
  await server.drainJobs();
  server.standIns.expoPush.unregisteredTokens.add(pushToken);

  server.clock.advanceBy(15 * MINUTE_MS - 1);
  await server.runSweeps();
  expect(await searchDatabase(server, [pushToken])).not.toEqual([]);

  server.clock.advanceBy(1);
  await server.runSweeps();
  expect(await searchDatabase(server, [pushToken])).toEqual([]);
});
