import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { licenseStatusSchema } from '@dental-shifts/domain/licenses/eligibility';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { checkEligibility } from '@dental-shifts/server/views/eligibility';
import { isEligibleFor } from '@dental-shifts/server/views/provider-conditions';
import { expect } from 'vitest';
import { applyToShift, bookShift, postSeries } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import { getProviderShift, runSweepsAt } from '../support/booking-steps';
import { pickIds } from '../support/results';

test('an unverified provider sees the shift, and applying gives the reason', async ({ server, shiftId }) => {
  const provider = await server.createProvider({ isVerified: false });

  expect(await provider.call(marketplaceApi.searchShifts, {})).toMatchObject({ items: [{ id: shiftId }] });
  expect(await getProviderShift(provider, shiftId)).toMatchObject({ ineligibility: { reason: 'licenseInReview' } });
  await expect(applyToShift(provider, shiftId)).rejects.toThrow("We're still reviewing your Texas license.");
});

test('a license is good through its expiry date', async ({ server, office }) => {
  const provider = await server.createProvider({ license: { expiresOn: '2027-03-31' } });
  const [lastDayId, dayAfterId] = await postSeries(office, ['2027-03-31', '2027-04-01'], { endTime: '23:30' });

  await runSweepsAt(server, '2027-03-31', '23:00');

  await expect(bookShift(office, provider, lastDayId!)).resolves.toBeTypeOf('string');
  await expect(applyToShift(provider, dayAfterId!)).rejects.toThrow('good through March 31, 2027. Update your license');
});

test('an applicant whose license was revoked cannot be confirmed', async ({ server, office, provider, shiftId }) => {
  const confirmation = await applyToShift(provider, shiftId);

  await server.staff.call(licensesApi.revokeLicense, { licenseId: provider.licenseId, reason: 'Board order' });

  await expect(office.call(hiringApi.confirmApplicant, confirmation)).rejects.toThrow(
    'no longer has a verified license',
  );
});

test('isEligibleFor in SQL agrees with findIneligibility for every license and shift', async ({
  server: { db },
  provider,
}) => {
  const roles = ['hygienist', 'dentist'] as const;
  const licenses = licenseStatusSchema.options.flatMap((status) =>
    roles.flatMap((role) => ['2027-03-31', null].map((expiresOn) => ({ status, role, expiresOn }))),
  );
  const shifts = roles.flatMap((role) =>
    ['TX', 'OK'].flatMap((state) => ['2027-03-31', '2027-04-01'].map((localDate) => ({ role, state, localDate }))),
  );

  for (const license of licenses) {
    await db.updateTable('licenses').set(license).execute();
    for (const shift of shifts) {
      const ineligibility = await checkEligibility(db, { id: provider.id, role: 'hygienist' }, shift);
      const eligibleProviders = await db.selectFrom('providers').select('id').where(isEligibleFor(shift)).execute();
      expect(pickIds(eligibleProviders), JSON.stringify({ license, shift })).toEqual(
        ineligibility ? [] : [provider.id],
      );
    }
  }
});
