import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { browseApi } from '@dental-shifts/domain/browse/api';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { expect } from 'vitest';
import { applyToShift, bookShift, getConversationId, postShift } from '../../dev/fixtures/shifts';
import { SUPPORT_EMAIL } from '../../dev/stand-ins/start-stand-ins';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { getOfficeShift, getProviderShift } from '../support/booking-steps';
import { openConversation } from '../support/conversations';
import { NEXT_MONDAY, TODAY } from '../support/test-server';

const NOT_FOUND = { code: 'notFound' };

test('a blocked pair no longer see each other', async ({ office, provider, shiftId }) => {
  await provider.call(moderationApi.blockCounterpart, { counterpartId: office.officeId });

  await expect(getProviderShift(provider, shiftId)).rejects.toMatchObject(NOT_FOUND);
  await expect(
    office.call(browseApi.getProvider, { branchId: office.branchId, providerId: provider.id }),
  ).rejects.toMatchObject(NOT_FOUND);
});

test('a blocked office can neither ping nor alert the provider', async ({ server, office, provider }) => {
  await provider.call(moderationApi.blockCounterpart, { counterpartId: office.officeId });

  const shiftId = await postShift(office, TODAY);
  await office.call(pingsApi.sendPings, { shiftId, providerIds: [provider.id] });

  await server.drainJobs();
  expect(await listBellItems(provider, 'shiftPosted')).toEqual([]);
  expect(await listBellItems(provider, 'pingReceived')).toEqual([]);
});

test('a blocked pair cannot message each other', async ({ office, provider }) => {
  const { conversationId } = await openConversation(office, provider);

  await office.call(moderationApi.blockCounterpart, { counterpartId: provider.id });

  for (const account of [office, provider])
    await expect(account.call(messagingApi.sendMessage, { conversationId, body: 'Hi' })).rejects.toMatchObject(
      NOT_FOUND,
    );
});

test('a block hides the conversation and its unread mark', async ({ office, provider }) => {
  const { conversationId } = await openConversation(office, provider);
  await office.call(messagingApi.sendMessage, { conversationId, body: 'Hi' });

  await provider.call(moderationApi.blockCounterpart, { counterpartId: office.officeId });

  expect(await provider.call(messagingApi.listConversations, {})).toMatchObject({ items: [] });
  expect(await provider.call(notificationsApi.countUnread, {})).toMatchObject({ conversationCount: 0 });
});

test("a block removes the provider from the office's applicants", async ({ office, provider, shiftId }) => {
  await applyToShift(provider, shiftId);

  await office.call(moderationApi.blockCounterpart, { counterpartId: provider.id });

  expect(await office.call(applicationsApi.listApplicants, { shiftId })).toMatchObject({ items: [] });
  expect(await getOfficeShift(office, shiftId)).toMatchObject({ applicantCount: 0 });
});

test('an application made before a block causes no alert after it', async ({ server, office, provider, shiftId }) => {
  await applyToShift(provider, shiftId);
  await provider.call(moderationApi.blockCounterpart, { counterpartId: office.officeId });

  await bookShift(office, await server.createProvider(), shiftId);

  const { items } = await provider.call(notificationsApi.listNotifications, {});
  expect(items.filter((item) => item.shiftId === shiftId)).toEqual([]);
});

test("a block leaves the provider's applications to other offices", async ({ server, office, provider }) => {
  const otherOffice = await server.createOffice();
  const { shiftId } = await applyToShift(provider, await postShift(otherOffice, NEXT_MONDAY));

  await office.call(moderationApi.blockCounterpart, { counterpartId: provider.id });

  expect(await getOfficeShift(otherOffice, shiftId)).toMatchObject({ applicantCount: 1 });
});

test('a blocked pair keep the booking that they have, and its conversation', async ({ office, provider, shiftId }) => {
  const bookingId = await bookShift(office, provider, shiftId);

  await office.call(moderationApi.blockCounterpart, { counterpartId: provider.id });

  const conversationId = await getConversationId(provider, shiftId);
  expect(await getProviderShift(provider, shiftId)).toMatchObject({ bookingId });
  expect(await provider.call(messagingApi.sendMessage, { conversationId, body: 'Hi' })).toHaveProperty('messageId');
});

test('lifting a block restores the conversation', async ({ office, provider }) => {
  const { conversationId } = await openConversation(office, provider);
  await provider.call(moderationApi.blockCounterpart, { counterpartId: office.officeId });

  await provider.call(moderationApi.unblockCounterpart, { counterpartId: office.officeId });

  expect(await office.call(messagingApi.getConversation, { conversationId })).toMatchObject({ id: conversationId });
});

test("one side can neither see nor lift the other's block", async ({ office, provider }) => {
  await provider.call(moderationApi.blockCounterpart, { counterpartId: office.officeId });

  await office.call(moderationApi.unblockCounterpart, { counterpartId: provider.id });

  expect(await office.call(moderationApi.listBlocks, {})).toEqual([]);
  expect(await provider.call(moderationApi.listBlocks, {})).toEqual([
    { counterpartId: office.officeId, name: 'Lakeview Dental' },
  ]);
});

test("staff hear of a report about an office, which points at the office's owner", async ({
  server,
  office,
  provider,
}) => {
  const { reportId } = await provider.call(moderationApi.reportCounterpart, {
    counterpartId: office.officeId,
    body: 'Unpaid',
  });

  const { items } = await server.staff.call(moderationApi.listOpenReports, {});

  expect(items).toContainEqual(
    expect.objectContaining({
      id: reportId,
      reporterEmail: provider.email,
      reportedUserId: office.id,
      reportedEmail: office.email,
      body: 'Unpaid',
    }),
  );
  expect((await server.readMails(SUPPORT_EMAIL)).filter(({ text }) => text.includes(reportId))).toHaveLength(1);
});

test('a closed report leaves the list', async ({ server, office, provider }) => {
  const { reportId } = await office.call(moderationApi.reportCounterpart, { counterpartId: provider.id, body: 'Rude' });

  await server.staff.call(moderationApi.closeReport, { reportId });

  const { items } = await server.staff.call(moderationApi.listOpenReports, {});
  expect(items.map(({ id }) => id)).not.toContain(reportId);
});
