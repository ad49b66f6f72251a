import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import { sql } from 'kysely';
import { AUSTIN_ADDRESS, createSampleImage } from '../../../dev/fixtures/accounts';
import type { WorkloadContext } from './context';
import { defineOperation, expectBellItem, expectRow } from './operation';
import { selectLicenses } from './targets';

/** The market is small, so that operations contend for the same rows. */
const OFFICE_COUNT = 4;
const PROVIDER_COUNT = 12;

/** One row for each user that the market lacks. */
function selectMissingUsers(kind: 'officeOwner' | 'provider', expectedCount: number) {
  return sql`SELECT generate_series(count(*) + 1, ${expectedCount}) FROM users WHERE kind = ${kind} AND deleted_at IS NULL`;
}

function registerPushToken({ call }: WorkloadContext, userId: string) {
  return call(userId, notificationsApi.registerPushToken, { pushToken: `ExpoPushToken[${userId}]` });
}

/** Submits the Google stand-in's consent form, and returns the parameters of its redirect. */
async function grantConsent(consentUrl: string, account: string) {
  const body = new URLSearchParams({ account, decision: 'allow' });
  const response = await fetch(consentUrl, { method: 'POST', body, redirect: 'manual' });
  const { searchParams } = new URL(response.headers.get('location')!);
  return { state: searchParams.get('state')!, code: searchParams.get('code')! };
}

/** In this order they populate an empty market. During the run they replace deleted accounts and revoked licenses. */
export const onboardingOperations = {
  createOffice: defineOperation(
    20,
    () => selectMissingUsers('officeOwner', OFFICE_COUNT),
    async (context) => {
      const ownerId = await context.createUser('officeOwner');
      const input = { officeName: 'Lakeview Dental', name: 'Maple Branch', address: AUSTIN_ADDRESS };
      await registerPushToken(context, ownerId);
      const { officeId } = await context.call(ownerId, officesApi.createOffice, input);
      await registerPushToken(context, await context.createUser('delegate', officeId));
    },
  ),

  createProvider: defineOperation(
    20,
    () => selectMissingUsers('provider', PROVIDER_COUNT),
    async (context) => {
      const providerId = await context.createUser('provider');
      const fullName = `Hana Sample ${context.random.pickInteger(1, 999)}`;
      await registerPushToken(context, providerId);
      await context.call(providerId, providersApi.createProfile, {
        role: 'hygienist',
        fullName,
        address: AUSTIN_ADDRESS,
      });
    },
  ),

  connectCalendar: defineOperation(
    20,
    () => sql<{ providerId: string }>`
      SELECT provider_id FROM provider_profiles EXCEPT SELECT provider_id FROM calendar_connections`,
    async ({ call }, { providerId }) => {
      const { consentUrl } = await call(providerId, calendarApi.startCalendarConnection, { returnTo: 'web' });
      await call(providerId, calendarApi.completeCalendarConnection, await grantConsent(consentUrl, providerId));
    },
  ),

  submitLicense: defineOperation(
    20,
    () => sql<{ providerId: string }>`
      SELECT provider_id FROM provider_profiles JOIN calendar_connections USING (provider_id)
      EXCEPT SELECT provider_id FROM licenses WHERE status IN ('pending', 'verified')`,
    async ({ call, sendWrite }, { providerId }) => {
      const content = await createSampleImage();
      const upload = await call(providerId, uploadsApi.uploadFile, { fileName: 'license.png' }, { content });
      const input = { state: 'TX', licenseNumber: 'DH-204817', expiresOn: '2099-03-31', uploadIds: [upload.id] };
      await sendWrite(providerId, licensesApi.submitLicense, input, () => [
        expectRow('licenses', { provider_id: providerId, status: 'pending' }),
      ]);
    },
  ),

  verifyLicense: defineOperation(
    20,
    () => selectLicenses('pending'),
    ({ sendWrite, staffId }, { licenseId, providerId }) =>
      sendWrite(staffId, licensesApi.verifyLicense, { licenseId }, () => [
        expectRow('licenses', { id: licenseId, status: 'verified' }),
        expectBellItem(providerId, 'licenseVerified'),
      ]),
  ),
};
