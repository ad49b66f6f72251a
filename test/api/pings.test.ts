import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { expect } from 'vitest';
import { type Account, type OfficeAccount } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems, listNotifiedNames } from '../support/bell-items';
import { getProviderShift } from '../support/booking-steps';
import { pickIds } from '../support/results';

/** Returns one error message per provider, or null for one who was pinged. */
async function sendPings(office: OfficeAccount, shiftId: string, providers: Account[]) {
  const { results } = await office.call(pingsApi.sendPings, { shiftId, providerIds: pickIds(providers) });
  return results.map(({ error }) => error);
}

async function listPings(office: OfficeAccount) {
  const { items } = await office.call(pingsApi.listPings, {});
  return items;
}

test('a ping alerts the provider and opens a conversation', async ({ office, provider, shiftId }) => {
  await sendPings(office, shiftId, [provider]);

  const [ping] = await listPings(office);
  expect(ping).toMatchObject({ status: 'sent', providerName: 'Hana Sample', conversationId: expect.any(String) });
  expect(await listBellItems(provider, 'pingReceived')).toMatchObject([{ shiftId }]);
  expect(await getProviderShift(provider, shiftId)).toMatchObject({
    hasUnansweredPing: true,
    conversationId: ping!.conversationId,
  });
});

test('pinging several providers gives a result for each', async ({ server, office, provider, shiftId }) => {
  const [unverified, applicant, blocked] = await Promise.all([
    server.createProvider({ isVerified: false }),
    server.createProvider(),
    server.createProvider(),
  ]);
  await applyToShift(applicant, shiftId);
  await blocked.call(moderationApi.blockCounterpart, { counterpartId: office.officeId });

  expect(await sendPings(office, shiftId, [unverified, applicant, blocked, provider])).toEqual([
    "This professional isn't verified for the shift's role, state and date.",
    'This professional has already applied for this shift.',
    'This professional is no longer available.',
    null,
  ]);
  expect(await listNotifiedNames({ unverified, applicant, blocked, provider }, 'pingReceived')).toEqual(['provider']);
});

test('a provider who answered "Not interested" cannot be pinged again', async ({ office, provider, shiftId }) => {
  await sendPings(office, shiftId, [provider]);

  await provider.call(pingsApi.declinePing, { shiftId });

  expect(await sendPings(office, shiftId, [provider])).toEqual([
    'This professional was already pinged for this shift.',
  ]);
  expect(await listPings(office)).toMatchObject([{ status: 'ignored', isDeclined: true }]);
});

test('an application answers the ping, also after "Not interested"', async ({ office, provider, shiftId }) => {
  await sendPings(office, shiftId, [provider]);
  await provider.call(pingsApi.declinePing, { shiftId });

  await applyToShift(provider, shiftId);

  expect(await listPings(office)).toMatchObject([{ status: 'applied', isDeclined: false }]);
});

test('a filled shift ignores its unanswered pings and takes no more', async ({ server, office, provider, shiftId }) => {
  await sendPings(office, shiftId, [provider]);

  await bookShift(office, await server.createProvider(), shiftId);

  expect(await listPings(office)).toMatchObject([{ status: 'ignored', isDeclined: false }]);
  await expect(sendPings(office, shiftId, [provider])).rejects.toThrow('Shift already filled');
});
