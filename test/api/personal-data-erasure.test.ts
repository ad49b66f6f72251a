import { readdir } from 'node:fs/promises';
import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { authApi } from '@dental-shifts/domain/auth/api';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { callsApi } from '@dental-shifts/domain/calls/api';
import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { supportApi } from '@dental-shifts/domain/support/api';
import { expect } from 'vitest';
import {
  AUSTIN_ADDRESS,
  SAMPLE_PASSWORD,
  submitLicense,
  uploadSampleImage,
  type Account,
  type OfficeAccount,
} from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, postShift } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import {
  cancelAsProvider,
  getOfficeShift,
  getProviderShift,
  runSweepsAt,
  setAustinTime,
} from '../support/booking-steps';
import { openConversation } from '../support/conversations';
import { addMobileNumber, createGuest } from '../support/credentials';
import { searchDatabase } from '../support/search-database';
import { NEXT_MONDAY, TODAY, TOMORROW, type TestServer } from '../support/test-server';

const NAME = 'Quillfeather';
const PHONE = '+15125550142';
const TEXT = `A note that names Tavi ${NAME}`;

/** Stores the account's email, `NAME`, `PHONE` and files through every feature that all kinds of user share. */
async function addCommonPersonalData(server: TestServer, account: Account) {
  const { email } = account;
  await addMobileNumber(server, account, PHONE);
  await account.call(authApi.requestPasswordReset, { email, channel: 'sms' });
  await account.call(notificationsApi.registerPushToken, { pushToken: `ExponentPushToken[${NAME}]` });
  await account.call(callsApi.bookCall, { startsAt: '2027-03-10T15:00:00.000Z', phone: PHONE });
  await account.call(checkInsApi.submitCheckIn, { type: 'feedback', body: TEXT });
  await uploadSampleImage(account, `${NAME}-unattached.png`);
  await (await server.createOffice()).call(delegatesApi.inviteDelegate, { email });

  for (const author of [account, createGuest(server)]) {
    const uploadIds = [await uploadSampleImage(author, `${NAME}.png`)];
    const ticket = await author.call(supportApi.createTicket, {
      subject: TEXT,
      body: TEXT,
      replyEmail: email,
      uploadIds,
    });
    await server.staff.call(supportApi.replyToTicket, {
      ...ticket,
      body: TEXT,
      uploadIds: [await uploadSampleImage(server.staff)],
    });
  }
}

async function completeShift(server: TestServer, office: OfficeAccount, provider: Account) {
  const shiftId = await postShift(office, TODAY);
  await bookShift(office, provider, shiftId);
  await runSweepsAt(server, TODAY, '19:00');
  return shiftId;
}

/** Stores `NAME` in rows that belong to the office. */
async function addOfficeRowsNamingProvider(server: TestServer, office: OfficeAccount, provider: Account) {
  const reopenedShiftId = await postShift(office, NEXT_MONDAY, { notes: TEXT });
  await cancelAsProvider(provider, await bookShift(office, provider, reopenedShiftId));
  const bookingId = await bookShift(office, provider, await postShift(office, TOMORROW, { notes: TEXT }));
  setAustinTime(server, TOMORROW, '09:00');
  await office.call(bookingsApi.reportProblem, { bookingId, body: TEXT });
  await office.call(moderationApi.reportCounterpart, { counterpartId: provider.id, body: TEXT });
  const { conversationId } = await openConversation(office, provider);
  for (const sender of [office, provider]) await sender.call(messagingApi.sendMessage, { conversationId, body: TEXT });

  // Batch commands return an error text per item, which must not reach the request log with a name in it.
  const shiftId = await postShift(office, NEXT_MONDAY);
  const confirmation = await applyToShift(provider, shiftId);
  await office.call(pingsApi.sendPings, { shiftId, providerIds: [provider.id] });
  await provider.call(applicationsApi.withdrawApplication, { shiftId });
  await office.call(hiringApi.confirmApplicants, { shifts: [confirmation] });
  await office.call(hiringApi.confirmApplicants, { shifts: [await applyToShift(provider, shiftId)] });
}

/** Also checks that every term is found beforehand, so that an empty result proves something. */
async function expectDeletionToErase(server: TestServer, account: Account, terms: string[]) {
  await server.drainJobs();
  expect(new Set((await searchDatabase(server, terms)).map(({ term }) => term))).toEqual(new Set(terms));

  // SMTP fails during the search, so that the mails caused by the deletion are still in the job queue.
  server.standIns.smtp.failureCode = 451;
  await account.call(accountsApi.deleteAccount, { password: SAMPLE_PASSWORD });
  expect(await searchDatabase(server, terms)).toEqual([]);

  server.standIns.smtp.failureCode = null;
  await server.drainJobs();
}

test("deleting a provider erases their data and files, and past shifts read 'Former professional'", async ({
  server,
  office,
}) => {
  const address = { street: '77 Ashgrove Ln', city: 'Pflugerville', state: 'TX', zip: '78660' };
  server.standIns.geocoder.coordinatesByStreet.set(address.street, { latitude: 30.441234, longitude: -97.621234 });
  const provider = await server.createProvider({
    fullName: `Tavi ${NAME}`,
    address,
    license: { licenseNumber: 'DH-771100' },
  });
  await submitLicense(provider, {
    licenseNumber: 'DH-771199',
    identity: { role: 'hygienist', fullName: 'Tavi Velmont' },
  });
  await provider.call(licensesApi.addDocuments, {
    kind: 'cpr',
    expiresOn: null,
    uploadIds: [await uploadSampleImage(provider)],
  });
  const shiftId = await completeShift(server, office, provider);
  await addCommonPersonalData(server, provider);
  await addOfficeRowsNamingProvider(server, office, provider);

  const addressTerms = [address.street, address.city, '30.441234'];
  const licenseTerms = ['DH-771100', 'DH-771199', 'Velmont'];
  await expectDeletionToErase(server, provider, [provider.email, NAME, PHONE, ...addressTerms, ...licenseTerms]);

  expect(await readdir(server.uploadDirectory)).toEqual([]);
  expect(await getOfficeShift(office, shiftId)).toMatchObject({
    status: 'completed',
    booking: { provider: { fullName: 'Former professional', distanceMiles: null }, licenseNumber: null },
  });
});

test("deleting an owner erases their data and files and their delegates', and past shifts remain", async ({
  server,
  office,
  provider,
}) => {
  const providerFiles = await readdir(server.uploadDirectory);
  const delegate = await server.createDelegate(office);
  await uploadSampleImage(delegate);
  await office.call(delegatesApi.inviteDelegate, { email: 'invited@example.com' });
  const shiftId = await completeShift(server, office, provider);
  await addCommonPersonalData(server, office);
  const { conversationId } = await openConversation(office, provider);
  for (const sender of [office, provider]) await sender.call(messagingApi.sendMessage, { conversationId, body: TEXT });
  await provider.call(moderationApi.reportCounterpart, { counterpartId: office.officeId, body: TEXT });
  const bookingId = await bookShift(office, provider, await postShift(office, TOMORROW));
  setAustinTime(server, TOMORROW, '09:00');
  await provider.call(bookingsApi.reportProblem, { bookingId, body: TEXT });

  await expectDeletionToErase(server, office, [office.email, NAME, PHONE, delegate.email, 'invited@example.com']);

  expect(await readdir(server.uploadDirectory)).toEqual(providerFiles);
  expect(await getProviderShift(provider, shiftId)).toMatchObject({
    status: 'completed',
    address: AUSTIN_ADDRESS,
  });
});

test('deleting a delegate erases their data and files, and past shifts remain', async ({
  server,
  office,
  provider,
}) => {
  const providerFiles = await readdir(server.uploadDirectory);
  const delegate = await server.createDelegate(office);
  const shiftId = await completeShift(server, delegate, provider);
  await addCommonPersonalData(server, delegate);
  const { conversationId } = await openConversation(office, provider);
  await delegate.call(messagingApi.sendMessage, { conversationId, body: TEXT });
  await delegate.call(moderationApi.reportCounterpart, { counterpartId: provider.id, body: TEXT });

  await expectDeletionToErase(server, delegate, [delegate.email, NAME, PHONE]);

  expect(await readdir(server.uploadDirectory)).toEqual(providerFiles);
  expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'completed' });
});

test('deleting a staff user erases their email, and their recorded actions remain', async ({ server, provider }) => {
  const colleague = await server.createAccount('staff');

  await expectDeletionToErase(server, server.staff, [server.staff.email]);

  const { items } = await colleague.call(accountsApi.listStaffActions, {});
  expect(items).toContainEqual(
    expect.objectContaining({ staffEmail: null, path: `/api/staff/licenses/${provider.licenseId}/verify` }),
  );
});
