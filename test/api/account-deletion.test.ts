import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { authApi } from '@dental-shifts/domain/auth/api';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { expect } from 'vitest';
import { SAMPLE_PASSWORD, submitLicense } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { getOfficeShift, getProviderShift, runSweepsAt, setAustinTime } from '../support/booking-steps';
import { signIn } from '../support/credentials';
import { NEXT_MONDAY, TODAY } from '../support/test-server';

const CONFIRMATION = { password: SAMPLE_PASSWORD };

test('deletion needs the password', async ({ provider }) => {
  await expect(provider.call(accountsApi.deleteAccount, { password: 'wrong-password' })).rejects.toHaveProperty(
    'fieldErrors.password',
  );
});

test('the preview counts what each kind of account would cancel', async ({ server, office, provider }) => {
  const delegate = await server.createDelegate(office);
  await postShift(office, NEXT_MONDAY);
  await bookShift(office, provider, await postShift(office, NEXT_MONDAY));

  expect(await office.call(accountsApi.previewAccountDeletion, {})).toEqual({ openShiftCount: 1, bookingCount: 1 });
  expect(await provider.call(accountsApi.previewAccountDeletion, {})).toEqual({ openShiftCount: 0, bookingCount: 1 });
  expect(await delegate.call(accountsApi.previewAccountDeletion, {})).toEqual({ openShiftCount: 0, bookingCount: 0 });
});

test.for(['provider', 'officeOwner'] as const)(
  'an account of kind %s can be deleted during sign-up',
  async (kind, { server }) => {
    const account = await server.createAccount(kind);

    await account.call(accountsApi.deleteAccount, CONFIRMATION);

    await expect(account.call(authApi.getCurrentUser, {})).rejects.toMatchObject({ code: 'unauthenticated' });
    await expect(signIn(server, account.email)).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

test("a deleted provider's future bookings reopen with notice", async ({ office, provider, shiftId }) => {
  await bookShift(office, provider, shiftId);

  await provider.call(accountsApi.deleteAccount, CONFIRMATION);

  expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'open' });
  expect(await listBellItems(office, 'bookingCancelled')).toMatchObject([{ shiftId }]);
});

test("a deleted provider's current and former names leave the notes of a reopened shift", async ({
  server,
  office,
  provider,
}) => {
  const shiftId = await postShift(office, NEXT_MONDAY, { notes: 'Hana Sample, now Hana Renamed: use the side door' });
  await bookShift(office, provider, shiftId);
  const licenseId = await submitLicense(provider, { identity: { role: 'hygienist', fullName: 'Hana Renamed' } });
  await server.staff.call(licensesApi.verifyLicense, { licenseId });

  await provider.call(accountsApi.deleteAccount, CONFIRMATION);

  expect(await getOfficeShift(office, shiftId)).toMatchObject({
    posting: { notes: 'Former professional, now Former professional: use the side door' },
  });
});

test("a deleted provider's applications are withdrawn", async ({ office, provider, shiftId }) => {
  await applyToShift(provider, shiftId);

  await provider.call(accountsApi.deleteAccount, CONFIRMATION);

  expect(await getOfficeShift(office, shiftId)).toMatchObject({ applicantCount: 0 });
});

test('a shift under way completes after its provider is deleted', async ({ server, office, provider }) => {
  const shiftId = await postShift(office, TODAY);
  await bookShift(office, provider, shiftId);
  setAustinTime(server, TODAY, '12:00');

  await provider.call(accountsApi.deleteAccount, CONFIRMATION);

  await runSweepsAt(server, TODAY, '19:00');
  expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'completed' });
});

test("an owner's deletion cancels the office's shifts with notice", async ({ office, provider, shiftId }) => {
  await bookShift(office, provider, shiftId);

  await office.call(accountsApi.deleteAccount, CONFIRMATION);

  expect(await getProviderShift(provider, shiftId)).toMatchObject({ status: 'cancelled' });
  expect(await listBellItems(provider, 'bookingCancelled')).toMatchObject([{ shiftId }]);
});

test("a delegate's deletion leaves the office's shifts open", async ({ server, office }) => {
  const delegate = await server.createDelegate(office);
  const shiftId = await postShift(delegate, NEXT_MONDAY);

  await delegate.call(accountsApi.deleteAccount, CONFIRMATION);

  expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'open' });
});

test('an owner, a delegate and their applicant can delete their accounts simultaneously', async ({ server }) => {
  for (let round = 0; round < 5; round++) {
    const office = await server.createOffice();
    const provider = await server.createProvider();
    const accounts = [office, provider, await server.createDelegate(office)];
    await applyToShift(provider, await postShift(office, NEXT_MONDAY));

    const responses = await Promise.all(
      accounts.map((account) => account.send(accountsApi.deleteAccount, CONFIRMATION)),
    );

    // The delegate gets 401 when the owner's deletion commits first.
    expect(responses.map(({ status }) => status)).toEqual([204, 204, expect.toBeOneOf([204, 401])]);
  }
});
