import { expect, test } from 'vitest';
import { findIneligibility } from './eligibility';

const SHIFT = { role: 'hygienist', state: 'TX', localDate: '2027-03-31' } as const;
const LICENSE = { role: 'hygienist', state: 'TX', status: 'verified', expiresOn: '2028-03-31' } as const;

test.each([
  [[{ expiresOn: '2027-03-31' }], undefined],
  [[{ expiresOn: null }], undefined],
  [[{ state: 'OK' }, { state: 'TX' }], undefined],
  [[{ status: 'pending' }, { status: 'verified' }], undefined],
  [[{ status: 'rejected' }, { status: 'verified' }], undefined],
  [[{ expiresOn: '2027-03-30' }], 'licenseExpired'],
  [[{ status: 'expired', expiresOn: '2027-01-31' }], 'licenseExpired'],
  [[{ status: 'pending' }], 'licenseInReview'],
  [[{ status: 'pending' }, { expiresOn: '2027-03-30' }], 'licenseInReview'],
  [[{ status: 'rejected' }], 'licenseRejected'],
  [[{ status: 'revoked' }, { status: 'superseded' }], 'licenseRejected'],
  [[{ state: 'OK' }], 'licenseMissing'],
  [[{ role: 'assistant' }], 'licenseMissing'],
  [[], 'licenseMissing'],
] as const)('for a Texas shift on 2027-03-31, the licenses %j give the reason %s', (licenseFields, expected) => {
  const licenses = licenseFields.map((fields) => ({ ...LICENSE, ...fields }));
  expect(findIneligibility({ role: 'hygienist', licenses }, SHIFT)?.reason).toBe(expected);
});

test("a license does not qualify a provider whose role differs from the shift's", () => {
  expect(findIneligibility({ role: 'dentist', licenses: [LICENSE] }, SHIFT)).toEqual({
    reason: 'wrongRole',
    message: 'This shift is for hygienists, and your profile says dentist.',
  });
});
