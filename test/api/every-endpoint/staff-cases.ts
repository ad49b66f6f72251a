import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { callsApi } from '@dental-shifts/domain/calls/api';
import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { rewardsApi } from '@dental-shifts/domain/rewards/api';
import { supportApi } from '@dental-shifts/domain/support/api';
import { STAFF, defineCase } from './endpoint-case';
import { PRIVATE_VALUES } from './scenario';

const reason = 'Unreadable';

export const STAFF_CASES = [
  defineCase(licensesApi.listPendingLicenses, STAFF),
  defineCase(licensesApi.listProviderCredentials, STAFF),
  defineCase(licensesApi.verifyLicense, STAFF, ({ pendingLicenseId }) => ({ licenseId: pendingLicenseId })),
  defineCase(licensesApi.rejectLicense, STAFF, ({ pendingLicenseId }) => ({ licenseId: pendingLicenseId, reason })),
  defineCase(licensesApi.revokeLicense, STAFF, ({ verifiedLicenseId }) => ({ licenseId: verifiedLicenseId, reason })),
  defineCase(supportApi.listAllTickets, STAFF),
  defineCase(supportApi.resolveTicket, STAFF),
  defineCase(bookingsApi.listOpenDisputes, STAFF),
  defineCase(bookingsApi.ruleDispute, STAFF, ({ bookings }) => ({ bookingId: bookings.disputedId, ruling: 'worked' })),
  defineCase(bookingsApi.listProviderReliabilityChanges, STAFF),
  defineCase(bookingsApi.waivePenalty, STAFF, ({ penaltyId }) => ({ changeId: penaltyId })),
  defineCase(moderationApi.listOpenReports, STAFF),
  defineCase(moderationApi.closeReport, STAFF),
  defineCase(accountsApi.findUser, STAFF, () => ({ email: PRIVATE_VALUES.providerEmail })),
  defineCase(accountsApi.suspendUser, STAFF, ({ providerId }) => ({ userId: providerId })),
  defineCase(accountsApi.reinstateUser, STAFF, ({ suspendedUserId }) => ({ userId: suspendedUserId })),
  defineCase(accountsApi.listStaffActions, STAFF),
  defineCase(rewardsApi.listRequestedRewards, STAFF),
  defineCase(rewardsApi.markRewardSent, STAFF, ({ requestedRewardId }) => ({ rewardId: requestedRewardId })),
  defineCase(callsApi.listUpcomingCalls, STAFF),
  defineCase(checkInsApi.listCheckIns, STAFF),
];
