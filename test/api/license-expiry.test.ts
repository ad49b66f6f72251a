import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { expect, vi } from 'vitest';
import { submitLicense, type Account } from '../../dev/fixtures/accounts';
import { applyToShift, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest } from '../support/api-test';
import { listBellItems } from '../support/bell-items';

const EXPIRES_ON = '2027-03-31';
/** A date has ended in every state once it has ended in Hawaii. */
const EXPIRY_TIME = Date.parse('2027-04-01T00:00:00-10:00');
const REMINDER_TIME = Date.parse('2027-03-01T00:00:00-10:00');

const test = sharedServerTest.extend({
  provider: async ({ server }, provide) => provide(await server.createProvider({ license: { expiresOn: EXPIRES_ON } })),
});

async function getLicense(provider: Account) {
  return (await provider.call(licensesApi.listCredentials, {})).licenses[0];
}

test.for(['UTC', 'America/Chicago', 'Asia/Tokyo'])(
  'a license is good through its expiry date on a server in %s',
  async (timeZone, { server, office, onTestFinished }) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const provider = await server.createProvider({ license: { expiresOn: EXPIRES_ON } });

    expect(await getLicense(provider)).toMatchObject({ expiresOn: EXPIRES_ON });
    expect(await applyToShift(provider, await postShift(office, EXPIRES_ON))).toHaveProperty('applicationId');
    await expect(applyToShift(provider, await postShift(office, '2027-04-01'))).rejects.toThrow('Update your license');
  },
);

test('a license stays verified until its expiry date has ended', async ({ server, provider }) => {
  server.clock.setTime(new Date(EXPIRY_TIME - 1));

  await server.runSweeps();

  expect(await getLicense(provider)).toMatchObject({ status: 'verified' });
});

test('a license expires after its date, with one notice however often the sweep runs', async ({ server, provider }) => {
  server.clock.setTime(new Date(EXPIRY_TIME));

  await server.runSweeps();
  await server.runSweeps();

  expect(await getLicense(provider)).toMatchObject({ status: 'expired' });
  expect(await listBellItems(provider, 'licenseExpired')).toMatchObject([{ title: 'Your Texas license has expired' }]);
});

test('no reminder goes more than 30 days ahead', async ({ server, provider }) => {
  server.clock.setTime(new Date(REMINDER_TIME - 1));

  await server.runSweeps();

  expect(await listBellItems(provider, 'licenseExpiring')).toEqual([]);
});

test('one reminder goes 30 days ahead, however often the sweep runs', async ({ server, provider }) => {
  server.clock.setTime(new Date(REMINDER_TIME));

  await server.runSweeps();
  await server.runSweeps();

  expect(await listBellItems(provider, 'licenseExpiring')).toHaveLength(1);
});

test('no reminder goes while a renewal is in review', async ({ server, provider }) => {
  await submitLicense(provider, { expiresOn: '2029-03-31' });
  server.clock.setTime(new Date(REMINDER_TIME));

  await server.runSweeps();

  expect(await listBellItems(provider, 'licenseExpiring')).toEqual([]);
});

test('a verified renewal replaces an expired license', async ({ server, provider }) => {
  server.clock.setTime(new Date(EXPIRY_TIME));
  await server.runSweeps();
  const licenseId = await submitLicense(provider, { expiresOn: '2029-03-31' });

  await server.staff.call(licensesApi.verifyLicense, { licenseId });

  expect(await getLicense(provider)).toMatchObject({ id: licenseId, status: 'verified' });
});
