import { browseApi } from '@dental-shifts/domain/browse/api';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import { expect } from 'vitest';
import { AUSTIN_ADDRESS, uploadSampleImage, type Account, type OfficeAccount } from '../../dev/fixtures/accounts';
import { postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { getProfile } from '../support/booking-steps';
import { NEXT_MONDAY } from '../support/test-server';
import { ROUND_ROCK_ADDRESS } from './fixtures/addresses';

async function measureMilesToOffice(provider: Account, office: OfficeAccount) {
  const shift = await provider.call(marketplaceApi.getShift, { shiftId: await postShift(office, NEXT_MONDAY) });
  return Math.round(shift.distanceMiles);
}

async function addCprCard(provider: Account) {
  const uploadIds = [await uploadSampleImage(provider, 'cpr.png')];
  await provider.call(licensesApi.addDocuments, { kind: 'cpr', expiresOn: '2028-01-31', uploadIds });
  return (await provider.call(licensesApi.listCredentials, {})).documents[0];
}

test('a new profile has a 25-mile commute, full reliability and no rating', async ({ provider }) => {
  expect(await getProfile(provider)).toMatchObject({
    commuteMiles: 25,
    reliability: 100,
    rating: null,
  });
});

test('commute, availability and experience are saved', async ({ provider }) => {
  const commute = { commuteMiles: 40 };
  const availability = { workWeekdays: [1, 3], daysOff: ['2027-03-15'], minRateCents: 55_00, alertsOnEveryMatch: true };
  const experience = { software: ['Dentrix'], skills: ['Nitrous'], experienceYears: 6 };

  await provider.call(providersApi.setCommute, commute);
  await provider.call(providersApi.setAvailability, availability);
  await provider.call(providersApi.setExperience, experience);

  expect(await getProfile(provider)).toMatchObject({
    ...commute,
    ...availability,
    ...experience,
  });
});

test('distance is measured from a new home address', async ({ office, provider }) => {
  await provider.call(providersApi.setAddress, { address: ROUND_ROCK_ADDRESS });

  expect(await measureMilesToOffice(provider, office)).toBe(17);
});

test('a saved search location takes precedence over a later home address', async ({ office, provider }) => {
  await provider.call(providersApi.setSearchLocation, { zip: ROUND_ROCK_ADDRESS.zip });
  await provider.call(providersApi.setAddress, { address: AUSTIN_ADDRESS });

  expect(await getProfile(provider)).toMatchObject({
    searchLocationLabel: 'Round Rock, TX 78664',
  });
  expect(await measureMilesToOffice(provider, office)).toBe(17);
});

test('clearing the search location returns to the home address', async ({ office, provider }) => {
  await provider.call(providersApi.setSearchLocation, { zip: ROUND_ROCK_ADDRESS.zip });

  await provider.call(providersApi.setSearchLocation, { zip: null });

  expect(await measureMilesToOffice(provider, office)).toBe(0);
});

test('an unknown search ZIP is an error on its field', async ({ provider }) => {
  await expect(provider.call(providersApi.setSearchLocation, { zip: '00000' })).rejects.toMatchObject({
    fieldErrors: { zip: "We couldn't find the ZIP code 00000." },
  });
});

test("an office sees the distance from the ZIP's center, not from the home", async ({ server, office }) => {
  server.standIns.geocoder.coordinatesByStreet.set('9 Remote Ln', { latitude: 30.4, longitude: -97.74 });
  const provider = await server.createProvider({ address: { ...AUSTIN_ADDRESS, street: '9 Remote Ln' } });

  const summary = await office.call(browseApi.getProvider, { branchId: office.branchId, providerId: provider.id });

  expect(await measureMilesToOffice(provider, office)).toBe(9);
  expect(summary.distanceMiles).toBe(0);
});

test('a document is listed with its file and expiry date', async ({ provider }) => {
  expect(await addCprCard(provider)).toMatchObject({
    kind: 'cpr',
    expiresOn: '2028-01-31',
    file: { fileName: 'cpr.jpg' },
  });
});

test('deleting a document deletes its file', async ({ provider }) => {
  const { id: documentId, file } = await addCprCard(provider);

  await provider.call(licensesApi.deleteDocument, { documentId });

  expect(await provider.call(licensesApi.listCredentials, {})).toMatchObject({ documents: [] });
  expect(await provider.send(uploadsApi.downloadFile, { uploadId: file.id })).toHaveProperty('status', 404);
});
