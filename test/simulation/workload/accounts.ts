import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { sql } from 'kysely';
import { SAMPLE_PASSWORD } from '../../../dev/fixtures/accounts';
import { defineOperation, expectBellItem, expectRow } from './operation';
import { selectLicenses } from './targets';

function selectProvidersAndOwners() {
  return sql<{ userId: string }>`
    SELECT provider_id AS user_id FROM provider_profiles
    UNION ALL SELECT id FROM users WHERE kind = 'officeOwner' AND office_id IS NOT NULL`;
}

export const accountOperations = {
  revokeLicense: defineOperation(
    3,
    () => selectLicenses('verified'),
    ({ sendWrite, staffId }, { licenseId, providerId }) =>
      sendWrite(staffId, licensesApi.revokeLicense, { licenseId, reason: 'The board revoked it.' }, () => [
        expectRow('licenses', { id: licenseId, status: 'revoked' }),
        expectBellItem(providerId, 'licenseRejected'),
      ]),
  ),

  suspendUser: defineOperation(3, selectProvidersAndOwners, ({ sendWrite, staffId }, { userId }) =>
    sendWrite(staffId, accountsApi.suspendUser, { userId }, () => [expectRow('users', { id: userId })]),
  ),

  reinstateUser: defineOperation(
    20,
    () =>
      sql<{ userId: string }>`SELECT id AS user_id FROM users WHERE suspended_at IS NOT NULL AND deleted_at IS NULL`,
    ({ sendWrite, staffId }, { userId }) =>
      sendWrite(staffId, accountsApi.reinstateUser, { userId }, () => [
        expectRow('users', { id: userId, suspended_at: null }),
      ]),
  ),

  deleteAccount: defineOperation(3, selectProvidersAndOwners, ({ sendWrite }, { userId }) =>
    sendWrite(userId, accountsApi.deleteAccount, { password: SAMPLE_PASSWORD }, () => [
      expectRow('users', { id: userId, email: null }),
    ]),
  ),
};
