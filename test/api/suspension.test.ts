import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { authApi } from '@dental-shifts/domain/auth/api';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { browseApi } from '@dental-shifts/domain/browse/api';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { supportApi } from '@dental-shifts/domain/support/api';
import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import { expect } from 'vitest';
import { SAMPLE_PASSWORD, uploadSampleImage } from '../../dev/fixtures/accounts';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { getOfficeShift, getProviderShift, setAustinTime } from '../support/booking-steps';
import { openConversation } from '../support/conversations';
import { signIn } from '../support/credentials';
import { NEXT_MONDAY, type TestServer, TODAY } from '../support/test-server';

async function createSuspendedStaff(server: TestServer) {
  const staff = await server.createAccount('staff');
  await server.staff.call(accountsApi.suspendUser, { userId: staff.id });
  return staff;
}

test('a suspended user is told by email and after signing in', async ({ server, provider }) => {
  await server.staff.call(accountsApi.suspendUser, { userId: provider.id });

  const device = await signIn(server, provider.email);
  expect(await device.call(authApi.getCurrentUser, {})).toMatchObject({ isSuspended: true });
  expect(await server.readMails(provider.email)).toContainEqual(
    expect.objectContaining({ subject: 'Your Dental Shifts account is suspended' }),
  );
});

test('a suspended user keeps only Support and account deletion', async ({ server, provider }) => {
  await server.staff.call(accountsApi.suspendUser, { userId: provider.id });

  expect(await provider.send(marketplaceApi.searchShifts, {})).toHaveProperty('status', 403);
  expect(await provider.send(supportApi.createTicket, { subject: 'Appeal', body: 'Why?' })).toHaveProperty(
    'status',
    200,
  );
  expect(await provider.send(accountsApi.deleteAccount, { password: SAMPLE_PASSWORD })).toHaveProperty('status', 204);
});

test('suspending a provider reopens their future bookings with notice', async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  await bookShift(office, provider, shiftId);

  await server.staff.call(accountsApi.suspendUser, { userId: provider.id });

  expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'open' });
  expect(await listBellItems(office, 'bookingCancelled')).toMatchObject([{ shiftId }]);
});

test('offices can neither find nor message a suspended provider', async ({ server, office, provider }) => {
  const { conversationId } = await openConversation(office, provider);

  await server.staff.call(accountsApi.suspendUser, { userId: provider.id });

  expect(
    await office.send(browseApi.getProvider, { branchId: office.branchId, providerId: provider.id }),
  ).toHaveProperty('status', 404);
  await expect(office.call(messagingApi.sendMessage, { conversationId, body: 'Hi' })).rejects.toThrow('no longer');
});

test("suspending an owner cancels the office's shifts with notice", async ({ server, office, provider, shiftId }) => {
  await bookShift(office, provider, shiftId);

  await server.staff.call(accountsApi.suspendUser, { userId: office.id });

  expect(await getProviderShift(provider, shiftId)).toMatchObject({ status: 'cancelled' });
  expect(await listBellItems(provider, 'bookingCancelled')).toMatchObject([{ shiftId }]);
});

test("a suspended owner's delegate can neither post nor message", async ({ server, office, provider }) => {
  const delegate = await server.createDelegate(office);
  const { conversationId } = await openConversation(office, provider);

  await server.staff.call(accountsApi.suspendUser, { userId: office.id });

  await expect(postShift(delegate, NEXT_MONDAY)).rejects.toThrow('no longer');
  await expect(delegate.call(messagingApi.sendMessage, { conversationId, body: 'Hi' })).rejects.toThrow('no longer');
});

test("suspending a delegate leaves the office's shifts open", async ({ server, office }) => {
  const delegate = await server.createDelegate(office);
  const shiftId = await postShift(delegate, NEXT_MONDAY);

  await server.staff.call(accountsApi.suspendUser, { userId: delegate.id });

  expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'open' });
});

test("a suspended delegate gets no mail about the office's bookings", async ({ server, office, provider, shiftId }) => {
  const delegate = await server.createDelegate(office);
  await server.staff.call(accountsApi.suspendUser, { userId: delegate.id });

  await bookShift(office, provider, shiftId);

  expect(await server.readMails(delegate.email)).toMatchObject([
    { subject: 'Your Dental Shifts account is suspended' },
  ]);
});

test("suspended staff can neither read nor answer a user's ticket", async ({ server, provider }) => {
  const { ticketId } = await provider.call(supportApi.createTicket, { subject: 'Private', body: 'A question' });

  const staff = await createSuspendedStaff(server);

  expect(await staff.send(supportApi.getTicket, { ticketId })).toHaveProperty('status', 404);
  expect(await staff.send(supportApi.replyToTicket, { ticketId, body: 'Hi' })).toHaveProperty('status', 404);
});

test("suspended staff cannot download a user's file", async ({ server, provider }) => {
  const uploadId = await uploadSampleImage(provider);

  const staff = await createSuspendedStaff(server);

  expect(await staff.send(uploadsApi.downloadFile, { uploadId })).toHaveProperty('status', 404);
});

test('suspended staff reply to their own ticket as a requester', async ({ server }) => {
  const staff = await createSuspendedStaff(server);
  const { ticketId } = await staff.call(supportApi.createTicket, { subject: 'Appeal', body: 'Why?' });

  await staff.call(supportApi.replyToTicket, { ticketId, body: 'Any news?' });

  const { messages } = await staff.call(supportApi.getTicket, { ticketId });
  expect(messages).toMatchObject([{ isFromStaff: false }, { isFromStaff: false }]);
});

test('a reinstated owner can post again', async ({ server, office }) => {
  await server.staff.call(accountsApi.suspendUser, { userId: office.id });

  await server.staff.call(accountsApi.reinstateUser, { userId: office.id });

  const shiftId = await postShift(office, NEXT_MONDAY);
  expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'open' });
});

test('staff cannot suspend themselves', async ({ server }) => {
  const staff = await server.createAccount('staff');

  await expect(staff.call(accountsApi.suspendUser, { userId: staff.id })).rejects.toMatchObject({ code: 'conflict' });
});

test('a suspension is recorded as a staff action', async ({ server, office }) => {
  server.clock.advanceBy(MINUTE_MS);

  await server.staff.call(accountsApi.suspendUser, { userId: office.id });

  const { items } = await server.staff.call(accountsApi.listStaffActions, {});
  expect(items[0]).toMatchObject({ staffEmail: server.staff.email, path: `/api/staff/users/${office.id}/suspend` });
});

test('a reinstated owner finds the bell item of a problem reported during the suspension', async ({
  server,
  office,
  provider,
}) => {
  const bookingId = await bookShift(office, provider, await postShift(office, TODAY));
  setAustinTime(server, TODAY, '09:00');
  await server.staff.call(accountsApi.suspendUser, { userId: office.id });

  await provider.call(bookingsApi.reportProblem, { bookingId, body: 'The office was locked.' });
  await server.staff.call(accountsApi.reinstateUser, { userId: office.id });

  expect(await listBellItems(office, 'problemReported')).toHaveLength(1);
});
