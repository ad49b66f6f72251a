import { authApi } from '@dental-shifts/domain/auth/api';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { getUserChannel } from '@dental-shifts/domain/channels';
import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import { DAY_MS } from '@dental-shifts/domain/duration';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { supportApi } from '@dental-shifts/domain/support/api';
import { expect } from 'vitest';
import { AUSTIN_ADDRESS, SAMPLE_PASSWORD, type OfficeAccount } from '../../dev/fixtures/accounts';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { getOfficeShift, setAustinTime } from '../support/booking-steps';
import { openConversation } from '../support/conversations';
import { createUniqueEmail, signIn } from '../support/credentials';
import { connectSocket } from '../support/socket-client';
import { TODAY, type TestServer } from '../support/test-server';

async function sendInvite(server: TestServer, office: OfficeAccount, email = createUniqueEmail()) {
  const { inviteId } = await office.call(delegatesApi.inviteDelegate, { email });
  const mails = await server.readMails(email);
  const [, inviteToken] = /\/invite\/(\S+)/.exec(mails.at(-1)!.text)!;
  return { inviteId, inviteToken, email };
}

function acceptInvite(server: TestServer, { inviteToken }: { inviteToken: string }) {
  return server.anonymous.call(delegatesApi.acceptInvite, { inviteToken, password: SAMPLE_PASSWORD });
}

test('an invite link creates a delegate with no code', async ({ server, office }) => {
  const invite = await sendInvite(server, office);

  const { user } = await acceptInvite(server, invite);

  expect(user).toMatchObject({ kind: 'delegate', email: invite.email, onboardingStep: null });
  expect(await office.call(delegatesApi.listDelegates, {})).toEqual({
    delegates: [{ id: user.id, email: invite.email }],
    invites: [],
  });
});

test("an accepted invite tells the owner's device to refresh", async ({ server, office }) => {
  const invite = await sendInvite(server, office);
  const socket = await connectSocket(server.url, office.token);
  await socket.subscribeToChannel(getUserChannel(office.id));

  await acceptInvite(server, invite);

  expect(await socket.waitForFrame('refresh')).toEqual({ type: 'refresh' });
});

test("opening an invite shows the office's address without spending it", async ({ server, office }) => {
  const { inviteToken, email } = await sendInvite(server, office);

  const details = await server.anonymous.call(delegatesApi.getInvite, { inviteToken });

  expect(details).toEqual({ email, officeName: 'Lakeview Dental', address: AUSTIN_ADDRESS });
  expect(await acceptInvite(server, { inviteToken })).toHaveProperty('token');
});

test("the owner's address cannot be invited in another spelling", async ({ server }) => {
  const office = await server.createOffice({ email: 'owner@example.com' });

  await expect(office.call(delegatesApi.inviteDelegate, { email: ' Owner@Example.COM ' })).rejects.toMatchObject({
    fieldErrors: { email: "That's the office's primary email. Invite a different address." },
  });
});

test('only the mail reveals that an invited address has an account', async ({ server, office }) => {
  const { email } = await server.createAccount('provider');

  await office.call(delegatesApi.inviteDelegate, { email });

  const [mail] = await server.readMails(email);
  expect(mail.text).toContain('already has an account');
  expect(mail.text).not.toContain('/invite/');
  expect(await office.call(delegatesApi.listDelegates, {})).toMatchObject({ invites: [{ email, isExpired: false }] });
});

test('one of two simultaneous acceptances succeeds', async ({ server, office }) => {
  const invite = await sendInvite(server, office);

  const results = await Promise.allSettled([acceptInvite(server, invite), acceptInvite(server, invite)]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'expired' } }]);
});

test('an invite works until just before 7 days', async ({ server, office }) => {
  const invite = await sendInvite(server, office);
  server.clock.advanceBy(7 * DAY_MS - 1);

  expect(await acceptInvite(server, invite)).toHaveProperty('token');
});

test('an invite expires at 7 days', async ({ server, office }) => {
  const invite = await sendInvite(server, office);
  server.clock.advanceBy(7 * DAY_MS);

  await expect(acceptInvite(server, invite)).rejects.toMatchObject({ code: 'expired' });
  expect(await office.call(delegatesApi.listDelegates, {})).toMatchObject({ invites: [{ isExpired: true }] });
});

test('a revoked invite cannot be accepted', async ({ server, office }) => {
  const invite = await sendInvite(server, office);

  await office.call(delegatesApi.revokeInvite, { inviteId: invite.inviteId });

  await expect(acceptInvite(server, invite)).rejects.toMatchObject({ code: 'expired' });
});

test('inviting an address again replaces its link', async ({ server, office }) => {
  const firstInvite = await sendInvite(server, office);

  const secondInvite = await sendInvite(server, office, firstInvite.email);

  await expect(acceptInvite(server, firstInvite)).rejects.toMatchObject({ code: 'expired' });
  expect(await acceptInvite(server, secondInvite)).toHaveProperty('token');
});

test('a removed delegate is signed out and cannot sign in', async ({ server, office }) => {
  const delegate = await server.createDelegate(office);

  await office.call(delegatesApi.removeDelegate, { delegateId: delegate.id });

  await expect(delegate.call(authApi.getCurrentUser, {})).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(signIn(server, delegate.email)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("a removed delegate's shifts and messages stay with the office", async ({ server, office, provider }) => {
  const delegate = await server.createDelegate(office);
  const { shiftId, conversationId } = await openConversation(delegate, provider);
  await delegate.call(messagingApi.sendMessage, { conversationId, body: 'Park in the back' });

  await office.call(delegatesApi.removeDelegate, { delegateId: delegate.id });

  expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'open' });
  expect(await office.call(messagingApi.listMessages, { conversationId })).toMatchObject({
    items: [{ body: 'Park in the back' }],
  });
});

test("a removed delegate's open dispute passes to the owner", async ({ server, office, provider }) => {
  const delegate = await server.createDelegate(office);
  const bookingId = await bookShift(office, provider, await postShift(office, TODAY));
  setAustinTime(server, TODAY, '09:00');
  const { ticketId } = await delegate.call(bookingsApi.reportProblem, { bookingId, body: 'Nobody came' });

  await office.call(delegatesApi.removeDelegate, { delegateId: delegate.id });

  expect(await office.call(supportApi.getTicket, { ticketId })).toMatchObject({ messages: [{ body: 'Nobody came' }] });
});

test("a removed delegate's own ticket is deleted", async ({ server, office }) => {
  const delegate = await server.createDelegate(office);
  const { ticketId } = await delegate.call(supportApi.createTicket, { subject: 'Private', body: 'A question' });

  await office.call(delegatesApi.removeDelegate, { delegateId: delegate.id });

  await expect(server.staff.call(supportApi.getTicket, { ticketId })).rejects.toMatchObject({ code: 'notFound' });
});

test("a removed delegate's report stays open for staff", async ({ server, office, provider }) => {
  const delegate = await server.createDelegate(office);
  await delegate.call(moderationApi.reportCounterpart, { counterpartId: provider.id, body: 'Unsafe conduct' });

  await office.call(delegatesApi.removeDelegate, { delegateId: delegate.id });

  const { items } = await server.staff.call(moderationApi.listOpenReports, {});
  expect(items).toMatchObject([{ reportedUserId: provider.id, body: 'Unsafe conduct' }]);
});

test('a removed delegate can be invited again', async ({ server, office }) => {
  const { user } = await acceptInvite(server, await sendInvite(server, office));
  await office.call(delegatesApi.removeDelegate, { delegateId: user.id });

  const invite = await sendInvite(server, office, user.email);

  expect(await acceptInvite(server, invite)).toHaveProperty('token');
});
