/** One marketplace in which every endpoint has a valid request. Its rows belong to `provider` and `owner`. */
import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { authApi } from '@dental-shifts/domain/auth/api';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { callsApi } from '@dental-shifts/domain/calls/api';
import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { rewardsApi } from '@dental-shifts/domain/rewards/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { supportApi } from '@dental-shifts/domain/support/api';
import { createApiClient } from '@dental-shifts/server/api-client';
import { runTransaction } from '@dental-shifts/server/core/transact';
import { grantRewardIfDue } from '@dental-shifts/server/features/rewards/grant-reward';
import {
  AUSTIN_ADDRESS,
  SAMPLE_PASSWORD,
  submitLicense,
  uploadSampleImage,
  type Account,
  type OfficeAccount,
} from '../../../dev/fixtures/accounts';
import { applyToShift, bookShift, getConversationId, postSeries, postShift } from '../../../dev/fixtures/shifts';
import { createGuest, readTextedCode } from '../../support/credentials';
import { getConsentResult } from '../../support/google-consent';
import { TODAY, TOMORROW, readLatestCode, type TestServer } from '../../support/test-server';

/** Distinctive values, so that a test can search any response for them. */
export const PRIVATE_VALUES = {
  providerEmail: 'private-provider@example.com',
  ownerEmail: 'private-owner@example.com',
  homeStreet: '77 Private Ln',
  licenseNumber: 'PRIVATE-4711',
  messageBody: 'A private message',
  ticketSubject: 'A private subject',
  documentName: 'private-document',
};

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
export type Caller = keyof Scenario['tokens'];

async function createBookings(server: TestServer, owner: OfficeAccount, provider: Account) {
  const postAndBook = async (date: string, fields = {}) =>
    bookShift(owner, provider, await postShift(owner, date, fields));
  const bookedShiftId = await postShift(owner, '2027-03-04');
  const bookings = {
    completedId: await postAndBook(TODAY),
    disputedId: await postAndBook(TOMORROW, { endTime: '12:00' }),
    startedId: await postAndBook(TOMORROW, { arrivalTime: '13:00', startTime: '13:00' }),
    cancelledId: await postAndBook('2027-03-03'),
    futureId: await bookShift(owner, provider, bookedShiftId),
  };
  server.clock.setTime(`${TOMORROW}T13:30:00-06:00`);
  await owner.call(bookingsApi.reportProblem, { bookingId: bookings.disputedId, body: 'Left early' });
  await provider.call(bookingsApi.cancelBooking, { bookingId: bookings.cancelledId, acceptedPenaltyPoints: 100 });
  const { items: penalties } = await provider.call(bookingsApi.listReliabilityChanges, {});
  await server.runSweeps();
  return { bookings, bookedShiftId, penaltyId: penalties[0]!.id };
}

async function createOpenShifts(owner: OfficeAccount, provider: Account) {
  const shiftIds = await postSeries(owner, ['2027-03-08', '2027-03-09', '2027-03-10']);
  const [openShiftId, pingedShiftId, appliedShiftId] = shiftIds as [string, string, string];
  await owner.call(pingsApi.sendPings, { shiftId: pingedShiftId, providerIds: [provider.id] });
  const application = await applyToShift(provider, appliedShiftId);
  const conversationId = await getConversationId(provider, appliedShiftId);
  await provider.call(messagingApi.sendMessage, { conversationId, body: PRIVATE_VALUES.messageBody });
  const { seriesId, version } = await owner.call(shiftsApi.getOfficeShift, { shiftId: openShiftId });
  return {
    openShift: { shiftId: openShiftId, shiftVersion: version },
    pingedShiftId,
    application,
    conversationId,
    seriesId: seriesId!,
  };
}

async function createRewards(server: TestServer, provider: Account) {
  await runTransaction(server.context, { now: server.clock.now() }, async (tx) => {
    for (const milestone of [10, 20]) await grantRewardIfDue(tx, provider.id, milestone);
  });
  const { rewards } = await provider.call(rewardsApi.getRewards, {});
  await provider.call(rewardsApi.redeemReward, { rewardId: rewards[1]!.id, brand: 'Target' });
  return { earnedRewardId: rewards[0]!.id, requestedRewardId: rewards[1]!.id };
}

async function createFiles(server: TestServer, provider: Account, guestToken: string) {
  const files = {
    document: await uploadSampleImage(provider, `${PRIVATE_VALUES.documentName}.png`),
    screenshot: await uploadSampleImage(provider),
    staffReplyImage: await uploadSampleImage(server.staff),
    unattached: await uploadSampleImage(provider),
    guestUpload: await uploadSampleImage(createApiClient(server.url, guestToken)),
  };
  await provider.call(licensesApi.addDocuments, { kind: 'cpr', expiresOn: null, uploadIds: [files.document] });
  const ticket = { subject: PRIVATE_VALUES.ticketSubject, body: 'Help', uploadIds: [files.screenshot] };
  const { ticketId } = await provider.call(supportApi.createTicket, ticket);
  await server.staff.call(supportApi.replyToTicket, { ticketId, body: 'Try this', uploadIds: [files.staffReplyImage] });
  const { licenses, documents } = await provider.call(licensesApi.listCredentials, {});
  return { files: { ...files, license: licenses[0]!.files[0]!.id }, ticketId, documentId: documents[0]!.id };
}

async function createChallenges(server: TestServer, provider: Account) {
  const [email, mobileNumber, password] = ['new@example.com', '+15125550142', SAMPLE_PASSWORD];
  const signUp = await server.anonymous.call(authApi.signUp, { kind: 'provider', email, password });
  await server.drainJobs();
  const reset = await server.anonymous.call(authApi.requestPasswordReset, { email: provider.email });
  const phone = await provider.call(accountsApi.startPhoneVerification, { phone: mobileNumber, password });
  await server.drainJobs();
  // Past the delay before a resend.
  server.clock.advanceBy(2 * MINUTE_MS);
  return {
    signUp: { ...signUp, code: await readLatestCode(server, email) },
    reset: { ...reset, code: await readLatestCode(server, provider.email) },
    phone: { ...phone, code: await readTextedCode(server, mobileNumber) },
  };
}

async function createInvite(server: TestServer, owner: OfficeAccount) {
  const { inviteId } = await owner.call(delegatesApi.inviteDelegate, { email: 'invited@example.com' });
  const [mail] = await server.readMails('invited@example.com');
  return { inviteId, inviteToken: /[\w-]{43}/.exec(mail!.text)![0] };
}

async function createCallerTokens(server: TestServer, owner: OfficeAccount, provider: Account, delegate: Account) {
  const removedDelegate = await server.createDelegate(owner);
  await owner.call(delegatesApi.removeDelegate, { delegateId: removedDelegate.id });
  return {
    signedOut: undefined,
    guest: createGuest(server).guestToken,
    provider: provider.token,
    otherProvider: (await server.createProvider()).token,
    owner: owner.token,
    delegate: delegate.token,
    removedDelegate: removedDelegate.token,
    otherOffice: (await server.createOffice()).token,
    staff: server.staff.token,
  };
}

export async function createScenario(server: TestServer) {
  const owner = await server.createOffice({ email: PRIVATE_VALUES.ownerEmail });
  await owner.call(officesApi.addBranch, { name: 'Second Branch', address: AUSTIN_ADDRESS });
  const delegate = await server.createDelegate(owner);
  const provider = await server.createProvider({
    email: PRIVATE_VALUES.providerEmail,
    address: { ...AUSTIN_ADDRESS, street: PRIVATE_VALUES.homeStreet },
    license: { licenseNumber: PRIVATE_VALUES.licenseNumber },
  });
  const suspended = await server.createProvider();
  await server.staff.call(accountsApi.suspendUser, { userId: suspended.id });
  const tokens = { ...(await createCallerTokens(server, owner, provider, delegate)), suspended: suspended.token };

  return {
    tokens,
    providerId: provider.id,
    ownerId: owner.id,
    officeId: owner.officeId,
    branchId: owner.branchId,
    delegateId: delegate.id,
    suspendedUserId: suspended.id,
    verifiedLicenseId: provider.licenseId,
    pendingLicenseId: await submitLicense(provider, { state: 'OK' }),
    ...(await createBookings(server, owner, provider)),
    ...(await createOpenShifts(owner, provider)),
    ...(await createRewards(server, provider)),
    ...(await createFiles(server, provider, tokens.guest)),
    ...(await createInvite(server, owner)),
    ...(await provider.call(moderationApi.reportCounterpart, { counterpartId: owner.officeId, body: 'Rude' })),
    challenges: await createChallenges(server, provider),
    calendarConsent: (await getConsentResult(provider)).grant,
    freeCallSlot: (await provider.call(callsApi.getCallSchedule, {})).freeSlots[0]!,
  };
}
