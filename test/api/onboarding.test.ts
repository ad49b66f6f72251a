import { authApi } from '@dental-shifts/domain/auth/api';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { expect } from 'vitest';
import { AUSTIN_ADDRESS, submitLicense, type Account } from '../../dev/fixtures/accounts';
import { SUPPORT_EMAIL } from '../../dev/stand-ins/start-stand-ins';
import { sharedServerTest as test } from '../support/api-test';
import { getProfile } from '../support/booking-steps';
import type { TestServer } from '../support/test-server';

const PROFILE = { role: 'hygienist', fullName: 'Hana Sample', address: AUSTIN_ADDRESS } as const;
const OFFICE = { officeName: 'Lakeview Dental', name: 'Maple Branch', address: AUSTIN_ADDRESS };
const LA_PORTE_ADDRESS = { street: '12 Sample Rd', city: 'La Porte', state: 'IN', zip: '46350' };
const AUSTIN_ZIP_CENTER = { latitude: expect.closeTo(30.27), longitude: expect.closeTo(-97.74) };
const STREET_COORDINATES = { latitude: 30.301, longitude: -97.701 };

async function getOnboardingStep(account: Account) {
  return (await account.call(authApi.getCurrentUser, {})).onboardingStep;
}

/** Returns the branch's row, because the API never reveals coordinates. */
async function createBranch(server: TestServer, fields: Parameters<TestServer['createOffice']>[0]) {
  const { branchId } = await server.createOffice(fields);
  return server.db.selectFrom('branches').selectAll().where('id', '=', branchId).executeTakeFirst();
}

test("a provider's sign-up resumes at the first unfinished step", async ({ server }) => {
  const provider = await server.createAccount('provider');
  expect(await getOnboardingStep(provider)).toBe('profile');

  await provider.call(providersApi.createProfile, PROFILE);
  expect(await getOnboardingStep(provider)).toBe('license');

  await submitLicense(provider);
  expect(await getOnboardingStep(provider)).toBeNull();
});

test("an owner's sign-up ends with the practice and its first branch", async ({ server }) => {
  const owner = await server.createAccount('officeOwner');
  expect(await getOnboardingStep(owner)).toBe('office');

  await owner.call(officesApi.createOffice, OFFICE);

  expect(await getOnboardingStep(owner)).toBeNull();
  expect(await owner.call(officesApi.getOffice, {})).toMatchObject({
    name: 'Lakeview Dental',
    branches: [{ name: 'Maple Branch', address: AUSTIN_ADDRESS, timeZone: 'America/Chicago', currentTime: '06:00' }],
  });
});

test('two simultaneous submissions create one office', async ({ server }) => {
  const owner = await server.createAccount('officeOwner');

  const responses = await Promise.all([1, 2].map(() => owner.send(officesApi.createOffice, OFFICE)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('creating the profile again cannot change a verified name or role', async ({ provider }) => {
  await expect(provider.call(providersApi.createProfile, { ...PROFILE, role: 'dentist' })).rejects.toThrow(
    'You already have a profile.',
  );
});

test('staff hear of a new office', async ({ server }) => {
  await server.createOffice({ officeName: 'Quillon Family Dental' });

  expect(await server.readMails(SUPPORT_EMAIL)).toContainEqual(
    expect.objectContaining({ subject: 'A new office signed up', text: expect.stringContaining('Quillon') }),
  );
});

test.for([
  { state: 'tx', zip: '78701', expectedState: 'TX' },
  { state: 'Texas', zip: '78701-1234', expectedState: 'TX' },
  { state: 'TEXAS', zip: '78701', expectedState: 'TX' },
  { state: 'MA', zip: '02134', expectedState: 'MA' },
])('state $state with ZIP $zip is accepted', async ({ state, zip, expectedState }, { server }) => {
  const provider = await server.createAccount('provider');

  await provider.call(providersApi.createProfile, { ...PROFILE, address: { ...AUSTIN_ADDRESS, state, zip } });

  expect(await getProfile(provider)).toMatchObject({ address: { state: expectedState, zip } });
});

test('a name keeps its apostrophe and accents', async ({ server }) => {
  const provider = await server.createProvider({ fullName: "Renée O'Núñez" });

  expect(await getProfile(provider)).toMatchObject({ fullName: "Renée O'Núñez" });
});

test("the geocoder's match is used, also for a ZIP that the data set lacks", async ({ server }) => {
  server.standIns.geocoder.coordinatesByStreet.set('1 Matched St', STREET_COORDINATES);

  const branch = await createBranch(server, { address: { ...AUSTIN_ADDRESS, street: '1 Matched St', zip: '00000' } });

  expect(branch).toMatchObject(STREET_COORDINATES);
});

test("a street that is not found gets its ZIP's center", async ({ server }) => {
  expect(await createBranch(server, { address: AUSTIN_ADDRESS })).toMatchObject(AUSTIN_ZIP_CENTER);
});

test("a geocoder outage falls back to the ZIP's center", async ({ server, onTestFinished }) => {
  const { geocoder } = server.standIns;
  geocoder.coordinatesByStreet.set('2 Matched St', STREET_COORDINATES);
  geocoder.isDown = true;
  onTestFinished(() => {
    geocoder.isDown = false;
  });

  const branch = await createBranch(server, { address: { ...AUSTIN_ADDRESS, street: '2 Matched St' } });

  expect(branch).toMatchObject(AUSTIN_ZIP_CENTER);
});

test.for([
  { zip: '00000', message: "We couldn't find the ZIP code 00000." },
  { zip: '02134', message: '02134 is in Massachusetts, not Texas.' },
])('without a match, ZIP $zip is an error on its field', async ({ zip, message }, { server }) => {
  await expect(server.createOffice({ address: { ...AUSTIN_ADDRESS, zip } })).rejects.toMatchObject({
    fieldErrors: { 'address.zip': message },
  });
});

test.for([
  { zip: '46350', area: { city: 'La Porte', state: 'IN', timeZone: 'America/Chicago' } },
  { zip: '47932', area: { city: 'Covington', state: 'IN', timeZone: 'America/Indiana/Indianapolis' } },
  { zip: '79901', area: { city: 'El Paso', state: 'TX', timeZone: 'America/Denver' } },
  { zip: '00000', area: null },
])('ZIP $zip suggests its city, state and time zone', async ({ zip, area }, { server }) => {
  expect(await server.staff.call(officesApi.lookUpZip, { zip })).toEqual({ area });
});

test('a branch in La Porte, Indiana gets Central time', async ({ server }) => {
  expect(await createBranch(server, { address: LA_PORTE_ADDRESS })).toMatchObject({ timeZone: 'America/Chicago' });
});

test('the suggested time zone can be corrected', async ({ server }) => {
  const timeZone = 'America/New_York';

  expect(await createBranch(server, { address: LA_PORTE_ADDRESS, timeZone })).toMatchObject({ timeZone });
});

test.for(['America/Nowhere', 'Pacific/Auckland'])('time zone %s is refused', async (timeZone, { server }) => {
  await expect(server.createOffice({ timeZone })).rejects.toMatchObject({
    fieldErrors: { timeZone: 'Choose a US time zone.' },
  });
});
