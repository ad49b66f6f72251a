import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import { expect } from 'vitest';
import { applyToShift, bookShift, getConversationId, postSeries } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { getProviderShift } from '../support/booking-steps';
import { openConversation } from '../support/conversations';
import { searchDatabase } from '../support/search-database';
import { NEXT_MONDAY, TOMORROW } from '../support/test-server';

test('a conversation exists only after an application', async ({ office, provider, shiftId }) => {
  expect(await getProviderShift(provider, shiftId)).toMatchObject({ conversationId: null });

  await applyToShift(provider, shiftId);

  expect(await office.call(messagingApi.listConversations, {})).toMatchObject({
    items: [{ shift: { id: shiftId }, providerName: 'Hana Sample', isBooked: false, lastMessageBody: null }],
  });
});

test('a filled shift lists only its booked conversation and those with a message', async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  const [silentApplicant, writingApplicant] = [await server.createProvider(), await server.createProvider()];
  await applyToShift(silentApplicant, shiftId);
  await applyToShift(writingApplicant, shiftId);
  const conversationId = await getConversationId(writingApplicant, shiftId);
  await writingApplicant.call(messagingApi.sendMessage, { conversationId, body: 'Is there parking?' });

  await bookShift(office, provider, shiftId);

  const { items } = await office.call(messagingApi.listConversations, {});
  expect(new Set(items.map(({ providerId }) => providerId))).toEqual(new Set([provider.id, writingApplicant.id]));
});

test('both sides see a phone number masked', async ({ office, provider }) => {
  const { conversationId } = await openConversation(office, provider);

  await provider.call(messagingApi.sendMessage, { conversationId, body: 'call 555 123 4567' });

  const expected = { items: [{ senderSide: 'provider', body: 'call ••••••••••', isMasked: true }] };
  expect(await office.call(messagingApi.listMessages, { conversationId })).toMatchObject(expected);
  expect(await provider.call(messagingApi.listMessages, { conversationId })).toMatchObject(expected);
});

test('masked contact details are stored nowhere', async ({ server, office, provider }) => {
  const { conversationId } = await openConversation(office, provider);

  await provider.call(messagingApi.sendMessage, { conversationId, body: '512 555 0177 or zelphine@example.org' });

  expect(await searchDatabase(server, ['512 555 0177', 'zelphine'])).toEqual([]);
});

test('a retried send does not double the message', async ({ office, provider }) => {
  const { conversationId } = await openConversation(office, provider);
  const options = { requestId: randomUUID() };

  await provider.call(messagingApi.sendMessage, { conversationId, body: 'On my way' }, options);
  await provider.call(messagingApi.sendMessage, { conversationId, body: 'On my way' }, options);

  expect(await office.call(messagingApi.listMessages, { conversationId })).toMatchObject({
    items: [{ body: 'On my way', isMasked: false }],
  });
});

test('messages sent in the same millisecond page newest first', async ({ office, provider }) => {
  const { conversationId } = await openConversation(office, provider);
  const bodies = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => `Message ${index}`);
  for (const body of bodies) await provider.call(messagingApi.sendMessage, { conversationId, body });

  const firstPage = await office.call(messagingApi.listMessages, { conversationId });
  const secondPage = await office.call(messagingApi.listMessages, { conversationId, cursor: firstPage.nextCursor! });

  expect([...firstPage.items, ...secondPage.items].map(({ body }) => body)).toEqual(bodies.toReversed());
  expect(secondPage.nextCursor).toBeNull();
});

test('a message moves its conversation to the top, marked unread', async ({ server, office, provider }) => {
  const { conversationId } = await openConversation(office, provider);
  server.clock.advanceBy(MINUTE_MS);
  await openConversation(office, provider);
  server.clock.advanceBy(MINUTE_MS);

  await office.call(messagingApi.sendMessage, { conversationId, body: 'Hello' });

  expect(await provider.call(messagingApi.listConversations, {})).toMatchObject({
    items: [{ id: conversationId, isUnread: true, lastMessageBody: 'Hello' }, { isUnread: false }],
  });
});

test('the owner and each delegate have their own unread mark', async ({ server, office, provider }) => {
  const delegate = await server.createDelegate(office);
  const { conversationId } = await openConversation(office, provider);
  await provider.call(messagingApi.sendMessage, { conversationId, body: 'Hello' });

  await office.call(messagingApi.markConversationRead, { conversationId });

  expect(await office.call(notificationsApi.countUnread, {})).toMatchObject({ conversationCount: 0 });
  expect(await delegate.call(notificationsApi.countUnread, {})).toMatchObject({ conversationCount: 1 });
});

test('a run of messages leaves one bell item', async ({ office, provider }) => {
  const { conversationId } = await openConversation(office, provider);

  for (const body of ['Hello', 'Are you there?']) await office.call(messagingApi.sendMessage, { conversationId, body });

  expect(await listBellItems(provider, 'messageReceived')).toMatchObject([
    { title: 'New message from Lakeview Dental', conversationId },
  ]);
});

test('reading a conversation marks its bell item as read', async ({ office, provider }) => {
  const { conversationId } = await openConversation(office, provider);
  await office.call(messagingApi.sendMessage, { conversationId, body: 'Hello' });

  await provider.call(messagingApi.markConversationRead, { conversationId });

  expect(await listBellItems(provider, 'messageReceived')).toMatchObject([{ isRead: true }]);
});

test("a series' later date is listed only once it has a message", async ({ office, provider }) => {
  const shiftIds = await postSeries(office, [TOMORROW, NEXT_MONDAY]);
  for (const shiftId of shiftIds) await applyToShift(provider, shiftId);
  expect((await office.call(messagingApi.listConversations, {})).items).toHaveLength(1);

  const conversationId = await getConversationId(provider, shiftIds[1]);
  await provider.call(messagingApi.sendMessage, { conversationId, body: 'About Monday' });

  expect((await office.call(messagingApi.listConversations, {})).items).toHaveLength(2);
});
