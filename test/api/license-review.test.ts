import { DAY_MS, MINUTE_MS } from '@dental-shifts/domain/duration';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { expect } from 'vitest';
import { submitLicense, type Account } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, postShift } from '../../dev/fixtures/shifts';
import { SUPPORT_EMAIL } from '../../dev/stand-ins/start-stand-ins';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { getOfficeShift, getProfile } from '../support/booking-steps';
import { NEXT_MONDAY, TODAY, TOMORROW } from '../support/test-server';
import { TULSA_ADDRESS } from './fixtures/addresses';

const NEW_ROLE = { role: 'dentist', fullName: 'Hana Sample' } as const;
const NEW_NAME = { role: 'hygienist', fullName: 'Hana Renamed' } as const;

async function listLicenses(provider: Account) {
  return (await provider.call(licensesApi.listCredentials, {})).licenses;
}

test('staff are emailed about a submission and see it with its files', async ({ server }) => {
  const { licenseId } = await server.createProvider({ isVerified: false });

  const { items } = await server.staff.call(licensesApi.listPendingLicenses, {});

  expect(items.find(({ id }) => id === licenseId)).toMatchObject({
    fullName: 'Hana Sample',
    licenseNumber: 'DH-204817',
    files: [{ fileName: 'license.jpg' }],
  });
  expect((await server.readMails(SUPPORT_EMAIL)).filter(({ text }) => text.includes(licenseId))).toHaveLength(1);
});

test('a provider can apply only after staff verify the license', async ({ server, shiftId }) => {
  const provider = await server.createProvider({ isVerified: false });
  await expect(applyToShift(provider, shiftId)).rejects.toThrow('still reviewing your Texas license');

  await server.staff.call(licensesApi.verifyLicense, { licenseId: provider.licenseId });

  expect(await listBellItems(provider, 'licenseVerified')).toHaveLength(1);
  expect(await applyToShift(provider, shiftId)).toHaveProperty('applicationId');
});

test('the provider is emailed the result of a review', async ({ server, provider }) => {
  expect(await server.readMails(provider.email)).toMatchObject([{ subject: "You're verified in Texas" }]);
});

test('staff cannot verify a revision that was replaced after they saw it', async ({ server }) => {
  const provider = await server.createProvider({ isVerified: false });
  await submitLicense(provider, { licenseNumber: 'DH-999999' });

  await expect(server.staff.call(licensesApi.verifyLicense, { licenseId: provider.licenseId })).rejects.toThrow(
    'superseded',
  );

  expect(await listLicenses(provider)).toMatchObject([{ licenseNumber: 'DH-999999', status: 'pending' }]);
});

test('staff cannot verify a license that expired during review', async ({ server, provider }) => {
  const licenseId = await submitLicense(provider, { expiresOn: TODAY });
  server.clock.advanceBy(2 * DAY_MS);

  await expect(server.staff.call(licensesApi.verifyLicense, { licenseId })).rejects.toThrow('expired on 2027-03-01');
});

test('a rejection shows its reason', async ({ server }) => {
  const provider = await server.createProvider({ isVerified: false });

  await server.staff.call(licensesApi.rejectLicense, { licenseId: provider.licenseId, reason: 'The photo is blurry.' });

  expect(await listLicenses(provider)).toMatchObject([{ status: 'rejected', reviewReason: 'The photo is blurry.' }]);
  expect(await listBellItems(provider, 'licenseRejected')).toHaveLength(1);
});

test("a role corrected on a provider's only license applies at once", async ({ server }) => {
  const provider = await server.createProvider({ isVerified: false });

  await submitLicense(provider, { identity: NEW_ROLE });

  expect(await getProfile(provider)).toMatchObject(NEW_ROLE);
});

test('a new name waits while a license under the old one is in review', async ({ server }) => {
  const provider = await server.createProvider({ isVerified: false });

  await submitLicense(provider, { state: 'OK', identity: NEW_NAME });

  expect(await getProfile(provider)).toMatchObject({ fullName: 'Hana Sample' });
});

test('a resubmission replaces the rejected license', async ({ server }) => {
  const provider = await server.createProvider({ isVerified: false });
  await server.staff.call(licensesApi.rejectLicense, { licenseId: provider.licenseId, reason: 'The photo is blurry.' });

  const id = await submitLicense(provider);

  expect(await listLicenses(provider)).toMatchObject([{ id, status: 'pending', reviewReason: null }]);
});

test('a renewal in review leaves the verified license in force, with its old date', async ({ server, office }) => {
  const provider = await server.createProvider({ license: { expiresOn: TOMORROW } });
  const coveredShiftId = await postShift(office, TOMORROW);
  const laterShiftId = await postShift(office, NEXT_MONDAY);

  await submitLicense(provider, { expiresOn: '2029-03-31' });

  expect(await applyToShift(provider, coveredShiftId)).toHaveProperty('applicationId');
  await expect(applyToShift(provider, laterShiftId)).rejects.toThrow('still reviewing');
});

test('a verified renewal replaces the old license and keeps the bookings', async ({
  server,
  office,
  provider,
  shiftId,
}) => {
  await bookShift(office, provider, shiftId);
  const licenseId = await submitLicense(provider, { expiresOn: '2029-03-31' });

  await server.staff.call(licensesApi.verifyLicense, { licenseId });

  expect(await listLicenses(provider)).toMatchObject([{ status: 'verified', expiresOn: '2029-03-31' }]);
  expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'filled' });
});

test('a rejected renewal leaves the verified license in force', async ({ server, provider }) => {
  server.clock.advanceBy(MINUTE_MS);
  const licenseId = await submitLicense(provider);

  await server.staff.call(licensesApi.rejectLicense, { licenseId, reason: 'The photo is blurry.' });

  expect(await listLicenses(provider)).toMatchObject([{ status: 'verified' }, { status: 'rejected' }]);
});

test("a second state's license opens that state's shifts", async ({ server, provider }) => {
  const shiftId = await postShift(await server.createOffice({ address: TULSA_ADDRESS }), NEXT_MONDAY);
  await expect(applyToShift(provider, shiftId)).rejects.toThrow('Add your Oklahoma license');

  await server.staff.call(licensesApi.verifyLicense, { licenseId: await submitLicense(provider, { state: 'OK' }) });

  expect(await applyToShift(provider, shiftId)).toHaveProperty('applicationId');
});

test('an assistant whose state issues no license can be verified and apply', async ({ server, office }) => {
  const assistant = await server.createProvider({
    role: 'assistant',
    license: { licenseNumber: null, expiresOn: null },
  });
  const shiftId = await postShift(office, NEXT_MONDAY, { role: 'assistant' });

  expect(await applyToShift(assistant, shiftId)).toHaveProperty('applicationId');
});

test.for([
  { name: 'no number', fields: { licenseNumber: null }, path: 'licenseNumber' },
  { name: 'no expiry date', fields: { expiresOn: null }, path: 'expiresOn' },
  { name: 'a past expiry date', fields: { expiresOn: '2027-02-28' }, path: 'expiresOn' },
  { name: 'no file', fields: { uploadIds: [] }, path: 'uploadIds' },
])("a hygienist's license with $name is refused", async ({ fields, path }, { provider }) => {
  await expect(submitLicense(provider, fields)).rejects.toHaveProperty(['fieldErrors', path]);
});

test('staff see that a submission would change the name', async ({ server, provider }) => {
  const id = await submitLicense(provider, { identity: NEW_NAME });

  const { items } = await server.staff.call(licensesApi.listPendingLicenses, {});

  expect(items).toContainEqual(expect.objectContaining({ id, email: provider.email, changesIdentity: true }));
});

test('a new name takes effect only when staff verify it', async ({ server, provider }) => {
  const licenseId = await submitLicense(provider, { identity: NEW_NAME });
  expect(await getProfile(provider)).toMatchObject({ fullName: 'Hana Sample' });

  await server.staff.call(licensesApi.verifyLicense, { licenseId });

  expect(await getProfile(provider)).toMatchObject(NEW_NAME);
});

test("a new role ends the old role's licenses and future bookings", async ({ server, office, provider, shiftId }) => {
  await bookShift(office, provider, shiftId);
  const licenseId = await submitLicense(provider, { state: 'OK', identity: NEW_ROLE });

  await server.staff.call(licensesApi.verifyLicense, { licenseId });

  expect(await listLicenses(provider)).toMatchObject([{ state: 'OK', role: 'dentist' }]);
  expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'open' });
});

test('a second, different change of name or role is refused while one is in review', async ({ provider }) => {
  await submitLicense(provider, { state: 'OK', identity: NEW_ROLE });

  await expect(submitLicense(provider, { state: 'TX', identity: NEW_NAME })).rejects.toThrow(
    'Your Oklahoma license is in review with a different name or role.',
  );
});

test('a change in review can be corrected by resubmitting for its state', async ({ server, provider }) => {
  await submitLicense(provider, { identity: NEW_ROLE });
  const licenseId = await submitLicense(provider, { identity: NEW_NAME });

  await server.staff.call(licensesApi.verifyLicense, { licenseId });

  expect(await getProfile(provider)).toMatchObject(NEW_NAME);
});

test('one new role can be in review for several states', async ({ server, provider }) => {
  const texasId = await submitLicense(provider, { state: 'TX', identity: NEW_ROLE });
  const oklahomaId = await submitLicense(provider, { state: 'OK', identity: NEW_ROLE });

  for (const licenseId of [oklahomaId, texasId]) await server.staff.call(licensesApi.verifyLicense, { licenseId });

  expect(await listLicenses(provider)).toMatchObject(Array(2).fill({ role: 'dentist', status: 'verified' }));
});

test('verifying a submission made under the old name does not bring that name back', async ({ server, provider }) => {
  const oldNameId = await submitLicense(provider, { state: 'OK' });
  const newNameId = await submitLicense(provider, { identity: NEW_NAME });

  for (const licenseId of [newNameId, oldNameId]) await server.staff.call(licensesApi.verifyLicense, { licenseId });

  expect(await getProfile(provider)).toMatchObject(NEW_NAME);
});

test('a revocation reopens only the bookings that it covered, with no penalty', async ({
  server,
  office,
  provider,
}) => {
  const tulsaOffice = await server.createOffice({ address: TULSA_ADDRESS });
  await server.staff.call(licensesApi.verifyLicense, { licenseId: await submitLicense(provider, { state: 'OK' }) });
  const texasShift = { shiftId: await postShift(office, TOMORROW) };
  const tulsaShift = { shiftId: await postShift(tulsaOffice, NEXT_MONDAY) };
  await bookShift(office, provider, texasShift.shiftId);
  await bookShift(tulsaOffice, provider, tulsaShift.shiftId);

  await server.staff.call(licensesApi.revokeLicense, { licenseId: provider.licenseId, reason: 'Board action.' });

  expect(await office.call(shiftsApi.getOfficeShift, texasShift)).toMatchObject({ status: 'open' });
  expect(await tulsaOffice.call(shiftsApi.getOfficeShift, tulsaShift)).toMatchObject({ status: 'filled' });
  expect(await getProfile(provider)).toMatchObject({ reliability: 100 });
});
